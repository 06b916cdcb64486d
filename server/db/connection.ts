import { promisify } from 'node:util';
import { Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import type { DatabaseRole } from './roles';
import type { DB } from './tables';

export type Db = Kysely<DB>;
/** With the right to passwords, sessions and invites. The mark exists only for the compiler. */
export type AccountsDb = Db & { readonly rights: 'accounts' };

const SET_ROLE = "select set_config('role', $1, true), set_config('yardline.effects_org', $2, true)";

/** Marks a statement whose plan must suit its values. It is prepared only if it has no parameters. */
export const PLAN_FOR_VALUES = '/* plan for values */';

/** Each connection keeps a plan for every named statement, so their number is limited. */
const MOST_NAMED_STATEMENTS = 1000;
/** Marked statements differ from one organisation to the next, and must leave room for those that all share. */
const MOST_WITH_MARKED = 500;
const statementNumbers = new Map<string, number>();

/** A plan includes its role's policies, so each role has its own name for a statement. */
function statementName(role: DatabaseRole, text: string, values: unknown[]): string | undefined {
  const isMarked = text.includes(PLAN_FOR_VALUES);
  if (isMarked && values.length > 0) return undefined;
  const hasRoom = statementNumbers.size < (isMarked ? MOST_WITH_MARKED : MOST_NAMED_STATEMENTS);
  if (hasRoom && !statementNumbers.has(text)) statementNumbers.set(text, statementNumbers.size);
  const number = statementNumbers.get(text);
  return number === undefined ? undefined : `${role}_${number}`;
}

/** With the driver's own promise, rows stay in memory long after use, and a large export takes three times as much. */
const send = promisify<pg.ClientBase, pg.QueryConfig, pg.QueryResult>((client, statement, done) => {
  client.query(statement, done);
});

/** A client with an open transaction. Each query runs in the role of the `Db` that sends it. */
export class Connection {
  role: DatabaseRole = 'yardline_rest';
  private effectsOrg = '';

  constructor(private client: pg.ClientBase | undefined) {}

  async query(role: DatabaseRole, text: string, values: unknown[], effectsOrg = ''): Promise<pg.QueryResult> {
    if (!this.client) throw new Error('The transaction has ended');
    const isOtherRole = role !== this.role || effectsOrg !== this.effectsOrg;
    [this.role, this.effectsOrg] = [role, effectsOrg];
    // Sent together, so that no query of another role can come between them.
    const [, result] = await Promise.all([
      isOtherRole && this.client.query(SET_ROLE, [role, effectsOrg]),
      send(this.client, { name: statementName(role, text, values), text, values }),
    ]);
    return result;
  }

  dbAs(role: DatabaseRole, effectsOrg?: string): Db {
    const client = {
      query: (text: string, values: unknown[]) => this.query(role, text, values, effectsOrg),
      release: () => undefined,
    } as unknown as PostgresPoolClient;
    const pool = { connect: async () => client, end: async () => undefined };
    return new Kysely<DB>({ dialect: new PostgresDialect({ pool }) });
  }

  accountsDb(): AccountsDb {
    return this.dbAs('yardline_accounts') as AccountsDb;
  }

  /** The client goes to another request next, so a query that comes late must not reach it. */
  end(): void {
    this.client = undefined;
  }
}

export type Mode = 'read' | 'write';

/** `opening` is a statement that is sent together with `begin`. Its rows are passed to `work`. */
export async function inTransaction<Result>(
  pool: pg.Pool,
  mode: Mode,
  work: (connection: Connection, openingRows: unknown[]) => Promise<Result>,
  opening = 'select',
): Promise<Result> {
  const client = await pool.connect();
  const connection = new Connection(client);
  try {
    // For a text with two statements the driver answers two results, though its types say one.
    const results: unknown = await client.query(
      `begin read ${mode === 'read' ? 'only' : 'write'}; ${opening}`,
    );
    const [, { rows }] = results as [unknown, pg.QueryResult];
    const result = await work(connection, rows).finally(() => connection.end());
    const committed = client.query('commit');
    // A read has nothing to lose, so its answer does not wait. The client's next user queues behind the commit.
    if (mode === 'read') committed.catch(() => undefined);
    else if ((await committed).command !== 'COMMIT') throw new Error('The transaction was rolled back');
    client.release();
    return result;
  } catch (error) {
    await client.query('rollback').then(
      () => client.release(),
      () => client.release(true),
    );
    throw error;
  }
}
