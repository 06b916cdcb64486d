import { setTimeout } from 'node:timers/promises';
import type { OrganisationType } from '@yardline/domain/organisation';
import type { Role } from '@yardline/domain/permissions';
import type { Kysely } from 'kysely';
import { LRUCache } from 'lru-cache';
import type pg from 'pg';
import { NIL } from 'uuid';
import { signedOut } from '../api-error';
import { gatherWrites, TransactionConnection } from './connection';
import type { DatabaseRole } from './roles';
import type { DB } from './tables';

export type Db = Kysely<DB>;

/** The signed-in user, as the database sees them at the start of this request. */
export interface Actor {
  id: string;
  name: string;
  role: Role;
  manages_users: boolean;
  location_ids: string[];
  org_id: string;
  org_name: string;
  org_type: OrganisationType;
  timezone: string;
}

/** One user's transaction: all that a model gets of the database. */
export class Tx {
  readonly db: Db;
  /** Who has had a notice of this action already. */
  readonly notified = new Set<string>();
  private effectsOrg = '';

  constructor(
    private readonly connection: TransactionConnection,
    readonly actor: Actor,
  ) {
    this.db = connection.db;
  }

  /** Runs `work` with the right to all of one owner's records, whatever the user may see. */
  asEffects<Result>(ownerId: string, work: () => Promise<Result>): Promise<Result> {
    return this.inRole('yardline_effects', ownerId, work);
  }

  /** Runs `work` with the right to passwords, sessions and invites. */
  asAccounts<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.inRole('yardline_accounts', '', work);
  }

  private async inRole<Result>(
    role: DatabaseRole,
    org: string,
    work: () => Promise<Result>,
  ): Promise<Result> {
    const before = [this.connection.role, this.effectsOrg] as const;
    if (role === before[0] && org === before[1]) return work();
    await this.become(role, org);
    try {
      const result = await work();
      await this.become(...before);
      return result;
    } catch (error) {
      // A failed statement has doomed the transaction, and then there is no role to give back.
      await this.become(...before).catch(() => undefined);
      throw error;
    }
  }

  private async become(role: DatabaseRole, org: string): Promise<void> {
    await this.connection.query(
      "select set_config('role', $1, true), set_config('yardline.effects_org', $2, true)",
      [role, org],
    );
    this.connection.role = role;
    this.effectsOrg = org;
  }
}

/** It answers one JSON text, since the driver pays for each column at every request. */
const ENTER = `
  select to_json(entered)::text as json from (
    select a.id, a.name, a.role, a.manages_users, a.location_ids, a.org_id, a.org_name, a.org_type, a.timezone,
      set_config('role', case a.role when 'employee' then 'yardline_employee'
        when 'external' then 'yardline_external' else 'yardline_staff' end, true) as database_role
    from session_actor($1) a
    where concat(
      set_config('yardline.user', a.id::text, true),
      set_config('yardline.org', a.org_id::text, true),
      set_config('yardline.role', a.role, true),
      set_config('yardline.manages_users', a.manages_users::text, true),
      set_config('yardline.locations', a.location_ids::text, true),
      set_config('yardline.owners', a.owner_ids::text, true)
    ) <> ''
  ) entered`;

export type Mode = 'read' | 'write';

/** A read's `commit` waits this long to share a write with the next request's `begin`. */
const READ_COMMIT_WAIT_MS = 5;

async function inTransaction<Result>(
  pool: pg.Pool,
  mode: Mode,
  work: (connection: TransactionConnection) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  const connection = new TransactionConnection(client);
  try {
    gatherWrites(client);
    // The client pipelines, so the first statement shares a round trip with `begin`.
    const [, result] = await Promise.all([
      client.query(mode === 'read' ? 'begin read only' : 'begin'),
      work(connection),
    ]);
    connection.end();
    gatherWrites(client, mode === 'read' ? setTimeout(READ_COMMIT_WAIT_MS) : undefined);
    const committed = client.query('commit');
    // A read has nothing to lose, and the client's next user queues behind its commit.
    if (mode === 'read') committed.catch(() => undefined);
    else if ((await committed).command !== 'COMMIT') throw new Error('The transaction was rolled back');
    client.release();
    return result;
  } catch (error) {
    connection.end();
    await client.query('rollback').then(
      () => client.release(),
      () => client.release(true),
    );
    throw error;
  }
}

type Entered = Actor & { database_role: DatabaseRole };

/** Who each session was at its last request. Only ever a guess, which the database has to confirm. */
const lastEntered = new LRUCache<string, string>({ max: 10_000 });

class WrongGuess extends Error {}

async function enter(connection: TransactionConnection, sessionId: string): Promise<string> {
  const [entered] = (await connection.query<{ json: string }>(ENTER, [sessionId])).rows;
  lastEntered.set(sessionId, entered?.json);
  if (!entered) throw signedOut();
  return entered.json;
}

export async function transactAsUser<Result>(
  pool: pg.Pool,
  sessionId: string,
  mode: Mode,
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  function workAs(connection: TransactionConnection, entered: string): Promise<Result> {
    const actor = JSON.parse(entered) as Entered;
    connection.role = actor.database_role;
    return work(new Tx(connection, actor));
  }

  // A read follows the session check without waiting for its answer, which saves a round trip. If the user has
  // changed, whatever was read is dropped and read again.
  const guess = mode === 'read' && lastEntered.get(sessionId);
  if (guess) {
    try {
      return await inTransaction(pool, mode, async (connection) => {
        const entering = enter(connection, sessionId);
        const working = (async () => workAs(connection, guess))();
        await Promise.allSettled([entering, working]);
        if ((await entering) !== guess) throw new WrongGuess();
        return working;
      });
    } catch (error) {
      if (!(error instanceof WrongGuess)) throw error;
    }
  }
  return inTransaction(pool, mode, async (connection) =>
    workAs(connection, await enter(connection, sessionId)),
  );
}

export function transactAsAccounts<Result>(
  pool: pg.Pool,
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  return inTransaction(pool, 'write', async (connection) => {
    await connection.query('set local role yardline_accounts', []);
    connection.role = 'yardline_accounts';
    return work(connection.db);
  });
}

/** Credited with what happens by the clock. It belongs to no organisation, and has no rights until `asEffects`. */
const THE_SERVER: Actor = {
  id: NIL,
  name: 'Yardline',
  role: 'employee',
  manages_users: false,
  location_ids: [],
  org_id: NIL,
  org_name: 'Yardline',
  org_type: 'owner',
  timezone: 'UTC',
};

export function transactAsServer<Result>(
  pool: pg.Pool,
  ownerId: string,
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  return inTransaction(pool, 'write', (connection) => {
    const tx = new Tx(connection, THE_SERVER);
    return tx.asEffects(ownerId, () => work(tx));
  });
}
