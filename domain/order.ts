import * as z from 'zod';
import { openDamageSchema } from './condition';
import {
  dayField,
  flagParam,
  idField,
  instantSchema,
  numberParam,
  optInConfirmField,
  pageQuery,
  requiredText,
  textField,
  wholeNumber,
} from './fields';
import { damageIdsField } from './findings';
import { may, type Role } from './permissions';
import { dayIn } from './time';
import { vehicleIdentitySchema } from './vehicle';

export const ORDER_STATUSES = ['open', 'assigned', 'in_progress', 'done', 'cancelled'] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const ORDER_STATUS_LABELS: Record<OrderStatus, string> = {
  open: 'Open',
  assigned: 'Assigned',
  in_progress: 'In progress',
  done: 'Done',
  cancelled: 'Cancelled',
};

/** The partners who do work, as opposed to customers. */
export const SUPPLIER_TYPES = ['supplier', 'contractor'] as const;

/** The moves that an admin or the assignee makes. Between open and assigned, an order follows its assignee. */
export const ORDER_STEPS = {
  start: { from: ['assigned'], to: 'in_progress' },
  finish: { from: ['in_progress'], to: 'done' },
  cancel: { from: ['open', 'assigned', 'in_progress'], to: 'cancelled' },
} as const satisfies Record<string, { from: readonly OrderStatus[]; to: OrderStatus }>;
export type OrderStep = keyof typeof ORDER_STEPS;
export const ORDER_STEP_DONE_LABELS: Record<OrderStep, string> = {
  start: 'Work started',
  finish: 'Work finished',
  cancel: 'Order cancelled',
};
const STEP_NAMES = Object.keys(ORDER_STEPS) as OrderStep[];

export function stepBetween(from: OrderStatus, to: OrderStatus): OrderStep | undefined {
  return STEP_NAMES.find(
    (step) => ORDER_STEPS[step].to === to && ORDER_STEPS[step].from.some((status) => status === from),
  );
}

export const isOpenOrder = (status: OrderStatus): boolean => status !== 'done' && status !== 'cancelled';

/** Until work starts, an order takes quotes and may change its vehicle. */
export const isUnstarted = (status: OrderStatus): boolean => status === 'open' || status === 'assigned';

const ORDER_ACTIONS = [
  ...STEP_NAMES,
  'edit',
  'request_quote',
  'submit_quote',
  'invoice',
  'share',
  'delete',
] as const;
export type OrderAction = (typeof ORDER_ACTIONS)[number];

/** The reader's relation to an order, which decides what they may do with it. */
export interface OrderStanding {
  role: Role;
  isAssignee: boolean;
  isAtOwnYard: boolean;
  isAskedToQuote: boolean;
}

/** Whether this reader may ever do this to the order, whatever its status. */
export function hasOrderRight(action: OrderAction, standing: OrderStanding): boolean {
  const { role, isAssignee, isAtOwnYard, isAskedToQuote } = standing;
  const isAdmin = may(role, 'administer');
  switch (action) {
    case 'edit':
      return may(role, 'editOrders') && (role !== 'employee' || isAtOwnYard);
    case 'request_quote':
      return may(role, 'requestQuotes');
    case 'submit_quote':
      return role === 'external' && (isAssignee || isAskedToQuote);
    case 'invoice':
      return isAdmin || (role === 'external' && isAssignee);
    case 'share':
    case 'delete':
      return isAdmin;
    default:
      return isAdmin || isAssignee;
  }
}

function statusAllows(action: OrderAction, status: OrderStatus): boolean {
  switch (action) {
    case 'edit':
      return isOpenOrder(status);
    case 'request_quote':
    case 'submit_quote':
      return isUnstarted(status);
    case 'invoice':
    case 'share':
    case 'delete':
      return true;
    default:
      return stepBetween(status, ORDER_STEPS[action].to) === action;
  }
}

export function orderActions(status: OrderStatus, standing: OrderStanding): OrderAction[] {
  return ORDER_ACTIONS.filter((action) => hasOrderRight(action, standing) && statusAllows(action, status));
}

/** The organisation that an order, quote or invoice belongs to. Its zone and currency apply. */
const ownedSchema = z.object({
  org_id: z.string(),
  org_name: z.string(),
  timezone: z.string(),
  currency: z.string(),
});
export type Owned = z.infer<typeof ownedSchema>;

const orderRecord = ownedSchema.extend({
  id: z.string(),
  number: z.string(),
  vehicle_id: z.string().nullable(),
  vehicle: vehicleIdentitySchema.nullable(),
  created_at: instantSchema,
  updated_at: instantSchema,
});

/** A quote or an invoice names its order, also to a reader who may not open that order. */
export const orderPaperSchema = orderRecord.extend({
  order_id: z.string(),
  order_number: z.string(),
  order_title: z.string(),
});

export const orderSchema = orderRecord.extend({
  title: z.string(),
  description: z.string(),
  /** What it is to repair. Whoever may read the order may see their photos. */
  damages: z.array(openDamageSchema),
  /** For a partner these are null, unless that partner is the assignee. */
  assignee_user_id: z.string().nullable(),
  assignee_org_id: z.string().nullable(),
  assignee_name: z.string().nullable(),
  due_date: z.string().nullable(),
  status: z.enum(ORDER_STATUSES),
  version: z.number(),
  actions: z.array(z.enum(ORDER_ACTIONS)),
});
export type Order = z.infer<typeof orderSchema>;

export function isOverdue({ status, due_date, timezone }: Order, now: Date): boolean {
  return isOpenOrder(status) && due_date !== null && due_date < dayIn(timezone, now);
}

export const orderFields = z.object({
  title: requiredText(120, 'Enter a title'),
  description: textField(4000),
  vehicle_id: idField.nullable(),
  damage_ids: damageIdsField,
  assignee_user_id: idField.nullable(),
  assignee_org_id: idField.nullable(),
  due_date: dayField.nullable(),
});
export type OrderFields = z.output<typeof orderFields>;

export function orderFieldsOf(order: Order): OrderFields {
  const { title, description, vehicle_id, damages, assignee_user_id, assignee_org_id, due_date } = order;
  const damage_ids = damages.map(({ id }) => id);
  return { title, description, vehicle_id, damage_ids, assignee_user_id, assignee_org_id, due_date };
}

export const orderInput = orderFields
  .partial()
  .extend({ id: idField.optional(), title: orderFields.shape.title });
export type OrderInput = z.output<typeof orderInput>;

export const orderPatch = orderFields
  .extend({
    status: z.enum(ORDER_STATUSES),
    version: wholeNumber(1, 2_000_000_000),
    confirm: optInConfirmField,
  })
  .partial();
export type OrderPatch = z.output<typeof orderPatch>;

export const orderQuery = pageQuery.extend({
  number: numberParam,
  status: z.enum(ORDER_STATUSES).optional(),
  /** Neither done nor cancelled. For a supplier, also not lost: it has the order, a share or a quote that can still win. */
  open: flagParam.optional(),
  vehicle_id: idField.optional(),
  assignee_user_id: idField.optional(),
  assignee_org_id: idField.optional(),
  due_date: dayField.optional(),
});
export type OrderQuery = z.output<typeof orderQuery>;
