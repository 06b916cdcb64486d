import type { ImportField, MileageUnit } from './import';
import { isCurrencyWord } from './import-currency';
import { unitNamed } from './import-values';

/** English, Dutch, German and French. Of two columns for one field, the earlier spelling wins. */
const SPELLINGS: Record<ImportField, string> = {
  vin: `vin, vin number, vin no, vin nr, vin code, vehicle vin, vehicle identification number, chassis number,
    chassis no, chassis nr, chassisnummer, vin nummer, voertuigidentificatienummer, fahrgestellnummer,
    fahrgestellnr, fahrzeugidentifikationsnummer, fahrzeugidentifizierungsnummer, fin, numéro de châssis,
    n° de châssis, n° châssis, numéro vin, n° vin, niv, numéro de série, n° de série, chassis`,
  plate: `plate, licence plate, license plate, number plate, plate number, licence plate number,
    license plate number, registration number, registration plate, reg no, reg number, vrm, kenteken, nummerplaat,
    kennzeichen, amtliches kennzeichen, kfz kennzeichen, kontrollschild, immatriculation, plaque,
    plaque d'immatriculation, immat, registration, reg`,
  make: 'make, vehicle make, brand, manufacturer, merk, marke, hersteller, fabrikat, marque, constructeur',
  model: 'model, vehicle model, model name, handelsbenaming, modell, modèle',
  year: `year, model year, vehicle year, build year, year of manufacture, bouwjaar, jaar, modeljaar, baujahr,
    jahr, modelljahr, jahrgang, année, année modèle, millésime, first registration, first registered,
    registration date, registration year, reg date, reg year,
    datum eerste toelating, eerste toelating, erstzulassung, ez, mise en circulation,
    date de mise en circulation`,
  mileage_km: `mileage, odometer, odometer reading, odo, current mileage, kilometerstand, km stand, tellerstand, laufleistung,
    tachostand, kilométrage, compteur, odomètre, km, kms, kilometres, kilometers, kilometer, miles, mi`,
  location_id: `location, location name, current location, yard, site, branch, locatie, vestiging, standplaats, standort, filiale,
    emplacement, lieu`,
  purchase_price: `purchase price, buying price, buy price, cost price, purchase cost, inkoopprijs, aankoopprijs,
    aanschafprijs, einkaufspreis, ankaufspreis, ek preis, prix d'achat, prix achat`,
  sale_price: `sale price, sales price, selling price, sell price, asking price, retail price, verkoopprijs,
    vraagprijs, verkaufspreis, vk preis, prix de vente, prix vente`,
  status: 'status, vehicle status, current status, statut',
  stage_id: 'stage, pipeline stage, fase, phase, étape',
  customer_org_id: 'customer, klant, kunde, client',
};

const wordSet = (words: string): Set<string> => new Set(words.split(/\s+/));

const BARE_PRICE = wordSet('price prijs preis prix');
const CURRENCY_HEADER = wordSet('currency ccy valuta munteenheid wahrung devise');
const UNIT_HEADER = wordSet('unit units uom eenheid einheit unite');

/** After a known name these make it another thing, as in "Registration expiry" or "Miles per gallon". */
const OTHER_MEANING = wordSet(`id code type date datum expiry expires expiration due renewal until end sold
  state country land pays colour color fee tax status source notes email phone per pro par h l range limit
  allowance service last next previous old k tkm thousands 000 000s 1000 1000s x1000 cents
  year month price warranty new document documents papers certificate keeper owner holder
  margin discount commission deposit rate city region`);

/** "Purchase price VAT" is the tax, and "Purchase price excl. VAT" the price. */
const TAX = wordSet('vat btw mwst ust tva');
const isBareTax = (rest: string[]): boolean =>
  TAX.has(rest[0] ?? '') && rest.slice(1).every((word) => word === 'amount' || isCurrencyWord(word));

function wordsOf(text: string): string[] {
  const unaccented = text.slice(0, 200).normalize('NFKD').replace(/\p{M}/gu, '');
  return unaccented.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** What is left of a name without its case, accents, spaces and punctuation. */
export function foldName(text: string): string {
  return wordsOf(text).join('');
}

export interface Spelling {
  field: ImportField;
  rank: number;
  /** The header only starts with this spelling. */
  isPartial?: boolean;
}

const BY_SPELLING = new Map<string, Spelling>(
  (Object.keys(SPELLINGS) as ImportField[]).flatMap((field) =>
    SPELLINGS[field].split(',').map((spelling, rank) => [foldName(spelling), { field, rank }] as const),
  ),
);

/** "MileageMiles" has no gap before its unit. */
const withGaps = (header: string): string => header.slice(0, 200).replace(/([a-z])([A-Z])/g, '$1 $2');

/** "Mileage (in km)" and "Einkaufspreis CHF" without their unit. */
function withoutUnit(header: string): string {
  const isUnit = (word: string): boolean =>
    word === 'in' || word === 'en' || isCurrencyWord(word) || unitNamed(word) !== undefined;
  return wordsOf(header)
    .filter((word) => !isUnit(word))
    .join('');
}

const hasWordOf = (words: Set<string>, header: string): boolean =>
  wordsOf(withGaps(header)).some((word) => words.has(word));
export const namesCurrencies = (header: string): boolean => hasWordOf(CURRENCY_HEADER, header);
export const namesUnits = (header: string): boolean => hasWordOf(UNIT_HEADER, header);
export const isBarePrice = (header: string): boolean => BARE_PRICE.has(withoutUnit(header));

/** The longest known name that the header starts with, in whole words. */
function partialSpellingOf(header: string): Spelling | undefined {
  const words = wordsOf(withGaps(header));
  for (let length = words.length - 1; length > 0; length--) {
    const spelling = BY_SPELLING.get(words.slice(0, length).join(''));
    if (!spelling) continue;
    const rest = words.slice(length);
    const isOther = isBareTax(rest) || rest.some((word) => OTHER_MEANING.has(word));
    return isOther || namesCurrencies(header) || namesUnits(header)
      ? undefined
      : { ...spelling, isPartial: true };
  }
  return undefined;
}

export function spellingOf(header: string): Spelling | undefined {
  return (
    BY_SPELLING.get(foldName(header)) ??
    BY_SPELLING.get(withoutUnit(withGaps(header))) ??
    BY_SPELLING.get(withoutUnit(header)) ??
    partialSpellingOf(header)
  );
}

/** Undefined when the header does not say. */
export function unitOfHeader(header: string): MileageUnit | undefined {
  const units = wordsOf(withGaps(header)).map(unitNamed);
  if (units.includes('miles')) return 'miles';
  return units.includes('km') || foldName(header).includes('kilomet') ? 'km' : undefined;
}
