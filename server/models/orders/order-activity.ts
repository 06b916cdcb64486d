import { changesBetween, type Change } from '@yardline/domain/activity';
import { ORDER_STATUS_LABELS, type Order } from '@yardline/domain/order';
import { callSign } from '@yardline/domain/vehicle';
import type { Tx } from '../../db/transaction';
import { applyConsequences, type Happening } from '../activity/consequences';
import type { Notice } from '../activity/notice';
import { involvePartner } from './order-partner';

export function recordOnOrder(
  tx: Tx,
  { org_id, id }: Order,
  happening: Omit<Happening, 'ownerId' | 'target'>,
): Promise<void> {
  return applyConsequences(tx, { ownerId: org_id, target: { type: 'order', id }, ...happening });
}

function tellAssignee(order: Order, topic: Notice['topic'], text: string): Notice {
  return {
    text,
    topic,
    target: { type: 'order', id: order.id },
    users: [order.assignee_user_id],
    organisations: [order.assignee_org_id],
  };
}

/** Names nobody, because a subscriber may be a supplier that lost the order. */
function statusNotice(order: Order): Notice {
  const text = `${order.number} is ${ORDER_STATUS_LABELS[order.status].toLowerCase()}: ${order.title}`;
  return { ...tellAssignee(order, 'orders', text), subscribersOf: [order.id] };
}

export async function recordCreation(tx: Tx, order: Order): Promise<void> {
  const notice = tellAssignee(order, 'always', `New order ${order.number}: ${order.title}`);
  await recordOnOrder(tx, order, {
    action: 'created',
    summary: 'Order created',
    partner: 'all',
    notices: [{ ...notice, admins: true }],
  });
  await recordAssignment(
    tx,
    { ...order, status: 'open', assignee_user_id: null, assignee_org_id: null },
    order,
  );
}

/** The row never names the former assignee, and of the partners only the new one reads it. */
export async function recordAssignment(tx: Tx, before: Order, after: Order): Promise<void> {
  const { assignee_user_id, assignee_org_id, assignee_name, number, title } = after;
  if (before.assignee_user_id === assignee_user_id && before.assignee_org_id === assignee_org_id) return;
  if (assignee_org_id) await involvePartner(tx, after, assignee_org_id);
  const changes = statusChanges(before, after);
  const topic = assignee_user_id === tx.actor.id ? 'orders' : 'always';
  await recordOnOrder(tx, after, {
    action: changes.length ? 'status_changed' : 'assigned',
    summary: assignee_name ? `Assigned to ${assignee_name}` : 'Assignee removed',
    changes,
    partner: assignee_org_id,
    notices: [
      tellAssignee(after, topic, `${number} is assigned to you: ${title}`),
      ...(changes.length ? [statusNotice(after)] : []),
    ],
  });
}

function statusChanges(before: Order, after: Order): Change[] {
  return changesBetween({ status: before.status }, { status: after.status });
}

export async function recordEdit(tx: Tx, before: Order, after: Order): Promise<void> {
  const inWords = ({ title, vehicle, due_date }: Order): Record<string, string | null> => ({
    title,
    vehicle: vehicle && callSign(vehicle),
    due_date,
  });
  const changes = changesBetween(inWords(before), inWords(after));
  if (!changes.length && before.description === after.description) return;
  await recordOnOrder(tx, after, {
    action: 'edited',
    summary: changes.length ? 'Details changed' : 'Description changed',
    changes,
    // An earlier vehicle or title is not for those who joined the order since.
    partner: before.assignee_org_id,
  });
}

export function recordStep(tx: Tx, before: Order, after: Order, summary: string): Promise<void> {
  const { actor } = tx;
  const bearsOnVehicle = before.status === 'in_progress' || after.status === 'in_progress';
  const cause = `${after.number}: ${summary.toLowerCase()}`;
  return recordOnOrder(tx, after, {
    action: 'status_changed',
    summary,
    changes: statusChanges(before, after),
    // The row carries its author's name.
    partner: actor.role === 'external' ? actor.org_id : 'all',
    vehicle: bearsOnVehicle && after.vehicle_id ? { id: after.vehicle_id, cause } : null,
    notices: [statusNotice(after)],
  });
}
