import type { InspectionInput } from '@yardline/domain/inspection';
import { walkInSchema, walkInVehicle, walkInVin, type WalkIn } from '@yardline/domain/walk-in';
import type { Yard } from '@yardline/domain/yard';
import { yardAfter } from '@yardline/domain/yard-after-inspection';
import type { AxiosRequestConfig } from 'axios';
import type { QueueItem } from './entry';
import type { OutboxPorts } from './ports';

// The inspection of a car that the device did not know. Its first request asks the server for the car's id.

const DELETED = 'This car was deleted from the fleet. Your inspection counts once an admin restores the car.';

/** The item's inspection, while the item still lacks its car's real id. */
export function walkInOf({ vehicle, record }: QueueItem): InspectionInput | null {
  return record?.type === 'inspection' && walkInVin(vehicle.id) ? record.body : null;
}

/** Undefined when something other than our server answered. */
export async function sendWalkIn(
  http: OutboxPorts['http'],
  { vin, plate }: QueueItem['vehicle'],
  { location_id, performed_at, inspector_id }: InspectionInput,
  config: AxiosRequestConfig,
): Promise<WalkIn | undefined> {
  const body = { vin, plate, location_id: location_id ?? undefined, performed_at, inspector_id };
  return walkInSchema.safeParse((await http.post('/vehicles/walk-in', body, config)).data).data;
}

export function withRealCar(item: QueueItem, { id, deleted }: WalkIn): QueueItem {
  const inspection = walkInOf(item);
  if (!inspection) return item;
  return {
    ...item,
    vehicle: { ...item.vehicle, id },
    record: { type: 'inspection', body: { ...inspection, vehicle_id: id } },
    remark: deleted ? DELETED : null,
  };
}

/** The yard may have heard of the car since, under its real id. */
export function yardAfterWalkIn(yard: Yard, car: QueueItem['vehicle'], inspection: InspectionInput): Yard {
  const listed = yard.vehicles.find(({ vin }) => vin === car.vin);
  if (listed) return yardAfter(yard, { ...inspection, vehicle_id: listed.id });
  const vehicles = [walkInVehicle(car, inspection.location_id ?? ''), ...yard.vehicles];
  return yardAfter({ ...yard, vehicles }, inspection);
}
