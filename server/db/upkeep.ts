import { setTimeout } from 'node:timers/promises';
import type pg from 'pg';

const INTERVAL_MS = 60_000;

// The rule that autovacuum uses: a table is due once a tenth of its rows have changed.
const TABLES_DUE = `
  select stats.relid::regclass::text as name
  from pg_stat_user_tables stats join pg_class on pg_class.oid = stats.relid
  where greatest(n_dead_tup, n_mod_since_analyze) > 50 + 0.1 * greatest(reltuples, 0)`;

/**
 * An import fills these, and analysing them in full would hold every request for a second or two. Their lists are
 * planned as well from a tenth of the sample. Those of transports are not.
 */
const SAMPLED_LIGHTLY = ['vehicle', 'activity'];

const analysisOf = (table: string): string =>
  `${SAMPLED_LIGHTLY.includes(table) ? 'set local default_statistics_target = 10; ' : ''}analyze ${table}`;

export interface Upkeep {
  /** Runs a round at once, as after an import. A failure goes to `onError`. */
  now(): Promise<void>;
  stop(): Promise<void>;
}

async function runAsDatabaseAdmin<Row extends pg.QueryResultRow>(
  pool: pg.Pool,
  statement: string,
): Promise<Row[]> {
  const client = await pool.connect();
  let hasDroppedRights = false;
  try {
    await client.query('reset role');
    try {
      return (await client.query<Row>(statement)).rows;
    } finally {
      await client.query('set role yardline_rest');
      hasDroppedRights = true;
    }
  } finally {
    // A connection that still has the database admin's rights must never serve a request.
    client.release(!hasDroppedRights);
  }
}

async function runRound(pool: pg.Pool, onError: (error: unknown) => void): Promise<void> {
  await runAsDatabaseAdmin(pool, 'select pg_stat_force_next_flush()');
  const due = await runAsDatabaseAdmin<{ name: string }>(pool, TABLES_DUE);
  for (const statement of [
    ...due.flatMap(({ name }) => [`vacuum ${name}`, analysisOf(name)]),
    'checkpoint',
  ]) {
    const start = performance.now();
    // A table that fails every round must not keep the others, or the log, from their turn.
    await runAsDatabaseAdmin(pool, statement).catch(onError);
    // Every request has waited meanwhile, and now gets as long.
    await setTimeout(performance.now() - start);
  }
}

/** The embedded database has no background workers: without this, its tables and its log would keep growing. */
export function startUpkeep(pool: pg.Pool, onError: (error: unknown) => void): Upkeep {
  let rounds = Promise.resolve();
  const now = (): Promise<void> => (rounds = rounds.then(() => runRound(pool, onError)).catch(onError));
  const timer = setInterval(now, INTERVAL_MS).unref();
  return {
    now,
    stop: () => {
      clearInterval(timer);
      return rounds;
    },
  };
}
