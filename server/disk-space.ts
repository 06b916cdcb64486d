import { statfs } from 'node:fs/promises';

/** Fails as a write to a full disk would, while `megabytes` are not free in `directory`. */
export async function demandFreeSpace(directory: string, megabytes: number): Promise<void> {
  const { bavail, bsize, blocks } = await statfs(directory);
  // Some network file systems report no size at all.
  if (blocks === 0 || bavail * bsize >= megabytes * 2 ** 20) return;
  const message = `The disk of ${directory} is full: Yardline needs ${megabytes} MB free there.`;
  throw Object.assign(new Error(message), { code: 'ENOSPC' });
}
