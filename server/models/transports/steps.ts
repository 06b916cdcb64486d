import type { TransportStatus } from '@yardline/domain/transport';
import type { TransportPatch } from '@yardline/domain/transport-input';
import { stepTo } from '@yardline/domain/transport-steps';
import { momentInWords } from '@yardline/domain/transport-window';
import { callSign } from '@yardline/domain/vehicle';
import type { Tx } from '../../db/transaction';
import { invalid, ApiError } from '../../api-error';
import { demandAction, type TransportValues } from './lock';
import type { TransportRow } from './read';

/** A phone that says "now" may be this far ahead of the server. */
const CLOCK_SLACK_MS = 60_000;

export const NOT_DECLINED = { declined_at: null, decline_reason: null } satisfies TransportValues;

function actualTime(named: string | undefined): string {
  const now = Date.now();
  const moment = named ? Date.parse(named) : now;
  if (moment > now + CLOCK_SLACK_MS) throw invalid('occurred_at', 'This time is in the future');
  return new Date(Math.min(moment, now)).toISOString();
}

async function demandNotOnTheRoad(tx: Tx, { org_id, vehicle_id, vehicle }: TransportRow): Promise<void> {
  const moving = tx.db
    .selectFrom('transport')
    .select('number')
    .where((eb) => eb.and({ vehicle_id, status: 'in_transit' }));
  if (!(await tx.asEffects(org_id, () => moving.executeTakeFirst()))) return;
  // Asked again with the caller's own rights, since the other job may be a rival's.
  const other = (await moving.executeTakeFirst())?.number ?? 'another transport';
  throw new ApiError('conflict', `${callSign(vehicle)} is still in transit on ${other}`);
}

/** "Now" would overrule an inspection made since the loading, so then the real time is needed. */
async function demandNoInspectionSince(
  tx: Tx,
  { org_id, vehicle_id }: TransportRow,
  loadedAt: string,
): Promise<void> {
  const inspections = tx.db
    .selectFrom('inspection')
    .select('id')
    .where('vehicle_id', '=', vehicle_id)
    .where('performed_at', '>', loadedAt)
    .where('deleted_at', 'is', null)
    .limit(1);
  if (await tx.asEffects(org_id, () => inspections.executeTakeFirst())) {
    throw invalid(
      'occurred_at',
      'This vehicle has been inspected since it was loaded. When was it delivered?',
    );
  }
}

async function deliveryTime(tx: Tx, transport: TransportRow, named: string | undefined): Promise<string> {
  const moment = actualTime(named);
  const loadedAt = transport.loaded_at ?? moment;
  if (!named) await demandNoInspectionSince(tx, transport, loadedAt);
  else if (moment < loadedAt) {
    throw invalid(
      'occurred_at',
      `This is before the loading, at ${momentInWords(loadedAt, transport.timezone)}`,
    );
  }
  // Another server's clock may have dated the loading a moment ahead of this one's.
  return moment < loadedAt ? loadedAt : moment;
}

/** What a move to another status stores, once it has been checked that this user may make it now. */
export async function stepValues(
  tx: Tx,
  transport: TransportRow,
  status: TransportStatus,
  { occurred_at, reason }: TransportPatch,
): Promise<TransportValues> {
  const step = stepTo(status);
  if (!step) throw new ApiError('conflict', `${transport.number} cannot go back to requested`);
  demandAction(tx, transport, step);
  const now = new Date().toISOString();
  switch (step) {
    case 'schedule':
      return { status, scheduled_at: now, ...NOT_DECLINED };
    case 'load':
      await demandNotOnTheRoad(tx, transport);
      return { status, loaded_at: actualTime(occurred_at), ...NOT_DECLINED };
    case 'deliver':
      return { status, delivered_at: await deliveryTime(tx, transport, occurred_at) };
    case 'cancel':
      return { status, cancelled_at: now, cancel_reason: reason ?? null };
  }
}
