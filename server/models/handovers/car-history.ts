import { traceCondition, type ConditionEntry, type ConditionHistory } from '@yardline/domain/condition';
import { isInspectionKind } from '@yardline/domain/handover';
import { sql, type Selectable } from 'kysely';
import { isAnyOf } from '../../db/expressions';
import type { DB } from '../../db/tables';
import type { EffectsTx } from '../../db/transaction';

const COLUMNS = [
  ...([
    'id',
    'kind',
    'vehicle_id',
    'former_vehicle_ids',
    'performed_at',
    'created_at',
    'deleted_at',
  ] as const),
  ...([
    'recorded_by_name',
    'carrier_org_id',
    'carrier_name',
    'by_carrier',
    'location_id',
    'place_name',
  ] as const),
  ...(['transport_id', 'transport_number', 'standing', 'remarks', 'happened_in_transport'] as const),
  ...(['items', 'damages', 'repaired_ids', 'shown', 'odometer_km', 'photo_ids'] as const),
];

/** A handover without its signature, which is most of its size. */
export type PastHandover = Pick<Selectable<DB['handover']>, (typeof COLUMNS)[number]> & {
  is_signed: boolean;
};
type PastRepair = Selectable<DB['repair']>;

/** All that is recorded of one car's condition. Only the effects role sees all of it. */
export interface CarHistory {
  /** Earliest first, with bare steps and those that no longer count. */
  handovers: PastHandover[];
  /** Those that an admin has moved to another car. */
  movedAway: PastHandover[];
  repairs: PastRepair[];
  entries: ConditionEntry[];
  condition: ConditionHistory;
}

export const countsFindings = ({ deleted_at, standing }: PastHandover): boolean =>
  !deleted_at && standing !== 'void';

function asEntry(handover: PastHandover, vehicleId: string): ConditionEntry {
  const { id, kind, performed_at, items, damages, repaired_ids, by_carrier, former_vehicle_ids } = handover;
  // The known damage that it lists is that of the car that it was signed for.
  const vouches = !by_carrier && (former_vehicle_ids[0] ?? vehicleId) === vehicleId;

  const removal = handover.vehicle_id !== vehicleId ? 'moved' : countsFindings(handover) ? null : 'deleted';
  return { id, kind, at: performed_at, items, damages, repaired_ids, vouches, removal };
}

function historyOf(vehicleId: string, handovers: PastHandover[], repairs: PastRepair[]): CarHistory {
  const entries = [
    ...handovers.filter(({ shown }) => shown).map((handover) => asEntry(handover, vehicleId)),
    ...repairs.map(({ id, created_at, damages, deleted_at }): ConditionEntry => ({
      ...{ id, at: created_at, items: null, damages: [], vouches: true },
      repaired_ids: damages.map((damage) => damage.id),
      removal: deleted_at ? 'deleted' : null,
    })),
  ];
  const own = handovers.filter(({ vehicle_id }) => vehicle_id === vehicleId);
  const movedAway = handovers.filter(({ vehicle_id }) => vehicle_id !== vehicleId);
  return { handovers: own, movedAway, repairs, entries, condition: traceCondition(entries) };
}

function groupBy<Row>(rows: Row[], keysOf: (row: Row) => string[]): Map<string, Row[]> {
  const groups = new Map<string, Row[]>();
  for (const row of rows)
    for (const key of new Set(keysOf(row))) groups.set(key, [...(groups.get(key) ?? []), row]);
  return groups;
}

/** Answers a function that gives each of these vehicles' history. */
export async function readCarHistories(
  { db }: EffectsTx,
  vehicleIds: string[],
): Promise<(vehicleId: string) => CarHistory> {
  const all = db
    .selectFrom('handover')
    .select(COLUMNS)
    .select(sql<boolean>`coalesce(signature ->> 'outcome' = 'signed', false)`.as('is_signed'));
  const movedAway = sql<boolean>`was_moved and former_vehicle_ids && ${vehicleIds} and not ${isAnyOf('vehicle_id', vehicleIds)}`;
  const handovers = await all
    .where(isAnyOf('vehicle_id', vehicleIds))
    .unionAll(all.where(movedAway))
    .orderBy('performed_at')
    .orderBy('id')
    .execute();
  const repairs = await db
    .selectFrom('repair')
    .selectAll()
    .where(isAnyOf('vehicle_id', vehicleIds))
    .execute();
  const handoversOf = groupBy(handovers, ({ vehicle_id, former_vehicle_ids }) => [
    vehicle_id,
    ...former_vehicle_ids,
  ]);
  const repairsOf = groupBy(repairs, ({ vehicle_id }) => [vehicle_id]);
  return (id) => historyOf(id, handoversOf.get(id) ?? [], repairsOf.get(id) ?? []);
}

export async function readCarHistory(effects: EffectsTx, vehicleId: string): Promise<CarHistory> {
  return (await readCarHistories(effects, [vehicleId]))(vehicleId);
}

type Moment = Pick<PastHandover, 'id' | 'performed_at'>;

export const isBefore = (one: Moment, other: Moment): boolean =>
  one.performed_at < other.performed_at || (one.performed_at === other.performed_at && one.id < other.id);

/** Earliest first. */
export function inspectionsOf({ handovers }: CarHistory): PastHandover[] {
  return handovers.filter(({ kind, deleted_at }) => !deleted_at && isInspectionKind(kind));
}

export function inspectionBefore(history: CarHistory, moment: Moment): PastHandover | undefined {
  return inspectionsOf(history).findLast((inspection) => isBefore(inspection, moment));
}
