import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, Text, View } from 'react-native';
import { IconButton, OFFLINE_REASON } from '@/components/button';
import { Icon, type IconName } from '@/components/icon';
import { Sheet } from '@/components/sheet';
import { Touchable } from '@/components/touchable';
import { color, layout, size, space, text } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { useOnline } from '@/store/hooks';

export interface MenuItem {
  label: string;
  icon: IconName;
  onPress: () => unknown;
  worksOffline?: boolean;
  danger?: boolean;
  /** The menu stays until this is done: a download takes a while, and iOS shows no share sheet over a closing one. */
  staysOpen?: boolean;
}

function Item({ item, onDone }: { item: MenuItem; onDone: () => void }): ReactNode {
  const isBlocked = !useOnline() && !item.worksOffline;
  const [run, busy] = useAction(async () => {
    if (!item.staysOpen) onDone();
    await item.onPress();
    if (item.staysOpen) onDone();
  });
  return (
    <Touchable
      aria-label={item.label}
      aria-busy={busy}
      accessibilityHint={isBlocked ? OFFLINE_REASON : undefined}
      disabled={isBlocked || busy}
      onPress={run}
      style={styles.item}
    >
      <Icon name={item.icon} tint={item.danger ? color.danger : color.accent} />
      <Text style={[text.strong, layout.fill, item.danger && styles.danger]}>{item.label}</Text>
      {busy && <ActivityIndicator color={color.accent} aria-hidden />}
      {isBlocked && <Text style={text.caption}>{OFFLINE_REASON}</Text>}
    </Touchable>
  );
}

/** A header button for all that can be done besides the main action. */
export function ActionMenu({ title, items }: { title: string; items: (MenuItem | false)[] }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="More actions"
        tint={color.text}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={close}>
          <View>{items.map((item) => item && <Item key={item.label} item={item} onDone={close} />)}</View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  item: { ...layout.row, gap: space.md, minHeight: size.glove, borderTopWidth: 1, borderColor: color.rule },
  danger: { color: color.danger },
});
