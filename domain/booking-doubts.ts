import type { Bookable } from './booking-choice';
import type { TransportPlan } from './transport-input';
import { gapInWords } from './transport-window';
import { plateOrVin } from './vehicle';
import { listInWords } from './words';

// What the booking form asks about before it saves. Each can be right, so none is refused.

const PLATES_NAMED = 5;

type Plan = Pick<TransportPlan, 'type' | 'from_location_id' | 'window_start' | 'window_end'>;
type NameOfYard = (id: string) => string | undefined;

export function windowDoubt(window_end: string, now: Date): string | undefined {
  if (new Date(window_end) >= now) return undefined;
  return `The window ended ${gapInWords(now, window_end)} ago, so this will show as late.`;
}

/** Why the car would not be where the plan starts. It is where its last transport before the window leaves it. */
function causeFor(car: Bookable, plan: Plan, nameOf: NameOfYard): string | undefined {
  const from = plan.from_location_id;
  const last = car.open_transports.findLast(({ window_start }) => window_start < plan.window_start);
  const isGone = last ? last.type === 'delivery' : car.status === 'delivered';
  if (isGone && (from || plan.type === 'delivery'))
    return last ? `will have been delivered by then, on ${last.number}` : 'already delivered';
  const yardId = last ? last.to_location_id : car.location_id;
  if (!from || !yardId || yardId === from) return undefined;
  const [yard, start] = [nameOf(yardId) ?? 'another yard', nameOf(from) ?? 'the start'];
  return last
    ? `will be at ${yard} after ${last.number}, not at ${start}`
    : `at ${yard}, with no transport to ${start} before this one`;
}

/** A sentence for each cause, naming the cars that have it. */
export function bookingDoubts(
  cars: readonly Bookable[],
  plan: Plan,
  nameOf: NameOfYard,
  now: Date,
): string[] {
  const platesByCause = new Map<string, string[]>();
  for (const car of cars) {
    const cause = causeFor(car, plan, nameOf);
    if (cause) platesByCause.set(cause, [...(platesByCause.get(cause) ?? []), plateOrVin(car)]);
  }
  const ofCars = [...platesByCause].map(([cause, plates]) => {
    const verb = cause.startsWith('will') ? '' : plates.length > 1 ? 'are ' : 'is ';
    return `${listInWords(plates, PLATES_NAMED)} ${verb}${cause}.`;
  });
  return [...ofCars, windowDoubt(plan.window_end, now) ?? []].flat();
}
