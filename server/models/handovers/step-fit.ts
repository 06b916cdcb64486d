import { HANDOVER_DONE_LABELS, type HandoverKind } from '@yardline/domain/handover';
import { GRACE_DAYS, isTooEarly } from '@yardline/domain/transport-handovers';
import { plateOrVin, type VehicleIdentity } from '@yardline/domain/vehicle';
import type { NotNull } from 'kysely';
import { DateTime } from 'luxon';
import { isAnyOf } from '../../db/expressions';
import type { EffectsTx } from '../../db/transaction';
import type { TransportRow } from '../transports/read';
import type { Misfit, Step } from './step-store';

// Whether a loading or delivery that arrives now still fits its transport. The words name no other carrier or job.

const LONG_BEFORE = `that is more than ${GRACE_DAYS} days before both the booking and the window`;

function whyVoid(job: TransportRow, { carrier, vehicleId }: Step): string | false {
  if (job.deleted_at) return 'the job was deleted';
  if (carrier && carrier.id !== job.carrier_org_id) return `the job was no longer ${carrier.name}’s`;
  if (!carrier && job.carrier_org_id) return 'the job was given to a carrier';
  if (vehicleId !== job.vehicle_id) return 'the job was given another car';
  return job.status === 'cancelled' && 'the job was cancelled';
}

function whyUnfit(
  job: TransportRow,
  { kind, at, place }: Step,
  lastJourneyAt: string | undefined,
): string | false {
  const { loaded_at, loading_inferred, delivered_at } = job;
  if (isTooEarly(at, job)) return LONG_BEFORE;
  if (kind === 'loading' && delivered_at && at > delivered_at) return 'that is after the delivery';
  if (kind === 'delivery' && loaded_at && !loading_inferred && at < loaded_at)
    return 'that is before the loading';
  if (!loaded_at && job.in_transit_on) return 'the car is in transit on another transport';
  const startsJourney = kind === 'loading' && !delivered_at && (!loaded_at || at < loaded_at);
  if (startsJourney && lastJourneyAt && at <= lastJourneyAt)
    return 'the car has been on another transport since';
  const isToBeTaken = kind === 'loading' ? !loaded_at : !delivered_at;
  return isToBeTaken && place !== undefined && 'the route was changed';
}

function deedInWords(
  job: TransportRow,
  name: string,
  kind: HandoverKind,
  vehicle: VehicleIdentity,
  at: string,
): string {
  const when = DateTime.fromISO(at, { zone: job.timezone }).setLocale('en').toFormat("HH:mm 'on' d LLL yyyy");
  return `${name} ${HANDOVER_DONE_LABELS[kind].toLowerCase()} ${plateOrVin(vehicle)} at ${when}`;
}

/** By vehicle id, for the cars that these steps load: when the latest delivered transport was loaded. */
export async function readLastJourneys({ db }: EffectsTx, steps: Step[]): Promise<Map<string, string>> {
  const ids = steps.filter(({ kind }) => kind === 'loading').map(({ vehicleId }) => vehicleId);
  if (ids.length === 0) return new Map();
  const journeys = await db
    .selectFrom('transport')
    .select(['vehicle_id', 'loaded_at'])
    .where(isAnyOf('vehicle_id', ids))
    .where('status', '=', 'delivered')
    .orderBy('loaded_at')
    .$narrowType<{ loaded_at: NotNull }>()
    .execute();
  return new Map(journeys.map(({ vehicle_id, loaded_at }) => [vehicle_id, loaded_at]));
}

export function misfitOf(
  step: Step,
  senderName: string,
  lastJourneys: Map<string, string>,
): Misfit | undefined {
  const job = step.transport.row;
  const voidCause = whyVoid(job, step);
  const cause = voidCause || whyUnfit(job, step, lastJourneys.get(step.vehicleId));
  if (!cause) return undefined;
  const deed = deedInWords(job, senderName, step.kind, step.vehicle, step.at);
  return { standing: voidCause ? 'void' : 'unfit', text: `${deed}, but ${cause}` };
}

/** For the inspection that would complete this pickup. */
export function misfitOfArrival(job: TransportRow, inspectorName: string, at: string): Misfit | undefined {
  if (!isTooEarly(at, job)) return undefined;
  const deed = deedInWords(job, inspectorName, 'receive', job.vehicle, at);
  return { standing: 'unfit', text: `${deed}, but ${LONG_BEFORE}` };
}
