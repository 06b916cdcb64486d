import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';
import { color, layout, size, space, text } from '@/constants/theme';
import type { Choice } from '../choice';
import { Icon } from '../icon';
import { Touchable } from '../touchable';
import { FieldFrame, inputStyles, type FieldProps } from './field-frame';

export interface SelectProps<Value extends string> extends FieldProps {
  choices: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value | null) => void;
  /** The name of choosing nothing, such as "Any". Without it a choice cannot be taken back. */
  none?: string;
}

export function Select<Value extends string>({
  choices,
  value,
  onChange,
  none,
  ...field
}: SelectProps<Value>): ReactNode {
  const [wheelOpen, setWheelOpen] = useState(false);
  const chosen = choices.find((choice) => choice.value === value);
  const blank = none ?? 'Choose…';
  const box = [inputStyles.box, field.error ? inputStyles.invalid : null];
  const picker = (
    <Picker<string>
      accessibilityLabel={field.label}
      selectedValue={chosen?.value ?? ''}
      onValueChange={(picked) => onChange(choices.find((choice) => choice.value === picked)?.value ?? null)}
      dropdownIconColor={color.mutedBright}
      itemStyle={text.body}
      style={Platform.OS !== 'ios' && styles.picker}
    >
      {(none !== undefined || !chosen) && <Picker.Item label={blank} value="" />}
      {choices.map((choice) => (
        <Picker.Item key={choice.value} label={choice.label} value={choice.value} />
      ))}
    </Picker>
  );

  if (Platform.OS !== 'ios') {
    return (
      <FieldFrame {...field}>
        <View style={[box, styles.dropdown]}>{picker}</View>
      </FieldFrame>
    );
  }
  // The picker on iOS is a tall wheel, so it folds away.
  return (
    <FieldFrame {...field}>
      <Touchable
        aria-label={`${field.label}: ${chosen?.label ?? blank}`}
        aria-expanded={wheelOpen}
        onPress={() => setWheelOpen(!wheelOpen)}
        style={[box, inputStyles.button]}
      >
        <Text style={[text.body, layout.fill]}>{chosen?.label ?? blank}</Text>
        <Icon name={wheelOpen ? 'chevron-up' : 'chevron-down'} size={18} />
      </Touchable>
      {wheelOpen && picker}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  dropdown: { paddingHorizontal: space.sm + 2, justifyContent: 'center' },
  picker: {
    minHeight: size.field - 2,
    borderWidth: 0,
    backgroundColor: color.page,
    color: color.text,
    fontFamily: 'System',
    fontSize: 16,
  },
});
