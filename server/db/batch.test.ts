import { decodeJwt } from 'jose';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { useServer } from '../testing/use-server';

const server = await useServer();
const admin = await server.addOwner();
const write = (work) => server.database.asUser(decodeJwt(admin.session.access_token).sub, 'write', work);

/** A connection sends a statement by itself the first time, and in a batch from then on. */
async function twice(work) {
  await work();
  await work();
}

test('a statement answers the same in a batch as by itself', async () => {
  const query = sql`select ${'Škoda'} as make, '' as note, null as plate, 0 as mileage, 7::int8 as count,
    ${['a,b', null]}::text[] as names, ${{ a: [1] }}::jsonb as lines, ${Buffer.from([0, 255])}::bytea as digest,
    '2027-01-06 08:00:00.5+01'::timestamptz as moment, '2027-01-06'::date as day from generate_series(1, 2)`;
  const row = {
    make: 'Škoda',
    note: '',
    plate: null,
    mileage: 0,
    count: 7,
    names: ['a,b', null],
    lines: { a: [1] },
    digest: Buffer.from([0, 255]),
    moment: '2027-01-06T07:00:00.500Z',
    day: '2027-01-06',
  };
  await write(({ db }) =>
    twice(async () => {
      expect(await query.execute(db)).toEqual({ rows: [row, row], numAffectedRows: 2n });
    }),
  );
});

test('each statement of a batch gets its own rows and its own count', async () => {
  await write(({ db }) =>
    twice(async () => {
      const answers = await Promise.all([
        sql`select generate_series(1, ${2}::int) as n`.execute(db),
        sql`update stage set name = name`.execute(db),
        sql`select generate_series(1, ${0}::int) as n`.execute(db),
        sql`select generate_series(1, ${1}::int) as n`.execute(db),
      ]);
      expect(answers.map(({ rows }) => rows)).toEqual([[{ n: 1 }, { n: 2 }], [], [], [{ n: 1 }]]);
      expect(answers[1].numAffectedRows).toBe(5n);
    }),
  );
});

test('a failure in a batch is reported, skips what follows and undoes what came before', async () => {
  const rename = (db, name) => sql`update location set name = ${name}`.execute(db);
  const divide = (db, by) => sql`select 6 / ${by}::int`.execute(db);
  const before = await admin.list('/locations');
  let outcomes;
  const failing = write(async ({ db }) => {
    await Promise.all([rename(db, 'First'), divide(db, 1)]);
    outcomes = await Promise.allSettled([rename(db, 'Second'), divide(db, 0), rename(db, 'Third')]);
  });
  await expect(failing).rejects.toThrow('rolled back');
  expect(outcomes.map(({ reason }) => reason?.code)).toEqual([undefined, '22012', '22012']);
  expect(await admin.list('/locations')).toEqual(before);
});
