import * as z from 'zod';
import { AREAS, DAMAGE_SIZES, damageSchema } from './findings';
import type { Area, Damage, Findings, Rating } from './findings';

export const comparisonSchema = z.object({
  /** Negative when the reading is lower than the previous one. */
  distance_km: z.number(),
  new_damages: z.array(damageSchema),
  known_damages: z.array(damageSchema),
  /** The previous inspection's damages that are no longer listed. */
  repaired_damages: z.array(damageSchema),
  /** Areas rated `damage` for the first time, with no damage described in them. */
  newly_damaged: z.array(z.enum(AREAS)),
  newly_missing: z.array(z.enum(AREAS)),
});
export type Comparison = z.infer<typeof comparisonSchema>;

type DamageMark = Pick<Damage, 'area' | 'panel' | 'kind' | 'size'>;

const isSamePlace = (a: DamageMark, b: DamageMark): boolean => a.area === b.area && a.panel === b.panel;
const isSameKind = (a: DamageMark, b: DamageMark): boolean => isSamePlace(a, b) && a.kind === b.kind;

/** Known: the previous inspection has the same place and kind, at no smaller size. */
export function isKnownDamage(damage: DamageMark, previous: Pick<Findings, 'damages'>): boolean {
  return previous.damages.some(
    (earlier) =>
      isSameKind(earlier, damage) && DAMAGE_SIZES.indexOf(earlier.size) >= DAMAGE_SIZES.indexOf(damage.size),
  );
}

export function compareFindings(present: Findings, previous: Findings): Comparison {
  const newlyRated = (rating: Rating): Area[] =>
    present.items
      .filter((item) => item.rating === rating)
      .map(({ area }) => area)
      .filter((area) => !previous.items.some((item) => item.area === area && item.rating === rating));
  return {
    distance_km: present.odometer_km - previous.odometer_km,
    new_damages: present.damages.filter((damage) => !isKnownDamage(damage, previous)),
    known_damages: present.damages.filter((damage) => isKnownDamage(damage, previous)),
    repaired_damages: previous.damages.filter(
      (earlier) => !present.damages.some((damage) => isSameKind(earlier, damage)),
    ),
    newly_damaged: newlyRated('damage').filter(
      (area) => !present.damages.some((damage) => damage.area === area),
    ),
    newly_missing: newlyRated('missing'),
  };
}

/** How many findings of damage are new. With no previous inspection, all of them are. */
export function countNewDamage(present: Findings, previous: Findings | null): number {
  const { new_damages, newly_damaged } = compareFindings(
    present,
    previous ?? { odometer_km: 0, items: [], damages: [] },
  );
  return new_damages.length + newly_damaged.length;
}

const latestPhotoIds = (damage: Damage): string[] =>
  damage.photo_ids.length > 0 ? damage.photo_ids : damage.earlier_photo_ids;

/** The previous inspection's damages, as the next one lists them until they are marked repaired. */
export function carriedOver(previous: Pick<Findings, 'damages'>): Damage[] {
  return previous.damages.map((damage) => ({
    ...damage,
    photo_ids: [],
    earlier_photo_ids: latestPhotoIds(damage),
  }));
}

/** The photos of this damage's place that the previous inspection had, to show beside the present ones. */
export function earlierPhotoIds(damage: DamageMark, previous: Pick<Findings, 'damages'>): string[] {
  const samePlace = previous.damages.filter((earlier) => isSamePlace(earlier, damage));
  return [...new Set(samePlace.flatMap(latestPhotoIds))];
}
