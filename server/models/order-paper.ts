import type { Order } from '@yardline/domain/order';
import { totalsOf, type Line } from '@yardline/domain/pricing';
import type { ShareableType } from '@yardline/domain/share';
import type { VehicleIdentity } from '@yardline/domain/vehicle';
import { sql, type RawBuilder } from 'kysely';
import { jsonb } from '../db/expressions';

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
 * The ids that are shared with the calling partner. The policies decide row by row what a partner sees; its
 * lists name the candidates as well, so that they start from its own records and not from all of the owner's.
 */
export function sharedIds(type: ShareableType): RawBuilder<string[]> {
  return sql`array(select target_id from share where org_id = (select my_org()) and target_type = ${type})`;
}
