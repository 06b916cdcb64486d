import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { color, size, space, text } from '@/constants/theme';
import type { Choice } from './choice';
import { Touchable } from './touchable';

interface SegmentsProps<Value extends string> {
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string>({
  choices,
  value,
  onChange,
}: SegmentsProps<Value>): ReactNode {
  return (
    <View role="tablist" style={styles.bar}>
      {choices.map((choice) => {
        const selected = choice.value === value;
        return (
          <Touchable
            key={choice.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(choice.value)}
            style={[styles.segment, selected && styles.selected]}
          >
            <Text style={[text.strong, styles.label, { color: selected ? color.accent : color.mutedBright }]}>
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center', borderBottomWidth: 1, borderColor: color.rule },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    maxWidth: 240,
    minHeight: size.target + space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  label: { textAlign: 'center' },
  selected: { borderColor: color.accent },
});
