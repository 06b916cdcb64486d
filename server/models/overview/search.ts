import type { Page, PageQuery } from '@yardline/domain/fields';
import { RESULTS_PER_TYPE, type SearchResults } from '@yardline/domain/search-results';
import { summariseTrip } from '@yardline/domain/trip';
import { decoded, type Listed } from '../../db/json-record';
import type { Tx } from '../../db/transaction';
import { listInvoices } from '../orders/invoice';
import { listOrders } from '../orders/order';
import { listQuotes } from '../orders/quote';
import { listTransports } from '../transports/board';
import { readTripCars } from '../transports/trip';
import { listVehicles } from '../vehicles/vehicle';

/** Asks each type's own list, so that a search shows exactly what the user would find there. */
export async function searchEverything(tx: Tx, q: string): Promise<SearchResults> {
  const firstMatches = async <Item>(
    list: (tx: Tx, query: PageQuery) => Promise<Page<Listed<Item>>>,
  ): Promise<Item[]> => (q ? (await list(tx, { q, limit: RESULTS_PER_TYPE })).items.map(decoded) : []);
  const transports = await firstMatches(listTransports);
  return {
    vehicles: await firstMatches(listVehicles),
    orders: await firstMatches(listOrders),
    quotes: await firstMatches(listQuotes),
    invoices: await firstMatches(listInvoices),
    transports,
    trips: (
      await readTripCars(
        tx,
        transports.flatMap(({ trip_id }) => trip_id ?? []),
      )
    ).map(summariseTrip),
  };
}
