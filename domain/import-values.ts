import type { MileageUnit } from './import';

const KM_PER_MILE = 1.609344;
const LONGEST_VALUE = 60;

export const CURRENCY_CODES =
  'eur euro euros usd cad aud nzd gbp chf fr sfr pln zł czk huf sek nok dkk kr'.split(' ');
const CURRENCY = `(?:(?:us|ca?|au?|nz)?\\p{Sc}|(?:${CURRENCY_CODES.join('|')})\\.?)`;
const CURRENCY_AT_AN_END = new RegExp(`^${CURRENCY} ?|(?: ?${CURRENCY}){1,2}$`, 'giu');

export function unitNamed(word: string): MileageUnit | undefined {
  if (/^(kms?|kilomet(er|re)s?)$/i.test(word)) return 'km';
  return /^(mi|miles?|mijl|meilen|milles)$/i.test(word) ? 'miles' : undefined;
}

/** The whole part and the fraction, in each way that they are written. The first that fits counts. */
const NUMBER_FORMS = [
  /^([1-9]\d{0,2}(?:,\d{2})*(?:,\d{3})+)(?:\.(\d+))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d+))?$/,
  /^([1-9]\d{0,2}(?:[ ']\d{3})+)(?:[.,](\d+))?$/,
  /^(\d+)(?:[.,](\d*))?$/,
];

/** A written number as a plain decimal. Three digits after a mark are thousands. */
function plainNumber(written: string): string | undefined {
  const text = written.replace(/[’`´]/g, "'").replace(/[.,][-–—]{1,2}$/, '');
  const sign = /^[-−]/.test(text) ? '-' : '';
  const digits = text.replace(/^[-−+]/, '');
  const [, whole, fraction = ''] = NUMBER_FORMS.find((form) => form.test(digits))?.exec(digits) ?? [];
  if (whole === undefined) return undefined;
  const decimals = fraction.replace(/0+$/, '');
  return sign + whole.replace(/\D/g, '') + (decimals && `.${decimals}`);
}

/** Non-breaking and thin spaces, and full-width digits, as their plain forms. */
function tidy(cell: string): string {
  return cell.length > LONGEST_VALUE ? '' : cell.normalize('NFKC').replace(/\s+/g, ' ');
}

export function readPrice(cell: string): string | undefined {
  return plainNumber(tidy(cell).replace(CURRENCY_AT_AN_END, ''));
}

/** Whole kilometres. A unit in the cell wins over the column's unit. */
export function readMileage(cell: string, columnUnit: MileageUnit): number | undefined {
  const [, written = '', word] = /^(.*?)(?: ?([a-z]+)\.?)?$/i.exec(tidy(cell)) ?? [];
  const unit = word === undefined ? columnUnit : unitNamed(word);
  const amount = plainNumber(written);
  if (unit === undefined || amount === undefined) return undefined;
  return Math.round(Number(amount) * (unit === 'miles' ? KM_PER_MILE : 1));
}

/** A year, or a date in any order that spells its year out. */
export function readYear(cell: string): number | undefined {
  const text = tidy(cell);
  const compactDate = /^((?:19|20)\d\d)(?:0[1-9]|1[0-2])(?:[0-3]\d)?$/.exec(text);
  if (compactDate) return Number(compactDate[1]);
  const years = text.replace(/[T ]\d\d?:\d\d.*/, '').match(/(?<!\d)(?:18|19|20|21)\d\d(?!\d)/g) ?? [];
  if (years.length === 1 && !text.startsWith('-')) return Number(years[0]);
  const number = plainNumber(text);
  return number !== undefined && /^\d{4}$/.test(number) ? Number(number) : undefined;
}
