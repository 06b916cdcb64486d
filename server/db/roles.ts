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

/** Roles belong to the whole cluster, so another server may be creating them at this moment. */
async function unlessAlreadyThere(client: pg.ClientBase, statement: string): Promise<void> {
  await client.query(statement).catch((error: unknown) => {
    if (!(isDatabaseError(error) && ALREADY_THERE.includes(error.code))) throw error;
  });
}

export async function ensureRoles(client: pg.ClientBase): Promise<void> {
  for (const role of [USER_GROUP, ...DATABASE_ROLES]) {
    const { rows } = await client.query<{ usable: boolean }>(
      "select pg_has_role(oid, 'usage') as usable from pg_roles where rolname = $1",
      [role],
    );
    const group = AUDIENCES.some((audience) => audience === role) ? `in role ${USER_GROUP}` : '';
    if (!rows[0]) await unlessAlreadyThere(client, `create role ${role} nologin ${group}`);
    if (!rows[0]?.usable) await unlessAlreadyThere(client, `grant ${role} to current_user`);
  }
}
