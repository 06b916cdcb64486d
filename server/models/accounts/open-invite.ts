import type { OpenInvite } from '@yardline/domain/account';
import type { Page, PageQuery } from '@yardline/domain/fields';
import { sql, type NotNull } from 'kysely';
import { ApiError } from '../../api-error';
import { mentions } from '../../db/expressions';
import { paginate } from '../../db/paging';
import type { Tx } from '../../db/transaction';
import { LINK_WORKS } from './invite';
import { demandUserManager } from './user';

// No user's role can read `invite`, so these two name the caller's organisation themselves.

export function listOpenInvites(tx: Tx, { q, ...page }: PageQuery): Promise<Page<OpenInvite>> {
  demandUserManager(tx, tx.actor.role);
  let query = tx
    .asAccounts()
    .selectFrom('invite')
    .select(['id', 'email', 'role', 'location_ids', 'expires_at'])
    .$narrowType<{ email: NotNull; role: NotNull }>()
    .where((eb) => eb.and({ kind: 'user', org_id: tx.actor.org_id }))
    .where(LINK_WORKS)
    .where(sql<boolean>`not exists (select from app_user where app_user.email = invite.email)`);
  if (q) query = query.where(mentions('email', q));
  return paginate(query, { by: ['email', 'id'], direction: 'asc' }, page);
}

export async function revokeInvite(tx: Tx, id: string): Promise<void> {
  const { org_id, manages_users } = tx.actor;
  const revoke = tx
    .asAccounts()
    .deleteFrom('invite')
    .where((eb) => eb.and({ id, kind: 'user', org_id }))
    .returning('id');
  if (manages_users && (await revoke.executeTakeFirst())) return;
  throw new ApiError('not_found', 'This invite is no longer open. If it was accepted, deactivate that user.');
}
