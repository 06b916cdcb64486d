import { asOpenDamage, conditionOf, NOTHING_WRONG, type Condition } from '@yardline/domain/condition';
import { isInspectionKind, type HandoverRef } from '@yardline/domain/handover';
import { may } from '@yardline/domain/permissions';
import type { VehicleCondition } from '@yardline/domain/vehicle-condition';
import type { Views } from '@yardline/domain/views';
import { sql } from 'kysely';
import { found } from '../../api-error';
import { isAnyOf } from '../../db/expressions';
import type { EffectsTx, Tx } from '../../db/transaction';
import { readCarHistories, readCarHistory } from './car-history';
import { isInCare } from './custody';
import { refOf, summaryOf } from './summary';

interface NotableCar {
  /** It has had a finding. */
  isMarked: boolean;
  start: Pick<Condition, 'views' | 'reads_miles'>;
}

/** By id, those of these cars whose condition has anything to say. */
async function notableCars({ db }: EffectsTx, ids: string[]): Promise<Map<string, NotableCar>> {
  const marked = sql<boolean>`id in (
    select vehicle_id from handover where has_findings and ${isAnyOf('vehicle_id', ids)})`;
  const rows = await db
    .selectFrom('vehicle')
    .select(['id', sql<Views | null>`nullif(views, '{}')`.as('views'), 'reads_miles', marked.as('isMarked')])
    .where(isAnyOf('id', ids))
    .where(sql<boolean>`(views <> '{}' or reads_miles or ${marked})`)
    .execute();
  return new Map(
    rows.map(({ id, views, reads_miles, isMarked }) => [
      id,
      { isMarked, start: { views: views ?? undefined, reads_miles: reads_miles || undefined } },
    ]),
  );
}

export async function readCondition(tx: Tx, vehicleId: string): Promise<VehicleCondition> {
  found((await isInCare(tx, vehicleId)) || null, 'Vehicle');
  const readable = await tx.db
    .selectFrom('transport')
    .select('id')
    .where('vehicle_id', '=', vehicleId)
    .where('deleted_at', 'is', null)
    .execute();
  const effects = tx.asEffects(tx.actor.org_id);
  const history = await readCarHistory(effects, vehicleId);
  const notable = await notableCars(effects, [vehicleId]);
  // A link to a transport that the reader cannot open would lead nowhere.
  const withOpenLink = <Ref extends HandoverRef>(ref: Ref): Ref =>
    readable.some(({ id }) => id === ref.transport_id) ? ref : { ...ref, transport_id: null };
  const refTo = (id: string | null): HandoverRef | null => {
    const handover = history.handovers.find((other) => other.id === id);
    return handover ? withOpenLink(refOf(handover)) : null;
  };
  const seesDeleted = may(tx.actor.role, 'administer');
  return {
    ...notable.get(vehicleId)?.start,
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
  const notable = await notableCars(effects, ids);
  const markedIds = [...notable].filter(([, car]) => car.isMarked).map(([id]) => id);
  const historyOf = markedIds.length > 0 ? await readCarHistories(effects, markedIds) : null;
  return (id) => {
    const car = notable.get(id);
    if (!car) return NOTHING_WRONG;
    return {
      ...(car.isMarked && historyOf ? conditionOf(historyOf(id).condition) : NOTHING_WRONG),
      ...car.start,
    };
  };
}
