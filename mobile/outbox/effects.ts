import type { Condition } from '@yardline/domain/condition';
import { conditionAfter } from '@yardline/domain/sent-findings';
import { isOpen, type Transport, type TransportAction } from '@yardline/domain/transport';
import type { Job } from '@yardline/domain/transport-handovers';
import type { Yard } from '@yardline/domain/yard';
import { yardAfter, yardAfterStep } from '@yardline/domain/yard-after-inspection';
import type { QueueItem } from './entry';
import { happenedAt } from './steps';
import { walkInOf, yardAfterWalkIn } from './walk-in';

// What the device shows for a queued record, until the server says what it has made of it.

export function conditionAfterItem(condition: Condition, vehicleId: string, item: QueueItem): Condition {
  const { id, record, vehicle } = item;
  if (vehicle.id !== vehicleId || (record?.type !== 'inspection' && record?.type !== 'step'))
    return condition;
  const kind = record.type === 'step' ? record.body.handover : record.body.kind;
  return conditionAfter(condition, { ...record.body, id, kind, performed_at: happenedAt(item) });
}

export function jobConditionAfterItem(job: Job, item: QueueItem): Job {
  return { ...job, condition: conditionAfterItem(job.condition, job.vehicle_id, item) };
}

export function yardAfterItem(yard: Yard, item: QueueItem): Yard {
  const { id, record, vehicle, transport_id } = item;
  const walkIn = walkInOf(item);
  if (walkIn) return yardAfterWalkIn(yard, vehicle, walkIn);
  if (record?.type === 'inspection') return yardAfter(yard, record.body);
  if (record?.type !== 'step' || !transport_id) return yard;
  const { handover: kind, items, damages } = record.body;
  const step = { id, kind, items, damages, performed_at: happenedAt(item) };
  return yardAfterStep(yard, { ...step, vehicle_id: vehicle.id, transport_id });
}

/** Planning works on the server's status, so it waits until the server has the step. */
const STILL_OFFERED: TransportAction[] = ['comment', 'report_problem', 'resolve_problem', 'set_driver'];

function loaded<Shown extends Transport>(transport: Shown, loaded_at: string): Shown {
  return {
    ...transport,
    status: 'in_transit',
    loaded_at,
    awaits_confirmation: false,
    flags: transport.flags.filter((flag) => flag !== 'unconfirmed'),
    actions: ['deliver', ...transport.actions.filter((action) => STILL_OFFERED.includes(action))],
  };
}

function delivered<Shown extends Transport>(transport: Shown, delivered_at: string): Shown {
  return {
    ...transport,
    status: 'delivered',
    loaded_at: transport.loaded_at ?? delivered_at,
    loading_inferred: transport.loaded_at === null,
    delivered_at,
    awaits_confirmation: false,
    flags: transport.flags.filter((flag) => flag === 'problem' || flag === 'damage'),
    actions: ['comment'],
  };
}

function leftBehind<Shown extends Transport>(transport: Shown, declined_at: string): Shown {
  const offTheTruck = { trip_id: null, trip_number: null, driver_user_id: null, awaits_confirmation: false };
  return { ...transport, ...offTheTruck, declined_at, flags: [], actions: ['comment'] };
}

/** A step that was made for another car, or for a job that has ended, changes nothing. */
export function transportAfterItem<Shown extends Transport>(transport: Shown, item: QueueItem): Shown {
  const { record, transport_id, vehicle } = item;
  const isForIt = transport_id === transport.id && vehicle.id === transport.vehicle_id;
  if (!isForIt || !isOpen(transport.status)) return transport;
  if (record?.type === 'left_behind' && transport.status !== 'in_transit')
    return leftBehind(transport, happenedAt(item));
  if (record?.type !== 'step') return transport;
  if (record.body.handover === 'delivery') return delivered(transport, happenedAt(item));
  return transport.status === 'in_transit' ? transport : loaded(transport, happenedAt(item));
}
