import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { afterAll, describe, expect, it, vi } from 'vitest';
import manifest from '../../package.json';
import { openEmbedded } from './embedded';

async function connect(options) {
  const embedded = await openEmbedded(options);
  const pool = new pg.Pool({ ...embedded.poolConfig, pipeline: true });
  return {
    pool,
    snapshot: embedded.snapshot,
    rows: async (text) => (await pool.query(text)).rows,
    close: () => pool.end().then(embedded.close),
  };
}

describe('on disk', () => {
  const directory = fs.mkdtempSync(join(tmpdir(), 'yardline-embedded-'));
  afterAll(() => fs.rmSync(directory, { recursive: true }));

  it('starts over after a first start that was cut short', async () => {
    fs.mkdirSync(join(directory, 'cluster.new'));
    fs.writeFileSync(join(directory, 'cluster.new', 'PG_VERSION'), '');
    const database = await connect({ directory });
    expect(await database.rows('select 1 as one')).toEqual([{ one: 1 }]);
    await database.close();
  });

  it('flushes its log to the disk before it answers a commit', async () => {
    const database = await connect({ directory });
    await database.rows('create table flushed (id int)');
    const fsync = vi.spyOn(fs, 'fsyncSync');
    await database.rows('insert into flushed values (1)');
    const flushed = fsync.mock.calls.map(([descriptor]) => fs.fstatSync(descriptor).ino);
    fsync.mockRestore();

    const [{ name }] = await database.rows('select pg_walfile_name(pg_current_wal_lsn()) as name');
    expect(flushed).toContain(fs.statSync(join(directory, 'cluster', 'pg_wal', name)).ino);
    await database.close();
  });

  it('refuses a second process, and keeps the rows of one that was killed', async () => {
    const script = `
      import pg from 'pg';
      import { openEmbedded } from ${JSON.stringify(new URL('embedded.ts', import.meta.url))};
      const { poolConfig } = await openEmbedded({ directory: process.argv[1] });
      await new pg.Pool(poolConfig).query('create table survivor as select 7 as id');
      console.log('committed');
      process.stdin.resume();`;
    const holder = spawn(process.execPath, ['--import=tsx', '--input-type=module', '-e', script, directory], {
      stdio: ['pipe', 'pipe', 'inherit'],
    });
    try {
      await once(holder.stdout, 'data');
      await expect(openEmbedded({ directory })).rejects.toThrow('in use by another Yardline process');
    } finally {
      holder.kill('SIGKILL');
      await once(holder, 'exit');
    }

    const database = await connect({ directory });
    expect(await database.rows('select id from survivor')).toEqual([{ id: 7 }]);
    await database.close();
  });
});

describe('in memory', () => {
  it('starts from a snapshot, with the search extensions', async () => {
    const original = await connect({});
    await original.rows(`create extension pg_trgm; create extension unaccent;
      create table make as select 'Škoda' as name`);
    const copy = await connect({ snapshot: await original.snapshot() });
    await original.close();
    expect(await copy.rows(`select similarity(unaccent(name), 'skoda') from make`)).toEqual([
      { similarity: 1 },
    ]);
    await copy.close();
  });

  it('answers pipelined queries in order, and rolls back for a discarded client', async () => {
    const database = await connect({});
    const client = await database.pool.connect();
    const divide = (by) => client.query({ name: 'divide', text: 'select 6 / $1::int as n', values: [by] });
    const answers = await Promise.allSettled([divide(2), divide(0), divide(3)]);
    expect(answers.map((answer) => answer.value?.rows[0].n ?? answer.reason.code)).toEqual([3, '22012', 2]);

    await client.query('begin; create table abandoned (id int)');
    client.release(true);
    expect(await database.rows(`select to_regclass('abandoned') as found`)).toEqual([{ found: null }]);
    await database.close();
  });
});

it('pins the engine exactly, since a newer one cannot open the stored files', () => {
  expect(manifest.dependencies).toMatchObject({
    '@electric-sql/pglite': '0.6.2',
    'fs-native-extensions': '1.5.1',
  });
});
