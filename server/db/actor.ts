import type { OrganisationType } from '@yardline/domain/organisation';
import type { Role } from '@yardline/domain/permissions';
import { NIL } from 'uuid';
import { signedOut } from '../api-error';
import type { Connection } from './connection';
import type { DatabaseRole } from './roles';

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

/** The author of changes that no user makes, such as a quote's expiry. It belongs to no organisation. */
export const THE_SERVER: Actor = {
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

const ENTER_SESSION = `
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
  ) <> ''`;

/** Finds a session's user, tells the row policies who is asking, and takes on that user's database role. */
export async function enterSession(connection: Connection, sessionId: string): Promise<Actor> {
  const { rows } = await connection.query('yardline_rest', ENTER_SESSION, [sessionId]);
  const [actor] = rows as (Actor & { database_role: DatabaseRole })[];
  if (!actor) throw signedOut();
  connection.role = actor.database_role;
  return actor;
}
