import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

export function newSigningKey(): Buffer {
  return randomBytes(32);
}

export async function loadSigningKey(dataDirectory: string): Promise<Buffer> {
  const path = join(dataDirectory, 'signing.key');
  if (!existsSync(path)) {
    // Linked into place whole, so that servers starting together all read the same key.
    const draft = `${path}.${randomUUID()}`;
    await writeFile(draft, newSigningKey(), { mode: 0o600, flush: true });
    await link(draft, path).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'EEXIST') throw error;
    });
    await rm(draft);
  }
  return readFile(path);
}
