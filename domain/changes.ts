import * as z from 'zod';
import { notificationPageSchema } from './notification';

/** A cursor that the server cannot use is not an error: it leads to a full answer. */
export const sinceQuery = z.object({ since: z.string().optional() });

/** `GET /changes`: what has happened since a cursor, as far as it concerns the caller. */
export const changesSchema = z.object({
  cursor: z.string(),
  /** Something that the caller may read has changed. */
  changed: z.boolean(),
  /** A user, location, organisation or connection is among that. */
  directory_changed: z.boolean(),
  /** Records that the caller could read and no longer can. */
  lost_ids: z.array(z.string()),
  /** Photos may be among what was lost. */
  lost_photos: z.boolean(),
  /**
   * Set when anything may have changed or been lost. `rights`: the caller has another role, has lost a yard or an
   * owner, or has lost too many records to list. `cursor`: it is missing or too old, or from before a new yard or owner,
   * or before a restart or a restore of the database.
   */
  reset: z.enum(['rights', 'cursor']).nullable(),
  /** The ten newest unread notifications, or null when they are as before. */
  notifications: notificationPageSchema.nullable(),
});
export type Changes = z.infer<typeof changesSchema>;
