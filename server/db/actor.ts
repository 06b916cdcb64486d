import type { OrganisationType } from '@yardline/domain/organisation';
import type { Role } from '@yardline/domain/permissions';
import pg from 'pg';
import { NIL } from 'uuid';
import { signedOut } from '../api-error';
import { inTransaction, type Connection, type Mode } from './connection';
import type { DatabaseRole } from './roles';

/** The signed-in user, as the database sees them at the start of this request. */
export interface Actor {
  id: string;
  name: string;
  role: Role;
  manages_users: boolean;
  drives_only: boolean;
  location_ids: string[];
  org_id: string;
  org_name: string;
  org_type: OrganisationType;
  timezone: string;
}

/** The author of changes that no user makes, such as a quote's expiry. It belongs to no organisation. */
export const THE_SERVER: Actor = {
  id: NIL,
  name: 'Yardline',
  role: 'employee',
  manages_users: false,
  drives_only: false,
  location_ids: [],
  org_id: NIL,
  org_name: 'Yardline',
  org_type: 'owner',
  timezone: 'UTC',
};

/** Like `inTransaction`, in the role of a session's user and with the row policies told who is asking. */
export function inSession<Result>(
  pool: pg.Pool,
  sessionId: string,
  mode: Mode,
  work: (connection: Connection, actor: Actor) => Promise<Result>,
): Promise<Result> {
  async function asActor(connection: Connection, rows: unknown[]): Promise<Result> {
    const [{ actor }] = rows as [{ actor: (Actor & { database_role: DatabaseRole }) | null }];
    if (!actor) throw signedOut();
    connection.role = actor.database_role;
    return work(connection, actor);
  }
  return inTransaction(pool, mode, asActor, `select enter_session(${pg.escapeLiteral(sessionId)}) as actor`);
}
