import type { Publisher } from '../../db/transaction';
import { writeActivity } from './activity-write';
import { sendNotices } from './notice';

/** Writes the Activity and the notices of one transaction's events, in two statements however many there are. */
export const publishEvents: Publisher = async (tx, events) => {
  for (const ownerId of new Set(events.map(({ record }) => record.org_id))) {
    const effects = tx.asEffects(ownerId);
    const ofOwner = events.filter(({ record }) => record.org_id === ownerId);
    await writeActivity(effects, ofOwner);
    await sendNotices(effects, ofOwner);
  }
};
