import type { StepKind } from '@yardline/domain/handover';
import { isTooEarly, TOO_EARLY } from '@yardline/domain/transport-handovers';
import type { TransportPatch } from '@yardline/domain/transport-input';
import { momentInWords } from '@yardline/domain/transport-window';
import { plateOrVin } from '@yardline/domain/vehicle';
import { v7 as newId } from 'uuid';
import { ApiError, invalid } from '../../api-error';
import { isDatabaseError } from '../../db/database-error';
import type { EffectsTx, Tx } from '../../db/transaction';
import type { LockedTransport } from '../transports/lock';
import { demandAction } from '../transports/permission';
import { carrierOf, readRow, type TransportRow } from '../transports/read';
import { markDelivered, markLoaded } from '../transports/steps';
import { settleVehicleAfter } from '../vehicles/vehicle-state';
import { readStints, takeoverAfter } from './job-past';
import { hasEvidence, storeStep } from './step-store';
import { reviewTransports } from './transport-review';

// The steps that `PATCH` takes. Its caller is online, so a step that does not fit is refused and not stored.

type StepPatch = Pick<TransportPatch, 'occurred_at' | 'proof'>;

/** A phone that says "now" may be this far ahead of the server. */
const CLOCK_SLACK_MS = 60_000;

function actualTime(row: TransportRow, named: string | undefined): string {
  const now = Date.now();
  const moment = named ? Date.parse(named) : now;
  if (moment > now + CLOCK_SLACK_MS) throw invalid('occurred_at', 'This time is in the future');
  if (named && isTooEarly(named, row)) throw invalid('occurred_at', TOO_EARLY);
  return new Date(Math.min(moment, now)).toISOString();
}

function deliveryTime(row: TransportRow, named: string | undefined): string {
  const { loaded_at, timezone } = row;
  const moment = actualTime(row, named);
  if (!loaded_at || moment >= loaded_at) return moment;
  if (named)
    throw invalid('occurred_at', `This is before the loading, at ${momentInWords(loaded_at, timezone)}`);
  // Another server's clock has dated the loading a moment ahead of this one's.
  return loaded_at;
}

function stillInTransit({ vehicle }: TransportRow, other: string): ApiError {
  return new ApiError('conflict', `${plateOrVin(vehicle)} is still in transit on ${other}`);
}

async function demandAfterTakeover(effects: EffectsTx, row: TransportRow, at: string): Promise<void> {
  if (effects.actor.role !== 'external') return;
  const takeover = takeoverAfter(await readStints(effects, row), effects.actor.org_id, at);
  if (takeover)
    throw invalid(
      'occurred_at',
      `This is before you were given the job, at ${momentInWords(takeover, row.timezone)}`,
    );
}

/** A carrier cannot see all that these checks need, so they follow the write. A refusal undoes it. */
async function recordStep(
  tx: Tx,
  { row }: LockedTransport,
  kind: StepKind,
  at: string,
  patch: StepPatch,
): Promise<void> {
  const { occurred_at, proof: evidence = {} } = patch;
  const effects = tx.asEffects(row.org_id);
  const car = { vehicleId: row.vehicle_id, vehicle: row.vehicle };
  await storeStep(effects, row, {
    id: newId(),
    kind,
    at,
    author: tx.actor,
    ...car,
    carrier: carrierOf(row),
    evidence,
  });
  if (occurred_at) {
    await demandAfterTakeover(effects, row, at);
    await reviewTransports(effects, row.vehicle_id, row.loaded_at ?? at);
  }
  const cause = `${row.number} ${kind === 'loading' ? 'loaded' : 'delivered'}`;
  const { history } = await settleVehicleAfter(effects, row.vehicle_id, cause, at);
  // A delivery dated "now" would overrule an inspection made since the loading, so then the real time is needed.
  const isInspected = history.some(
    (event) => event.kind === 'inspection' && event.at > (row.loaded_at ?? at),
  );
  if (kind === 'delivery' && !occurred_at && isInspected)
    throw invalid(
      'occurred_at',
      'This vehicle has been inspected since it was loaded. When was it delivered?',
    );
}

async function readAgainIfNeeded(
  tx: Tx,
  transport: LockedTransport,
  { occurred_at, proof }: StepPatch,
): Promise<void> {
  if (occurred_at || (proof && hasEvidence(proof))) transport.row = await readRow(tx, transport.row.id);
}

export async function loadTransport(tx: Tx, transport: LockedTransport, patch: StepPatch): Promise<void> {
  const { row } = transport;
  demandAction(tx, row, 'load');
  if (row.in_transit_on) throw stillInTransit(row, row.in_transit_on);
  const at = actualTime(row, patch.occurred_at);
  await markLoaded(tx, transport, at).catch((error: unknown) => {
    // The index finds the transports that the caller may not see, such as a rival's.
    const isMoving = isDatabaseError(error) && error.constraint === 'transport_one_in_transit';
    throw isMoving ? stillInTransit(row, 'another transport') : error;
  });
  await recordStep(tx, transport, 'loading', at, patch);
  await readAgainIfNeeded(tx, transport, patch);
}

export async function deliverTransport(tx: Tx, transport: LockedTransport, patch: StepPatch): Promise<void> {
  demandAction(tx, transport.row, 'deliver');
  const at = deliveryTime(transport.row, patch.occurred_at);
  await markDelivered(tx, transport, at);
  await recordStep(tx, transport, 'delivery', at, patch);
  await readAgainIfNeeded(tx, transport, patch);
}
