import { useEffect, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { color, layout, radius, size, space, text } from '@/constants/theme';
import { toast, type ToastAction } from '@/store/toast';
import { Button } from './button';
import { Icon, type IconName } from './icon';

function toastView(icon: IconName, tint: string): ToastConfig[string] {
  return function ToastView({
    text1,
    isVisible,
    props,
  }: ToastConfigParams<{ action?: ToastAction }>): ReactNode {
    if (!isVisible) return null;
    return (
      <View pointerEvents="box-none" style={[styles.place, props.action && styles.underHeader]}>
        <View role="alert" pointerEvents={props.action ? 'auto' : 'none'} style={styles.toast}>
          <Icon name={icon} tint={tint} />
          <Text style={[text.body, layout.fill]}>{text1}</Text>
          {props.action && <Button size="small" {...props.action} />}
        </View>
      </View>
    );
  };
}

const VIEWS: ToastConfig = {
  success: toastView('checkmark-circle', color.success),
  error: toastView('alert-circle', color.danger),
  info: toastView('information-circle', color.moving),
};

/** A toast covers the header's title, to hide no content. One with a button shows under the header. */
export function ToastHost(): ReactNode {
  useEffect(() => toast.resume(), []);
  return <Toast config={VIEWS} topOffset={useSafeAreaInsets().top + space.xs} />;
}

const styles = StyleSheet.create({
  place: { width: '100%', maxWidth: 540, paddingLeft: size.ring, paddingRight: space.sm },
  underHeader: { marginTop: size.ring, paddingLeft: space.sm },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: color.inputEdge,
    backgroundColor: color.raised,
  },
});
