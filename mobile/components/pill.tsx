import { createContext, useContext, useRef, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  Text,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { color, layout, radius, size, space, toneColor, type Tone } from '@/constants/theme';
import { useWide } from '@/hooks/use-wide';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface PillProps {
  label: string;
  onPress: () => unknown;
  selected?: boolean;
  /** The fill when selected. Any but the accent also colours the icon. */
  tone?: Tone;
  icon?: IconName;
  /** An applied filter, which a tap takes off. */
  removable?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
}

/** Tells the row where its selected pill stands. */
const NoteSelected = createContext<((event: LayoutChangeEvent) => void) | undefined>(undefined);

export function Pill({
  label,
  selected,
  tone = 'accent',
  icon,
  removable,
  accessibilityLabel,
  ...props
}: PillProps): ReactNode {
  const noteSelected = useContext(NoteSelected);
  const filled = selected || removable;
  const textColor = filled ? color.onFill : color.text;
  return (
    <Touchable
      {...props}
      aria-label={accessibilityLabel ?? (removable ? `Remove ${label}` : label)}
      onLayout={noteSelected && ((event) => selected && noteSelected(event))}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      style={[styles.pill, filled && { backgroundColor: toneColor[tone] }]}
    >
      {icon && (
        <Icon name={icon} size={16} tint={filled || tone === 'accent' ? textColor : toneColor[tone]} />
      )}
      <Text style={[styles.label, { color: textColor }]} numberOfLines={1}>
        {label}
      </Text>
      {removable && <Icon name="close" size={16} tint={textColor} />}
    </Touchable>
  );
}

interface PillRowProps {
  /** Scrolls to a selected pill that would be out of sight, as after a reload. */
  showsSelected?: boolean;
  children: ReactNode;
}

/** A line of pills that scrolls sideways. On a wide screen it wraps, because a mouse cannot scroll sideways. */
export function PillRow({ showsSelected, children }: PillRowProps): ReactNode {
  const row = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();
  function show({ nativeEvent: { layout: pill } }: LayoutChangeEvent): void {
    const centre = pill.x + pill.width / 2;
    if (showsSelected && centre > width) row.current?.scrollTo({ x: centre - width / 2, animated: false });
  }
  if (useWide()) return <View style={layout.wrap}>{children}</View>;
  return (
    <ScrollView
      ref={row}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      <NoteSelected value={show}>{children}</NoteSelected>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: size.target,
    maxWidth: 280,
    paddingHorizontal: space.card,
    borderRadius: radius.pill + 2,
    backgroundColor: color.rule,
  },
  label: { flexShrink: 1, fontSize: 14, fontWeight: '600' },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
  rowContent: { gap: space.sm, paddingHorizontal: space.gutter },
});
