import { DAMAGE_SIZES, type Damage } from './findings';

type Pairable = Pick<Damage, 'area' | 'panel' | 'kind' | 'size' | 'note'>;

export const sizeRank = ({ size }: Pick<Damage, 'size'>): number => (size ? DAMAGE_SIZES.indexOf(size) : -1);

/** Damage without a size has only its note to tell it from other damage in its area. */
function areAlike(a: Pairable, b: Pairable): boolean {
  if (a.area !== b.area || a.panel !== b.panel || a.kind !== b.kind) return false;
  return a.size && b.size ? true : a.size === b.size && a.note === b.note;
}

/**
 * Pairs marks one to one with damages of the same place and kind: the largest mark first, each with the smallest
 * damage that is no smaller. A mark that is left over then takes the largest smaller damage, which has grown worse.
 */
export function pairMarks<Mark extends Pairable, Open extends Pairable>(
  marks: readonly Mark[],
  damages: readonly Open[],
): [Mark, Open][] {
  const largestFirst = [...marks].sort((a, b) => sizeRank(b) - sizeRank(a));
  const free = new Set([...damages].sort((a, b) => sizeRank(a) - sizeRank(b)));
  const pairs = new Map<Mark, Open>();
  const pairEach = (choose: (mark: Mark, alike: Open[]) => Open | undefined): void => {
    for (const mark of largestFirst.filter((each) => !pairs.has(each))) {
      const damage = choose(
        mark,
        [...free].filter((other) => areAlike(mark, other)),
      );
      if (!damage) continue;
      free.delete(damage);
      pairs.set(mark, damage);
    }
  };
  pairEach((mark, alike) => alike.find((damage) => sizeRank(damage) >= sizeRank(mark)));
  pairEach((_mark, alike) => alike.at(-1));
  return [...pairs];
}
