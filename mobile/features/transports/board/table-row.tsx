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
  CarRouteAndFlags,
  LateDelivery,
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
  /** The trip whose row it stands in. What that row has said is not said again. */
  within?: BoardTrip;
  /** Stands under the row, inside its frame. */
  children?: ReactNode;
}

function CarCells({ transport, within }: { transport: Transport; within?: BoardTrip }): ReactNode {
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
        <CarRouteAndFlags car={transport} within={within} />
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
export function TableRow({ job, tick, action, opener, note, within, children }: TableRowProps): ReactNode {
  const format = useTimeFormat(job.timezone);
  const isInTrip = within !== undefined;
  const otherParty = useOtherParty(job);
  const confirmation = job.awaits_confirmation
    ? 'To confirm'
    : !isTrip(job) && job.confirmed_at && 'Confirmed';
  const [party, detail] =
    isInTrip && !isTrip(job)
      ? [job.reference, job.does_not_run && 'Does not run']
      : [otherParty.value, joined(job.driver_name, job.truck) || confirmation];
  const hours = (of: Transport | BoardTrip): (string | null | undefined | false)[] => [
    windowHours(of, format),
    arrivalInWords(of, format),
  ];
  const [window, eta] = within && String(hours(within)) === String(hours(job)) ? [] : hours(job);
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
            <Text style={isInTrip ? styles.plain : styles.strong}>{window}</Text>
            {eta && <Text style={text.caption}>{eta}</Text>}
          </View>
          {isTrip(job) ? <TripCells trip={job} note={note} /> : <CarCells transport={job} within={within} />}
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
  cells: { ...layout.row, flex: 1, gap: space.md, minHeight: 52, paddingVertical: 6 },
  window: { width: 116 },
  what: { flex: 2.8, minWidth: 160, gap: 3 },
  title: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  route: { flex: 5, gap: 2 },
  carrier: { flex: 2.5 },
  status: { width: 104, alignItems: 'flex-start' },
  action: { width: 116, marginLeft: space.xs },
  strong: { color: color.text, fontSize: 14, fontWeight: '700', fontVariant: ['tabular-nums'] },
  plain: { color: color.text, fontSize: 14 },
});
