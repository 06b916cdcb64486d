/** What one place in a JSON schema holds, over all the branches of a union. */
interface Field {
  isRequired: boolean;
  /** Null when any value of its types will do. */
  values: unknown[] | null;
  types: string[];
}

const branchesOf = (schema: any): any[] => (schema.anyOf ?? schema.oneOf)?.flatMap(branchesOf) ?? [schema];
const valuesOf = (schema: any) => schema.enum ?? ('const' in schema ? [schema.const] : null);

/** The outcome that tells one branch of a union from the others, such as `(signed)`. */
function tagOf({ properties = {} }: any) {
  const tag = Object.values<any>(properties).find((field) => valuesOf(field)?.length === 1);
  return tag ? `(${valuesOf(tag)[0]})` : '';
}

/** Every place in a schema, by a path such as `body.damages[].kind`. */
function fieldsOf(schema: any, path: string, isRequired = true, fields = new Map<string, Field>()) {
  if (schema.$ref) throw new Error(`${path} is a $ref, which this check does not follow yet`);
  const branches = branchesOf(schema);
  const present = branches.filter(({ type }) => type !== 'null');
  const known = fields.get(path);
  fields.set(path, {
    isRequired: isRequired && (known?.isRequired ?? true),
    values: present.every(valuesOf) ? present.flatMap(valuesOf) : null,
    types: branches.flatMap(({ type }) => type ?? 'any'),
  });
  for (const branch of present) {
    const prefix = path + (schema.oneOf || present.length > 1 ? tagOf(branch) : '');
    if (prefix !== path) fields.set(prefix, { isRequired: false, values: null, types: ['object'] });
    for (const [name, field] of Object.entries(branch.properties ?? {}))
      fieldsOf(field, `${prefix}.${name}`, branch.required?.includes(name) ?? false, fields);
    if (branch.items) fieldsOf(branch.items, `${path}[]`, false, fields);
    branch.prefixItems?.forEach((item, index) => fieldsOf(item, `${path}[${index}]`, false, fields));
  }
  return fields;
}

function inputsOf({ parameters = [], requestBody }: any) {
  const fields = new Map<string, Field>();
  for (const { name, schema, required = false } of parameters.filter((each) => each.in === 'query'))
    fieldsOf(schema, `?${name}`, required, fields);
  for (const { schema } of Object.values<any>(requestBody?.content ?? {})) {
    // The document calls every body required. One that may be null may also be left out.
    const isRequired = requestBody.required && !branchesOf(schema).some(({ type }) => type === 'null');
    fieldsOf(schema, 'body', isRequired, fields);
  }
  return fields;
}

function answersOf({ responses = {} }: any) {
  const fields = new Map<string, Field>();
  for (const [status, { content = {} }] of Object.entries<any>(responses)) {
    fields.set(status, { isRequired: true, values: null, types: [] });
    for (const { schema } of Object.values<any>(content)) fieldsOf(schema, status, true, fields);
  }
  return fields;
}

const parentOf = (path: string) => path.replace(/\.[^.]+$/, '');

const takes = ({ types }: Field, type: string) =>
  types.includes(type) || types.includes('any') || (type === 'integer' && types.includes('number'));

function* inputBreaks(before: Map<string, Field>, after: Map<string, Field>) {
  for (const [path, was] of before) {
    const now = after.get(path);
    if (!now) {
      yield `input ${path} is gone`;
      continue;
    }
    for (const type of was.types) if (!takes(now, type)) yield `input ${path} refuses type ${type}`;
    if (now.values && !was.values) yield `input ${path} takes only listed values`;
    for (const value of was.values ?? [])
      if (now.values && !now.values.includes(value)) yield `input ${path} refuses ${value}`;
  }
  for (const [path, now] of after) {
    // An old client never sends a new optional object, so what that requires inside is no break.
    const isInNewObject = parentOf(path) !== path && !before.has(parentOf(path));
    if (now.isRequired && !before.get(path)?.isRequired && !isInNewObject)
      yield `input ${path} became required`;
  }
}

function* answerBreaks(before: Map<string, Field>, after: Map<string, Field>) {
  for (const [path, was] of before) {
    const now = after.get(path);
    if (!now) yield `answer ${path} is gone`;
    else if (was.isRequired && !now.isRequired) yield `answer ${path} may be absent`;
  }
}

/** The operations of an OpenAPI document, by a name such as `GET /vehicles/{}`. */
export const callsOf = ({ paths }: any) =>
  new Map<string, any>(
    Object.entries<object>(paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(
        ([method, call]) => [`${method.toUpperCase()} ${path.replace(/\{\w+\}/g, '{}')}`, call] as const,
      ),
    ),
  );

/** What would break a client that was written for the older of two OpenAPI documents. */
export function breaksBetween(older: object, newer: object) {
  const calls = callsOf(newer);
  return [...callsOf(older)].flatMap(([name, was]) => {
    const now = calls.get(name);
    if (!now) return [`${name} is gone`];
    const breaks = [
      ...inputBreaks(inputsOf(was), inputsOf(now)),
      ...answerBreaks(answersOf(was), answersOf(now)),
    ];
    return breaks.map((text) => `${name}: ${text}`);
  });
}
