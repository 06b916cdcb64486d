import {
  transportSchema,
  type Handover,
  type Proof,
  type Transport,
  type TransportDetail,
} from '@yardline/domain/transport';
import { actionsFor, type Standing } from '@yardline/domain/transport-steps';
import { sql, type SelectQueryBuilder } from 'kysely';
import { isoMoment } from '../../db/expressions';
import { jsonColumn, JsonRecord } from '../../db/json-record';
import type { DB } from '../../db/tables';
import type { Tx } from '../../db/transaction';
import { found } from '../../api-error';
import { flagsColumn } from './flags';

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
const owner = sql`(
  select name as org_name, timezone from organisation where id = transport.org_id limit 1)`;
const carrier = sql`(
  select name as carrier_name from organisation where id = transport.carrier_org_id limit 1)`;

const latestProblem = sql<Transport['problem']>`case when transport.has_problem then (
  select json_build_object('kind', kind, 'note', note, 'reported_at', ${isoMoment('reported_at')})
  from transport_problem where transport_id = transport.id and resolved_at is null
  order by reported_at desc limit 1) end`;

/** All of a transport that is the same at any hour, and whatever its reader may do. */
const factsSchema = transportSchema.omit({ flags: true, actions: true });
type Facts = Omit<Transport, 'flags' | 'actions'>;

const FACTS = jsonColumn('transport', factsSchema, {
  org_name: sql.ref('org_name'),
  timezone: sql.ref('timezone'),
  carrier_name: sql.ref('carrier_name'),
  problem: latestProblem,
});

interface Selected extends Pick<TransportRow, keyof Standing | 'flags'> {
  json: string;
}

export function withFacts(transports: TransportSelection): TransportSelection<Selected> {
  return transports
    .leftJoinLateral(owner.as('owner'), (join) => join.onTrue())
    .leftJoinLateral(carrier.as('carrier'), (join) => join.onTrue())
    .select([FACTS, flagsColumn().as('flags'), 'transport.proven'])
    .select(['status', 'carrier_org_id', 'confirmed_at']);
}

export function asAnswer({ actor }: Tx, row: Selected): JsonRecord<Transport> {
  return new JsonRecord<Facts>(row.json).with({ flags: row.flags, actions: actionsFor(row, actor.role) });
}

const findSelected = (tx: Tx, id: string): Promise<(Selected & { booked_by: string }) | undefined> =>
  withFacts(liveTransports(tx)).select('booked_by').where('id', '=', id).executeTakeFirst();

export async function findRow(tx: Tx, id: string): Promise<TransportRow | undefined> {
  const selected = await findSelected(tx, id);
  if (!selected) return undefined;
  const { json, ...rest } = selected;
  return Object.assign(JSON.parse(json) as Facts, rest);
}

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

export async function getTransportJson(tx: Tx, id: string): Promise<JsonRecord<TransportDetail>> {
  const row = found(await findSelected(tx, id), 'Transport');
  return asAnswer(tx, row).with({ proofs: row.proven.length > 0 ? await readProofs(tx, id) : [] });
}

export async function getTransport(tx: Tx, id: string): Promise<TransportDetail> {
  return (await getTransportJson(tx, id)).toJSON();
}
