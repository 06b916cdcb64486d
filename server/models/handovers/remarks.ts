import type { EntryChanges, MarkVerdict, TrackedDamage } from '@yardline/domain/condition';
import { AREA_LABELS, describeDamage, type Area } from '@yardline/domain/findings';
import { HANDOVER_LABELS, type Remark } from '@yardline/domain/handover';
import { sql, type RawBuilder } from 'kysely';
import { DateTime } from 'luxon';
import { jsonb } from '../../db/expressions';
import { isBefore, type CarHistory, type PastHandover } from './car-history';

// What is signed never changes. These sentences go below the signature, where the history now reads differently.

/** For an update of `handover.remarks`. */
export function withRemark(text: string): RawBuilder<Remark[]> {
  return sql`remarks || ${jsonb([{ at: new Date().toISOString(), text }])}`;
}

function originInWords({ found_in }: TrackedDamage, { handovers }: CarHistory, zone: string): string {
  const finder = handovers.find(({ id }) => id === found_in);
  if (!finder) return 'Its origin is unknown.';
  const when = DateTime.fromISO(finder.performed_at, { zone }).setLocale('en').toFormat('d LLL yyyy, HH:mm');
  return `First found on ${when} by ${finder.recorded_by_name} (${HANDOVER_LABELS[finder.kind]}).`;
}

function aboutMark({ mark, verdict, damage }: MarkVerdict, history: CarHistory, zone: string): string | null {
  const name = describeDamage(mark);
  if (!mark.known) {
    const wasThere = verdict === 'known' && damage;
    return wasThere
      ? `${name} was shown as new, but was on record. ${originInWords(damage, history, zone)}`
      : null;
  }
  const but = {
    new: 'no earlier record that counts has it',
    known: damage?.found_in ? null : 'no record that counts has found it. Its origin is unknown',
    repaired: 'had been marked repaired before',
    unfounded: 'no record of this car has found it',
  }[verdict];
  return but && `${name} was shown as known, but ${but}.`;
}

/** Its signer was shown nothing as new or known, so the remark says which it turned out to be. */
function aboutUncomparedMark(
  { mark, verdict, damage }: MarkVerdict,
  history: CarHistory,
  zone: string,
): string {
  return verdict === 'known' && damage
    ? `${describeDamage(mark)} was on record. ${originInWords(damage, history, zone)}`
    : `${describeDamage(mark)} was not on record before.`;
}

function differences(
  handover: PastHandover,
  changes: EntryChanges,
  history: CarHistory,
  zone: string,
): string[] {
  const { newly_missing = [], newly_damaged = [], repaired_damages = [] } = handover.shown ?? {};
  const isUncompared = handover.shown?.without_history;
  if (isUncompared && changes.isFirst) return [];
  const about = isUncompared ? aboutUncomparedMark : aboutMark;
  const nowDamaged = changes.ratedOnly.map(({ mark }) => mark.area);
  const only = (these: Area[], those: Area[], words: string): string[] =>
    these.filter((area) => !those.includes(area)).map((area) => `${AREA_LABELS[area]}: ${words}`);
  const isShownRepaired = ({ ids }: TrackedDamage): boolean =>
    repaired_damages.some(({ id }) => ids.includes(id));
  return [
    ...changes.marks.flatMap((verdict) => about(verdict, history, zone) ?? []),
    ...changes.unlisted
      .filter(() => handover.repaired_ids)
      .map(
        (damage) =>
          `${describeDamage(damage)} was on record, and is not listed here. ${originInWords(damage, history, zone)}`,
      ),
    ...changes.repaired
      .filter((damage) => damage.size && !handover.repaired_ids && !isShownRepaired(damage))
      .map(
        (damage) => `${describeDamage(damage)} is left out of this complete list, and so counts as repaired.`,
      ),
    ...only(nowDamaged, newly_damaged, 'this damage was not on record before.'),
    ...only(newly_damaged, nowDamaged, 'this damage was on record before.'),
    ...only(changes.newlyMissing, newly_missing, 'not recorded as missing before.'),
    ...only(newly_missing, changes.newlyMissing, 'recorded as missing before.'),
  ];
}

/** When the part of the history up to this handover last changed. */
function lastChange(handover: PastHandover, { handovers, repairs, movedAway }: CarHistory): string {
  const earlier = [...handovers, ...movedAway].filter((other) => other.shown && isBefore(other, handover));
  const moments = [
    ...[handover, ...earlier].flatMap(({ created_at, remarks }) => [
      created_at,
      ...remarks.map(({ at }) => at),
    ]),
    ...[...earlier, ...repairs.filter(({ created_at }) => created_at < handover.performed_at)].flatMap(
      ({ deleted_at }) => deleted_at ?? [],
    ),
  ];
  return moments.reduce((latest, moment) => (moment > latest ? moment : latest));
}

export function remarksOn(
  handover: PastHandover,
  history: CarHistory,
  zone: string,
  more: string[] = [],
): Remark[] {
  const changes = history.condition.changes.get(handover.id);
  const texts = [...(changes ? differences(handover, changes, history, zone) : []), ...more];
  return [...handover.remarks, ...texts.map((text) => ({ at: lastChange(handover, history), text }))];
}
