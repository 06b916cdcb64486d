import type pg from 'pg';

export interface Table {
  name: string;
  /** Each stored column's type, by name. Generated columns are left out, since the database fills them. */
  columns: Record<string, string>;
}

const TABLES = `
  select relname as name, json_object_agg(attname, format_type(atttypid, atttypmod) order by attnum) as columns
  from pg_class join pg_attribute on attrelid = pg_class.oid
  where relnamespace = 'public'::regnamespace and relkind = 'r' and relname not in ('migration', 'change_log')
    and attnum > 0 and not attisdropped and attgenerated = ''
  group by relname order by relname`;

/** Read from the database itself, so that a new table is backed up automatically. `change_log` is of no use elsewhere. */
export async function listTables(client: pg.ClientBase): Promise<Table[]> {
  return (await client.query<Table>(TABLES)).rows;
}

export async function readSequences(client: pg.ClientBase): Promise<Record<string, string>> {
  const { rows } = await client.query<[string, string]>({
    text: `select sequencename, last_value::text from pg_sequences
           where schemaname = 'public' and last_value is not null order by 1`,
    rowMode: 'array',
  });
  return Object.fromEntries(rows);
}

/** Lets `load` fill tables in any order. Putting the keys back checks every reference. */
export async function withoutForeignKeys(client: pg.ClientBase, load: () => Promise<void>): Promise<void> {
  const { rows: keys } = await client.query<{ remove: string; add: string }>(`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as remove,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
    from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`);
  for (const { remove } of keys) await client.query(remove);
  await load();
  for (const { add } of keys) await client.query(add);
}
