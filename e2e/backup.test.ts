import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { create } from 'tar';
import { expect, test } from 'vitest';
import { readArchive, writeArchive } from '../server/backup/archive';
import { backUp } from '../server/backup/back-up';
import { restoreBackup } from '../server/backup/restore';
import { withDatabaseAsItIs } from '../server/db/database';
import { applyMigrations, migrate, migrationNames, withSchemaLock } from '../server/db/migrate';
import { contentsOf, filesOf } from './processes/contents';
import { backUpDemo } from './processes/demo-backup';
import {
  emptyStore,
  placeOfStore,
  scratchFolder,
  sqlOn,
  storeWithoutFolder,
  yardline,
} from './processes/yardline';

/** A valid copy of a backup, with a changed manifest. */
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
  const [source, target, folder] = [await emptyStore(), await storeWithoutFolder(), scratchFolder()];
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
  await expect(backUp(placeOfStore(source), join(folder, 'typo/b.tar'))).rejects.toThrow(
    'typo does not exist',
  );
  expect(await contentsOf(source)).toEqual(before);
  expect(readFileSync(file).equals(good)).toBe(true);

  rmSync(join(source.DATA_DIR, 'media', Object.keys(before.files)[0]!));
  const incomplete = await yardline(source, 'backup', join(folder, 'incomplete.tar'));
  expect(incomplete.code).toBe(1);
  expect(incomplete.output).toContain('lacks 1 photo files');
  expect(readdirSync(folder).sort()).toEqual(['backup.tar', 'bad', 'incomplete.tar', 'other.tar']);
  expect(await yardline(await emptyStore(), 'restore', join(folder, 'incomplete.tar'))).toMatchObject({
    code: 1,
    output: expect.stringMatching(/^Restored .*lacks 1 photo files/s),
  });
});

test('a table that was added by hand does not keep a backup from being restored', async () => {
  const [source, target, folder] = [await emptyStore(), await emptyStore(), scratchFolder()];
  await yardline(source, 'add-org', '--name', 'Yard Co', '--email', 'admin@example.com');
  const before = await contentsOf(source);
  await sqlOn(source, "create table scratch (id serial, note text); insert into scratch (note) values ('x')");
  await backUp(placeOfStore(source), join(folder, 'backup.tar'));
  expect(await yardline(target, 'restore', join(folder, 'backup.tar'))).toMatchObject({
    code: 0,
    output: expect.stringContaining("not Yardline's: scratch"),
  });
  expect(await contentsOf(target)).toEqual(before);
});

test('a backup takes the place of an empty file, but not of a link to one', async () => {
  const [source, folder] = [await emptyStore(), scratchFolder()];
  await withDatabaseAsItIs(placeOfStore(source).database, migrate);
  writeFileSync(join(folder, 'empty'), '');
  symlinkSync(join(folder, 'empty'), join(folder, 'link'));
  await expect(backUp(placeOfStore(source), join(folder, 'link'))).rejects.toThrow('exists already');
  await backUp(placeOfStore(source), join(folder, 'empty'));
  expect(statSync(join(folder, 'link')).size).toBeGreaterThan(0);
});

test('an interrupted restore leaves nothing in the way of the next', async () => {
  const [target, file] = [await emptyStore(), join(scratchFolder(), 'backup.tar')];
  await backUpDemo(await emptyStore(), file);
  const controller = new AbortController();
  const restoring = restoreBackup(placeOfStore(target), file, controller.signal).catch(String);
  while (!existsSync(placeOfStore(target).mediaDirectory)) await setImmediate();
  controller.abort(new Error('Interrupted'));
  expect(await restoring).toContain('Interrupted');
  expect(filesOf(target)).toEqual({});
  expect(await yardline(target, 'restore', file)).toMatchObject({ code: 0 });
});

test("an older release's store is backed up as it is, and migrates when it is restored", async () => {
  const [old, target, started] = [await storeWithoutFolder(), await emptyStore(), await emptyStore()];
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
