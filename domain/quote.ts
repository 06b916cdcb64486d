import * as z from 'zod';
import {
  dayField,
  flagParam,
  idField,
  instantSchema,
  numberParam,
  optInConfirmField,
  pageQuery,
  textField,
  wholeNumber,
} from './fields';
import { isUnstarted, orderPaperSchema, type OrderStatus } from './order';
import { may, type Role } from './permissions';
import { linesField, pricedSchema, vatField } from './pricing';

export const QUOTE_STATUSES = ['requested', 'submitted', 'approved', 'rejected', 'expired'] as const;
export type QuoteStatus = (typeof QUOTE_STATUSES)[number];

export const QUOTE_STATUS_LABELS: Record<QuoteStatus, string> = {
  requested: 'Requested',
  submitted: 'Submitted',
  approved: 'Approved',
  rejected: 'Rejected',
  expired: 'Expired',
};

const QUOTE_ACTIONS = ['submit', 'approve', 'reject', 'withdraw', 'renew', 'share', 'delete'] as const;
export type QuoteAction = (typeof QUOTE_ACTIONS)[number];

interface QuoteStanding {
  role: Role;
  isSupplier: boolean;
  /** Null when the reader may not read the order. */
  orderStatus: OrderStatus | null;
  /** It expired or its supplier withdrew it, and nothing has taken its place. */
  isRenewable: boolean;
}

export function quoteActions(
  status: QuoteStatus,
  { role, isSupplier, orderStatus, isRenewable }: QuoteStanding,
): QuoteAction[] {
  const isAdmin = may(role, 'administer');
  const orderTakesQuotes = orderStatus !== null && isUnstarted(orderStatus);
  const allowed: Record<QuoteAction, boolean> = {
    submit: isSupplier && status === 'requested' && orderTakesQuotes,
    approve: isAdmin && status === 'submitted' && orderTakesQuotes,
    reject: isAdmin && (status === 'requested' || status === 'submitted'),
    withdraw: isSupplier && status === 'submitted',
    renew: isSupplier && isRenewable && orderTakesQuotes,
    share: isAdmin,
    delete: isAdmin,
  };
  return QUOTE_ACTIONS.filter((action) => allowed[action]);
}

export const quoteSchema = orderPaperSchema.extend({
  ...pricedSchema.shape,
  supplier_org_id: z.string(),
  supplier_name: z.string(),
  /** Null for a request that was not answered, which also has no lines. */
  valid_until: z.string().nullable(),
  notes: z.string(),
  status: z.enum(QUOTE_STATUSES),
  /** The request was taken back by the owner, or the quote by its supplier. The status is then `rejected`. */
  withdrawn_at: instantSchema.nullable(),
  actions: z.array(z.enum(QUOTE_ACTIONS)),
});
export type Quote = z.infer<typeof quoteSchema>;

/** What a supplier fills in. */
export const offerFields = z.object({
  lines: linesField.refine((lines) => lines.length > 0, 'Add at least one line'),
  vat_pct: vatField,
  valid_until: dayField,
  notes: textField(2000),
});

/** Staff name a supplier, which makes it a request. A supplier sends the fields of its offer. */
export const quoteInput = offerFields.partial().extend({
  id: idField.optional(),
  order_id: idField,
  supplier_org_id: idField.optional(),
  /** The version of the order that the supplier saw. An old one is refused. */
  order_version: wholeNumber(1, 2_000_000_000).optional(),
});
export type QuoteInput = z.output<typeof quoteInput>;

export const quotePatch = z.object({
  status: z.enum(['approved', 'rejected', 'withdrawn'], 'A quote can be approved, rejected or withdrawn'),
  /** The number of the approved quote that the caller knows this one to replace, and needs no warning of. */
  replaces: numberParam,
  confirm: optInConfirmField.optional(),
});
export type QuotePatch = z.output<typeof quotePatch>;

export const quoteQuery = pageQuery.extend({
  number: numberParam,
  vehicle_id: idField.optional(),
  status: z.enum(QUOTE_STATUSES).optional(),
  /** Requested, or submitted and still valid. */
  pending: flagParam.optional(),
  order_id: idField.optional(),
  supplier_org_id: idField.optional(),
});
export type QuoteQuery = z.output<typeof quoteQuery>;
