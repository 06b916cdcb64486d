import type { TripSummary } from '@yardline/domain/trip';
import { listInWords } from '@yardline/domain/words';
import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { color, text } from '@/constants/theme';

const PLACES_NAMED = 2;

export function TripRoute({ trip }: { trip: Pick<TripSummary, 'from' | 'to'> }): ReactNode {
  return (
    <Text style={[text.muted, { color: color.mutedBright }]}>
      {listInWords(trip.from, PLACES_NAMED)} →{' '}
      <Text style={{ color: color.text }}>{listInWords(trip.to, PLACES_NAMED)}</Text>
    </Text>
  );
}
