import { asOpenDamage, conditionOf, NOTHING_WRONG, type Condition } from '@yardline/domain/condition';
import { isInspectionKind, type HandoverRef } from '@yardline/domain/handover';
import { may } from '@yardline/domain/permissions';
import type { VehicleCondition } from '@yardline/domain/vehicle-condition';
import { sql } from 'kysely';
import { found } from '../../api-error';
import { isAnyOf } from '../../db/expressions';
import type { EffectsTx, Tx } from '../../db/transaction';
import { readCarHistories, readCarHistory } from './car-history';
import { isInCare } from './custody';
import { refOf, summaryOf } from './summary';

export async function readCondition(tx: Tx, vehicleId: string): Promise<VehicleCondition> {
  found((await isInCare(tx, vehicleId)) || null, 'Vehicle');
  const readable = await tx.db
    .selectFrom('transport')
    .select('id')
    .where('vehicle_id', '=', vehicleId)
    .where('deleted_at', 'is', null)
    .execute();
  const history = await readCarHistory(tx.asEffects(tx.actor.org_id), vehicleId);
  // A link to a transport that the reader cannot open would lead nowhere.
  const withOpenLink = <Ref extends HandoverRef>(ref: Ref): Ref =>
    readable.some(({ id }) => id === ref.transport_id) ? ref : { ...ref, transport_id: null };
  const refTo = (id: string | null): HandoverRef | null => {
    const handover = history.handovers.find((other) => other.id === id);
    return handover ? withOpenLink(refOf(handover)) : null;
  };
  const seesDeleted = may(tx.actor.role, 'administer');
  return {
    damages: history.condition.damages.map((damage) => ({
      ...asOpenDamage(damage),
      first_found: refTo(damage.found_in),
      last_clear: refTo(damage.last_clear_in),
      worsened: refTo(damage.worsened_in),
    })),
    missing: history.condition.missing,
    handovers: history.handovers
      .filter(({ kind, deleted_at }) => !deleted_at || !isInspectionKind(kind) || seesDeleted)
      .map((handover) => withOpenLink(summaryOf(handover, history)))
      .reverse(),
    repairs: history.repairs
      .filter(({ deleted_at }) => !deleted_at)
      .map(({ org_id, vehicle_id, deleted_at, ...repair }) => repair)
      .sort((a, b) => b.created_at.localeCompare(a.created_at)),
  };
}

/** Answers a function that gives each of these vehicles' condition. A car that never had a finding is not traced. */
export async function readConditions(
  effects: EffectsTx,
  ids: string[],
): Promise<(vehicleId: string) => Condition> {
  const marked = await effects.db
    .selectFrom('handover')
    .select('vehicle_id')
    .distinct()
    .where(isAnyOf('vehicle_id', ids))
    .where(sql<boolean>`has_findings`)
    .execute();
  const markedIds = new Set(marked.map(({ vehicle_id }) => vehicle_id));
  const historyOf = await readCarHistories(effects, [...markedIds]);
  return (id) => (markedIds.has(id) ? conditionOf(historyOf(id).condition) : NOTHING_WRONG);
}
