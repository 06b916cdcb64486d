import { instantSchema } from '@yardline/domain/fields';
import { sql, type AliasedRawBuilder, type RawBuilder } from 'kysely';
import * as z from 'zod';
import { isoMoment } from './expressions';
import type { DB } from './tables';

/** Where each field comes from that the table has no column for. */
type Derived<Table extends keyof DB, Item> = {
  [Field in Exclude<keyof Item, keyof DB[Table]>]: RawBuilder<Item[Field]>;
};

/**
 * Selects a schema's fields as one JSON text. Decoding a page's fields only to encode them again costs the server
 * several times what the rest of the request does.
 */
export function jsonColumn<Table extends keyof DB, Schema extends z.ZodObject>(
  table: Table,
  schema: Schema,
  derived: Derived<Table, z.output<Schema>>,
): AliasedRawBuilder<string, 'json'> {
  const sources: Partial<Record<string, RawBuilder<unknown>>> = derived;
  const fields = Object.entries(schema.shape).map(([name, field]) => {
    const isMoment = (field instanceof z.ZodNullable ? field.unwrap() : field) === instantSchema;
    const column = `${table}.${name}`;
    return (sources[name] ?? (isMoment ? isoMoment(column) : sql.ref(column))).as(name);
  });
  return sql<string>`(select to_json(fields)::text from (select ${sql.join(fields)}) as fields)`.as('json');
}

/** A record that is JSON already, and goes into a page as it is. */
export class JsonRecord<Item> {
  constructor(readonly json: string) {}

  /** `fields` holds at least one, and none that the record has. */
  with<More extends object>(fields: More): JsonRecord<Item & More> {
    return new JsonRecord(`${this.json.slice(0, -1)},${JSON.stringify(fields).slice(1)}`);
  }

  toJSON(): Item {
    return JSON.parse(this.json) as Item;
  }
}

export type Listed<Item> = Item | JsonRecord<Item>;

export function decoded<Item>(item: Listed<Item>): Item {
  return item instanceof JsonRecord ? item.toJSON() : item;
}
