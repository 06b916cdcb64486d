import pg from 'pg';
import { openEmbedded } from './embedded';
import { migrate } from './migrate';
import { transactAsAccounts, transactAsUser, type Db, type Mode, type Tx } from './transaction';
import { startUpkeep } from './upkeep';

/** PostgreSQL at `url`, else the embedded engine in `directory`, else the same in memory. */
export interface DatabasePlace {
  url?: string;
  directory?: string;
  snapshot?: Blob;
}

export interface Database {
  asUser<Result>(sessionId: string, mode: Mode, work: (tx: Tx) => Promise<Result>): Promise<Result>;
  asAccounts<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  /** Past every policy. For upkeep and backup, never for a request. */
  asOwner<Result>(work: (client: pg.ClientBase) => Promise<Result>): Promise<Result>;
  ping(): Promise<void>;
  /** The embedded engine gathers no statistics by itself. */
  afterBulkWrite(): Promise<void>;
  close(): Promise<void>;
}

const REST = "set role yardline_rest; set statement_timeout = '30s'";

const { DATE, TIMESTAMPTZ, INT8 } = pg.types.builtins;
const types = new pg.TypeOverrides();
types.setTypeParser(DATE, (day: string) => day);
types.setTypeParser(TIMESTAMPTZ, (moment: string) => new Date(moment).toISOString());
types.setTypeParser(INT8, Number);

/** A connection of its own, with the owner's rights. */
export async function withClient<Result>(
  config: pg.PoolConfig,
  work: (client: pg.ClientBase) => Promise<Result>,
): Promise<Result> {
  const pool = new pg.Pool(config);
  try {
    const client = await pool.connect();
    return await work(client).finally(() => client.release());
  } finally {
    await pool.end();
  }
}

/** Opens and migrates the database. `onError` hears of faults that belong to no request. */
export async function openDatabase(
  place: DatabasePlace,
  onError: (error: unknown) => void,
): Promise<Database> {
  const embedded = place.url ? undefined : await openEmbedded(place);
  const config = embedded?.poolConfig ?? { connectionString: place.url, connectionTimeoutMillis: 10_000 };
  await withClient(config, migrate).catch(async (error: unknown) => {
    await embedded?.close();
    throw error;
  });

  const pool = new pg.Pool({
    ...config,
    types,
    pipeline: true,
    onConnect: async (client) => {
      // A lost connection also fails the query in hand, which is where it is reported.
      client.on('error', () => undefined);
      await client.query(`set jit = off; set timezone = 'UTC'; set datestyle = 'ISO'; ${REST}`);
    },
  });
  pool.on('error', onError);
  const upkeep = embedded && startUpkeep(pool, onError);

  return {
    asUser: (sessionId, mode, work) => transactAsUser(pool, sessionId, mode, work),
    asAccounts: (work) => transactAsAccounts(pool, work),
    async asOwner(work) {
      const client = await pool.connect();
      try {
        await client.query('reset role; set statement_timeout = 0');
        return await work(client);
      } finally {
        // `work` may have left a transaction open, whose rollback would undo the resting role.
        await Promise.all([client.query('rollback'), client.query(REST)]).then(
          () => client.release(),
          () => client.release(true),
        );
      }
    },
    async ping() {
      await pool.query('select 1');
    },
    async afterBulkWrite() {
      await upkeep?.now();
    },
    async close() {
      await upkeep?.stop();
      await pool.end();
      await embedded?.close();
    },
  };
}
