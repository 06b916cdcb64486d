import { LIMITS } from '@yardline/domain/limits';
import { TOO_MANY_PHOTOS } from '@yardline/domain/photo';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useRef, useState } from 'react';
import type { DraftPhotos } from '@/features/outbox/use-draft';
import { failureOf } from '@/store/failure';

interface Shots {
  /** How many more fit, counting those that are still being stored. */
  room: number;
  isStoring: boolean;
  problem: string | null;
  /** Stores the pictures behind the user's back. Resolves when the source has given them, not when they are stored. */
  take: (source: () => Promise<string[]>) => Promise<void>;
  /** Waits for the pictures under way, and tells whether all of those were stored. */
  finish: () => Promise<boolean>;
}

/** Keeps the shutter free while earlier pictures are fitted and stored. */
export function useShots(draft: DraftPhotos, tag: string | undefined): Shots {
  const underWay = useRef(new Set<Promise<boolean>>());
  const [storing, setStoring] = useState(0);
  const [problem, setProblem] = useState<string | null>(null);
  const room = LIMITS.photosPerRecord - draft.photos.length - storing;

  function fail(message: string): false {
    setProblem(message);
    void notificationAsync(NotificationFeedbackType.Error).catch(() => undefined);
    return false;
  }

  async function store(uris: string[]): Promise<boolean> {
    const fitting = uris.slice(0, room);
    setStoring((count) => count + fitting.length);
    const results = await Promise.all(
      fitting.map((uri) =>
        draft
          .addPhoto(uri, tag)
          .then(Boolean, (error: unknown) => fail(failureOf(error).message))
          .finally(() => setStoring((count) => count - 1)),
      ),
    );
    return fitting.length < uris.length ? fail(TOO_MANY_PHOTOS) : results.every(Boolean);
  }

  async function take(source: () => Promise<string[]>): Promise<void> {
    setProblem(null);
    const pictures = source();
    const stored = pictures.then(store, () => fail('No photo was taken. Try again.'));
    underWay.current.add(stored);
    void stored.then(() => underWay.current.delete(stored));
    await pictures.catch(() => undefined);
  }

  const finish = async (): Promise<boolean> => (await Promise.all(underWay.current)).every(Boolean);

  return { room, isStoring: storing > 0, problem, take, finish };
}
