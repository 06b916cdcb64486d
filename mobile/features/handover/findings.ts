import { asRepaired, signedComparison } from '@yardline/domain/comparison';
import type { Area, Damage, Item } from '@yardline/domain/findings';
import type { SignedRecord } from '@yardline/domain/handover';
import { overviewsOf, viewOfPhoto, viewsOfTagged } from '@yardline/domain/views';
import type { Filled } from './answers';
import { markedDamages, repairedDamages } from './damages';
import { readingOf } from './odometer';
import { isRatedWithoutMark, itemsOf, newlyMissing } from './ratings';

export type Findings = Omit<SignedRecord, 'vehicle' | 'signature' | 'remarks'>;

/** Stands for the id of an area's own mark, which gets a real one when it is saved. */
export const areaMarkId = (area: Area): string => `area-${area}`;

/**
 * An area that is rated Damage and has no fresh mark is one itself. It takes the photos that belong to no mark and no
 * view, or else the views that show it.
 */
function areaMarks(filled: Filled, items: Item[], marked: Damage[]): Damage[] {
  const views = viewsOfTagged(filled.photos);
  const loose = filled.photos
    .filter((photo) => !marked.some(({ id }) => id === photo.tag) && !viewOfPhoto(views, photo.id))
    .map(({ id }) => id);
  return items
    .filter(({ area }) => isRatedWithoutMark(filled, area))
    .map(({ area, note }) => ({
      ...{ area, panel: null, kind: 'other', size: null, note, earlier_photo_ids: [] },
      photo_ids: loose.length > 0 ? loose : overviewsOf({ area, panel: null }, views),
      id: areaMarkId(area),
      known: false,
    }));
}

/** What the review shows, the signature covers and the queue sends. */
export function findingsOf(filled: Filled): Findings {
  const { form, photos, subject } = filled;
  const { odometer_km, odometer_mi } = readingOf(filled);
  const readings = {
    odometer_km,
    odometer_mi,
    fuel_pct: form.fuel_pct,
    photo_ids: photos.map(({ id }) => id),
    views: viewsOfTagged(photos),
    missing_photo_ids: [],
    signed_for: [],
  };
  if (!form.is_examined) return { ...readings, items: [], damages: [], as_signed: null };

  const items = itemsOf(filled);
  const marked = markedDamages(filled);
  const damages = [...marked, ...areaMarks(filled, items, marked)];
  const { previous, isWithoutHistory } = subject;
  const as_signed = signedComparison(damages, {
    since: previous?.performed_at ?? null,
    distance_km: previous && odometer_km !== null ? odometer_km - previous.odometer_km : null,
    repaired_damages: repairedDamages(filled).map(asRepaired),
    newly_damaged: [],
    newly_missing: isWithoutHistory ? [] : newlyMissing(filled),
    ...(isWithoutHistory && { without_history: true }),
  });
  return { ...readings, items, damages, as_signed };
}

export const hasNewDamage = ({ damages }: Findings): boolean => damages.some(({ known }) => !known);
