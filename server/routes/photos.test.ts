import { createHash, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';
import { clearOrphans } from '../media/orphans';
import {
  addPhoto,
  inspectionOf,
  JPEG,
  noisyPicture,
  photoForm,
  picture,
  rated,
  tryPhoto,
} from '../testing/inspections';
import { useServer } from '../testing/use-server';

const server = await useServer();
const company = await server.addCompany();
const { admin, planner, employee, southEmployee, carrier, rivalCarrier, customer, north, addVehicle } =
  company;
const stranger = await server.addOwner();

async function fileCount() {
  const files = [];
  for await (const file of server.media.list()) files.push(file);
  return files.length;
}

describe('a photo', () => {
  it('is stored upright and without its position, with a thumbnail and the hash of what is served', async () => {
    const car = await addVehicle();
    const sideways = await picture(1200, 1800)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 22/1 0/1' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    expect((await sharp(sideways).metadata()).exif).toBeDefined();
    const { id } = await addPhoto(employee, car.id, {}, sideways);

    const full = await employee.try('GET', `/photos/${id}`);
    const stored = await sharp(full.body).metadata();
    expect(stored).toMatchObject({ format: 'jpeg', width: 1800, height: 1200 });
    expect(stored.exif).toBeUndefined();
    expect(full.headers.get('cache-control')).toMatch(/private.*immutable/);
    const thumbnail = await sharp(await employee.get(`/photos/${id}/thumbnail`)).metadata();
    expect(thumbnail).toMatchObject({ width: 480, height: 320 });
    const sha256 = createHash('sha256').update(full.body).digest('hex');
    expect(await employee.list(`/vehicles/${car.id}/photos`)).toMatchObject([
      { id, sha256, upload_state: 'uploaded' },
    ]);
  });

  it.each([{}, { progressive: true }])(
    'from the app keeps its pixels, and loses all else (%o)',
    async (coding) => {
      const tagged = await noisyPicture(1600, 1200)
        .withExif({
          IFD0: { ImageDescription: 'SECRET' },
          IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 22/1 0/1' },
        })
        .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">SECRET</x:xmpmeta>')
        .withIccProfile('p3')
        .jpeg({ quality: 80, ...coding })
        .toBuffer();
      const comment = Buffer.from('\xff\xfe\x00\x08SECRET', 'latin1');
      const caption = Buffer.from('\xff\xed\x00\x1bAdobe_Photoshop2.5:SECRET', 'latin1');
      // Phones put a second picture or a film behind the first, with a position of its own.
      const sent = Buffer.concat([tagged.subarray(0, -2), comment, caption, tagged.subarray(-2), tagged]);
      const { id } = await addPhoto(employee, (await addVehicle()).id, {}, sent);

      const stored: Buffer = await employee.get(`/photos/${id}`);
      expect(stored.length).toBeLessThan(tagged.length);
      expect([stored.includes('SECRET'), stored.includes('Exif')]).toEqual([false, false]);
      const [before, after] = await Promise.all([tagged, stored].map((jpeg) => sharp(jpeg).raw().toBuffer()));
      expect(after!.equals(before!)).toBe(true);
    },
  );

  it.each([80, 55])('that has to be turned is no larger than it came, at quality %i', async (quality) => {
    const sent = await noisyPicture(900, 600).withMetadata({ orientation: 8 }).jpeg({ quality }).toBuffer();
    const { id } = await addPhoto(employee, (await addVehicle()).id, {}, sent);
    const stored: Buffer = await employee.get(`/photos/${id}`);
    expect(await sharp(stored).metadata()).toMatchObject({ width: 600, height: 900 });
    expect(stored.length).toBeLessThanOrEqual(sent.length);
  });

  it('sent ten times at once is stored once, and another under its id is refused', async () => {
    const car = await addVehicle();
    const fields = { id: randomUUID(), inspection_id: randomUUID() };
    const before = await fileCount();
    const answers = await Promise.all(Array.from({ length: 10 }, () => tryPhoto(employee, car.id, fields)));
    expect(answers.map(({ status }) => status).sort()).toEqual([...Array(9).fill(200), 201]);
    expect(new Set(answers.map(({ body }) => body.storage_key)).size).toBe(1);
    expect((await tryPhoto(admin, car.id, fields)).status).toBe(200);

    expect((await tryPhoto(employee, car.id, fields, await picture(9, 9).png().toBuffer())).status).toBe(409);
    const theirs = await stranger.post('/vehicles', { vin: car.vin });
    expect((await tryPhoto(stranger, theirs.id, fields)).status).toBe(409);
    expect(await fileCount()).toBe(before + 2);
  });

  it('keeps fields that follow the file', async () => {
    const [car, form, id] = [await addVehicle(), photoForm(), randomUUID()];
    form.append('id', id);
    expect(await employee.post(`/vehicles/${car.id}/photos`, form)).toMatchObject({ id });
  });

  it('becomes the cover, unless it is a close-up of damage and there is another', async () => {
    const car = await addVehicle();
    const closeUp = await addPhoto(employee, car.id);
    const cover = async () => (await admin.get(`/vehicles/${car.id}`)).cover_photo_id;
    expect(await cover()).toBe(closeUp.id);
    const overview = randomUUID();
    const damages = [{ panel: 'roof', kind: 'dent', size: 'small', photo_ids: [closeUp.id] }];
    await employee.post(
      '/inspections',
      inspectionOf(car.id, { items: rated({ exterior: 'damage' }), damages, photo_ids: [overview] }),
    );
    await addPhoto(employee, car.id, { id: overview });
    expect(await cover()).toBe(overview);
  });
});

describe('a refused upload', async () => {
  const car = await addVehicle();
  const noise = await noisyPicture(400, 400).jpeg().toBuffer();
  const vast = Buffer.from(JPEG);
  const frame = vast.indexOf(Buffer.from([0xff, 0xc0]));
  vast.writeUInt16BE(8001, frame + 5);
  vast.writeUInt16BE(8001, frame + 7);

  it.each([
    ['text', Buffer.from('no image'), 422, 'not a JPEG'],
    ['an empty file', Buffer.alloc(0), 422, 'not a JPEG'],
    [
      'an SVG',
      Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      422,
      'not a JPEG',
    ],
    ['half a JPEG', noise.subarray(0, noise.length / 2), 422, 'cut short'],
    ['too many pixels', vast, 413, '64 megapixels'],
    ['a byte too many', Buffer.alloc(25 * 1024 * 1024 + 1), 413, '25 MB'],
    ['far too many bytes', Buffer.alloc(30 * 1024 * 1024), 413, '25 MB'],
  ])('of %s says why and stores nothing', async (_name, bytes, status, cause) => {
    const before = await fileCount();
    const answer = await tryPhoto(employee, car.id, {}, bytes);
    expect([answer.status, answer.body.message]).toEqual([status, expect.stringContaining(cause)]);
    expect(await fileCount()).toBe(before);
  });

  it('names a bad field, a missing file and a broken body', async () => {
    const send = (body, headers?) => employee.try('POST', `/vehicles/${car.id}/photos`, body, headers);
    expect((await send(photoForm({ taken_at: 'noon' }))).body.fields).toHaveProperty('taken_at');
    const fieldsOnly = photoForm({ id: randomUUID() });
    fieldsOnly.delete('file');
    expect((await send(fieldsOnly)).body.fields).toHaveProperty('file');
    const two = photoForm();
    two.append('file', new Blob([new Uint8Array(JPEG)]), 'second.jpg');
    expect((await send(two)).body.message).toBe('Send one photo a request');
    expect((await send({ file: 'x' })).status).toBe(415);
    const cut = new Blob(['--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nabc']);
    expect((await send(cut, { 'content-type': 'multipart/form-data; boundary=b' })).status).toBe(400);
    expect((await send(cut, { 'content-type': 'multipart/form-data' })).status).toBe(400);
  });

  it('is the 31st of an inspection', async () => {
    const inspection_id = randomUUID();
    const answers = await Promise.all(
      Array.from({ length: 31 }, () => tryPhoto(employee, car.id, { inspection_id })),
    );
    const refused = answers.filter(({ status }) => status !== 201);
    expect(refused).toMatchObject([{ status: 422, body: { message: expect.stringContaining('30 photos') } }]);
  });

  it('on a full disk leaves an orphan that is cleared later, and nothing else is', async () => {
    const kept = await addPhoto(employee, car.id);
    await server.media.write('ab/from-another-database.jpg', JPEG);
    const before = await fileCount();
    const write = server.media.write;
    vi.spyOn(server.media, 'write')
      .mockImplementationOnce(write)
      .mockRejectedValueOnce(Object.assign(new Error('no space'), { code: 'ENOSPC' }));
    expect((await tryPhoto(employee, car.id)).status).toBe(507);

    await clearOrphans(server.database, server.media);
    expect(await fileCount()).toBe(before + 1);
    await server.sql("update photo_upload set created_at = created_at - interval '1 hour'");
    await clearOrphans(server.database, server.media);
    expect(await fileCount()).toBe(before);
    expect((await employee.try('GET', `/photos/${kept.id}`)).status).toBe(200);
  });
});

describe('who sees photos', () => {
  const statusFor = async (user, id) => [
    (await user.try('GET', `/photos/${id}`)).status,
    (await user.try('GET', `/photos/${id}/thumbnail`)).status,
    (await server.sqlAs(user, `select id from photo where id = '${id}'`)).length,
  ];
  const [SEEN, HIDDEN] = [
    [200, 200, 1],
    [404, 404, 0],
  ];

  it("keeps a vehicle's photos to staff and its own yard", async () => {
    const car = await addVehicle();
    const { id } = await addPhoto(employee, car.id);
    for (const user of [admin, planner, employee]) expect(await statusFor(user, id)).toEqual(SEEN);
    for (const user of [southEmployee, carrier, customer, stranger]) {
      expect(await statusFor(user, id)).toEqual(HIDDEN);
      expect((await user.try('GET', `/vehicles/${car.id}/photos`)).status).toBe(404);
      expect((await tryPhoto(user, car.id)).status).toBe(404);
    }
    expect((await server.anonymous.try('GET', `/photos/${id}`)).status).toBe(401);
  });

  it("keeps a proof's photos from the next carrier, and lets the last one finish uploading", async () => {
    const car = await addVehicle();
    const ofVehicle = await addPhoto(employee, car.id);
    const job = await planner.post('/transports', {
      vehicle_id: car.id,
      type: 'delivery',
      from_location_id: north.id,
      to_address: 'Markt 1, Delft',
      window_start: '2030-01-01T08:00:00Z',
      window_end: '2030-01-01T12:00:00Z',
      carrier_org_id: carrier.user.org_id,
      status: 'scheduled',
    });
    const transport_id = job.id;
    const [sent, late] = [await addPhoto(carrier, car.id, { transport_id }), randomUUID()];
    const byYard = await addPhoto(employee, car.id, { transport_id });
    await carrier.patch(`/transports/${job.id}`, {
      status: 'in_transit',
      proof: { photo_ids: [sent.id, late, byYard.id] },
    });
    for (const user of [carrier, planner, employee]) expect(await statusFor(user, sent.id)).toEqual(SEEN);
    expect(await statusFor(carrier, byYard.id)).toEqual(SEEN);
    expect(await statusFor(carrier, ofVehicle.id)).toEqual(HIDDEN);

    await planner.patch(`/transports/${job.id}`, { carrier_org_id: rivalCarrier.user.org_id });
    await rivalCarrier.patch(`/transports/${job.id}`, {
      status: 'delivered',
      proof: { photo_ids: [sent.id] },
    });
    for (const user of [carrier, rivalCarrier, southEmployee])
      expect(await statusFor(user, sent.id)).toEqual(HIDDEN);
    expect((await tryPhoto(carrier, car.id, { transport_id, id: late })).status).toBe(201);
    expect((await admin.get(`/vehicles/${car.id}`)).cover_photo_id).toBe(ofVehicle.id);
  });
});
