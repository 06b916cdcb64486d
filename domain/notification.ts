import * as z from 'zod';
import { TARGET_TYPES } from './activity';
import { flagParam, idField, instantSchema, pageOf, pageQuery } from './fields';

/** What a user can mute. New orders and quotes notify regardless. */
export const NOTICE_TOPICS = ['vehicles', 'transports', 'orders', 'invoices', 'calendar'] as const;
export type NoticeTopic = (typeof NOTICE_TOPICS)[number];

export const notificationSchema = z.object({
  id: z.string(),
  text: z.string(),
  /** Null when the user may no longer open the record. */
  target_type: z.enum(TARGET_TYPES).nullable(),
  target_id: z.string().nullable(),
  read_at: instantSchema.nullable(),
  created_at: instantSchema,
});
export type Notification = z.infer<typeof notificationSchema>;

export const notificationQuery = pageQuery.extend({ unread: flagParam.optional() });

export const notificationPageSchema = pageOf(notificationSchema).extend({ unread_count: z.number() });
export type NotificationPage = z.infer<typeof notificationPageSchema>;

/** Without `ids`, everything is marked. */
export const markReadInput = z.object({ ids: z.array(idField).max(200).optional() });

export const SUBSCRIBABLE_TYPES = ['vehicle', 'order'] as const;
export type SubscribableType = (typeof SUBSCRIBABLE_TYPES)[number];

export const subscriptionSchema = z.object({
  id: z.string(),
  user_id: z.string(),
  target_type: z.enum(SUBSCRIBABLE_TYPES),
  target_id: z.string(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

export const subscriptionInput = z.object({
  id: idField.optional(),
  target_type: z.enum(SUBSCRIBABLE_TYPES),
  target_id: idField,
});
export type SubscriptionInput = z.infer<typeof subscriptionInput>;

export const subscriptionQuery = pageQuery.extend({
  target_type: z.enum(SUBSCRIBABLE_TYPES).optional(),
  target_id: idField.optional(),
});
