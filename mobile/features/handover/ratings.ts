import { AREA_LABELS, AREAS, type Area, type Item, type Rating } from '@yardline/domain/findings';
import type { Answers, Filled } from './answers';
import { hasFreshMark, markedDamages } from './damages';

const missingBefore = ({ subject }: Filled, area: Area): Item | undefined =>
  subject.condition.missing.find((item) => item.area === area);

/**
 * What was Missing stays so until the user rates it, and a fresh mark makes its area Damage. Neither is stored, so
 * removing the mark takes its rating along, and "Rest is OK" cannot clear what a colleague reports missing later.
 */
export function ratingOf(filled: Filled, area: Area): Rating | undefined {
  const rating = filled.form.ratings[area] ?? missingBefore(filled, area)?.rating;
  if (rating !== 'missing' && hasFreshMark(filled, area)) return 'damage';
  return rating ?? (filled.form.is_rest_ok ? 'ok' : undefined);
}

export function noteOf(filled: Filled, area: Area): string | undefined {
  const isMissing = ratingOf(filled, area) === 'missing';
  return filled.form.notes[area] ?? (isMissing ? missingBefore(filled, area)?.note : undefined);
}

export function itemsOf(filled: Filled): Item[] {
  return AREAS.flatMap((area) => {
    const rating = ratingOf(filled, area);
    return rating ? [{ area, rating, note: noteOf(filled, area) ?? '' }] : [];
  });
}

export function newlyMissing(filled: Filled): Area[] {
  return AREAS.filter((area) => ratingOf(filled, area) === 'missing' && !missingBefore(filled, area));
}

export function isRatedWithoutMark(filled: Filled, area: Area): boolean {
  return ratingOf(filled, area) === 'damage' && !hasFreshMark(filled, area);
}

/** Rating either of these Damage opens the one map, on which both can be marked. */
export const MAP_AREAS: readonly Area[] = ['exterior', 'tyres'];

/** Why a Damage rating without a mark may not mean new damage in its area. The form then asks. */
export function ratingDoubt(filled: Filled, area: Area): string | undefined {
  if (!isRatedWithoutMark(filled, area)) return undefined;
  const label = AREA_LABELS[area];
  if (markedDamages(filled).some((damage) => damage.area === area)) return `${label} has known damage.`;
  const isMarkedBeside = MAP_AREAS.includes(area) && MAP_AREAS.some((other) => hasFreshMark(filled, other));
  return isMarkedBeside ? `Nothing is marked under ${label}.` : undefined;
}

/** OK removes the area's fresh marks, and keeps its note. */
export function withRating(form: Answers, area: Area, rating: Rating): Answers {
  return {
    ...form,
    ratings: { ...form.ratings, [area]: rating },
    new_in: form.new_in.filter((other) => rating === 'damage' || other !== area),
    found: form.found.filter((mark) => rating !== 'ok' || mark.area !== area),
  };
}
