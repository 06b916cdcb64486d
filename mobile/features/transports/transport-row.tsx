import { TRANSPORT_TYPE_LABELS, type Transport } from '@yardline/domain/transport';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Touchable } from '@/components/touchable';
import { Plate } from '@/components/vehicle-title';
import { layout, space, text } from '@/constants/theme';
import { useTimeFormat } from '@/hooks/use-time-format';
import { openTransport } from './transport-card';
import { Flags, Route, TransportStatusTag } from './transport-parts';
import { driverOf, joined } from './wording';

/** A child of `Rows` that opens the transport. */
export function TransportRow({
  transport,
  hidePlate,
}: {
  transport: Transport;
  hidePlate?: boolean;
}): ReactNode {
  const { number, type, status, vehicle, window_start, window_end, timezone } = transport;
  const format = useTimeFormat(timezone);
  return (
    <Touchable onPress={() => openTransport(transport)} style={styles.row}>
      <View style={layout.row}>
        {!hidePlate && <Plate vehicle={vehicle} />}
        <Text style={[text.strong, layout.fill]} numberOfLines={1}>
          {joined(number, hidePlate && TRANSPORT_TYPE_LABELS[type])}
        </Text>
        <TransportStatusTag status={status} />
      </View>
      <Route transport={transport} />
      <Text style={text.muted}>{joined(format.window(window_start, window_end), driverOf(transport))}</Text>
      <Flags transport={transport} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { gap: space.xs, paddingVertical: space.md } });
