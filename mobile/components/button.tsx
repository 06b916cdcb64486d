import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, Text, View, type StyleProp, type ViewStyle } from 'react-native';
import { color, radius, size, space } from '@/constants/theme';
import { useOnline } from '@/store/hooks';
import { useAreButtonsResting } from './double-tap';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

export const OFFLINE_REASON = 'Needs a connection';

interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: 'filled' | 'outlined' | 'plain';
  size?: 'small' | 'regular' | 'large';
  danger?: boolean;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Disabled while offline, and says so. */
  needsConnection?: boolean;
  /** Shares a row's width equally with its neighbours. */
  grow?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  variant = 'filled',
  size: scale = 'regular',
  icon,
  busy,
  ...props
}: ButtonProps): ReactNode {
  const isBlockedOffline = !useOnline() && props.needsConnection === true;
  const tone = props.danger ? color.danger : color.accent;
  const textColor = variant === 'filled' ? color.onFill : tone;
  return (
    <Touchable
      onPress={props.onPress}
      resting={useAreButtonsResting()}
      disabled={props.disabled || busy || isBlockedOffline}
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={busy}
      accessibilityHint={isBlockedOffline ? OFFLINE_REASON : undefined}
      style={[
        styles.button,
        styles[scale],
        variant !== 'plain' && { borderColor: tone },
        variant === 'filled' && { backgroundColor: tone },
        props.grow && styles.grow,
        props.style,
      ]}
    >
      {busy ? (
        <ActivityIndicator color={textColor} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={20} tint={textColor} />
      )}
      <View style={styles.words}>
        <Text style={[styles.label, scale === 'small' && styles.smallLabel, { color: textColor }]}>
          {label}
        </Text>
        {isBlockedOffline && <Text style={[styles.reason, { color: textColor }]}>{OFFLINE_REASON}</Text>}
      </View>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  tint?: string;
  disabled?: boolean;
  badge?: number;
}

export function IconButton({ icon, label, tint, badge = 0, ...props }: IconButtonProps): ReactNode {
  return (
    <Touchable {...props} aria-label={label} style={styles.square}>
      <Icon name={icon} size={24} tint={tint} />
      {badge > 0 && (
        <Text style={styles.badge} maxFontSizeMultiplier={1.2}>
          {badge > 99 ? '99+' : badge}
        </Text>
      )}
    </Touchable>
  );
}

/** The "+" that floats over a list. It adds something, so it needs a connection. */
export function FloatingAddButton({ label, onPress }: { label: string; onPress: () => unknown }): ReactNode {
  const online = useOnline();
  return (
    <Touchable
      onPress={onPress}
      disabled={!online}
      aria-label={label}
      accessibilityHint={online ? undefined : OFFLINE_REASON}
      style={styles.halo}
    >
      <View style={styles.ring}>
        <Icon name="add" size={30} tint={color.accent} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.card,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  small: { minHeight: size.target, borderRadius: radius.small, paddingHorizontal: space.md },
  regular: { minHeight: size.glove },
  large: { minHeight: size.ring },
  grow: { flex: 1 },
  words: { flexShrink: 1, alignItems: 'center' },
  label: { fontSize: 16, fontWeight: '700', textAlign: 'center' },
  smallLabel: { fontSize: 14 },
  reason: { fontSize: 11 },
  square: { width: size.target, height: size.target, alignItems: 'center', justifyContent: 'center' },
  badge: {
    position: 'absolute',
    top: 3,
    right: 1,
    minWidth: 18,
    paddingHorizontal: space.xs,
    borderRadius: 9,
    overflow: 'hidden',
    backgroundColor: color.accent,
    color: color.onFill,
    fontSize: 11,
    lineHeight: 18,
    fontWeight: '700',
    textAlign: 'center',
  },
  halo: {
    position: 'absolute',
    right: space.card,
    bottom: space.card,
    padding: 6,
    borderRadius: size.ring,
    backgroundColor: color.accentHalo,
  },
  ring: {
    width: size.ring,
    height: size.ring,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size.ring,
    borderWidth: 2,
    borderColor: color.accent,
    backgroundColor: color.card,
  },
});
