import { needsPhoto } from '@yardline/domain/inspection';
import type { Progress, QueueItem } from './entry';

const MAX_REFUSALS = 3;

export const UNTRIED: Progress = { stored: false, attempts: 0, refusals: 0, reason: null };

/** One request: a photo, or with `photo` null the inspection itself. */
export interface Step {
  item: QueueItem;
  photo: QueueItem['photos'][number] | null;
}

export type Outcome =
  { result: 'stored'; missingPhotoIds?: string[] } | { result: 'refused' | 'postponed'; reason: string };

const isGivenUp = ({ refusals }: Progress): boolean => refusals >= MAX_REFUSALS;
const needsSending = (progress: Progress): boolean => !progress.stored && !isGivenUp(progress);

export function awaitsInspection(item: QueueItem): boolean {
  return item.inspection !== null && !item.inspection_progress.stored;
}

export function storedPhotoCount(item: QueueItem): number {
  return item.photos.filter(({ progress }) => progress.stored).length;
}

export function isFullyStored(item: QueueItem): boolean {
  return !awaitsInspection(item) && storedPhotoCount(item) === item.photos.length;
}

/** The least tried photo goes first, so that one bad file holds up nothing else. */
function nextPhoto(item: QueueItem, busyPhotoId?: string): Step | null {
  const [photo] = item.photos
    .filter(({ id, progress }) => needsSending(progress) && id !== busyPhotoId)
    .sort((a, b) => a.progress.attempts - b.progress.attempts);
  return photo ? { item, photo } : null;
}

/** With damage, photos until one is stored; then the inspection; then the other photos. */
function nextStepOf(item: QueueItem, busyPhotoId?: string): Step | null {
  if (!item.inspection || item.inspection_progress.stored) return nextPhoto(item, busyPhotoId);
  if (needsPhoto(item.inspection.items) && storedPhotoCount(item) === 0) return nextPhoto(item);
  return needsSending(item.inspection_progress) ? { item, photo: null } : null;
}

/**
 * Every waiting inspection goes before any remaining photo, since it tells the office where a car is. For the
 * same reason nothing starts while an inspection, or the photo that it needs, is under way.
 */
export function nextStep(oldestFirst: QueueItem[], underWay?: Step): Step | null {
  if (underWay && awaitsInspection(underWay.item)) return null;
  const steps = oldestFirst.flatMap((item) => nextStepOf(item, underWay?.photo?.id) ?? []);
  return steps.find(({ item }) => awaitsInspection(item)) ?? steps[0] ?? null;
}

export function hasFailed(item: QueueItem): boolean {
  return !isFullyStored(item) && nextStepOf(item) === null;
}

/** Why the item is still here, if anything went wrong. */
export function holdUpReason(item: QueueItem): string | null {
  const all = [item.inspection_progress, ...item.photos.map(({ progress }) => progress)];
  return (all.find(isGivenUp) ?? all.find(({ reason }) => reason !== null))?.reason ?? null;
}

function mapProgress(item: QueueItem, change: (progress: Progress, photoId?: string) => Progress): QueueItem {
  return {
    ...item,
    inspection_progress: change(item.inspection_progress),
    photos: item.photos.map((photo) => ({ ...photo, progress: change(photo.progress, photo.id) })),
  };
}

export function withOutcome(item: QueueItem, { photo }: Step, outcome: Outcome): QueueItem {
  return mapProgress(item, (progress, photoId) => {
    if (photoId !== photo?.id) {
      // Send the photo again if the server says that it is missing: it may have been restored from a backup.
      const isMissing = outcome.result === 'stored' && outcome.missingPhotoIds?.some((id) => id === photoId);
      return isMissing && progress.stored ? UNTRIED : progress;
    }
    if (outcome.result === 'stored' || progress.stored) return { ...UNTRIED, stored: true };
    return {
      stored: false,
      attempts: progress.attempts + 1,
      refusals: progress.refusals + (outcome.result === 'refused' ? 1 : 0),
      reason: outcome.reason,
    };
  });
}

/** Resets the tries. While the inspection is unsent, stored photos go again too: the server may have lost them. */
export function withTriesReset(item: QueueItem): QueueItem {
  return mapProgress(item, (progress) => (progress.stored && !awaitsInspection(item) ? progress : UNTRIED));
}
