import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

const KEY_BYTES = 32;

export function newSigningKey(): Buffer {
  return randomBytes(KEY_BYTES);
}

export async function loadSigningKey(dataDirectory: string): Promise<Buffer> {
  const path = join(dataDirectory, 'signing.key');
  if (!existsSync(path)) {
    // The file is linked into place once it is complete, so that servers starting together read the same key.
    const draft = `${path}.${randomUUID()}`;
    await writeFile(draft, newSigningKey(), { mode: 0o600, flush: true });
    await link(draft, path).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'EEXIST') throw error;
    });
    await rm(draft);
  }
  const key = await readFile(path);
  if (key.length < KEY_BYTES) throw new Error(`${path} is too short to be safe. Delete it to get a new key.`);
  return key;
}
