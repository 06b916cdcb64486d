import { randomUUID } from 'node:crypto';
import type { Company } from '../../server/testing/company';
import { inspectionOf } from '../../server/testing/inspections';
import { transportsOf } from '../../server/testing/transports';
// Phones hold entries like these when they update. Never edit them: add a newer file beside this one.
import fixture from '../fixtures/phone-queue-0.1.json' with { type: 'json' };

/** The fixture, as the company's employee left it. Only its ids change, so that tests can share a server. */
const fixtureOf = (company: Company): typeof fixture =>
  JSON.parse(
    JSON.stringify(fixture)
      .replaceAll(fixture.ids.author, company.employee.user.id)
      .replaceAll(fixture.ids.organisation, company.orgId)
      .replaceAll(fixture.signed_drafts.ids.yard, company.north.id)
      .replaceAll('00000000-0000', randomUUID().slice(0, 13)),
  );

const textsOf = (storage: object) =>
  Object.entries(storage).map(([key, entry]) => [key, JSON.stringify(entry)] as const);

/** Release 0.1's queue: a failed Receive, a Return with two photos, a proof's photo and a draft with one. */
export async function storedQueueOf(company: Company) {
  const { ids, storage, photo_files } = fixtureOf(company);
  await company.addVehicle({ id: ids.vehicle, plate: 'GH905L' });
  await transportsOf(company).book({ id: ids.transport, vehicle_id: ids.vehicle });
  return { vehicleId: ids.vehicle, texts: textsOf(storage), photoIds: photo_files };
}

/**
 * Two drafts that release 0.1's forms stored, signed and with photos: a Return that completes a pickup, and
 * a proof of loading. The server gets the records that they are about.
 */
export async function storedDraftsOf(company: Company) {
  const { ids, storage, photo_files } = fixtureOf(company).signed_drafts;
  const { book } = transportsOf(company);
  await company.addVehicle({ id: ids.returned_vehicle, plate: 'KX482P', vin: 'WVWZZZ1K049217863' });
  const damages = [
    { panel: 'bonnet', kind: 'scratch', size: 'small' },
    { panel: 'boot', kind: 'dent', size: 'medium' },
  ];
  await company.admin.post(
    '/inspections',
    inspectionOf(ids.returned_vehicle, { id: ids.last_inspection, damages }),
  );
  await book({ id: ids.pickup, vehicle_id: ids.returned_vehicle, status: 'in_transit' });
  await company.addVehicle({ id: ids.loaded_vehicle, plate: 'RT771B' });
  await book({ id: ids.transport, vehicle_id: ids.loaded_vehicle, status: 'scheduled' });
  return { ids, entries: Object.values<any>(storage), texts: textsOf(storage), photoIds: photo_files };
}
