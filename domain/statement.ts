import type { SignedComparison } from './comparison';
import type { HandoverKind } from './handover';
import { plateOrVin, type VehicleIdentity } from './vehicle';

// What a signature says. A carrier may read a signature without the rest of its record, and another reader only some
// of its cars, so the sentence holds no reading, no known damage and no second car's name.

const DONE: Record<HandoverKind, string> = {
  receive: 'handed over',
  return: 'returned',
  loading: 'loaded',
  delivery: 'delivered',
};

interface SignedCar {
  vehicle: Pick<VehicleIdentity, 'plate' | 'vin'>;
  /** Null when it was not examined. */
  as_signed: SignedComparison | null;
}

function conditionInWords(cars: readonly SignedCar[]): string {
  const examined = cars.flatMap(({ as_signed }) => as_signed ?? []);
  if (examined.length === 0)
    return `as shown above, without a check of ${cars.length > 1 ? 'their' : 'its'} condition`;
  if (examined.some(({ without_history }) => without_history))
    return 'in the condition shown above, which was not compared with any earlier record';
  const count = examined.flatMap(({ new_damages }) => new_damages).length;
  const damage = count === 0 ? 'no new damage' : count === 1 ? '1 new damage' : `${count} new damages`;
  return examined.length < cars.length
    ? `as shown above, with ${damage} on the ${examined.length} checked`
    : `in the condition shown above, with ${damage}`;
}

/** Such as "I confirm that KX482P was returned in the condition shown above, with 1 new damage." */
export function signingStatement(kind: HandoverKind, cars: readonly SignedCar[]): string {
  const [only] = cars;
  const subject =
    only && cars.length === 1 ? `${plateOrVin(only.vehicle)} was` : `these ${cars.length} cars were`;
  return `I confirm that ${subject} ${DONE[kind]} ${conditionInWords(cars)}.`;
}
