import type pg from 'pg';
import { isDatabaseError } from './database-error';

/** Holds the rights that staff, employees and partners share. No query runs as this role. */
const USER_GROUP = 'yardline_user';
const AUDIENCES = ['yardline_staff', 'yardline_employee', 'yardline_external'] as const;
export const DATABASE_ROLES = [
  ...AUDIENCES,
  'yardline_rest',
  'yardline_accounts',
  'yardline_effects',
] as const;
export type DatabaseRole = (typeof DATABASE_ROLES)[number];

const ALREADY_THERE = ['42710', '23505'];
const ALL_ROLES = [USER_GROUP, ...DATABASE_ROLES];
const NOT_ALLOWED = '42501';

/** From PostgreSQL 16 on, having a role's rights does not yet allow switching to it. */
const ROLES_HELD = `
  select rolname as role, pg_has_role(oid, 'usage') and pg_has_role(oid,
    case when current_setting('server_version_num')::integer >= 160000 then 'set' else 'member' end) as is_held
  from pg_roles where rolname = any($1)`;

/** The statements that would give the connected user every role. */
async function missingSteps(client: pg.ClientBase): Promise<string[]> {
  const { rows } = await client.query<{ role: string; is_held: boolean }>(ROLES_HELD, [ALL_ROLES]);
  const [user] = (await client.query<{ name: string }>('select quote_ident(current_user) as name')).rows;
  const absent = ALL_ROLES.filter((name) => !rows.some(({ role }) => role === name));
  const notHeld = ALL_ROLES.filter((name) => !rows.some(({ role, is_held }) => role === name && is_held));
  const group = (role: string): string =>
    AUDIENCES.some((each) => each === role) ? ` in role ${USER_GROUP}` : '';
  return [
    ...absent.map((role) => `create role ${role} nologin${group(role)}`),
    ...notHeld.map((role) => `grant ${role} to ${user?.name}`),
  ];
}

export async function ensureRoles(client: pg.ClientBase): Promise<void> {
  const steps = await missingSteps(client);
  for (const [index, step] of steps.entries()) {
    await client.query(step).catch((error: unknown) => {
      // Roles belong to the whole cluster, so another server may be creating them at this moment.
      if (isDatabaseError(error) && ALREADY_THERE.includes(error.code)) return;
      if (!isDatabaseError(error) || error.code !== NOT_ALLOWED) throw error;
      const cause = step.startsWith('create')
        ? "The user of DATABASE_URL may not create Yardline's roles."
        : "The user of DATABASE_URL may not join Yardline's roles, which another user of this cluster has created.";
      const commands = steps.slice(index).map((each) => `  ${each};`);
      throw new Error([cause, 'Run this as a superuser, and start again:', ...commands].join('\n'));
    });
  }
}
