import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { crc32 } from 'node:zlib';
import { expect, test } from 'vitest';
import type { Client } from '../server/testing/client';
import { csvBody } from '../server/testing/imports';
import { addPhoto, inspectionOf, JPEG, picture, tryPhoto } from '../server/testing/inspections';
import { offerOf, ordersOf } from '../server/testing/orders';
import { pathOf, transportsOf } from '../server/testing/transports';
import { emptyStore, serve } from './processes/yardline';

const MB = 1024 * 1024;
const HEAP_MB = 160;
/** Bytes that may still be in the sockets' buffers when the server refuses. */
const IN_FLIGHT = 24 * MB;

const many = <Item>(count: number, make: (index: number) => Item) =>
  Array.from({ length: count }, (_, index) => make(index));
const ids = (count: number) => many(count, () => randomUUID());
const vins = (count: number) =>
  `vin\n${many(count, (index) => `WVWZZZ2K${String(index).padStart(9, '0')}`).join('\n')}`;
const refusal = (status: number, limit: string) => ({
  status,
  body: { message: expect.stringContaining(limit) },
});

/** Keeps sending until the server answers. It sends no Content-Length, so the server must count the bytes. */
async function sendWithoutEnd(client: Client, path: string, type: string, start: string) {
  const headers = { authorization: `Bearer ${client.session!.access_token}`, 'content-type': type };
  const call = request(client.url + path, { method: 'POST', headers });
  const answered = once(call, 'response');
  const chunk = Buffer.alloc(64 * 1024, 'x');
  let sent = 0;
  let response;
  call.write(start);
  while (!response && sent < 200 * MB) {
    sent += chunk.length;
    // Paced, so that the answer is read before a closing server resets the connection.
    const written = new Promise<[]>((resolve) => call.write(chunk, () => setTimeout(resolve, 1, [])));
    [response] = await Promise.race([answered, written]);
  }
  const answer = { sent, status: response?.statusCode, body: response && (await json(response)) };
  call.on('error', () => undefined).destroy();
  answered.catch(() => undefined);
  return answer;
}

/** A tiny PNG whose header claims this size. */
async function pngClaiming(width: number, height: number) {
  const png = await picture().png().toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

test(`with ${HEAP_MB} MB of heap, a server takes what is at a limit, and refuses what is past it by name`, async () => {
  const server = await serve({ ...(await emptyStore()), NODE_OPTIONS: `--max-old-space-size=${HEAP_MB}` });
  const company = await server.firstCompany();
  const { admin, supplier, addVehicle } = company;
  const { id: vehicleId } = await addVehicle();
  const post = (path: string, body: unknown, client = admin) => client.try('POST', path, body);

  expect((await admin.try('GET', '/vehicles?limit=200')).status).toBe(200);
  expect(await admin.try('GET', '/vehicles?limit=201')).toMatchObject(refusal(422, '200 items'));

  expect((await post('/locations', { name: 'Dock', padding: 'x'.repeat(MB - 100) })).status).toBe(201);
  expect(await post('/locations', { name: 'Quay', padding: 'x'.repeat(MB) })).toMatchObject(
    refusal(413, '1 MB'),
  );

  expect((await post('/imports', csvBody(vins(5000)))).body.valid_count).toBe(5000);
  for (const text of [vins(5001), vins(1_000_000), `vin\n${'x\n'.repeat(9 * MB)}`]) {
    expect(await post('/imports', csvBody(text))).toMatchObject(refusal(413, '5,000 rows'));
  }

  const order = await ordersOf(company).addOrder({ assignee_org_id: supplier.user.org_id });
  const offer = (count: number) =>
    offerOf(order, { lines: many(count, () => ({ desc: 'Part', qty: 1, unit_price: 1 })) });
  expect((await post('/quotes', offer(200), supplier)).status).toBe(201);
  for (const count of [201, 20_000]) {
    for (const path of ['/quotes', '/invoices']) {
      expect(await post(path, offer(count), supplier)).toMatchObject(refusal(422, '200 lines'));
    }
  }

  const { route, book } = transportsOf(company);
  const fleet = await Promise.all(many(50, () => addVehicle()));
  const booking = (vehicleIds: string[]) =>
    route({ vehicles: vehicleIds.map((vehicle_id) => ({ vehicle_id })) });
  expect((await post('/transports/batch', booking(fleet.map(({ id }) => id)))).status).toBe(201);
  for (const count of [51, 15_000]) {
    expect(await post('/transports/batch', booking(ids(count)))).toMatchObject(refusal(422, '50 vehicles'));
  }

  const transport = await book({ vehicle_id: vehicleId, status: 'in_transit' });
  const withPhotos = (count: number) => [
    post('/inspections', inspectionOf(vehicleId, { photo_ids: ids(count) })),
    post(pathOf(transport, 'proofs'), { handover: 'loading', photo_ids: ids(count) }),
  ];
  for (const answer of await Promise.all([...withPhotos(31), ...withPhotos(25_000)])) {
    expect(answer).toMatchObject(refusal(422, '30 photos'));
  }
  expect((await Promise.all(withPhotos(30))).map(({ status }) => status)).toEqual([201, 200]);
  for (const parent of [{ inspection_id: randomUUID() }, { transport_id: transport.id }]) {
    await Promise.all(many(30, () => addPhoto(admin, vehicleId, parent)));
    expect(await tryPhoto(admin, vehicleId, parent)).toMatchObject(refusal(422, '30 photos'));
  }
  const scribble = { outcome: 'signed', name: 'Driver', strokes: many(75, () => many(4000, () => [])) };
  expect(await post('/inspections', inspectionOf(vehicleId, { signature: scribble }))).toMatchObject(
    refusal(422, '4000 points'),
  );

  const upload = (bytes: Buffer) => tryPhoto(admin, vehicleId, {}, bytes);
  expect((await upload(Buffer.concat([JPEG], 25 * MB))).status).toBe(201);
  expect(await upload(Buffer.concat([JPEG], 25 * MB + 1))).toMatchObject(refusal(413, '25 MB'));
  expect((await upload(await picture(8000, 8000).jpeg().toBuffer())).status).toBe(201);
  for (const side of [8001, 60_000]) {
    expect(await upload(await pngClaiming(side, side))).toMatchObject(refusal(413, '64 megapixels'));
  }

  const multipart = [
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="file"; filename="f"\r\n\r\n',
  ] as const;
  for (const [megabytes, path, type, start] of [
    [1, '/vehicles', 'application/json', '{"vin": "'],
    [20, '/imports', 'text/csv', 'vin\n'],
    [20, '/imports', ...multipart],
    [25, `/vehicles/${vehicleId}/photos`, ...multipart],
  ] as const) {
    const answer = await sendWithoutEnd(admin, path, type, start);
    expect.soft(answer, `${path} as ${type}`).toMatchObject(refusal(413, `${megabytes} MB`));
    expect.soft(answer.sent).toBeLessThan(megabytes * MB + IN_FLIGHT);
  }

  expect(await server.anonymous.get('/health')).toEqual({ status: 'ok' });
});
