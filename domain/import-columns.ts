import { columnLetter, excerpt, IMPORT_FIELD_LABELS } from './import';
import type { ImportColumn, ImportField, ImportOptions } from './import';
import { isBarePrice, spellingOf, type Spelling } from './import-headers';
import { readerFor, type ImportSettings, type Reader } from './import-readers';
import { isPrice, sourceOf, withoutRowOfUnits, type Sheet, type SheetRow } from './import-sheet';

/** A column that fills a field. */
export interface UsedColumn extends Reader {
  field: ImportField;
  index: number;
  cells: string[];
}

export interface MatchedSheet {
  rows: SheetRow[];
  columns: ImportColumn[];
  used: UsedColumn[];
}

type Claim = Spelling & { index: number };

/** Other systems use these headers for other things. */
const SHARED_HEADERS: readonly ImportField[] = ['status', 'stage_id', 'customer_org_id'];
/** Trying a column reads all its cells, and a file may have a thousand columns with one name. */
const MOST_TRIES = 24;

/** The complaint about the first cell that cannot be read, if most cells cannot. */
function mostlyUnreadable({ cells, read }: UsedColumn): string | undefined {
  const filled = cells.filter(Boolean);
  const complaints = filled.flatMap((cell) => {
    const reading = read(cell);
    return 'complaint' in reading ? `“${excerpt(cell)}” ${reading.complaint}` : [];
  });
  return 2 * complaints.length > filled.length ? complaints[0] : undefined;
}

/** Gives each field the best column that it can read, and says why a better one was passed over. */
function settleClaims(
  claims: readonly Claim[],
  open: (index: number, field: ImportField) => UsedColumn,
): { winners: UsedColumn[]; objections: Map<number, string> } {
  const winners = new Map<ImportField, UsedColumn>();
  const objections = new Map<number, string>();
  let tries = 0;
  for (const { field, index, isPartial } of claims) {
    if (winners.has(field) || tries++ >= MOST_TRIES) continue;
    const column = open(index, field);
    const mustProve = isPartial || SHARED_HEADERS.includes(field);
    const objection = column.objection ?? (mustProve ? mostlyUnreadable(column) : undefined);
    if (objection) objections.set(index, objection);
    else winners.set(field, column);
  }
  return { winners: [...winners.values()].sort((a, b) => a.index - b.index), objections };
}

/** Decides which column fills which field: as the admin chose, or else by the headers. */
export function matchColumns(
  file: Sheet,
  settings: ImportSettings,
  chosen: ImportOptions['columns'],
): MatchedSheet {
  const spellings = file.headers.map(spellingOf);
  const fields = spellings.map((spelling, index) => chosen?.get(columnLetter(index)) ?? spelling?.field);
  const sheet = withoutRowOfUnits(file, fields);
  const examples = fields.map((_, index) => sheet.rows.find(({ cells }) => cells[index])?.cells[index]);
  const priceColumns = fields.flatMap((field, index) => (isPrice(field) ? index : [])).slice(0, MOST_TRIES);
  const allPrices = sheet.rows.flatMap(({ cells }) => priceColumns.map((index) => cells[index] ?? ''));

  function open(index: number, field: ImportField): UsedColumn {
    const source = sourceOf(sheet, index, field);
    return { field, index, cells: source.cells, ...readerFor(field, source, settings, allPrices) };
  }

  // A whole name is better than the start of one, and a column with values better than an empty one.
  const weakness = ({ isPartial, index }: Claim): number => (isPartial ? 2 : 0) + (examples[index] ? 0 : 1);
  const claims = spellings
    .flatMap((spelling, index) => (spelling ? { ...spelling, index } : []))
    .sort((a, b) => weakness(a) - weakness(b) || a.rank - b.rank);
  const { winners, objections } = settleClaims(claims, open);
  const used = chosen
    ? fields.flatMap((field, index) => (field && chosen.has(columnLetter(index)) ? open(index, field) : []))
    : winners;

  function noteOn(header: string, index: number): string | undefined {
    const column = used.find((each) => each.index === index);
    if (column) {
      const isGuess = !chosen && spellings[index]?.isPartial;
      const guess = isGuess && `Taken for ${IMPORT_FIELD_LABELS[column.field]}, by the start of its name`;
      return [guess, column.assumption].filter(Boolean).join('. ') || undefined;
    }
    if (isBarePrice(header)) return 'Could be either the purchase price or the sale price';
    const rival = used.find(({ field }) => field === spellings[index]?.field);
    // Beside "Model", nobody expects "Model description" to be read.
    const isNoRival = !rival || (spellings[index]?.isPartial && !spellings[rival.index]?.isPartial);
    return (
      objections.get(index) ??
      (isNoRival ? undefined : `Column ${columnLetter(rival.index)} is used for this`)
    );
  }

  const columns = file.headers.map((header, index) => ({
    header: excerpt(header),
    field: used.find((column) => column.index === index)?.field ?? null,
    note: noteOn(header, index) ?? null,
    example: examples[index] && excerpt(examples[index]),
  }));
  return { rows: sheet.rows, columns, used };
}
