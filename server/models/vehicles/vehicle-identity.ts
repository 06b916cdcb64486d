import type { VehicleIdentity } from '@yardline/domain/vehicle';
import { sql } from 'kysely';
import { jsonb } from '../../db/expressions';
import type { EffectsTx } from '../../db/transaction';

// Other records keep a copy of their vehicle's identity, for readers who may not see the vehicle.

export const IDENTITY_COLUMNS = ['plate', 'vin', 'make', 'model'] as const;

export function identityOf({ plate, vin, make, model }: VehicleIdentity): VehicleIdentity {
  return { plate, vin, make, model };
}

export function readIdentity({ db }: EffectsTx, id: string): Promise<VehicleIdentity> {
  return db.selectFrom('vehicle').select(IDENTITY_COLUMNS).where('id', '=', id).executeTakeFirstOrThrow();
}

/** The copies that follow a change. An ended transport, a submitted quote and a sent invoice keep their words. */
const FOLLOWING = {
  transport: sql<boolean>`is_open`,
  work_order: sql<boolean>`true`,
  quote: sql<boolean>`status = 'requested'`,
  invoice: sql<boolean>`status = 'draft'`,
};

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
      .where(FOLLOWING[table])
      .execute();
  }
}
