import { Socket } from 'node:net';
import { setImmediate } from 'node:timers/promises';
import { promisify } from 'node:util';
import {
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Driver,
  type QueryResult,
} from 'kysely';
import type pg from 'pg';
import { isDatabaseError } from './database-error';
import type { DatabaseRole } from './roles';
import type { DB } from './tables';

/** Each connection keeps a plan for every named statement, so their number is bounded. */
const MOST_NAMED_STATEMENTS = 1000;
const statementNumbers = new Map<string, number>();

function statementName(role: DatabaseRole, text: string): string | undefined {
  if (!statementNumbers.has(text) && statementNumbers.size < MOST_NAMED_STATEMENTS) {
    statementNumbers.set(text, statementNumbers.size);
  }
  const number = statementNumbers.get(text);
  // A plan has its role's policies built in, and would be made anew at each change of role.
  return number === undefined ? undefined : `${role}_${number}`;
}

/** A statement that was sent behind a failing one fails too, and must not be the error that gets reported. */
async function afterItsCause(error: Error): Promise<never> {
  if (isDatabaseError(error) && error.code === '25P02') await setImmediate();
  // The driver's stack leads to the socket, and this one to the model that asked.
  Error.captureStackTrace(error);
  throw error;
}

/**
 * Holds a client's statements until the soonest `until` of any call, by default the end of this turn of the event
 * loop. A write to a socket costs more than a small query does.
 */
export function gatherWrites(client: pg.ClientBase, until: Promise<unknown> = setImmediate()): void {
  const { stream } = (client as pg.Client).connection;
  if (!(stream instanceof Socket)) return;
  if (!stream.writableCorked) stream.cork();
  void until.then(() => stream.uncork());
}

/** By callback: V8 puts the closure behind pg's own promise in its old space, and so every row would follow it there. */
const send = promisify<pg.ClientBase, pg.QueryConfig, pg.QueryResult>((client, statement, done) => {
  client.query(statement, done);
});

const nothing = (): Promise<void> => Promise.resolve();
const alreadyOpen = (): Promise<void> => Promise.reject(new Error('The transaction is already open'));

/** Kysely on a client whose transaction is open, sending prepared statements. */
export class TransactionConnection implements DatabaseConnection {
  readonly db: Kysely<DB>;
  role: DatabaseRole = 'yardline_rest';
  private client: pg.ClientBase | undefined;

  constructor(client: pg.ClientBase) {
    this.client = client;
    const driver: Driver = {
      init: nothing,
      acquireConnection: () => Promise.resolve(this),
      releaseConnection: nothing,
      destroy: nothing,
      beginTransaction: alreadyOpen,
      commitTransaction: alreadyOpen,
      rollbackTransaction: alreadyOpen,
    };
    this.db = new Kysely<DB>({
      dialect: {
        createDriver: () => driver,
        createAdapter: () => new PostgresAdapter(),
        createQueryCompiler: () => new PostgresQueryCompiler(),
        createIntrospector: (db) => new PostgresIntrospector(db),
      },
    });
  }

  async query<Row>(text: string, values: readonly unknown[]): Promise<QueryResult<Row>> {
    if (!this.client) throw new Error('The transaction has ended');
    gatherWrites(this.client);
    const statement = { name: statementName(this.role, text), text, values: [...values] };
    const result = await send(this.client, statement).catch(afterItsCause);
    return { rows: result.rows as Row[], numAffectedRows: BigInt(result.rowCount ?? 0) };
  }

  executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
    return this.query(sql, parameters);
  }

  streamQuery(): never {
    throw new Error('Read a page a transaction instead of streaming');
  }

  /** The client goes to someone else next, so a query that comes late must not reach it. */
  end(): void {
    this.client = undefined;
  }
}
