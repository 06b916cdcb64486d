import type { Page } from '@yardline/domain/fields';
import { boardTripOf } from '@yardline/domain/planning';
import type {
  Attention,
  BoardRow,
  Punctuality,
  PunctualityQuery,
  Week,
  WeekJob,
} from '@yardline/domain/planning';
import { dayIn, sevenDaysFrom } from '@yardline/domain/time';
import { TRANSPORT_FLAGS, type Transport } from '@yardline/domain/transport';
import type { TransportQuery } from '@yardline/domain/transport-board';
import { minutesLate } from '@yardline/domain/transport-window';
import { byTrip, summariseTrip } from '@yardline/domain/trip';
import { sql } from 'kysely';
import { isAnyOf } from '../../db/expressions';
import { decoded } from '../../db/json-record';
import { paginate } from '../../db/paging';
import type { Tx } from '../../db/transaction';
import { demand } from '../accounts/permission';
import { boardOrder, filteredTransports, IS_LATE_DELIVERY } from './board';
import { countFlags } from './counts';
import { flagsColumn } from './flags';
import { asAnswer, liveTransports, withFacts, type TransportSelection } from './read';
import { readTripCars } from './trip';

const MOST_IN_A_WEEK = 2000;
const MOST_URGENT = 5;

async function asRows(tx: Tx, leads: Transport[], matching: TransportSelection): Promise<BoardRow[]> {
  const tripIds = leads.flatMap(({ trip_id }) => trip_id ?? []);
  const matches =
    tripIds.length > 0 ? await matching.where(isAnyOf('trip_id', tripIds)).select('id').execute() : [];
  const matchingIds = new Set(matches.map(({ id }) => id));
  const trips = (await readTripCars(tx, tripIds)).map((cars) =>
    boardTripOf(cars, ({ id }) => matchingIds.has(id)),
  );
  return leads.map((transport) => ({
    id: transport.trip_id ?? transport.id,
    transport,
    trip: trips.find(({ id }) => id === transport.trip_id) ?? null,
  }));
}

/** A trip stands where its first matching car would, so no page repeats or skips one. */
export async function listBoard(tx: Tx, query: TransportQuery): Promise<Page<BoardRow>> {
  const matching = await filteredTransports(tx, query);
  const order = boardOrder(query);
  const comesFirst = sql.raw(order.direction === 'asc' ? '<' : '>');
  const isFirstOfTrip = sql<boolean>`(transport.trip_id is null or not exists (
    select from ${matching.select(['trip_id', 'window_start', 'id'])} as other
    where other.trip_id = transport.trip_id
      and (other.window_start, other.id) ${comesFirst} (transport.window_start, transport.id) offset 0))`;
  const page = await paginate(withFacts(matching.where(isFirstOfTrip)), order, query);
  const leads = page.items.map((row) => decoded(asAnswer(tx, row)));
  return { ...page, items: await asRows(tx, leads, matching) };
}

export async function readAttention(tx: Tx): Promise<Attention> {
  const flagged = await filteredTransports(tx, { attention: true });
  const rank = sql`array_position(${[...TRANSPORT_FLAGS]}::text[], (${flagsColumn()})[1])`;
  const { rows } = await sql<{ id: string }>`
    select id from (
      select distinct on (coalesce(trip_id, id)) id, rank, window_start
      from ${flagged.select(['id', 'trip_id', 'window_start', rank.as('rank')])} as flagged
      order by coalesce(trip_id, id), rank, window_start, id) as worst
    order by rank, window_start, id limit ${sql.lit(MOST_URGENT)}`.execute(tx.db);
  const ids = rows.map(({ id }) => id);
  const worst = await withFacts(liveTransports(tx).where(isAnyOf('id', ids))).execute();
  const leads = worst
    .map((row) => decoded(asAnswer(tx, row)))
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
  return {
    items: await asRows(tx, leads, flagged),
    flags: await countFlags(tx, await filteredTransports(tx, {})),
  };
}

export async function readWeek(tx: Tx, from: string): Promise<Week> {
  demand(tx, 'requestTransports', 'plan transports');
  const days = sevenDaysFrom(from);
  const inWeek = withFacts(await filteredTransports(tx, { from, to: days.at(-1) }));
  const rows = await inWeek
    .orderBy('window_start')
    .orderBy('serial')
    .limit(sql.lit(MOST_IN_A_WEEK + 1))
    .execute();
  const groups = byTrip(rows.slice(0, MOST_IN_A_WEEK).map((row) => decoded(asAnswer(tx, row))));
  // A trip's version and counts must also cover its cars outside this week.
  const trips = await readTripCars(
    tx,
    groups.flatMap(([{ trip_id }]) => trip_id ?? []),
  );
  const asJob = (group: [Transport, ...Transport[]]): WeekJob => {
    const [{ trip_id, vehicle, window_start }] = group;
    const cars = trips.find(([first]) => first.trip_id === trip_id) ?? group;
    const { org_id, org_name, timezone, driver_phone, ...summary } = summariseTrip(cars);
    const day = dayIn(timezone, window_start);
    const late_count = cars.filter((car) => minutesLate(car) > 0).length;
    return { ...summary, day: day < from ? from : day, late_count, vehicle: trip_id ? null : vehicle };
  };
  return { days, jobs: groups.map(asJob), truncated: rows.length > MOST_IN_A_WEEK };
}

export async function readPunctuality(tx: Tx, { from, to }: PunctualityQuery): Promise<Punctuality> {
  const delivered = (await filteredTransports(tx, { delivered_from: from, delivered_to: to })).select([
    'id',
    'carrier_org_id',
    IS_LATE_DELIVERY.as('is_late'),
  ]);
  // Damage counts for the carrier that had the car then, which may have handed the job on.
  const { rows } = await sql<Punctuality['items'][number]>`
    with delivered as materialized ${delivered}
    select carrier_org_id, (select name from organisation where id = carrier_org_id) as carrier_name,
      count(is_late) as delivered, count(*) filter (where not is_late) as on_time,
      count(*) filter (where is_late) as late, count(*) filter (where is_late is null) as damaged
    from (
      select carrier_org_id, is_late from delivered
      union all
      select carrier_org_id, null from (
        select distinct transport_id, carrier_org_id from transport_damage
        where outcome = 'carrier' and transport_id in (select id from delivered)) as damaged
    ) as counted
    group by carrier_org_id order by 3 desc, 2`.execute(tx.db);
  return { items: rows };
}
