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

/** An area that is rated Damage and has no fresh mark is one itself. */
function areaMarks(filled: Filled, items: Item[]): Damage[] {
  return items
    .filter(({ area }) => isRatedWithoutMark(filled, area))
    .map(({ area, note }) => ({
      ...{ area, panel: null, kind: 'other', size: null, note, photo_ids: [], earlier_photo_ids: [] },
      id: areaMarkId(area),
      known: false,
    }));
}

/**
 * A fresh mark without a photo of its own takes those that belong to no mark and no view, or else the views that show
 * it. A body shop and a carrier see a mark's photos, so one on a panel takes none that may be of another mark.
 */
function withSparePhotos({ photos }: Filled, damages: Damage[]): Damage[] {
  const views = viewsOfTagged(photos);
  const loose = photos
    .filter((photo) => !damages.some(({ id }) => id === photo.tag) && !viewOfPhoto(views, photo.id))
    .map(({ id }) => id);
  const bare = damages.filter(({ known, photo_ids }) => !known && photo_ids.length === 0);
  return damages.map((damage) => {
    if (!bare.includes(damage)) return damage;
    const takesLoose = loose.length > 0 && (bare.length === 1 || damage.id === areaMarkId(damage.area));
    return { ...damage, photo_ids: takesLoose ? loose : overviewsOf(damage, views) };
  });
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
  const damages = withSparePhotos(filled, [...markedDamages(filled), ...areaMarks(filled, items)]);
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
