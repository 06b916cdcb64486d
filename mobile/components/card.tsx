import type { ReactNode } from 'react';
import { StyleSheet, Text, View, type StyleProp, type ViewStyle } from 'react-native';
import { color, radius, space, text } from '@/constants/theme';
import { Touchable } from './touchable';

interface CardProps {
  children: ReactNode;
  /** Makes the body a button. The footer stays outside it, so it can hold buttons of its own. */
  onPress?: () => unknown;
  onLongPress?: () => void;
  accessibilityLabel?: string;
  footer?: ReactNode;
  /** An accent outline, for what is new or selected. */
  outlined?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ children, onPress, footer, outlined, style, testID, ...props }: CardProps): ReactNode {
  return (
    <View testID={testID} style={[styles.card, outlined && styles.outlined, style]}>
      {onPress ? (
        <Touchable
          onPress={onPress}
          onLongPress={props.onLongPress}
          aria-label={props.accessibilityLabel}
          style={styles.body}
        >
          {children}
        </Touchable>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

/** A small label over its value, for a card's footer. `grow` pushes what follows it to the right. */
export function CardFact({
  label,
  value,
  grow,
}: {
  label: string;
  value: string;
  grow?: boolean;
}): ReactNode {
  return (
    <View style={[styles.fact, grow && styles.growing]}>
      <Text style={text.caption}>{label}</Text>
      <Text style={styles.value} numberOfLines={2}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: color.card,
    backgroundColor: color.card,
    overflow: 'hidden',
  },
  outlined: { borderColor: color.accent },
  body: { flexGrow: 1, padding: space.card, gap: space.sm },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.card,
    paddingHorizontal: space.card,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: color.rule,
    backgroundColor: color.cardFooter,
  },
  fact: { flexShrink: 1 },
  growing: { flex: 1 },
  value: { color: color.text, fontSize: 14, fontWeight: '600' },
});
