/** A failure whose message is written for the user. */
export class OutboxError extends Error {}

export const STORAGE_FULL = 'Not saved: this device is out of storage. Free some space, then try again.';
export const UNREADABLE_PICTURE = 'That file is not a picture that this device can read.';

export function failAsStorageFull(cause: unknown): never {
  throw cause instanceof OutboxError ? cause : new OutboxError(STORAGE_FULL, { cause });
}

export function failAsUnreadable(cause: unknown): never {
  throw new OutboxError(UNREADABLE_PICTURE, { cause });
}
