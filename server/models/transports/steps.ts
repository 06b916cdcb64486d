import type { StepKind } from '@yardline/domain/handover';
import { isOpen } from '@yardline/domain/transport';
import type { AnyTx, EffectsTx, Tx } from '../../db/transaction';
import type { Named } from '../activity/events';
import { settleVehiclesAfter } from '../vehicles/vehicle-state';
import type { LockedTransport } from './lock';
import { demandAction } from './permission';
import type { TransportRow } from './read';
import { NOT_DECLINED, saveTransport, saveTransports, type TransportValues } from './save';

export async function scheduleTransports(tx: Tx, transports: LockedTransport[]): Promise<void> {
  for (const { row } of transports) demandAction(tx, row, 'schedule');
  const values = { status: 'scheduled', scheduled_at: new Date().toISOString(), ...NOT_DECLINED } as const;
  for (const saved of await saveTransports(tx, transports, () => values))
    tx.emit({ type: 'transport.scheduled', ...saved });
}

// A loading or delivery is a handover, so `handovers/` checks it, stores it and settles the vehicle around these.

export interface TakenStep {
  transport: LockedTransport;
  at: string;
  author: Named;
}

function loadedAt({ status }: TransportRow, at: string): TransportValues {
  return {
    status: 'in_transit',
    loaded_at: at,
    ...NOT_DECLINED,
    ...(status === 'requested' && { scheduled_at: at }),
  };
}

/** A loading that nobody recorded is inferred. */
function deliveredAt({ status, scheduled_at, loaded_at }: TransportRow, at: string): TransportValues {
  const delivered = { status: 'delivered', delivered_at: at } as const;
  if (status === 'requested' || status === 'scheduled')
    return { ...delivered, scheduled_at: scheduled_at ?? at, loaded_at: at, inferred_from: status };
  return { ...delivered, loaded_at: loaded_at && loaded_at < at ? loaded_at : at };
}

const STEP_EVENTS = { loading: 'transport.loaded', delivery: 'transport.delivered' } as const;
type StepEvent = (typeof STEP_EVENTS)[StepKind] | 'transport.received';

export async function markTaken(
  tx: AnyTx,
  kind: StepKind,
  steps: TakenStep[],
  type: StepEvent = STEP_EVENTS[kind],
): Promise<void> {
  const values = steps.map(({ transport, at }) =>
    (kind === 'loading' ? loadedAt : deliveredAt)(transport.row, at),
  );
  const saved = await saveTransports(
    tx,
    steps.map(({ transport }) => transport),
    (_row, index) => values[index] ?? {},
  );
  for (const [index, each] of saved.entries()) tx.emit({ type, ...each, author: steps[index]?.author });
}

/** For a step that was taken already: the earliest time counts, and replaces an inferred one. Says if this one does. */
export async function retimeStep(
  effects: EffectsTx,
  transport: LockedTransport,
  kind: StepKind,
  at: string,
): Promise<boolean> {
  const { loaded_at, loading_inferred, delivered_at } = transport.row;
  if (!loaded_at) return false;
  const loading = (loading_inferred || at < loaded_at) && { loaded_at: at, inferred_from: null };
  const isEarlier = delivered_at !== null && at < delivered_at && (loading_inferred || at >= loaded_at);
  const delivery = isEarlier && { delivered_at: at, loaded_at: loading_inferred ? at : loaded_at };
  const values = kind === 'loading' ? loading : delivery;
  if (values) await saveTransport(effects, transport, values);
  return Boolean(values);
}

/** A pickup whose vehicle is inspected on arrival has been delivered by then. */
export async function completePickups(effects: EffectsTx, arrivals: TakenStep[]): Promise<void> {
  const open = arrivals.filter(({ transport }) => isOpen(transport.row.status));
  for (const { transport, at } of arrivals.filter((arrival) => !open.includes(arrival)))
    await retimeStep(effects, transport, 'delivery', at);
  await markTaken(effects, 'delivery', open, 'transport.received');
}

export async function cancelTransports(
  tx: Tx,
  transports: LockedTransport[],
  reason: string | null = null,
): Promise<void> {
  for (const { row } of transports) demandAction(tx, row, 'cancel');
  const at = new Date().toISOString();
  const saved = await saveTransports(tx, transports, () => ({
    status: 'cancelled',
    cancelled_at: at,
    cancel_reason: reason,
  }));
  for (const each of saved) tx.emit({ type: 'transport.cancelled', ...each });
  const loaded = saved.map(({ record }) => record).filter(({ loaded_at }) => loaded_at);
  const causes = loaded.map(({ vehicle_id, number }) => ({
    vehicleId: vehicle_id,
    cause: `${number} cancelled`,
    at,
  }));
  await settleVehiclesAfter(tx.asEffects(tx.actor.org_id), causes);
}
