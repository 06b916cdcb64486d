import Big from 'big.js';
import * as z from 'zod';
import { decimalField, moneyField } from './decimal';
import { requiredText } from './fields';
import { LIMITS } from './limits';

const lineSchema = z.object({ desc: z.string(), qty: z.number(), unit_price: z.string() });
export type Line = z.infer<typeof lineSchema>;

export const lineInput = z.object({
  desc: requiredText(200, 'Describe the work or part'),
  qty: decimalField(2, '99999.99')
    .transform(Number)
    .refine((qty) => qty > 0, 'Must be more than 0'),
  unit_price: moneyField,
});
export type LineEntry = z.input<typeof lineInput>;

/** Lines past the limit are not read, so that a huge list is refused quickly. */
export const linesField = z.preprocess(
  (lines: LineEntry[]) => (Array.isArray(lines) ? lines.slice(0, LIMITS.linesPerQuote + 1) : lines),
  z
    .array(lineInput, 'Add at least one line')
    .max(LIMITS.linesPerQuote, `Use at most ${LIMITS.linesPerQuote} lines`),
);

export const vatField = decimalField(2, '100').transform(Number);

/** What quotes and invoices have in common. */
export const pricedSchema = z.object({
  lines: z.array(lineSchema),
  vat_pct: z.number(),
  total: z.string(),
});
export type Priced = z.infer<typeof pricedSchema>;

export interface Totals {
  subtotal: string;
  vat: string;
  total: string;
}

/** Exact, and rounded half up once, at the total. The VAT is what is left, so that the three add up. */
export function totalsOf(lines: readonly Pick<Line, 'qty' | 'unit_price'>[], vatPct: number): Totals {
  const net = lines.reduce((sum, { qty, unit_price }) => sum.plus(Big(unit_price).times(qty)), Big(0));
  const total = net.times(Big(vatPct).plus(100)).div(100).toFixed(2, Big.roundHalfUp);
  const subtotal = net.toFixed(2, Big.roundHalfUp);
  return { subtotal, vat: Big(total).minus(subtotal).toFixed(2), total };
}
