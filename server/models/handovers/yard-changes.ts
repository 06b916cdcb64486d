import { partOf } from '@yardline/domain/list-parts';
import type { YardChanges } from '@yardline/domain/snapshot-changes';
import type { Arrival, Yard } from '@yardline/domain/yard';
import { sql } from 'kysely';
import { isAnyOf } from '../../db/expressions';
import type { Tx } from '../../db/transaction';
import { demand } from '../accounts/permission';
import {
  gapBetween,
  maybeLostSince,
  readPosition,
  writtenSince,
  type Position,
} from '../activity/change-log';
import { changedParts, digestParts } from './part-digests';
import { readPickups, readWholeYard, vehicleRows, withFindings, type Pickups } from './yard';

/** Changes take no notice of the yard's limit, so after this many vehicles the whole yard is sent again. */
const MOST_VEHICLES_IN_CHANGES = 2000;

export interface YardPosition extends Position {
  pickupDigests: string;
  /** Vehicles sent as changes since the last whole yard. */
  sent: number;
}

/** Without `yard`, the caller holds the one that has this `tag`. */
interface YardAnswer {
  position: YardPosition;
  tag?: string;
  yard?: Yard | YardChanges;
}

async function readYardChanges(
  tx: Tx,
  since: YardPosition,
  { arrivals, to_inspect, upcoming, arriving }: Pickups,
  parts: number[],
): Promise<YardChanges | undefined> {
  const room = MOST_VEHICLES_IN_CHANGES - since.sent;
  const isWritten = sql<boolean>`id = any (array(${writtenSince(since, 'vehicle')}))`;
  const inParts = (list: Arrival[]): Arrival[] =>
    list.filter(({ transport_id }) => parts.includes(partOf(transport_id)));
  const pickups = {
    parts,
    arrivals: inParts(arrivals),
    to_inspect: inParts(to_inspect),
    upcoming: inParts(upcoming),
  };

  const parked = await vehicleRows(tx)
    .where(isWritten)
    .limit(room + 1)
    .execute();
  if (parked.length > room) return undefined;
  // An employee's yard also holds the cars that are expected from elsewhere. An admin can read every car.
  const expectedIds = tx.actor.role === 'admin' ? [] : arriving.map(({ id }) => id);
  const newlyExpectedIds = [...pickups.arrivals, ...pickups.upcoming].map(({ vehicle_id }) => vehicle_id);
  const { rows } = await sql<{ id: string; is_gone: boolean }>`
    select id, true as is_gone from (${maybeLostSince(since, 'vehicle')}) as lost
    where not exists (select from vehicle where vehicle.id = lost.id and deleted_at is null offset 0)
    union select id, false from unnest(${expectedIds}::uuid[]) as id
    where (${isWritten} or ${isAnyOf('id', newlyExpectedIds)}) and not exists (select from vehicle as here where here.id = id.id offset 0)
  `.execute(tx.db);
  const elsewhereIds = new Set(rows.filter(({ is_gone }) => !is_gone).map(({ id }) => id));
  const arrivingIds = new Set(arriving.map(({ id }) => id));
  const changed = [...arriving.filter(({ id }) => elsewhereIds.has(id)), ...parked];
  return {
    vehicles: await withFindings(tx.asEffects(tx.actor.org_id), changed),
    removed_ids: rows.filter(({ id, is_gone }) => is_gone && !arrivingIds.has(id)).map(({ id }) => id),
    pickups,
  };
}

/** What has changed since a position if that can be told, and otherwise the whole yard. */
export async function readYard(
  tx: Tx,
  since: YardPosition | undefined,
  isHeld: (tag: string) => boolean,
): Promise<YardAnswer> {
  demand(tx, 'inspect', 'keep a yard offline');
  const now = await readPosition(tx);
  const pickups = await readPickups(tx);
  const { arrivals, to_inspect, upcoming } = pickups;
  const pickupDigests = digestParts([arrivals, to_inspect, upcoming], ({ transport_id }) => transport_id);
  const parts = changedParts(since?.pickupDigests, pickupDigests);
  const changes =
    since && parts && !gapBetween(since, now) && (await readYardChanges(tx, since, pickups, parts));
  if (changes)
    return { position: { ...now, pickupDigests, sent: since.sent + changes.vehicles.length }, yard: changes };
  return { position: { ...now, pickupDigests, sent: 0 }, ...(await readWholeYard(tx, pickups, isHeld)) };
}
