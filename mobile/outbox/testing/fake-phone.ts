import type { Clock, KeyValueStorage, PhotoFiles } from '../ports';
import type { InspectionAnswers } from '../records';
import { AREAS } from '@yardline/domain/findings';

/** What survives a restart of the app. */
export class FakeDisk {
  readonly texts = new Map<string, string>();
  readonly photos = new Map<string, { blob: Blob; ageMs: number }>();
  isFull = false;

  /** `pictureAt` stands in for the camera's file. */
  constructor(private readonly pictureAt: (uri: string) => Blob = (uri) => new Blob([uri])) {}

  readonly storage: KeyValueStorage = {
    getAllKeys: async () => [...this.texts.keys()],
    getItem: async (key) => this.texts.get(key) ?? null,
    setItem: async (key, text) => {
      this.needRoom();
      this.texts.set(key, text);
    },
    removeItem: async (key) => void this.texts.delete(key),
  };

  readonly files: PhotoFiles = {
    keep: async (id, uri) => {
      this.needRoom();
      this.photos.set(id, { blob: this.pictureAt(uri), ageMs: 0 });
    },
    uploadPart: async (id) => this.photos.get(id)?.blob ?? null,
    remove: async (id) => void this.photos.delete(id),
    idsOlderThan: async (ageMs) =>
      [...this.photos].filter(([, file]) => file.ageMs > ageMs).map(([id]) => id),
  };

  ageByADay(): void {
    for (const file of this.photos.values()) file.ageMs += 24 * 60 * 60 * 1000;
  }

  private needRoom(): void {
    if (this.isFull) throw new Error('ENOSPC: no space left on device');
  }
}

/** Its timers fire only when told to, and no two readings are the same. */
export class FakeClock implements Clock {
  readonly timers = new Set<{ delayMs: number; run: () => void }>();

  constructor(private time = Date.now()) {}

  now(): Date {
    return new Date(this.time++);
  }

  pass(ms: number): void {
    this.time += ms;
  }

  after(delayMs: number, run: () => void): () => void {
    const timer = { delayMs, run };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  /** Answers the delays that had been asked for. */
  fireTimers(): number[] {
    const due = [...this.timers];
    this.timers.clear();
    due.forEach(({ run }) => run());
    return due.map(({ delayMs }) => delayMs);
  }
}

export function answersWith(exterior: 'ok' | 'damage'): InspectionAnswers {
  return {
    kind: 'return',
    items: AREAS.map((area) => ({ area, rating: area === 'exterior' ? exterior : 'ok', note: '' })),
    odometer_km: 41200,
    fuel_pct: 50,
  };
}
