import type { Order } from '@yardline/domain/order';
import type { Tx } from '../../db/transaction';

/** Puts an order on a partner's list, where it shows for as long as the policies let the partner read it. */
export async function involvePartner(tx: Tx, order: Order, partner_org_id: string): Promise<void> {
  const { id, org_id, created_at } = order;
  await tx.asEffects(org_id, () =>
    tx.db
      .insertInto('order_partner')
      .values({ id, org_id, created_at, partner_org_id })
      .onConflict((conflict) => conflict.doNothing())
      .execute(),
  );
}
