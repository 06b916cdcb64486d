import { sql, type Insertable } from 'kysely';
import type { DB } from './tables';
import type { AnyTx } from './transaction';

/** Inserts rows that all have the same fields, in order. The statement is the same for one row or 5,000. */
export async function insertAll<Table extends keyof DB>(
  { db }: AnyTx,
  table: Table,
  rows: Insertable<DB[Table]>[],
): Promise<void> {
  if (!rows[0]) return;
  const columns = sql.join(Object.keys(rows[0]).map((column) => sql.ref(column)));
  await sql`
    insert into ${sql.table(table)} (${columns})
    select ${columns} from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(rows)})`.execute(
    db,
  );
}
