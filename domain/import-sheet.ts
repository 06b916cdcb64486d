import type { ImportField } from './import';
import { currencyIn } from './import-currency';
import { namesCurrencies, namesUnits, unitOfHeader } from './import-headers';
import type { Source } from './import-readers';

export interface SheetRow {
  /** As a spreadsheet numbers it. */
  row: number;
  cells: string[];
}

export interface Sheet {
  headers: string[];
  rows: SheetRow[];
}

/** A unit or currency can stand in the cell, in a column of its own, in a row of units or in the header. */
interface Measure {
  foundIn: (text: string) => string | undefined;
  isHeader: (header: string) => boolean;
}

const CURRENCY: Measure = { foundIn: currencyIn, isHeader: namesCurrencies };
const MEASURES: Partial<Record<ImportField, Measure>> = {
  mileage_km: { foundIn: unitOfHeader, isHeader: namesUnits },
  purchase_price: CURRENCY,
  sale_price: CURRENCY,
};

export const isPrice = (field: ImportField | undefined): boolean => !!field && MEASURES[field] === CURRENCY;

/** A row of units below the header is no vehicle. Its cells join the headers. */
export function withoutRowOfUnits(sheet: Sheet, fields: readonly (ImportField | undefined)[]): Sheet {
  const below = sheet.rows[0]?.cells ?? [];
  const isUnits =
    !below.some((cell) => /\d/.test(cell)) &&
    fields.some((field, index) => field && MEASURES[field]?.foundIn(below[index] ?? ''));
  if (!isUnits) return sheet;
  return {
    headers: sheet.headers.map((header, index) => `${header} ${below[index] ?? ''}`),
    rows: sheet.rows.slice(1),
  };
}

/** A column as `field` reads it. A bare number takes its unit or currency from the nearest column of them. */
export function sourceOf({ headers, rows }: Sheet, index: number, field: ImportField): Source {
  const measure = MEASURES[field];
  const [beside] = headers
    .flatMap((header, other) => (other !== index && measure?.isHeader(header) ? other : []))
    .filter((other) => rows.some(({ cells }) => measure?.foundIn(cells[other] ?? '')))
    .sort((a, b) => Math.abs(a - index) - Math.abs(b - index) || b - a);
  const cells = rows.map(({ cells }) => {
    const cell = cells[index] ?? '';
    const unit =
      beside !== undefined && /^[^\p{L}\p{Sc}]+$/u.test(cell) && measure?.foundIn(cells[beside] ?? '');
    return unit ? `${cell} ${unit}` : cell;
  });
  return { label: headers[index] ?? '', cells };
}
