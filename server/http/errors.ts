import { LIMITS } from '@yardline/domain/limits';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { isDatabaseError } from '../db/database-error';
import { ApiError } from '../api-error';

const DISK_FULL = new ApiError(
  'storage_full',
  "The server's disk is full. Nothing was saved; try again later.",
);
const DATABASE_AWAY = new ApiError('unavailable', 'The database is not answering. Try again in a moment.');
const CONNECTION_LOST = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH)$/;
/** node-postgres gives these no code. */
const DRIVER_GAVE_UP = /Connection terminated|not queryable|timeout exceeded when trying to connect/;

function fromDatabase(code: string): ApiError | undefined {
  if (code === '53100') return DISK_FULL;
  if (/^(08|40|53|57)/.test(code)) return DATABASE_AWAY;
  if (code === '42501') return new ApiError('forbidden', 'You may not do this');
  if (code === '23505' || code === '23P01') return new ApiError('conflict', 'This already exists');
  if (code === '23503') return new ApiError('invalid', 'This refers to a record that does not exist');
  return undefined;
}

function fromRequest(error: FastifyError): ApiError | undefined {
  if (hasZodFastifySchemaValidationErrors(error)) {
    const fields: Record<string, string> = {};
    for (const { instancePath, message } of error.validation) {
      fields[instancePath.slice(1).replaceAll('/', '.') || (error.validationContext ?? 'body')] ??=
        message ?? '';
    }
    // A malformed id in the URL is answered like a record that does not exist.
    if (error.validationContext === 'params')
      return new ApiError('not_found', `Not found: ${Object.keys(fields)}`);
    return new ApiError('invalid', Object.values(fields)[0] ?? 'Invalid request', { fields });
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new ApiError('too_large', `A JSON body may be at most ${LIMITS.jsonBytes / 1024 / 1024} MB`);
  }
  if (error.statusCode === 413) return new ApiError('too_large', error.message);
  if (error.statusCode === 415) return new ApiError('unsupported_type', error.message);
  if (error.statusCode && error.statusCode < 500) return new ApiError('bad_request', error.message);
  return undefined;
}

function toApiError(error: FastifyError): ApiError | undefined {
  if (error instanceof ApiError) return error;
  if (isDatabaseError(error)) return fromDatabase(error.code);
  if (error.code === 'ENOSPC' || error.code === 'EDQUOT') return DISK_FULL;
  // A caller who breaks off in the middle of a body gives such a code too, but with a status.
  if (error.statusCode) return fromRequest(error);
  if (CONNECTION_LOST.test(error.code) || DRIVER_GAVE_UP.test(error.message)) return DATABASE_AWAY;
  return undefined;
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const apiError = toApiError(error) ?? new ApiError('internal', 'Something went wrong on the server');
  // Not the whole error: the database's own detail can quote a row.
  const cause = { code: error.code, stack: error.stack };
  if (apiError.status >= 500) request.log.error({ cause }, error.message);
  else if (isDatabaseError(error)) request.log.warn({ cause }, error.message);
  void reply
    .code(apiError.status)
    .headers(apiError.headers)
    .type('application/json')
    .send(JSON.stringify(apiError.body));
}
