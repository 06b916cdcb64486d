import fc from 'fast-check';
import pLimit from 'p-limit';
import { expect, test } from 'vitest';
import type { Outbox } from '../mobile/outbox/outbox';
import type { RecordAnswers } from '../mobile/outbox/records';
import { answersWith, FakeDisk } from '../mobile/outbox/testing/fake-phone';
import type { Client } from '../server/testing/client';
import { JPEG, rated } from '../server/testing/inspections';
import { pathOf, SIGNED, transportsOf, windowAt } from '../server/testing/transports';
import { useServer } from '../server/testing/use-server';
import { NETWORK_FAULTS, startNetwork } from './outbox/network';
import { Phone } from './outbox/phone';

// A driver loads a car, reports a problem and delivers it, all without a signal. The yard inspects it without one
// too. The four records and a planner's change then reach the server in every order, through network faults.

const SEED = 20270110;
const MOST_ROUNDS = 60;

const server = await useServer();
const company = await server.addCompany();
const { admin, planner, carrier, rivalCarrier, employee, north } = company;

const DRIVER_RECORDS = ['loading', 'problem', 'delivery'] as const;
const CHANGES = {
  reassignment: { carrier_org_id: rivalCarrier.user.org_id },
  cancellation: { status: 'cancelled' },
};
type Event = (typeof DRIVER_RECORDS)[number] | keyof typeof CHANGES | 'inspection';

/** Every way to put the extra events among the others, which keep their order. */
function ordersOf(events: Event[], extra: Event[]): Event[][] {
  const [next, ...rest] = extra;
  if (!next) return [events];
  return Array.from({ length: events.length + 1 }, (_, at) => events.toSpliced(at, 0, next)).flatMap(
    (order) => ordersOf(order, rest),
  );
}

const EXTRAS: Event[][] = [
  [],
  ['inspection'],
  ['reassignment'],
  ['cancellation'],
  ['reassignment', 'inspection'],
  ['cancellation', 'inspection'],
];
const orders = EXTRAS.flatMap((extra) => ordersOf([...DRIVER_RECORDS], extra));
const FAULTS = [...NETWORK_FAULTS, 'restart'] as const;
const faultLists = fc.sample(
  fc.array(fc.option(fc.constantFrom(...FAULTS), { nil: undefined, freq: 2 }), {
    minLength: 6,
    maxLength: 12,
  }),
  {
    seed: SEED,
    numRuns: orders.length,
    unbiased: true,
  },
);

/** The rules, apart from the server: an ended transport cannot be changed, and a lost job takes no step. */
function expectedAfter(order: Event[]) {
  let [status, isTheDrivers] = ['scheduled', true];
  const uncounted: Event[] = [];
  for (const event of order) {
    const isOpen = status === 'scheduled' || status === 'in_transit';
    if (event === 'reassignment' && isOpen) isTheDrivers = false;
    if (event === 'cancellation' && isOpen) status = 'cancelled';
    if (event === 'inspection' && isOpen) status = 'delivered';
    if (event !== 'loading' && event !== 'delivery') continue;
    if (!isTheDrivers || status === 'cancelled') uncounted.push(event);
    else if (isOpen) status = event === 'loading' ? 'in_transit' : 'delivered';
  }
  const byTransport = { in_transit: 'in_transport', delivered: 'in_stock' }[status] ?? 'incoming';
  return { status, uncounted, vehicleStatus: order.includes('inspection') ? 'in_stock' : byTransport };
}

const minutesAgo = (minutes: number) => new Date(Date.now() - minutes * 60_000).toISOString();
const dentOn = (panel: 'roof' | 'boot') =>
  ({ panel, kind: 'dent', size: 'small', id: crypto.randomUUID(), known: false }) as const;

function recordsOf({ id, number, carrier_org_id }): Record<string, RecordAnswers> {
  const step = { carrier_org_id, signature: SIGNED as any, items: rated({ exterior: 'damage' }) as any };
  const dent = dentOn('roof');
  return {
    loading: {
      ...{ type: 'step', number },
      body: {
        ...step,
        handover: 'loading',
        location_id: null,
        performed_at: minutesAgo(40),
        damages: [dent],
      },
    },
    problem: { type: 'problem', number, body: { kind: 'wont_start', performed_at: minutesAgo(30) } },
    delivery: {
      ...{ type: 'step', number },
      body: { handover: 'delivery', carrier_org_id, location_id: north.id, performed_at: minutesAgo(20) },
    },
    inspection: {
      type: 'inspection',
      body: {
        ...{ ...answersWith('damage'), kind: 'receive', transport_id: id, location_id: north.id },
        ...{ performed_at: minutesAgo(10), damages: [dentOn('boot')], repaired_damage_ids: [] },
      },
    },
  };
}

