import { invoiceInput, invoicePatch, invoiceQuery, invoiceSchema } from '@yardline/domain/invoice';
import { serveResource } from '../http/resource';
import type { Routes } from '../http/routes';
import { listInvoices, readInvoice } from '../models/orders/invoice';
import { addInvoice, deleteInvoice, editInvoice } from '../models/orders/invoice-write';

export const invoiceRoutes: Routes = async (app) => {
  serveResource(app, '/invoices', {
    record: invoiceSchema,
    list: [invoiceQuery, listInvoices],
    read: readInvoice,
    create: [invoiceInput, addInvoice],
    edit: [invoicePatch, editInvoice],
    remove: deleteInvoice,
  });
};
