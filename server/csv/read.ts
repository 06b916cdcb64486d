import { isUtf8 } from 'node:buffer';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { excerpt } from '@yardline/domain/import';
import { spellingOf } from '@yardline/domain/import-headers';
import type { Sheet, SheetRow } from '@yardline/domain/import-sheet';
import { LIMITS } from '@yardline/domain/limits';
import Papa from 'papaparse';
import { invalid, ApiError } from '../api-error';
import { readCell } from './cells';

const SEPARATORS = [',', ';', '\t', '|'];
const HEADER_WITHIN = { rows: 50, characters: 64 * 1024 };
/** As many rows as a spreadsheet has, empty ones included. */
const MOST_LINES = 1_048_576;
const MOST_COLUMNS = 1024;
const LONGEST_LINE = 256 * 1024;
/** The first bytes of .xlsx, .ods and .numbers files, and of .xls files. */
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];

function tooManyRows(): ApiError {
  const limit = LIMITS.importRows.toLocaleString('en');
  return new ApiError(
    'too_large',
    `An import takes at most ${limit} rows. Split the file and import each part`,
  );
}

interface Header extends SheetRow {
  separator: string;
}

/** The header is the early row, under whichever separator, that has a VIN column and names the most fields. */
function findHeader(text: string): Header {
  const start = text.slice(0, HEADER_WITHIN.characters);
  const candidates = SEPARATORS.flatMap((separator) =>
    Papa.parse<string[]>(start, {
      delimiter: separator,
      newline: '\n',
      preview: HEADER_WITHIN.rows,
    }).data.map((cells, index) => ({ separator, row: index + 1, cells: cells.map(readCell) })),
  );
  const [best] = candidates
    .map((header) => {
      const spellings = header.cells.slice(0, MOST_COLUMNS).flatMap((cell) => spellingOf(cell) ?? []);
      const fields = new Set(spellings.map(({ field }) => field));
      // A title such as "VIN list" only starts like a header.
      const exact = new Set(spellings.flatMap(({ field, isPartial }) => (isPartial ? [] : field))).size;
      return { header, fields, score: fields.size + exact };
    })
    .filter(({ fields }) => fields.has('vin'))
    .sort((a, b) => b.score - a.score || b.header.cells.length - a.header.cells.length);
  if (best) return best.header;
  const firstLine = excerpt(start.trim().split('\n', 1)[0] ?? '');
  throw invalid(
    'file',
    `No VIN column found. Name one column “VIN” in the header row. The file starts with “${firstLine}”`,
  );
}

/** The parser holds a whole line's cells at once, which for a 20 MB line is more memory than a server has to spare. */
function refuseOversizedLines(text: string): void {
  for (let start = 0, line = 1; start < text.length; line += 1) {
    const end = text.indexOf('\n', start) + 1 || text.length;
    if (end - start > LONGEST_LINE) throw invalid('file', `Line ${line} is too long to be a row of vehicles`);
    if (line > MOST_LINES) throw tooManyRows();
    start = end;
  }
}

function rowsBelow(header: Header, text: string): SheetRow[] {
  const rows: SheetRow[] = [];
  let row = 0;
  Papa.parse<string[]>(text, {
    delimiter: header.separator,
    newline: '\n',
    // Fast mode would split the whole file before the row limit could stop it.
    fastMode: false,
    step: ({ data, errors }) => {
      row += 1;
      if (errors.length > 0) {
        // From here on nobody can tell where a value ends, so no later row can be trusted.
        throw invalid(
          'file',
          `Row ${row} has a quotation mark that is not closed. Remove it, or save the file again as CSV`,
        );
      }
      if (data.length > MOST_COLUMNS)
        throw invalid('file', `Row ${row} has more than ${MOST_COLUMNS} columns`);
      if (row <= header.row) return;
      const cells = data.map((cell) => cell && readCell(cell));
      const repeatsHeader = header.cells.every((name, index) => name === cells[index]);
      if (repeatsHeader || !cells.some(Boolean)) return;
      if (rows.push({ row, cells }) > LIMITS.importRows) throw tooManyRows();
    },
  });
  return rows;
}

/** A CSV file's header and the rows below it that hold anything. */
export function readSheet(bytes: Buffer): Sheet {
  if (WORKBOOK_SIGNATURES.includes(bytes.toString('hex', 0, 4))) {
    throw invalid('file', 'This is an Excel workbook or another packed file. Save it as CSV and import that');
  }
  const decoded = legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
  if (decoded.trim() === '') throw invalid('file', 'The file is empty');
  // A spreadsheet obeys a first line of "sep=;" and neither shows nor numbers it.
  const text = decoded.replace(/\r\n?/g, '\n').replace(/^"?sep=.+\n/i, '');
  refuseOversizedLines(text);
  const header = findHeader(text);
  const rows = rowsBelow(header, text);
  if (rows.length === 0) throw invalid('file', 'The file has a header, but no vehicles below it');
  return { headers: header.cells, rows };
}
