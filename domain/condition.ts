import * as z from 'zod';
import { pairMarks, sizeRank } from './damage-pairing';
import { AREAS, damageSchema, itemSchema } from './findings';
import type { Area, Damage, Item } from './findings';
import type { HandoverKind } from './handover';
import { viewsSchema } from './views';

export const openDamageSchema = damageSchema.omit({ known: true, earlier_photo_ids: true });
/** Its `photo_ids` are the latest photos of it. */
export type OpenDamage = z.infer<typeof openDamageSchema>;

/** What is wrong with a car now, and what else its next handover starts from. */
export const conditionSchema = z.object({
  damages: z.array(openDamageSchema),
  missing: z.array(itemSchema),
  /** The latest photo of each view. Absent when there is none. */
  views: viewsSchema.optional(),
  /** Its odometer was last read in miles. Absent for kilometres. */
  reads_miles: z.boolean().optional(),
});
export type Condition = z.infer<typeof conditionSchema>;

export const NOTHING_WRONG: Condition = { damages: [], missing: [] };

/** A damage as a handover lists it. With `own_id`, the sender marked it afresh and the server recognised it. */
export type Mark = Damage & { own_id?: string };

/** An examined handover, or a repair. */
export interface ConditionEntry {
  id: string;
  at: string;
  /** Settles a tie in time. A proof without a time, and a loading that was inferred, share another record's. */
  kind?: HandoverKind;
  /** Null for a repair, in which nobody examines the car. */
  items: Item[] | null;
  damages: Mark[];
  /** Null for a complete list, which repairs what it leaves out. */
  repaired_ids: string[] | null;
  /** Whether its word is enough for a known damage that no record has found. A carrier's is not. */
  vouches: boolean;
  /** It no longer counts here: it was deleted or withdrawn, or moved to another car. */
  removal?: 'deleted' | 'moved' | null;
}

/** One damage through its life. Each `…_in` is the id of an entry. */
export interface TrackedDamage extends OpenDamage {
  /** Every id that it answers to. */
  ids: string[];
  /** Null when its origin is unknown. */
  found_in: string | null;
  /** The last examination before it was found. */
  last_clear_in: string | null;
  worsened_in: string | null;
  repaired_in: string | null;
}

export interface MarkVerdict {
  mark: Mark;
  /** `repaired` and `unfounded` are for a mark that was listed as known, and was not on this car then. */
  verdict: 'new' | 'known' | 'repaired' | 'unfounded';
  damage: TrackedDamage | null;
}

/** What one entry changed. */
export interface EntryChanges {
  /** For its `damages`, in their order. */
  marks: MarkVerdict[];
  /** New damage that has only a rating and a note. */
  ratedOnly: MarkVerdict[];
  repaired: TrackedDamage[];
  /** Open then, and not mentioned. */
  unlisted: TrackedDamage[];
  newlyMissing: Area[];
  isFirst: boolean;
}

export interface ConditionHistory {
  damages: TrackedDamage[];
  missing: Item[];
  /** By entry id. */
  changes: Map<string, EntryChanges>;
}

/** The phone and the server must agree on this id, so it is the handover's own with another version digit. */
const ratingMarkId = (entryId: string, area: Area): string =>
  entryId.slice(0, 14) + 'abcde'.charAt(AREAS.indexOf(area)) + entryId.slice(15);

/** The same for a mark without an id of its own, with its place in the list in two of the digits. */
export const markIdAt = (entryId: string, index: number): string =>
  `${entryId.slice(0, 14)}f${index.toString(16).padStart(2, '0')}${entryId.slice(17)}`;

const tieRank = ({ kind }: ConditionEntry): number => (kind === 'loading' ? 0 : kind === 'delivery' ? 1 : 2);

const isFresh = (mark: Mark): boolean => !mark.known || mark.own_id !== undefined;

/** An area that is rated Damage, with no fresh mark in it, counts as a mark without a size. */
export function ratingMarks({
  id,
  items,
  damages,
}: Pick<ConditionEntry, 'id' | 'items' | 'damages'>): Mark[] {
  return (items ?? [])
    .filter(
      ({ area, rating }) =>
        rating === 'damage' && !damages.some((mark) => mark.area === area && isFresh(mark)),
    )
    .map(({ area, note }) => ({
      ...{ area, panel: null, kind: 'other', size: null, note, photo_ids: [], earlier_photo_ids: [] },
      id: ratingMarkId(id, area),
      known: false,
    }));
}

export const marksOf = (entry: ConditionEntry): Mark[] => [...entry.damages, ...ratingMarks(entry)];

/** A car's damages, as one entry after another changes them. */
class DamageTracker {
  private readonly all: TrackedDamage[] = [];
  private readonly byId = new Map<string, TrackedDamage>();
  /** The largest listing of each id so far, also in deleted entries. */
  private readonly listed = new Map<string, Mark>();
  private readonly lastDamageNotes = new Map<Area, string>();
  private lastExaminationId: string | null = null;
  missing: Item[];

