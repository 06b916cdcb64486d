import { expect, test } from 'vitest';
import { hasFailed } from '../mobile/outbox/steps';
import { FakeDisk } from '../mobile/outbox/testing/fake-phone';
import { JPEG } from '../server/testing/inspections';
import { transportsOf } from '../server/testing/transports';
import { useServer } from '../server/testing/use-server';
// Phones hold queues like this one when they update. Never edit it: add a newer one beside it.
import fixture from './fixtures/phone-queue-0.1.json' with { type: 'json' };
import { Phone } from './outbox/phone';

const server = await useServer();

test("release 0.1's phone queue opens, and all of it reaches the server", async () => {
  const company = await server.addCompany();
  const { admin, employee } = company;
  const { ids } = fixture;
  await company.addVehicle({ id: ids.vehicle });
  await transportsOf(company).book({ id: ids.transport, vehicle_id: ids.vehicle });

  const disk = new FakeDisk(() => new Blob([new Uint8Array(JPEG)]));
  for (const id of fixture.photo_files) await disk.files.keep(id, id);
  for (const [key, entry] of Object.entries(fixture.storage)) {
    // The server chooses the ids of users and organisations.
    const text = JSON.stringify(entry);
    disk.texts.set(
      key,
      text.replaceAll(ids.author, employee.user.id).replaceAll(ids.organisation, company.orgId),
    );
  }

  const phone = new Phone(disk, { server: server.url, network: server.url });
  await phone.signInAs(employee.user);
  await phone.use(async (outbox) => {
    expect(outbox.view.queue.map(hasFailed)).toEqual([true]);
    await outbox.retry(outbox.view.queue[0]!.id);
  });

  expect(phone.outbox.view).toMatchObject({ queue: [], drafts: [{ form: { fuel_pct: 75 }, photos: [{}] }] });
  expect(disk.photos.size).toBe(1);
  expect(await admin.list(`/inspections?vehicle_id=${ids.vehicle}`)).toMatchObject([
    { kind: 'return', damages: [{ panel: 'bonnet' }], signature: { name: 'Driver' }, missing_photo_ids: [] },
    { kind: 'receive', odometer_km: 41000 },
  ]);
  expect(await admin.list(`/vehicles/${ids.vehicle}/photos`)).toHaveLength(3);
});
