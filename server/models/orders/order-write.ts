import {
  hasOrderRight,
  isOpenOrder,
  isUnstarted,
  ORDER_STATUS_LABELS,
  stepBetween,
  SUPPLIER_TYPES,
  type Order,
  type OrderFields,
  type OrderInput,
  type OrderPatch,
  type OrderStatus,
  type OrderStep,
} from '@yardline/domain/order';
import { sql, type UpdateObject } from 'kysely';
import { createOnce, type Created } from '../../db/create-once';
import { jsonb } from '../../db/expressions';
import type { DB } from '../../db/tables';
import type { Tx } from '../../db/transaction';
import { invalid, ApiError } from '../../api-error';
import { demandPartner } from '../accounts/connection';
import { readOrder, seeOrder, type SeenOrder } from './order';
import { recordAssignment, recordCreation, recordEdit, recordOnOrder, recordStep } from './order-activity';
import { demandOrderAction, lockOrder, statusForbids } from './order-lock';
import { headingOf } from './order-paper';
import { demand, demandVersion } from '../accounts/permission';
import { rejectQuotes } from './quote-activity';
import { identityOf, lockVehicle } from '../vehicles/vehicle-state';

type Columns = UpdateObject<DB, 'work_order'>;
type Assignee = Pick<OrderFields, 'assignee_user_id' | 'assignee_org_id'>;

const STEP_SUMMARIES: Record<OrderStep, string> = {
  start: 'Work started',
  finish: 'Work finished',
  cancel: 'Order cancelled',
};

async function demandVehicle({ db }: Tx, id: string): Promise<void> {
  const query = db.selectFrom('vehicle').select('id').where('id', '=', id).where('deleted_at', 'is', null);
  if (!(await query.executeTakeFirst())) throw invalid('vehicle_id', 'Choose one of your vehicles');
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
  await demandVehicle(tx, id);
  const vehicle = await lockVehicle(tx, tx.actor.org_id, id);
  // It may have been moved or deleted while we waited for the lock.
  await demandVehicle(tx, id);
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
      const { title, description, due_date, vehicle_id = null } = input;
      const columns = { ...(await vehicleColumns(tx, vehicle_id)), ...(await assignment(tx, input)) };
      await tx.db
        .insertInto('work_order')
        .values({ ...columns, id, org_id: tx.actor.org_id, title, description, due_date })
        .execute();
      await recordCreation(tx, await readOrder(tx, id));
    },
  });
}

/** The fields that a patch really changes. Naming an assignee of one kind takes off one of the other. */
function changedFields(order: Order, patch: Partial<OrderFields>): Partial<OrderFields> {
  const cleared = patch.assignee_user_id || patch.assignee_org_id;
  const wanted = { ...(cleared && { assignee_user_id: null, assignee_org_id: null }), ...patch };
  return Object.fromEntries(
    Object.entries(wanted).filter(([field, value]) => value !== order[field as keyof OrderFields]),
  );
}

async function editDetails(tx: Tx, seen: SeenOrder, fields: Partial<OrderFields>): Promise<void> {
  const before = seen.order;
  demandOrderAction(seen, 'edit', 'edit this order');
  const isStarted = !isUnstarted(before.status);
  let columns: Columns = fields;
  if (fields.vehicle_id !== undefined) {
    if (isStarted) throw statusForbids(before, 'change its vehicle');
    columns = { ...columns, ...(await vehicleColumns(tx, fields.vehicle_id)) };
  }
  if (fields.assignee_user_id !== undefined || fields.assignee_org_id !== undefined) {
    const { status } = await assignment(tx, { ...before, ...fields });
    if (isStarted && status === 'open') throw statusForbids(before, 'leave it without an assignee');
    if (!isStarted) columns = { ...columns, status };
  }
  const after = await updateOrder(tx, before.id, columns);
  if (fields.title !== undefined || fields.vehicle_id !== undefined) {
    await tx.asEffects(after.org_id, async () => {
      await tx.db.updateTable('quote').set(headingOf(after)).where('order_id', '=', after.id).execute();
      // A sent invoice is locked, heading and all.
      const drafts = tx.db.updateTable('invoice').where('status', '=', 'draft');
      await drafts.set(headingOf(after)).where('order_id', '=', after.id).execute();
    });
  }
  await recordEdit(tx, before, after);
  await recordAssignment(tx, before, after);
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
  await recordStep(tx, order, await updateOrder(tx, order.id, { status }), STEP_SUMMARIES[step]);
  if (!isOpenOrder(status)) await rejectQuotes(tx, order, { note: 'The order has ended' });
}

export async function editOrder(tx: Tx, id: string, patch: OrderPatch): Promise<Order> {
  const { status, version, ...wanted } = patch;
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
    await editDetails(tx, seen, fields(before));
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
  const deleted = { deleted_at: sql<string>`now()` };
  await tx.db.updateTable('work_order').set(deleted).where('id', '=', id).execute();
  await tx.db
    .updateTable('quote')
    .set(deleted)
    .where('order_id', '=', id)
    .where('deleted_at', 'is', null)
    .execute();
  await recordOnOrder(tx, order, {
    action: 'deleted',
    summary: 'Deleted',
    vehicle: order.vehicle_id ? { id: order.vehicle_id, cause: `${order.number} deleted` } : null,
  });
}
