import { carriedOver } from '@yardline/domain/comparison';
import {
  AREAS,
  describeDamage,
  type Area,
  type Damage,
  type Findings,
  type Rating,
} from '@yardline/domain/findings';
import type { InspectionKind } from '@yardline/domain/inspection';
import type { SignOff } from '@yardline/domain/sign-off';
import type { Arrival, YardVehicle } from '@yardline/domain/yard';
import type { DraftHandle } from '@/features/outbox/use-draft';
import type { DraftPhoto } from '@/outbox/entry';

/** `key` tags the photos of this damage. */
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
  /** Only what was found now. Known damage follows the previous inspection, which may arrive later. */
  found: ListedDamage[];
  repaired: string[];
  odometer_km: number | null;
  /** The doubtful reading that the inspector vouched for. */
  confirmed_km: number | null;
  fuel_pct: number | null;
  signature: SignOff | null;
  /** The last strokes drawn, and what stood above them at that moment. */
  signed: { strokes: string; findings: string } | null;
}

export const BLANK: Answers = {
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

export const slotOf = (vehicleId: string): string => `inspection:${vehicleId}`;

export function knownDamages(previous: Findings | null): ListedDamage[] {
  const seen: string[] = [];
  return (previous ? carriedOver(previous) : []).map((damage) => {
    const name = describeDamage(damage);
    seen.push(name);
    return { ...damage, key: `${name} ${seen.filter((other) => other === name).length}` };
  });
}

/** All damage on the vehicle now, each with its photos: the known that is not repaired, then the found. */
export function presentDamages(
  form: Answers,
  photos: DraftPhoto[],
  previous: Findings | null,
): ListedDamage[] {
  const carried = knownDamages(previous).filter(({ key }) => !form.repaired.includes(key));
  return [...carried, ...form.found].map((damage) => ({
    ...damage,
    photo_ids: photos.filter(({ tag }) => tag === damage.key).map(({ id }) => id),
  }));
}

export function findingsOf(form: Answers, photos: DraftPhoto[], previous: Findings | null): Findings {
  return {
    odometer_km: form.odometer_km ?? NaN,
    items: AREAS.flatMap((area) => {
      const rating = form.ratings[area];
      return rating ? [{ area, rating, note: form.notes[area] ?? '' }] : [];
    }),
    damages: presentDamages(form, photos, previous),
  };
}

function signedFindings({ ratings, notes, found, repaired, odometer_km, fuel_pct }: Answers): string {
  const areas = AREAS.map((area) => [ratings[area], notes[area] ?? '']);
  return JSON.stringify([areas, found, [...repaired].sort(), odometer_km, fuel_pct]);
}

export function withSignOff(form: Answers, signature: SignOff | null): Answers {
  const strokes = signature?.outcome === 'signed' ? JSON.stringify(signature.strokes) : undefined;
  if (!strokes || strokes === form.signed?.strokes) return { ...form, signature };
  return { ...form, signature, signed: { strokes, findings: signedFindings(form) } };
}

/** A signature must not end up under findings that the signer never saw. */
export function changedSinceSigning(form: Answers): boolean {
  return form.signature?.outcome === 'signed' && form.signed?.findings !== signedFindings(form);
}

export function withRestOk({ ratings }: Answers): Answers['ratings'] {
  return Object.fromEntries(AREAS.map((area) => [area, ratings[area] ?? 'ok']));
}

/** Adds or replaces a found damage, which rates its area. */
export function withDamage(form: Answers, damage: ListedDamage): Answers {
  const isListed = form.found.some(({ key }) => key === damage.key);
  return {
    ...form,
    ratings: isListed ? form.ratings : { ...form.ratings, [damage.area]: 'damage' },
    found: isListed
      ? form.found.map((other) => (other.key === damage.key ? damage : other))
      : [...form.found, damage],
  };
}
