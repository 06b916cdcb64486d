import type { VehicleIdentity } from '@yardline/domain/vehicle';
import { sql } from 'kysely';
import { jsonb } from '../../db/expressions';
import type { EffectsTx } from '../../db/transaction';

// Other records keep a copy of their vehicle's identity, for readers who may not see the vehicle.

export const IDENTITY_COLUMNS = ['plate', 'vin', 'make', 'model'] as const;

export function identityOf({ plate, vin, make, model }: VehicleIdentity): VehicleIdentity {
  return { plate, vin, make, model };
}

/** A quote that was submitted, and an invoice that was sent, keep their words. */
const IS_UNSENT = sql<boolean>`status in ('requested', 'draft')`;

export async function updateIdentityCopies(
  { db }: EffectsTx,
  id: string,
  vehicle: VehicleIdentity,
): Promise<void> {
  for (const table of ['transport', 'work_order', 'quote', 'invoice'] as const) {
    await db
      .updateTable(table)
      .set({ vehicle: jsonb(identityOf(vehicle)) })
      .where('vehicle_id', '=', id)
      .$if(table === 'quote' || table === 'invoice', (query) => query.where(IS_UNSENT))
      .execute();
  }
}
