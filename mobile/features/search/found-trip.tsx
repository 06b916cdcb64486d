import type { TripSummary } from '@yardline/domain/trip';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { Card } from '@/components/card';
import { hrefOf } from '@/constants/links';
import { text } from '@/constants/theme';
import { TransportStatusTag, TripProgress, TripTitle } from '@/features/transports/transport-parts';
import { TripRoute } from '@/features/transports/trip/trip-route';
import { joined } from '@/format/words';
import { useTimeFormat } from '@/hooks/use-time-format';

export function FoundTrip({ trip }: { trip: TripSummary }): ReactNode {
  const { id, number, status, window_start, window_end, carrier_name, driver_name } = trip;
  const format = useTimeFormat(trip.timezone);
  return (
    <Card testID={number} onPress={() => router.push(hrefOf('trip', id))}>
      <TripTitle trip={trip}>
        <TransportStatusTag status={status} />
      </TripTitle>
      <TripRoute trip={trip} />
      <TripProgress trip={trip} />
      <Text style={text.muted}>
        {joined(format.window(window_start, window_end), carrier_name, driver_name)}
      </Text>
    </Card>
  );
}
