import { sql } from 'kysely';
import type { EffectsTx } from '../../db/transaction';
import { lookUp, targetOf, type RecordEvent } from './events';
import { WHO_HEARS, type Notice } from './who-hears';

const weightOf = ({ isUrgent = false, isMinor = false }: Notice): number =>
  Number(isUrgent) - Number(isMinor);

/**
 * Sends the notices of one action. Each person gets one: the first that is meant for them, with urgent ones before
 * and minor ones after the others.
 */
export async function sendNotices({ db, actor, ownerId }: EffectsTx, events: RecordEvent[]): Promise<void> {
  const notices = events
    .flatMap((event) =>
      lookUp(WHO_HEARS, event, actor).map((notice) => ({ opens: targetOf(event), ...notice })),
    )
    .sort((a, b) => weightOf(b) - weightOf(a))
    .map(({ to, ...notice }, rank) => ({ ...notice, ...to, rank }));
  if (notices.length === 0) return;
  await sql`
    with notice as materialized (
      select *, array(select user_id from subscription where target_id = "subscribersOf") as subscribers
      from json_to_recordset(${JSON.stringify(notices)}) as given (
        rank integer, text text, topic text, opens json, "userId" uuid, "partnerId" uuid, admins boolean,
        "subscribersOf" uuid, "employeesAt" uuid, "readableAt" uuid[]
      )
    )
    insert into notification (id, user_id, org_id, target_type, target_id, text)
    select distinct on (person.id)
      gen_random_uuid(), person.id, ${ownerId}::uuid, opens ->> 'type', (opens ->> 'id')::uuid, text
    from notice join app_user as person on person.active and (
      person.id = "userId" or person.id = any(subscribers)
      or (role = 'external' and org_id = "partnerId")
      or (role = 'admin' and admins)
      or (role = 'employee' and "employeesAt" = any(location_ids))
    )
    where (role <> 'employee' or "readableAt" is null or location_ids && "readableAt")
      and (topic = 'always' or (person.id <> ${actor.id} and topic <> all(muted_topics)))
    order by person.id, rank`.execute(db);
}
