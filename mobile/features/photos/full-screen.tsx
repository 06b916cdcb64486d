import type { ReactNode } from 'react';
import { Modal, StyleSheet, Text, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/components/icon';
import { Overlays } from '@/components/overlays';
import { Touchable } from '@/components/touchable';
import { color, layout, size, space, text } from '@/constants/theme';
import { useModalTurn } from '@/platform/modal-turn';

interface FullScreenProps {
  title: string;
  closeLabel: string;
  onClose: () => void;
  /** At the right of the title. */
  tools?: ReactNode;
  /** The row under the picture. */
  controls?: ReactNode;
  children: ReactNode;
}

/** The black frame of the camera and the viewer. */
export function FullScreen({
  title,
  closeLabel,
  onClose,
  tools,
  controls,
  children,
}: FullScreenProps): ReactNode {
  const hasTurn = useModalTurn();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const insets = { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right };
  return (
    <Modal
      visible={hasTurn}
      // An opaque modal flashes white, and on iOS it unmounts the camera below it.
      transparent
      statusBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* A modal is a window of its own on Android, outside the app's gesture root. */}
      <GestureHandlerRootView style={[styles.screen, insets]}>
        <View style={styles.bar}>
          <RoundButton icon="close" label={closeLabel} onPress={onClose} />
          <Text role="heading" aria-level={2} numberOfLines={1} style={[text.strong, layout.fill]}>
            {title}
          </Text>
          {tools}
        </View>
        <View style={styles.stage}>{children}</View>
        {controls ? <View style={[layout.formWidth, styles.controls]}>{controls}</View> : null}
        <Overlays />
      </GestureHandlerRootView>
    </Modal>
  );
}

interface RoundButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  tint?: string;
  disabled?: boolean;
}

/** A large icon button, easy to hit with gloves on. */
export function RoundButton({ icon, label, tint = color.text, ...props }: RoundButtonProps): ReactNode {
  return (
    <Touchable {...props} aria-label={label} style={styles.round}>
      <Icon name={icon} size={26} tint={tint} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: color.black },
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  stage: { flex: 1, overflow: 'hidden' },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.card,
  },
  round: {
    width: size.glove,
    height: size.glove,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size.glove,
    backgroundColor: color.card,
  },
});
