import { excerpt, type ImportField, type MileageUnit } from './import';
import { currencyIn, isSameCurrency } from './import-currency';
import { foldName, unitOfHeader } from './import-headers';
import { decimalMarkOf, doubtfulMarkOf, readMileage, readPrice, readYear } from './import-values';
import { VEHICLE_STATUSES } from './vehicle';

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

export interface ImportSettings extends ImportChoices {
  currency: string;
  /** The admin's choice, in place of what the header says. */
  mileage_unit?: MileageUnit;
}

/** One column of a file. */
export interface Source {
  /** Its header, and what a row of units says below it. */
  label: string;
  /** One for each row. */
  cells: string[];
}

export type Reading = { value: string | number } | { complaint: string };

export interface Reader {
  /** Takes a cell that is not empty. */
  read: (cell: string) => Reading;
  /** Why the column is left out unless the admin chooses it. */
  objection?: string;
  /** What is assumed when the column is read. */
  assumption?: string;
  unit?: MileageUnit;
}

const reading = (value: string | number | undefined, complaint: string): Reading =>
  value === undefined ? { complaint } : { value };

/** Finds an exact name, or else the only one that differs just in case, accents or punctuation. */
function nameReader(choices: readonly Named[], complaint: string): Reader {
  const idsBy = (keyOf: (name: string) => string): Map<string, string | undefined> => {
    const ids = new Map<string, string | undefined>();
    for (const { id, name } of choices) ids.set(keyOf(name), ids.has(keyOf(name)) ? undefined : id);
    return ids;
  };
  const exact = idsBy((name) => name);
  const folded = idsBy(foldName);
  return { read: (cell) => reading(exact.get(cell) ?? folded.get(foldName(cell)), complaint) };
}

const DATE = /^(\d{4}-\d\d-\d\d|(\d\d?[./-])?\d\d?[./-](19|20)\d\d$)/;

/** "Registration" is a plate in some files, and a date in others. */
function plateReader({ cells }: Source): Reader {
  const filled = cells.filter(Boolean);
  const holdsDates = 2 * filled.filter((cell) => DATE.test(cell)).length > filled.length;
  return { read: (value) => ({ value }), objection: holdsDates ? 'It holds dates, not plates' : undefined };
}

/** 826.446 is thousands, unless other cells show that the point stands before decimals. Then it could be either. */
function doubtFinder(cells: readonly string[]): (cell: string) => Reading | undefined {
  const decimalMarks = new Set(cells.flatMap((cell) => decimalMarkOf(cell) ?? []));
  return (cell) => {
    const mark = decimalMarks.size > 0 && doubtfulMarkOf(cell);
    if (!mark || !decimalMarks.has(mark)) return undefined;
    const meant = `Write it without “${mark}” for thousands, or with at most 2 decimals`;
    return { complaint: `is unclear, since other cells have decimals after “${mark}”. ${meant}` };
  };
}

function mileageReader({ label, cells }: Source, chosenUnit: MileageUnit | undefined): Reader {
  const statedUnit = chosenUnit ?? unitOfHeader(label);
  const unit = statedUnit ?? 'km';
  const doubtAbout = doubtFinder(cells);
  const isAssumed = !statedUnit && cells.some((cell) => /\d$/.test(cell));
  return {
    read: (cell) => doubtAbout(cell) ?? reading(readMileage(cell, unit), 'is not a distance such as 45000'),
    assumption: isAssumed ? 'No unit is given, so it is read as km' : undefined,
    unit,
  };
}

/** The currency that more than half of the cells name. */
function usualCurrency(cells: readonly string[]): string | undefined {
  const currencies = cells.filter(Boolean).map(currencyIn);
  return [...new Set(currencies)].find(
    (one) =>
      one && 2 * currencies.filter((other) => other && isSameCurrency(one, other)).length > currencies.length,
  );
}

function priceReader({ label, cells }: Source, ours: string, allPrices: readonly string[]): Reader {
  const theirs = usualCurrency(cells) ?? currencyIn(label) ?? ours;
  const doubtAbout = doubtFinder(allPrices);

  function read(cell: string): Reading {
    const currency = currencyIn(cell);
    if (currency && !isSameCurrency(currency, ours) && !isSameCurrency(currency, theirs))
      return { complaint: `is not in ${ours}` };
    return doubtAbout(cell) ?? reading(readPrice(cell), 'is not an amount such as 12500.50');
  }

  if (!isSameCurrency(theirs, ours)) {
    return {
      read,
      objection: `It is in ${theirs}, and your prices are in ${ours}`,
      assumption: `Amounts in ${theirs} are stored as ${ours}, without converting`,
    };
  }
  const doubtful = allPrices.some(decimalMarkOf)
    ? undefined
    : cells.find((cell) => doubtfulMarkOf(cell) && readPrice(cell));
  return { read, assumption: doubtful && `“${excerpt(doubtful)}” is read as ${readPrice(doubtful)}` };
}

/** `allPrices` are the cells of both price columns, which show together how the file writes an amount. */
export function readerFor(
  field: ImportField,
  source: Source,
  settings: ImportSettings,
  allPrices: readonly string[],
): Reader {
  switch (field) {
    case 'plate':
      return plateReader(source);
    case 'vin':
    case 'make':
    case 'model':
      return { read: (value) => ({ value }) };
    case 'year':
      return { read: (cell) => reading(readYear(cell), 'is not a year, or a date with a four-digit year') };
    case 'mileage_km':
      return mileageReader(source, settings.mileage_unit);
    case 'purchase_price':
    case 'sale_price':
      return priceReader(source, settings.currency, allPrices);
    case 'status':
      return nameReader(
        VEHICLE_STATUSES.map((status) => ({ id: status, name: status })),
        'is not a Yardline status',
      );
    case 'location_id':
      return nameReader(settings.location_id, 'does not name one of your locations');
    case 'stage_id':
      return nameReader(settings.stage_id, 'does not name one of your stages');
    case 'customer_org_id':
      return nameReader(settings.customer_org_id, 'does not name one of your customers');
  }
}
