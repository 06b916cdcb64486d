import type { StepKind } from '@yardline/domain/handover';
import { isTooEarly, TOO_EARLY } from '@yardline/domain/transport-handovers';
import type { TransportPatch } from '@yardline/domain/transport-input';
import { momentInWords } from '@yardline/domain/transport-window';
import { plateOrVin } from '@yardline/domain/vehicle';
import { v7 as newId } from 'uuid';
import { ApiError, invalid } from '../../api-error';
import { isDatabaseError } from '../../db/database-error';
import type { EffectsTx, Tx } from '../../db/transaction';
import { rowsIn, type LockedTransport } from '../transports/lock';
import { demandAction } from '../transports/permission';
import { carrierOf, readRows, type TransportRow } from '../transports/read';
import { markTaken } from '../transports/steps';
import { readStints, takeoverAfter } from './job-past';
import { hasEvidence, settleAfterSteps, storeSteps, type Step } from './step-store';
import { reviewCars } from './transport-review';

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

function stepsOf(tx: Tx, transports: LockedTransport[], kind: StepKind, patch: StepPatch): Step[] {
  const ids = transports.map(() => newId());
  const evidence = { ...patch.proof, signed_for: patch.proof?.signature && ids.length > 1 ? ids : [] };
  return transports.map((transport, index) => {
    const { row } = transport;
    const at = (kind === 'loading' ? actualTime : deliveryTime)(row, patch.occurred_at);
    const car = { vehicleId: row.vehicle_id, vehicle: row.vehicle };
    return {
      id: ids[index] ?? newId(),
      transport,
      kind,
      at,
      author: tx.actor,
      ...car,
      carrier: carrierOf(row),
      evidence,
    };
  });
}

async function demandAfterTakeover(effects: EffectsTx, steps: Step[]): Promise<void> {
  if (effects.actor.role !== 'external') return;
  const stintsOf = await readStints(
    effects,
    steps.map(({ transport }) => transport.row.id),
  );
  for (const {
    transport: { row },
    at,
  } of steps) {
    const takeover = takeoverAfter(stintsOf(row), effects.actor.org_id, at);
    if (takeover)
      throw invalid(
        'occurred_at',
        `This is before you were given the job, at ${momentInWords(takeover, row.timezone)}`,
      );
  }
}

/** A carrier cannot see all that these checks need, so they follow the write. A refusal undoes it. */
async function recordSteps(tx: Tx, steps: Step[], { occurred_at, proof }: StepPatch): Promise<void> {
  const transports = steps.map(({ transport }) => transport);
  const effects = tx.asEffects(transports[0]?.row.org_id ?? tx.actor.org_id);
  await storeSteps(effects, steps);
  const loadings = steps.map(({ transport, vehicleId, at }) => ({
    vehicleId,
    since: transport.row.loaded_at ?? at,
  }));
  if (occurred_at) {
    await demandAfterTakeover(effects, steps);
    await reviewCars(effects, loadings);
  }
  const settled = await settleAfterSteps(effects, steps);
  // A delivery dated "now" would overrule an inspection made since the loading, so then the real time is needed.
  const inspected = loadings.findIndex(({ vehicleId, since }) =>
    settled.get(vehicleId)?.history.some((event) => event.kind === 'inspection' && event.at > since),
  );
  const overruling = steps[inspected];
  if (overruling?.kind === 'delivery' && !occurred_at) {
    const car = steps.length > 1 ? plateOrVin(overruling.vehicle) : 'This vehicle';
    throw invalid('occurred_at', `${car} has been inspected since it was loaded. When was it delivered?`);
  }
  if (!occurred_at && !(proof && hasEvidence(proof))) return;
  const rows = await readRows(
    tx,
    rowsIn(transports).map(({ id }) => id),
  );
  for (const [index, transport] of transports.entries()) transport.row = rows[index] ?? transport.row;
}

export async function loadTransports(tx: Tx, transports: LockedTransport[], patch: StepPatch): Promise<void> {
  const rows = rowsIn(transports);
  for (const row of rows) {
    demandAction(tx, row, 'load');
    if (row.in_transit_on)
      throw new ApiError(
        'conflict',
        `${plateOrVin(row.vehicle)} is still in transit on ${row.in_transit_on}`,
      );
  }
  const steps = stepsOf(tx, transports, 'loading', patch);
  await markTaken(tx, 'loading', steps).catch((error: unknown) => {
    // The index finds the transports that the caller may not see, such as a rival's.
    if (!isDatabaseError(error) || error.constraint !== 'transport_one_in_transit') throw error;
    const car = rows[0] && rows.length === 1 ? plateOrVin(rows[0].vehicle) : 'One of these cars';
    throw new ApiError('conflict', `${car} is still in transit on another transport`);
  });
  await recordSteps(tx, steps, patch);
}

export async function deliverTransports(
  tx: Tx,
  transports: LockedTransport[],
  patch: StepPatch,
): Promise<void> {
  for (const { row } of transports) demandAction(tx, row, 'deliver');
  const steps = stepsOf(tx, transports, 'delivery', patch);
  await markTaken(tx, 'delivery', steps);
  await recordSteps(tx, steps, patch);
}
