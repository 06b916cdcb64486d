import { needsPhoto } from '@yardline/domain/inspection';
import type { TransportDetail } from '@yardline/domain/transport';
import type { WalkIn } from '@yardline/domain/walk-in';
import type { Progress, QueueItem } from './entry';
import { walkInOf, withRealCar } from './walk-in';

const MAX_REFUSALS = 3;

/** How many unanswered tries a batch waits for one of its cars. */
const BATCH_PATIENCE = 5;

export const UNTRIED: Progress = { stored: false, attempts: 0, refusals: 0, reason: null };

/** One request: a photo, or with `photo` null the record itself. */
export interface Step {
  item: QueueItem;
  photo: QueueItem['photos'][number] | null;
  /** All the items whose records leave in this request, when there are several. */
  batch?: QueueItem[];
}

export const itemsOf = ({ item, batch }: Step): QueueItem[] => batch ?? [item];

interface Stored {
  result: 'stored';
  missingPhotoIds?: string[];
  /** Why the record took no step. */
  remark?: string;
  /** The record's transport as it is now, if the sender may still read it. */
  transport?: TransportDetail;
  /** Only the walk-in is stored. Its record is still to be sent, for this car. */
  walkIn?: WalkIn;
}

/** `split`: its batch was refused. Each record then goes alone, which shows the one at fault. */
export type Outcome = Stored | { result: 'split' } | { result: 'refused' | 'postponed'; reason: string };

const isGivenUp = ({ refusals }: Progress): boolean => refusals >= MAX_REFUSALS;
const needsSending = (progress: Progress): boolean => !progress.stored && !isGivenUp(progress);

export function awaitsRecord(item: QueueItem): boolean {
  return item.record !== null && !item.record_progress.stored;
}

export function storedPhotoCount(item: QueueItem): number {
  return item.photos.filter(({ progress }) => progress.stored).length;
}

export function isFullyStored(item: QueueItem): boolean {
  return !awaitsRecord(item) && storedPhotoCount(item) === item.photos.length;
}

/** The least tried photo goes first, so that one bad file holds up nothing else. */
function nextPhoto(item: QueueItem, busyPhotoId?: string): Step | null {
  const [photo] = item.photos
    .filter(({ id, progress }) => needsSending(progress) && id !== busyPhotoId)
    .sort((a, b) => a.progress.attempts - b.progress.attempts);
  return photo ? { item, photo } : null;
}

/** For an inspection with damage, photos until one is stored; then the record; then the other photos. */
function nextStepOf(item: QueueItem, busyPhotoId?: string): Step | null {
  const { record } = item;
  if (!awaitsRecord(item)) return nextPhoto(item, busyPhotoId);
  const hasDamage = record?.type === 'inspection' && needsPhoto(record.body.items);
  if (hasDamage && !walkInOf(item) && storedPhotoCount(item) === 0) return nextPhoto(item);
  return needsSending(item.record_progress) ? { item, photo: null } : null;
}

export const happenedAt = ({ record, queued_at }: QueueItem): string =>
  record?.body.performed_at ?? queued_at;

/** The transport that its record is for, or that its inspection completes. */
function transportOf({ record, transport_id }: QueueItem): string | null {
  return record?.type === 'inspection' ? (record.body.transport_id ?? null) : transport_id;
}

/** One transport's records leave in the order that they happened. One that has failed holds up no other. */
function firstInTurn(item: QueueItem, queue: QueueItem[]): QueueItem | undefined {
  if (!awaitsRecord(item) || transportOf(item) === null) return item;
  return queue
    .filter((other) => transportOf(other) === transportOf(item) && awaitsRecord(other) && !hasFailed(other))
    .sort((a, b) => happenedAt(a).localeCompare(happenedAt(b)))[0];
}

const waitsItsTurn = (item: QueueItem, queue: QueueItem[]): boolean => firstInTurn(item, queue) !== item;

const isRecordNext = (item: QueueItem, queue: QueueItem[]): boolean =>
  !waitsItsTurn(item, queue) && nextStepOf(item)?.photo === null;

/** Its record, or what must go before that, has been refused or keeps failing. */
function isInTrouble(item: QueueItem, queue: QueueItem[]): boolean {
  if (hasFailed(item) || item.record_progress.refusals > 0) return true;
  if (isRecordNext(item, queue)) return false;
  const { record_progress, photos } = firstInTurn(item, queue) ?? item;
  const all = [record_progress, ...photos.map(({ progress }) => progress)];
  const attempts = all.reduce((sum, progress) => sum + progress.attempts, 0);
  return attempts >= BATCH_PATIENCE || all.some(({ refusals }) => refusals > 0);
}

/** A batch leaves once all its records can, and without those in trouble. Null while it waits. */
function withItsBatch(step: Step, queue: QueueItem[], isPaused: (id: string) => boolean): Step | null {
  const { item, photo } = step;
  if (photo || !item.batch_id) return step;
  const batch = queue.filter(
    (other) => other.batch_id === item.batch_id && awaitsRecord(other) && !isInTrouble(other, queue),
  );
  if (batch.length < 2 || !batch.includes(item)) return step;
  return batch.every((other) => !isPaused(other.id) && isRecordNext(other, queue))
    ? { ...step, batch }
    : null;
}

/**
 * Every waiting record goes before any remaining photo, since it tells the office where a car is. For the same
 * reason nothing starts while a record, or the photo that it needs, is under way.
 */
export function nextStep(
  oldestFirst: QueueItem[],
  isPaused: (id: string) => boolean,
  underWay?: Step,
): Step | null {
  if (underWay && awaitsRecord(underWay.item)) return null;
  const steps = oldestFirst
    .filter((item) => !isPaused(item.id) && !waitsItsTurn(item, oldestFirst))
    .flatMap((item) => nextStepOf(item, underWay?.photo?.id) ?? [])
    .flatMap((step) => withItsBatch(step, oldestFirst, isPaused) ?? []);
  return steps.find(({ item }) => awaitsRecord(item)) ?? steps[0] ?? null;
}

export function hasFailed(item: QueueItem): boolean {
  return !isFullyStored(item) && nextStepOf(item) === null;
}

/** Why the item is still here, if anything went wrong. */
export function holdUpReason(item: QueueItem): string | null {
  const all = [item.record_progress, ...item.photos.map(({ progress }) => progress)];
  return (all.find(isGivenUp) ?? all.find(({ reason }) => reason !== null))?.reason ?? null;
}

function mapProgress(item: QueueItem, change: (progress: Progress, photoId?: string) => Progress): QueueItem {
  return {
    ...item,
    record_progress: change(item.record_progress),
    photos: item.photos.map((photo) => ({ ...photo, progress: change(photo.progress, photo.id) })),
  };
}

export function withOutcome(item: QueueItem, { photo }: Step, outcome: Outcome): QueueItem {
  if (outcome.result === 'split') return { ...item, batch_id: undefined };
  if (outcome.result === 'stored' && outcome.walkIn)
    return walkInOf(item) ? { ...withRealCar(item, outcome.walkIn), record_progress: UNTRIED } : item;
  const remark = (outcome.result === 'stored' && outcome.remark) || item.remark;
  return mapProgress({ ...item, remark }, (progress, photoId) => {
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

/** Resets the tries. While the record is unsent, stored photos go again too: the server may have lost them. */
export function withTriesReset(item: QueueItem): QueueItem {
  return mapProgress(item, (progress) => (progress.stored && !awaitsRecord(item) ? progress : UNTRIED));
}
