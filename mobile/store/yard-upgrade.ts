import { asOpenDamage } from '@yardline/domain/condition';
import type { Damage } from '@yardline/domain/findings';
import type { Arrival, Yard, YardVehicle } from '@yardline/domain/yard';

// Release 0.1 stored vehicles without a condition, and damages without ids.

type LastInspection = NonNullable<YardVehicle['last_inspection']>;

export interface VehicleOf01 extends Omit<YardVehicle, 'condition' | 'last_inspection'> {
  last_inspection: (Omit<LastInspection, 'damages'> & { damages: Omit<Damage, 'id' | 'known'>[] }) | null;
}

const ADDED_TO_ARRIVALS = {
  from_location_id: null,
  from_location_name: null,
  to_location_name: '',
  delivered_at: null,
  trip_id: null,
  trip_number: null,
};

export interface YardOf01 {
  vehicles: VehicleOf01[];
  arrivals: Omit<Arrival, keyof typeof ADDED_TO_ARRIVALS>[];
  truncated: boolean;
}

const TEMPORARY_ID = 'temporary-';

/** Such an id tells damages apart on this device. The server does not know it, so it is never sent. */
export const isTemporaryId = (id: string): boolean => id.startsWith(TEMPORARY_ID);

export function upgradeVehicle({ last_inspection: last, ...vehicle }: VehicleOf01): YardVehicle {
  const damages = (last?.damages ?? []).map((damage, index) => ({
    ...damage,
    id: TEMPORARY_ID + index,
    known: true,
  }));
  return {
    ...vehicle,
    last_inspection: last && { ...last, damages },
    condition: {
      damages: damages.map((damage) => ({
        ...asOpenDamage(damage),
        photo_ids: damage.photo_ids.length > 0 ? damage.photo_ids : damage.earlier_photo_ids,
      })),
      missing: last?.items.filter(({ rating }) => rating === 'missing') ?? [],
    },
  };
}

export function upgradeYard({ vehicles, arrivals, truncated }: YardOf01): Yard {
  return {
    vehicles: vehicles.map(upgradeVehicle),
    arrivals: arrivals.map((arrival) => ({ ...ADDED_TO_ARRIVALS, ...arrival })),
    to_inspect: [],
    truncated,
  };
}
