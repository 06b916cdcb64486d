import type { Handover, Proof, Transport, TransportDetail } from '@yardline/domain/transport';
import { actionsFor } from '@yardline/domain/transport-steps';
import { sql, type NotNull, type SelectQueryBuilder } from 'kysely';
import { finderById } from '../db/by-id';
import type { DB } from '../db/tables';
import type { Tx } from '../db/transaction';
import { found } from '../problem';
import { flagsColumn } from './transport-flags';

const STORED_COLUMNS = [
  'id',
  'number',
  'org_id',
  'vehicle_id',
  'vehicle',
  'type',
  'status',
  'from_address',
  'from_location_id',
  'from_location_name',
  'from_contact_name',
  'from_contact_phone',
  'to_address',
  'to_location_id',
  'to_location_name',
  'to_contact_name',
  'to_contact_phone',
  'window_start',
  'window_end',
  'notes',
  'carrier_org_id',
  'confirmed_at',
  'declined_at',
  'decline_reason',
  'driver_name',
  'driver_phone',
  'truck',
  'eta',
  'scheduled_at',
  'loaded_at',
  'delivered_at',
  'cancelled_at',
  'cancel_reason',
  'proven',
  'booked_by',
  'version',
  'created_at',
  'updated_at',
] as const;

/** A transport as the models work with it. */
export interface TransportRow extends Omit<Transport, 'actions'> {
  proven: Handover[];
  booked_by: string;
}

export type TransportSelection<Row = object> = SelectQueryBuilder<DB, 'transport', Row>;

export function liveTransports(tx: Tx): TransportSelection {
  return tx.db.selectFrom('transport').where('transport.deleted_at', 'is', null);
}

// With a limit these stay lookups of their own, which PostgreSQL remembers from one row to the next.
const owner = sql<Pick<Transport, 'org_name' | 'timezone'>>`(
  select name as org_name, timezone from organisation where id = transport.org_id limit 1)`;
const carrier = sql<Pick<Transport, 'carrier_name'>>`(
  select name as carrier_name from organisation where id = transport.carrier_org_id limit 1)`;

const latestSnag = sql<Transport['problem']>`case when transport.has_snag then (
  select json_build_object('kind', kind, 'note', note,
    'reported_at', to_char(reported_at, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'))
  from transport_snag where transport_id = transport.id and resolved_at is null
  order by reported_at desc limit 1) end`;

export function asRows(transports: TransportSelection): TransportSelection<TransportRow> {
  return transports
    .leftJoinLateral(owner.as('owner'), (join) => join.onTrue())
    .leftJoinLateral(carrier.as('carrier'), (join) => join.onTrue())
    .select(STORED_COLUMNS)
    .select(['org_name', 'timezone', 'carrier_name', latestSnag.as('problem'), flagsColumn().as('flags')])
    .$narrowType<{ org_name: NotNull; timezone: NotNull }>();
}

/** Turns the row itself into the answer, since copying its forty fields costs as much as reading them. */
export function withActions(tx: Tx, row: TransportRow): Transport {
  const transport: Transport & Partial<TransportRow> = row as TransportRow & Transport;
  transport.actions = actionsFor(row, tx.actor.role);
  transport.proven = transport.booked_by = undefined;
  return transport;
}

export const findRow = finderById<TransportRow>((tx, id) => asRows(liveTransports(tx)).where('id', '=', id));

export async function readRow(tx: Tx, id: string): Promise<TransportRow> {
  return found(await findRow(tx, id), 'Transport');
}

function readProofs(tx: Tx, id: string): Promise<Proof[]> {
  const missingPhotos = sql<string[]>`array(
    select named from unnest(photo_ids) as named
    where not exists (select from photo where id = named and transport_id = transport_proof.transport_id))`;
  return tx.db
    .selectFrom('transport_proof')
    .select(['handover', 'signature', 'odometer_km', 'note', 'photo_ids', 'recorded_by_name', 'created_at'])
    .select(missingPhotos.as('missing_photo_ids'))
    .where('transport_id', '=', id)
    .orderBy('created_at')
    .execute();
}

export async function getTransport(tx: Tx, id: string): Promise<TransportDetail> {
  const row = await readRow(tx, id);
  const proofs = row.proven.length > 0 ? await readProofs(tx, id) : [];
  return Object.assign(withActions(tx, row), { proofs });
}
