import { asRepaired, signedComparison } from '@yardline/domain/comparison';
import type { Area, Damage, Item } from '@yardline/domain/findings';
import type { SignedRecord } from '@yardline/domain/handover';
import { readWholeNumber } from '@/components/form/text-box';
import type { Filled } from './answers';
import { markedDamages, repairedDamages } from './damages';
import { isRatedWithoutMark, itemsOf, newlyMissing } from './ratings';

export type Findings = Omit<SignedRecord, 'vehicle' | 'signature' | 'remarks'>;

/** Stands for the id of an area's own mark, which gets a real one when it is saved. */
export const areaMarkId = (area: Area): string => `area-${area}`;

/** An area that is rated Damage and has no fresh mark is one itself. It takes the photos that no mark has. */
function areaMarks(filled: Filled, items: Item[], marked: Damage[]): Damage[] {
  const photo_ids = filled.photos
    .filter(({ tag }) => !marked.some(({ id }) => id === tag))
    .map(({ id }) => id);
  return items
    .filter(({ area }) => isRatedWithoutMark(filled, area))
    .map(({ area, note }) => ({
      ...{ area, panel: null, kind: 'other', size: null, note, photo_ids, earlier_photo_ids: [] },
      id: areaMarkId(area),
      known: false,
    }));
}

/** What the review shows, the signature covers and the queue sends. */
export function findingsOf(filled: Filled): Findings {
  const { form, photos, subject } = filled;
  const odometer_km = readWholeNumber(form.odometer);
  const readings = {
    odometer_km,
    fuel_pct: form.fuel_pct,
    photo_ids: photos.map(({ id }) => id),
    missing_photo_ids: [],
    signed_for: [],
  };
  if (!form.is_examined) return { ...readings, items: [], damages: [], as_signed: null };

  const items = itemsOf(filled);
  const marked = markedDamages(filled);
  const damages = [...marked, ...areaMarks(filled, items, marked)];
  const { previous } = subject;
  const as_signed = signedComparison(damages, {
    since: previous?.performed_at ?? null,
    distance_km: previous && odometer_km !== null ? odometer_km - previous.odometer_km : null,
    repaired_damages: repairedDamages(filled).map(asRepaired),
    newly_damaged: [],
    newly_missing: newlyMissing(filled),
  });
  return { ...readings, items, damages, as_signed };
}

export const hasNewDamage = ({ damages }: Findings): boolean => damages.some(({ known }) => !known);
