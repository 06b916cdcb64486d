import { TRANSPORT_TYPE_LABELS, type Transport } from '@yardline/domain/transport';
import { minutesLate } from '@yardline/domain/transport-window';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Touchable } from '@/components/touchable';
import { layout, space, text } from '@/constants/theme';
import { joined } from '@/format/words';
import { useTimeFormat } from '@/hooks/use-time-format';
import { QueuedNotices } from './handover/queued-notices';
import { openTransport } from './open-transport';
import { Flags, LateDelivery, Route, TransportStatusTag } from './transport-parts';
import { driverOf } from './wording';

/** A transport on its vehicle's own screen. */
export function TransportRow({ transport }: { transport: Transport }): ReactNode {
  const { number, type, status, window_start, window_end, timezone } = transport;
  const format = useTimeFormat(timezone);
  return (
    <Touchable onPress={() => openTransport(transport)} style={styles.row}>
      <View style={layout.row}>
        <Text style={[text.strong, layout.fill]} numberOfLines={1}>
          {joined(number, transport.trip_number, TRANSPORT_TYPE_LABELS[type])}
        </Text>
        <TransportStatusTag status={status} late={minutesLate(transport) > 0} />
      </View>
      <Route transport={transport} />
      <Text style={text.muted}>{joined(format.window(window_start, window_end), driverOf(transport))}</Text>
      <Flags transport={transport} />
      <LateDelivery transport={transport} />
      <QueuedNotices transport={transport} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { gap: space.xs, paddingVertical: space.md } });
