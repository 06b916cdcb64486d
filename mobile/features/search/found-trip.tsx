import { tripProgress, type TripSummary } from '@yardline/domain/trip';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { Card } from '@/components/card';
import { hrefOf } from '@/constants/links';
import { layout, text } from '@/constants/theme';
import { TransportStatusTag } from '@/features/transports/transport-parts';
import { TripRoute } from '@/features/transports/trip/trip-route';
import { joined } from '@/format/words';
import { useTimeFormat } from '@/hooks/use-time-format';

export function FoundTrip({ trip }: { trip: TripSummary }): ReactNode {
  const { id, number, status, window_start, window_end, carrier_name, driver_name } = trip;
  const format = useTimeFormat(trip.timezone);
  return (
    <Card testID={number} onPress={() => router.push(hrefOf('trip', id))}>
      <View style={layout.row}>
        <Text style={[text.strong, layout.fill]}>{joined(number, tripProgress(trip))}</Text>
        <TransportStatusTag status={status} />
      </View>
      <TripRoute trip={trip} />
      <Text style={text.muted}>
        {joined(format.window(window_start, window_end), carrier_name, driver_name)}
      </Text>
    </Card>
  );
}
