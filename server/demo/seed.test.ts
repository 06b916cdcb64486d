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
  const flags = (await planner.list('/transports?attention=true')).flatMap((transport) => transport.flags);
  expect(new Set(flags)).toEqual(new Set(['no_carrier', 'unconfirmed', 'late', 'problem']));
  expect((await employee.get('/yard')).arrivals).not.toEqual([]);
  expect(await carrier.list('/transports?status=in_transit')).toHaveLength(1);
  expect(await supplier.list('/quotes?status=requested')).toHaveLength(1);
  expect(await customer.list('/invoices')).toHaveLength(1);
});

test('the second organisation is empty', async () => {
  expect(await (await signIn('admin')).list('/vehicles')).toHaveLength(10);
  expect(await (await signIn('newcomer')).list('/vehicles')).toEqual([]);
});
