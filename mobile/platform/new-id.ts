import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** From random bytes, since a browser offers `randomUUID` only over HTTPS. */
export function newId(): string {
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}
