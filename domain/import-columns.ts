import { excerpt, type ImportColumn, type ImportField, type MileageUnit } from './import';
import { CURRENCY_CODES, unitNamed } from './import-values';

/** English, Dutch, German and French. Of two columns for one field, the earlier spelling wins. */
const SPELLINGS: Record<ImportField, string> = {
  vin: `vin, vin number, vin no, vin nr, vin code, vehicle vin, vehicle identification number, chassis number,
    chassis no, chassis nr, chassisnummer, vin nummer, voertuigidentificatienummer, fahrgestellnummer,
    fahrgestellnr, fahrzeugidentifikationsnummer, fahrzeugidentifizierungsnummer, fin, numéro de châssis,
    n° de châssis, n° châssis, numéro vin, n° vin, niv, numéro de série, n° de série, chassis`,
  plate: `plate, licence plate, license plate, number plate, plate number, licence plate number,
    license plate number, registration number, registration plate, reg no, vrm, kenteken, nummerplaat,
    kennzeichen, amtliches kennzeichen, kfz kennzeichen, kontrollschild, immatriculation, plaque,
    plaque d'immatriculation, immat, registration, reg`,
  make: 'make, vehicle make, brand, manufacturer, merk, marke, hersteller, fabrikat, marque, constructeur',
  model: 'model, vehicle model, model name, handelsbenaming, modell, modèle',
  year: `year, model year, vehicle year, build year, year of manufacture, bouwjaar, jaar, modeljaar, baujahr,
    jahr, modelljahr, jahrgang, année, année modèle, millésime, first registration, first registered,
    registration date, datum eerste toelating, eerste toelating, erstzulassung, ez, mise en circulation,
    date de mise en circulation`,
  mileage_km: `mileage, odometer, odometer reading, odo, kilometerstand, km stand, tellerstand, laufleistung,
    tachostand, kilométrage, compteur, odomètre, km, kms, kilometres, kilometers, kilometer, miles, mi`,
  location_id: `location, location name, yard, site, branch, locatie, vestiging, standplaats, standort, filiale,
    emplacement, lieu`,
  purchase_price: `purchase price, buying price, buy price, cost price, purchase cost, inkoopprijs, aankoopprijs,
    aanschafprijs, einkaufspreis, ankaufspreis, ek preis, prix d'achat, prix achat`,
  sale_price: `sale price, sales price, selling price, sell price, asking price, retail price, verkoopprijs,
    vraagprijs, verkaufspreis, vk preis, prix de vente, prix vente`,
  status: 'status, statut',
  stage_id: 'stage, pipeline stage, fase, phase, étape',
  customer_org_id: 'customer, klant, kunde, client',
};

const BARE_PRICE = new Set(['price', 'prijs', 'preis', 'prix']);

function wordsOf(text: string): string[] {
  const unaccented = text.slice(0, 200).normalize('NFKD').replace(/\p{M}/gu, '');
  return unaccented.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** What is left of a name without its case, accents, spaces and punctuation. */
export function foldName(text: string): string {
  return wordsOf(text).join('');
}

interface Spelling {
  field: ImportField;
  rank: number;
}

const BY_SPELLING = new Map<string, Spelling>(
  (Object.keys(SPELLINGS) as ImportField[]).flatMap((field) =>
    SPELLINGS[field].split(',').map((spelling, rank) => [foldName(spelling), { field, rank }] as const),
  ),
);

/** "Mileage (in km)" and "Einkaufspreis CHF" without their unit. */
function withoutUnit(header: string): string {
  const isUnit = (word: string): boolean =>
    word === 'in' || word === 'en' || CURRENCY_CODES.includes(word) || unitNamed(word) !== undefined;
  return wordsOf(header)
    .filter((word) => !isUnit(word))
    .join('');
}

function spellingOf(header: string): Spelling | undefined {
  const folded = foldName(header);
  // "MileageMiles" has no gap before its unit.
  const spaced = header.slice(0, 200).replace(/([a-z])([A-Z])/g, '$1 $2');
  return (
    BY_SPELLING.get(folded) ?? BY_SPELLING.get(withoutUnit(spaced)) ?? BY_SPELLING.get(withoutUnit(header))
  );
}

export function fieldOfHeader(header: string): ImportField | undefined {
  return spellingOf(header)?.field;
}

export function unitOfHeader(header: string): MileageUnit {
  const words = wordsOf(header.replace(/([a-z])([A-Z])/g, '$1 $2'));
  return [...words, foldName(header)].some((word) => unitNamed(word) === 'miles') ? 'miles' : 'km';
}

/** Gives each field at most one column. A column with values is preferred to an empty one. */
export function matchColumns(
  headers: readonly string[],
  isEmpty: (index: number) => boolean,
): ImportColumn[] {
  const spellings = headers.map(spellingOf);
  const winners = new Map<ImportField, number>();
  const claims = spellings
    .flatMap((spelling, index) => (spelling ? [{ ...spelling, index, empty: isEmpty(index) }] : []))
    .sort((a, b) => Number(a.empty) - Number(b.empty) || a.rank - b.rank);
  for (const { field, index } of claims) if (!winners.has(field)) winners.set(field, index);

  return headers.map((text, index) => {
    const header = excerpt(text);
    const field = spellings[index]?.field;
    if (!field) {
      const isPrice = BARE_PRICE.has(withoutUnit(text));
      const note = isPrice ? 'Could be either price. Name it “Purchase price” or “Sale price”' : null;
      return { header, field: null, note };
    }
    const winner = winners.get(field) ?? index;
    if (winner === index) return { header, field, note: null };
    return { header, field: null, note: `Column ${columnLetter(winner)} is used for this` };
  });
}

/** A column as a spreadsheet names it: A, B, … AA. */
function columnLetter(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : columnLetter(Math.floor(index / 26) - 1) + letter;
}
