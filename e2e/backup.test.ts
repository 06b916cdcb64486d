import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { create } from 'tar';
import { expect, test } from 'vitest';
import { readArchive, writeArchive } from '../server/backup/archive';
import { backUp } from '../server/backup/back-up';
import { restoreBackup } from '../server/backup/restore';
import { withDatabaseAsItIs } from '../server/db/database';
import { applyMigrations, migrate, migrationNames, withSchemaLock } from '../server/db/migrate';
import { contentsOf, filesOf } from './processes/contents';
import { backUpDemo } from './processes/demo-backup';
import { emptyStore, placeOfStore, scratchFolder, sqlOn, yardline } from './processes/yardline';

/** A copy of a backup, properly sealed, with another manifest. */
async function withManifest(file: string, changes: object) {
  const copy = join(scratchFolder(), 'changed.tar');
  async function* entries() {
    for await (const { path, bytes } of readArchive(file, 'yardline.json')) {
      const changed = () => Buffer.from(JSON.stringify({ ...JSON.parse(bytes.toString()), ...changes }));
      yield { path, bytes: path === 'yardline.json' ? changed() : bytes };
    }
  }
  await writeArchive(copy, entries());
  return copy;
}

test('a bad file or a used store is refused and nothing changes; the good file then restores exactly', async () => {
  const [source, target, folder] = [await emptyStore(), await emptyStore(), scratchFolder()];
  const file = join(folder, 'backup.tar');
  await backUpDemo(source, file);
  expect(statSync(file).mode & 0o777).toBe(0o600);
  const good = readFileSync(file);
  const restore = (path: string, store = target) => restoreBackup(placeOfStore(store), path);
  const holding = (bytes: Buffer | string) => {
    writeFileSync(join(folder, 'bad'), bytes);
    return join(folder, 'bad');
  };

  for (const bytes of ['', 'vin,plate\n', Buffer.alloc(4096, 0xff)])
    await expect(restore(holding(bytes))).rejects.toThrow('is not a Yardline backup');
  await create({ file: join(folder, 'other.tar'), cwd: folder }, ['bad']);
  await expect(restore(join(folder, 'other.tar'))).rejects.toThrow('is not a Yardline backup');
  for (const changes of [
    { format: 2, tables: null },
    { migrations: [...(await migrationNames()), '999_later.sql'] },
  ])
    await expect(restore(await withManifest(file, changes))).rejects.toThrow('written by a newer Yardline');
  expect(existsSync(target.DATA_DIR)).toBe(false);

  const flipped = Buffer.from(good);
  flipped[good.lastIndexOf('media/') + 600] ^= 1;
  const withoutSeal = good.subarray(0, good.length - 4 * 512);
  for (const bytes of [good.subarray(0, good.length / 2), withoutSeal, flipped]) {
    await expect(restore(holding(bytes))).rejects.toThrow('is cut short or damaged');
    expect(filesOf(target)).toEqual({});
  }

  const before = await contentsOf(source);
  expect(await yardline(target, 'restore', file)).toMatchObject({
    code: 0,
    output: expect.stringMatching(/^Restored \d+ rows/),
  });
  expect(await contentsOf(target)).toEqual(before);

  await expect(restore(file, source)).rejects.toThrow('The database already holds data');
  await expect(backUp(placeOfStore(source), file)).rejects.toThrow('exists already');
  expect(await contentsOf(source)).toEqual(before);
  expect(readFileSync(file).equals(good)).toBe(true);

  rmSync(join(source.DATA_DIR, 'media', Object.keys(before.files)[0]!));
  const incomplete = await yardline(source, 'backup', join(folder, 'incomplete.tar'));
  expect(incomplete.code).toBe(1);
  expect(incomplete.output).toContain('lacks 1 photo files');
  expect(readdirSync(folder).sort()).toEqual(['backup.tar', 'bad', 'incomplete.tar', 'other.tar']);
});

test("an older release's store is backed up as it is, and migrates when it is restored", async () => {
  const [old, target, started] = [await emptyStore(), await emptyStore(), await emptyStore()];
  const file = join(scratchFolder(), 'old.tar');
  await expect(backUp(placeOfStore(old), file)).rejects.toThrow('no Yardline database to back up');
  const migrations = await migrationNames();
  await withDatabaseAsItIs(placeOfStore(old).database, async (client) => {
    await withSchemaLock(client, () => applyMigrations(client, migrations.slice(0, -1)));
    await client.query(
      "insert into organisation values (gen_random_uuid(), 'Old Co', 'owner', 'UTC', 'EUR')",
    );
  });
  await backUp(placeOfStore(old), file);
  expect(await sqlOn(old, 'select from migration')).toHaveLength(migrations.length - 1);

  await withDatabaseAsItIs(placeOfStore(started).database, migrate);
  await expect(restoreBackup(placeOfStore(started), file)).rejects.toThrow('set up by a later release');

  const stray = join(target.DATA_DIR, 'media', 'stray.jpg');
  mkdirSync(join(stray, '..'), { recursive: true });
  writeFileSync(stray, 'a photo');
  await expect(restoreBackup(placeOfStore(target), file)).rejects.toThrow('media folder already holds data');
  rmSync(stray);

  await restoreBackup(placeOfStore(target), file);
  const { tables } = await contentsOf(target);
  expect(tables.migration).toHaveLength(migrations.length);
  expect(tables.organisation).toEqual([expect.stringContaining('Old Co')]);
});
