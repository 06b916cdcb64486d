import { createContext, useContext, useEffect, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { color, layout, radius, size, space, text } from '@/constants/theme';
import { toast, type ToastAction } from '@/store/toast';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

const IsOverModal = createContext(false);

interface ToastProps {
  action?: ToastAction;
  open?: () => void;
}

interface ToastViewProps extends Pick<ToastConfigParams<ToastProps>, 'text1' | 'isVisible' | 'props'> {
  icon: IconName;
  tint: string;
}

function ToastView({ icon, tint, text1, isVisible, props }: ToastViewProps): ReactNode {
  // A screen that opened now would stand under the modal.
  const open = useContext(IsOverModal) ? undefined : props.open;
  if (!isVisible) return null;
  const content = (
    <View role="alert" pointerEvents={props.action ? 'auto' : 'none'} style={styles.toast}>
      <Icon name={icon} tint={tint} />
      <Text style={[text.body, layout.fill]}>{text1}</Text>
      {props.action && <Button size="small" {...props.action} />}
      {open && <Icon name="chevron-forward" size={18} />}
    </View>
  );
  function press(): void {
    toast.hide();
    open?.();
  }
  return (
    <View pointerEvents="box-none" style={[styles.place, props.action && styles.underHeader]}>
      {open ? (
        <Touchable role="link" aria-label={`Open: ${text1}`} onPress={press}>
          {content}
        </Touchable>
      ) : (
        content
      )}
    </View>
  );
}

const VIEWS: ToastConfig = {
  success: (params) => <ToastView {...params} icon="checkmark-circle" tint={color.success} />,
  error: (params) => <ToastView {...params} icon="alert-circle" tint={color.danger} />,
  info: (params) => <ToastView {...params} icon="information-circle" tint={color.moving} />,
};

/** A toast covers the header's title, to hide no content. One with a button shows under the header. */
export function ToastHost({ isOverModal }: { isOverModal: boolean }): ReactNode {
  useEffect(() => toast.resume(), []);
  return (
    <IsOverModal value={isOverModal}>
      <Toast config={VIEWS} topOffset={useSafeAreaInsets().top + space.xs} />
    </IsOverModal>
  );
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