  constructor(
    start: Condition,
    private readonly idsOfOtherCars: Set<string>,
  ) {
    for (const damage of start.damages) this.add(damage, null);
    this.missing = start.missing;
  }

  get open(): TrackedDamage[] {
    return this.all.filter(({ repaired_in }) => !repaired_in);
  }

  remember(entry: ConditionEntry): void {
    for (const mark of marksOf(entry)) {
      const before = this.listed.get(mark.id);
      // A listing that was not believed is not believed for being repeated.
      if (!before && !isFresh(mark) && !entry.vouches && !this.byId.has(mark.id)) continue;
      if (!before || sizeRank(before) < sizeRank(mark)) this.listed.set(mark.id, mark);
    }
  }

  apply(entry: ConditionEntry): EntryChanges {
    const openBefore = this.open;
    const verdicts = new Map<Mark, MarkVerdict>();
    const mentioned = new Set<TrackedDamage | null>();
    const decide = (verdict: MarkVerdict): void => {
      verdicts.set(verdict.mark, verdict);
      mentioned.add(verdict.damage);
    };
    const unmentioned = (): TrackedDamage[] => this.open.filter((damage) => !mentioned.has(damage));
    const undecided = (marks: Mark[]): Mark[] => marks.filter((mark) => !verdicts.has(mark));

    for (const mark of entry.damages) {
      const verdict = this.byName(entry, mark);
      if (verdict) decide(verdict);
    }
    for (const id of entry.repaired_ids ?? []) this.repair(entry, id, unmentioned());
    // A listing whose finder is gone goes first, because another record may have found the same damage.
    const rated = ratingMarks(entry);
    const strays = undecided(entry.damages).filter((mark) => !isFresh(mark));
    for (const marks of [strays, [...undecided(entry.damages).filter(isFresh), ...rated]]) {
      for (const [mark, damage] of pairMarks(marks, unmentioned())) decide(this.merge(entry, mark, damage));
    }
    if (!entry.repaired_ids) for (const damage of unmentioned()) damage.repaired_in = entry.id;
    const newlyRated = undecided(rated).filter((mark) => !this.repeatsRating(mark, mentioned));
    for (const mark of [...undecided(entry.damages), ...newlyRated]) decide(this.leftOver(entry, mark));

    const changes = {
      marks: entry.damages.flatMap((mark) => verdicts.get(mark) ?? []),
      ratedOnly: newlyRated.flatMap((mark) => verdicts.get(mark) ?? []),
      repaired: openBefore.filter(({ repaired_in }) => repaired_in),
      unlisted: unmentioned().map((damage) => ({ ...damage })),
      isFirst: this.lastExaminationId === null,
    };
    return { ...changes, newlyMissing: this.takeRatings(entry) };
  }

  private add(
    { id, area, panel, kind, size, note, photo_ids }: OpenDamage,
    foundIn: string | null,
  ): TrackedDamage {
    const origin = { found_in: foundIn, last_clear_in: foundIn && this.lastExaminationId };
    const life = { ...origin, worsened_in: null, repaired_in: null };
    const damage = { id, area, panel, kind, size, note, photo_ids, ids: [id], ...life };
    this.all.push(damage);
    this.byId.set(id, damage);
    return damage;
  }

  private nameAlso(damage: TrackedDamage, id: string): void {
    if (!damage.ids.includes(id)) damage.ids.push(id);
    this.byId.set(id, damage);
  }

  /** The verdict on a mark whose id settles it. */
  private byName(entry: ConditionEntry, mark: Mark): MarkVerdict | undefined {
    if (mark.own_id) return undefined;
    const damage = this.byId.get(mark.id);
    if (!damage)
      return mark.known && this.idsOfOtherCars.has(mark.id)
        ? { mark, verdict: 'unfounded', damage: null }
        : undefined;
    if (damage.repaired_in) return mark.known ? { mark, verdict: 'repaired', damage } : undefined;
    const isSameDamage =
      damage.area === mark.area && damage.panel === mark.panel && damage.kind === mark.kind;
    if (!isSameDamage) return undefined;
    if (mark.known || damage.found_in || !this.listed.get(mark.id)?.known)
      return this.merge(entry, mark, damage);
    // A phone with a slow clock has listed it before its finder found it.
    damage.found_in = entry.id;
    return { ...this.merge(entry, mark, damage), verdict: 'new' };
  }

  private repair(entry: ConditionEntry, id: string, unmentioned: TrackedDamage[]): void {
    const listing = this.listed.get(id);
    const damage = this.byId.get(id) ?? pairMarks(listing ? [listing] : [], unmentioned)[0]?.[1];
    if (damage) damage.repaired_in ??= entry.id;
  }

