import type { Owned } from '@yardline/domain/order';
import { sql } from 'kysely';
import type { Tx } from '../../db/transaction';
import { found } from '../../api-error';

/** The organisations whose orders the caller may see: their own, or a partner's connected owners. */
export function readOwners({ db }: Tx): Promise<Owned[]> {
  return db
    .selectFrom('organisation')
    .select(['id as org_id', 'name as org_name', 'timezone', 'currency'])
    .where(sql<boolean>`id = any((select my_owners())::uuid[])`)
    .execute();
}

export function ownerOf(owners: readonly Owned[], { org_id }: Pick<Owned, 'org_id'>): Owned {
  return found(
    owners.find((owner) => owner.org_id === org_id),
    'Organisation',
  );
}
