import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import { diskMedia, memoryMedia } from './store';

const root = await mkdtemp(path.join(tmpdir(), 'yardline-media-'));
afterAll(() => rm(root, { recursive: true }));

async function keysOf(media) {
  const keys = [];
  for await (const { key } of media.list()) keys.push(key);
  return keys.sort();
}

describe.each([
  ['disk', () => diskMedia(path.join(root, 'media'))],
  ['memory', memoryMedia],
])('the %s store', (_name, open) => {
  it('writes, lists, reads and removes', async () => {
    const media = open();
    expect(await keysOf(media)).toEqual([]);
    await media.write('ab/one.jpg', Buffer.from('one'));
    await media.write('cd/two.jpg', Buffer.from('two'));
    expect(await keysOf(media)).toEqual(['ab/one.jpg', 'cd/two.jpg']);
    expect(String(await media.read('ab/one.jpg'))).toBe('one');
    await media.remove('ab/one.jpg');
    await media.remove('ab/one.jpg');
    expect(await media.read('ab/one.jpg')).toBeNull();
  });
});

it('keeps files inside its directory', async () => {
  const media = diskMedia(path.join(root, 'confined'));
  await expect(media.write('../outside.jpg', Buffer.from('x'))).rejects.toThrow('Not a media key');
  expect(await readdir(root)).not.toContain('outside.jpg');
});
