import type pg from 'pg';

// A PostgreSQL database can look fine and yet fail every request, or find the wrong cars. It is refused at the start.

interface Facts {
  name: string;
  owner: string;
  encoding: string;
  locale: string;
  is_in_use: boolean;
}

const FACTS = `
  select datname as name, quote_ident(current_user) as owner, pg_encoding_to_char(encoding) as encoding,
    datctype as locale, to_regclass('migration') is not null as is_in_use
  from pg_database where datname = current_database()`;

async function factsOf(client: pg.ClientBase): Promise<Facts> {
  return (await client.query<Facts>(FACTS)).rows[0] as Facts;
}

async function knowsCase(client: pg.ClientBase): Promise<boolean> {
  return Boolean((await client.query("select where lower('ЖΩ') = 'жω'")).rowCount);
}

/** Search keys are stored in lower case, which the database's locale works out. */
export async function demandUnicode(client: pg.ClientBase): Promise<void> {
  const { name, owner, encoding, locale, is_in_use } = await factsOf(client);
  if (encoding === 'UTF8' && (await knowsCase(client))) return;
  const cause =
    encoding === 'UTF8'
      ? `has the locale "${locale}", in which a search for "лада" would not find "ЛАДА"`
      : `has the encoding ${encoding}, and Yardline needs UTF8`;
  const move = [
    'Then stop any server that still uses the old one, and move the data:',
    '  yardline backup FILE',
    '  DATABASE_URL=<the new database> DATA_DIR=<a new folder> yardline restore FILE',
    'From then on, start Yardline with that DATABASE_URL and that DATA_DIR.',
  ];
  const lines = [
    `The database "${name}" ${cause}. Create another as a superuser:`,
    `  create database yardline_utf8 owner ${owner} encoding 'UTF8' locale 'C.UTF-8' template template0;`,
    ...(is_in_use ? move : ['Then name it in DATABASE_URL.']),
  ];
  throw new Error(lines.join('\n'));
}

/** Every release has given `session` a policy and a grant. */
const LACKS_ACCESS_RULES = `
  select from to_regclass('session') as stored where stored is not null
    and not (exists (select from pg_policy where polrelid = stored) and has_table_privilege('yardline_accounts', stored, 'select'))`;

/** A dump holds no roles, and pg_restore skips whatever names a role that the cluster lacks. */
export async function demandAccessRules(client: pg.ClientBase): Promise<void> {
  if (!(await client.query(LACKS_ACCESS_RULES)).rowCount) return;
  const { name } = await factsOf(client);
  const lines = [
    `The database "${name}" lacks its row policies or grants. It was restored before this cluster had Yardline's ` +
      'roles, or with --no-acl. The roles exist now, so restore the same dump again, and then start:',
    '  pg_restore --clean --if-exists --no-owner --dbname "$DATABASE_URL" DUMP',
  ];
  throw new Error(lines.join('\n'));
}
