import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { PASSWORD, tokenOf, type Client } from '../../server/testing/client';
import { nextVin } from '../../server/testing/company';
import { csvBody } from '../../server/testing/imports';
import { inspectionOf, photoForm } from '../../server/testing/inspections';
import { ordersOf } from '../../server/testing/orders';
import { pathOf, transportsOf } from '../../server/testing/transports';
import { expectWhole, Workload } from '../processes/workload';
import { linkIn, serve, sqlOn } from '../processes/yardline';
import { startCluster } from './cluster';

type Call = [user: Client, method: string, path: string, body?: unknown];
const times = (count: number, call: Call) => Array.from({ length: count }, () => call);

test('two processes start together on a new PostgreSQL, and act as one', async () => {
  const { store } = await startCluster();
  const servers = await Promise.all([serve(store), serve(store)]);
  const [one, other] = servers;
  expect(
    await sqlOn(store, 'select rolsuper, rolbypassrls from pg_roles where rolname = current_user'),
  ).toEqual([{ rolsuper: false, rolbypassrls: false }]);

  const company = await one.firstCompany();
  const secondLink = {
    token: tokenOf(linkIn(other.output())!),
    password: PASSWORD,
    name: 'Late',
    email: 'late@example.com',
    org_name: 'Late Co',
  };
  expect((await other.anonymous.try('POST', '/auth/accept-invite', secondLink)).body.message).toContain(
    'has been used',
  );

  const { admin, planner, employee, carrier, rivalCarrier, addVehicle } = company;
  const { book, timeline, vehicleOf } = transportsOf(company);
  /** Sends the calls at the same moment, to each server in turn. */
  const race = (calls: Call[]) =>
    Promise.all(calls.map(([user, ...call], index) => servers[index % 2]!.as(user).try(...call)));
  const statuses = async (calls: Call[]) => (await race(calls)).map(({ status }) => status).sort();
  const ONE_CREATES = [...Array(9).fill(200), 201];

  for (let round = 0; round < 5; round++) {
    expect(await statuses(times(2, [admin, 'POST', '/vehicles', { vin: nextVin() }]))).toEqual([201, 422]);

    const car = await addVehicle();
    const photoId = randomUUID();
    expect(
      await statuses(times(10, [employee, 'POST', `/vehicles/${car.id}/photos`, photoForm({ id: photoId })])),
    ).toEqual(ONE_CREATES);
    expect(await statuses(times(2, [employee, 'GET', `/photos/${photoId}`]))).toEqual([200, 200]);
    expect(await statuses(times(10, [employee, 'POST', '/inspections', inspectionOf(car.id)]))).toEqual(
      ONE_CREATES,
    );

    const job = await book({ status: 'scheduled' });
    const step = (user: Client, status: string, transport = job): Call => [
      user,
      'PATCH',
      pathOf(transport),
      { status },
    ];
    const before = (await timeline(job)).length;
    expect(
      await statuses([admin, planner, employee, carrier].map((user) => step(user, 'in_transit'))),
    ).toEqual([200, 200, 200, 200]);
    expect(await timeline(job)).toHaveLength(before + 1);
    expect(await statuses([step(carrier, 'delivered'), step(planner, 'cancelled')])).toEqual([200, 409]);
    const isDelivered = (await admin.get(pathOf(job))).status === 'delivered';
    expect((await vehicleOf(job)).status).toBe(isDelivered ? 'in_stock' : 'incoming');

    const first = await book({ status: 'scheduled' });
    const second = await book({
      status: 'scheduled',
      vehicle_id: first.vehicle_id,
      carrier_org_id: rivalCarrier.user.org_id,
      confirm: true,
    });
    expect(
      await statuses([step(carrier, 'in_transit', first), step(rivalCarrier, 'in_transit', second)]),
    ).toEqual([200, 409]);

    const plan = await book();
    const edit = (user: Client): Call => [
      user,
      'PATCH',
      pathOf(plan),
      { notes: user.user.name, version: plan.version },
    ];
    expect(await statuses([edit(admin), edit(planner)])).toEqual([200, 409]);

    const { quote, rivalQuote } = await ordersOf(company).contest();
    const approve = ({ id }): Call => [admin, 'PATCH', `/quotes/${id}`, { status: 'approved' }];
    expect(await statuses([approve(quote), approve(rivalQuote)])).toEqual([200, 409]);

    const vin = nextVin();
    const imported = await admin.post('/imports', csvBody(`vin\n${vin}`));
    const commits = await statuses(times(2, [admin, 'POST', `/imports/${imported.id}/commit`]));
    expect(commits.at(-1)).toBeLessThan(500);
    expect(await admin.list(`/vehicles?q=${vin}`)).toHaveLength(1);

    const refreshes = await race(
      times(2, [admin, 'POST', '/auth/refresh', { refresh_token: admin.session!.refresh_token }]),
    );
    expect(refreshes[0]!.body.refresh_token).toBe(refreshes[1]!.body.refresh_token);
    admin.session = refreshes[0]!.body;
  }
  expect(await expectWhole(store)).toEqual([]);

  const workload = new Workload(company);
  const survivorsErrors = await workload.until(other, async () => {
    await workload.until(one, () => workload.writes(60).then(() => one.stop('SIGKILL')));
    await workload.writes(30);
  });
  expect(survivorsErrors).toEqual([]);
  await workload.expectNothingLostIn(store);
});
