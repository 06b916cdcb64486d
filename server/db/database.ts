import pg from 'pg';
import { inSession, THE_SERVER } from './actor';
import { inTransaction, type AccountsDb, type Mode } from './connection';
import { openEmbedded, type Embedded } from './embedded';
import { migrate } from './migrate';
import { actAs, type EffectsTx, type Publisher, type Tx } from './transaction';
import { startUpkeep } from './upkeep';

/** PostgreSQL at `url`, else the embedded engine in `directory`, else the same in memory. */
export interface DatabasePlace {
  url?: string;
  directory?: string;
  snapshot?: Blob;
}

export interface Database {
  asUser<Result>(sessionId: string, mode: Mode, work: (tx: Tx) => Promise<Result>): Promise<Result>;
  asAccounts<Result>(work: (db: AccountsDb) => Promise<Result>): Promise<Result>;
  /** With the effects role of one owner, for a change that no user makes. */
  asServer<Result>(ownerId: string, work: (effects: EffectsTx) => Promise<Result>): Promise<Result>;
  /** Ignores all row policies. For upkeep and backup, never for a request. */
  asDatabaseAdmin<Result>(work: (client: pg.ClientBase) => Promise<Result>): Promise<Result>;
  ping(): Promise<void>;
  /** The embedded engine gathers no statistics by itself. */
  afterBulkWrite(): Promise<void>;
  close(): Promise<void>;
}

const REST = "set role yardline_rest; set statement_timeout = '30s'";

/** Requests are short, so compiling them never pays. Their data is in memory or on SSD, where random reads are cheap. */
const SESSION = "set timezone = 'UTC'; set datestyle = 'ISO'; set jit = off; set random_page_cost = 1.1";

/** From `2027-01-06 07:56:50.89+00`, as the session is set to write it. */
function toIsoMoment(text: string): string {
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${text.slice(20, -3).padEnd(3, '0').slice(0, 3)}Z`;
}

const { DATE, TIMESTAMPTZ, INT8 } = pg.types.builtins;
const types = new pg.TypeOverrides();
types.setTypeParser(DATE, (day: string) => day);
types.setTypeParser(TIMESTAMPTZ, toIsoMoment);
types.setTypeParser(INT8, Number);

function explainRefusal({ connectionString }: pg.PoolConfig): (error: NodeJS.ErrnoException) => never {
  return (error) => {
    if (!connectionString) throw error;
    throw new Error(`Cannot connect to the PostgreSQL of DATABASE_URL: ${error.message || error.code}`);
  };
}

/** A connection of its own, with the database admin's rights. */
export async function withClient<Result>(
  config: pg.PoolConfig,
  work: (client: pg.ClientBase) => Promise<Result>,
): Promise<Result> {
  const pool = new pg.Pool(config).on('error', () => undefined);
  try {
    const client = await pool.connect().catch(explainRefusal(config));
    // A lost connection also fails the running query, and is reported there.
    client.on('error', () => undefined);
    return await work(client).finally(() => client.release());
  } finally {
    await pool.end();
  }
}

async function locate(place: DatabasePlace): Promise<{ embedded?: Embedded; config: pg.PoolConfig }> {
  if (place.url) return { config: { connectionString: place.url, connectionTimeoutMillis: 10_000 } };
  const embedded = await openEmbedded(place);
  return { embedded, config: embedded.poolConfig };
}

/** The database admin's connection to a database as it is, unmigrated. */
export async function withDatabaseAsItIs<Result>(
  place: DatabasePlace,
  work: (client: pg.ClientBase) => Promise<Result>,
): Promise<Result> {
  const { embedded, config } = await locate(place);
  return withClient(config, work).finally(() => embedded?.close());
}

/** Opens and migrates the database. `onError` hears of faults that belong to no request. */
export async function openDatabase(
  place: DatabasePlace,
  publish: Publisher,
  onError: (error: unknown) => void,
): Promise<Database> {
  const { embedded, config } = await locate(place);
  await withClient(config, migrate).catch(async (error: unknown) => {
    await embedded?.close();
    throw error;
  });

  const pool = new pg.Pool({
    ...config,
    types,
    pipeline: true,
    // A connection that is closed for idleness takes its plans with it.
    min: 1,
    onConnect: async (client) => {
      // A lost connection also fails the running query, and is reported there.
      client.on('error', () => undefined);
      await client.query(`${SESSION}; ${REST}`);
    },
  });
  pool.on('error', onError);
  const upkeep = embedded && startUpkeep(pool, onError);

  return {
    asUser: (sessionId, mode, work) =>
      inSession(pool, sessionId, mode, (connection, actor) => actAs(connection, actor, publish, work)),
    asAccounts: (work) => inTransaction(pool, 'write', (connection) => work(connection.accountsDb())),
    asServer: (ownerId, work) =>
      inTransaction(pool, 'write', (connection) =>
        actAs(connection, THE_SERVER, publish, (tx) => work(tx.asEffects(ownerId))),
      ),
    async asDatabaseAdmin(work) {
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
