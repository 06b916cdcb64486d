import * as z from 'zod';
import { idField, instantField, instantSchema, pageQuery } from './fields';
import { LIMITS } from './limits';

export const TOO_MANY_PHOTOS = `An inspection or a proof holds at most ${LIMITS.photosPerRecord} photos`;

export const photoIdsField = z
  .array(idField)
  .max(LIMITS.photosPerRecord, TOO_MANY_PHOTOS)
  .overwrite((ids) => [...new Set(ids)]);

/** The multipart fields of `POST /vehicles/:id/photos`. They come before the part named `file`. */
export const photoInput = z
  .object({ id: idField, inspection_id: idField, transport_id: idField, taken_at: instantField })
  .partial()
  .refine((photo) => !(photo.inspection_id && photo.transport_id), {
    path: ['transport_id'],
    error: 'A photo belongs to an inspection or to a transport, not to both',
  });
export type PhotoInput = z.output<typeof photoInput>;

export const photoReceiptSchema = z.object({ id: z.string(), storage_key: z.string() });
export type PhotoReceipt = z.infer<typeof photoReceiptSchema>;

export const photoSchema = photoReceiptSchema.extend({
  vehicle_id: z.string(),
  inspection_id: z.string().nullable(),
  transport_id: z.string().nullable(),
  /** A photo is `queued` or `failed` only on the phone. */
  upload_state: z.literal('uploaded'),
  width: z.number(),
  height: z.number(),
  /** Of the bytes that `GET /photos/:id` answers. */
  sha256: z.string(),
  taken_at: instantSchema,
  created_at: instantSchema,
});
export type Photo = z.infer<typeof photoSchema>;

export const photoQuery = pageQuery.extend({
  inspection_id: idField.optional(),
  transport_id: idField.optional(),
});
export type PhotoQuery = z.output<typeof photoQuery>;
