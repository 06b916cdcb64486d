import { sql } from 'kysely';
import type { EffectsTx } from '../../db/transaction';
import { lookUp, targetOf, type RecordEvent } from './events';
import type { Notice } from './notice-parts';
import { WHO_HEARS } from './who-hears';

const STEPS: RecordEvent['type'][] = ['transport.loaded', 'transport.delivered', 'transport.received'];

const weightOf = ({ isUrgent = false, isMinor = false }: Notice): number =>
  Number(isUrgent) - Number(isMinor);

function carInTrouble(event: RecordEvent): string | undefined {
  if (event.type === 'vehicle.damage_found') return event.record.id;
  if (event.type === 'transport.damage_flagged' || event.type === 'transport.handover_misfit')
    return event.record.vehicle_id;
  return undefined;
}

/**
 * Numbers each notice's subject, so that one car's trouble does not hide another's at the same stop. The cars of one
 * trip with the same trouble are one subject. The first trouble and all other news are subject 0.
 */
function withSubjects<Ranked extends Notice & { event: string; car?: string }>(
  notices: Ranked[],
): (Ranked & { subject: number })[] {
  const troubles: string[] = [];
  return notices.map((notice) => {
    const worst = notice.car && notices.find(({ car }) => car === notice.car);
    if (!worst) return { ...notice, subject: 0 };
    const trouble = `${worst.event} ${worst.ofTrip?.id ?? worst.car}`;
    if (!troubles.includes(trouble)) troubles.push(trouble);
    return { ...notice, subject: troubles.indexOf(trouble) };
  });
}

/**
 * Sends the notices of one action. Each person gets one of each subject: the first that is meant for them, with urgent
 * ones before and minor ones after the others. If it is due for several cars of one trip, it tells of the trip, and
 * leaves out a route or window that they do not all have. An urgent one about some cars of a stop goes on to tell
 * of the step that the truck took.
 */
export async function sendNotices({ db, actor, ownerId }: EffectsTx, events: RecordEvent[]): Promise<void> {
  const ranked = events
    .flatMap((event) =>
      lookUp(WHO_HEARS, event, actor).map((notice) => ({
        opens: targetOf(event),
        event: event.type,
        car: carInTrouble(event),
        isTripStep: notice.ofTrip !== undefined && STEPS.includes(event.type),
        ...notice,
      })),
    )
    .sort((a, b) => weightOf(b) - weightOf(a));
  const notices = withSubjects(ranked).map(({ to, ...notice }, rank) => ({ ...notice, ...to, rank }));
  if (notices.length === 0) return;
  await sql`
    with notice as materialized (
      select *, array(select user_id from subscription where target_id = "subscribersOf") as subscribers
      from json_to_recordset(${JSON.stringify(notices)}) as given (
        rank integer, subject integer, text text, topic text, opens json, event text, "ofTrip" json, "userId" uuid,
        "driverId" uuid, "partnerId" uuid, admins boolean, "subscribersOf" uuid, "employeesAt" uuid, "readableAt" uuid[],
        "isUrgent" boolean, "isTripStep" boolean
      )
    ), due as (
      select distinct on (person.id, subject, "isTripStep")
        person.id as user_id, subject, rank, event, text, opens, "ofTrip", "isUrgent",
        case when "ofTrip" is null then 1 else count(*) over alike end as cars,
        min("ofTrip" ->> 'after') over alike = max("ofTrip" ->> 'after') over alike as is_true_of_all
      from notice join app_user as person on person.active and (
        person.id in ("userId", "driverId") or person.id = any(subscribers)
        or (role = 'external' and org_id = "partnerId")
        or (role = 'admin' and admins)
        or (role = 'employee' and "employeesAt" = any(location_ids))
      )
      where (person.id = "driverId" or (
          not drives_only and (role <> 'employee' or "readableAt" is null or location_ids && "readableAt")))
        and (topic = 'always' or (person.id <> ${actor.id} and topic <> all(muted_topics)))
      window alike as (partition by person.id, event, "ofTrip" ->> 'id', "ofTrip" ->> 'before')
      order by person.id, subject, "isTripStep", rank
    ), worded as (
      select *, case when cars > 1
        then concat("ofTrip" ->> 'before', cars, case when is_true_of_all then "ofTrip" ->> 'after' else ' cars' end)
        else text end as words
      from due
    )
    insert into notification (id, user_id, org_id, target_type, target_id, text)
    select distinct on (user_id, subject) gen_random_uuid(), user_id, ${ownerId}::uuid,
      case when cars > 1 and opens is not null then 'trip' else opens ->> 'type' end,
      (case when cars > 1 and opens is not null then "ofTrip" else opens end ->> 'id')::uuid,
      concat_ws('. ', words, case
        when "isUrgent" and (event = 'transport.handover_misfit' or lead(cars) over theirs > cars)
        then lead(words) over theirs end)
    from worded
    window theirs as (partition by user_id, subject order by rank)
    order by user_id, subject, rank`.execute(db);
}
