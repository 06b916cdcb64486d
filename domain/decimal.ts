import Big from 'big.js';
import * as z from 'zod';

/** An exact decimal from a number or from text with either decimal mark, as a string. */
export function decimalField(places: number, max: string): z.ZodType<string, string | number> {
  return z
    .union([z.string().max(30), z.number()], 'Enter a number')
    .transform((value) => String(value).trim().replace(',', '.'))
    .pipe(
      z
        .string()
        .refine((text) => !text.startsWith('-'), { error: 'Must be 0 or more', abort: true })
        .regex(/^(\d+\.?\d*|\.\d+)$/, { error: 'Enter a number without thousands marks', abort: true })
        // "12,500" is refused rather than read as twelve and a half.
        .refine((text) => (text.split('.')[1] ?? '').length <= places, `Use at most ${places} decimals`)
        .refine((text) => new Big(text).lte(max), `Must be ${max} or less`),
    );
}

export const moneyField = decimalField(2, '999999999.99').transform((text) => new Big(text).toFixed(2));
