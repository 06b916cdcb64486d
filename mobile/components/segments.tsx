import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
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
    // With large text the names are wider than a phone.
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.frame}
      contentContainerStyle={styles.content}
    >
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
              <Text
                style={[text.strong, styles.label, { color: selected ? color.accent : color.mutedBright }]}
              >
                {choice.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1 },
  bar: {
    flexGrow: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    borderBottomWidth: 1,
    borderColor: color.rule,
  },
  segment: {
    flexGrow: 1,
    paddingHorizontal: space.sm,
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
