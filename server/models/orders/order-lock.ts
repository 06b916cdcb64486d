import { hasOrderRight, ORDER_STATUS_LABELS, type Order, type OrderAction } from '@yardline/domain/order';
import { lockRecords } from '../../db/locks';
import type { AnyTx, Tx } from '../../db/transaction';
import { ApiError } from '../../api-error';
import { readOrder, seeOrder, type SeenOrder } from './order';
import { lockVehicles } from '../vehicles/vehicle-lock';

/** Makes every other write to an order, its quotes, invoices and shares wait. It grants no right to the order. */
export function lockOrderWithoutVehicle(tx: AnyTx, ownerId: string, id: string): Promise<void> {
  return lockRecords(tx, 'order', ownerId, [id]);
}

/** Locks the order's vehicle, the one that it may move to, and then the order, and reads it afresh. */
export async function lockOrder(tx: Tx, id: string, nextVehicleId?: string | null): Promise<SeenOrder> {
  const { org_id, vehicle_id } = await readOrder(tx, id);
  await lockVehicles(tx, org_id, [vehicle_id, nextVehicleId]);
  await lockOrderWithoutVehicle(tx, org_id, id);
  const seen = await seeOrder(tx, id);
  if (seen.order.vehicle_id !== vehicle_id) {
    throw new ApiError('stale_version', 'Someone else has just moved this order to another vehicle');
  }
  return seen;
}

export function statusForbids({ number, status }: Order, attempt: string): ApiError {
  return new ApiError(
    'conflict',
    `${number} is ${ORDER_STATUS_LABELS[status].toLowerCase()}, so you cannot ${attempt}`,
  );
}

/** 403 for someone who never may, 409 when only the status stands in the way. */
export function demandOrderAction(
  { order, standing }: SeenOrder,
  action: OrderAction,
  attempt: string,
): void {
  if (!hasOrderRight(action, standing)) throw new ApiError('forbidden', `You may not ${attempt}`);
  if (!order.actions.includes(action)) throw statusForbids(order, attempt);
}
