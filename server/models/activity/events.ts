import type { Change, TargetType } from '@yardline/domain/activity';
import type { OpenDamage } from '@yardline/domain/condition';
import type { Area, Damage } from '@yardline/domain/findings';
import type { InspectionKind, StepKind } from '@yardline/domain/handover';
import type { Appointment } from '@yardline/domain/appointment';
import type { Invoice } from '@yardline/domain/invoice';
import type { Order, OrderStep } from '@yardline/domain/order';
import type { Quote } from '@yardline/domain/quote';
import type { Share, ShareableType } from '@yardline/domain/share';
import type { SignOff } from '@yardline/domain/sign-off';
import type { Transport, TransportProblemKind } from '@yardline/domain/transport';
import type { DamageGround, Settlement } from '@yardline/domain/transport-handovers';
import type { VehicleIdentity, VehicleStatus } from '@yardline/domain/vehicle';
import type { Actor } from '../../db/actor';

export interface Named {
  id: string;
  name: string;
}

interface AnyRecord {
  id: string;
  /** The owner. */
  org_id: string;
}

type VehicleFacts = AnyRecord & VehicleIdentity;
export type TransportFacts = Omit<Transport, 'actions'> & { booked_by: string; deleted_at: string | null };
export type OnTrip = Pick<Transport, 'trip_id' | 'trip_number'>;
export type QuoteFacts = Pick<
  Quote,
  'id' | 'org_id' | 'number' | 'order_number' | 'order_title' | 'supplier_org_id'
>;

/** Besides its assignee, who has a stake in an order. */
export interface OrderPeople {
  creatorId: string | null;
  /** The suppliers with a request or a quote that is still open, or approved. */
  supplierIds: string[];
}

export interface TransportChange {
  record: TransportFacts;
  before: TransportFacts;
}

type TransportStep = TransportChange & { author?: Named };

/** Of the partners, only this carrier learns of it. It may no longer have the job. */
export interface OfOneCarrier {
  record: TransportFacts;
  carrierId: string | null;
}

export interface InspectionFacts {
  kind: InspectionKind;
  inspector: Named;
  signedFor: VehicleIdentity;
}

interface InspectionMove extends InspectionFacts {
  record: AnyRecord;
  from: VehicleIdentity;
  to: VehicleIdentity;
  changes: Change[];
}

interface OrderChange {
  record: Order;
  before: Order;
}

type ShareEvents = Record<`${ShareableType}.shared`, { record: Order | Quote | Invoice; share: Share }> &
  Record<`${ShareableType}.unshared`, { record: AnyRecord; share: Share }>;

/** Everything that can happen. A name starts with the type of its `record`, which is given as it is afterwards. */
export interface Events extends ShareEvents {
  'vehicle.added': { record: AnyRecord };
  'vehicle.imported': { record: AnyRecord };
  'vehicle.edited': { record: AnyRecord; changes: Change[] };
  'vehicle.status_corrected': { record: AnyRecord; changes: Change[]; note?: string };
  'vehicle.stage_changed': { record: VehicleFacts; from: string; to: string };
  'vehicle.deleted': { record: AnyRecord };
  'vehicle.restored': { record: AnyRecord; changes: Change[] };
  'vehicle.walked_in': {
    record: VehicleFacts;
    outcome: 'added' | 'moved' | 'deleted';
    place: Named;
    /** Where the books had it at that time. */
    formerPlace: string;
    /** The plate that was seen on it, if that is not the one on record. */
    otherPlate: string | null;
    /** The numbers of its open transports. */
    transports: string[];
    author: Named;
    at: string;
    changes: Change[];
  };
  'vehicle.inspected': {
    record: AnyRecord;
    kind: InspectionKind;
    place: Named;
    inspector: Named;
    at: string;
    changes: Change[];
  };
  'vehicle.damage_found': {
    record: VehicleFacts;
    /** Reads like "at North Yard". */
    where: string;
    locationId: string | null;
    hasDamage: boolean;
    newlyMissing: Area[];
    /** Nobody had examined the car before. */
    isFirst: boolean;
    bookerId?: string;
    /** The transport that it was found on. */
    carried?: OnTrip | null;
  };
  'vehicle.inspection_deleted': InspectionFacts & { record: AnyRecord; changes: Change[] };
  'vehicle.inspection_moved_away': InspectionMove;
  'vehicle.inspection_moved_here': InspectionMove;
  'vehicle.repaired': { record: AnyRecord; damages: OpenDamage[]; note?: string | null };
  'vehicle.repair_taken_back': { record: AnyRecord; damages: OpenDamage[] };
  /** A transport or an order changed its state. `cause` reads like "TR-10042 loaded". */
  'vehicle.affected': { record: AnyRecord; cause: string; at?: string; changes: Change[] };
  /** Comes beside the event that caused it. */
  'vehicle.status_changed': { record: VehicleFacts; status: VehicleStatus };

