import { AREA_LABELS, RATING_LABELS, RATINGS, type Area, type Rating } from '@yardline/domain/findings';
import type { ReactNode } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { confirm } from '@/components/dialog';
import { Options } from '@/components/form/options';
import { TextBox } from '@/components/form/text-box';
import { Touchable } from '@/components/touchable';
import { layout, size, space, text } from '@/constants/theme';
import { RATING_TONES } from '@/features/condition/findings-view';
import { plural } from '@/format/numbers';
import type { StepProps } from './answers';
import { freshMarks } from './damages';
import { noteOf, ratingDoubt, ratingOf, withRating } from './ratings';

const CHOICES = RATINGS.map((value) => ({ value, label: RATING_LABELS[value], tone: RATING_TONES[value] }));
/** At the usual text size. With less room than both need, the choices go below the area's name. */
const [NAME_WIDTH, CHOICES_WIDTH] = [90, 226];
const IS_IT_NEW = [
  { value: 'no', label: 'Nothing new' },
  { value: 'yes', label: 'Something new', tone: 'warning' },
] as const;

type AreaRatingProps = StepProps & { area: Area; children: ReactNode };

export function AreaRating({ draft, filled, area, showErrors, children }: AreaRatingProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const label = AREA_LABELS[area];
  const [rating, note] = [ratingOf(filled, area), noteOf(filled, area)];
  const doubt = ratingDoubt(filled, area);
  const isSomethingNew = filled.form.new_in.includes(area);
  const setNote = (words: string): void =>
    draft.change((form) => ({ ...form, notes: { ...form.notes, [area]: words } }));

  async function rate(next: Rating): Promise<void> {
    const marked = next === 'ok' ? freshMarks(filled).filter((mark) => mark.area === area) : [];
    const question = {
      title: `Remove ${plural(marked.length, 'damage')}?`,
      message: `${label} cannot be OK with new damage. The photos are kept.`,
      confirmLabel: 'Remove',
      danger: true,
    };
    if (marked.length > 0 && !(await confirm(question))) return;
    draft.change((form) => withRating(form, area, next));
  }

  function sayIfNew(answer: 'yes' | 'no'): void {
    draft.change((form) =>
      answer === 'no'
        ? withRating(form, area, 'ok')
        : { ...form, new_in: [...new Set([...form.new_in, area])] },
    );
  }

  const hasNote = note !== undefined || (rating !== undefined && rating !== 'ok');
  return (
    <View style={styles.area}>
      <View style={styles.row}>
        <Touchable
          aria-label={`${label}, add note`}
          onPress={() => setNote(note ?? '')}
          style={[styles.name, { minWidth: NAME_WIDTH * fontScale }]}
        >
          <Text style={text.strong}>{label}</Text>
          {!hasNote && <Text style={text.caption}>Add note</Text>}
        </Touchable>
        <Options
          hideLabel
          label={label}
          choices={CHOICES}
          value={rating}
          onChange={(next) => void rate(next)}
          error={showErrors && !rating ? `Rate the ${label.toLowerCase()}` : undefined}
          style={[styles.choices, { flexBasis: CHOICES_WIDTH * fontScale }]}
        />
      </View>
      {doubt && (
        <Options
          label={`${doubt} Is anything new?`}
          choices={IS_IT_NEW}
          value={isSomethingNew ? 'yes' : null}
          onChange={sayIfNew}
          error={showErrors && !isSomethingNew ? 'Choose one, or mark the new damage' : undefined}
        />
      )}
      {children}
      {hasNote && <TextBox label={`${label} note`} maxLength={1000} value={note ?? ''} onChange={setNote} />}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { gap: space.sm },
  row: { ...layout.wrap, alignItems: 'flex-start', gap: space.xs },
  name: { minHeight: size.glove, justifyContent: 'center' },
  choices: { flexGrow: 1, flexShrink: 1 },
});
