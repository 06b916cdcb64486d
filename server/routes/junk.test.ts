import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { send, type Call } from '../testing/access/calls';
import { castOf } from '../testing/access/cast';
import { addRecords } from '../testing/access/records';
import { writesOf } from '../testing/access/writes';
import type { Client } from '../testing/client';
import { picture, tryPhoto } from '../testing/inspections';
import { bodySchemaOf, operationsOf, placesIn, withValue } from '../testing/openapi';
import { useServer } from '../testing/use-server';

const server = await useServer();
const { company } = await castOf(server);
const { admin, employee, supplier } = company;
const known = await addRecords(company);
const operations = await operationsOf(server.anonymous);
const writes = writesOf(company);

const SEED = Number(process.env.JUNK_SEED ?? 7);
const encoded = (value: unknown) => Buffer.from(JSON.stringify(value)).toString('base64url');
const TEXTS = ['', 'a\0b', '\ud800', '%_\\\'"<b>😀\u202e', '-', '1e400', 'x'.repeat(5000)];
const NUMBERS = [-1, 0, 1.5, 2 ** 31, 1e308];
const DAYS = ['2027-02-30', '0000-01-01', '1970-01-01', '2199-12-31'];
const CURSORS = [['\0'], ['\0', '\0'], [1e308], [1.5, -1], ['2027-02-30T00:00:00Z', randomUUID()], {}].map(
  encoded,
);
const MOST_ANSWER_BYTES = 100_000;

/** What is just wrong, or only just right, for a place with this schema. */
function nearMisses({ type, format, enum: choices, maxLength, minimum, maximum }: any): unknown[] {
  if (choices) return choices;
  if (format === 'uuid') return [randomUUID(), 'a\0b'];
  if (format === 'date') return DAYS;
  if (format === 'date-time') return DAYS.map((day) => `${day}T23:59:59.9999999-23:59`);
  if (type === 'string') return [...TEXTS, '\u{FDFA}'.repeat(maxLength ?? 1)];
  if (type === 'number' || type === 'integer') return [...NUMBERS, minimum, maximum];
  return type === 'array' ? [[], Array(20_000).fill({})] : [];
}

/** Each route draws its own values, and the same ones at every run. */
function drawFor(route: string) {
  let seed = [...route].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) | 0, SEED);
  return <Value>(arbitrary: fc.Arbitrary<Value>, numRuns: number) =>
    fc.sample(arbitrary, { seed: seed++, numRuns });
}

const ANYTHING = fc.oneof(
  fc.constantFrom<unknown>(null, true, [], {}, ...TEXTS, ...NUMBERS),
  fc.jsonValue({ maxDepth: 2 }),
);

function expectCleanAnswer({ status, body }: Awaited<ReturnType<Client['try']>>, sent: unknown) {
  const label = JSON.stringify(sent).slice(0, 300);
  expect.soft(status, label).toBeLessThan(500);
  if (status < 400) return;
  expect.soft(body, label).toMatchObject({ code: expect.any(String), message: expect.stringMatching(/\w/) });
  // A complaint about each of a flood's items would cost the server far more than the flood cost its sender.
  expect.soft(JSON.stringify(body).length, label).toBeLessThan(MOST_ANSWER_BYTES);
}

const GARBLED_BODIES = [
  ['application/json', '{"a":'],
  ['application/json', '{"__proto__": {}}'],
  ['application/json', `${'['.repeat(50_000)}${']'.repeat(50_000)}`],
  ['text/csv', 'vin\n\0"'],
  ['multipart/form-data', '--'],
  [
    'multipart/form-data; boundary=x',
    '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nvin',
  ],
];

