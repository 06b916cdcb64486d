import Papa from 'papaparse';
import { guardCell } from './cells';

export type Cell = string | number | boolean | null | undefined;

/** Without it Excel reads UTF-8 as the system's code page. */
export const BYTE_ORDER_MARK = '\uFEFF';

/** Whole lines, so that the pieces of a stream can be joined. */
export function csvLines(rows: readonly (readonly Cell[])[]): string {
  if (rows.length === 0) return '';
  const guarded = rows.map((cells) =>
    cells.map((cell) => (typeof cell === 'string' ? guardCell(cell) : cell)),
  );
  // Where the list separator is ";" or a tab, a spreadsheet would start a new cell, and so a formula, there.
  const quotes = (cell: unknown): boolean => typeof cell === 'string' && /[;\t]/.test(cell);
  return `${Papa.unparse(guarded, { quotes })}\r\n`;
}
