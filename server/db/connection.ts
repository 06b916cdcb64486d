import { Socket } from 'node:net';
import { setImmediate } from 'node:timers/promises';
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
import { Batch, type Outcome } from './batch';
import { isDatabaseError } from './database-error';
import type { DatabaseRole } from './roles';
import { rowReader, type RowReader } from './rows';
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

/** By name, the statements that each client has run before. */
const knownStatements = new WeakMap<pg.ClientBase, Map<string | undefined, RowReader>>();

/** A statement that was sent behind a failing one fails too, and must not be the error that gets reported. */
async function afterItsCause(error: unknown): Promise<never> {
  if (isDatabaseError(error) && error.code === '25P02') await setImmediate();
  throw error;
}

/**
 * Holds a client's statements until this turn of the event loop ends. A write to a socket costs more than a small
 * query does, and so one request's `commit` shares its write with the next one's `begin` and session check.
 */
export function gatherWrites(client: pg.ClientBase): void {
  const { stream } = (client as pg.Client).connection;
  if (!(stream instanceof Socket) || stream.writableCorked) return;
  stream.cork();
  void setImmediate().then(() => stream.uncork());
}

const nothing = (): Promise<void> => Promise.resolve();
const alreadyOpen = (): Promise<void> => Promise.reject(new Error('The transaction is already open'));

/** Kysely on a client whose transaction is open, sending prepared statements. */
export class TransactionConnection implements DatabaseConnection {
  readonly db: Kysely<DB>;
  role: DatabaseRole = 'yardline_rest';
  private readonly known: Map<string | undefined, RowReader>;
  private batch: Batch | undefined;
  private hasEnded = false;

  constructor(private readonly client: pg.ClientBase) {
    this.known = knownStatements.get(client) ?? new Map();
    knownStatements.set(client, this.known);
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

  async query<Row>(text: string, values: readonly unknown[] = []): Promise<QueryResult<Row>> {
    if (this.hasEnded) throw new Error('The transaction has ended');
    const name = statementName(this.role, text);
    const readRow = this.known.get(name);
    const sent =
      name && readRow ? this.openBatch().add(name, values, readRow) : this.prepare(name, text, values);
    const { rows, rowCount } = await sent.catch(afterItsCause);
    return { rows: rows as Row[], numAffectedRows: BigInt(rowCount ?? 0) };
  }

  private async prepare(
    name: string | undefined,
    text: string,
    values: readonly unknown[],
  ): Promise<Outcome> {
    this.sendBatch();
    const result = await this.client.query({ name, text, values: [...values] });
    if (name) this.known.set(name, rowReader(result.fields));
    return result;
  }

  /** A batch leaves once all the code that can go on without an answer has had its turn. */
  private openBatch(): Batch {
    if (!this.batch) process.nextTick(() => this.sendBatch());
    return (this.batch ??= new Batch());
  }

  private sendBatch(): void {
    if (!this.batch) return;
    gatherWrites(this.client);
    this.client.query(this.batch);
    this.batch = undefined;
  }

  executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
    return this.query(sql, parameters);
  }

  streamQuery(): never {
    throw new Error('Read a page a transaction instead of streaming');
  }

  /** The client goes to someone else next, so a query that comes late must not reach it. */
  end(): void {
    this.sendBatch();
    this.hasEnded = true;
  }
}
