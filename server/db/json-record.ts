import { instantSchema } from '@yardline/domain/fields';
import { createQueryId, PostgresQueryCompiler, sql, type AliasedRawBuilder, type RawBuilder } from 'kysely';
import * as z from 'zod';
import { isoMoment } from './expressions';
import type { DB } from './tables';

/** The JSON of an `Item`, not yet parsed. The property exists only in the type. */
export type JsonText<Item> = string & { readonly item?: Item };

/** An expression for each field that the table has no column for. */
type Derived<Table extends keyof DB, Item> = {
  [Field in Exclude<keyof Item, keyof DB[Table]>]: RawBuilder<Item[Field]>;
};

/**
 * Selects a schema's fields as one JSON text. Parsing a page's fields only to write them as JSON again would cost the
 * server several times as much as the rest of the request.
 */
export function jsonColumn<Table extends keyof DB, Schema extends z.ZodObject>(
  table: Table,
  schema: Schema,
  derived: Derived<Table, z.output<Schema>>,
): AliasedRawBuilder<JsonText<z.output<Schema>>, 'json'> {
  const sources: Partial<Record<string, RawBuilder<unknown>>> = derived;
  const fields = Object.entries(schema.shape).map(([name, field]) => {
    const isTimestamp = (field instanceof z.ZodNullable ? field.unwrap() : field) === instantSchema;
    const column = `${table}.${name}`;
    return (sources[name] ?? (isTimestamp ? isoMoment(column) : sql.ref(column))).as(name);
  });
  const json = sql`(select to_json(fields)::text from (select ${sql.join(fields)}) as fields)`;
  // Turned into text here, once, or Kysely would compile every field again at each request.
  const compiled = new PostgresQueryCompiler().compileQuery(json.toOperationNode(), createQueryId());
  if (compiled.parameters.length > 0) throw new Error('A derived field cannot take parameters');
  return sql.raw<JsonText<z.output<Schema>>>(compiled.sql).as('json');
}

export function parseJson<Item>(json: JsonText<Item>): Item {
  return JSON.parse(json) as Item;
}

/** A record that is JSON already, and is sent without being parsed. */
export class JsonRecord<Item> {
  constructor(readonly json: JsonText<Item>) {}

  /** Adds one or more fields that the record does not have yet. */
  with<More extends object>(fields: More): JsonRecord<Item & More> {
    return new JsonRecord(`${this.json.slice(0, -1)},${JSON.stringify(fields).slice(1)}`);
  }

  toJSON(): Item {
    return parseJson(this.json);
  }
}

/** An item of a list: an object, or its JSON. */
export type Listed<Item> = Item | JsonRecord<Item>;

export function decoded<Item>(item: Listed<Item>): Item {
  return item instanceof JsonRecord ? item.toJSON() : item;
}
