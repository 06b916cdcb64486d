import { createReadStream, createWriteStream, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { constants, createBrotliCompress, createBrotliDecompress, gunzipSync, gzipSync } from 'node:zlib';
import { create, extract } from 'tar';

const FIXTURES = join(import.meta.dirname, '../fixtures');

/** Named as well as found, so that a fixture that has gone missing fails its tests. */
export const RELEASES = [
  ...new Set([
    '0.1',
    '0.2',
    ...readdirSync(FIXTURES).flatMap((name) => /^release-(.+)/.exec(name)?.[1] ?? []),
  ]),
];

export const folderOf = (release: string) => join(FIXTURES, `release-${release}`);

export const filesIn = (folder: string) => ({
  backup: join(folder, 'backup.tar'),
  /** The same store, as the embedded server leaves it. */
  dataFolder: join(folder, 'data-folder.tar.br'),
  /** What the release answered to each user's reads of that store. */
  answers: join(folder, 'answers.json.gz'),
  /** What its users' phones hold: accounts, a session, requests that were sent, and photos that were not. */
  phones: join(folder, 'phones.json.gz'),
  /** The queue and drafts that the release's own app stored for that store, without a signal. From 0.2 on. */
  queue: join(folder, 'phone-queue.json.gz'),
  openapi: join(folder, 'openapi.json.gz'),
});

export const readJson = (file: string) => JSON.parse(gunzipSync(readFileSync(file)).toString());

export const writeJson = (file: string, value: unknown) =>
  writeFileSync(file, gzipSync(JSON.stringify(value, null, 1), { level: 9 }));

/** A cluster holds three databases that are nearly the same. Brotli looks back far enough to notice. */
export function packFolder(folder: string, file: string) {
  const params = { [constants.BROTLI_PARAM_LGWIN]: 24, [constants.BROTLI_PARAM_QUALITY]: 9 };
  const archive = create({ cwd: folder, portable: true }, readdirSync(folder));
  return pipeline(archive, createBrotliCompress({ params }), createWriteStream(file));
}

export const unpackFolder = (file: string, folder: string) =>
  pipeline(createReadStream(file), createBrotliDecompress(), extract({ cwd: folder }));
