import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { color, space, text } from '@/constants/theme';
import { FieldFrame, inputStyles, type FieldProps } from './field-frame';

export interface TextBoxProps
  extends FieldProps, Omit<TextInputProps, 'style' | 'onChange' | 'onChangeText' | 'value'> {
  value: string;
  onChange: (value: string) => void;
  ref?: Ref<TextInput>;
}

export function TextBox({
  label,
  hint,
  error,
  hideLabel,
  style,
  onChange,
  ...input
}: TextBoxProps): ReactNode {
  return (
    <FieldFrame {...{ label, hint, error, hideLabel, style }}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={color.muted}
        keyboardAppearance="dark"
        onChangeText={onChange}
        {...input}
        style={[
          text.body,
          inputStyles.box,
          input.multiline && styles.multiline,
          error ? inputStyles.invalid : null,
        ]}
      />
    </FieldFrame>
  );
}

export interface NumberBoxProps extends Omit<TextBoxProps, 'value' | 'onChange'> {
  value: number | null;
  /** Null when empty, and NaN for anything but a whole number, which every schema refuses. */
  onChange: (value: number | null) => void;
}

/** Reads digits, with or without thousands separators: "41.200" is 41200. */
export function readWholeNumber(typed: string): number | null {
  const trimmed = typed.trim();
  if (trimmed === '') return null;
  return /^-?(\d+|\d{1,3}([\s.,']\d{3})+)$/.test(trimmed) ? Number(trimmed.replace(/[^\d-]/g, '')) : NaN;
}

export function NumberBox({ value, onChange, ...props }: NumberBoxProps): ReactNode {
  const [typed, setTyped] = useState('');
  const shown = Object.is(readWholeNumber(typed), value) || Number.isNaN(value) ? typed : String(value ?? '');
  function change(next: string): void {
    setTyped(next);
    onChange(readWholeNumber(next));
  }
  return <TextBox inputMode="numeric" {...props} value={shown} onChange={change} />;
}

const styles = StyleSheet.create({
  multiline: { minHeight: 96, paddingVertical: space.md, textAlignVertical: 'top' },
});
