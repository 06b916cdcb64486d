import type { OpenDamage } from '@yardline/domain/condition';
import { AREA_LABELS, describeDamage, type Area } from '@yardline/domain/findings';
import { findingsCount, isInspectionKind, STANDING_LABELS } from '@yardline/domain/handover';
import type { HandoverRef, HandoverSummary } from '@yardline/domain/handover';
import type { Tone } from '@/constants/theme';
import type { IconName } from '@/components/icon';
import type { TimeFormat } from '@/format/time';
import { joined } from '@/format/words';

export const areaNames = (areas: readonly Area[]): string =>
  areas.map((area) => AREA_LABELS[area].toLowerCase()).join(', ');

/** Such as "Roof: small dent. Above the driver". */
export const damageWithNote = (damage: OpenDamage): string =>
  [describeDamage(damage), damage.note].filter(Boolean).join('. ');

/** Our own people record a carrier's steps too, so the carrier is named as such and not as their employer. */
export function recorderOf({ kind, recorded_by_name, carrier_name }: HandoverRef): string {
  return joined(recorded_by_name, !isInspectionKind(kind) && carrier_name && `carrier ${carrier_name}`);
}

/** A phone sends within seconds while it has a signal. */
const LATE_ARRIVAL_MS = 15 * 60_000;

export function lateArrival({ performed_at, created_at }: HandoverRef, format: TimeFormat): string | null {
  const isLate = Date.parse(created_at) - Date.parse(performed_at) > LATE_ARRIVAL_MS;
  return isLate ? `Reached the server ${format.dateTime(created_at)}` : null;
}

export function standingLabel({ kind, standing }: HandoverSummary): string | null {
  return standing === 'withdrawn' && isInspectionKind(kind) ? 'Deleted' : STANDING_LABELS[standing];
}

export interface FindingLine {
  message: string;
  tone?: Tone;
  icon?: IconName;
}

export const NOT_EXAMINED: FindingLine = {
  message: 'Not examined',
  tone: 'neutral',
  icon: 'eye-off-outline',
};
export const NO_NEW_DAMAGE: FindingLine = {
  message: 'No new damage',
  tone: 'success',
  icon: 'checkmark-circle',
};

export const NO_HISTORY: FindingLine = {
  message: 'The device had no earlier record of this car, so no damage is shown as new.',
  tone: 'moving',
  icon: 'information-circle',
};

/** What these handovers found, as the history reads now. Those whose findings do not count give no verdict. */
export function findingLines(handovers: readonly HandoverSummary[]): FindingLine[] {
  if (!handovers.some(({ examined }) => examined)) return [NOT_EXAMINED];
  const counting = handovers.filter((handover) => handover.examined && findingsCount(handover));
  if (counting.length === 0) return [];
  const found = counting.flatMap(({ new_damages }) => new_damages);
  const missing = counting.flatMap(({ newly_missing }) => newly_missing);
  const repaired = counting.flatMap(({ repaired_damages }) => repaired_damages);
  return [
    ...(found.length === 0 ? [NO_NEW_DAMAGE] : []),
    ...found.map((damage) => ({ message: `New · ${describeDamage(damage)}` })),
    ...(missing.length > 0 ? [{ message: `Newly missing: ${areaNames(missing)}` }] : []),
    ...repaired.map((damage): FindingLine => ({
      message: `Repaired · ${describeDamage(damage)}`,
      tone: 'success',
      icon: 'build',
    })),
  ];
}
