import type { TargetType } from '@yardline/domain/activity';
import type { NoticeTopic } from '@yardline/domain/notification';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import type { Tx } from '../../db/transaction';

export interface Target {
  type: TargetType;
  id: string;
}

type Ids = readonly (string | null | undefined)[];

export interface Notice {
  text: string;
  /** `always` passes preferences by, and also tells people of their own action. */
  topic: NoticeTopic | 'always';
  /** What a tap opens. It hides the notice from whoever cannot read it. Null for a notice that stands alone. */
  target: Target | null;
  users?: Ids;
  /** Every user of these partners. */
  organisations?: Ids;
  admins?: boolean;
  /** Subscribers to these vehicles or orders. */
  subscribersOf?: Ids;
  employeesAt?: Ids;
  /** Leaves out employees of other locations, so that a notice they could not read does not use up their one. */
  readableAt?: Ids;
}

const present = (ids: Ids = []): string[] => ids.filter((id) => typeof id === 'string');

/** Tells those who have not yet had a notice of this action. Needs the effects role. */
export async function sendNotice(
  { db, actor, notified }: Tx,
  ownerId: string,
  notice: Notice,
): Promise<void> {
  const { text, topic, target } = notice;
  const { rows } = await sql<{ id: string }>`
    select id from app_user
    where active and (
      id = any(${present(notice.users)})
      or id = any(array(select user_id from subscription where target_id = any(${present(notice.subscribersOf)})))
      or (org_id = any(${present(notice.organisations)}) and role = 'external')
      or (${notice.admins ?? false} and role = 'admin')
      or (role = 'employee' and location_ids && ${present(notice.employeesAt)})
    )
    and (role <> 'employee' or ${!notice.readableAt} or location_ids && ${present(notice.readableAt)})
    and (${topic === 'always'} or (id <> ${actor.id} and ${topic} <> all(muted_topics)))`.execute(db);

  const userIds = rows.map(({ id }) => id).filter((id) => !notified.has(id));
  if (!userIds.length) return;
  for (const id of userIds) notified.add(id);
  await sql`
    insert into notification (id, user_id, org_id, target_type, target_id, text)
    select id, user_id, ${ownerId}, ${target?.type ?? null}, ${target?.id ?? null}, ${text}
    from unnest(${userIds.map(() => newId())}::uuid[], ${userIds}::uuid[]) as fresh (id, user_id)`.execute(
    db,
  );
}
