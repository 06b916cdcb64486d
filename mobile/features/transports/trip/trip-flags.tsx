import { TRANSPORT_FLAGS, type Transport, type TransportFlag } from '@yardline/domain/transport';
import { flagReason } from '@yardline/domain/transport-flags';
import type { Trip } from '@yardline/domain/trip';
import { plateOrVin } from '@yardline/domain/vehicle';
import { listInWords } from '@yardline/domain/words';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { text } from '@/constants/theme';
import { serverNow } from '@/store/store';
import { Flags } from '../transport-parts';

const PLATES_NAMED = 3;

/** Each reason once, most urgent first. It names its cars unless it holds for all of them. */
export function TripFlags({ trip }: { trip: Trip }): ReactNode {
  const reasons = new Map<string, { flag: TransportFlag; cars: [Transport, ...Transport[]] }>();
  for (const flag of TRANSPORT_FLAGS) {
    for (const car of trip.transports.filter(({ flags }) => flags.includes(flag))) {
      const reason = flagReason(flag, car, serverNow());
      const earlier = reasons.get(reason);
      if (earlier) earlier.cars.push(car);
      else reasons.set(reason, { flag, cars: [car] });
    }
  }
  return [...reasons].map(([reason, { flag, cars }]) => (
    <View key={reason}>
      <Flags transport={{ ...cars[0], flags: [flag] }} />
      {cars.length < trip.car_count && (
        <Text style={styles.plates}>
          {listInWords(
            cars.map(({ vehicle }) => plateOrVin(vehicle)),
            PLATES_NAMED,
          )}
        </Text>
      )}
    </View>
  ));
}

const styles = StyleSheet.create({ plates: { ...text.label, marginLeft: 24 } });
