import type { BoardTrip } from '@yardline/domain/planning';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Card } from '@/components/card';
import { color, radius, text } from '@/constants/theme';
import { joined } from '@/format/words';
import { useTimeFormat } from '@/hooks/use-time-format';
import { openJob } from '../open-transport';
import { JobFooter } from '../transport-card';
import { TransportStatusTag, TripFlags, TripProgress, TripTitle } from '../transport-parts';
import { TripRoute } from '../trip/trip-route';
import { arrivalInWords } from '../wording';

interface TripCardProps {
  trip: BoardTrip;
  action: ReactNode;
  note: ReactNode;
  /** Replaces opening the trip. */
  onPress?: () => void;
  onLongPress: () => void;
  outlined: boolean;
  /** Stands under the footer, inside the card's frame. */
  children: ReactNode;
}

export function TripCard({
  trip,
  action,
  note,
  onPress,
  onLongPress,
  outlined,
  children,
}: TripCardProps): ReactNode {
  const format = useTimeFormat(trip.timezone);
  const details = joined(trip.driver_name, trip.truck, arrivalInWords(trip, format));
  return (
    <View testID={trip.number} style={[styles.frame, outlined && styles.outlined]}>
      <Card
        onPress={onPress ?? (() => openJob(trip))}
        onLongPress={onLongPress}
        footer={<JobFooter job={trip} action={action} />}
        style={styles.card}
      >
        <TripTitle trip={trip}>
          <TransportStatusTag status={trip.status} late={trip.late_count > 0} />
        </TripTitle>
        <View style={styles.route}>
          <TripRoute trip={trip} />
          {details ? <Text style={text.caption}>{details}</Text> : null}
        </View>
        <TripProgress trip={trip} />
        <TripFlags trip={trip} />
        {note}
      </Card>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: color.card,
    backgroundColor: color.cardFooter,
    overflow: 'hidden',
  },
  outlined: { borderColor: color.accent },
  card: { borderRadius: 0, borderWidth: 0 },
  route: { gap: 2 },
});