async function play(order: Event[], faults: (typeof faultLists)[number]) {
  const job = await transportsOf(company).book({ status: 'scheduled', ...windowAt(-1) });
  const records = recordsOf(job);
  const ids: Record<string, string> = {};
  const photoIds: string[] = [];
  const arrived: Event[] = [];
  let sending: Phone;

  // The phone sends its whole queue. The network lets through only the records whose turn has come.
  const network = await startNetwork(server.url, async (body) => {
    const isEarly = DRIVER_RECORDS.some(
      (name) => !arrived.includes(name) && body.includes(`"id":"${ids[name]}"`),
    );
    if (isEarly) return { fault: 'dropped request' };
    const fault = faults.shift();
    return fault === 'restart' ? { meanwhile: () => sending.kill() } : { fault };
  });

  async function phoneOf({ user }: Client, names: readonly Event[]) {
    const phone = new Phone(new FakeDisk(() => new Blob([new Uint8Array(JPEG)])), {
      server: server.url,
      network: network.url,
    });
    phone.isOnline = false;
    await phone.signInAs(user);
    for (const name of names) {
      const transport_id = name === 'inspection' ? null : job.id;
      await phone.use(async (outbox) => {
        const vehicle = { ...job.vehicle, id: job.vehicle_id };
        const draft = outbox.draft({ slot: name, title: name, href: '/', vehicle, transport_id });
        photoIds.push((await draft.addPhoto('camera.jpg')).id);
        ids[name] = await draft.queue(records[name]!);
      });
    }
    phone.isOnline = true;
    return phone;
  }

  async function sendUntil(phone: Phone, isDone: (outbox: Outbox) => boolean) {
    sending = phone;
    for (let round = 0, done = false; !done; round++) {
      expect(round).toBeLessThan(MOST_ROUNDS);
      await phone.use(async (outbox) => {
        await outbox.wake();
        done = isDone(outbox);
      });
    }
  }

  const driver = await phoneOf(carrier, DRIVER_RECORDS);
  const yard = await phoneOf(employee, order.includes('inspection') ? ['inspection'] : []);
  try {
    for (const event of order) {
      arrived.push(event);
      const isStored = ({ view }: Outbox) =>
        view.queue.every(({ id, record_progress }) => id !== ids[event] || record_progress.stored);
      if (event in CHANGES) await planner.try('PATCH', pathOf(job), CHANGES[event]);
      else await sendUntil(event === 'inspection' ? yard : driver, isStored);
    }
    for (const phone of [driver, yard]) await sendUntil(phone, ({ view }) => view.queue.length === 0);
  } finally {
    await network.close();
  }

  const { status, uncounted, vehicleStatus } = expectedAfter(order);
  expect(network.refusals).toEqual([]);
  expect((await admin.get(pathOf(job))).status).toBe(status);
  expect((await admin.get(`/vehicles/${job.vehicle_id}`)).status).toBe(vehicleStatus);

  const { handovers, problems } = await admin.get(pathOf(job, 'handovers'));
  const whole = { photo_ids: [expect.any(String)], missing_photo_ids: [] };
  const standingOf = (name: Event) => (uncounted.includes(name) ? 'void' : 'counts');
  expect(handovers.filter(({ has_evidence }) => has_evidence)).toMatchObject([
    { ...whole, id: ids.loading, standing: standingOf('loading'), signature: SIGNED },
    { ...whole, id: ids.delivery, standing: standingOf('delivery') },
  ]);
  expect(problems.filter(({ kind }) => kind !== 'handover')).toMatchObject([{ id: ids.problem }]);
  expect(problems.filter(({ kind }) => kind === 'handover')).toHaveLength(uncounted.length);
  const inspections = await admin.list(`/inspections?vehicle_id=${job.vehicle_id}`);
  expect(inspections).toMatchObject(ids.inspection ? [{ ...whole, id: ids.inspection }] : []);
  const photos = await admin.list(`/vehicles/${job.vehicle_id}/photos`);
  expect(photos.map(({ id }) => id).sort()).toEqual(photoIds.sort());
  const { damages } = await admin.get(`/vehicles/${job.vehicle_id}/condition`);
  expect(damages.map(({ panel }) => panel)).toEqual([
    ...(uncounted.includes('loading') ? [] : ['roof']),
    ...(ids.inspection ? ['boot'] : []),
  ]);

  await driver.use(async (outbox) => {
    expect(outbox.view.remarks.map(({ title }) => title).sort()).toEqual(uncounted.sort());
    for (const { id } of outbox.view.remarks) await outbox.dismiss(id);
  });
  for (const { disk } of [driver, yard]) expect(disk.texts.size + disk.photos.size).toBe(0);
}

test(`a driver's evidence is stored once, with the right status, in each of ${orders.length} orders`, async () => {
  const failures: string[] = [];
  await pLimit(6).map(orders, (order, index) =>
    play(order, [...faultLists[index]!]).catch((error) =>
      failures.push(`${order.join(', ')}: ${error.stack}`),
    ),
  );
  expect(failures.slice(0, 3)).toEqual([]);
});
