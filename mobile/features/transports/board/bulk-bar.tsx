import type { Transport } from '@yardline/domain/transport';
import { roleAllows } from '@yardline/domain/transport-steps';
import { useState, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Button, IconButton } from '@/components/button';
import { color, layout, space, text } from '@/constants/theme';
import { useWide } from '@/hooks/use-wide';
import { useOnline, useProfile } from '@/store/hooks';
import { BULK_ACTIONS, BulkSheet, type BulkAction } from './bulk-sheet';

interface BulkBarProps {
  transports: Transport[];
  /** Gets the transports that the change failed for. They stay selected. */
  onFinish: (refused: Transport[]) => void;
}

export function BulkBar({ transports, onFinish }: BulkBarProps): ReactNode {
  const { role } = useProfile();
  const [online, wide] = [useOnline(), useWide()];
  const [action, setAction] = useState<BulkAction>();
  return (
    <View style={[styles.bar, wide && styles.wide]}>
      <View style={[layout.row, wide && layout.fill]}>
        <Text role="status" style={[text.strong, layout.fill]}>
          {transports.length === 0 ? 'Select transports' : `${transports.length} selected`}
        </Text>
        <IconButton icon="close" label="Stop selecting" onPress={() => onFinish([])} />
      </View>
      <View style={layout.row}>
        {BULK_ACTIONS.filter(({ needs }) => roleAllows(role, needs)).map((choice) => (
          <Button
            key={choice.label}
            size="small"
            label={choice.label}
            accessibilityLabel={`${choice.label} selected`}
            disabled={!online || !transports.some(({ actions }) => actions.includes(choice.needs))}
            onPress={() => setAction(choice)}
            style={wide ? styles.wideButton : styles.button}
          />
        ))}
      </View>
      {action && (
        <BulkSheet
          action={action}
          transports={transports}
          onClose={(refused) => {
            setAction(undefined);
            if (refused) onFinish(refused);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: space.gutter,
    paddingBottom: space.md,
    borderTopWidth: 1,
    borderColor: color.accent,
    backgroundColor: color.raised,
  },
  wide: { flexDirection: 'row', gap: space.gutter, paddingTop: space.md },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.xs },
  wideButton: { minWidth: 108 },
});
