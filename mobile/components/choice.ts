import type { Tone } from '@/constants/theme';

export interface Choice<Value extends string = string> {
  value: Value;
  label: string;
  tone?: Tone;
}

/** Choices from a table of labels, such as `ROLE_LABELS`. */
export function choicesOf<Value extends string>(labels: Record<Value, string>): Choice<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

/** Choices from records, such as locations or users. */
export function choicesByName(records: readonly { id: string; name: string }[]): Choice[] {
  return records.map(({ id, name }) => ({ value: id, label: name }));
}
