import { hash, verify } from '@node-rs/argon2';
import { newSecret } from './secrets';

let decoy: Promise<string> | undefined;

export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

/** Takes as long for an unknown address as for a known one. */
export async function passwordMatches(stored: string | undefined, password: string): Promise<boolean> {
  return verify(stored ?? (await (decoy ??= hashPassword(newSecret()))), password.normalize('NFKC'));
}
