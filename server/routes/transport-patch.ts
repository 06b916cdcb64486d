import type { TransportDetail, TransportStatus } from '@yardline/domain/transport';
import type { BulkOutcome, TransportPatch } from '@yardline/domain/transport-input';
import { handoverAt } from '@yardline/domain/transport-steps';
import { ApiError, invalid } from '../api-error';
import type { Tx } from '../db/transaction';
import { demandVersion } from '../models/accounts/permission';
import { addProof } from '../models/handovers/step-late';
import { deliverTransport, loadTransport } from '../models/handovers/step-now';
import { hasEvidence } from '../models/handovers/step-store';
import { setDriver } from '../models/transports/carrier';
import { driverChanges, hasChanges, planChanges } from '../models/transports/changes';
import { lockTransport, type LockedTransport } from '../models/transports/lock';
import { asDetail, readTransport, withoutProofs } from '../models/transports/read';
import {
  editTransport,
  movesWindow,
  reassignTransport,
  rescheduleTransport,
} from '../models/transports/replan';
import { cancelTransport, scheduleTransport } from '../models/transports/steps';

// `PATCH /transports/:id` can ask for several things at once. This chooses the commands, and they do the work.

async function changeDetails(tx: Tx, transport: LockedTransport, patch: TransportPatch): Promise<void> {
  const { row } = transport;
  const plan = await planChanges(tx, row, patch);
  const driver = driverChanges(tx, row, patch);
  if (!hasChanges(plan)) return setDriver(tx, transport, driver);

  const replan = { changes: { ...plan, ...driver }, acceptsOverlap: patch.confirm };
  // With a step in the same request, the step is the news, and not that an own driver takes over.
  const goesToOwnDriver = 'declined_at' in plan && (patch.status ?? row.status) === row.status;
  if ('carrier_org_id' in plan || goesToOwnDriver) return reassignTransport(tx, transport, replan);
  return movesWindow(row, plan)
    ? rescheduleTransport(tx, transport, replan)
    : editTransport(tx, transport, replan);
}

function takeStep(
  tx: Tx,
  transport: LockedTransport,
  status: TransportStatus,
  patch: TransportPatch,
): Promise<void> {
  switch (status) {
    case 'requested':
      throw new ApiError('conflict', `${transport.row.number} cannot go back to requested`);
    case 'scheduled':
      return scheduleTransport(tx, transport);
    case 'in_transit':
      return loadTransport(tx, transport, patch);
    case 'delivered':
      return deliverTransport(tx, transport, patch);
    case 'cancelled':
      return cancelTransport(tx, transport, patch.reason);
  }
}

export async function patchTransport(tx: Tx, id: string, patch: TransportPatch): Promise<TransportDetail> {
  const { status, proof } = patch;
  const transport = await lockTransport(tx, id, patch.vehicle_id);
  demandVersion(transport.row.version, patch.version, 'transport');
  const handover = status && handoverAt(status);
  if (proof && !handover) throw invalid('proof', 'A proof goes with loading or delivery');

  await changeDetails(tx, transport, patch);
  if (status && status !== transport.row.status) await takeStep(tx, transport, status, patch);
  else if (handover && proof && hasEvidence(proof)) {
    await addProof(tx, transport, { ...proof, handover });
    return readTransport(tx, id);
  }
  return asDetail(tx, transport.row);
}

/** A stale version is refused before anything is written, so that refusal can carry the transport as it is now. */
export async function patchOneOfMany(
  tx: Tx,
  id: string,
  patch: TransportPatch,
): Promise<BulkOutcome['results'][number]> {
  try {
    return { id, transport: withoutProofs(await patchTransport(tx, id, patch)), error: null, latest: null };
  } catch (error) {
    if (!(error instanceof ApiError) || error.body.code !== 'stale_version') throw error;
    return { id, transport: null, error: error.body, latest: withoutProofs(await readTransport(tx, id)) };
  }
}
