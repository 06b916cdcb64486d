import { ROLE_LABELS } from '@yardline/domain/permissions';
import { TRANSPORT_STATUS_LABELS, type TransportAction } from '@yardline/domain/transport';
import { roleAllows, stateAllows } from '@yardline/domain/transport-steps';
import { sql, type Updateable } from 'kysely';
import type { DB } from '../../db/tables';
import type { Tx } from '../../db/transaction';
import { found, ApiError } from '../../api-error';
import { liveTransports, readRow, type TransportRow } from './read';
import { lockVehicle } from '../vehicles/vehicle-state';

export type TransportValues = Updateable<DB['transport']>;

/** Each goes before a transport, in a refusal. */
const DEEDS: Record<TransportAction, string> = {
  schedule: 'schedule',
  confirm: 'confirm',
  load: 'load',
  deliver: 'deliver',
  decline: 'decline',
  cancel: 'cancel',
  edit: 'change the plan of',
  set_driver: 'set the driver or ETA of',
  add_proof: 'add a proof to',
  comment: 'comment on',
  report_problem: 'report a problem on',
  resolve_problem: 'resolve a problem on',
  delete: 'delete',
};

export function demandRole({ actor }: Tx, action: TransportAction): void {
  if (roleAllows(actor.role, action)) return;
  throw new ApiError('forbidden', `${ROLE_LABELS[actor.role]}s may not ${DEEDS[action]} a transport`);
}

export function demandAction(tx: Tx, transport: TransportRow, action: TransportAction): void {
  demandRole(tx, action);
  if (stateAllows(transport, action)) return;
  const status = TRANSPORT_STATUS_LABELS[transport.status].toLowerCase();
  throw new ApiError('conflict', `You cannot ${DEEDS[action]} ${transport.number}: it is ${status}`);
}

/** Always in the same order, so that two bookings of the same vehicles cannot wait for each other. */
export async function lockVehicles(tx: Tx, ownerId: string, ids: readonly string[]): Promise<void> {
  for (const id of [...new Set(ids)].sort()) await lockVehicle(tx, ownerId, id);
}

/** A transport's lock is its vehicle's, so its steps also queue behind that vehicle's other transports. */
export async function lockTransport(tx: Tx, id: string, nextVehicleId?: string): Promise<TransportRow> {
  const seen = liveTransports(tx).select(['org_id', 'vehicle_id']).where('id', '=', id);
  const { org_id, vehicle_id } = found(await seen.executeTakeFirst(), 'Transport');
  const mayMove = nextVehicleId && roleAllows(tx.actor.role, 'edit');
  await lockVehicles(tx, org_id, mayMove ? [vehicle_id, nextVehicleId] : [vehicle_id]);
  const transport = await readRow(tx, id);
  if (transport.vehicle_id !== vehicle_id) {
    throw new ApiError('stale_version', 'Someone else has just given this transport another vehicle');
  }
  return transport;
}

export async function saveTransport({ db }: Tx, id: string, values: TransportValues): Promise<void> {
  await db
    .updateTable('transport')
    .set({ ...values, version: sql`version + 1`, updated_at: sql`now()` })
    .where('id', '=', id)
    .execute();
}
