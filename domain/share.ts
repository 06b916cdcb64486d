import * as z from 'zod';
import { idField, instantSchema, pageQuery } from './fields';

const SHAREABLE_TYPES = ['order', 'quote', 'invoice'] as const;
export type ShareableType = (typeof SHAREABLE_TYPES)[number];

const SHARE_BLOCKS = ['connection_revoked', 'customer_changed'] as const;

export const shareSchema = z.object({
  id: z.string(),
  target_type: z.enum(SHAREABLE_TYPES),
  target_id: z.string(),
  /** Whom it is shared with. */
  org_id: z.string(),
  org_name: z.string(),
  shared_by: z.string(),
  /** Why the organisation cannot read the record now. Null for a share that works. */
  blocked_by: z.enum(SHARE_BLOCKS).nullable(),
  created_at: instantSchema,
});
export type Share = z.infer<typeof shareSchema>;

export const shareInput = z.object({
  id: idField.optional(),
  target_type: z.enum(SHAREABLE_TYPES, 'Share an order, a quote or an invoice'),
  target_id: idField,
  org_id: idField,
});
export type ShareInput = z.output<typeof shareInput>;

export const shareQuery = pageQuery.extend(shareInput.omit({ id: true }).partial().shape);
export type ShareQuery = z.output<typeof shareQuery>;
