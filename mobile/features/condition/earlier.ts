import type { Condition } from '@yardline/domain/condition';
import type { SignedRecord } from '@yardline/domain/handover';

/** What "before" photos are taken from. */
export type Earlier = Pick<Condition, 'damages' | 'views'>;

/** Of records that are given earliest first. Undefined when they have neither damage nor a view. */
export function earlierIn(records: readonly Pick<SignedRecord, 'damages' | 'views'>[]): Earlier | undefined {
  const damages = records.flatMap((record) => record.damages);
  const views = records.reduce((all, record) => ({ ...all, ...record.views }), {});
  return damages.length + Object.keys(views).length > 0 ? { damages, views } : undefined;
}
