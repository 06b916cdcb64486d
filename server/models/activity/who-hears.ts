import { AREA_LABELS } from '@yardline/domain/findings';
import { HANDOVER_LABELS } from '@yardline/domain/handover';
import type { Appointment } from '@yardline/domain/appointment';
import { invoicePartner, type Invoice } from '@yardline/domain/invoice';
import { ORDER_STATUS_LABELS, type Order } from '@yardline/domain/order';
import { windowInWords } from '@yardline/domain/transport-window';
import { plateOrVin, VEHICLE_STATUS_LABELS } from '@yardline/domain/vehicle';
import { listInWords } from '@yardline/domain/words';
import type { Actor } from '../../db/actor';
import type { Events, EventTable, InspectionFacts, QuoteFacts } from './events';
import { nobody, onCarsOf, type Audience, type Notice } from './notice-parts';
import { TRANSPORT_NOTICES } from './transport-notices';
import { changedDetails, replacedQuote } from './order-words';

/** It opens nothing, because the inspector may no longer see the car. */
function toInspector({ kind, inspector, signedFor }: InspectionFacts, news: string): Notice {
  const text = `Your ${HANDOVER_LABELS[kind]} inspection of ${plateOrVin(signedFor)} ${news}`;
  return { text, topic: 'vehicles', opens: null, to: { userId: inspector.id }, isUrgent: true };
}

function findingNotice(finding: Events['vehicle.damage_found']): Notice {
  const { record, where, locationId, hasDamage, newlyMissing, isFirst, bookerId } = finding;
  const missing = newlyMissing.map((area) => AREA_LABELS[area]).join(', ');
  const text = hasDamage
    ? `${isFirst ? 'Damage' : 'New damage'} found on ${plateOrVin(record)} ${where}${missing && `. Missing: ${missing}`}`
    : `Missing on ${plateOrVin(record)} ${where}: ${missing}`;
  const to = { admins: true, userId: bookerId, readableAt: [locationId] };
  const ofTrip = onCarsOf(finding.carried, 'Damage or missing items found on');
  return { text, ofTrip, topic: 'vehicles', to, isUrgent: true };
}

function walkInNotice(walkIn: Events['vehicle.walked_in']): Notice {
  const { record, outcome, place, formerPlace, transports } = walkIn;
  const news = {
    added: 'It was added to the fleet',
    moved: `It was on the books at ${formerPlace}`,
    deleted: 'It is deleted: restore it to see what was recorded',
  }[outcome];
  const open = transports.length > 0 ? `. Still open: ${transports.join(', ')}` : '';
  const text = `${plateOrVin(record)} came to ${place.name} as a walk-in. ${news}${open}`;
  return { text, topic: 'vehicles', to: { admins: true } };
}

const assigneeOf = (order: Pick<Order, 'assignee_user_id' | 'assignee_org_id'>): Audience => ({
  userId: order.assignee_user_id,
  partnerId: order.assignee_org_id,
});

/** The text names nobody, because a subscriber may be a supplier that lost the order. */
function orderStatus(order: Order): Notice {
  const text = `${order.number} is ${ORDER_STATUS_LABELS[order.status].toLowerCase()}: ${order.title}`;
  return { text, topic: 'orders', to: { ...assigneeOf(order), subscribersOf: order.id } };
}

function toSupplier(quote: QuoteFacts, news: string, others?: Audience): Notice {
  const text = `${quote.number} ${news}: ${quote.order_title}`;
  return { text, topic: 'orders', to: { partnerId: quote.supplier_org_id, ...others } };
}

function quoteEnded({ record, reason, losesOrder }: Events['quote.rejected'], news: string): Notice {
  const lost = losesOrder && `and ${record.order_number} is no longer assigned to you`;
  return toSupplier(record, [news, reason && `because ${reason}`, lost].filter(Boolean).join(', '));
}

/** The same notice for each of several audiences. */
function toEach(audiences: Audience[], notice: Omit<Notice, 'to'>): Notice[] {
  return audiences.map((to) => ({ ...notice, to }));
}

const partners = (ids: string[]): Audience[] => ids.map((partnerId) => ({ partnerId }));

