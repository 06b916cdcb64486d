import pg from 'pg';
import { afterAll, afterEach, beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { openEmbedded } from './embedded';
import { startUpkeep } from './upkeep';

let embedded, pool;

beforeAll(async () => {
  embedded = await openEmbedded({});
  pool = new pg.Pool({ ...embedded.poolConfig, pipeline: true });
  await pool.query('create role yardline_rest; set role yardline_rest');
});
afterEach(() => vi.useRealTimers());
afterAll(() => pool.end().then(embedded.close));

async function asDatabaseAdmin(statement) {
  const results = await pool.query(`reset role; ${statement}; set role yardline_rest`);
  return results[1].rows[0];
}

const fill = (table) =>
  asDatabaseAdmin(
    `create table ${table} as select id, repeat('x', 200) as note from generate_series(1, 2000) id`,
  );
const statsOf = (table) =>
  asDatabaseAdmin(`select vacuum_count::int as vacuums, analyze_count::int as analyses, pg_table_size(relid)::int as size
    from pg_stat_user_tables where relname = '${table}'`);
const lastCheckpoint = () => asDatabaseAdmin('select checkpoint_lsn from pg_control_checkpoint()');

function start() {
  const errors = [];
  const upkeep = startUpkeep(pool, (error) => errors.push(error));
  onTestFinished(async () => {
    await upkeep.stop();
    expect(errors).toEqual([]);
  });
  return upkeep;
}

it('keeps a table that is rewritten again and again from growing', async () => {
  const upkeep = start();
  await fill('busy');
  const { size } = await statsOf('busy');
  for (let round = 0; round < 10; round++) {
    await asDatabaseAdmin('update busy set id = id + 1');
    await upkeep.now();
  }
  const after = await statsOf('busy');
  expect(after).toMatchObject({ vacuums: 10, analyses: 10 });
  expect(after.size).toBeLessThan(size * 3);
});

it('leaves a table alone while it does not change, and the connection at rest', async () => {
  const upkeep = start();
  await fill('idle');
  await upkeep.now();
  await upkeep.now();
  expect((await pool.query('select current_user')).rows).toEqual([{ current_user: 'yardline_rest' }]);
  expect(await statsOf('idle')).toMatchObject({ vacuums: 1, analyses: 1 });
});

it('vacuums and checkpoints each minute without being asked', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const upkeep = start();
  await fill('timed');
  const before = await lastCheckpoint();
  vi.advanceTimersByTime(60_000);
  await upkeep.stop();
  expect(await statsOf('timed')).toMatchObject({ vacuums: 1 });
  expect(await lastCheckpoint()).not.toEqual(before);
});

it('reports a table that it cannot tend, and still does the rest', async () => {
  const errors = [];
  const upkeep = startUpkeep(pool, (error) => errors.push(error));
  await fill('faulty');
  await asDatabaseAdmin('create statistics by_zero on (id / (id - id)) from faulty');
  await fill('sound');
  const before = await lastCheckpoint();
  await upkeep.now();
  await upkeep.stop();
  await asDatabaseAdmin('drop table faulty');
  expect(errors).toMatchObject([{ code: '22012' }]);
  expect(await statsOf('sound')).toMatchObject({ vacuums: 1, analyses: 1 });
  expect(await lastCheckpoint()).not.toEqual(before);
});
