import type { Client } from './client';

/** The server's operations by route, such as `PATCH /vehicles/{id}`. */
export async function operationsOf(client: Client) {
  const { paths } = await client.get('/openapi.json');
  return new Map<string, any>(
    Object.entries<object>(paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(
        ([method, operation]) => [`${method.toUpperCase()} ${path}`, operation] as const,
      ),
    ),
  );
}

export const bodySchemaOf = (operation: any) =>
  Object.values<any>(operation.requestBody?.content ?? {})[0]?.schema;

export type Path = (string | number)[];

/** Every place that a JSON schema describes, with its own schema. A list stands for its first item. */
export function placesIn(schema: any, path: Path = []): { path: Path; schema: any }[] {
  if (!schema) return [];
  const options = schema.anyOf ?? schema.oneOf;
  if (options)
    return options.filter(({ type }) => type !== 'null').flatMap((option) => placesIn(option, path));
  return [
    { path, schema },
    ...Object.entries(schema.properties ?? {}).flatMap(([name, field]) => placesIn(field, [...path, name])),
    ...placesIn(schema.items, [...path, 0]),
  ];
}

/** A copy of a JSON or multipart body with one place set. */
export function withValue(body: any, [key, ...rest]: Path, value: unknown): any {
  if (key === undefined) return value;
  if (body instanceof FormData) {
    const form = new FormData();
    form.append(String(key), String(value));
    for (const [name, part] of body) if (name !== key) form.append(name, part);
    return form;
  }
  const changed = withValue(body?.[key], rest, value);
  return typeof key === 'number' ? [changed, ...(body ?? []).slice(1)] : { ...body, [key]: changed };
}
