import { TRANSPORT_FLAGS, TRANSPORT_STATUS_LABELS, TRANSPORT_STATUSES } from '@yardline/domain/transport';
import { TRANSPORT_FLAG_LABELS } from '@yardline/domain/transport-flags';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { layout, space, text, toneColor } from '@/constants/theme';
import { STATUS_TONES } from '@/features/transports/transport-parts';
import { FlagIcons } from './flag-icons';

/** What the grid's colours and icons mean. A screen reader gets the same from each job's label. */
export function Legend(): ReactNode {
  return (
    <View aria-hidden style={styles.legend}>
      <View style={styles.line}>
        {TRANSPORT_STATUSES.filter((status) => status !== 'cancelled').map((status) => (
          <View key={status} style={styles.entry}>
            <View style={[styles.edge, { backgroundColor: toneColor[STATUS_TONES[status]] }]} />
            <Text style={text.caption}>{TRANSPORT_STATUS_LABELS[status]}</Text>
          </View>
        ))}
        <View style={styles.entry}>
          <View style={[styles.edge, { backgroundColor: toneColor.warning }]} />
          <Text style={text.caption}>Delivered late</Text>
        </View>
      </View>
      <View style={styles.line}>
        {TRANSPORT_FLAGS.map((flag) => (
          <View key={flag} style={styles.entry}>
            <FlagIcons flags={[flag]} />
            <Text style={text.caption}>{TRANSPORT_FLAG_LABELS[flag]}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { alignItems: 'flex-end', gap: space.xs, paddingRight: space.md },
  line: { ...layout.row, gap: space.md },
  entry: { ...layout.row, gap: space.xs },
  edge: { width: 3, height: 12, borderRadius: 2 },
});
