import Big from 'big.js';
import * as z from 'zod';

/** Thousands marks that cannot be a decimal mark: spaces, two of a kind, or those with decimals after them. */
const GROUPED = [
  /^([1-9]\d{0,2}(?:,\d{3})+)\.(\d*)$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d*)$/,
  /^([1-9]\d{0,2}(?:(?:,\d{3}){2,}|(?:\.\d{3}){2,}))()$/,
  /^([1-9]\d{0,2}(?:[\s']\d{3})+)(?:[.,](\d*))?$/,
];

/** What the app prints before an amount: "€", "US$" or "CHF ". */
const CURRENCY_SIGN = /^(?:[A-Z]{0,3}\p{Sc}|[A-Z][A-Za-z.\s]{2,4}\s)\s*/u;

function plainDecimal(written: string): string {
  const [, whole, decimals = ''] = GROUPED.map((form) => form.exec(written)).find(Boolean) ?? [];
  return whole ? `${whole.replace(/\D/g, '')}.${decimals}` : written.replace(',', '.');
}

interface DecimalRules {
  /** Starts the message for an empty field, such as "A price". */
  name: string;
  max: string;
  isMoney?: boolean;
}

/** An exact decimal with at most two places, from a number or from text with either decimal mark, as a string. */
export function decimalField({ name, max, isMoney }: DecimalRules): z.ZodType<string, string | number> {
  const required = `${name} is required`;
  return z
    .union([z.string().max(30), z.number()], {
      error: ({ input }) => (input == null ? required : 'Enter a number'),
    })
    .transform((value) => String(value).trim())
    .transform((text) => plainDecimal(isMoney ? text.replace(CURRENCY_SIGN, '') : text))
    .pipe(
      z
        .string()
        .min(1, { error: required, abort: true })
        .refine((text) => !text.startsWith('-'), { error: 'Must be 0 or more', abort: true })
        .regex(/^(\d+\.?\d*|\.\d+)$/, { error: 'Enter a number, such as 12.50', abort: true })
        // "12,500" could be twelve and a half, so it is refused rather than guessed.
        .refine((text) => (text.split('.')[1] ?? '').length <= 2, 'Use at most 2 decimals')
        .refine((text) => new Big(text).lte(max), `Must be ${max} or less`),
    );
}

export const moneyField = decimalField({ name: 'A price', max: '999999999.99', isMoney: true }).transform(
  (text) => new Big(text).toFixed(2),
);
