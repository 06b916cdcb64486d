import type { Order, Owned } from '@yardline/domain/order';
import { may } from '@yardline/domain/permissions';
import { totalsOf, type Line } from '@yardline/domain/pricing';
import type { VehicleIdentity } from '@yardline/domain/vehicle';
import { sql, type RawBuilder } from 'kysely';
import { isAnyOf, jsonb } from '../../db/expressions';
import { ownRecords } from '../../db/own-records';
import type { Tx } from '../../db/transaction';
import { ownerOf } from './order-owner';

export const QUOTE_AND_INVOICE_COLUMNS = [
  'id',
  'org_id',
  'number',
  'order_id',
  'order_number',
  'order_title',
  'vehicle_id',
  'vehicle',
  'lines',
  'total',
  'currency',
  'created_at',
  'updated_at',
] as const;

export const vatRate = sql<number>`vat_pct::float8`.as('vat_pct');

/** A paper follows its owner's currency until it has one of its own. */
export function ownerOfPaper(owners: Owned[], paper: { org_id: string; currency: string | null }): Owned {
  const owner = ownerOf(owners, paper);
  return { ...owner, currency: paper.currency ?? owner.currency };
}

interface Heading {
  order_number: string;
  order_title: string;
  vehicle_id: string | null;
  vehicle: RawBuilder<VehicleIdentity> | null;
}

/** What a quote or an invoice copies from its order. The copy is final once the paper is submitted or sent. */
export function headingOf({ number, title, vehicle_id, vehicle }: Order): Heading {
  return { order_number: number, order_title: title, vehicle_id, vehicle: vehicle && jsonb(vehicle) };
}

export function pricedColumns(
  lines: Line[],
  vat_pct: number,
): { lines: RawBuilder<Line[]>; vat_pct: string; total: string } {
  return { lines: jsonb(lines), vat_pct: String(vat_pct), total: totalsOf(lines, vat_pct).total };
}

/** Like `ownRecords`, but for a partner it adds the quotes or invoices that were shared with it. */
export async function ownOrSharedRecords(
  { db, actor }: Tx,
  table: 'quote' | 'invoice',
): Promise<RawBuilder<boolean>> {
  const isOwn = ownRecords(actor, table);
  if (actor.role !== 'external') return may(actor.role, 'readQuotes') ? isOwn : sql.lit(false);
  const shares = await db
    .selectFrom('share')
    .select('target_id')
    .where((eb) => eb.and({ org_id: actor.org_id, target_type: table }))
    .execute();
  const sharedIds = shares.map(({ target_id }) => target_id);
  return sharedIds.length ? sql`(${isOwn} or ${isAnyOf('id', sharedIds)})` : isOwn;
}
