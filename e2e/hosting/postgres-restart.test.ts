import { expect, test } from 'vitest';
import { Workload } from '../processes/workload';
import { serve, yardline } from '../processes/yardline';
import { DATABASE_PASSWORD, startCluster } from './cluster';

test('a PostgreSQL that stops or crashes under load gives 503s, and the same process then carries on', async () => {
  const { store, start, stop } = await startCluster();
  const server = await serve(store);
  const company = await server.firstCompany();
  const workload = new Workload(company);

  for (const mode of ['fast', 'immediate', 'fast', 'immediate'] as const) {
    const errors = await workload.until(server, async () => {
      await workload.writes(30);
      stop(mode);
    });
    expect(errors.length).toBeGreaterThan(0);
    for (const error of errors)
      expect(error).toContain('503 {"code":"unavailable","message":"The database is not answering');
    for (const path of ['/health', '/vehicles'])
      expect((await company.admin.try('GET', path)).status).toBe(503);
    start();
    await workload.receiveCar(server);
  }
  await workload.expectNothingLostIn(store);

  stop('fast');
  const [running, starting] = [await server.stop(), await yardline(store, 'serve')];
  expect(running.code).toBe(0);
  expect(starting).toEqual({ code: 1, output: expect.stringContaining('Cannot connect to the PostgreSQL') });
  expect(running.output + starting.output).not.toContain(DATABASE_PASSWORD);
});
