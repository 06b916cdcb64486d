import * as z from 'zod';
import type { EntryChanges, MarkVerdict, OpenDamage } from './condition';
import { instantSchema } from './fields';
import { AREAS, damageSchema, type Damage } from './findings';
import { overviewsOf, type Views } from './views';

/** A handover beside the car's condition before it. */
export const comparisonSchema = z.object({
  /** Since the previous inspection. Negative when the reading is lower, and null when there is none to compare. */
  distance_km: z.number().nullable(),
  new_damages: z.array(damageSchema),
  known_damages: z.array(damageSchema),
  repaired_damages: z.array(damageSchema),
  /** Areas with new damage that has only a rating and a note. */
  newly_damaged: z.array(z.enum(AREAS)),
  newly_missing: z.array(z.enum(AREAS)),
});
export type Comparison = z.infer<typeof comparisonSchema>;

/** The comparison as it stood above the signature. It never changes. */
export const signedComparisonSchema = comparisonSchema.extend({
  /** When the previous inspection was done, if one was known. */
  since: instantSchema.nullable(),
  /** The device had no record of the car, so nothing was shown as new. */
  without_history: z.boolean().optional(),
});
export type SignedComparison = z.infer<typeof signedComparisonSchema>;

/** The part of it that a handover's `damages` do not already say. */
export type ShownChanges = Omit<SignedComparison, 'new_damages' | 'known_damages'>;

export function signedComparison(damages: Damage[], shown: ShownChanges): SignedComparison {
  const [new_damages, known_damages] = [
    damages.filter(({ known }) => !known && !shown.without_history),
    damages.filter(({ known }) => known),
  ];
  return { ...shown, new_damages, known_damages };
}

/** How a handover's damage was labelled above the signature. */
export function labelAsSigned(known: boolean, withoutHistory = false): 'Known' | 'New' | 'Seen' {
  if (known) return 'Known';
  return withoutHistory ? 'Seen' : 'New';
}

export function asRepaired({ id, area, panel, kind, size, note, photo_ids }: OpenDamage): Damage {
  return { area, panel, kind, size, note, photo_ids, earlier_photo_ids: [], id, known: true };
}

/** A mark as today's history reads it, under the id of the damage that it is. */
export function asReadNow({ mark: { own_id, ...mark }, verdict, damage }: MarkVerdict): Damage {
  return { ...mark, id: damage?.id ?? mark.id, known: verdict !== 'new' };
}

export function newFindings({ marks, ratedOnly }: EntryChanges): MarkVerdict[] {
  return [...marks, ...ratedOnly].filter(({ verdict }) => verdict === 'new');
}

/** A client that sends complete lists knows damage without a size only as a rating, so it is not told of its end. */
export function compare(
  changes: EntryChanges,
  distance_km: number | null,
  isCompleteList: boolean,
): Comparison {
  const judged = (wanted: MarkVerdict['verdict']): Damage[] =>
    changes.marks.filter(({ verdict }) => verdict === wanted).map(asReadNow);
  return {
    distance_km,
    new_damages: judged('new'),
    known_damages: judged('known'),
    repaired_damages: changes.repaired.filter(({ size }) => size || !isCompleteList).map(asRepaired),
    newly_damaged: changes.ratedOnly.map(({ mark }) => mark.area),
    newly_missing: changes.newlyMissing,
  };
}

/** The "before" photos of a damage's place: the overviews of that side, then close-ups of other damage there. */
export function photosBeforeOf(
  place: Pick<Damage, 'area' | 'panel'>,
  { damages: others, views }: { damages: readonly (OpenDamage & Partial<Damage>)[]; views?: Views },
): string[] {
  const there = others.filter(({ area, panel }) => area === place.area && panel === place.panel);
  const latest = there.flatMap(({ photo_ids, earlier_photo_ids = [] }) =>
    earlier_photo_ids.length > 0 && photo_ids.length === 0 ? earlier_photo_ids : photo_ids,
  );
  return [...new Set([...overviewsOf(place, views), ...latest])];
}
