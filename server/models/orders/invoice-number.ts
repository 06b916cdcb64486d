import { sql } from 'kysely';
import { invalid } from '../../api-error';
import { isDatabaseError } from '../../db/database-error';
import type { Tx } from '../../db/transaction';

/** The number that was typed, or else the next in the caller's own series. */
export async function takeInvoiceNumber(
  { db }: Tx,
  typed: string | undefined,
): Promise<{ number: string; serial: number | null }> {
  // Also for a typed number, which the series must see in order to skip it.
  await sql`select pg_advisory_xact_lock(hashtext('invoice numbers ' || my_org()))`.execute(db);
  if (typed !== undefined) return { number: typed, serial: null };
  const next = sql<number>`next_invoice_serial()`.as('serial');
  const { serial } = await db.selectNoFrom(next).executeTakeFirstOrThrow();
  return { number: `INV-${serial}`, serial };
}

export function explainTakenNumber(error: unknown): never {
  const isTaken = isDatabaseError(error) && error.constraint === 'invoice_number';
  throw isTaken ? invalid('number', 'You have used this invoice number before') : error;
}
