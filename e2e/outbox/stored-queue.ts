import { randomUUID } from 'node:crypto';
import type { Company } from '../../server/testing/company';
import { transportsOf } from '../../server/testing/transports';
// Phones hold queues like this one when they update. Never edit it: add a newer one beside it.
import fixture from '../fixtures/phone-queue-0.1.json' with { type: 'json' };

/**
 * Release 0.1's stored queue, as the company's employee left it: a failed Receive, a Return with two photos,
 * a proof's photo and a draft with one. Only its ids are changed, so that tests can share a server.
 */
export async function storedQueueOf(company: Company) {
  const { ids, storage, photo_files }: typeof fixture = JSON.parse(
    JSON.stringify(fixture)
      .replaceAll(fixture.ids.author, company.employee.user.id)
      .replaceAll(fixture.ids.organisation, company.orgId)
      .replaceAll('00000000-0000', randomUUID().slice(0, 13)),
  );
  await company.addVehicle({ id: ids.vehicle, plate: 'GH905L' });
  await transportsOf(company).book({ id: ids.transport, vehicle_id: ids.vehicle });
  const texts = Object.entries(storage).map(([key, entry]) => [key, JSON.stringify(entry)] as const);
  return { vehicleId: ids.vehicle, texts, photoIds: photo_files };
}
