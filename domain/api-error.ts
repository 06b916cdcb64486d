import * as z from 'zod';

/** Every error that the API answers with, and its HTTP status. */
export const API_ERROR_STATUS = {
  bad_request: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  stale_version: 409,
  confirmation_required: 409,
  too_large: 413,
  unsupported_type: 415,
  invalid: 422,
  too_often: 429,
  internal: 500,
  unavailable: 503,
  storage_full: 507,
} as const;
export type ApiErrorCode = keyof typeof API_ERROR_STATUS;

export const apiErrorSchema = z.object({
  code: z.enum(Object.keys(API_ERROR_STATUS) as [ApiErrorCode, ...ApiErrorCode[]]),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  /** The record that stands in the way, when the caller may read it. */
  existing: z.object({ id: z.string(), deleted: z.boolean() }).optional(),
});
export type ApiErrorBody = z.infer<typeof apiErrorSchema>;
