import type { TripSummary } from '@yardline/domain/trip';
import { listInWords } from '@yardline/domain/words';
import type { ReactNode } from 'react';
import { RouteEnds } from '../transport-parts';

const PLACES_NAMED = 2;

export function TripRoute({ trip }: { trip: Pick<TripSummary, 'from' | 'to'> }): ReactNode {
  return <RouteEnds from={listInWords(trip.from, PLACES_NAMED)} to={listInWords(trip.to, PLACES_NAMED)} />;
}
