import type { TransportDetail } from '@yardline/domain/transport';
import {
  DRIVER_FIELDS,
  PLAN_FIELDS,
  type BulkOutcome,
  type DriverInput,
  type TransportPatch,
} from '@yardline/domain/transport-input';
import { handoverAt } from '@yardline/domain/transport-steps';
import type { Tx } from '../../db/transaction';
import { invalid, ApiError } from '../../api-error';
import { demandVersion } from '../accounts/permission';
import { demandAction, demandRole, lockTransport, saveTransport, type TransportValues } from './lock';
import { recordChanges } from './news';
import { identityToBook, settlePlan, warnOfOverlap } from './plan';
import { storeProof } from '../handovers/proof';
import { getTransport, readRow, type TransportRow } from './read';
import { NOT_DECLINED, stepValues } from './steps';

/** What was agreed with one carrier does not pass to the next. */
export const NO_CARRIER_DETAILS = {
  confirmed_at: null,
  driver_name: null,
  driver_phone: null,
  truck: null,
  eta: null,
} satisfies TransportValues;

function differing(before: TransportRow, values: TransportValues): TransportValues {
  return Object.fromEntries(
    Object.entries(values).filter(([column, value]) => value !== before[column as keyof TransportRow]),
  );
}

const isEmpty = (values: TransportValues): boolean => Object.keys(values).length === 0;

async function destinationsSoFar({ db }: Tx, id: string): Promise<string[]> {
  const query = db
    .selectFrom('transport')
    .select(['earlier_destination_ids', 'to_location_id'])
    .where('id', '=', id);
  const { earlier_destination_ids, to_location_id } = await query.executeTakeFirstOrThrow();
  return earlier_destination_ids.concat(to_location_id ?? []);
}

async function planValues(tx: Tx, before: TransportRow, patch: TransportPatch): Promise<TransportValues> {
  if (![...PLAN_FIELDS, 'vehicle_id'].some((field) => field in patch)) return {};
  demandRole(tx, 'edit');
  const { vehicle_id = before.vehicle_id } = patch;
  const plan = await settlePlan(tx, before, patch);
  // Naming no carrier after a refusal is the decision to drive it oneself.
  const values = differing(before, { ...plan, vehicle_id, ...('carrier_org_id' in patch && NOT_DECLINED) });
  if (isEmpty(values)) return {};
  demandAction(tx, before, 'edit');

  if (values.vehicle_id) {
    if (before.loaded_at)
      throw new ApiError('conflict', `${before.number} has been loaded, so its vehicle cannot change`);
    values.vehicle = await identityToBook(tx, vehicle_id);
  }
  const hasNewWindow = Boolean(values.window_start ?? values.window_end);
  if ((hasNewWindow || values.vehicle_id) && !patch.confirm)
    await warnOfOverlap(tx, plan, [vehicle_id], [before.id]);
  return {
    ...values,
    ...(hasNewWindow && { confirmed_at: null }),
    ...('to_location_id' in values &&
      before.to_location_id && { earlier_destination_ids: await destinationsSoFar(tx, before.id) }),
    ...('carrier_org_id' in values && NO_CARRIER_DETAILS),
  };
}

export function driverValues(tx: Tx, before: TransportRow, input: DriverInput): TransportValues {
  const given = DRIVER_FIELDS.filter((field) => field in input);
  if (given.length === 0) return {};
  demandRole(tx, 'set_driver');
  // A form sends back what it showed, and the last carrier's driver must not ride along to the next.
  const values = differing(before, Object.fromEntries(given.map((field) => [field, input[field]])));
  if (!isEmpty(values)) demandAction(tx, before, 'set_driver');
  return values;
}

/** Changes the plan, the driver and the status, in any combination. What is so already is no change. */
export async function editTransport(tx: Tx, id: string, patch: TransportPatch): Promise<TransportDetail> {
  const { status, proof, vehicle_id } = patch;
  const before = await lockTransport(tx, id, vehicle_id);
  demandVersion(before.version, patch.version, 'transport');
  const handover = status && handoverAt(status);
  if (proof && !handover) throw invalid('proof', 'A proof goes with loading or delivery');

  const values = { ...(await planValues(tx, before, patch)), ...driverValues(tx, before, patch) };
  if (status && status !== before.status) {
    const vehicle = {
      vehicle_id: vehicle_id ?? before.vehicle_id,
      vehicle: values.vehicle ?? before.vehicle,
    };
    Object.assign(values, await stepValues(tx, { ...before, ...vehicle }, status, patch));
  }
  let after = before;
  if (!isEmpty(values)) {
    await saveTransport(tx, id, values);
    after = await readRow(tx, id);
    await recordChanges(tx, before, after);
  }
  if (proof && handover) await storeProof(tx, after, handover, proof);
  return getTransport(tx, id);
}

/** A stale version is refused before anything is written, so that refusal can carry the transport as it is now. */
export async function editOneOfMany(
  tx: Tx,
  id: string,
  patch: TransportPatch,
): Promise<BulkOutcome['results'][number]> {
  try {
    const { proofs, ...transport } = await editTransport(tx, id, patch);
    return { id, transport, error: null, latest: null };
  } catch (error) {
    if (!(error instanceof ApiError) || error.body.code !== 'stale_version') throw error;
    const { proofs, ...latest } = await getTransport(tx, id);
    return { id, transport: null, error: error.body, latest };
  }
}
