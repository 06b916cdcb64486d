import { asKnown, type OpenDamage } from '@yardline/domain/condition';
import { pairMarks, sizeRank } from '@yardline/domain/damage-pairing';
import type { Area, Damage } from '@yardline/domain/findings';
import { isTemporaryId } from '@/store/yard-upgrade';
import type { Answers, Filled, FreshMark } from './answers';

/** The open damages that are ticked as repaired. A tick from before the device knew their ids still counts. */
export function repairedDamages({ form, subject }: Filled): OpenDamage[] {
  const open = subject.condition.damages;
  const hasIdOf = (others: OpenDamage[], { id }: OpenDamage): boolean =>
    others.some((other) => other.id === id);
  const paired = pairMarks(
    form.repaired.filter((ticked) => isTemporaryId(ticked.id) && !hasIdOf(open, ticked)),
    open.filter((damage) => !hasIdOf(form.repaired, damage)),
  ).map(([, damage]) => damage);
  return open.filter((damage) => hasIdOf(form.repaired, damage) || paired.includes(damage));
}

/** Without a damage marked as worse that a colleague has meanwhile recorded at that size. */
export function freshMarks({ form, subject }: Filled): FreshMark[] {
  const isRecorded = (mark: FreshMark): boolean =>
    subject.condition.damages.some((damage) => damage.id === mark.id && sizeRank(damage) >= sizeRank(mark));
  return form.found.filter((mark) => !isRecorded(mark));
}

/** Known damage that is not repaired, then the fresh marks, each with the photos taken of it now. */
export function markedDamages(filled: Filled): Damage[] {
  const open = filled.subject.condition.damages;
  const fresh = freshMarks(filled);
  const gone = [...repairedDamages(filled), ...fresh].map(({ id }) => id);
  const asFresh = (mark: FreshMark): Damage => ({
    ...mark,
    photo_ids: [],
    earlier_photo_ids: open.find(({ id }) => id === mark.id)?.photo_ids ?? [],
    known: false,
  });
  return [...open.filter(({ id }) => !gone.includes(id)).map(asKnown), ...fresh.map(asFresh)].map(
    (damage) => ({
      ...damage,
      photo_ids: filled.photos.filter(({ tag }) => tag === damage.id).map(({ id }) => id),
    }),
  );
}

export function withMark(form: Answers, mark: FreshMark): Answers {
  const isListed = form.found.some(({ id }) => id === mark.id);
  const found = isListed
    ? form.found.map((other) => (other.id === mark.id ? mark : other))
    : [...form.found, mark];
  return { ...form, found };
}

export function hasFreshMark(filled: Filled, area: Area): boolean {
  return freshMarks(filled).some((mark) => mark.area === area);
}
