import { randomUUID } from 'node:crypto';
import { AREAS } from '@yardline/domain/findings';
import sharp from 'sharp';
import type { Client } from './client';
import { hoursFromNow } from './transports';

export const picture = (width = 64, height = 48, background = '#88a') =>
  sharp({ create: { width, height, channels: 3, background } });

/** No photograph takes more bytes than this. */
export const noisyPicture = (width: number, height: number) =>
  sharp({
    create: {
      width,
      height,
      channels: 3,
      background: 'black',
      noise: { type: 'gaussian', mean: 128, sigma: 40 },
    },
  });

export const JPEG = await picture().jpeg().toBuffer();

export function photoForm(fields: Record<string, string> = {}, bytes: Buffer = JPEG) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

export const tryPhoto = (
  client: Client,
  vehicleId: string,
  fields?: Record<string, string>,
  bytes?: Buffer,
) => client.try('POST', `/vehicles/${vehicleId}/photos`, photoForm(fields, bytes));

export const addPhoto = (
  client: Client,
  vehicleId: string,
  fields?: Record<string, string>,
  bytes?: Buffer,
) => client.post(`/vehicles/${vehicleId}/photos`, photoForm(fields, bytes));

/** A rating for all five areas: OK, except those in `ratings`. */
export const rated = (ratings: Record<string, string> = {}) =>
  AREAS.map((area) => ({ area, rating: ratings[area] ?? 'ok' }));

export const inspectionOf = (vehicleId: string, fields: object = {}) => ({
  id: randomUUID(),
  vehicle_id: vehicleId,
  kind: 'receive',
  items: rated(),
  odometer_km: 1000,
  fuel_pct: 50,
  ...fields,
});

/** A scheduled pickup whose window is open now. */
export const pickupOf = (vehicleId: string, to_location_id: string, fields: object = {}) => ({
  vehicle_id: vehicleId,
  type: 'pickup',
  status: 'scheduled',
  from_address: 'Markt 1, Delft',
  to_location_id,
  window_start: hoursFromNow(-1),
  window_end: hoursFromNow(2),
  confirm: true,
  ...fields,
});
