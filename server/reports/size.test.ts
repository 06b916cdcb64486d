import { randomUUID } from 'node:crypto';
import { LIMITS } from '@yardline/domain/limits';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { addPhoto, inspectionOf, noisyPicture, rated } from '../testing/inspections';
import { pathOf, transportsOf, tripPath } from '../testing/transports';
import { useServer } from '../testing/use-server';

const server = await useServer();
const company = await server.addCompany();
const { admin, carrier, addVehicle } = company;
const noise = await noisyPicture(1200, 768).jpeg().toBuffer();
let made = 0;
const anotherJpeg = () => sharp(noise).extract({ left: made++, top: 0, width: 1024, height: 768 }).toBuffer();

async function photosFor(user, vehicleId: string, count: number, fields?) {
  const photos = Array.from({ length: count }, async () =>
    addPhoto(user, vehicleId, fields, await anotherJpeg()),
  );
  return (await Promise.all(photos)).map(({ id }) => id);
}

const picturesIn = (pdf: Buffer) =>
  [...pdf.toString('latin1').matchAll(/\/Subtype \/Image[^]*?\/Width (\d+)/g)].map(([, width]) =>
    Number(width),
  );

it('a report with 30 new and 30 earlier photos can be mailed, and holds each once', async () => {
  const car = await addVehicle();
  await admin.post('/inspections', inspectionOf(car.id, { photo_ids: await photosFor(admin, car.id, 30) }));
  const photo_ids = await photosFor(admin, car.id, 30);
  const damages = [{ panel: 'roof', kind: 'dent', size: 'small', photo_ids: [photo_ids[0]] }];
  const findings = { kind: 'return', items: rated({ exterior: 'damage' }), damages, photo_ids };
  const { id } = await admin.post('/inspections', inspectionOf(car.id, findings));

  const pdf = await admin.get(`/inspections/${id}/report`);
  expect(pdf.length).toBeLessThanOrEqual(LIMITS.reportBytes);
  expect(picturesIn(pdf)).toHaveLength(60);
  expect(Math.min(...picturesIn(pdf))).toBeGreaterThan(600);
});

it('so can a trip note of 8 cars with 8 photos each', async () => {
  const trip = await transportsOf(company).bookTrip(8);
  for (const { id: transport_id, vehicle_id } of trip.transports) {
    const photo_ids = await photosFor(carrier, vehicle_id, 8, { transport_id });
    await carrier.post(pathOf({ id: transport_id }, 'proofs'), {
      id: randomUUID(),
      handover: 'loading',
      photo_ids,
    });
  }
  const pdf = await admin.get(tripPath(trip, 'report'));
  expect(pdf.length).toBeLessThanOrEqual(LIMITS.reportBytes);
  expect(picturesIn(pdf)).toHaveLength(64);
});
