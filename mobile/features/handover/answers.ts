import type { Condition, OpenDamage } from '@yardline/domain/condition';
import type { Area, Rating } from '@yardline/domain/findings';
import type { HandoverKind, InspectionKind } from '@yardline/domain/handover';
import type { OdometerUnit } from '@yardline/domain/odometer';
import type { SignOff } from '@yardline/domain/sign-off';
import type { VehicleIdentity } from '@yardline/domain/vehicle';
import type { Arrival, YardVehicle } from '@yardline/domain/yard';
import type { DraftHandle } from '@/features/outbox/use-draft';
import type { Draft } from '@/outbox/entry';
import type { ActualTime } from './actual-time';

/** Its id is also the tag of its photos in the draft. With an open damage's id, it says that this one is worse. */
export type FreshMark = Omit<OpenDamage, 'photo_ids'>;

export type Pickup = Pick<
  Arrival,
  | 'transport_id'
  | 'number'
  | 'status'
  | 'window_start'
  | 'from_address'
  | `${'from' | 'to'}_location_${'id' | 'name'}`
>;

/** A job as it was when its loading or delivery was begun. */
export interface SeenJob {
  number: string;
  vehicle: VehicleIdentity & { id: string };
  carrier_org_id?: string | null;
  carrier_name?: string | null;
  /** This end of the route. Null in a draft that did not keep it. */
  place: { location_id: string | null; name: string } | null;
}

/** The form as a draft stores it. It keeps its vehicle or job, so that it opens when the device has lost those. */
export interface Answers {
  version: 2;
  step: 1 | 2 | 3;
  /** False for a loading or delivery that has only the last step. */
  is_examined: boolean;
  /** Only those that the user chose. `ratingOf` gives the rest. */
  ratings: Partial<Record<Area, Rating>>;
  is_rest_ok: boolean;
  notes: Partial<Record<Area, string>>;
  /** Areas rated Damage without a mark, in which the user says that something is new. */
  new_in: Area[];
  found: FreshMark[];
  repaired: OpenDamage[];
  /** As typed. */
  odometer: string;
  /** Absent until the user types or chooses. `unitOf` gives it then. */
  odometer_unit?: OdometerUnit;
  /** The unlikely odometer reading that the user has confirmed. */
  confirmed_km: number | null;
  fuel_pct: number | null;
  signature: SignOff | null;
  /** What stood above the signature when it was drawn, and when that was. */
  signed: { content: string; at: string } | null;

  // An inspection
  kind?: InspectionKind;
  vehicle?: YardVehicle;
  pickup?: Pickup | null;
  /** The user's own choice about completing a pickup. */
  link?: { transport_id: string; is_linked: boolean };
  location_id?: string | null;
  happened_in_transport?: boolean;

  // A loading or delivery
  job?: SeenJob;
  condition?: Condition | null;
  note?: string;
  begun_at?: string;
  /** Absent until the user chooses. */
  occurred_at?: ActualTime;
}

export const BLANK_ANSWERS: Answers = {
  version: 2,
  step: 1,
  is_examined: true,
  ratings: {},
  is_rest_ok: false,
  notes: {},
  new_in: [],
  found: [],
  repaired: [],
  odometer: '',
  confirmed_km: null,
  fuel_pct: null,
  signature: null,
  signed: null,
};

/** Undefined when there is no form yet, or release 0.1 wrote it. */
export function answersOf(draft: Draft | undefined): Answers | undefined {
  const form = draft?.form as Answers | null | undefined;
  return form?.version === BLANK_ANSWERS.version ? form : undefined;
}

/** What the form is about. It comes from outside the form, and may change while a draft waits. */
export interface Subject {
  kind: HandoverKind;
  vehicle: VehicleIdentity & { id: string };
  condition: Condition;
  /** The device has no record of the car, so it cannot tell new damage from old. */
  isWithoutHistory?: boolean;
  /** The inspection to compare the odometer with. */
  previous: YardVehicle['last_inspection'];
  mileage_km: number | null;
  /** Whatever else stands above the signature, such as the place. */
  terms: Record<string, string | boolean | null>;
}

/** All that the form's rules read. */
export interface Filled {
  form: Answers;
  photos: Draft['photos'];
  subject: Subject;
}

export interface StepProps {
  draft: DraftHandle<Answers>;
  filled: Filled;
  /** True once the user has tried to go on. */
  showErrors: boolean;
}
