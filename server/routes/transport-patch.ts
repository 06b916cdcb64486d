import { type TransportDetail, type TransportStatus } from '@yardline/domain/transport';
import type { BulkOutcome, ConfirmInput, TransportPatch } from '@yardline/domain/transport-input';
import { handoverAt } from '@yardline/domain/transport-steps';

import { ApiError, invalid } from '../api-error';
import type { Tx } from '../db/transaction';
import { demandVersion } from '../models/accounts/permission';
import { addProof } from '../models/handovers/step-late';
import { deliverTransports, loadTransports } from '../models/handovers/step-now';
import { hasEvidence } from '../models/handovers/step-store';
import { confirmTransports, setDriver } from '../models/transports/carrier';
import { differing, driverChanges, hasChanges, planChanges } from '../models/transports/changes';
import { lockForPatch, rowsIn, type LockedTransport } from '../models/transports/lock';
import { demandRole } from '../models/transports/permission';
import { asDetail, readTransport, withoutProofs, type TransportRow } from '../models/transports/read';
import {
  editTransports,
  movesWindow,
  reassignTransports,
  rescheduleTransports,
  type Replan,
} from '../models/transports/replan';
import type { TransportValues } from '../models/transports/save';
import { cancelTransports, scheduleTransports } from '../models/transports/steps';
import { demandRoomOnTrip } from '../models/transports/trip-members';
import { reachesTrip, shareWithTrip } from '../models/transports/trip-sharing';

// `PATCH /transports/:id` can ask for several things at once. This chooses the commands, and they do the work.

interface Scope {
  /** The transports are all the open cars of one trip. */
  isWholeTrip: boolean;
  /** The ETAs that a car gets from its stops. */
  etasOf?: (row: TransportRow) => TransportValues;
}

export async function changeDetails(
  tx: Tx,
  transports: LockedTransport[],
  patch: TransportPatch,
  scope: Scope,
): Promise<void> {
  const rows = rowsIn(transports);
  const plans = await planChanges(tx, rows, patch);
  const drivers = await driverChanges(tx, rows, patch, patch.carrier_org_id);
  const asked: Record<'driver' | 'reassign' | 'reschedule' | 'edit', Replan[]> = {
    driver: [],
    reassign: [],
    reschedule: [],
    edit: [],
  };
  for (const [index, transport] of transports.entries()) {
    const { row } = transport;
    const plan = plans[index] ?? {};
    const replan = {
      transport,
      changes: { ...plan, ...drivers[index], ...differing(row, scope.etasOf?.(row) ?? {}) },
    };
    // With a step in the same request, the step is the news, and not that an own driver takes over.
    const goesToOwnDriver = 'declined_at' in plan && (patch.status ?? row.status) === row.status;
    const leavesOwnTrip =
      !scope.isWholeTrip &&
      row.trip_id &&
      patch.carrier_org_id === null &&
      ('driver_user_id' in replan.changes || 'declined_at' in plan);
    const replanned = movesWindow(replan) ? asked.reschedule : asked.edit;
    ('carrier_org_id' in plan || goesToOwnDriver || leavesOwnTrip
      ? asked.reassign
      : hasChanges(plan)
        ? replanned
        : asked.driver
    ).push(replan);
  }
  await reassignTransports(tx, asked.reassign, scope.isWholeTrip, patch.confirm);
  await rescheduleTransports(tx, asked.reschedule, patch.confirm);
  await editTransports(tx, asked.edit, patch.confirm);
  await setDriver(tx, asked.driver);
}

export async function takeStep(
  tx: Tx,
  transports: LockedTransport[],
  status: TransportStatus,
  patch: TransportPatch,
): Promise<void> {
  if (!transports[0]) return;
  switch (status) {
    case 'requested':
      throw new ApiError('conflict', `${transports[0].row.number} cannot go back to requested`);
    case 'scheduled':
      return scheduleTransports(tx, transports);
    case 'in_transit':
      return loadTransports(tx, transports, patch);
    case 'delivered':
      return deliverTransports(tx, transports, patch);
    case 'cancelled':
      return cancelTransports(tx, transports, patch.reason);
  }
}

async function patchLocked(
  tx: Tx,
  id: string,
  patch: TransportPatch,
): Promise<{ before: TransportRow; after: TransportDetail }> {
  const { status, proof } = patch;
  const { transport, others } = await lockForPatch(
    tx,
    id,
    patch.vehicle_id,
    reachesTrip(patch) || 'vehicle_id' in patch,
  );
  const before = transport.row;
  demandVersion(before.version, patch.version, 'transport');
  const handover = status && handoverAt(status);
  if (proof && !handover) throw invalid('proof', 'A proof goes with loading or delivery');

  await changeDetails(tx, [transport], patch, { isWholeTrip: false });
  if (transport.row.trip_id && transport.row.vehicle_id !== before.vehicle_id)
    demandRoomOnTrip(rowsIn([transport, ...others]), 'vehicle_id');
  await shareWithTrip(tx, { before, record: transport.row }, others, patch);
  if (status && status !== transport.row.status) await takeStep(tx, [transport], status, patch);
  else if (handover && proof && hasEvidence(proof)) {
    await addProof(tx, transport, { ...proof, handover });
    return { before, after: await readTransport(tx, id) };
  }
  return { before, after: asDetail(tx, transport.row) };
}

export async function patchTransport(tx: Tx, id: string, patch: TransportPatch): Promise<TransportDetail> {
  return (await patchLocked(tx, id, patch)).after;
}

/** For a job that is confirmed already, this only sets the driver. */
export async function confirmWithDriver(
  tx: Tx,
  transports: LockedTransport[],
  input: ConfirmInput,
  scope: Scope,
): Promise<void> {
  for (const { row } of transports) demandRole(tx, row, 'confirm');
  const drivers = await driverChanges(tx, rowsIn(transports), input);
  const replans = transports.map((transport, index) => ({
    transport,
    changes: { ...drivers[index], ...differing(transport.row, scope.etasOf?.(transport.row) ?? {}) },
  }));
  const isSettled = ({ transport: { row } }: Replan): boolean =>
    Boolean(row.confirmed_at ?? (scope.isWholeTrip && row.loaded_at));
  const [settled, unconfirmed] = [replans.filter(isSettled), replans.filter((replan) => !isSettled(replan))];
  await confirmTransports(tx, unconfirmed);
  await setDriver(tx, settled);
}

export async function confirmTransport(tx: Tx, id: string, input: ConfirmInput): Promise<TransportDetail> {
  const { transport, others } = await lockForPatch(tx, id, undefined, reachesTrip(input));
  const before = transport.row;
  demandRole(tx, before, 'confirm');
  demandVersion(before.version, input.version, 'transport');
  await confirmWithDriver(tx, [transport], input, { isWholeTrip: false });
  await shareWithTrip(tx, { before, record: transport.row }, others, input);
  return asDetail(tx, transport.row);
}

/** A stale version is refused before anything is written, so that refusal can carry the transport as it is now. */
export async function patchOneOfMany(
  tx: Tx,
  id: string,
  patch: TransportPatch,
): Promise<BulkOutcome['results'][number]> {
  try {
    const { before, after } = await patchLocked(tx, id, patch);
    return {
      id,
      transport: withoutProofs(after),
      changed: after.version !== before.version,
      error: null,
      latest: null,
    };
  } catch (error) {
    if (!(error instanceof ApiError) || error.body.code !== 'stale_version') throw error;
    const latest = withoutProofs(await readTransport(tx, id));
    return { id, transport: null, changed: false, error: error.body, latest };
  }
}
