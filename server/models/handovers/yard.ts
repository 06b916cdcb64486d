import { createHash } from 'node:crypto';
import type { Item } from '@yardline/domain/findings';
import { LIMITS } from '@yardline/domain/limits';
import { dayBounds, dayIn } from '@yardline/domain/time';
import { GRACE_MS } from '@yardline/domain/transport-handovers';
import { vehicleState, type VehicleEvent } from '@yardline/domain/vehicle-state';
import { suggestedKind, type Arrival, type Yard, type YardVehicle } from '@yardline/domain/yard';
import { sql, type NotNull, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { isAnyOf } from '../../db/expressions';
import type { DB } from '../../db/tables';
import type { AnyTx, EffectsTx, Tx } from '../../db/transaction';
import { readHistories } from '../vehicles/vehicle-history';
import { readConditions } from './condition';
import { asSigned } from './summary';

interface VehicleRow extends Omit<YardVehicle, 'last_inspection' | 'condition'> {
  last_inspection_id: string | null;
  condition_version: number;
}
type Pickup = Omit<Arrival, 'suggested_kind'>;

export interface Pickups extends Required<Pick<Yard, 'arrivals' | 'to_inspect' | 'upcoming'>> {
  /** The vehicles of the open ones. */
  arriving: VehicleRow[];
}

const LATEST_PICKUPS = sql`order by status = 'in_transit' desc, window_start desc, id limit 500`;
const NEXT_PICKUPS = sql`order by window_start, id limit 2000`;

export function vehicleRows({ db }: AnyTx): SelectQueryBuilder<DB, 'vehicle', VehicleRow> {
  return db
    .selectFrom('vehicle')
    .select(['id', 'plate', 'vin', 'make', 'model', 'year', 'status', 'location_id', 'mileage_km'])
    .select(['cover_photo_id', 'last_inspection_id', 'condition_version'])
    .where('deleted_at', 'is', null)
    .orderBy('created_at', 'desc')
    .orderBy('id', 'desc');
}

const rowsById = (rows: VehicleRow[]): Map<string, VehicleRow> => new Map(rows.map((row) => [row.id, row]));

/** Up to one past the limit. Delivered vehicles get the room that the others leave. */
async function parkedVehicles(tx: Tx): Promise<VehicleRow[]> {
  const most = LIMITS.yardVehicles + 1;
  const present = await vehicleRows(tx)
    .where('status', '<>', sql.lit('delivered'))
    .limit(sql.lit(most))
    .execute();
  const gone = vehicleRows(tx).where('status', '=', sql.lit('delivered'));
  return [...present, ...(await gone.limit(most - present.length).execute())];
}

/** The pickups to the caller's yards that meet a condition, earliest window first. */
async function pickupsWhere(
  { db, actor }: Tx,
  condition: RawBuilder<unknown>,
  which = LATEST_PICKUPS,
): Promise<Pickup[]> {
  const yards = actor.role === 'admin' ? sql`array(select id from location)` : actor.location_ids;
  const { rows } = await sql<Pickup>`
    select * from (
      select id as transport_id, number, trip_id, trip_number, vehicle_id, status, from_address, from_location_id, from_location_name,
        to_location_id, to_location_name, window_start, window_end, eta, scheduled_at, declined_at, delivered_at,
        (select name from organisation where id = carrier_org_id) as carrier_name
      from transport
      where type = 'pickup' and deleted_at is null and ${condition} and to_location_id = any (${yards})
      ${which}
    ) due order by window_start, transport_id`.execute(db);
  return rows;
}

function isDueToday({ actor }: Tx): RawBuilder<boolean> {
  const endOfToday = dayBounds(actor.timezone, dayIn(actor.timezone)).end;
  return sql`(status = 'in_transit' or window_start < ${endOfToday})`;
}

/** The driver delivered these first. One leaves the list when its car is inspected or moves on. */
function uninspectedPickups(tx: Tx): Promise<Pickup[]> {
  return pickupsWhere(
    tx,
    sql`status = 'delivered' and received_by is null and delivered_at > ${new Date(Date.now() - GRACE_MS).toISOString()}
      and exists (
        select from vehicle where id = vehicle_id and location_id = to_location_id and deleted_at is null
          and status not in ('in_transport', 'delivered') offset 0)
      and not exists (
        select from handover where vehicle_id = transport.vehicle_id and performed_at > transport.delivered_at
          and standing = 'counts' and deleted_at is null and (is_inspection or transport_id <> transport.id) offset 0)`,
  );
}

/** For a vehicle that has been loaded, the suggestion follows the status that it had before this pickup. */
function toArrival(
  pickup: Pickup,
  vehicle: VehicleRow | undefined,
  history: VehicleEvent[] | undefined,
): Arrival {
  const before = history?.filter(({ source_id }) => source_id !== pickup.transport_id);
  const status = before ? vehicleState(before, false).status : (vehicle?.status ?? 'incoming');
  return { ...pickup, suggested_kind: suggestedKind(status) };
}

export async function withFindings(effects: EffectsTx, rows: VehicleRow[]): Promise<YardVehicle[]> {
  const findings = await effects.db
    .selectFrom('handover')
    .select(['id', 'performed_at', 'odometer_km', 'damages'])
    .select(sql<Item[]>`jsonb_path_query_array(items, '$[*] ? (@.rating != "ok")')`.as('items'))
    .where(
      isAnyOf(
        'id',
        rows.flatMap(({ last_inspection_id }) => last_inspection_id ?? []),
      ),
    )
    .$narrowType<{ odometer_km: NotNull }>()
    .execute();
  const byId = new Map(findings.map((last) => [last.id, { ...last, damages: asSigned(last.damages) }]));
  const conditionOf = await readConditions(
    effects,
    rows.map(({ id }) => id),
  );
  return rows.map(({ last_inspection_id, condition_version, ...vehicle }) => ({
    ...vehicle,
    last_inspection: byId.get(last_inspection_id ?? '') ?? null,
    condition: conditionOf(vehicle.id),
  }));
}

export async function readPickups(tx: Tx): Promise<Pickups> {
  const [due, later, uninspected] = await Promise.all([
    pickupsWhere(tx, sql`is_open and ${isDueToday(tx)}`),
    pickupsWhere(tx, sql`is_open and not ${isDueToday(tx)}`, NEXT_PICKUPS),
    uninspectedPickups(tx),
  ]);
  // An employee cannot read a vehicle that is still elsewhere, but needs its last reading to inspect it.
  const effects = tx.asEffects(tx.actor.org_id);
  const dueIds = [...due, ...later].map(({ vehicle_id }) => vehicle_id);
  const arriving = await vehicleRows(effects).where(isAnyOf('id', dueIds)).execute();
  const movingIds = arriving.filter(({ status }) => status === 'in_transport').map(({ id }) => id);
  const histories = await readHistories(effects, [
    ...movingIds,
    ...uninspected.map(({ vehicle_id }) => vehicle_id),
  ]);
  const arrivingById = rowsById(arriving);
  const asArrival = (pickup: Pickup): Arrival =>
    toArrival(pickup, arrivingById.get(pickup.vehicle_id), histories.get(pickup.vehicle_id));
  return {
    arrivals: due.map(asArrival),
    to_inspect: uninspected.map(asArrival),
    upcoming: later.map(asArrival),
    arriving,
  };
}

/** The snapshot and its tag, or only the tag when `isHeld` says that the caller has that one. */
export async function readWholeYard(
  tx: Tx,
  { arrivals, to_inspect, arriving, upcoming: later }: Pickups,
  isHeld: (tag: string) => boolean,
): Promise<{ tag: string; yard?: Yard }> {
  const parked = await parkedVehicles(tx);
  const effects = tx.asEffects(tx.actor.org_id);
  const upcoming = later.length > 0 ? later : undefined;
  const all = rowsById([...arriving, ...parked]);
  const keptIds = new Set([...all.keys()].slice(0, LIMITS.yardVehicles));
  // Every expected car is kept, and only today's are listed first.
  const today = arriving.filter(({ id }) => arrivals.some(({ vehicle_id }) => vehicle_id === id));
  const rows = [...rowsById([...today, ...parked, ...arriving]).values()].filter(({ id }) => keptIds.has(id));
  const truncated = all.size > rows.length;

  // A row's `condition_version` stands for its findings, so the tag needs no tracing.
  const tag = createHash('sha256')
    .update(JSON.stringify([rows, arrivals, to_inspect, upcoming, truncated]))
    .digest('base64url');
  return isHeld(tag)
    ? { tag }
    : {
        tag,
        yard: { vehicles: await withFindings(effects, rows), truncated, arrivals, to_inspect, upcoming },
      };
}
