import { traceCondition, type ConditionHistory, type TrackedDamage } from '@yardline/domain/condition';
import { sql } from 'kysely';
import type { Tx } from '../../db/transaction';
import { readCarHistory, type CarHistory } from '../handovers/car-history';
import { editOrder } from './order-write';

/** Repaired ones too. */
function everyDamage({ changes }: ConditionHistory): TrackedDamage[] {
  return [...changes.values()]
    .flatMap(({ marks, ratedOnly }) => [...marks, ...ratedOnly])
    .flatMap(({ damage }) => damage ?? []);
}

/** The ids of the damages that the car would have with this inspection, and that no other record has found. */
function movedDamageIds({ entries, condition }: CarHistory, inspectionId: string): string[] {
  const stayingIds = everyDamage(condition).flatMap(({ ids }) => ids);
  const unmoved = entries.map((entry) => (entry.id === inspectionId ? { ...entry, removal: null } : entry));
  return everyDamage(traceCondition(unmoved))
    .filter(({ ids }) => !ids.some((id) => stayingIds.includes(id)))
    .flatMap(({ ids }) => ids);
}

/** After an inspection was moved: takes its damages off the open orders of the car that it left, which is locked. */
export async function dropMovedDamages(tx: Tx, inspectionId: string): Promise<void> {
  const orders = await tx.db
    .selectFrom('work_order')
    .select(['id', 'vehicle_id', 'damages'])
    .where(
      sql<boolean>`is_open and deleted_at is null and damages <> '[]' and vehicle_id = (
        select former_vehicle_ids[cardinality(former_vehicle_ids)] from handover where id = ${inspectionId})`,
    )
    .orderBy('id')
    .execute();
  const vehicleId = orders[0]?.vehicle_id;
  if (!vehicleId) return;
  const movedIds = movedDamageIds(
    await readCarHistory(tx.asEffects(tx.actor.org_id), vehicleId),
    inspectionId,
  );
  for (const { id, damages } of orders) {
    const damage_ids = damages.map((damage) => damage.id).filter((each) => !movedIds.includes(each));
    if (damage_ids.length < damages.length) await editOrder(tx, id, { damage_ids });
  }
}
