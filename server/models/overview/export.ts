import type { ExportEntity } from '@yardline/domain/export';
import type { Page, PageQuery } from '@yardline/domain/fields';
import type { Transport } from '@yardline/domain/transport';
import { sql } from 'kysely';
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
import { isAnyOf } from '../../db/expressions';
import { decoded, type Listed } from '../../db/json-record';
import { ownRecords } from '../../db/own-records';
import type { Tx } from '../../db/transaction';
import { readAppointments } from '../calendar/appointment';
import { listInspections } from '../handovers/inspection';
import { listInvoices } from '../orders/invoice';
import { listOrders } from '../orders/order';
import { demand } from '../accounts/permission';
import { listQuotes } from '../orders/quote';
import { asAnswer, liveTransports, withFacts } from '../transports/read';
import { listVehicles } from '../vehicles/vehicle';

/** Small enough that a page keeps other requests waiting for milliseconds only. */
const PAGE_ROWS = 100;

interface Records<Item> {
  items: Listed<Item>[];
  /** Reads the following page, if there is one. */
  next?: ReadRecords<Item>;
}
type ReadRecords<Item> = (tx: Tx) => Promise<Records<Item>>;

interface ExportPage {
  rows: Cell[][];
  next?: (tx: Tx) => Promise<ExportPage>;
}

interface Source {
  headers: string[];
  read(tx: Tx, wording: Wording): Promise<ExportPage>;
}

/** For a list in which no record ever changes its place. */
function byCursor<Item>(
  list: (tx: Tx, query: PageQuery) => Promise<Page<Listed<Item>>>,
  cursor?: string,
): ReadRecords<Item> {
  return async (tx) => {
    const { items, next_cursor } = await list(tx, { limit: PAGE_ROWS, cursor });
    return { items, next: next_cursor ? byCursor(list, next_cursor) : undefined };
  };
}

/** A record that is moved in time could pass a cursor, and be missed or repeated. So all ids are read first. */
function byIds<Item extends { id: string }>(
  table: 'transport' | 'appointment',
  order: string,
  read: (tx: Tx, ids: string[]) => Promise<Item[]>,
): ReadRecords<Item> {
  function from(ids: string[], start: number): ReadRecords<Item> {
    const end = start + PAGE_ROWS;
    return async (tx) => {
      const wanted = ids.slice(start, end);
      const byId = new Map((await read(tx, wanted)).map((item) => [item.id, item]));
      return {
        items: wanted.flatMap((id) => byId.get(id) ?? []),
        next: end < ids.length ? from(ids, end) : undefined,
      };
    };
  }
  return async (tx) => {
    const all = sql<string[]>`to_json(array(
      select id from ${sql.table(table)} where ${ownRecords(tx.actor, table)} and deleted_at is null
      order by ${sql.raw(order)}))`;
    const { ids } = await tx.db.selectNoFrom(all.as('ids')).executeTakeFirstOrThrow();
    return from(ids, 0)(tx);
  };
}

const demandAdmin = (tx: Tx): void => demand(tx, 'administer', 'export');

function source<Item>(first: ReadRecords<Item>, columns: Columns<Item>): Source {
  const cells = Object.values(columns);
  async function readPage(tx: Tx, wording: Wording, read: ReadRecords<Item>): Promise<ExportPage> {
    demandAdmin(tx);
    const { items, next } = await read(tx);
    const rows = items.map(decoded).map((item) => cells.map((cell) => cell(item, wording)));
    return { rows, next: next && ((later) => readPage(later, wording, next)) };
  }
  return { headers: Object.keys(columns), read: (tx, wording) => readPage(tx, wording, first) };
}

async function readTransports(tx: Tx, ids: string[]): Promise<Transport[]> {
  const rows = await withFacts(liveTransports(tx).where(isAnyOf('transport.id', ids))).execute();
  return rows.map((row) => decoded(asAnswer(tx, row)));
}

const SOURCES: Record<ExportEntity, Source> = {
  vehicles: source(byCursor(listVehicles), VEHICLE_COLUMNS),
  inspections: source(byCursor(listInspections), INSPECTION_COLUMNS),
  transports: source(byIds('transport', 'window_start desc, id desc', readTransports), TRANSPORT_COLUMNS),
  orders: source(byCursor(listOrders), ORDER_COLUMNS),
  quotes: source(byCursor(listQuotes), QUOTE_COLUMNS),
  invoices: source(byCursor(listInvoices), INVOICE_COLUMNS),
  appointments: source(byIds('appointment', 'start, id', readAppointments), APPOINTMENT_COLUMNS),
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

/** Each later page is read in a transaction of its own, by someone who must still be an admin. */
export async function startExport(
  tx: Tx,
  entity: ExportEntity,
): Promise<{ zone: string; headers: string[]; first: ExportPage }> {
  demandAdmin(tx);
  const zone = tx.actor.timezone;
  const names = await namesById(tx);
  const { headers, read } = SOURCES[entity];
  return { zone, headers, first: await read(tx, { name: (id) => names.get(id), time: timeWriter(zone) }) };
}
