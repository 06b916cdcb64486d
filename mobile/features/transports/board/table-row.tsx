import { TRANSPORT_TYPE_LABELS, type Transport } from '@yardline/domain/transport';
import { makeAndModel } from '@yardline/domain/vehicle';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Touchable } from '@/components/touchable';
import { Plate } from '@/components/vehicle-title';
import { color, layout, radius, space, text } from '@/constants/theme';
import { joined } from '@/format/words';
import { useTimeFormat } from '@/hooks/use-time-format';
import { QueuedNotices } from '../handover/queued-notices';
import { openTransport } from '../open-transport';
import { Flags, Route, TransportStatusTag } from '../transport-parts';
import { useOtherParty } from '../use-other-party';
import { arrivalInWords, windowHours } from '../wording';
import { Tick, type TickProps } from './tick';

interface TableRowProps {
  transport: Transport;
  tick: TickProps;
  action: ReactNode;
}

/** A transport as one row of a table, for wide screens. */
export function TableRow({ transport, tick, action }: TableRowProps): ReactNode {
  const { number, type, status, vehicle, confirmed_at, driver_name, truck } = transport;
  const format = useTimeFormat(transport.timezone);
  const otherParty = useOtherParty(transport);
  const driverAndTruck = joined(driver_name, truck) || (confirmed_at && 'Confirmed');
  const eta = arrivalInWords(transport, format);
  return (
    <View testID={number} style={[styles.row, tick.checked && styles.selected]}>
      <Tick {...tick} />
      <Touchable onPress={() => openTransport(transport)} style={styles.cells}>
        <View style={styles.window}>
          <Text style={styles.strong}>{windowHours(transport, format)}</Text>
          {eta && <Text style={text.caption}>{eta}</Text>}
        </View>
        <View style={styles.number}>
          <Text style={styles.plain}>{number}</Text>
          <Text style={text.caption}>{TRANSPORT_TYPE_LABELS[type]}</Text>
        </View>
        <View style={styles.vehicle}>
          <Plate vehicle={vehicle} />
          <Text style={text.caption} numberOfLines={1}>
            {makeAndModel(vehicle)}
          </Text>
        </View>
        <View style={styles.route}>
          <Route transport={transport} />
          <Flags transport={transport} />
          <QueuedNotices transport={transport} />
        </View>
        <View style={styles.carrier}>
          <Text style={styles.plain} numberOfLines={1}>
            {otherParty.value}
          </Text>
          {driverAndTruck ? (
            <Text style={text.caption} numberOfLines={1}>
              {driverAndTruck}
            </Text>
          ) : null}
        </View>
        <View style={styles.status}>
          <TransportStatusTag status={status} />
        </View>
      </Touchable>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderRadius: radius.small,
    borderWidth: 1,
    borderColor: color.card,
    backgroundColor: color.card,
  },
  selected: { borderColor: color.accent },
  cells: { ...layout.row, flex: 1, gap: space.md, minHeight: 50, paddingVertical: space.xs },
  window: { width: 104 },
  number: { width: 76 },
  vehicle: { flex: 2.4, alignItems: 'flex-start', gap: 2 },
  route: { flex: 5 },
  carrier: { flex: 2 },
  status: { width: 84, alignItems: 'flex-start' },
  action: { width: 108, marginLeft: space.sm },
  strong: { color: color.text, fontSize: 14, fontWeight: '700', fontVariant: ['tabular-nums'] },
  plain: { color: color.text, fontSize: 14 },
});
