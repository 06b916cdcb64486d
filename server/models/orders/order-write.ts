import {
  hasOrderRight,
  isOpenOrder,
  isUnstarted,
  ORDER_STATUS_LABELS,
  ORDER_STEP_DONE_LABELS,
  orderFieldsOf,
  stepBetween,
  SUPPLIER_TYPES,
  type Order,
  type OrderFields,
  type OrderInput,
  type OrderPatch,
  type OrderStatus,
} from '@yardline/domain/order';
import type { VehicleIdentity } from '@yardline/domain/vehicle';
import { sql, type UpdateObject } from 'kysely';
import { isDeepStrictEqual } from 'node:util';
import { createOnce, type Created } from '../../db/create-once';
import { jsonb } from '../../db/expressions';
import type { DB } from '../../db/tables';
import type { EffectsTx, Tx } from '../../db/transaction';
import { invalid, ApiError } from '../../api-error';
import { demandPartner } from '../accounts/connection';
import { readOrder, seeOrder, type SeenOrder } from './order';
import { damagesForOrder } from './order-damages';
import { demandOrderAction, lockOrder, statusForbids } from './order-lock';
import { headingOf } from './order-paper';
import { demand, demandConfirmation, demandVersion } from '../accounts/permission';
import { announceNewAssignee, readOrderPeople } from './order-partner';
import { readApprovedQuote, rejectPendingQuotes, rejectQuote } from './quote-rejection';
import { identityOf, IDENTITY_COLUMNS } from '../vehicles/vehicle-identity';
import { lockVehicles } from '../vehicles/vehicle-lock';
import { settleVehicleAfter } from '../vehicles/vehicle-state';

type Columns = UpdateObject<DB, 'work_order'>;
type Assignee = Pick<OrderFields, 'assignee_user_id' | 'assignee_org_id'>;

async function demandVehicle({ db }: Tx, id: string): Promise<VehicleIdentity & { location_id: string }> {
  const query = db.selectFrom('vehicle').select([...IDENTITY_COLUMNS, 'location_id']);
  const vehicle = await query.where('id', '=', id).where('deleted_at', 'is', null).executeTakeFirst();
  if (!vehicle) throw invalid('vehicle_id', 'Choose one of your vehicles');
  return vehicle;
}

async function vehicleColumns(
  tx: Tx,
  id: string | null,
): Promise<Pick<Columns, 'vehicle_id' | 'vehicle' | 'location_id'>> {
  if (!id) {
    if (tx.actor.role === 'employee')
      throw invalid('vehicle_id', 'Choose a vehicle at one of your locations');
    return { vehicle_id: null, vehicle: null, location_id: null };
  }
  await lockVehicles(tx, tx.actor.org_id, [id]);
  const vehicle = await demandVehicle(tx, id);
  return { vehicle_id: id, vehicle: jsonb(identityOf(vehicle)), location_id: vehicle.location_id };
}

async function assignment(
  tx: Tx,
  { assignee_user_id = null, assignee_org_id = null }: Partial<Assignee>,
): Promise<Assignee & { status: OrderStatus }> {
  if (assignee_user_id && assignee_org_id) {
    throw invalid('assignee_org_id', 'Assign it to an employee or to an organisation, not to both');
  }
  if (assignee_org_id) await demandPartner(tx, assignee_org_id, SUPPLIER_TYPES, 'assignee_org_id');
  if (assignee_user_id) {
    const user = tx.db.selectFrom('app_user').select('active').where('id', '=', assignee_user_id);
    if (!(await user.executeTakeFirst())?.active)
      throw invalid('assignee_user_id', 'Choose an active colleague');
  }
  return {
    assignee_user_id,
    assignee_org_id,
    status: assignee_user_id || assignee_org_id ? 'assigned' : 'open',
  };
}

export async function updateOrder(tx: Tx, id: string, columns: Columns): Promise<Order> {
  await tx.db
    .updateTable('work_order')
    .set({ ...columns, version: sql`version + 1`, updated_at: sql`now()` })
    .where('id', '=', id)
    .execute();
  return readOrder(tx, id);
}

