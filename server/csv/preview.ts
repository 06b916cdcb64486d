import { columnLetter, type ImportOptions } from '@yardline/domain/import';
import type { ImportSettings } from '@yardline/domain/import-readers';
import { checkSheet, type CheckedSheet } from '@yardline/domain/import-rows';
import { invalid } from '../api-error';
import { readSheet } from './read';

interface SentSheet extends ImportOptions {
  bytes: Uint8Array;
  settings: ImportSettings;
}

export function previewSheet({ bytes, settings, columns, mileage_unit }: SentSheet): CheckedSheet {
  const file = readSheet(Buffer.from(bytes));
  const letters = file.headers.map((_, index) => columnLetter(index));
  const missing = [...(columns?.keys() ?? [])].find((letter) => !letters.includes(letter));
  if (missing) throw invalid('columns', `The file has no column ${missing}`);
  return checkSheet(file, { ...settings, mileage_unit }, columns);
}
