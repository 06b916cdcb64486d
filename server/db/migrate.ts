import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type pg from 'pg';
import { MIGRATIONS_DIRECTORY } from '../paths';
import { demandAccessRules, demandUnicode } from './fitness';
import { ensureRoles } from './roles';

export async function migrationNames(): Promise<string[]> {
  return (await readdir(MIGRATIONS_DIRECTORY)).filter((name) => name.endsWith('.sql')).sort();
}

export async function appliedMigrations(client: pg.ClientBase): Promise<string[]> {
  const { rows } = await client.query<{ name: string }>('select name from migration order by name');
  return rows.map(({ name }) => name);
}

/** One transaction for changing the schema, under a lock that makes other starting servers wait. */
export async function withSchemaLock(client: pg.ClientBase, work: () => Promise<void>): Promise<void> {
  await demandUnicode(client);
  await ensureRoles(client);
  try {
    await client.query(`
      begin;
      select pg_advisory_xact_lock(hashtext('yardline migrations'));
      create table if not exists migration (name text primary key)`);
    await work();
    await client.query('commit');
  } catch (error) {
    // On a lost connection this fails too, and would hide the cause.
    await client.query('rollback').catch(() => undefined);
    throw error;
  }
}

/** Applies those of `wanted` that are missing. Needs the schema lock. */
export async function applyMigrations(client: pg.ClientBase, wanted: string[]): Promise<void> {
  const applied = await appliedMigrations(client);
  if (applied.some((name) => !wanted.includes(name))) {
    throw new Error('This database was written by a newer Yardline. Upgrade before starting it.');
  }
  // Only once, because it would wait for a running backup to end.
  if (applied.length === 0) await client.query('alter table migration enable row level security');
  for (const name of wanted.filter((candidate) => !applied.includes(candidate))) {
    await client.query(await readFile(join(MIGRATIONS_DIRECTORY, name), 'utf8'));
    await client.query('insert into migration values ($1)', [name]);
  }
}

export function migrate(client: pg.ClientBase): Promise<void> {
  return withSchemaLock(client, async () => {
    await demandAccessRules(client);
    await applyMigrations(client, await migrationNames());
  });
}
