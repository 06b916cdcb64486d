import type { Page } from '@yardline/domain/fields';
import type { Invoice } from '@yardline/domain/invoice';
import type { Order } from '@yardline/domain/order';
import type { Quote } from '@yardline/domain/quote';
import type { Share, ShareInput, ShareQuery } from '@yardline/domain/share';
import { sql, type SelectQueryBuilder } from 'kysely';
import { createOnce, type Created } from '../../db/create-once';
import { NEWEST_FIRST, paginate } from '../../db/paging';
import type { DB } from '../../db/tables';
import type { Tx } from '../../db/transaction';
import { found, invalid, ApiError } from '../../api-error';
import { readInvoice } from './invoice';
import { customerOf, sendInvoice } from './invoice-write';
import { readOrder } from './order';
import { involvePartner } from './order-partner';
import { lockOrderWithoutVehicle } from './order-lock';
import { demand } from '../accounts/permission';
import { readQuote } from './quote';

type Shared = Order | Quote | Invoice;

const READERS = { order: readOrder, quote: readQuote, invoice: readInvoice };
const orderIdOf = (record: Shared): string => ('order_id' in record ? record.order_id : record.id);

const BLOCKED_BY = sql<Share['blocked_by']>`case
  when not exists (
    select from connection where org_a = owner_org_id and org_b = partner_org_id and status = 'active'
  ) then 'connection_revoked'
  when with_customer and not is_about_vehicle_of(org_id, target_type, target_id) then 'customer_changed' end`;

function shares({ db }: Tx): SelectQueryBuilder<DB, 'share', Share> {
  return db
    .selectFrom('share')
    .select([
      'id',
      'target_type',
      'target_id',
      'org_id',
      'shared_by',
      'created_at',
      BLOCKED_BY.as('blocked_by'),
    ])
    .select(sql<string>`(select name from organisation where id = org_id)`.as('org_name'))
    .where(sql<boolean>`can_read(target_type, target_id)`);
}

export async function readShare(tx: Tx, id: string): Promise<Share> {
  return found(await shares(tx).where('id', '=', id).executeTakeFirst(), 'Share');
}

export function listShares(tx: Tx, filters: ShareQuery): Promise<Page<Share>> {
  let query = shares(tx);
  if (tx.actor.role === 'external') query = query.where('partner_org_id', '=', tx.actor.org_id);
  for (const field of ['target_type', 'target_id', 'org_id'] as const) {
    const value = filters[field];
    if (value !== undefined) query = query.where(field, '=', value);
  }
  return paginate(query, NEWEST_FIRST, filters);
}

/** Refuses an organisation that may not get this record, and says whether it is a customer. */
async function demandAudience(tx: Tx, record: Shared, orgId: string): Promise<boolean> {
  if ('issuer_org_id' in record && record.status === 'draft') {
    throw invalid('org_id', `Send this draft to ${record.recipient_name} first`);
  }
  const partner = await tx.db
    .selectFrom('connection')
    .select(['name', 'type'])
    .where((eb) => eb.and({ org_b: orgId, status: 'active' }))
    .executeTakeFirst();
  if (!partner) throw invalid('org_id', 'Choose a connected organisation');
  if (partner.type === 'customer') {
    if ((await customerOf(tx, record.vehicle_id)) === orgId) return true;
    throw invalid(
      'org_id',
      `This is not about a vehicle of ${partner.name}. Set the vehicle’s customer first.`,
    );
  }
  if (!('order_id' in record)) return false;
  const author = 'supplier_org_id' in record ? record.supplier_org_id : record.issuer_org_id;
  if (author !== orgId) throw invalid('org_id', 'Quotes and invoices cannot be shared with another supplier');
  return false;
}

/** Sharing a draft invoice with its recipient sends it. Sharing again answers with the share that there is. */
export async function addShare(tx: Tx, input: ShareInput): Promise<Created<Share>> {
  const { db, actor } = tx;
  const { target_type, target_id, org_id } = input;
  const read = (): Promise<Shared> => READERS[target_type](tx, target_id);
  const first = await read();
  await lockOrderWithoutVehicle(tx, first.org_id, orderIdOf(first));
  const record = await read();
  const toRecipient = 'issuer_org_id' in record && record.recipient_org_id === org_id ? record : undefined;
  if (actor.role !== 'external') demand(tx, 'administer', 'share records');
  else if (toRecipient?.issuer_org_id !== actor.org_id) {
    throw new ApiError(
      'forbidden',
      'You can only share your own invoice, with the organisation that it is for',
    );
  }
  const existing = await shares(tx)
    .where((eb) => eb.and({ target_id, org_id }))
    .executeTakeFirst();
  if (existing) return { isNew: false, record: existing };

  return createOnce(tx, {
    kind: 'share',
    input,
    read: (id) => readShare(tx, id),
    async insert(id) {
      const with_customer = !toRecipient && (await demandAudience(tx, record, org_id));
      const subject = { owner_org_id: record.org_id, order_id: orderIdOf(record), target_type, target_id };
      await db
        .insertInto('share')
        .values({
          ...subject,
          id,
          org_id,
          with_customer,
          shared_by: actor.id,
          shared_by_org_id: actor.org_id,
        })
        .execute();
      if (!toRecipient) tx.emit({ type: `${target_type}.shared`, record, share: await readShare(tx, id) });
      else if (toRecipient.status === 'draft') await sendInvoice(tx, toRecipient);
      if (!('order_id' in record)) await involvePartner(tx.asEffects(record.org_id), record, org_id);
    },
  });
}

export async function removeShare(tx: Tx, id: string): Promise<void> {
  const share = await readShare(tx, id);
  demand(tx, 'administer', 'stop sharing');
  await tx.db.deleteFrom('share').where('id', '=', id).execute();
  tx.emit({
    type: `${share.target_type}.unshared`,
    record: { id: share.target_id, org_id: tx.actor.org_id },
    share,
  });
}
