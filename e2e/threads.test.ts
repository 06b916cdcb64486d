import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { extractText } from 'unpdf';
import { expect, test } from 'vitest';
import { nextVin } from '../server/testing/company';
import { csvBody } from '../server/testing/imports';
import { addPhoto, inspectionOf } from '../server/testing/inspections';
import { emptyStore, serve } from './processes/yardline';

test('the built server makes reports and previews on its threads, refuses there, and still stops', async () => {
  const store = await emptyStore();
  const server = await serve(store);
  const admin = await server.firstAdmin();
  const car = await admin.post('/vehicles', { vin: nextVin() });
  const [kept, lost] = [await addPhoto(admin, car.id), await addPhoto(admin, car.id)];
  const { id } = await admin.post('/inspections', inspectionOf(car.id, { photo_ids: [kept.id, lost.id] }));
  const lostFile = join(store.DATA_DIR, 'media', lost.storage_key);

  writeFileSync(lostFile, 'no longer a photo');
  expect((await admin.try('GET', `/inspections/${id}/report`)).status).toBe(500);
  rmSync(lostFile);

  // More at once than there are threads.
  const [refused, previewed, ...reports] = await Promise.all([
    admin.try('POST', '/imports?columns=A:vin,C:plate', csvBody(`vin\n${nextVin()}`)),
    admin.post('/imports?columns=A:vin,B:plate', csvBody(`vin,tag\n${nextVin()},ab12`)),
    ...[1, 2, 3, 4].map(() => admin.get(`/inspections/${id}/report`)),
  ]);
  expect(refused).toMatchObject({ status: 422, body: { fields: { columns: 'The file has no column C' } } });
  expect(previewed.first_rows).toMatchObject([{ plate: 'AB12' }]);
  for (const pdf of reports) {
    expect(pdf.includes('/Subtype /Image')).toBe(true);
    const { text } = await extractText(new Uint8Array(pdf), { mergePages: true });
    expect([text.includes(car.vin), text.match(/photo is missing/g)?.length]).toEqual([true, 1]);
  }
  expect(await server.stop()).toMatchObject({ code: 0 });
});
