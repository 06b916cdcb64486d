import type { StepKind } from '@yardline/domain/handover';
import {
  transportSchema,
  type Proof,
  type Transport,
  type TransportDetail,
} from '@yardline/domain/transport';
import { actionsFor, type Standing } from '@yardline/domain/transport-steps';
import { sql, type SelectQueryBuilder } from 'kysely';
import { found } from '../../api-error';
import { isAnyOf, isoMoment } from '../../db/expressions';
import { jsonColumn, JsonRecord, parseJson, type JsonText } from '../../db/json-record';
import type { DB } from '../../db/tables';
import type { AnyTx } from '../../db/transaction';
import { awaitsConfirmation, flagsColumn } from './flags';

/** A transport as the models work with it. */
export interface TransportRow extends Omit<TransportDetail, 'actions'> {
  proven: StepKind[];
  booked_by: string;
  earlier_destination_ids: string[];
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
  select json_build_object('kind', kind, 'note', note, 'reported_at', ${isoMoment('reported_at')})
  from transport_problem where transport_id = transport.id and resolved_at is null
  order by reported_at desc limit 1) end`;

const PROOFS = sql<Proof[]>`case when transport.proven = '{}' then '[]' else to_json(array(
  select json_build_object(
    'handover', handover, 'signature', signature, 'odometer_km', odometer_km, 'note', note, 'photo_ids', photo_ids,
    'recorded_by_name', recorded_by_name, 'created_at', ${isoMoment('transport_proof.created_at')},
    'missing_photo_ids', array(
      select named from unnest(photo_ids) as named
      where not exists (select from photo where id = named and transport_id = transport.id)))
  from transport_proof where transport_id = transport.id order by transport_proof.created_at)) end`;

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
    .select(['status', 'carrier_org_id', 'proven']);
}

export function asAnswer({ actor }: AnyTx, row: Selected): JsonRecord<Transport> {
  const { json, flags, awaits_confirmation } = row;
  return new JsonRecord(json).with({
    flags,
    awaits_confirmation,
    actions: actionsFor(row, actor.role),
  });
}

export async function rowsOf(transports: TransportSelection): Promise<TransportRow[]> {
  const selected = await withFacts(transports)
    .select(['booked_by', 'earlier_destination_ids', PROOFS.as('proofs')])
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
  const { proven, booked_by, earlier_destination_ids, ...detail } = row;
  return { ...detail, actions: actionsFor(row, actor.role) };
}

export function withoutProofs({ proofs, ...transport }: TransportDetail): Transport {
  return transport;
}

export async function readTransport(tx: AnyTx, id: string): Promise<TransportDetail> {
  return asDetail(tx, await readRow(tx, id));
}
