import type { AxiosInstance } from 'axios';

export const ENTRY_KEY_PREFIX = 'yardline.outbox.';

/** The part of AsyncStorage that the outbox uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** A browser uploads a Blob; React Native reads the file that it is pointed at. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

/** Photos in permanent storage, known by their id alone. */
export interface PhotoFiles {
  /** Fits the picture at `sourceUri` to the limits and stores it. */
  keep(id: string, sourceUri: string): Promise<void>;
  /** Null when the file is gone. */
  uploadPart(id: string): Promise<UploadPart | null>;
  remove(id: string): Promise<void>;
  idsOlderThan(ageMs: number): Promise<string[]>;
}

export interface Clock {
  /** The server's time, as well as the phone knows it. */
  now(): Date;
  /** Returns a function that cancels the timer. */
  after(delayMs: number, run: () => void): () => void;
}

export interface OutboxPorts {
  storage: KeyValueStorage;
  files: PhotoFiles;
  http: Pick<AxiosInstance, 'post'>;
  clock: Clock;
  newId: () => string;
  /** Nothing is sent while this is false. Call `wake` when it turns true. */
  isOnline: () => boolean;
}
