import type { VehicleIdentity } from '@yardline/domain/vehicle';
import { sql } from 'kysely';
import { found } from '../../api-error';
import { isAnyOf, jsonb } from '../../db/expressions';
import type { EffectsTx } from '../../db/transaction';

// Other records keep a copy of their vehicle's identity, for readers who may not see the vehicle.

export const IDENTITY_COLUMNS = ['plate', 'vin', 'make', 'model'] as const;

export function identityOf({ plate, vin, make, model }: VehicleIdentity): VehicleIdentity {
  return { plate, vin, make, model };
}

export async function readIdentities(
  { db }: EffectsTx,
  ids: string[],
): Promise<(id: string) => VehicleIdentity> {
  const vehicles = db.selectFrom('vehicle').select(['id', ...IDENTITY_COLUMNS]);
  const rows = await vehicles.where(isAnyOf('id', ids)).execute();
  return (id) =>
    identityOf(
      found(
        rows.find((row) => row.id === id),
        'Vehicle',
      ),
    );
}

export async function readIdentity(effects: EffectsTx, id: string): Promise<VehicleIdentity> {
  return (await readIdentities(effects, [id]))(id);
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
