import { invalid } from '../../api-error';
import type { EffectsTx } from '../../db/transaction';
import { demand } from '../accounts/permission';
import type { Named } from '../activity/events';

/** Who made a record. An admin may send a colleague's queue, also when that colleague has been deactivated. */
export async function findAuthor(effects: EffectsTx, id: string | undefined, field: string): Promise<Named> {
  const { db, actor } = effects;
  if (!id || id === actor.id) return { id: actor.id, name: actor.name };
  demand(effects, 'administer', "send someone else's records");
  const colleague = await db
    .selectFrom('app_user')
    .select(['id', 'name'])
    .where((eb) => eb.and({ id, org_id: actor.org_id }))
    .executeTakeFirst();
  if (!colleague) throw invalid(field, 'Choose a user of your organisation');
  return colleague;
}
