import type { StepKind } from '@yardline/domain/handover';
import { isOpen } from '@yardline/domain/transport';
import type { AnyTx, EffectsTx, Tx } from '../../db/transaction';
import type { Named } from '../activity/events';
import { settleVehicleAfter } from '../vehicles/vehicle-state';
import type { LockedTransport } from './lock';
import { demandAction } from './permission';
import type { TransportRow } from './read';
import { NOT_DECLINED, saveTransport, type TransportValues } from './save';

export async function scheduleTransport(tx: Tx, transport: LockedTransport): Promise<void> {
  demandAction(tx, transport.row, 'schedule');
  const values = { status: 'scheduled', scheduled_at: new Date().toISOString(), ...NOT_DECLINED } as const;
  tx.emit({ type: 'transport.scheduled', ...(await saveTransport(tx, transport, values)) });
}

// A loading or delivery is a handover, so `handovers/` checks it, stores it and settles the vehicle around these.

export async function markLoaded(
  tx: AnyTx,
  transport: LockedTransport,
  at: string,
  author?: Named,
): Promise<void> {
  const schedule = transport.row.status === 'requested' && { scheduled_at: at };
  const values = { status: 'in_transit', loaded_at: at, ...NOT_DECLINED, ...schedule } as const;
  tx.emit({ type: 'transport.loaded', ...(await saveTransport(tx, transport, values)), author });
}

/** A loading that nobody recorded is inferred. */
function deliveredAt({ status, scheduled_at, loaded_at }: TransportRow, at: string): TransportValues {
  const delivered = { status: 'delivered', delivered_at: at } as const;
  if (status === 'requested' || status === 'scheduled')
    return { ...delivered, scheduled_at: scheduled_at ?? at, loaded_at: at, inferred_from: status };
  return { ...delivered, loaded_at: loaded_at && loaded_at < at ? loaded_at : at };
}

export async function markDelivered(
  tx: AnyTx,
  transport: LockedTransport,
  at: string,
  author?: Named,
): Promise<void> {
  const saved = await saveTransport(tx, transport, deliveredAt(transport.row, at));
  tx.emit({ type: 'transport.delivered', ...saved, author });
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
export async function completePickup(
  effects: EffectsTx,
  transport: LockedTransport,
  inspector: Named,
  at: string,
): Promise<void> {
  if (!isOpen(transport.row.status)) return void (await retimeStep(effects, transport, 'delivery', at));
  const saved = await saveTransport(effects, transport, deliveredAt(transport.row, at));
  effects.emit({ type: 'transport.received', ...saved, author: inspector });
}

export async function cancelTransport(
  tx: Tx,
  transport: LockedTransport,
  reason?: string | null,
): Promise<void> {
  const { row } = transport;
  demandAction(tx, row, 'cancel');
  const values = {
    status: 'cancelled',
    cancelled_at: new Date().toISOString(),
    cancel_reason: reason ?? null,
  } as const;
  tx.emit({ type: 'transport.cancelled', ...(await saveTransport(tx, transport, values)) });
  if (!row.loaded_at) return;
  await settleVehicleAfter(
    tx.asEffects(row.org_id),
    row.vehicle_id,
    `${row.number} cancelled`,
    values.cancelled_at,
  );
}
