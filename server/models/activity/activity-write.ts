import { v7 as newId } from 'uuid';
import { insertAll } from '../../db/insert-all';
import type { EffectsTx } from '../../db/transaction';
import { ACTIVITY_LINES } from './activity-lines';
import { lookUp, targetOf, type OnTrip, type RecordEvent } from './events';

/** A car's line is also on the timeline of the trip that it is on, and of one that it leaves by this event. */
function tripsOf(event: RecordEvent): { trip_id: string | null; left_trip_id: string | null } {
  const tripOf = (record: object): string | null => (record as Partial<OnTrip>).trip_id ?? null;
  const trip_id = tripOf(event.record);
  const earlier = 'before' in event ? tripOf(event.before) : null;
  return { trip_id, left_trip_id: earlier === trip_id ? null : earlier };
}

export async function writeActivity(effects: EffectsTx, events: RecordEvent[]): Promise<void> {
  const { actor, ownerId } = effects;
  const name = actor.role === 'external' ? `${actor.name} (${actor.org_name})` : actor.name;
  const now = new Date().toISOString();
  const rows = events.flatMap((event) =>
    lookUp(ACTIVITY_LINES, event, actor).map(({ author = actor, partner = null, ...line }) => ({
      id: newId(),
      org_id: ownerId,
      target_type: targetOf(event).type,
      target_id: event.record.id,
      actor_id: author.id,
      actor_name: author.id === actor.id ? name : author.name,
      action: line.action,
      summary: line.summary,
      changes: line.changes ?? [],
      note: line.note || null,
      for_all_partners: partner === 'all',
      partner_org_id: partner === 'all' ? null : partner,
      occurred_at: line.at ?? now,
      ...tripsOf(event),
    })),
  );
  await insertAll(effects, 'activity', rows);
}
