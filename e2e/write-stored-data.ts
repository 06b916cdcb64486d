// Writes this release's fixtures, which every later release must open. Run it just before releasing.
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import manifest from '../package.json' with { type: 'json' };
import { backUpDemo } from './processes/demo-backup';
import { folderOf } from './upgrade/release-files';
import { writeRelease } from './upgrade/writer/write-release';

async function writeDemo(file: string) {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'yardline-'));
  await backUpDemo({ DATA_DIR }, file).finally(() => rm(DATA_DIR, { recursive: true }));
}

/** Newer code must never write over what an earlier release left. */
async function writeUnlessPresent(path: string, write: (path: string) => Promise<void>) {
  if (existsSync(path))
    return console.log(`Kept ${path}. If it is not released yet, delete it to write it again.`);
  await write(path);
  console.log(`Wrote ${path}`);
}

const release = manifest.version.replace(/\.\d+$/, '');
await writeUnlessPresent(join(import.meta.dirname, `fixtures/data-${release}.tar`), writeDemo);
await writeUnlessPresent(folderOf(release), writeRelease);
