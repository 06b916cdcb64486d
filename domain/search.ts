import * as z from 'zod';
import { textField } from './fields';
import { invoiceSchema } from './invoice';
import { orderSchema } from './order';
import { quoteSchema } from './quote';
import { transportSchema } from './transport';
import { vehicleSchema } from './vehicle';

/** A search shows the newest of each type. Each type's own list has the rest. */
export const RESULTS_PER_TYPE = 10;

export const searchQuery = z.object({ q: textField(100).default('') });

export const searchResultsSchema = z.object({
  vehicles: z.array(vehicleSchema),
  orders: z.array(orderSchema),
  quotes: z.array(quoteSchema),
  invoices: z.array(invoiceSchema),
  transports: z.array(transportSchema),
});
export type SearchResults = z.infer<typeof searchResultsSchema>;

/** What Unicode does not write as a plain letter and an accent. */
const SPELLED_OUT: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ĳ: 'ij',
  ĸ: 'q',
  ŀ: 'l',
  ł: 'l',
  ŉ: "'n",
  ŋ: 'n',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  ſ: 's',
  ŧ: 't',
  þ: 'th',
  '’': "'",
};

/** The database's `fold`, for searching with no connection: no case, accents, spaces, dashes or full stops. */
export function fold(words: string): string {
  return words
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f\u2010-\u2015\s.-]/g, '')
    .replace(/[^ -~]/g, (letter) => SPELLED_OUT[letter] ?? letter);
}

/**
 * What a search looks for: a record must hold each of these, in any order. A lone character joins the word next to
 * it, as in "Mazda 3" or "AB 123 C", because nearly every VIN would hold it.
 */
export function searchWords(phrase: string): string[] {
  const isLone = (word: string): boolean => fold(word).length === 1;
  const words: string[] = [];
  for (const word of phrase.split(/\s+/).filter((each) => fold(each) !== '')) {
    const last = words.at(-1);
    if (last && (isLone(word) || isLone(last))) words[words.length - 1] = last + word;
    else words.push(word);
  }
  return words;
}
