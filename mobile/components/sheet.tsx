import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import ActionSheet, { type ActionSheetRef } from 'react-native-actions-sheet';
import { usePanGestureContext } from 'react-native-actions-sheet/dist/src/context';
import { color, layout, radius, size, space, text } from '@/constants/theme';
import { useModalTurn } from '@/platform/modal-turn';
import { nameDialog } from '@/platform/name-dialog';
import { Button, IconButton } from './button';
import { FieldScroll } from './form/field-errors';
import { Overlays } from './overlays';

const RESIZE_SETTLED_MS = 100;

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Pinned under the content. */
  footer?: ReactNode;
  /** For content that scrolls by itself, such as a `PagedList`. */
  list?: boolean;
  children: ReactNode;
}

/** On a phone the library takes every upward drag even with its gestures off, so nothing inside would scroll. */
function DisableSheetDrag(): ReactNode {
  const { ref } = usePanGestureContext();
  // At each render, since the library may set its ref only after the first.
  useEffect(() => void ref.current?.enabled(false));
  return null;
}

/** A bottom sheet, open for as long as it is rendered. */
export function Sheet({ title, onClose, footer, list, children }: SheetProps): ReactNode {
  const sheet = useRef<ActionSheetRef>(null);
  const windowHeight = useWindowDimensions().height;
  const height = windowHeight * 0.85;
  const hasTurn = useModalTurn();
  useEffect(() => {
    if (hasTurn) sheet.current?.show();
  }, [hasTurn]);

  // The library keeps the first `onRequestClose` that it gets, which would not know of anything typed since.
  const latestOnClose = useRef(onClose);
  useEffect(() => {
    latestOnClose.current = onClose;
  });

  // The library moves the sheet only when the sheet's size changes. After the window is resized, a one-pixel
  // change makes it do so.
  const [fit, setFit] = useState({ windowHeight, pixel: 0 });
  useEffect(() => {
    if (fit.windowHeight === windowHeight) return;
    const timer = setTimeout(() => setFit({ windowHeight, pixel: 1 - fit.pixel }), RESIZE_SETTLED_MS);
    return () => clearTimeout(timer);
  }, [fit, windowHeight]);

  return (
    <ActionSheet
      ref={sheet}
      containerStyle={styles.sheet}
      defaultOverlayOpacity={0.6}
      ExtraOverlayComponent={<Overlays />}
      backdropProps={{ 'aria-label': 'Dismiss', role: 'button' }}
      openAnimationConfig={{ duration: 200, dampingRatio: 1 }}
      onRequestClose={() => {
        latestOnClose.current();
        return false;
      }}
    >
      <View
        ref={(frame) => nameDialog(frame, title)}
        style={[styles.frame, { marginTop: fit.pixel }, list ? { height } : { maxHeight: height }]}
      >
        <View style={styles.head}>
          <Text role="heading" aria-level={2} style={[text.section, layout.fill]}>
            {title}
          </Text>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        {list ? (
          <View style={layout.fill}>{children}</View>
        ) : (
          <FieldScroll contentContainerStyle={styles.content}>{children}</FieldScroll>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
      <DisableSheetDrag />
    </ActionSheet>
  );
}

interface FilterSheetProps {
  onApply: () => void;
  onClear: () => void;
  onClose: () => void;
  children: ReactNode;
}

export function FilterSheet({ onApply, onClear, ...props }: FilterSheetProps): ReactNode {
  const buttons = (
    <View style={layout.row}>
      <Button grow variant="outlined" label="Clear" onPress={onClear} />
      <Button grow label="Apply" onPress={onApply} />
    </View>
  );
  return <Sheet title="Filter" footer={buttons} {...props} />;
}

const styles = StyleSheet.create({
  sheet: {
    maxWidth: size.form,
    borderTopLeftRadius: radius.pill,
    borderTopRightRadius: radius.pill,
    backgroundColor: color.card,
  },
  frame: { flexShrink: 1 },
  head: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.gutter, padding: space.sm },
  content: { gap: space.card, padding: space.gutter, paddingTop: space.xs },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: color.rule,
  },
});
