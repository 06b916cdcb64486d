import * as z from 'zod';
import {
  excerpt,
  fieldError,
  type ErrorRow,
  type ImportColumn,
  type ImportField,
  type MileageUnit,
} from './import';
import { foldName, matchColumns, unitOfHeader } from './import-columns';
import { readMileage, readPrice, readYear, unitNamed } from './import-values';
import { VEHICLE_STATUSES, vehicleInput, vinField } from './vehicle';

export interface SheetRow {
  /** As a spreadsheet numbers it. */
  row: number;
  cells: string[];
}

export interface Sheet {
  headers: string[];
  rows: SheetRow[];
}

interface Named {
  id: string;
  name: string;
}

/** What the importing organisation has, for the columns that name one of them. */
export interface ImportChoices {
  location_id: Named[];
  stage_id: Named[];
  customer_org_id: Named[];
}

const importedVehicle = vehicleInput
  .omit({ id: true })
  .extend({ status: z.enum(VEHICLE_STATUSES).optional() });
export type ValidRow = z.output<typeof importedVehicle> & { row: number };

export interface CheckedSheet {
  columns: ImportColumn[];
  mileage_unit: MileageUnit | null;
  valid_rows: ValidRow[];
  error_rows: ErrorRow[];
}

interface CellReader {
  /** Undefined when the cell cannot be read. */
  read: (cell: string) => string | number | undefined;
  complaint: string;
}

/** Finds an exact name, or else the only one that differs just in case, accents or punctuation. */
function nameReader(choices: readonly Named[], complaint: string): CellReader {
  const idsBy = (keyOf: (name: string) => string): Map<string, string | undefined> => {
    const ids = new Map<string, string | undefined>();
    for (const { id, name } of choices) ids.set(keyOf(name), ids.has(keyOf(name)) ? undefined : id);
    return ids;
  };
  const exact = idsBy((name) => name);
  const folded = idsBy(foldName);
  return { read: (cell) => exact.get(cell) ?? folded.get(foldName(cell)), complaint };
}

function cellReaders(choices: ImportChoices, unit: MileageUnit): Record<ImportField, CellReader> {
  const text = { read: (cell: string): string => cell, complaint: '' };
  const price = { read: readPrice, complaint: 'is not an amount such as 12500.50' };
  const statuses = VEHICLE_STATUSES.map((status) => ({ id: status, name: status }));
  return {
    vin: text,
    plate: text,
    make: text,
    model: text,
    year: { read: readYear, complaint: 'is not a year, or a date with a four-digit year' },
    mileage_km: { read: (cell) => readMileage(cell, unit), complaint: 'is not a distance such as 45000' },
    purchase_price: price,
    sale_price: price,
    location_id: nameReader(choices.location_id, 'does not name one of your locations'),
    status: nameReader(statuses, 'is not a Yardline status'),
    stage_id: nameReader(choices.stage_id, 'does not name one of your stages'),
    customer_org_id: nameReader(choices.customer_org_id, 'does not name one of your customers'),
  };
}

/** Other systems use these headers for other things, so such a column is read only if we know its values. */
const SHARED_HEADERS: readonly ImportField[] = ['status', 'stage_id', 'customer_org_id'];

function dropIfForeign(column: ImportColumn, cells: () => string[], reader: CellReader): ImportColumn {
  const foreign = cells().find((cell) => cell !== '' && reader.read(cell) === undefined);
  return foreign === undefined
    ? column
    : { ...column, field: null, note: `“${excerpt(foreign)}” ${reader.complaint}` };
}

/** A trailing separator on most lines is harmless; on one line it means that a value has been split in two. */
function usualWidth({ headers, rows }: Sheet): number {
  const widths = rows.map(({ cells }) => cells.length).sort((a, b) => a - b);
  return Math.max(headers.length, widths[Math.floor((widths.length - 1) / 2)] ?? 0);
}

/** The unit stands in the header, or in a row of units below it, which is then no vehicle. */
function withMileageUnit(
  { headers, rows }: Sheet,
  columns: readonly ImportColumn[],
): { rows: SheetRow[]; mileage_unit: MileageUnit | null } {
  const index = columns.findIndex(({ field }) => field === 'mileage_km');
  const header = headers[index];
  if (header === undefined) return { rows, mileage_unit: null };
  const below = rows[0]?.cells ?? [];
  const unitBelow = below.some((cell) => /\d/.test(cell))
    ? undefined
    : unitNamed(foldName(below[index] ?? ''));
  return unitBelow
    ? { rows: rows.slice(1), mileage_unit: unitBelow }
    : { rows, mileage_unit: unitOfHeader(header) };
}

/** Sorts a sheet's rows into vehicles and errors. The caller checks whether a VIN is already in the fleet. */
export function checkSheet(sheet: Sheet, choices: ImportChoices): CheckedSheet {
  const { headers } = sheet;
  const matched = matchColumns(headers, (index) => sheet.rows.every(({ cells }) => !cells[index]));
  const { rows, mileage_unit } = withMileageUnit(sheet, matched);
  const readers = cellReaders(choices, mileage_unit ?? 'km');
  const columns = matched.map((column, index) =>
    column.field && SHARED_HEADERS.includes(column.field)
      ? dropIfForeign(column, () => rows.map(({ cells }) => cells[index] ?? ''), readers[column.field])
      : column,
  );
  const used = columns.flatMap(({ field }, index) => (field ? [{ field, index }] : []));
  const vinIndex = columns.findIndex(({ field }) => field === 'vin');
  const width = usualWidth(sheet);

  const checked: CheckedSheet = { columns, mileage_unit, valid_rows: [], error_rows: [] };
  const firstRowOfVin = new Map<string, number>();
  for (const { row, cells } of rows) {
    const errors: string[] = [];
    const values: Partial<Record<ImportField, string | number>> = {};
    for (const { field, index } of used) {
      const cell = cells[index];
      if (!cell) continue;
      values[field] = readers[field].read(cell);
      if (values[field] === undefined)
        errors.push(fieldError(field, `“${excerpt(cell)}” ${readers[field].complaint}`));
    }

    const parsed = importedVehicle.safeParse(values);
    for (const { path, message } of parsed.error?.issues ?? [])
      errors.push(fieldError(path[0] as ImportField, message));

    const vin = parsed.data?.vin ?? vinField.safeParse(values.vin).data;
    if (vin !== undefined) {
      const firstRow = firstRowOfVin.get(vin);
      if (firstRow === undefined) firstRowOfVin.set(vin, row);
      else errors.push(fieldError('vin', `Already on row ${firstRow} of this file`));
    }

    if (cells.length > width || cells.slice(headers.length).some(Boolean)) {
      errors.unshift(
        `${cells.length} values under ${headers.length} headers. Put quotes around a value that holds the separator`,
      );
    }

    if (parsed.success && errors.length === 0) checked.valid_rows.push({ ...parsed.data, row });
    else checked.error_rows.push({ row, vin: excerpt(cells[vinIndex] ?? ''), errors });
  }
  return checked;
}
