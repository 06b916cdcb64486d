// Writes the data set of this release, which every later release must open. Run it once, as the last step before releasing.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import manifest from '../package.json' with { type: 'json' };
import { backUpDemo } from './processes/demo-backup';

const release = manifest.version.replace(/\.\d+$/, '');
const file = fileURLToPath(new URL(`fixtures/data-${release}.tar`, import.meta.url));
const DATA_DIR = await mkdtemp(join(tmpdir(), 'yardline-'));
await rm(file, { force: true });
const { rows, files } = await backUpDemo({ DATA_DIR }, file).finally(() => rm(DATA_DIR, { recursive: true }));
console.log(`Wrote ${rows} rows and ${files} photo files to ${file}`);