export function addOrder(tx: Tx, input: OrderInput): Promise<Created<Order>> {
  demand(tx, 'editOrders', 'create orders');
  return createOnce(tx, {
    kind: 'order',
    input,
    read: (id) => readOrder(tx, id),
    async insert(id) {
      const { title, description, due_date, vehicle_id = null, damage_ids = [] } = input;
      const columns = { ...(await vehicleColumns(tx, vehicle_id)), ...(await assignment(tx, input)) };
      const damages = jsonb(await damagesForOrder(tx, vehicle_id, damage_ids));
      await tx.db
        .insertInto('work_order')
        .values({
          ...columns,
          id,
          org_id: tx.actor.org_id,
          created_by: tx.actor.id,
          title,
          description,
          damages,
          due_date,
        })
        .execute();
      const order = await readOrder(tx, id);
      tx.emit({ type: 'order.created', record: order });
      const unassigned = { ...order, status: 'open', assignee_user_id: null, assignee_org_id: null } as const;
      await announceNewAssignee(tx.asEffects(order.org_id), unassigned, order);
    },
  });
}

/** The fields that a patch really changes. Naming an assignee of one kind takes off one of the other. */
function changedFields(order: Order, patch: Partial<OrderFields>): Partial<OrderFields> {
  const cleared = patch.assignee_user_id || patch.assignee_org_id;
  const wanted = { ...(cleared && { assignee_user_id: null, assignee_org_id: null }), ...patch };
  const stored = orderFieldsOf(order);
  return Object.fromEntries(
    Object.entries(wanted).filter(
      ([field, value]) => !isDeepStrictEqual(value, stored[field as keyof OrderFields]),
    ),
  );
}

/** An approved quote is a promise to its supplier, which ends when the order goes to someone else. */
async function endApprovedQuote(
  tx: Tx,
  order: Order,
  nextSupplierId: string | null,
  confirm: OrderPatch['confirm'],
): Promise<void> {
  const effects = tx.asEffects(order.org_id);
  const quote = await readApprovedQuote(effects, order);
  if (!quote || quote.supplier_org_id === nextSupplierId) return;
  if (tx.actor.role === 'employee') {
    throw new ApiError(
      'forbidden',
      'This order has an approved quote. Ask an admin or a planner to change its assignee.',
    );
  }
  if (confirm === false) {
    demandConfirmation([
      `${quote.number} from ${quote.supplier_name} is approved. Taking the order from them rejects it, and they are told.`,
    ]);
  }
  await rejectQuote(effects, order, quote.id, { formerAssigneeId: order.assignee_org_id });
}

/** Only requests and drafts follow their order. What was submitted or sent keeps its words. */
async function updateUnsentPapers({ db }: EffectsTx, order: Order): Promise<void> {
  const heading = headingOf(order);
  await db
    .updateTable('quote')
    .set(heading)
    .where('order_id', '=', order.id)
    .where('status', '=', 'requested')
    .execute();
  await db
    .updateTable('invoice')
    .set(heading)
    .where('order_id', '=', order.id)
    .where('status', '=', 'draft')
    .execute();
}

async function editDetails(
  tx: Tx,
  seen: SeenOrder,
  { damage_ids, ...fields }: Partial<OrderFields>,
  confirm: OrderPatch['confirm'],
): Promise<void> {
  const before = seen.order;
  demandOrderAction(seen, 'edit', 'edit this order');
  const isStarted = !isUnstarted(before.status);
  let columns: Columns = fields;
  if (fields.vehicle_id !== undefined) {
    if (isStarted) throw statusForbids(before, 'change its vehicle');
    columns = { ...columns, ...(await vehicleColumns(tx, fields.vehicle_id)) };
  }
  const { vehicle_id = before.vehicle_id } = fields;
  const isSameCar = vehicle_id === before.vehicle_id;
  if (damage_ids || !isSameCar) {
    const damages = await damagesForOrder(tx, vehicle_id, damage_ids ?? [], isSameCar ? before.damages : []);
    columns = { ...columns, damages: jsonb(damages) };
  }
  if (fields.assignee_user_id !== undefined || fields.assignee_org_id !== undefined) {
    const { status, assignee_org_id } = await assignment(tx, { ...before, ...fields });
    if (isStarted && status === 'open') throw statusForbids(before, 'leave it without an assignee');
    if (!isStarted) columns = { ...columns, status };
    await endApprovedQuote(tx, before, assignee_org_id, confirm);
  }
  const after = await updateOrder(tx, before.id, columns);
  const effects = tx.asEffects(after.org_id);
  if (fields.title !== undefined || fields.vehicle_id !== undefined) await updateUnsentPapers(effects, after);
  tx.emit({ type: 'order.edited', record: after, before, ...(await readOrderPeople(effects, after)) });
  await announceNewAssignee(effects, before, after);
}

