import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { color, layout, radius, size, space, text } from '@/constants/theme';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

/** A card with a line between its children. */
export function Rows({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.rows}>
      {Children.toArray(children).map((child, index) => (
        <View key={isValidElement(child) ? child.key : index} style={index > 0 && styles.ruled}>
          {child}
        </View>
      ))}
    </View>
  );
}

interface DetailRowProps {
  label: string;
  /** Shown as a dash when missing. */
  value?: string | number | null;
  /** Makes the value a link. */
  onPress?: () => unknown;
  icon?: IconName;
  /** Stands in place of the value. */
  children?: ReactNode;
}

export function DetailRow({ label, value, onPress, icon, children }: DetailRowProps): ReactNode {
  const content = (
    <>
      <Text style={styles.label}>{label}</Text>
      <View style={styles.value}>
        {icon && <Icon name={icon} size={16} tint={onPress ? color.accent : color.mutedBright} />}
        {children ?? (
          <Text selectable={!onPress} style={[onPress ? text.link : text.strong, styles.valueText]}>
            {value === '' ? '—' : (value ?? '—')}
          </Text>
        )}
      </View>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  onPress?: () => unknown;
  /** Stands at the right: a tag, or buttons if the row itself is not one. */
  children?: ReactNode;
}

export function ListRow({ title, subtitle, icon, onPress, children }: ListRowProps): ReactNode {
  const content = (
    <>
      {icon && <Icon name={icon} tint={color.accent} />}
      <View style={layout.fill}>
        <Text style={text.strong}>{title}</Text>
        {subtitle ? <Text style={text.muted}>{subtitle}</Text> : null}
      </View>
      {children}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  rows: { paddingHorizontal: space.card, borderRadius: radius.card, backgroundColor: color.card },
  ruled: { borderTopWidth: 1, borderColor: color.rule },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.field,
    paddingVertical: space.md,
  },
  label: { maxWidth: '45%', color: color.muted, fontSize: 16 },
  value: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 6 },
  valueText: { flexShrink: 1, minWidth: 0, textAlign: 'right' },
});
