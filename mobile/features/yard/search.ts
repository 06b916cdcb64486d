import { fold } from '@yardline/domain/search';
import type { VehicleIdentity } from '@yardline/domain/vehicle';
import type { PagedResult } from '@/components/paged-list';

const keys = new WeakMap<VehicleIdentity, string>();

function keyOf(vehicle: VehicleIdentity): string {
  const prepared = keys.get(vehicle);
  if (prepared) return prepared;
  const { plate, vin, make, model } = vehicle;
  const key = fold(`${plate ?? ''}|${vin}|${make ?? ''}${model ?? ''}`);
  keys.set(vehicle, key);
  return key;
}

/** Ignores case, accents, spaces, hyphens and full stops. Plates that start with the text come first. */
export function searchVehicles<Found extends VehicleIdentity>(vehicles: Found[], query: string): Found[] {
  const whole = fold(query);
  const words = query.split(/\s+/).map(fold);
  const first: Found[] = [];
  const rest: Found[] = [];
  for (const vehicle of vehicles) {
    const key = keyOf(vehicle);
    if (key.startsWith(whole)) first.push(vehicle);
    else if (words.every((word) => key.includes(word))) rest.push(vehicle);
  }
  return first.concat(rest);
}

/** Items at hand, in the shape that a `PagedList` shows. */
export function asLoadedList<Item>(items: Item[], refetch: () => unknown): PagedResult<Item> {
  return {
    currentData: { pages: [{ items, next_cursor: null }] },
    isFetching: false,
    hasNextPage: false,
    isFetchingNextPage: false,
    fetchNextPage: () => undefined,
    refetch,
  };
}
