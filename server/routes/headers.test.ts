import { expect, test } from 'vitest';
import { addPhoto } from '../testing/inspections';
import { pathOf, transportsOf } from '../testing/transports';
import { useServer } from '../testing/use-server';

const server = await useServer();
const company = await server.addCompany();
const { admin, employee, addVehicle } = company;

const PROTECTIONS = [
  'content-security-policy',
  'cross-origin-resource-policy',
  'strict-transport-security',
  'x-content-type-options',
  'x-frame-options',
];
const protectionsOf = ({ headers }: { headers: Headers }) => PROTECTIONS.filter((name) => headers.has(name));

test('every file, and every answer without a session, has all the security headers', async () => {
  const photo = await addPhoto(admin, (await addVehicle()).id);
  const job = await transportsOf(company).book();
  const files = [
    `/photos/${photo.id}`,
    `/photos/${photo.id}/thumbnail`,
    pathOf(job, 'report'),
    '/export/vehicles',
  ];
  for (const path of files) {
    const answer = await admin.try('GET', path);
    expect([answer.status, protectionsOf(answer)], path).toEqual([200, PROTECTIONS]);
  }
  for (const path of ['/health', '/vehicles', '/nothing', '/openapi.json']) {
    const answer = await server.anonymous.try('GET', path, undefined, { authorization: 'Bearer expired' });
    expect(protectionsOf(answer), path).toEqual(PROTECTIONS);
  }
});

test('signed-in data may be neither sniffed nor stored', async () => {
  const answer = await admin.try('GET', '/vehicles');
  expect(protectionsOf(answer)).toEqual(['x-content-type-options']);
  expect(answer.headers.get('cache-control')).toBe('no-store');
});

test('a read answers 304 to its ETag until it changes or is lost', async () => {
  const car = await addVehicle();
  const path = `/vehicles/${car.id}`;
  const tagOf = async () => (await employee.try('GET', path)).headers.get('etag')!;
  const ask = (tag: string) => employee.try('GET', path, undefined, { 'if-none-match': tag });
  const first = await tagOf();
  await addVehicle();
  expect(await ask(first)).toMatchObject({ status: 304, body: Buffer.alloc(0) });

  await admin.patch(path, { plate: 'R771TD' });
  expect(await ask(first)).toMatchObject({ status: 200, body: { plate: 'R771TD' } });
  const second = await tagOf();
  await admin.patch(path, { location_id: company.south.id });
  expect((await ask(second)).status).toBe(404);
});
