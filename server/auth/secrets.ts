import { createHash, randomBytes } from 'node:crypto';

export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** What the database keeps of a refresh token or a link. */
export function digestOf(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}
