import * as z from 'zod';
import { excerpt, fieldError } from './import';
import type { ErrorRow, ImportColumn, ImportField, ImportOptions, MileageUnit } from './import';
import { matchColumns } from './import-columns';
import type { ImportSettings } from './import-readers';
import type { Sheet } from './import-sheet';
import { VEHICLE_STATUSES, vehicleInput, vinField } from './vehicle';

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

/** A trailing separator on most lines is harmless; on one line it means that a value has been split in two. */
function usualWidth({ headers, rows }: Sheet): number {
  const widths = rows.map(({ cells }) => cells.length).sort((a, b) => a - b);
  return Math.max(headers.length, widths[Math.floor((widths.length - 1) / 2)] ?? 0);
}

/** Sorts a sheet's rows into vehicles and errors. The caller checks whether a VIN is already in the fleet. */
export function checkSheet(
  sheet: Sheet,
  settings: ImportSettings,
  chosen?: ImportOptions['columns'],
): CheckedSheet {
  const { headers } = sheet;
  const { rows, columns, used } = matchColumns(sheet, settings, chosen);
  const mileage_unit = used.find(({ unit }) => unit)?.unit ?? null;
  const vinIndex = columns.findIndex(({ field }) => field === 'vin');
  const width = usualWidth(sheet);

  const checked: CheckedSheet = { columns, mileage_unit, valid_rows: [], error_rows: [] };
  const firstRowOfVin = new Map<string, number>();
  for (const [place, { row, cells }] of rows.entries()) {
    const errors: string[] = [];
    const values: Partial<Record<ImportField, string | number>> = {};
    for (const column of used) {
      const cell = column.cells[place];
      if (!cell) continue;
      const reading = column.read(cell);
      if ('value' in reading) values[column.field] = reading.value;
      else errors.push(fieldError(column.field, `“${excerpt(cell)}” ${reading.complaint}`));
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
