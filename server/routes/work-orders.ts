import { orderInput, orderPatch, orderQuery, orderSchema } from '@yardline/domain/order';
import { serveResource } from '../http/resource';
import type { Routes } from '../http/routes';
import { listOrders, readOrder } from '../models/orders/order';
import { addOrder, deleteOrder, editOrder } from '../models/orders/order-write';

export const workOrderRoutes: Routes = async (app) => {
  serveResource(app, '/work-orders', {
    record: orderSchema,
    list: [orderQuery, listOrders],
    read: readOrder,
    create: [orderInput, addOrder],
    edit: [orderPatch, editOrder],
    remove: deleteOrder,
  });
};
