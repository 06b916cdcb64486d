import { changesBetween, type Change } from '@yardline/domain/activity';
import { describeDamages } from '@yardline/domain/findings';
import { HANDOVER_DONE_LABELS, HANDOVER_LABELS } from '@yardline/domain/handover';
import { invoicePartner, type Invoice } from '@yardline/domain/invoice';
import { ORDER_STEP_DONE_LABELS, type Order } from '@yardline/domain/order';
import { QUOTE_STATUS_LABELS } from '@yardline/domain/quote';
import { plateOrVin } from '@yardline/domain/vehicle';
import type { Actor } from '../../db/actor';
import type { ActivityLine } from './activity-line';
import type { Events, EventTable, QuoteFacts } from './events';
import { replacedQuote } from './order-words';
import { TRANSPORT_LINES } from './transport-lines';

const statusChange = (before: Order, after: Order): Change[] =>
  changesBetween({ status: before.status }, { status: after.status });

function orderInWords({ title, vehicle, damages, due_date }: Order): Record<string, string | null> {
  const damage = describeDamages(damages) || null;
  return { title, vehicle: vehicle && plateOrVin(vehicle), damage, due_date };
}

/** Of the partners, only a quote's supplier reads its lines, and not those that a rival's action caused. */
function quoteLine(
  quote: QuoteFacts,
  actor: Actor,
  summary: string,
  more?: Partial<ActivityLine>,
): ActivityLine[] {
  const isByRival = actor.role === 'external' && actor.org_id !== quote.supplier_org_id;
  return [{ action: 'status_changed', summary, partner: isByRival ? null : quote.supplier_org_id, ...more }];
}

function invoiceLine(invoice: Invoice, action: string, summary: string): ActivityLine[] {
  return [{ action, summary, partner: invoicePartner(invoice) }];
}

function shared({ share }: Events['order.shared']): ActivityLine[] {
  return [{ action: 'shared', summary: `Shared with ${share.org_name}`, partner: share.org_id }];
}

function unshared({ share }: Events['order.unshared']): ActivityLine[] {
  return [{ action: 'unshared', summary: `No longer shared with ${share.org_name}` }];
}

