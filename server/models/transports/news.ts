import type { Change } from '@yardline/domain/activity';
import { placeName, TRANSPORT_STATUS_LABELS, type TransportStatus } from '@yardline/domain/transport';
import { transportChanges } from '@yardline/domain/transport-changes';
import { momentInWords, windowInWords } from '@yardline/domain/transport-window';
import { callSign } from '@yardline/domain/vehicle';
import type { Tx } from '../../db/transaction';
import { applyConsequences, type Happening } from '../activity/consequences';
import type { Notice } from '../activity/notice';
import type { TransportRow } from './read';

type Entry = Omit<Happening, 'ownerId' | 'target'>;

const STEP_WORDS: Record<TransportStatus, string> = {
  requested: 'Requested',
  scheduled: 'Scheduled',
  in_transit: 'Loaded',
  delivered: 'Delivered',
  cancelled: 'Cancelled',
};

/** Adds a line to a transport's timeline. Unless told otherwise, its present carrier is the one partner to read it. */
export function record(tx: Tx, transport: TransportRow, entry: Entry): Promise<void> {
  const { id, org_id, carrier_org_id } = transport;
  return applyConsequences(tx, {
    ownerId: org_id,
    target: { type: 'transport', id },
    partner: carrier_org_id,
    ...entry,
  });
}

/** For those who work on a transport: its carrier, whoever booked it and, once loaded, the yard that awaits it. */
export function noticeOf(transport: TransportRow, news: string): Notice {
  return {
    text: `${transport.number} ${news}`,
    topic: 'transports',
    target: { type: 'transport', id: transport.id },
    users: [transport.booked_by],
    organisations: [transport.carrier_org_id],
    employeesAt: transport.loaded_at ? [transport.to_location_id] : [],
    readableAt: [transport.from_location_id, transport.to_location_id],
  };
}

/** It names no target, since the carrier that it is for can no longer open one. */
export function withdrawalNotice({ number, carrier_org_id }: TransportRow): Notice {
  return {
    text: `${number} was withdrawn`,
    topic: 'transports',
    target: null,
    organisations: [carrier_org_id],
  };
}

function jobInWords(transport: TransportRow): string {
  const route = `${placeName(transport, 'from')} → ${placeName(transport, 'to')}`;
  return `${callSign(transport.vehicle)}, ${route}, ${windowInWords(transport, transport.timezone)}`;
}

/** The news of a transport's present status, which the vehicle's subscribers get too. */
export function statusNotice(transport: TransportRow, aside = ''): Notice {
  const [car, destination] = [callSign(transport.vehicle), placeName(transport, 'to')];
  const details: Partial<Record<TransportStatus, string>> = {
    in_transit: `${car} is on its way to ${destination}`,
    delivered: `${car} is at ${destination}`,
  };
  const { status } = transport;
  const news = `${STEP_WORDS[status].toLowerCase()}${aside}: ${details[status] ?? jobInWords(transport)}`;
  return { ...noticeOf(transport, news), subscribersOf: [transport.vehicle_id] };
}

export function statusEntry(from: TransportStatus, to: TransportStatus): Entry {
  const change = { field: 'status', from: TRANSPORT_STATUS_LABELS[from], to: TRANSPORT_STATUS_LABELS[to] };
  return { action: 'status_changed', summary: STEP_WORDS[to], changes: [change] };
}

function recordStep(tx: Tx, before: TransportRow, after: TransportRow): Promise<void> {
  const { status, number, vehicle_id, loaded_at } = after;
  return record(tx, after, {
    ...statusEntry(before.status, status),
    note: after.cancel_reason,
    occurredAt: after.cancelled_at ?? after.delivered_at ?? loaded_at ?? undefined,
    vehicle: loaded_at ? { id: vehicle_id, cause: `${number} ${STEP_WORDS[status].toLowerCase()}` } : null,
    notices: [statusNotice(after)],
  });
}

/** The line that names the old carrier is the owner's alone. The new one gets a line of its own. */
async function recordHandOff(
  tx: Tx,
  before: TransportRow,
  after: TransportRow,
  changes: Change[],
): Promise<void> {
  const summary = after.carrier_name ? `Assigned to ${after.carrier_name}` : 'Given to an own driver';
  if (before.carrier_org_id) {
    await record(tx, after, {
      action: 'withdrawn',
      summary: `Withdrawn from ${before.carrier_name}`,
      changes,
      partner: null,
      notices: [withdrawalNotice(before)],
    });
    if (!after.carrier_org_id) return;
  }
  await record(tx, after, {
    action: 'assigned',
    summary,
    changes: before.carrier_org_id ? [] : changes,
    notices: [noticeOf(after, `${summary.charAt(0).toLowerCase()}${summary.slice(1)}: ${jobInWords(after)}`)],
  });
}

function editInWords(transport: TransportRow, changes: Change[]): { summary: string; news: string } {
  const fields = changes.map(({ field }) => field);
  if (fields.includes('window'))
    return { summary: 'Rescheduled', news: `rescheduled: ${jobInWords(transport)}` };
  if (fields.some((field) => !['driver', 'truck', 'eta'].includes(field))) {
    return { summary: 'Details changed', news: `changed: ${jobInWords(transport)}` };
  }
  const car = callSign(transport.vehicle);
  return fields.includes('eta') && transport.eta
    ? {
        summary: 'ETA given',
        news: `is expected ${momentInWords(transport.eta, transport.timezone)}: ${car}`,
      }
    : { summary: 'Driver details changed', news: `has new driver details: ${car}` };
}

/** Puts on the timeline, and tells people, all that differs between two versions of a transport. */
export async function recordChanges(tx: Tx, before: TransportRow, after: TransportRow): Promise<void> {
  const changes = transportChanges(before, after).filter(({ field }) => field !== 'status');
  const hasStepped = before.status !== after.status;
  const hasNewCarrier = before.carrier_org_id !== after.carrier_org_id;
  const wasTakenOver = before.declined_at !== null && after.declined_at === null && !hasStepped;

  if (hasNewCarrier || wasTakenOver) {
    await recordHandOff(tx, before, after, changes);
  } else if (changes.length > 0) {
    const { summary, news } = editInWords(after, changes);
    await record(tx, after, {
      action: 'edited',
      summary,
      changes,
      notices: hasStepped ? [] : [noticeOf(after, news)],
    });
  }
  if (hasStepped) await recordStep(tx, before, after);
}
