import type { Order } from '@yardline/domain/order';
import { may } from '@yardline/domain/permissions';
import { totalsOf, type Line } from '@yardline/domain/pricing';
import type { ShareableType } from '@yardline/domain/share';
import type { VehicleIdentity } from '@yardline/domain/vehicle';
import { sql, type RawBuilder } from 'kysely';
import { isAnyOf, jsonb, onlyIf } from '../../db/expressions';
import type { Tx } from '../../db/transaction';

/** What quotes and invoices both answer with. */
export const PAPER_COLUMNS = [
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
  'created_at',
  'updated_at',
] as const;

export const vatRate = sql<number>`vat_pct::float8`.as('vat_pct');

interface Heading {
  order_number: string;
  order_title: string;
  vehicle_id: string | null;
  vehicle: RawBuilder<VehicleIdentity> | null;
}

/** What a quote or an invoice copies from its order. */
export function headingOf({ number, title, vehicle_id, vehicle }: Order): Heading {
  return { order_number: number, order_title: title, vehicle_id, vehicle: vehicle && jsonb(vehicle) };
}

export function pricedColumns(
  lines: Line[],
  vat_pct: number,
): { lines: RawBuilder<Line[]>; vat_pct: string; total: string } {
  return { lines: jsonb(lines), vat_pct: String(vat_pct), total: totalsOf(lines, vat_pct).total };
}

/**
 * Narrows a list of quotes or invoices to what the caller can have to do with. The policies would hide the rest,
 * but only after trying every row that the owner has.
 */
export async function ownOrSharedPapers(
  { db, actor }: Tx,
  type: ShareableType,
  partnerColumn: string,
): Promise<RawBuilder<boolean>> {
  if (actor.role !== 'external') return onlyIf(may(actor.role, 'readQuotes'));
  const shares = await db
    .selectFrom('share')
    .select('target_id')
    .where((eb) => eb.and({ org_id: actor.org_id, target_type: type }))
    .execute();
  const isOwn = sql<boolean>`${sql.ref(partnerColumn)} = (select my_org())`;
  const sharedIds = shares.map(({ target_id }) => target_id);
  return sharedIds.length ? sql`(${isOwn} or ${isAnyOf('id', sharedIds)})` : isOwn;
}