async function changeStatus(tx: Tx, { order, standing }: SeenOrder, status: OrderStatus): Promise<void> {
  if (status === order.status) return;
  if (!hasOrderRight('start', standing)) {
    throw new ApiError('forbidden', 'Only the assignee or an admin may change the status');
  }
  if (order.status === 'open' && status === 'assigned') {
    throw invalid('status', 'Choose an assignee, and the order becomes assigned');
  }
  const step = stepBetween(order.status, status);
  if (!step) throw statusForbids(order, `mark it ${ORDER_STATUS_LABELS[status].toLowerCase()}`);
  const after = await updateOrder(tx, order.id, { status });

  const effects = tx.asEffects(order.org_id);
  tx.emit({
    type: 'order.step_taken',
    record: after,
    before: order,
    step,
    ...(await readOrderPeople(effects, order)),
  });
  if (order.vehicle_id && [order.status, status].includes('in_progress')) {
    const cause = `${order.number}: ${ORDER_STEP_DONE_LABELS[step].toLowerCase()}`;
    await settleVehicleAfter(effects, order.vehicle_id, cause);
  }
  if (!isOpenOrder(status)) await rejectPendingQuotes(effects, order, { reason: 'the order has ended' });
}

export async function editOrder(tx: Tx, id: string, patch: OrderPatch): Promise<Order> {
  const { status, version, confirm, ...wanted } = patch;
  const first = await seeOrder(tx, id);
  const fields = (order: Order): Partial<OrderFields> => changedFields(order, wanted);
  const { vehicle_id } = fields(first.order);
  if (vehicle_id) {
    demandOrderAction(first, 'edit', 'edit this order');
    await demandVehicle(tx, vehicle_id);
  }
  let seen = await lockOrder(tx, id, vehicle_id);
  const before = seen.order;
  if (!hasOrderRight('edit', seen.standing) && !hasOrderRight('start', seen.standing)) {
    throw new ApiError('forbidden', 'You may read this order, but not change it');
  }
  demandVersion(before.version, version, 'order');
  if (Object.keys(fields(before)).length) {
    await editDetails(tx, seen, fields(before), confirm);
    seen = await seeOrder(tx, id);
  }
  if (status && status !== before.status) await changeStatus(tx, seen, status);
  return readOrder(tx, id);
}

/** Its quotes go with it. Its invoices stay, since they were or will be sent to someone. */
export async function deleteOrder(tx: Tx, id: string): Promise<void> {
  const seen = await lockOrder(tx, id);
  demandOrderAction(seen, 'delete', 'delete orders');
  const { order } = seen;
  const effects = tx.asEffects(order.org_id);
  const people = await readOrderPeople(effects, order);
  const deleted = { deleted_at: sql<string>`now()` };
  await tx.db.updateTable('work_order').set(deleted).where('id', '=', id).execute();
  await tx.db
    .updateTable('quote')
    .set(deleted)
    .where('order_id', '=', id)
    .where('deleted_at', 'is', null)
    .execute();
  tx.emit({ type: 'order.deleted', record: order, ...people });
  if (order.vehicle_id) await settleVehicleAfter(effects, order.vehicle_id, `${order.number} deleted`);
}
