import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import { Client } from '../testing/client';
import { useServer } from '../testing/use-server';
import { seedDemo } from './seed';

const server = await useServer();
const printed = (await seedDemo(server, server)).join('\n');

async function signIn(user: string) {
  const email = `${user}@demo.example`;
  expect(printed).toContain(email);
  const password = /password is (\S+)/.exec(printed)![1];
  return new Client(server.url, await server.anonymous.post('/auth/login', { email, password }));
}

test('each printed user signs in to a day that has work for them', async () => {
  const [planner, employee, carrier, supplier, customer] = await Promise.all(
    ['planner', 'employee', 'carrier', 'supplier', 'customer'].map(signIn),
  );
  const flags = (await planner.list('/transports?attention=true&limit=200')).flatMap(
    (transport) => transport.flags,
  );
  expect(flags).toEqual(expect.arrayContaining(['no_carrier', 'unconfirmed', 'late', 'problem', 'damage']));
  expect((await employee.get('/yard')).arrivals).not.toEqual([]);
  expect(await carrier.list('/transports?status=in_transit')).not.toEqual([]);
  expect(await (await signIn('driver')).list('/transports?status=scheduled')).not.toEqual([]);
  expect(await supplier.list('/quotes?status=requested')).toHaveLength(1);
  expect(await customer.list('/invoices')).toHaveLength(1);
});

test('the second organisation is empty', async () => {
  expect(await (await signIn('admin')).list('/vehicles?limit=200')).toHaveLength(200);
  expect(await (await signIn('newcomer')).list('/vehicles')).toEqual([]);
});

test('the week has about 40 cars a day with three carriers, in working hours', async () => {
  const planner = await signIn('planner');
  const { jobs } = await planner.get(
    `/transports/week?from=${DateTime.now().minus({ days: 3 }).toISODate()}`,
  );
  expect(jobs.filter(({ car_count }) => car_count === 8)).toHaveLength(34);
  expect(new Set(jobs.flatMap(({ carrier_name }) => carrier_name ?? []))).toHaveProperty('size', 3);
  const hours = jobs
    .flatMap((job) => [job.window_start, job.window_end])
    .map((at) => new Date(at).getHours());
  expect(hours.filter((hour) => hour < 7 || hour > 18)).toEqual([]);
  expect((await planner.list('/notifications')).map(({ text }) => text).join()).toContain(
    'The keys are missing',
  );
});
