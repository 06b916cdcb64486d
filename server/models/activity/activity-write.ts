import { v7 as newId } from 'uuid';
import { insertAll } from '../../db/insert-all';
import type { EffectsTx } from '../../db/transaction';
import { ACTIVITY_LINES } from './activity-lines';
import { lookUp, targetOf, type RecordEvent } from './events';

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
    })),
  );
  await insertAll(effects, 'activity', rows);
}
