import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { LIMITS } from '@yardline/domain/limits';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { PASSWORD } from '../testing/client';
import { uniqueEmail } from '../testing/company';
import { photoForm } from '../testing/inspections';
import { pathOf, transportsOf, windowAt } from '../testing/transports';
import { useServer } from '../testing/use-server';

const server = await useServer();
const company = await server.addCompany();
const { admin, planner, carrier, addVehicle } = company;

describe('hourly limits', async () => {
  const job = await transportsOf(company).book({ status: 'scheduled' });
  const setCount = (kind: string, count: number) =>
    server.sql('update usage_count set count = $2 where kind = $1', [kind, count]);

  it.each([
    ['comments', LIMITS.commentsPerHour, { note: 'On my way' }],
    ['problems', LIMITS.problemsPerHour, { kind: 'not_ready' }],
  ])(
    'stop one person’s %s, but no repeat and nobody else, until the hour is over',
    async (kind, most, fields) => {
      const send = (user = carrier, id = randomUUID()) =>
        user.try('POST', pathOf(job, kind), { id, ...fields });
      const first = randomUUID();
      await send(carrier, first);
      await setCount(kind, most - 2);
      const answers = await Promise.all([send(), send(), send(), send()]);
      expect(answers.map(({ status }) => status).sort()).toEqual([201, 201, 429, 429]);

      const id = randomUUID();
      const { body, headers } = await send(carrier, id);
      expect(body).toEqual({
        code: 'too_often',
        message: expect.stringContaining(`${most} ${kind} an hour. Try again in`),
      });
      expect(Number(headers.get('retry-after'))).toBeGreaterThan(3000);
      expect([(await send(carrier, first)).status, (await send(planner)).status]).toEqual([200, 201]);

      await server.sql("update usage_count set since = since - interval '1 hour'");
      expect([(await send(carrier, id)).status, (await send()).status]).toEqual([201, 201]);
    },
  );

  it('count invites, partners and password links together, for each organisation', async () => {
    const invite = (user, role) => user.try('POST', '/invites', { email: uniqueEmail('new'), role });
    await invite(admin, 'planner');
    await setCount('invites', LIMITS.invitesPerHour - 1);
    expect((await admin.try('POST', '/invites', { email: planner.user.email, role: 'planner' })).status).toBe(
      422,
    );
    expect((await invite(admin, 'planner')).status).toBe(201);
    const refused = [
      await invite(admin, 'planner'),
      await admin.try('POST', '/connections', { email: uniqueEmail('new'), name: 'Haul', type: 'supplier' }),
      await admin.try('POST', `/users/${planner.user.id}/reset-link`),
    ];
    expect(refused.map(({ status }) => status)).toEqual([429, 429, 429]);
    expect((await invite(carrier, 'external')).status).toBe(201);
  });
});

it('answers someone else in the middle of a bulk change', async () => {
  const { transports } = await transportsOf(company).bookTrip(12);
  const change = { transports: transports.map(({ id, version }) => ({ id, version })), ...windowAt(72) };
  const { asUser } = server.database;
  const transactions = vi.spyOn(server.database, 'asUser');
  let doneByThen;
  transactions.mockImplementationOnce((...call) => {
    doneByThen = server.anonymous.get('/health').then(() => transactions.mock.calls.length);
    return asUser(...call);
  });
  const { results } = await planner.post('/transports/bulk', change);
  expect(await doneByThen).toBeLessThan(12);
  transactions.mockRestore();
  expect(results).toMatchObject(Array(12).fill({ changed: true }));
});

describe('a connection on which nothing moves', async () => {
  const IDLE_MS = 1000;
  const http = server.app.server;
  beforeAll(() => {
    expect(http.timeout).toBe(LIMITS.idleSeconds * 1000);
    http.setTimeout(IDLE_MS);
  });
  afterAll(() => void http.setTimeout(LIMITS.idleSeconds * 1000));

  const form = new Response(photoForm());
  const photo = Buffer.from(await form.arrayBuffer());
  const head = (path: string, type: string, length: number) =>
    `POST ${path} HTTP/1.1\r\nhost: yardline\r\nconnection: close\r\ncontent-type: ${type}\r\n` +
    `authorization: Bearer ${admin.session!.access_token}\r\ncontent-length: ${length}\r\n\r\n`;
  const upload = head(
    `/vehicles/${(await addVehicle()).id}/photos`,
    form.headers.get('content-type')!,
    photo.length,
  );

  function start(bytes: string) {
    const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
    socket.write(bytes, 'latin1');
    return socket;
  }

  it('is closed, however far its request had come', async () => {
    const halves = [
      '',
      'POST /auth/login HTTP/1.1\r\nhost: yar',
      `${head('/auth/login', 'application/json', 100)}{"email":`,
      upload + photo.toString('latin1', 0, 300),
      `${head('/imports', 'text/csv', 100)}vin\n`,
    ];
    expect(await Promise.all(halves.map((half) => text(start(half))))).toEqual(halves.map(() => ''));
  });

  it('is not one whose upload keeps moving', async () => {
    const socket = start(upload);
    for (let sent = 0; sent < photo.length; sent += 16) {
      await setTimeout(IDLE_MS / 16);
      socket.write(photo.subarray(sent, sent + 16));
    }
    expect(await text(socket)).toMatch(/^HTTP\/1.1 201/);
  });

  it('is not one that waits for the server', async () => {
    const body = JSON.stringify({ email: admin.user.email, password: PASSWORD });
    const arrived = once(http, 'request');
    const { asAccounts } = server.database;
    const work = vi.spyOn(server.database, 'asAccounts').mockImplementationOnce(async (...call) => {
      await once((await arrived)[1], 'timeout');
      return asAccounts(...call);
    });
    const answer = await text(start(head('/auth/login', 'application/json', body.length) + body));
    work.mockRestore();
    expect(answer).toMatch(/^HTTP\/1.1 200/);
  });
});

it('lets no cache keep an answer that holds a token', async () => {
  const { anonymous } = server;
  const owner = await server.addOwner();
  const invite = await owner.try('POST', '/invites', { email: uniqueEmail('new'), role: 'planner' });
  const token = invite.body.url.split('#token=')[1];
  const answers = [
    invite,
    await anonymous.try('POST', '/auth/accept-invite', { token, name: 'New', password: PASSWORD }),
    await anonymous.try('POST', '/auth/login', { email: owner.user.email, password: PASSWORD }),
    await anonymous.try('POST', '/auth/refresh', { refresh_token: owner.session!.refresh_token }),
  ];
  for (const { status, headers } of answers)
    expect([status < 300, headers.get('cache-control')]).toEqual([true, 'no-store']);
});
