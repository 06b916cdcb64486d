import Big from 'big.js';
import * as z from 'zod';
import { decimalField, moneyField } from './decimal';
import { requiredText } from './fields';
import { LIMITS } from './limits';

const lineSchema = z.object({ desc: z.string(), qty: z.number(), unit_price: z.string() });
export type Line = z.infer<typeof lineSchema>;

export const lineInput = z.object({
  desc: requiredText(200, 'Describe the work or part'),
  qty: decimalField({ name: 'A quantity', max: '99999.99' })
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

export const vatField = decimalField({ name: 'A VAT rate', max: '100' }).transform(Number);

/** What quotes and invoices have in common. */
export const pricedSchema = z.object({
  lines: z.array(lineSchema),
  vat_pct: z.number(),
  total: z.string(),
});
export type Priced = z.infer<typeof pricedSchema>;

export interface Totals {
  /** What the subtotal differs from the sum of the lines, each of which is shown rounded. */
  rounding: string;
  subtotal: string;
  vat: string;
  total: string;
}

type Amounts = Pick<Line, 'qty' | 'unit_price'>;

export function lineTotal({ qty, unit_price }: Amounts): string {
  return Big(unit_price).times(qty).toFixed(2, Big.roundHalfUp);
}

/** Exact, and rounded half up once, at the total. The rounding and the VAT are what is left, so that all adds up. */
export function totalsOf(lines: readonly Amounts[], vatPct: number): Totals {
  const net = lines.reduce((sum, { qty, unit_price }) => sum.plus(Big(unit_price).times(qty)), Big(0));
  const total = net.times(Big(vatPct).plus(100)).div(100).toFixed(2, Big.roundHalfUp);
  const subtotal = net.toFixed(2, Big.roundHalfUp);
  const rounding = lines.reduce((rest, line) => rest.minus(lineTotal(line)), Big(subtotal)).toFixed(2);
  return { rounding, subtotal, vat: Big(total).minus(subtotal).toFixed(2), total };
}