/** For the person whose time it is. `news` reads like "booked a task for you". */
function toAttendee(appointment: Appointment, actor: Actor, news: string): Notice {
  const { title, start, end, user_id } = appointment;
  const when = windowInWords({ window_start: start, window_end: end }, actor.timezone);
  return { text: `${actor.name} ${news}: ${title}, ${when}`, topic: 'calendar', to: { userId: user_id } };
}

function booked(appointment: Appointment, actor: Actor): Notice {
  return toAttendee(
    appointment,
    actor,
    `booked ${appointment.kind === 'task' ? 'a task' : 'an appointment'} for you`,
  );
}

function toOtherSide(invoice: Invoice, actor: Actor, text: string): Notice {
  const to = actor.org_id === invoice.org_id ? { partnerId: invoicePartner(invoice) } : { admins: true };
  return { text, topic: 'invoices', to };
}

function shared({ record, share }: Events['order.shared']): Notice[] {
  const title = 'title' in record ? record.title : record.order_title;
  const text = `${record.org_name} shared ${share.target_type} ${record.number} with you: ${title}`;
  return [
    { text, topic: share.target_type === 'invoice' ? 'invoices' : 'orders', to: { partnerId: share.org_id } },
  ];
}

/** Who is told of each event, and in what words. */
export const WHO_HEARS: EventTable<Notice> = {
  'vehicle.added': nobody,
  'vehicle.imported': nobody,
  'vehicle.edited': nobody,
  'vehicle.status_corrected': nobody,
  'vehicle.stage_changed': ({ record, to }) => [
    { text: `${plateOrVin(record)} moved to ${to}`, topic: 'vehicles', to: { subscribersOf: record.id } },
  ],
  'vehicle.deleted': nobody,
  'vehicle.restored': nobody,
  'vehicle.walked_in': (walkIn) => [walkInNotice(walkIn)],
  'vehicle.inspected': nobody,
  'vehicle.damage_found': (finding) => [findingNotice(finding)],
  'vehicle.inspection_deleted': (inspection) => [toInspector(inspection, 'was deleted')],
  'vehicle.inspection_moved_away': (move) => [toInspector(move, `was moved to ${plateOrVin(move.to)}`)],
  'vehicle.inspection_moved_here': nobody,
  'vehicle.repaired': nobody,
  'vehicle.repair_taken_back': nobody,
  'vehicle.affected': nobody,
  'vehicle.status_changed': ({ record, status }) => [
    {
      text: `${plateOrVin(record)} is now ${VEHICLE_STATUS_LABELS[status].toLowerCase()}`,
      topic: 'vehicles',
      to: { subscribersOf: record.id },
    },
  ],

  ...TRANSPORT_NOTICES,

  'order.created': ({ record }) => [
    {
      text: `New order ${record.number}: ${record.title}`,
      topic: 'always',
      to: { ...assigneeOf(record), admins: true },
    },
  ],
  'order.edited': ({ record, before, supplierIds }) => {
    const changed = changedDetails(before, record);
    if (changed.length === 0) return [];
    const text = `${record.number} was changed (${listInWords(changed)}): ${record.title}`;
    return toEach([assigneeOf(record), ...partners(supplierIds)], { text, topic: 'orders', isMinor: true });
  },
  'order.assigned': ({ record, before }, actor) => [
    {
      text: `${record.number} is assigned to you: ${record.title}`,
      topic: record.assignee_user_id === actor.id ? 'orders' : 'always',
      to: assigneeOf(record),
    },
    // It opens nothing, because the former assignee may no longer be able to read the order.
    {
      text: `${before.number} is no longer assigned to you: ${before.title}`,
      topic: 'orders',
      opens: null,
      to: assigneeOf(before),
    },
    ...(before.status === record.status ? [] : [orderStatus(record)]),
  ],
  'order.step_taken': ({ record, step, creatorId }, actor) => {
    const notice = orderStatus(record);
    // The creator may have left, and a job that a supplier drops needs someone to give it out again.
    const admins = step === 'cancel' && actor.role === 'external';
    return toEach([notice.to, { userId: creatorId, admins }], notice);
  },
  'order.deleted': ({ record, creatorId, supplierIds }) =>
    toEach([assigneeOf(record), { userId: creatorId }, ...partners(supplierIds)], {
      text: `${record.number} was deleted: ${record.title}`,
      topic: 'orders',
      opens: null,
    }),
  'order.shared': shared,
  'order.unshared': nobody,

  'quote.requested': ({ record }) => {
    const order = `${record.order_number}: ${record.order_title}`;
    return [
      {
        text: `${record.org_name} asks for a quote on ${order}`,
        topic: 'always',
        to: { partnerId: record.supplier_org_id },
      },
      {
        text: `Quote requested from ${record.supplier_name} for ${order}`,
        topic: 'orders',
        to: { admins: true },
      },
    ];
  },
  'quote.submitted': ({ record, request, order }) => {
    const title = `${record.order_number}: ${record.order_title}`;
    // An assignee that is a rival supplier hears nothing.
    const partnerId = order.assignee_org_id === record.supplier_org_id ? record.supplier_org_id : null;
    return [
      {
        text: `New quote ${record.number} from ${record.supplier_name} for ${title}`,
        topic: 'always',
        to: { admins: true, userId: request?.requested_by, partnerId },
      },
      // An assignee who is an employee may not read quotes, so this one opens the order.
      {
        text: `New quote for ${title}`,
        topic: 'always',
        opens: { type: 'order', id: record.order_id },
        to: { userId: order.assignee_user_id },
      },
    ];
  },
  'quote.approved': (approval) => [
    toSupplier(
      approval.record,
      `was approved${approval.replaced ? `, and replaces ${replacedQuote(approval)}` : ''}`,
    ),
  ],
  'quote.rejected': (ending) => [quoteEnded(ending, 'was rejected')],
  'quote.request_withdrawn': (ending) => [quoteEnded(ending, 'is no longer requested')],
  'quote.withdrawn': ({ record, requesterId }) => [
    toSupplier(record, `was withdrawn by ${record.supplier_name}`, { admins: true, userId: requesterId }),
  ],
  'quote.expired': ({ record }) => [toSupplier(record, 'has expired', { admins: true })],
  'quote.deleted': ({ record }) =>
    ['rejected', 'expired'].includes(record.status)
      ? []
      : [{ ...toSupplier(record, 'was deleted'), opens: null }],
  'quote.shared': shared,
  'quote.unshared': nobody,

  'invoice.drafted': nobody,
  'invoice.sent': ({ record }, actor) => {
    const { number, issuer_name, order_number, order_title } = record;
    return [
      toOtherSide(record, actor, `Invoice ${number} from ${issuer_name} for ${order_number}: ${order_title}`),
    ];
  },
  'invoice.paid': ({ record }, actor) => [
    toOtherSide(record, actor, `Invoice ${record.number} was marked paid`),
  ],
  'invoice.payment_undone': ({ record }, actor) => [
    toOtherSide(record, actor, `Invoice ${record.number} was marked unpaid by ${record.issuer_name}`),
  ],
  'invoice.deleted': ({ record }, actor) => {
    const text = `Invoice ${record.number} was deleted by ${actor.org_name}: ${record.order_title}`;
    return record.status === 'draft' ? [] : [{ ...toOtherSide(record, actor, text), opens: null }];
  },
  'invoice.shared': shared,
  'invoice.unshared': nobody,

  'appointment.booked': ({ record }, actor) => [booked(record, actor)],
  'appointment.edited': ({ record, before }, actor) =>
    record.user_id === before.user_id
      ? [toAttendee(record, actor, `changed your ${before.kind}`)]
      : [
          booked(record, actor),
          { ...toAttendee(before, actor, `took you off this ${before.kind}`), opens: null },
        ],
  'appointment.deleted': ({ record }, actor) => [
    { ...toAttendee(record, actor, `deleted your ${record.kind}`), opens: null },
  ],

  'partner.renamed': ({ from, to }) => [
    { text: `${from} has changed its name to ${to}`, topic: 'always', opens: null, to: { admins: true } },
  ],
};
