import { isDeepStrictEqual } from 'node:util';
import type { VehicleIdentity } from '@yardline/domain/vehicle';
import type { Selectable } from 'kysely';
import { isAnyOf } from '../../db/expressions';
import type { DB } from '../../db/tables';
import type { AnyTx, EffectsTx } from '../../db/transaction';

export type Signed = Pick<Selectable<DB['handover']>, 'id' | 'vehicle' | 'signature' | 'signed_for'>;

/**
 * Answers a function that gives the cars which a handover's signature covers, as far as the reader may see them. A car
 * stays on the list when its own handover is deleted, because the list was signed. A list always has the handover's
 * own car, also when its sender left that out.
 */
export async function readSignedCars(
  reader: AnyTx,
  effects: EffectsTx,
  handovers: Signed[],
): Promise<(handover: Signed) => VehicleIdentity[]> {
  const ids = handovers.flatMap(({ signed_for }) => signed_for);
  if (ids.length === 0) return () => [];
  const listed = await effects.db
    .selectFrom('handover')
    .select(['id', 'vehicle_id', 'vehicle', 'signature', 'former_vehicle_ids'])
    .where(isAnyOf('id', ids))
    .execute();
  const signedCarId = (handover: (typeof listed)[number]): string =>
    handover.former_vehicle_ids[0] ?? handover.vehicle_id;
  const readable = await reader.db
    .selectFrom('handover')
    .select('id')
    .where(isAnyOf('id', ids))
    .$if(reader.actor.role !== 'external', (query) =>
      query.unionAll(
        reader.db
          .selectFrom('vehicle')
          .select('id')
          .where(isAnyOf('id', listed.map(signedCarId))),
      ),
    )
    .execute();
  const readableIds = new Set(readable.map(({ id }) => id));
  const visible = listed.filter((other) => readableIds.has(other.id) || readableIds.has(signedCarId(other)));
  return (handover) => {
    const { signature, signed_for } = handover;
    if (!signature || signed_for.length === 0) return [];
    const covered = signed_for
      .flatMap((id) => visible.find((other) => other.id === id) ?? [])
      .filter((other) => isDeepStrictEqual(other.signature, signature));
    const hasOwn = covered.some(({ id }) => id === handover.id);
    return (hasOwn ? covered : [handover, ...covered]).map(({ vehicle }) => vehicle);
  };
}