/** What each event adds to its record's Activity. */
export const ACTIVITY_LINES: EventTable<ActivityLine> = {
  'vehicle.added': () => [{ action: 'created', summary: 'Added to the fleet' }],
  'vehicle.imported': () => [{ action: 'created', summary: 'Added by an import' }],
  'vehicle.edited': ({ changes }) => [{ action: 'edited', summary: 'Details changed', changes }],
  'vehicle.status_corrected': ({ changes, note }) => [
    { action: 'status_changed', summary: 'Status corrected', changes, note },
  ],
  'vehicle.stage_changed': ({ from, to }) => [
    { action: 'stage_changed', summary: `Moved to ${to}`, changes: [{ field: 'stage', from, to }] },
  ],
  'vehicle.deleted': () => [{ action: 'deleted', summary: 'Deleted' }],
  'vehicle.restored': ({ changes }) => [{ action: 'restored', summary: 'Restored', changes }],
  'vehicle.walked_in': ({ outcome, place, otherPlate, author, at, changes }) => [
    {
      action: outcome === 'added' ? 'created' : 'walked_in',
      summary: `${outcome === 'added' ? 'Added as a walk-in' : 'Came as a walk-in'} at ${place.name}`,
      note: otherPlate && `The plate on the car was ${otherPlate}`,
      ...{ author, at, changes },
    },
  ],
  'vehicle.inspected': ({ kind, place, inspector, at, changes }) => [
    {
      action: 'inspected',
      summary: `${HANDOVER_DONE_LABELS[kind]} at ${place.name}`,
      author: inspector,
      at,
      changes,
    },
  ],
  'vehicle.damage_found': () => [],
  'vehicle.inspection_deleted': ({ kind, inspector, changes }) => [
    {
      action: 'inspection_deleted',
      summary: `${HANDOVER_LABELS[kind]} inspection by ${inspector.name} deleted`,
      changes,
    },
  ],
  'vehicle.inspection_moved_away': ({ kind, inspector, to, changes }) => [
    {
      action: 'inspection_moved',
      summary: `${HANDOVER_LABELS[kind]} inspection by ${inspector.name} moved to ${plateOrVin(to)}`,
      changes,
    },
  ],
  'vehicle.inspection_moved_here': ({ kind, inspector, from, to, changes }) => {
    const how = from.vin === to.vin ? 'brought back' : `moved here from ${plateOrVin(from)}`;
    return [
      {
        action: 'inspection_moved',
        summary: `${HANDOVER_LABELS[kind]} inspection by ${inspector.name} ${how}`,
        changes,
      },
    ];
  },
  'vehicle.repaired': ({ damages, note }) => [
    { action: 'repaired', summary: `Repaired: ${describeDamages(damages)}`, note },
  ],
  'vehicle.repair_taken_back': ({ damages }) => [
    { action: 'repair_taken_back', summary: `Not repaired after all: ${describeDamages(damages)}` },
  ],
  'vehicle.affected': ({ cause, at, changes }) => [
    {
      action: changes.some(({ field }) => field === 'status') ? 'status_changed' : 'moved',
      summary: cause,
      at,
      changes,
    },
  ],
  'vehicle.status_changed': () => [],

  ...TRANSPORT_LINES,

  'order.created': () => [{ action: 'created', summary: 'Order created', partner: 'all' }],
  'order.edited': ({ record: order, before }) => {
    const changes = changesBetween(orderInWords(before), orderInWords(order));
    if (changes.length === 0 && before.description === order.description) return [];
    const summary = changes.length ? 'Details changed' : 'Description changed';
    // A partner that joins the order later may not read its earlier vehicle or title.
    return [{ action: 'edited', summary, changes, partner: before.assignee_org_id }];
  },
  // The line does not name the former assignee, and of the partners only the new one reads it.
  'order.assigned': ({ record: order, before }) => [
    {
      action: before.status === order.status ? 'assigned' : 'status_changed',
      summary: order.assignee_name ? `Assigned to ${order.assignee_name}` : 'Assignee removed',
      changes: statusChange(before, order),
      partner: order.assignee_org_id,
    },
  ],
  'order.step_taken': ({ record: order, before, step }, actor) => [
    {
      action: 'status_changed',
      summary: ORDER_STEP_DONE_LABELS[step],
      changes: statusChange(before, order),
      // The line names its author, and a supplier's rivals must not learn that name.
      partner: actor.role === 'external' ? actor.org_id : 'all',
    },
  ],
  'order.deleted': () => [{ action: 'deleted', summary: 'Deleted' }],
  'order.shared': shared,
  'order.unshared': unshared,

  'quote.requested': ({ record }, actor) => quoteLine(record, actor, 'Requested', { action: 'created' }),
  'quote.submitted': ({ record, request }, actor) =>
    quoteLine(record, actor, 'Submitted', { action: request ? 'status_changed' : 'created' }),
  'quote.approved': (approval, actor) =>
    quoteLine(approval.record, actor, QUOTE_STATUS_LABELS.approved, {
      note: approval.replaced && `Replaces ${replacedQuote(approval)}`,
    }),
  'quote.rejected': ({ record, reason }, actor) =>
    quoteLine(record, actor, QUOTE_STATUS_LABELS.rejected, { note: reason && `Because ${reason}` }),
  'quote.request_withdrawn': ({ record, reason }, actor) =>
    quoteLine(record, actor, 'Request withdrawn', { note: reason && `Because ${reason}` }),
  'quote.withdrawn': ({ record }, actor) => quoteLine(record, actor, 'Withdrawn'),
  'quote.expired': ({ record, at }, actor) => quoteLine(record, actor, QUOTE_STATUS_LABELS.expired, { at }),
  'quote.deleted': ({ record }, actor) => quoteLine(record, actor, 'Deleted', { action: 'deleted' }),
  'quote.shared': shared,
  'quote.unshared': unshared,

  'invoice.drafted': ({ record }) => invoiceLine(record, 'created', 'Drafted'),
  'invoice.sent': ({ record }) => invoiceLine(record, 'status_changed', `Sent to ${record.recipient_name}`),
  'invoice.paid': ({ record }) => invoiceLine(record, 'status_changed', 'Marked paid'),
  'invoice.payment_undone': ({ record }) => invoiceLine(record, 'status_changed', 'Marked unpaid'),
  'invoice.deleted': ({ record }) => invoiceLine(record, 'deleted', 'Deleted'),
  'invoice.shared': shared,
  'invoice.unshared': unshared,

  'appointment.booked': () => [],
  'appointment.edited': () => [],
  'appointment.deleted': () => [],
  'partner.renamed': () => [],
};
