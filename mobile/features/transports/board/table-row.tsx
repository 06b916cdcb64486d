import type { BoardTrip } from '@yardline/domain/planning';
import { TRANSPORT_TYPE_LABELS, type Transport } from '@yardline/domain/transport';
import { minutesLate } from '@yardline/domain/transport-window';
import { makeAndModel } from '@yardline/domain/vehicle';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Touchable } from '@/components/touchable';
import { Plate } from '@/components/vehicle-title';
import { color, layout, radius, size, space, text } from '@/constants/theme';
import { plural } from '@/format/numbers';
import { joined } from '@/format/words';
import { useTimeFormat } from '@/hooks/use-time-format';
import { QueuedNotices } from '../handover/queued-notices';
import { isTrip } from '../job';
import { openJob } from '../open-transport';
import {
  Flags,
  LateDelivery,
  Route,
  TransportStatusTag,
  TripBadge,
  TripFlags,
  TripProgress,
} from '../transport-parts';
import { TripRoute } from '../trip/trip-route';
import { useOtherParty } from '../use-other-party';
import { arrivalInWords, windowHours } from '../wording';
import { Tick, type TickProps } from './tick';

interface TableRowProps {
  job: Transport | BoardTrip;
  /** Left out for what cannot be selected. */
  tick?: TickProps;
  action: ReactNode;
  /** The button that shows a trip's cars. */
  opener?: ReactNode;
  /** Stands under the route. */
  note?: ReactNode;
  /** It stands inside its trip's row, which has said who drives it. */
  isInTrip?: boolean;
  /** Stands under the row, inside its frame. */
  children?: ReactNode;
}

function CarCells({ transport }: { transport: Transport }): ReactNode {
  const { number, type, vehicle } = transport;
  return (
    <>
      <View style={styles.what}>
        <View style={styles.title}>
          <Plate vehicle={vehicle} />
          <Text style={[styles.plain, layout.fill]} numberOfLines={1}>
            {makeAndModel(vehicle)}
          </Text>
        </View>
        <Text style={text.caption}>{joined(number, TRANSPORT_TYPE_LABELS[type])}</Text>
      </View>
      <View style={styles.route}>
        <Route transport={transport} />
        <Flags transport={transport} />
        <LateDelivery transport={transport} />
        <QueuedNotices transport={transport} />
      </View>
    </>
  );
}

function TripCells({ trip, note }: { trip: BoardTrip; note: ReactNode }): ReactNode {
  return (
    <>
      <View style={styles.what}>
        <View style={styles.title}>
          <TripBadge number={trip.number} />
          <Text style={styles.strong}>{plural(trip.car_count, 'car')}</Text>
        </View>
        <TripProgress trip={trip} />
      </View>
      <View style={styles.route}>
        <TripRoute trip={trip} />
        <TripFlags trip={trip} />
        {note}
      </View>
    </>
  );
}

/** A trip or a transport as one row of a table, for wide screens. */
export function TableRow({ job, tick, action, opener, note, isInTrip, children }: TableRowProps): ReactNode {
  const format = useTimeFormat(job.timezone);
  const otherParty = useOtherParty(job);
  const confirmation = job.awaits_confirmation
    ? 'To confirm'
    : !isTrip(job) && job.confirmed_at && 'Confirmed';
  const [party, detail] =
    isInTrip && !isTrip(job)
      ? [job.reference, job.does_not_run && 'Does not run']
      : [otherParty.value, joined(job.driver_name, job.truck) || confirmation];
  const eta = arrivalInWords(job, format);
  return (
    <View
      testID={job.number}
      style={isInTrip ? styles.inTrip : [styles.frame, tick?.checked && styles.selected]}
    >
      <View style={styles.row}>
        {isInTrip && <View style={styles.square} />}
        <View style={styles.square}>{tick && <Tick {...tick} />}</View>
        {!isInTrip && <View style={styles.square}>{opener}</View>}
        <Touchable onPress={() => openJob(job)} style={styles.cells}>
          <View style={styles.window}>
            <Text style={isInTrip ? styles.plain : styles.strong}>{windowHours(job, format)}</Text>
            {eta && <Text style={text.caption}>{eta}</Text>}
          </View>
          {isTrip(job) ? <TripCells trip={job} note={note} /> : <CarCells transport={job} />}
          <View style={styles.carrier}>
            <Text style={styles.plain} numberOfLines={1}>
              {party}
            </Text>
            {detail ? (
              <Text style={text.caption} numberOfLines={1}>
                {detail}
              </Text>
            ) : null}
          </View>
          <View style={styles.status}>
            <TransportStatusTag
              status={job.status}
              late={(isTrip(job) ? job.late_count : minutesLate(job)) > 0}
            />
          </View>
        </Touchable>
        <View style={styles.action}>{action}</View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: radius.small,
    borderWidth: 1,
    borderColor: color.card,
    backgroundColor: color.card,
    overflow: 'hidden',
  },
  inTrip: { borderTopWidth: 1, borderColor: color.rule, backgroundColor: color.cardFooter },
  selected: { borderColor: color.accent },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  square: { width: size.target },
  cells: { ...layout.row, flex: 1, gap: space.md, minHeight: 52, paddingVertical: space.xs },
  window: { width: 116 },
  what: { flex: 2.8, minWidth: 160, gap: 3 },
  title: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  route: { flex: 5.4 },
  carrier: { flex: 2 },
  status: { width: 104, alignItems: 'flex-start' },
  action: { width: 116, marginLeft: space.xs },
  strong: { color: color.text, fontSize: 14, fontWeight: '700', fontVariant: ['tabular-nums'] },
  plain: { color: color.text, fontSize: 14 },
});
