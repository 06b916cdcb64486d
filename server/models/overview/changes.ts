import type { Changes } from '@yardline/domain/changes';
import { notificationQuery } from '@yardline/domain/notification';
import { sql } from 'kysely';
import type { Tx } from '../../db/transaction';
import {
  gapBetween,
  maybeLostSince,
  readPositionAndTables,
  writtenSince,
  type ChangedTables,
  type Position,
} from '../activity/change-log';
import { listNotifications } from '../activity/notification';
import { nextFlagAt } from '../transports/flag-times';

/** Some things change with no write that the caller can read, such as "today" or a partner's name. */
const LONGEST_UNCHANGED_MS = 10 * 60_000;
const MOST_LOST_IDS = 500;
const DIRECTORY_TABLES = ['app_user', 'connection', 'invite', 'location', 'organisation'];
/** Any other loss may take photos with it. */
const WITHOUT_PHOTOS = ['appointment', 'invoice', 'quote', 'share', 'trip'];
/** Enough to announce. The list of notifications has its own call. */
const UNREAD = notificationQuery.parse({ unread: 'true', limit: '10' });

export interface PollPosition extends Position {
  /** When the clock alone next makes the caller's screens out of date. */
  staleAt: number;
}

type Found = Omit<Changes, 'cursor' | 'notifications'> & { isNotified: boolean };

const everything = (reset: Changes['reset']): Omit<Found, 'lost_photos'> => ({
  changed: true,
  directory_changed: true,
  lost_ids: [],
  reset,
  isNotified: true,
});

/** The row policies decide, so a write that the caller may not read does not even show as a change. */
async function readsAnyWritten({ db }: Tx, since: Position, table: string): Promise<boolean> {
  // No user reads this table, and the log names it only to those who manage users.
  if (table === 'invite') return true;
  const { rows } = await sql`
    select from ${sql.table(table)} where id = any (array(${writtenSince(since, table)})) limit 1`.execute(
    db,
  );
  return rows.length > 0;
}

async function lostIn({ db }: Tx, since: Position, table: string): Promise<string[]> {
  // A trip has no table: it is there for whoever reads one of its cars.
  const isReadable =
    table === 'trip'
      ? sql`can_read('trip', lost.id)`
      : sql`exists (select from ${sql.table(table)} as record where record.id = lost.id offset 0)`;
  const { rows } = await sql<{ id: string }>`
    select distinct id from (${maybeLostSince(since, table)}) as lost
    where not ${isReadable}
    limit ${sql.lit(MOST_LOST_IDS + 1)}`.execute(db);
  return rows.map(({ id }) => id);
}

async function findChanges(
  tx: Tx,
  since: PollPosition,
  now: Position,
  { written, maybeLost }: ChangedTables,
): Promise<Found> {
  const lost_ids: string[] = [];
  let lost_photos = false;
  for (const table of maybeLost) {
    const ids = await lostIn(tx, since, table);
    lost_ids.push(...ids);
    lost_photos ||= ids.length > 0 && !WITHOUT_PHOTOS.includes(table);
  }
  if (lost_ids.length > MOST_LOST_IDS) return { ...everything('rights'), lost_photos: true };
  // After a long pause, looking through all that was written would cost more than answering yes.
  if (now.at - since.at > LONGEST_UNCHANGED_MS) return { ...everything(null), lost_ids, lost_photos };

  const readsAny = async (wanted: (table: string) => boolean): Promise<boolean> => {
    for (const table of written.filter(wanted)) if (await readsAnyWritten(tx, since, table)) return true;
    return false;
  };
  const isNotified = lost_ids.length > 0 || (await readsAny((table) => table === 'notification'));
  const directory_changed = await readsAny((table) => DIRECTORY_TABLES.includes(table));
  const changed =
    isNotified ||
    directory_changed ||
    now.at >= since.staleAt ||
    (await readsAny((table) => table !== 'notification' && !DIRECTORY_TABLES.includes(table)));
  return { changed, directory_changed, lost_ids, lost_photos, reset: null, isNotified };
}

export async function readChanges(
  tx: Tx,
  since: PollPosition | undefined,
): Promise<{ changes: Omit<Changes, 'cursor'>; position: PollPosition }> {
  const { now, tables } = await readPositionAndTables(tx, since);
  const gap = gapBetween(since, now);
  const { isNotified, ...found } =
    since && !gap
      ? await findChanges(tx, since, now, tables)
      : { ...everything(gap), lost_photos: since !== undefined };
  const latest = now.at + LONGEST_UNCHANGED_MS;
  const staleAt = since && !found.changed ? since.staleAt : await nextFlagAt(tx, latest);
  return {
    changes: { ...found, notifications: isNotified ? await listNotifications(tx, UNREAD) : null },
    position: { ...now, staleAt },
  };
}
