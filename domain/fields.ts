import * as z from 'zod';
import { LIMITS } from './limits';

export const idField = z.guid('Choose one from the list').toLowerCase();

/** PostgreSQL cannot store NUL or half of a surrogate pair. */
const UNSTORABLE = /[\0\p{Cs}]/u;

export function textField(maxLength: number): z.ZodString {
  return z
    .string('Enter text')
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine((text) => !UNSTORABLE.test(text), 'Contains a character that cannot be stored');
}

export function requiredText(maxLength: number, message: string): z.ZodString {
  return textField(maxLength).min(1, message);
}

export function wholeNumber(min: number, max: number): z.ZodNumber {
  return z
    .number('Enter a number')
    .int('Enter a whole number')
    .min(min, `Must be ${min} or more`)
    .max(max, `Must be ${max} or less`);
}

/** A query-string number. */
export function wholeNumberParam(min: number, max: number): z.ZodType<number, unknown> {
  return z.coerce.number('Enter a number').pipe(wholeNumber(min, max));
}

export const flagParam = z.stringbool();

/** For calls that release 0.1 answered without a warning, and that must keep working for its clients. */
export const optInConfirmField = z
  .boolean()
  .describe('With false, a warning is a 409 confirmation_required. Left out or true, the request passes.');

/** A filter for a record's whole number, such as TR-10042. */
export const numberParam = textField(40).optional();

const isThisEra = (iso: string): boolean => iso >= '1970' && iso < '2200';
const OUT_OF_ERA = 'Use a year from 1970 to 2199';

/** A moment with any offset, normalised to UTC so that equal moments are equal strings. */
export const instantField = z.iso
  .datetime({ offset: true, error: 'Enter a date and time, with its offset', abort: true })
  .refine(isThisEra, { error: OUT_OF_ERA, abort: true })
  .overwrite((iso) => new Date(iso).toISOString());

/** A moment in an answer: in UTC, to the millisecond. */
export const instantSchema = z.string().meta({ format: 'date-time' });

export const dayField = z.iso.date('Enter a date as YYYY-MM-DD').refine(isThisEra, OUT_OF_ERA);

export const emailField = z
  .string('Enter an e-mail address')
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('Enter an e-mail address'));

export const idParams = z.object({ id: idField });

export const pageQuery = z.object({
  limit: z.coerce
    .number('Enter a number')
    .int('Enter a whole number')
    .min(1, 'Must be 1 or more')
    .max(LIMITS.pageItems, `A page holds at most ${LIMITS.pageItems} items`)
    .default(50),
  cursor: z.string().max(1000).optional(),
  q: textField(100).optional(),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next_cursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), next_cursor: z.string().nullable() });
}

/** What a list endpoint's caller passes: any of its filters, in their parsed types. */
export type Filters<Query extends z.ZodType> = Partial<z.output<Query>>;
