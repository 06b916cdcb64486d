import type { ReactNode } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { color, layout, radius, size, space, text, toneColor } from '@/constants/theme';
import type { Choice } from '../choice';
import { TickBox } from '../icon';
import { Touchable } from '../touchable';
import { FieldFrame, inputStyles, type FieldProps } from './field-frame';

export interface OptionsProps<Value extends string> extends FieldProps {
  choices: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

const LETTER_WIDTH = 10;
const FRAME_WIDTH = 12;

/** Enough for a label's longest word, so that with large text the buttons wrap and the word stays whole. */
function widthFor(label: string, fontScale: number): number {
  const letters = Math.max(...label.split(' ').map(({ length }) => length));
  return letters * LETTER_WIDTH * fontScale + FRAME_WIDTH;
}

/** Large buttons of which one is chosen. More than three wrap. */
export function Options<Value extends string>({
  choices,
  value,
  onChange,
  ...field
}: OptionsProps<Value>): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <FieldFrame {...field}>
      <View role="radiogroup" aria-label={field.label} style={styles.options}>
        {choices.map((choice) => {
          const chosen = choice.value === value;
          const fill = toneColor[choice.tone ?? 'accent'];
          return (
            <Touchable
              key={choice.value}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(choice.value)}
              style={[
                styles.option,
                fontScale > 1 && { minWidth: widthFor(choice.label, fontScale) },
                fontScale > 1 && choices.length === 3 && styles.anyThird,
                choices.length === 4 && styles.half,
                field.error ? inputStyles.invalid : null,
                chosen && { backgroundColor: fill, borderColor: fill },
              ]}
            >
              <Text style={[styles.label, chosen && styles.chosenLabel]}>{choice.label}</Text>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row takes the tap, so that it is easy to hit with gloves on. */
function ToggleRow({
  role,
  label,
  hint,
  value,
  onChange,
  disabled,
}: ToggleProps & { role: 'checkbox' | 'switch' }): ReactNode {
  return (
    <Touchable
      role={role}
      aria-checked={value}
      aria-label={label}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.toggle}
    >
      {role === 'checkbox' && <TickBox checked={value} />}
      <View style={layout.fill}>
        <Text style={text.body}>{label}</Text>
        {hint ? <Text style={text.muted}>{hint}</Text> : null}
      </View>
      {role === 'switch' && (
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      )}
    </Touchable>
  );
}

export function Checkbox(props: ToggleProps): ReactNode {
  return <ToggleRow {...props} role="checkbox" />;
}

export function Toggle(props: ToggleProps): ReactNode {
  return <ToggleRow {...props} role="switch" />;
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  option: {
    flexGrow: 1,
    flexBasis: '28%',
    minHeight: size.glove,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: color.rule,
    backgroundColor: color.card,
  },
  // A short label leaves room to its neighbours, so that three stay in one row for longer.
  anyThird: { flexBasis: 0 },
  half: { flexBasis: '45%' },
  label: { color: color.text, fontSize: 15, fontWeight: '600', textAlign: 'center' },
  chosenLabel: { color: color.onFill },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.glove,
    paddingVertical: space.sm,
  },
  track: { width: 50, padding: 3, borderRadius: 15, backgroundColor: color.inputEdge },
  trackOn: { alignItems: 'flex-end', backgroundColor: color.accent },
  thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: color.text },
});
