import type { InspectionInput } from '@yardline/domain/inspection';
import * as z from 'zod';

/** Phones keep entries across updates: a release that changes their shape must still read this one. */
export const FORMAT = 1;

const draftPhotoSchema = z.object({
  id: z.string(),
  taken_at: z.string(),
  /** The form's own key for what the photo shows, such as one damage. */
  tag: z.string().nullable(),
});
export type DraftPhoto = z.infer<typeof draftPhotoSchema>;

/** How far one request has come. */
const progressSchema = z.object({
  stored: z.boolean(),
  attempts: z.number(),
  refusals: z.number(),
  reason: z.string().nullable(),
});
export type Progress = z.infer<typeof progressSchema>;

const entryFields = z.object({
  format: z.literal(FORMAT),
  /** An inspection keeps this id on the server. */
  id: z.string(),
  author: z.object({ id: z.string(), name: z.string(), org_id: z.string() }),
  vehicle: z.object({ id: z.string(), plate: z.string().nullable(), vin: z.string() }),
  title: z.string(),
  /** Set when the photos are a transport's proof. */
  transport_id: z.string().nullable(),
});

const draftSchema = entryFields.extend({
  stage: z.literal('draft'),
  slot: z.string(),
  href: z.string(),
  form: z.unknown(),
  photos: z.array(draftPhotoSchema),
  changed_at: z.string(),
});
export type Draft = z.infer<typeof draftSchema>;

const queueItemSchema = entryFields.extend({
  stage: z.literal('queued'),
  // It was validated when it was queued. After that only the server validates it.
  inspection: z.custom<InspectionInput>((body) => typeof body === 'object').nullable(),
  inspection_progress: progressSchema,
  photos: z.array(draftPhotoSchema.extend({ progress: progressSchema })),
  queued_at: z.string(),
  /** The admin who chose to send it for its author. */
  adopted_by: z.string().nullable(),
});
export type QueueItem = z.infer<typeof queueItemSchema>;

/** A draft becomes a queue item under the same key, so a crash leaves one or the other, never both. */
const entrySchema = z.discriminatedUnion('stage', [draftSchema, queueItemSchema]);
export type Entry = z.infer<typeof entrySchema>;

/** Null for text that this release cannot read. It stays in storage, and so do its photos. */
export function parseEntry(text: string): Entry | null {
  try {
    return entrySchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
