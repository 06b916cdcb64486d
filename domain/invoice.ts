import * as z from 'zod';
import { idField, instantSchema, numberParam, optInConfirmField, pageQuery, requiredText } from './fields';
import { orderPaperSchema } from './order';
import { may, type Role } from './permissions';
import { linesField, pricedSchema, vatField } from './pricing';

export const INVOICE_STATUSES = ['draft', 'sent', 'paid'] as const;
export type InvoiceStatus = (typeof INVOICE_STATUSES)[number];

export const INVOICE_STATUS_LABELS: Record<InvoiceStatus, string> = {
  draft: 'Draft',
  sent: 'Sent',
  paid: 'Paid',
};

const INVOICE_ACTIONS = ['edit', 'send', 'mark_paid', 'mark_unpaid', 'share', 'delete'] as const;
export type InvoiceAction = (typeof INVOICE_ACTIONS)[number];

export interface InvoiceStanding {
  role: Role;
  isIssuer: boolean;
  isRecipient: boolean;
}

/** On the owner's side only admins handle invoices; planners read them. */
export function invoiceActions(
  status: InvoiceStatus,
  { role, isIssuer, isRecipient }: InvoiceStanding,
): InvoiceAction[] {
  const isAdmin = may(role, 'administer');
  if (!isAdmin && role !== 'external') return [];
  const isOwnDraft = isIssuer && status === 'draft';
  const allowed: Record<InvoiceAction, boolean> = {
    edit: isOwnDraft,
    send: isOwnDraft,
    mark_paid: (isIssuer || isRecipient) && status === 'sent',
    mark_unpaid: isIssuer && status === 'paid',
    share: isAdmin && status !== 'draft',
    delete: isAdmin || isOwnDraft,
  };
  return INVOICE_ACTIONS.filter((action) => allowed[action]);
}

export const invoiceSchema = orderPaperSchema.extend({
  ...pricedSchema.shape,
  issuer_org_id: z.string(),
  issuer_name: z.string(),
  recipient_org_id: z.string(),
  recipient_name: z.string(),
  status: z.enum(INVOICE_STATUSES),
  sent_at: instantSchema.nullable(),
  paid_at: instantSchema.nullable(),
  actions: z.array(z.enum(INVOICE_ACTIONS)),
});
export type Invoice = z.infer<typeof invoiceSchema>;

/** An invoice is between the owner and one partner, who is either its issuer or its recipient. */
export function invoicePartner({ org_id, issuer_org_id, recipient_org_id }: Invoice): string {
  return issuer_org_id === org_id ? recipient_org_id : issuer_org_id;
}

export const invoiceFields = z.object({
  number: requiredText(40, 'Enter a number'),
  recipient_org_id: idField,
  lines: linesField,
  vat_pct: vatField,
});

/** What is left out comes from the approved quote, the order's owner or its vehicle's customer. */
export const invoiceInput = invoiceFields
  .partial()
  .extend({ id: idField.optional(), order_id: idField, confirm: optInConfirmField.optional() });
export type InvoiceInput = z.output<typeof invoiceInput>;

/** From `paid` back to `sent` always needs `confirm: true`, so that a late repeat of the sending undoes no payment. */
export const invoicePatch = invoiceFields
  .extend({ status: z.enum(INVOICE_STATUSES), confirm: optInConfirmField })
  .partial();
export type InvoicePatch = z.output<typeof invoicePatch>;

export const invoiceQuery = pageQuery.extend({
  number: numberParam,
  vehicle_id: idField.optional(),
  status: z.enum(INVOICE_STATUSES).optional(),
  order_id: idField.optional(),
  issuer_org_id: idField.optional(),
  recipient_org_id: idField.optional(),
});
export type InvoiceQuery = z.output<typeof invoiceQuery>;
