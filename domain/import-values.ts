import Big from 'big.js';
import type { MileageUnit } from './import';
import { withoutCurrency } from './import-currency';

const KM_PER_MILE = 1.609344;
const LONGEST_VALUE = 60;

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

/** 1.8534E+04 has all its whole digits. 1.85E+04 may be the same number, cut short by a narrow column. */
function exponentNumber(written: string): string | undefined {
  const [, decimals, exponent] = /^\d[.,](\d+)E\+?(\d\d?)$/i.exec(written) ?? [];
  const isComplete = decimals !== undefined && decimals.length >= Number(exponent);
  return isComplete ? new Big(written.replace(',', '.').replace('+', '')).toFixed() : undefined;
}

/** A written number as a plain decimal. Three digits after a mark are thousands. */
function plainNumber(written: string): string | undefined {
  const text = written.replace(/[’`´]/g, "'").replace(/[.,][-–—]{1,2}$/, '');
  const sign = /^[-−]/.test(text) ? '-' : '';
  const digits = text.replace(/^[-−+]/, '');
  const [, whole, fraction = ''] = NUMBER_FORMS.find((form) => form.test(digits))?.exec(digits) ?? [];
  if (whole === undefined) return exponentNumber(text);
  const decimals = fraction.replace(/0+$/, '');
  return sign + whole.replace(/\D/g, '') + (decimals && `.${decimals}`);
}

const digitsAndMarks = (cell: string): string => /\d(?:.*\d)?/.exec(tidy(cell))?.[0] ?? '';

/** The mark of a number such as 826.446, which could stand before decimals or before thousands. */
export function doubtfulMarkOf(cell: string): string | undefined {
  return /^[1-9]\d{0,2}([.,])\d{3}$/.exec(digitsAndMarks(cell))?.[1];
}

/** The decimal mark of a number that leaves no doubt, such as 12500.50 or 1.250,00. */
export function decimalMarkOf(cell: string): string | undefined {
  if (!/[.,]/.test(cell) || doubtfulMarkOf(cell)) return undefined;
  const digits = digitsAndMarks(cell);
  const fraction = NUMBER_FORMS.find((form) => form.test(digits))?.exec(digits)?.[2];
  return fraction && digits.at(-fraction.length - 1);
}

/** Non-breaking and thin spaces, and full-width digits, as their plain forms. */
function tidy(cell: string): string {
  return cell.length > LONGEST_VALUE ? '' : cell.normalize('NFKC').replace(/\s+/g, ' ');
}

export function readPrice(cell: string): string | undefined {
  return plainNumber(withoutCurrency(tidy(cell)));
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