  /** The mark is this damage, perhaps grown worse. */
  private merge(entry: ConditionEntry, mark: Mark, damage: TrackedDamage): MarkVerdict {
    const id = mark.own_id ?? mark.id;
    if (!this.byId.has(id) || this.byId.get(id)?.repaired_in) this.nameAlso(damage, id);
    // A listing may only repeat a size that came from a record which has since been removed.
    const listing = this.listed.get(mark.id);
    const isOfOtherCar = mark.known && this.idsOfOtherCars.has(mark.id);
    const repeatsSize = !isFresh(mark) && listing !== undefined && sizeRank(listing) >= sizeRank(mark);
    const isLarger = sizeRank(mark) > sizeRank(damage) && !isOfOtherCar;
    const isWorse = isLarger && !repeatsSize;
    if (isLarger) damage.size = mark.size;
    if (isWorse) damage.worsened_in = entry.id;
    if (mark.photo_ids.length > 0) damage.photo_ids = mark.photo_ids;
    if (mark.note && (isWorse || !damage.note)) damage.note = mark.note;
    return { mark, verdict: isWorse ? 'new' : 'known', damage };
  }

  /** Whether a rating only says again what the area's open damage was rated and noted as, or what the list says. */
  private repeatsRating({ area, note }: Mark, mentioned: Set<TrackedDamage | null>): boolean {
    const inArea = this.open.filter((damage) => damage.area === area);
    if (!note && inArea.some((damage) => mentioned.has(damage))) return true;
    const isItsNote = (damage: TrackedDamage): boolean => damage.size === null && damage.note === note;
    return inArea.some(isItsNote) || (inArea.length > 0 && this.lastDamageNotes.get(area) === note);
  }

  private leftOver(entry: ConditionEntry, mark: Mark): MarkVerdict {
    const id = mark.own_id ?? mark.id;
    if (!mark.known || mark.own_id === mark.id || this.byId.has(mark.id)) {
      // A form could not list two open damages that share an id.
      const isTaken = this.open.some(({ ids }) => ids.includes(id));
      const freeId = isTaken ? markIdAt(entry.id, entry.damages.indexOf(mark)) : id;
      return { mark, verdict: 'new', damage: this.add({ ...mark, id: freeId }, entry.id) };
    }
    // Listing a damage is not finding it.
    const isFounded = !this.idsOfOtherCars.has(mark.id) && (entry.vouches || this.listed.has(mark.id));
    if (!isFounded) return { mark, verdict: 'unfounded', damage: null };
    const photo_ids = mark.photo_ids.length > 0 ? mark.photo_ids : mark.earlier_photo_ids;
    const damage = this.add({ ...mark, photo_ids }, null);
    this.nameAlso(damage, id);
    return { mark, verdict: 'known', damage };
  }

  /** Answers the areas that are newly missing. */
  private takeRatings({ id, items }: ConditionEntry): Area[] {
    if (!items) return [];
    this.lastExaminationId = id;
    for (const { area, rating, note } of items) if (rating === 'damage') this.lastDamageNotes.set(area, note);
    const before = this.missing;
    const wasMissing = (area: Area): Item | undefined => before.find((item) => item.area === area);
    const missing = items.filter(({ rating }) => rating === 'missing');
    this.missing = [
      ...before.filter(({ area }) => !items.some((item) => item.area === area)),
      ...missing.map((item) => ({ ...item, note: item.note || (wasMissing(item.area)?.note ?? '') })),
    ];
    return missing.map(({ area }) => area).filter((area) => !wasMissing(area));
  }
}

/**
 * Goes through a car's examined handovers and repairs in order of happening. The server gives it all of them. A phone
 * starts from the condition that it last heard of, and gives it what is still in the queue.
 */
export function traceCondition(
  entries: readonly ConditionEntry[],
  start: Condition = NOTHING_WRONG,
): ConditionHistory {
  const moved = entries.filter(({ removal }) => removal === 'moved');
  const foundElsewhere = moved.flatMap((entry) => marksOf(entry).filter(({ known }) => !known));
  const tracker = new DamageTracker(start, new Set(foundElsewhere.map(({ id }) => id)));
  const changes = new Map<string, EntryChanges>();
  const inOrder = [...entries].sort(
    (a, b) => Date.parse(a.at) - Date.parse(b.at) || tieRank(a) - tieRank(b) || (a.id < b.id ? -1 : 1),
  );
  for (const entry of inOrder) {
    if (!entry.removal) changes.set(entry.id, tracker.apply(entry));
    if (entry.removal !== 'moved') tracker.remember(entry);
  }
  return { damages: tracker.open, missing: tracker.missing, changes };
}

export function asOpenDamage({ id, area, panel, kind, size, note, photo_ids }: OpenDamage): OpenDamage {
  return { id, area, panel, kind, size, note, photo_ids };
}

export function conditionOf({ damages, missing }: ConditionHistory): Condition {
  return { damages: damages.map(asOpenDamage), missing };
}

/** An open damage as the next handover lists it. */
export function asKnown({ id, area, panel, kind, size, note, photo_ids }: OpenDamage): Damage {
  return { area, panel, kind, size, note, photo_ids: [], earlier_photo_ids: photo_ids, id, known: true };
}
