import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type pg from 'pg';
import { MIGRATIONS_DIRECTORY } from '../paths';
import { ensureRoles } from './roles';

export async function migrationNames(): Promise<string[]> {
  return (await readdir(MIGRATIONS_DIRECTORY)).filter((name) => name.endsWith('.sql')).sort();
}

/** Applies what is missing in one transaction, under a lock that makes other starting servers wait. */
export async function migrate(client: pg.ClientBase): Promise<void> {
  await ensureRoles(client);
  const known = await migrationNames();
  await client.query(`
    begin;
    select pg_advisory_xact_lock(hashtext('yardline migrations'));
    create table if not exists migration (name text primary key);
    alter table migration enable row level security`);
  try {
    const applied = (await client.query<{ name: string }>('select name from migration')).rows.map(
      ({ name }) => name,
    );
    if (applied.some((name) => !known.includes(name))) {
      throw new Error('This database was written by a newer Yardline. Upgrade before starting it.');
    }
    for (const name of known.filter((candidate) => !applied.includes(candidate))) {
      await client.query(await readFile(join(MIGRATIONS_DIRECTORY, name), 'utf8'));
      await client.query('insert into migration values ($1)', [name]);
    }
    await client.query('commit');
  } catch (error) {
    await client.query('rollback');
    throw error;
  }
}
