import type { ExportEntity } from '@yardline/domain/export';
import type { Page, PageQuery } from '@yardline/domain/fields';
import {
  APPOINTMENT_COLUMNS,
  INSPECTION_COLUMNS,
  INVOICE_COLUMNS,
  ORDER_COLUMNS,
  QUOTE_COLUMNS,
  TRANSPORT_COLUMNS,
  VEHICLE_COLUMNS,
  type Columns,
  type Wording,
} from '../../csv/export-columns';
import { timeWriter } from '../../csv/times';
import type { Cell } from '../../csv/write';
import { decoded, type Listed } from '../../db/json-record';
import type { Tx } from '../../db/transaction';
import { listAppointments } from '../calendar/appointment';
import { listInspections } from '../handovers/inspection';
import { listInvoices } from '../orders/invoice';
import { listOrders } from '../orders/order';
import { demand } from '../accounts/permission';
import { listQuotes } from '../orders/quote';
import { listTransports } from '../transports/board';
import { listVehicles } from '../vehicles/vehicle';

/** Small enough that a page keeps other requests waiting for milliseconds only. */
const PAGE_ROWS = 100;

interface ExportPage {
  headers: string[];
  rows: Cell[][];
  next_cursor: string | null;
}

export interface Export {
  zone: string;
  readPage(tx: Tx, cursor?: string): Promise<ExportPage>;
}

type Source = (tx: Tx, wording: Wording, cursor?: string) => Promise<ExportPage>;

function source<Item>(
  list: (tx: Tx, query: PageQuery) => Promise<Page<Listed<Item>>>,
  columns: Columns<Item>,
): Source {
  const cells = Object.values(columns);
  return async (tx, wording, cursor) => {
    const { items, next_cursor } = await list(tx, { limit: PAGE_ROWS, cursor });
    const rows = items.map(decoded).map((item) => cells.map((cell) => cell(item, wording)));
    return { headers: Object.keys(columns), rows, next_cursor };
  };
}

const SOURCES: Record<ExportEntity, Source> = {
  vehicles: source(listVehicles, VEHICLE_COLUMNS),
  inspections: source(listInspections, INSPECTION_COLUMNS),
  transports: source(listTransports, TRANSPORT_COLUMNS),
  orders: source(listOrders, ORDER_COLUMNS),
  quotes: source(listQuotes, QUOTE_COLUMNS),
  invoices: source(listInvoices, INVOICE_COLUMNS),
  appointments: source(listAppointments, APPOINTMENT_COLUMNS),
};

/** Includes deleted locations and former partners, because old records still refer to them. */
async function namesById({ db }: Tx): Promise<Map<string | null, string>> {
  const named = await db
    .selectFrom('connection')
    .select(['org_b as id', 'name'])
    .where('org_b', 'is not', null)
    .unionAll(db.selectFrom('location').select(['id', 'name']))
    .unionAll(db.selectFrom('stage').select(['id', 'name']))
    .unionAll(db.selectFrom('app_user').select(['id', 'name']))
    .execute();
  return new Map(named.map(({ id, name }) => [id, name]));
}

/** Each page is then read in a transaction of its own, by someone who must still be an admin. */
export async function startExport(tx: Tx, entity: ExportEntity): Promise<Export> {
  const demandAdmin = (current: Tx): void => demand(current, 'administer', 'export');
  demandAdmin(tx);
  const zone = tx.actor.timezone;
  const names = await namesById(tx);
  const wording: Wording = {
    name: (id) => names.get(id),
    time: timeWriter(zone),
  };
  return {
    zone,
    readPage(pageTx, cursor) {
      demandAdmin(pageTx);
      return SOURCES[entity](pageTx, wording, cursor);
    },
  };
}
