import type { InspectionInput } from '@yardline/domain/inspection';
import type {
  HandoverInput,
  LeaveBehindInput,
  TransportProblemInput,
} from '@yardline/domain/transport-input';
import * as z from 'zod';
import { upgradeEntry } from './upgrade';

/** Phones keep entries across updates: a release that changes their shape adds a step to `upgradeEntry`. */
export const FORMAT = 2;

/** What an item sends besides its photos. `number` is the transport's, for messages. */
export type QueuedRecord =
  | { type: 'inspection'; body: InspectionInput }
  | { type: 'step'; number: string; body: HandoverInput }
  | { type: 'problem'; number: string; body: TransportProblemInput }
  | { type: 'left_behind'; number: string; body: LeaveBehindInput };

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
  /** Its record keeps this id on the server. */
  id: z.string(),
  author: z.object({ id: z.string(), name: z.string(), org_id: z.string() }),
  vehicle: z.object({ id: z.string(), plate: z.string().nullable(), vin: z.string() }),
  title: z.string(),
  /** Set for all but an inspection. */
  transport_id: z.string().nullable(),
  photos: z.array(draftPhotoSchema),
  /** The title of the cars that it is handed over with. Their drafts share an `href`. */
  round: z.string().optional(),
});

const formFields = z.object({ slot: z.string(), href: z.string(), form: z.unknown() });

const draftSchema = entryFields.extend({
  ...formFields.shape,
  stage: z.literal('draft'),
  changed_at: z.string(),
  /** When it happened, if it was queued and then reopened. */
  performed_at: z.string().nullable(),
});
export type Draft = z.infer<typeof draftSchema>;

const queueItemSchema = entryFields.extend({
  stage: z.literal('queued'),
  // It was validated when it was queued. After that only the server validates it.
  // Release 0.1 queued a proof's photos without their record.
  record: z.custom<QueuedRecord>((record) => typeof record === 'object').nullable(),
  record_progress: progressSchema,
  photos: z.array(draftPhotoSchema.extend({ progress: progressSchema })),
  queued_at: z.string(),
  /** The admin who chose to send it for its author. */
  adopted_by: z.string().nullable(),
  /** Its form, to reopen it. Null from the first request on, since the server may then have it. */
  draft: formFields.nullable(),
  /** Why the server stored the record and took no step. */
  remark: z.string().nullable(),
  /** Records that share it leave in one request, so that people hear of them once. */
  batch_id: z.string().optional(),
});
export type QueueItem = z.infer<typeof queueItemSchema>;

/** A round's own draft, from its save until each car's draft has become its item. It makes many writes count as one. */
const savedRoundSchema = entryFields.extend({
  stage: z.literal('saved_round'),
  items: z.array(queueItemSchema),
});
export type SavedRound = z.infer<typeof savedRoundSchema>;

/** What is left of an item that was stored and took no step, until its sender has read why. */
const remarkSchema = entryFields.extend({
  stage: z.literal('remark'),
  remark: z.string(),
  sender_id: z.string(),
});
export type Remark = z.infer<typeof remarkSchema>;

/** An entry keeps its key from stage to stage, so a crash leaves it in one of them, never in two. */
const entrySchema = z.discriminatedUnion('stage', [
  draftSchema,
  savedRoundSchema,
  queueItemSchema,
  remarkSchema,
]);
export type Entry = z.infer<typeof entrySchema>;

/** Null for text that this release cannot read. It stays in storage, and so do its photos. */
export function parseEntry(text: string): Entry | null {
  try {
    return entrySchema.parse(upgradeEntry(JSON.parse(text)));
  } catch {
    return null;
  }
}
