import { pastedEntries } from '@yardline/domain/booking-choice';
import type { Bookable, BookableQuery, Bookables, LookupInput } from '@yardline/domain/booking-choice';
import { LIMITS } from '@yardline/domain/limits';
import { fold } from '@yardline/domain/search';
import { correctedVin } from '@yardline/domain/vin';
import { sql, type SelectQueryBuilder } from 'kysely';
import { found, invalid } from '../../api-error';
import { isAnyOf, isoMoment } from '../../db/expressions';
import { ownRecords } from '../../db/own-records';
import { searchCondition } from '../../db/search';
import type { DB } from '../../db/tables';
import type { Tx } from '../../db/transaction';
import { demand } from '../accounts/permission';

const MOST = LIMITS.pageItems;
const PICKER_ROWS = 50;

const OPEN_TRANSPORTS = sql<Bookable['open_transports']>`to_json(array(
  select json_build_object('id', id, 'number', number, 'type', type, 'to_location_id', to_location_id,
    'window_start', ${isoMoment('window_start')}, 'window_end', ${isoMoment('window_end')})
  from transport where vehicle_id = vehicle.id and is_open order by window_start))`;

const IS_BOOKED = sql<boolean>`exists (select from transport where vehicle_id = vehicle.id and is_open offset 0)`;

function bookables(tx: Tx): SelectQueryBuilder<DB, 'vehicle', Bookable> {
  demand(tx, 'requestTransports', 'request transports');
  return tx.db
    .selectFrom('vehicle')
    .select([
      'id',
      'plate',
      'vin',
      'make',
      'model',
      'status',
      'location_id',
      OPEN_TRANSPORTS.as('open_transports'),
    ])
    .where(ownRecords(tx.actor, 'vehicle'))
    .where('deleted_at', 'is', null);
}

export async function listBookable(tx: Tx, { q, location_id }: BookableQuery): Promise<Bookables> {
  let matching = bookables(tx).orderBy('created_at', 'desc').orderBy('id', 'desc');
  if (location_id) matching = matching.where('location_id', '=', location_id);
  if (q) matching = matching.where(await searchCondition(tx, 'vehicle', q));
  const free = await matching
    .where(sql<boolean>`not ${IS_BOOKED}`)
    .limit(sql.lit(PICKER_ROWS + 1))
    .execute();
  const booked =
    free.length > PICKER_ROWS
      ? []
      : await matching
          .where(IS_BOOKED)
          .limit(sql.lit(PICKER_ROWS + 1))
          .execute();
  const all = [...free, ...booked];
  return {
    items: all.slice(0, PICKER_ROWS),
    not_found: [],
    ambiguous: [],
    truncated: all.length > PICKER_ROWS,
  };
}

const wordsOf = (entry: string): string[] => entry.split(/\s+/).filter((word) => fold(word) !== '');

/** An entry is tried whole, as a plate with spaces, and then word by word. */
async function findPasted(tx: Tx, text: string): Promise<Omit<Bookables, 'truncated'>> {
  const entries = pastedEntries(text);
  const keys = [...new Set(entries.flatMap((entry) => [entry, ...wordsOf(entry)]).map(fold))];
  if (entries.length > MOST || keys.length > 5 * MOST)
    throw invalid('text', `Paste at most ${MOST} VINs or plates`);
  const vins = keys.flatMap((key) => correctedVin(key) ?? []);
  const cars = await bookables(tx)
    .where((eb) => eb.or([isAnyOf('vin', vins), isAnyOf('plate_key', keys)]))
    .execute();
  const plateKeys = cars.map(({ plate }) => fold(plate ?? ''));
  function named(name: string): Bookable[] {
    const [vin, key] = [correctedVin(name), fold(name)];
    return cars.filter((car, index) => car.vin === vin || plateKeys[index] === key);
  }
  const names = entries.flatMap((entry) => {
    const words = wordsOf(entry);
    return named(entry).length === 0 && words.some((word) => named(word).length > 0) ? words : [entry];
  });
  return {
    items: names.map(named).flatMap((matches) => (matches.length === 1 ? matches : [])),
    not_found: names.filter((name) => named(name).length === 0),
    ambiguous: names.filter((name) => named(name).length > 1),
  };
}

/** In the order that they were asked for. */
export async function lookUpVehicles(
  tx: Tx,
  { vehicle_ids = [], import_id, text = '' }: LookupInput,
): Promise<Bookables> {
  const query = bookables(tx);
  const importJob = tx.db.selectFrom('import_job').select('vehicle_ids');
  const imported = import_id
    ? found(await importJob.where('id', '=', import_id).executeTakeFirst(), 'Import').vehicle_ids
    : [];
  const ids = [...vehicle_ids, ...imported];
  const cars = await query.where(isAnyOf('id', ids.slice(0, MOST))).execute();
  const pasted = await findPasted(tx, text);
  const all = [...ids.slice(0, MOST).flatMap((id) => cars.filter((car) => car.id === id)), ...pasted.items];
  const items = [...new Map(all.map((car) => [car.id, car])).values()];
  return { ...pasted, items: items.slice(0, MOST), truncated: ids.length > MOST || items.length > MOST };
}