  'transport.booked': { record: TransportFacts; bookingSize: number; truckCount: number };
  'transport.reassigned': TransportChange;
  'transport.rescheduled': TransportChange;
  'transport.edited': TransportChange;
  /** It joined a trip or left one, and kept its carrier. */
  'transport.regrouped': TransportChange;
  'transport.driver_set': TransportChange;
  'transport.confirmed': { record: TransportFacts };
  'transport.declined': TransportChange & { isLeftBehind: boolean };
  'transport.scheduled': TransportChange;
  'transport.loaded': TransportStep;
  'transport.delivered': TransportStep;
  'transport.cancelled': TransportChange;
  /** A pickup is delivered because its vehicle was inspected on arrival. */
  'transport.received': TransportStep;
  /** Someone else had recorded this step already. */
  'transport.step_repeated': {
    record: TransportFacts;
    kind: StepKind;
    at: string;
    author: Named;
    isEarliest: boolean;
  };
  'transport.handover_misfit': OfOneCarrier & { text: string };
  'transport.undone': TransportChange & { reason: string };
  'transport.proof_added': OfOneCarrier & {
    kind: StepKind;
    proof: { signature: SignOff | null; note: string | null; photo_ids: string[] };
    at: string;
    author: Named;
  };
  'transport.proof_withdrawn': OfOneCarrier & { kind: StepKind; reason: string };
  'transport.damage_flagged': OfOneCarrier & { damages: Damage[]; ground: DamageGround };
  'transport.damage_settled': OfOneCarrier & {
    outcome: Settlement;
    note: string | null;
    /** Those that have lost the job, and against which the damage now counts, or no longer does. */
    formerCarrierIds: string[];
  };
  'transport.commented': { record: TransportFacts; note: string };
  'transport.problem_reported': OfOneCarrier & {
    kind: TransportProblemKind;
    note?: string | null;
    at: string;
    author: Named;
  };
  'transport.problem_resolved': { record: TransportFacts; note?: string | null; isOfFormerCarrier: boolean };
  'transport.deleted': TransportChange;

  'order.created': { record: Order };
  'order.edited': OrderChange & OrderPeople;
  'order.assigned': OrderChange;
  'order.step_taken': OrderChange & OrderPeople & { step: OrderStep };
  'order.deleted': { record: Order } & OrderPeople;

  'quote.requested': { record: Quote };
  'quote.submitted': {
    record: Quote;
    request?: { requested_by: string | null };
    order: Pick<Order, 'assignee_user_id' | 'assignee_org_id'>;
  };
  'quote.approved': { record: QuoteFacts; replaced?: QuoteFacts };
  /** A `reason` reads like "the order has ended". */
  'quote.rejected': { record: QuoteFacts; reason?: string; losesOrder?: boolean };
  'quote.request_withdrawn': { record: QuoteFacts; reason?: string; losesOrder?: boolean };
  'quote.withdrawn': { record: Quote; requesterId: string | null };
  'quote.expired': { record: QuoteFacts; at: string };
  'quote.deleted': { record: Quote };

  'invoice.drafted': { record: Invoice };
  'invoice.sent': { record: Invoice };
  'invoice.paid': { record: Invoice };
  'invoice.payment_undone': { record: Invoice };
  'invoice.deleted': { record: Invoice };

  'appointment.booked': { record: Appointment };
  'appointment.edited': { record: Appointment; before: Appointment };
  'appointment.deleted': { record: Appointment };

  /** One for each owner that the partner works with. */
  'partner.renamed': { record: AnyRecord; from: string; to: string };
}

export type RecordEvent<Type extends keyof Events = keyof Events> = {
  [Each in Type]: { type: Each } & Events[Each];
}[Type];

/** A row for every event, so that a new event does not compile until each table has decided about it. */
export type EventTable<Result, Type extends keyof Events = keyof Events> = {
  [Each in Type]: (event: Events[Each], actor: Actor) => Result[];
};

export function lookUp<Result, Type extends keyof Events>(
  table: EventTable<Result>,
  event: RecordEvent<Type>,
  actor: Actor,
): Result[] {
  return table[event.type](event, actor);
}

export interface Target {
  type: TargetType;
  id: string;
}

export function targetOf({ type, record }: RecordEvent): Target {
  return { type: type.split('.')[0] as TargetType, id: record.id };
}
