import { createHash, randomUUID } from 'node:crypto';
import { open, rename, rm, type FileHandle } from 'node:fs/promises';
import { dirname } from 'node:path';
import { Header } from 'tar';
import { flushDirectory } from '../media/store';

/** One file in a backup. Each is small, and only one is in memory at a time. */
export interface Entry {
  path: string;
  bytes: Buffer;
}

const BLOCK = 512;
/** The last entry: a digest of all before it. A file without it was cut short. */
const SEAL = 'sha256';

const paddingOf = (size: number): number => (BLOCK - (size % BLOCK)) % BLOCK;

function encode({ path, bytes }: Entry): Buffer {
  const header = Buffer.alloc(BLOCK);
  new Header({ path, size: bytes.length, type: 'File', mode: 0o600, mtime: new Date() }).encode(header);
  return Buffer.concat([header, bytes, Buffer.alloc(paddingOf(bytes.length))]);
}

/** Writes a tar file that only its owner may read. It appears under its name once it is whole and flushed. */
export async function writeArchive(
  file: string,
  entries: AsyncIterable<Entry>,
  signal?: AbortSignal,
): Promise<void> {
  const draft = `${file}.${randomUUID().slice(0, 8)}.part`;
  const handle = await open(draft, 'wx', 0o600);
  try {
    const hash = createHash('sha256');
    for await (const entry of entries) {
      signal?.throwIfAborted();
      hash.update(entry.path).update(entry.bytes);
      await handle.appendFile(encode(entry));
    }
    await handle.appendFile(encode({ path: SEAL, bytes: Buffer.from(hash.digest('hex')) }));
    await handle.appendFile(Buffer.alloc(2 * BLOCK));
    await handle.sync();
    await handle.close();
    await rename(draft, file);
    await flushDirectory(dirname(file));
  } finally {
    await handle.close();
    await rm(draft, { force: true });
  }
}

export function damaged(file: string): Error {
  return new Error(`${file} is cut short or damaged.`);
}

export function notABackup(file: string): Error {
  return new Error(`${file} is not a Yardline backup.`);
}

async function readAt(handle: FileHandle, position: number, length: number): Promise<Buffer> {
  return (await handle.read(Buffer.alloc(length), 0, length, position)).buffer;
}

function decode(block: Buffer): Header | undefined {
  try {
    const header = new Header(block);
    return header.cksumValid ? header : undefined;
  } catch {
    return undefined;
  }
}

/** Yields each entry. The first must be `firstPath`. Only reading to the end proves that the file is whole. */
export async function* readArchive(
  file: string,
  firstPath: string,
  signal?: AbortSignal,
): AsyncGenerator<Entry, void> {
  const handle = await open(file, 'r');
  try {
    const end = (await handle.stat()).size;
    const hash = createHash('sha256');
    for (let position = 0; ;) {
      signal?.throwIfAborted();
      const { path, size = 0 } = decode(await readAt(handle, position, BLOCK)) ?? {};
      if (position === 0 && path !== firstPath) throw notABackup(file);
      position += BLOCK;
      if (!path || position + size > end) throw damaged(file);
      const bytes = await readAt(handle, position, size);
      position += size + paddingOf(size);
      if (path === SEAL) {
        if (bytes.toString() !== hash.digest('hex')) throw damaged(file);
        return;
      }
      hash.update(path).update(bytes);
      yield { path, bytes };
    }
  } finally {
    await handle.close();
  }
}
