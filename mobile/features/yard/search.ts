import { fold, searchReadings, type LoneCharacter } from '@yardline/domain/search';
import type { VehicleIdentity } from '@yardline/domain/vehicle';

const preparedKeys = new WeakMap<VehicleIdentity[], string[]>();

/** Normalises all texts as one string, which is much faster than one by one. No stored text holds a NUL. */
function keysOf(vehicles: VehicleIdentity[]): string[] {
  const prepared = preparedKeys.get(vehicles);
  if (prepared) return prepared;
  const texts = vehicles.map(
    ({ plate, vin, make, model }) => `${plate ?? ''}|${vin}|${make ?? ''}${model ?? ''}`,
  );
  const keys = fold(texts.join('\0')).split('\0');
  preparedKeys.set(vehicles, keys);
  return keys;
}

function holdsLone(key: string, model: string | null, { character, pairs }: LoneCharacter): boolean {
  if (pairs.some((pair) => key.includes(pair))) return true;
  const modelWords = model?.toLowerCase().split(/[ .-]/) ?? [];
  return modelWords.includes(character);
}

/** Ignores case, accents, spaces, hyphens and full stops. Plates that start with the text come first. */
export function searchVehicles<Found extends VehicleIdentity>(vehicles: Found[], query: string): Found[] {
  if (query === '') return vehicles;
  const whole = fold(query);
  const readings = searchReadings(query.split(/\s+/).map(fold).join(' ')).map(({ words, lone }) => ({
    words: words.map(fold),
    lone,
  }));
  const first: Found[] = [];
  const rest: Found[] = [];
  const keys = keysOf(vehicles);
  for (const [index, vehicle] of vehicles.entries()) {
    const key = keys[index] ?? '';
    if (key.startsWith(whole)) first.push(vehicle);
    else if (
      readings.some(
        ({ words, lone }) =>
          words.every((word) => key.includes(word)) &&
          lone.every((each) => holdsLone(key, vehicle.model, each)),
      )
    )
      rest.push(vehicle);
  }
  return first.concat(rest);
}
