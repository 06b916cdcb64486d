import { momentInWords } from '@yardline/domain/transport-window';
import { plateOrVin } from '@yardline/domain/vehicle';
import { ApiError, invalid } from '../../api-error';
import { isDatabaseError } from '../../db/database-error';
import type { EffectsTx, Tx } from '../../db/transaction';
import { settleVehicleAfter } from '../vehicles/vehicle-state';
import type { LockedTransport } from './lock';
import { demandAction } from './permission';
import type { TransportRow } from './read';
import { NOT_DECLINED, saveTransport } from './save';

/** A phone that says "now" may be this far ahead of the server. */
const CLOCK_SLACK_MS = 60_000;

function actualTime(named: string | undefined): string {
  const now = Date.now();
  const moment = named ? Date.parse(named) : now;
  if (moment > now + CLOCK_SLACK_MS) throw invalid('occurred_at', 'This time is in the future');
  return new Date(Math.min(moment, now)).toISOString();
}

function deliveryTime({ loaded_at, timezone }: TransportRow, named: string | undefined): string {
  const moment = actualTime(named);
  if (!loaded_at || moment >= loaded_at) return moment;
  if (named)
    throw invalid('occurred_at', `This is before the loading, at ${momentInWords(loaded_at, timezone)}`);
  // Another server's clock has dated the loading a moment ahead of this one's.
  return loaded_at;
}

function stillInTransit({ vehicle }: TransportRow, other: string): ApiError {
  return new ApiError('conflict', `${plateOrVin(vehicle)} is still in transit on ${other}`);
}

async function demandNotInTransit({ db }: Tx, row: TransportRow): Promise<void> {
  const moving = db.selectFrom('transport').select('number').where('vehicle_id', '=', row.vehicle_id);
  const other = await moving.where('status', '=', 'in_transit').executeTakeFirst();
  if (other) throw stillInTransit(row, other.number);
}

/** A delivery dated "now" would overrule an inspection made since the loading, so then the real time is needed. */
async function demandNotInspected({ db }: EffectsTx, { vehicle_id, loaded_at }: TransportRow): Promise<void> {
  const inspection = await db
    .selectFrom('inspection')
    .select('id')
    .where('vehicle_id', '=', vehicle_id)
    .where('performed_at', '>', loaded_at)
    .where('deleted_at', 'is', null)
    .executeTakeFirst();
  if (inspection) {
    throw invalid(
      'occurred_at',
      'This vehicle has been inspected since it was loaded. When was it delivered?',
    );
  }
}

export async function scheduleTransport(tx: Tx, transport: LockedTransport): Promise<void> {
  demandAction(tx, transport.row, 'schedule');
  const values = { status: 'scheduled', scheduled_at: new Date().toISOString(), ...NOT_DECLINED } as const;
  tx.emit({ type: 'transport.scheduled', ...(await saveTransport(tx, transport, values)) });
}

export async function loadTransport(tx: Tx, transport: LockedTransport, at?: string): Promise<void> {
  const { row } = transport;
  demandAction(tx, row, 'load');
  await demandNotInTransit(tx, row);
  const values = { status: 'in_transit', loaded_at: actualTime(at), ...NOT_DECLINED } as const;
  const saved = await saveTransport(tx, transport, values).catch((error: unknown) => {
    // The index finds the transports that the caller may not see, such as a rival's.
    const isMoving = isDatabaseError(error) && error.constraint === 'transport_one_in_transit';
    throw isMoving ? stillInTransit(row, 'another transport') : error;
  });
  tx.emit({ type: 'transport.loaded', ...saved });
  await settleVehicleAfter(
    tx.asEffects(row.org_id),
    row.vehicle_id,
    `${row.number} loaded`,
    values.loaded_at,
  );
}

export async function deliverTransport(tx: Tx, transport: LockedTransport, at?: string): Promise<void> {
  const { row } = transport;
  demandAction(tx, row, 'deliver');
  const values = { status: 'delivered', delivered_at: deliveryTime(row, at) } as const;
  tx.emit({ type: 'transport.delivered', ...(await saveTransport(tx, transport, values)) });
  const effects = tx.asEffects(row.org_id);
  // A carrier cannot see inspections, so this check waits for the effects role. A refusal undoes the write.
  if (!at) await demandNotInspected(effects, row);
  await settleVehicleAfter(effects, row.vehicle_id, `${row.number} delivered`, values.delivered_at);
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
