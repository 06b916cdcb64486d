import { createHash } from 'node:crypto';
import type { Item } from '@yardline/domain/findings';
import { LIMITS } from '@yardline/domain/limits';
import { dayBounds, dayIn } from '@yardline/domain/time';
import { vehicleState, type VehicleEvent } from '@yardline/domain/vehicle-state';
import { suggestedKind, type Arrival, type Yard, type YardVehicle } from '@yardline/domain/yard';
import { sql, type SelectQueryBuilder } from 'kysely';
import { isAnyOf } from '../../db/expressions';
import type { DB } from '../../db/tables';
import type { AnyTx, Tx } from '../../db/transaction';
import { demand } from '../accounts/permission';
import { readHistories } from '../vehicles/vehicle-history';

type VehicleRow = Omit<YardVehicle, 'last_inspection'> & { last_inspection_id: string | null };
type Pickup = Omit<Arrival, 'suggested_kind'>;

const MOST_ARRIVALS = 500;

function vehicleRows({ db }: AnyTx): SelectQueryBuilder<DB, 'vehicle', VehicleRow> {
  return db
    .selectFrom('vehicle')
    .select(['id', 'plate', 'vin', 'make', 'model', 'year', 'status', 'location_id', 'mileage_km'])
    .select(['cover_photo_id', 'last_inspection_id'])
    .where('deleted_at', 'is', null)
    .orderBy('created_at', 'desc')
    .orderBy('id', 'desc');
}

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

async function duePickups({ db, actor }: Tx): Promise<Pickup[]> {
  const endOfToday = dayBounds(actor.timezone, dayIn(actor.timezone)).end;
  const { rows } = await sql<Pickup>`
    select * from (
      select id as transport_id, number, vehicle_id, status, from_address, to_location_id, window_start, window_end,
        eta, scheduled_at, declined_at, (select name from organisation where id = carrier_org_id) as carrier_name
      from transport
      where type = 'pickup' and is_open and deleted_at is null
        and ${actor.role === 'admin' ? sql`to_location_id is not null` : isAnyOf('to_location_id', actor.location_ids)}
        and (status = 'in_transit' or window_start < ${endOfToday})
      order by status = 'in_transit' desc, window_start desc, id limit ${sql.lit(MOST_ARRIVALS)}
    ) due order by window_start, transport_id`.execute(db);
  return rows;
}

/** For a vehicle on the road, the suggestion follows the status that it had before this pickup. */
function toArrival(
  pickup: Pickup,
  vehicle: VehicleRow | undefined,
  history: VehicleEvent[] | undefined,
): Arrival {
  const before = history?.filter(({ source_id }) => source_id !== pickup.transport_id);
  const status = before ? vehicleState(before, false).status : (vehicle?.status ?? 'incoming');
  return { ...pickup, suggested_kind: suggestedKind(status) };
}

async function withFindings({ db }: Tx, rows: VehicleRow[]): Promise<YardVehicle[]> {
  const findings = await db
    .selectFrom('inspection')
    .select(['id', 'performed_at', 'odometer_km', 'damages'])
    .select(sql<Item[]>`jsonb_path_query_array(items, '$[*] ? (@.rating != "ok")')`.as('items'))
    .where(
      isAnyOf(
        'id',
        rows.flatMap(({ last_inspection_id }) => last_inspection_id ?? []),
      ),
    )
    .execute();
  const byId = new Map(findings.map((last) => [last.id, last]));
  return rows.map(({ last_inspection_id, ...vehicle }) => ({
    ...vehicle,
    last_inspection: byId.get(last_inspection_id ?? '') ?? null,
  }));
}

/** The snapshot and its tag, or only the tag when `isHeld` says that the caller has that one. */
export async function readYard(
  tx: Tx,
  isHeld: (tag: string) => boolean,
): Promise<{ tag: string; yard?: Yard }> {
  demand(tx, 'inspect', 'keep a yard offline');
  const [parked, pickups] = await Promise.all([parkedVehicles(tx), duePickups(tx)]);
  // An employee cannot read a vehicle that is still elsewhere, but needs its last reading to inspect it.
  const effects = tx.asEffects(tx.actor.org_id);
  const dueIds = pickups.map(({ vehicle_id }) => vehicle_id);
  const arriving = await vehicleRows(effects).where(isAnyOf('id', dueIds)).execute();
  const movingIds = arriving.filter(({ status }) => status === 'in_transport').map(({ id }) => id);
  const histories = await readHistories(effects, movingIds);
  const arrivals = pickups.map((pickup) =>
    toArrival(
      pickup,
      arriving.find(({ id }) => id === pickup.vehicle_id),
      histories.get(pickup.vehicle_id),
    ),
  );
  const all = [...new Map([...arriving, ...parked].map((row) => [row.id, row])).values()];
  const rows = all.slice(0, LIMITS.yardVehicles);
  const truncated = all.length > rows.length;

  // Inspections never change, so the tag needs only their ids, not their findings.
  const tag = createHash('sha256')
    .update(JSON.stringify([rows, arrivals, truncated]))
    .digest('base64url');
  return isHeld(tag)
    ? { tag }
    : { tag, yard: { vehicles: await withFindings(tx, rows), truncated, arrivals } };
}
