import { expect, test } from 'vitest';
import { hasFailed } from '../mobile/outbox/steps';
import { FakeDisk } from '../mobile/outbox/testing/fake-phone';
import { inspectionOf, JPEG } from '../server/testing/inspections';
import { useServer } from '../server/testing/use-server';
import { Phone } from './outbox/phone';
import { storedQueueOf } from './outbox/stored-queue';

const server = await useServer();

test("release 0.1's phone queue opens, and all of it reaches the server", async () => {
  const company = await server.addCompany();
  const { admin, employee } = company;
  const { vehicleId, texts, photoIds } = await storedQueueOf(company);
  const disk = new FakeDisk(() => new Blob([new Uint8Array(JPEG)]));
  for (const id of photoIds) await disk.files.keep(id, id);
  for (const [key, text] of texts) disk.texts.set(key, text);

  const phone = new Phone(disk, { server: server.url, network: server.url });
  await phone.signInAs(employee.user);
  await phone.use(async (outbox) => {
    expect(outbox.view.queue.map(hasFailed)).toEqual([true]);
    await outbox.retry(outbox.view.queue[0]!.id);
  });

  expect(phone.outbox.view).toMatchObject({ queue: [], drafts: [{ form: { fuel_pct: 75 }, photos: [{}] }] });
  expect(disk.photos.size).toBe(1);
  expect(await admin.list(`/inspections?vehicle_id=${vehicleId}`)).toMatchObject([
    { kind: 'return', damages: [{ panel: 'bonnet' }], signature: { name: 'Driver' }, missing_photo_ids: [] },
    { kind: 'receive', odometer_km: 41000 },
  ]);
  expect(await admin.list(`/vehicles/${vehicleId}/photos`)).toHaveLength(3);
});

test("a phone with release 0.1's yard lists known damage without ids, and repairs by a complete list", async () => {
  const { admin, addVehicle } = await server.addCompany();
  const { id } = await addVehicle();
  const [scratch, dent] = [
    { panel: 'bonnet', kind: 'scratch', size: 'small' },
    { panel: 'boot', kind: 'dent', size: 'medium' },
  ];
  const inspect = async (fields: object) => {
    await admin.post('/inspections', inspectionOf(id, fields));
    return (await admin.get(`/vehicles/${id}/condition`)).damages;
  };
  const found = await inspect({ damages: [scratch, dent] });
  const known = { ...scratch, known: true };

  expect(await inspect({ damages: [known], repaired_damage_ids: [] })).toEqual(found);
  expect(await inspect({ damages: [known] })).toEqual([found[0]]);
});
