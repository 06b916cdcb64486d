import type { OpenDamage } from '@yardline/domain/condition';
import { sizeRank } from '@yardline/domain/damage-pairing';
import { AREAS, describeDamage, type Damage } from '@yardline/domain/findings';
import { answersOf, BLANK_ANSWERS, type Answers, type Pickup } from '@/features/handover/answers';
import { signedAsShown } from '@/features/handover/signing';
import type { Draft } from '@/outbox/entry';
import { upgradeVehicle, type VehicleOf01 } from '@/store/yard-upgrade';
import { subjectOf, type Inspector } from './subject';

type Unchanged =
  'step' | 'kind' | 'location_id' | 'ratings' | 'notes' | 'confirmed_km' | 'fuel_pct' | 'signature';

/** An inspection's form as release 0.1 stored it. */
interface FormOf01 extends Partial<Pick<Answers, Unchanged>> {
  vehicle?: VehicleOf01;
  pickup?: (Pick<Pickup, 'transport_id' | 'number' | 'to_location_id'> & Partial<Pickup>) | null;
  unlinked?: boolean;
  found?: (Omit<Damage, 'id' | 'known'> & { key: string })[];
  /** Such as "Boot: medium dent 1", for the first damage that reads so. */
  repaired?: string[];
  odometer_km?: number | null;
  signed?: { findings: string } | null;
}

/** It stays linked until the yard or the server says otherwise. */
const UNKNOWN_PICKUP = {
  status: 'scheduled',
  window_start: '2199-01-01T00:00:00.000Z',
  from_address: '',
  from_location_id: null,
  from_location_name: null,
  to_location_name: '',
} as const;

function tickedAmong(damages: OpenDamage[], keys: string[]): OpenDamage[] {
  const names = damages.map(describeDamage);
  const keyAt = (index: number): string =>
    `${names[index]} ${names.slice(0, index + 1).filter((name) => name === names[index]).length}`;
  return damages.filter((_damage, index) => keys.includes(keyAt(index)));
}

function isAsSigned({
  ratings,
  notes,
  found,
  repaired = [],
  odometer_km,
  fuel_pct,
  signed,
}: FormOf01): boolean {
  const areas = AREAS.map((area) => [ratings?.[area], notes?.[area] ?? '']);
  return signed?.findings === JSON.stringify([areas, found, [...repaired].sort(), odometer_km, fuel_pct]);
}

/** Release 0.1 showed some new damage as known, and its signer did not sign for that as new. */
function hidNewDamage({ vehicle, found = [], ratings }: FormOf01): boolean {
  const { damages = [], items = [] } = vehicle?.last_inspection ?? {};
  const passedForKnown = found.some((mark) =>
    damages.some(
      (old) =>
        old.area === mark.area &&
        old.panel === mark.panel &&
        old.kind === mark.kind &&
        sizeRank(old) >= sizeRank(mark),
    ),
  );
  const damagedBefore = [...damages, ...items.filter(({ rating }) => rating === 'damage')];
  const isRatedAgain = damagedBefore.some(
    ({ area }) => ratings?.[area] === 'damage' && !found.some((mark) => mark.area === area),
  );
  return passedForKnown || isRatedAgain;
}

function upgraded(draft: Draft, inspector: Inspector): Answers {
  const old = draft.form as FormOf01;
  const {
    vehicle: car,
    pickup: due,
    unlinked,
    found = [],
    repaired = [],
    odometer_km,
    signed,
    ...same
  } = old;
  const vehicle = car && upgradeVehicle(car);
  const pickup = due ? { ...UNKNOWN_PICKUP, ...due } : null;
  const form: Answers = {
    ...BLANK_ANSWERS,
    ...same,
    vehicle,
    pickup,
    link: pickup ? { transport_id: pickup.transport_id, is_linked: !unlinked } : undefined,
    found: found.map(({ key, area, panel, kind, size, note }) => ({
      id: key,
      area,
      panel,
      kind,
      size,
      note,
    })),
    repaired: tickedAmong(vehicle?.condition.damages ?? [], repaired),
    odometer: String(odometer_km ?? ''),
  };
  if (!vehicle || !form.kind || !isAsSigned(old) || hidNewDamage(old)) return form;
  // The signature stands for the draft as it was stored, so it still holds if nothing has changed since.
  const subject = subjectOf({ kind: form.kind, vehicle, linked: unlinked ? null : pickup, form, inspector });
  return signedAsShown({ form, photos: draft.photos, subject }, draft.changed_at);
}

/** The form of an inspection's draft, whichever release stored it. */
export function readInspectionDraft(draft: Draft | undefined, inspector: Inspector): Answers {
  return answersOf(draft) ?? (draft?.form ? upgraded(draft, inspector) : BLANK_ANSWERS);
}
