import {
  transportSchema,
  type Proof,
  type Transport,
  type TransportDetail,
} from '@yardline/domain/transport';
import { actionsFor, roleOnJob, type Standing } from '@yardline/domain/transport-steps';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import { found } from '../../api-error';
import { isAnyOf, isoMoment } from '../../db/expressions';
import { jsonColumn, JsonRecord, parseJson, type JsonText } from '../../db/json-record';
import type { DB } from '../../db/tables';
import type { AnyTx } from '../../db/transaction';
import type { Named } from '../activity/events';
import { awaitsConfirmation, flagsColumn } from './flags';

/** A transport as the models work with it. */
export type TransportRow = Omit<TransportDetail, 'actions'> & Internals;

const INTERNAL_COLUMNS = [
  'booked_by',
  'inferred_from',
  'received_by',
  'arrival_photo_ids',
  'deleted_at',
] as const;

/** What no answer holds. */
interface Internals
  extends
    Pick<Selectable<DB['transport']>, (typeof INTERNAL_COLUMNS)[number]>,
    Pick<Standing, 'proven' | 'has_reported_problem'> {
  /** The number of another transport that has the car on the road, if the reader can see it. */
  in_transit_on: string | null;
}

export type TransportSelection<Row = object> = SelectQueryBuilder<DB, 'transport', Row>;

export function liveTransports(tx: AnyTx): TransportSelection {
  return tx.db.selectFrom('transport').where('transport.deleted_at', 'is', null);
}

// With a limit, PostgreSQL looks each organisation up once and reuses it for the following rows.
const owner = sql`(
  select name as org_name, timezone from organisation where id = transport.org_id limit 1)`;
const carrier = sql`(
  select name as carrier_name from organisation where id = transport.carrier_org_id limit 1)`;

const LATEST_PROBLEM = sql<Transport['problem']>`case when transport.has_problem then (
  select json_build_object('kind', kind, 'note', note, 'reported_at', ${isoMoment('reported_at')},
    'photo_ids', photo_ids, 'offered_step', offered_step)
  from transport_problem where transport_id = transport.id and resolved_at is null
  order by reported_at desc limit 1) end`;

const HAS_REPORTED_PROBLEM = sql<boolean>`case when transport.has_problem then exists (
  select from transport_problem where transport_id = transport.id and resolved_at is null and kind <> 'handover'
  offset 0) else false end`;

// `public.` names the table also in a statement that calls its updated row `transport`.
const IN_TRANSIT_ON = sql<string | null>`case when transport.status <> 'in_transit' then (
  select number from public.transport as other
  where vehicle_id = transport.vehicle_id and status = 'in_transit' and id <> transport.id) end`;

const PROOFS = sql<Proof[]>`case when not transport.has_proofs then '[]' else to_json(array(
  select json_build_object(
    'id', id, 'handover', kind, 'vehicle_id', vehicle_id, 'standing', standing, 'carrier_name', carrier_name,
    'performed_at', ${isoMoment('performed_at')}, 'examined', shown is not null, 'items', items,
    'damages', array(select mark - 'own_id' from jsonb_array_elements(damages) as mark),
    'signature', signature, 'odometer_km', odometer_km, 'note', note, 'photo_ids', photo_ids,
    'recorded_by_name', recorded_by_name, 'created_at', ${isoMoment('handover.created_at')},
    'missing_photo_ids', array(
      select named from unnest(photo_ids) as named
      where not exists (select from photo where id = named and transport_id = transport.id)))
  from handover where transport_id = transport.id and not is_inspection and has_evidence and deleted_at is null
  order by performed_at, handover.created_at)) end`;

/** The fields that PostgreSQL writes as JSON. The others are also needed to work out `actions`. */
const factsSchema = transportSchema.omit({ flags: true, awaits_confirmation: true, actions: true });
type Facts = Omit<Transport, 'flags' | 'awaits_confirmation' | 'actions'>;

const FACTS = jsonColumn('transport', factsSchema, {
  org_name: sql.ref('org_name'),
  timezone: sql.ref('timezone'),
  carrier_name: sql.ref('carrier_name'),
  problem: LATEST_PROBLEM,
});

interface Selected extends Pick<TransportRow, keyof Standing> {
  json: JsonText<Facts>;
}

export function withFacts(transports: TransportSelection): TransportSelection<Selected> {
  return transports
    .leftJoinLateral(owner.as('owner'), (join) => join.onTrue())
    .leftJoinLateral(carrier.as('carrier'), (join) => join.onTrue())
    .select([FACTS, flagsColumn().as('flags'), awaitsConfirmation.as('awaits_confirmation')])
    .select([
      'status',
      'carrier_org_id',
      'driver_user_id',
      'proven',
      HAS_REPORTED_PROBLEM.as('has_reported_problem'),
    ]);
}

export function asAnswer({ actor }: AnyTx, row: Selected): JsonRecord<Transport> {
  const { json, flags, awaits_confirmation } = row;
  return new JsonRecord(json).with({
    flags,
    awaits_confirmation,
    actions: actionsFor(row, roleOnJob(actor, row)),
  });
}

export async function rowsOf(transports: TransportSelection): Promise<TransportRow[]> {
  const selected = await withFacts(transports)
    .select([...INTERNAL_COLUMNS, IN_TRANSIT_ON.as('in_transit_on'), PROOFS.as('proofs')])
    .execute();
  return selected.map(({ json, ...rest }) => Object.assign(parseJson(json), rest));
}

/** In the order of `ids`. */
export async function readRows(tx: AnyTx, ids: string[]): Promise<TransportRow[]> {
  const rows = await rowsOf(liveTransports(tx).where(isAnyOf('id', ids)));
  return ids.map((id) =>
    found(
      rows.find((row) => row.id === id),
      'Transport',
    ),
  );
}

export async function readRow(tx: AnyTx, id: string): Promise<TransportRow> {
  const [row] = await rowsOf(liveTransports(tx).where('id', '=', id));
  return found(row, 'Transport');
}

export function asDetail({ actor }: AnyTx, row: TransportRow): TransportDetail {
  const { booked_by, inferred_from, received_by, arrival_photo_ids, deleted_at, ...rest } = row;
  const { proven, has_reported_problem, in_transit_on, ...detail } = rest;
  return { ...detail, actions: actionsFor(row, roleOnJob(actor, row)) };
}

export function carrierOf({ carrier_org_id, carrier_name }: TransportRow): Named | null {
  return carrier_org_id ? { id: carrier_org_id, name: carrier_name ?? '' } : null;
}

export function withoutProofs({ proofs, ...transport }: TransportDetail): Transport {
  return transport;
}

export async function readTransport(tx: AnyTx, id: string): Promise<TransportDetail> {
  return asDetail(tx, await readRow(tx, id));
}
