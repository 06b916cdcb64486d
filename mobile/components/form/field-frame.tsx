import type { ReactNode } from 'react';
import { StyleSheet, Text, View, type StyleProp, type ViewStyle } from 'react-native';
import { color, radius, size, space, text } from '@/constants/theme';
import { FieldError } from './field-errors';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function FieldFrame({
  label,
  hint,
  error,
  hideLabel,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && <Text style={text.label}>{label}</Text>}
      {children}
      {error ? <FieldError message={error} /> : hint ? <Text style={text.caption}>{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });

export const inputStyles = StyleSheet.create({
  box: {
    minHeight: size.field,
    paddingHorizontal: space.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: color.inputEdge,
    backgroundColor: color.page,
  },
  button: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  invalid: { borderColor: color.danger },
  placeholder: { color: color.muted },
});
