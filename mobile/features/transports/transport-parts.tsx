import type { BoardTrip } from '@yardline/domain/planning';
import {
  placeName,
  TRANSPORT_STATUS_LABELS,
  type Transport,
  type TransportFlag,
  type TransportStatus,
} from '@yardline/domain/transport';
import { flagReason } from '@yardline/domain/transport-flags';
import { minutesInWords, minutesLate } from '@yardline/domain/transport-window';
import { tripProgress, type TripSummary } from '@yardline/domain/trip';
import { plateOrVin } from '@yardline/domain/vehicle';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View, type ViewStyle } from 'react-native';
import { Icon, type IconName } from '@/components/icon';
import { Notice } from '@/components/notice';
import { Tag } from '@/components/tag';
import { color, layout, space, text, type Tone } from '@/constants/theme';
import { plural } from '@/format/numbers';
import { serverNow } from '@/store/store';

export const STATUS_TONES: Record<TransportStatus, Tone> = {
  requested: 'neutral',
  scheduled: 'accent',
  in_transit: 'moving',
  delivered: 'success',
  cancelled: 'danger',
};

/** Red has gone wrong, amber waits for a decision, and grey may still come right by itself. */
export const FLAG_LOOKS: Record<TransportFlag, { tone: Tone; icon: IconName }> = {
  problem: { tone: 'danger', icon: 'warning' },
  damage: { tone: 'danger', icon: 'bandage' },
  late: { tone: 'danger', icon: 'time' },
  no_carrier: { tone: 'warning', icon: 'alert-circle' },
  unconfirmed: { tone: 'neutral', icon: 'help-circle-outline' },
};

export function TransportStatusTag({ status, late }: { status: TransportStatus; late?: boolean }): ReactNode {
  if (late && status === 'delivered') return <Tag label="Delivered late" tone="warning" />;
  return <Tag label={TRANSPORT_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}

/** Each end is cut short by itself, so a long first address cannot push out the destination. */
export function RouteEnds({ from, to }: { from: string; to: string }): ReactNode {
  return (
    <View style={styles.ends}>
      <Text style={styles.from} numberOfLines={1}>{`${from} `}</Text>
      <Text style={styles.from} numberOfLines={2}>
        → <Text style={styles.to}>{to}</Text>
      </Text>
    </View>
  );
}

export function Route({ transport }: { transport: Transport }): ReactNode {
  return <RouteEnds from={placeName(transport, 'from')} to={placeName(transport, 'to')} />;
}

/** Stands for a trip where a plate stands for a car. */
export function TripBadge({ number }: { number: string }): ReactNode {
  return (
    <View style={styles.badge}>
      <Icon name="layers" size={14} tint={color.accentBright} />
      <Text style={styles.tripNumber} numberOfLines={1}>
        {number}
      </Text>
    </View>
  );
}

type TripCounts = Pick<TripSummary, 'number' | 'car_count' | 'loaded_count' | 'delivered_count'>;

export function TripTitle({
  trip,
  children,
}: {
  trip: Pick<TripCounts, 'number' | 'car_count'>;
  children?: ReactNode;
}): ReactNode {
  return (
    <View style={layout.row}>
      <TripBadge number={trip.number} />
      <Text style={[text.strong, layout.fill]} numberOfLines={1}>
        {plural(trip.car_count, 'car')}
      </Text>
      {children}
    </View>
  );
}

/** A mark for each car, coloured by how far it has come. */
export function TripMarks({ trip, style }: { trip: TripCounts; style?: ViewStyle }): ReactNode {
  const { car_count, loaded_count, delivered_count } = trip;
  const colorAt = (index: number): string =>
    index < delivered_count ? color.success : index < loaded_count ? color.moving : color.rule;
  return (
    <View aria-hidden style={[styles.marks, car_count > 12 && styles.joinedMarks, style]}>
      {Array.from({ length: car_count }, (_, index) => (
        <View key={index} style={[styles.mark, { backgroundColor: colorAt(index) }]} />
      ))}
    </View>
  );
}

/** Nothing until the first car is loaded. */
export function TripProgress({ trip }: { trip: TripCounts }): ReactNode {
  if (trip.loaded_count === 0) return null;
  return (
    <View style={layout.row}>
      <TripMarks trip={trip} style={styles.shortMarks} />
      <Text style={styles.progress}>{tripProgress(trip)}</Text>
    </View>
  );
}

export function FlagNotice({ flag, message }: { flag: TransportFlag; message: string }): ReactNode {
  return <Notice quiet {...FLAG_LOOKS[flag]} message={message} />;
}

/** Why it needs attention, most urgent first. */
export function Flags({ transport }: { transport: Transport }): ReactNode {
  return transport.flags.map((flag) => (
    <FlagNotice key={flag} flag={flag} message={flagReason(flag, transport, serverNow())} />
  ));
}

/** Inside a trip's row, this leaves out the route and the flag that the whole truck has. */
export function CarRouteAndFlags({ car, within }: { car: Transport; within?: BoardTrip }): ReactNode {
  const ofAll = within && within.flagged_count === within.car_count ? within.flags[0] : undefined;
  // Each car's problem or damage is its own story.
  const flags = car.flags.filter((flag) => flag !== ofAll || flag === 'problem' || flag === 'damage');
  return (
    <>
      {(!within || within.from.length + within.to.length > 2) && <Route transport={car} />}
      <Flags transport={{ ...car, flags }} />
    </>
  );
}

export function LateDelivery({ transport }: { transport: Transport }): ReactNode {
  const minutes = minutesLate(transport);
  return minutes > 0 && <Notice icon="time" message={`Arrived ${minutesInWords(minutes)} late`} />;
}

/** A trip's worst flag, with the cars that have it unless they all do, and its late deliveries. */
export function TripFlags({ trip }: { trip: BoardTrip }): ReactNode {
  const { flags, flagged, flagged_count, car_count, late_count, late_minutes } = trip;
  const [flag] = flags;
  const others = flagged_count > 1 ? ` and ${flagged_count - 1} more` : '';
  const which = flagged && flagged_count < car_count ? `${plateOrVin(flagged.vehicle)}${others} · ` : '';
  const delay = `${late_count > 1 ? 'up to ' : ''}${minutesInWords(late_minutes)}`;
  return (
    <>
      {flag && flagged && <FlagNotice flag={flag} message={which + flagReason(flag, flagged, serverNow())} />}
      {late_count > 0 && (
        <Notice icon="time" message={`${plural(late_count, 'car')} arrived ${delay} late`} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  ends: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
  from: { maxWidth: '100%', color: color.mutedBright, fontSize: 14 },
  to: { color: color.text },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 5,
    backgroundColor: color.accentHalo,
  },
  tripNumber: { flexShrink: 1, color: color.text, fontSize: 14, fontWeight: '700' },
  marks: { flexDirection: 'row', gap: 2, borderRadius: 3, overflow: 'hidden' },
  shortMarks: { flexShrink: 1, width: 72 },
  joinedMarks: { gap: 0 },
  mark: { flex: 1, height: 6 },
  progress: { color: color.mutedBright, fontSize: 12, fontWeight: '600' },
});
