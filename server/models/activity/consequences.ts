import { changesBetween, type Change } from '@yardline/domain/activity';
import { callSign, VEHICLE_STATUS_LABELS } from '@yardline/domain/vehicle';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { jsonb } from '../../db/expressions';
import type { Tx } from '../../db/transaction';
import { locationName } from '../accounts/location';
import { sendNotice, type Notice, type Target } from './notice';
import { settleVehicle, type LockedVehicle } from '../vehicles/vehicle-state';

/** One thing that a user did to a record. It becomes one Activity row of that record. */
export interface Happening {
  ownerId: string;
  target: Target;
  action: string;
  summary: string;
  changes?: Change[];
  note?: string | null;
  occurredAt?: string;
  /** Whom to credit, when that is not the caller. */
  author?: { id: string; name: string };
  /** Which partners may read the row, if they can read the record: all, one by its id, or by default none. */
  partner?: 'all' | (string & {}) | null;
  /** The vehicle whose state may have moved. `cause` names the record in its activity, as "TR-10042 loaded". */
  vehicle?: { id: string; cause?: string } | null;
  /** Sent in order, and before the vehicle's own notice of a new status. A user gets the first that is for them. */
  notices?: Notice[];
}

async function writeActivity({ db, actor }: Tx, happening: Happening): Promise<void> {
  const { ownerId, target, action, summary, partner } = happening;
  const name = actor.role === 'external' ? `${actor.name} (${actor.org_name})` : actor.name;
  const author = happening.author ?? { id: actor.id, name };
  await db
    .insertInto('activity')
    .values({
      id: newId(),
      org_id: ownerId,
      target_type: target.type,
      target_id: target.id,
      actor_id: author.id,
      actor_name: author.name,
      action,
      summary,
      changes: jsonb(happening.changes ?? []),
      note: happening.note || null,
      for_all_partners: partner === 'all',
      partner_org_id: partner === 'all' ? null : (partner ?? null),
      occurred_at: happening.occurredAt ?? new Date().toISOString(),
    })
    .execute();
}

async function stateChanges(tx: Tx, before: LockedVehicle, after: LockedVehicle): Promise<Change[]> {
  const hasMoved = before.location_id !== after.location_id;
  const describe = async ({
    status,
    location_id,
    mileage_km,
  }: LockedVehicle): Promise<Record<string, string | number | null>> => ({
    status,
    location: hasMoved ? await locationName(tx, location_id) : null,
    mileage_km,
  });
  return changesBetween(await describe(before), await describe(after));
}

/** Writes the activity of a happening that bears on a vehicle, and returns the notice of its new status. */
async function followVehicle(
  tx: Tx,
  happening: Happening,
  { id, cause }: NonNullable<Happening['vehicle']>,
): Promise<Notice[]> {
  const { ownerId, occurredAt, author } = happening;
  const { before, after } = await settleVehicle(tx, ownerId, id);
  const changes = await stateChanges(tx, before, after);
  const target: Target = { type: 'vehicle', id };
  const hasNewStatus = before.status !== after.status;

  if (happening.target.id === id) {
    await writeActivity(tx, { ...happening, changes: [...changes, ...(happening.changes ?? [])] });
  } else {
    await writeActivity(tx, happening);
    const action = hasNewStatus ? 'status_changed' : 'moved';
    const summary = cause ?? happening.summary;
    if (changes.length)
      await writeActivity(tx, { ownerId, target, action, summary, changes, occurredAt, author });
  }
  const text = `${callSign(after)} is now ${VEHICLE_STATUS_LABELS[after.status].toLowerCase()}`;
  return hasNewStatus ? [{ text, topic: 'vehicles', target, subscribersOf: [id] }] : [];
}

/**
 * The one road for what follows from a write: the vehicle's state, Activity and notifications. It runs under
 * the effects role, which is how a carrier's tap changes a vehicle that the carrier cannot read.
 */
export function applyConsequences(tx: Tx, happening: Happening): Promise<void> {
  return tx.asEffects(happening.ownerId, async () => {
    const notices = [...(happening.notices ?? [])];
    if (happening.vehicle) notices.push(...(await followVehicle(tx, happening, happening.vehicle)));
    else await writeActivity(tx, happening);
    for (const notice of notices) await sendNotice(tx, happening.ownerId, notice);
  });
}

/** The same Activity row on each of many new records of the caller's organisation, which nobody follows yet. */
export async function recordForEach(
  tx: Tx,
  type: Target['type'],
  ids: readonly string[],
  { action, summary }: Pick<Happening, 'action' | 'summary'>,
): Promise<void> {
  const { id, name, org_id } = tx.actor;
  const insert = sql`
    insert into activity (
      id, org_id, target_type, target_id, actor_id, actor_name, action, summary, changes, for_all_partners, occurred_at
    )
    select gen_random_uuid(), ${org_id}, ${type}, target_id, ${id}, ${name}, ${action}, ${summary}, '[]', false, now()
    from unnest(${ids}::uuid[]) as target_id`;
  await tx.asEffects(org_id, () => insert.execute(tx.db));
}
