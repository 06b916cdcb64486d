// Writes tables.ts from the migrations. In column-types.json, `file#Type` names a type of domain/.
import { writeFile } from 'node:fs/promises';
import { Kysely, PostgresDialect } from 'kysely';
import { generate, getDialect } from 'kysely-codegen';
import pg from 'pg';
import { format, resolveConfig } from 'prettier';
import columnTypes from './column-types.json';
import { withClient } from './database';
import { openEmbedded } from './embedded';
import { migrate } from './migrate';

const DOMAIN_TYPE = /([\w-]+)#(\w+)/g;
const target = new URL('./tables.ts', import.meta.url);

const embedded = await openEmbedded({});
await withClient(embedded.poolConfig, migrate);
const db = new Kysely({ dialect: new PostgresDialect({ pool: new pg.Pool(embedded.poolConfig) }) });
const source = await generate({
  db,
  dialect: getDialect('postgres'),
  outFile: null,
  typeMapping: { timestamptz: 'string', date: 'string', numeric: 'string', int8: 'number' },
  overrides: {
    columns: Object.fromEntries(
      Object.entries(columnTypes).map(([column, type]) => [column, type.replace(DOMAIN_TYPE, '$2')]),
    ),
  },
});
await db.destroy();
await embedded.close();

const namesByFile = new Map<string, Set<string>>();
for (const [, file = '', name = ''] of Object.values(columnTypes).join().matchAll(DOMAIN_TYPE)) {
  namesByFile.set(file, (namesByFile.get(file) ?? new Set<string>()).add(name));
}
const imports = [...namesByFile].map(
  ([file, names]) => `import type { ${[...names].join(', ')} } from '@yardline/domain/${file}';\n`,
);
const text = source.replace('import type', `${imports.sort().join('')}import type`);
await writeFile(target, await format(text, { ...(await resolveConfig(target)), parser: 'typescript' }));
