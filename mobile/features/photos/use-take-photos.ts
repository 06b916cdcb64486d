import { LIMITS } from '@yardline/domain/limits';
import { TOO_MANY_PHOTOS } from '@yardline/domain/photo';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useRef, useState } from 'react';
import type { DraftPhotos } from '@/features/outbox/use-draft';
import { failureOf } from '@/store/failure';

interface TakePhotos {
  /** How many more fit, counting those that are still being stored. */
  freePlaces: number;
  /** The tag of each picture that is still being stored. */
  storing: (string | undefined)[];
  error: string | null;
  /** Stores the pictures in the background. Resolves when they are taken, before they are stored. */
  take: (source: () => Promise<string[]>, tag: string | undefined) => Promise<void>;
  /** Waits for the pictures under way, and tells whether all of those were stored. */
  finish: () => Promise<boolean>;
}

/** Lets the user take the next photo while earlier ones are still being resized and stored. */
export function useTakePhotos(draft: DraftPhotos): TakePhotos {
  const underWay = useRef(new Set<Promise<boolean>>());
  const [storing, setStoring] = useState<{ tag: string | undefined }[]>([]);
  const [error, setError] = useState<string | null>(null);
  const freePlaces = LIMITS.photosPerRecord - draft.photos.length - storing.length;

  function fail(message: string): false {
    setError(message);
    void notificationAsync(NotificationFeedbackType.Error).catch(() => undefined);
    return false;
  }

  async function store(uris: string[], tag: string | undefined): Promise<boolean> {
    const fitting = uris.slice(0, freePlaces).map((uri) => ({ uri, tag }));
    setStoring((others) => [...others, ...fitting]);
    const results = await Promise.all(
      fitting.map((picture) =>
        draft
          .addPhoto(picture.uri, tag)
          .then(Boolean, (error: unknown) => fail(failureOf(error).message))
          .finally(() => setStoring((all) => all.filter((other) => other !== picture))),
      ),
    );
    return fitting.length < uris.length ? fail(TOO_MANY_PHOTOS) : results.every(Boolean);
  }

  async function take(source: () => Promise<string[]>, tag: string | undefined): Promise<void> {
    setError(null);
    const pictures = source();
    const stored = pictures.then(
      (uris) => store(uris, tag),
      () => fail('No photo was taken. Try again.'),
    );
    underWay.current.add(stored);
    void stored.then(() => underWay.current.delete(stored));
    await pictures.catch(() => undefined);
  }

  const finish = async (): Promise<boolean> => (await Promise.all(underWay.current)).every(Boolean);

  return { freePlaces, storing: storing.map(({ tag }) => tag), error, take, finish };
}