async function sendJunkBodies(
  route: string,
  client: Client,
  prepare: () => Call | Promise<Call>,
  only?: string,
) {
  const draw = drawFor(route);
  let call = await prepare();
  let isUsed = false;
  for (const { path, schema } of placesIn(bodySchemaOf(operations.get(route)))) {
    if (only && path[0] !== only) continue;
    for (const value of [...nearMisses(schema), ...draw(ANYTHING, 2)]) {
      const sendIt = () => send(client, route, { ...call, body: withValue(call.body, path, value) });
      let answer = await sendIt();
      // An earlier value may have used up the record, which would stop this one early.
      if (isUsed && [404, 409].includes(answer.status)) {
        call = await prepare();
        isUsed = false;
        answer = await sendIt();
      }
      isUsed ||= answer.status < 300;
      expectCleanAnswer(answer, [path, value]);
    }
  }
  for (const [type, text] of GARBLED_BODIES) {
    expectCleanAnswer(await send(client, route, { ...call, body: new Blob([text], { type }) }), text);
  }
}

async function sendJunkQueries(route: string, parameters: any[]) {
  const draw = drawFor(route);
  const id = route.startsWith('GET /export') ? 'vehicles' : known[0].record.id;
  for (const { name, schema } of parameters.filter((parameter) => parameter.in === 'query')) {
    const values = [...nearMisses(schema), ...(name === 'cursor' ? CURSORS : []), ...draw(ANYTHING, 2)];
    for (const [index, value] of values.entries()) {
      const query = new URLSearchParams({
        [name]: typeof value === 'string' ? value : JSON.stringify(value ?? null),
      });
      const client = name === 'cursor' ? admin : [admin, employee, supplier][index % 3];
      expectCleanAnswer(await send(client, `${route}?${query}`, { id }), [name, value]);
    }
    expectCleanAnswer(await send(admin, `${route}?${name}=1&${name}=%ff`, { id }), `${name} twice`);
  }
}

/** Bodies that pass the schema, for the routes that take a secret. */
const WITH_SECRET = {
  token: 'x',
  refresh_token: 'x',
  email: 'x@example.com',
  password: 'long enough',
  current_password: 'x',
};

test.each([...operations.keys()])('junk gets a clear answer from %s', async (route) => {
  const { parameters = [] } = operations.get(route);
  const write = writes.find((entry) => entry.route === route);
  if (route.startsWith('GET')) await sendJunkQueries(route, parameters);
  else if (write) await sendJunkBodies(route, company[write.may[0]], write.prepare);
  else await sendJunkBodies(route, admin, () => ({ body: WITH_SECRET }));

  for (const id of route.includes('{') ? ['%00', '%ff', "'", 'x'.repeat(300), randomUUID()] : []) {
    expectCleanAnswer(await send(admin, route, { id }), id);
  }
});

/** Fields that their route's first entry has no use for. */
test.each([
  ['PATCH /transports/{id}', 'load', 'proof'],
  ['PATCH /transports/{id}', 'deliver', 'occurred_at'],
  ['POST /quotes', 'submit', undefined],
])('junk gets a clear answer from %s to %s', async (route, what, only) => {
  const { may, prepare } = writes.find((write) => write.route === route && write.what === what)!;
  await sendJunkBodies(route, company[may.at(-1)!], prepare, only);
});

test.each(['jpeg', 'png', 'webp'] as const)('a %s that is cut short or corrupted', async (format) => {
  const whole = await picture(320, 240).toFormat(format).toBuffer();
  const { id } = await company.addVehicle();
  for (const offset of drawFor(format)(fc.nat(whole.length - 1), 12)) {
    const corrupted = Buffer.from(whole).fill(0xff, offset, Math.min(offset + 8, whole.length));
    for (const bytes of [whole.subarray(0, offset), corrupted])
      expectCleanAnswer(await tryPhoto(admin, id, {}, bytes), offset);
  }
});

test('whatever junk was stored can be read back', async () => {
  const lists = [...operations.keys()].filter((route) => /^GET [^{]+$/.test(route));
  for (const route of lists)
    expect(
      (
        await send(
          admin,
          `${route}?limit=200${/week|punctuality/.test(route) ? '&from=2027-01-04&to=2027-12-31' : ''}`,
          {},
        )
      ).status,
      route,
    ).toBe(200);
  for (const path of ['/inspections', '/transports']) {
    for (const { id } of (await admin.list(`${path}?limit=200`)).filter((_, index) => index % 10 === 0)) {
      await admin.get(`${path}/${id}/report`);
    }
  }
});
