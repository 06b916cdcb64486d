import { inTrucks } from '@yardline/domain/booking-choice';
import { listInWords } from '@yardline/domain/words';
import type { ReactNode } from 'react';
import { NumberBox } from '@/components/form/text-box';
import { plural } from '@/format/numbers';
import { usePlan } from '../plan/plan-form';
import type { BookingValues } from './booking-values';

function splitInWords(cars: unknown[], perTruck: number | undefined): string {
  const sizes = inTrucks(cars, perTruck).map(({ length }) => length);
  const trips = [...new Set(sizes)]
    .filter((size) => size > 1)
    .map((size) => `${plural(sizes.filter((each) => each === size).length, 'trip')} of ${size} cars`);
  const alone = sizes.filter((size) => size === 1).length;
  return `This makes ${listInWords([...trips, ...(alone > 0 ? [plural(alone, 'single transport')] : [])])}.`;
}

/** Splits a booking of several cars over trucks. */
export function TrucksField(): ReactNode {
  const { plan, change, errorOf } = usePlan<BookingValues>();
  const { vehicles, cars_per_truck, trip_id } = plan;
  if (trip_id || (vehicles.length < 2 && cars_per_truck === undefined)) return null;
  return (
    <NumberBox
      label="Cars per truck"
      placeholder="All on one truck"
      maxLength={2}
      value={cars_per_truck ?? null}
      onChange={(count) => change({ cars_per_truck: count ?? undefined })}
      hint={vehicles.length > 0 ? splitInWords(vehicles, cars_per_truck) : undefined}
      error={errorOf('cars_per_truck')}
    />
  );
}
