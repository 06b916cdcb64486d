import type { NotificationPage, notificationQuery } from '@yardline/domain/notification';
import { sql } from 'kysely';
import type * as z from 'zod';
import { cappedCount, isAnyOf } from '../../db/expressions';
import { NEWEST_FIRST, paginate } from '../../db/paging';
import { searchCondition } from '../../db/search';
import type { Tx } from '../../db/transaction';

/** The badge shows "99+" from here. */
const MOST_UNREAD = 99;

export async function listNotifications(
  tx: Tx,
  { unread, q, ...page }: z.output<typeof notificationQuery>,
): Promise<NotificationPage> {
  const { db } = tx;
  const all = db
    .selectFrom('notification')
    .select(['id', 'text', 'target_type', 'target_id', 'read_at', 'created_at']);
  let query = unread === undefined ? all : all.where('read_at', unread ? 'is' : 'is not', null);
  if (q) query = query.where(await searchCondition(tx, 'notification', q));
  const items = await paginate(query, NEWEST_FIRST, page);
  const unreadCount = cappedCount(all.where('read_at', 'is', null), MOST_UNREAD).as('unread_count');
  const count = await db.selectNoFrom(unreadCount).executeTakeFirstOrThrow();
  return { ...items, ...count };
}

export async function markRead({ db }: Tx, ids: string[] | undefined): Promise<void> {
  const unread = db
    .updateTable('notification')
    .set({ read_at: sql`now()` })
    .where('read_at', 'is', null);
  await (ids ? unread.where(isAnyOf('id', ids)) : unread).execute();
}
