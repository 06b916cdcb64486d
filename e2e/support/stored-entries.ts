import type { Page } from '@playwright/test';
import { JPEG } from '../../server/testing/inspections';

/** Writes outbox entries, and day-old photo files, where release 0.1 kept them. */
export function leaveInBrowser(page: Page, { texts, photoIds }) {
  return page.evaluate(
    ({ texts, photoIds, bytes }) =>
      new Promise((resolve) => {
        for (const [key, text] of texts) localStorage.setItem(key, text);
        const opening = indexedDB.open('yardline-outbox');
        opening.onupgradeneeded = () => opening.result.createObjectStore('photos');
        opening.onsuccess = () => {
          const writing = opening.result.transaction('photos', 'readwrite');
          const details = { type: 'image/jpeg', lastModified: Date.now() - 86_400_000 };
          for (const id of photoIds) {
            writing.objectStore('photos').put(new File([new Uint8Array(bytes)], `${id}.jpg`, details), id);
          }
          writing.oncomplete = () => resolve(undefined);
        };
      }),
    { texts, photoIds, bytes: [...JPEG] },
  );
}
