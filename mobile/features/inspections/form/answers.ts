import type { Area, Damage, Rating } from '@yardline/domain/findings';
import type { InspectionKind } from '@yardline/domain/handover';
import type { SignOff } from '@yardline/domain/sign-off';
import type { Arrival, YardVehicle } from '@yardline/domain/yard';
import type { DraftHandle } from '@/features/outbox/use-draft';

/** `key` is also the tag of this damage's photos in the draft. */
export type ListedDamage = Damage & { key: string };
export type Pickup = Pick<Arrival, 'transport_id' | 'number' | 'to_location_id'>;

/** The form as a draft stores it. */
export interface Answers {
  step: 1 | 2 | 3;
  kind?: InspectionKind;
  /** Kept so that the draft opens offline after the vehicle has left the snapshot. */
  vehicle?: YardVehicle;
  pickup: Pickup | null;
  unlinked: boolean;
  location_id: string | null;
  ratings: Partial<Record<Area, Rating>>;
  notes: Partial<Record<Area, string>>;
  /** Only new damage. Known damage is read from the previous inspection, which may load later. */
  found: ListedDamage[];
  repaired: string[];
  odometer_km: number | null;
  /** The unlikely odometer reading that the inspector has confirmed. */
  confirmed_km: number | null;
  fuel_pct: number | null;
  signature: SignOff | null;
  /** The signature, and the findings as they were when it was drawn. */
  signed: { strokes: string; findings: string } | null;
}

export const BLANK_ANSWERS: Answers = {
  step: 1,
  pickup: null,
  unlinked: false,
  location_id: null,
  ratings: {},
  notes: {},
  found: [],
  repaired: [],
  odometer_km: null,
  confirmed_km: null,
  fuel_pct: null,
  signature: null,
  signed: null,
};

export interface StepProps {
  draft: DraftHandle<Answers>;
  vehicle: YardVehicle;
  /** True once the inspector has tried to go on. */
  showErrors: boolean;
}

export const inspectionSlot = (vehicleId: string): string => `inspection:${vehicleId}`;
