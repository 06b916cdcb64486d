import { apiErrorSchema, type ApiErrorBody, type ApiErrorCode } from '@yardline/domain/api-error';
import { isAxiosError } from 'axios';

/** Why a call failed. `unreachable` is no answer, or one that is not our server's. */
export interface Failure extends Omit<ApiErrorBody, 'code'> {
  code: ApiErrorCode | 'unreachable' | 'unexpected';
  status: number | null;
}

const UNREACHABLE: Failure = {
  code: 'unreachable',
  status: null,
  message: 'The server cannot be reached. Check your connection and try again.',
};

function isFailure(error: unknown): error is Failure {
  return (
    typeof error === 'object' && error !== null && 'code' in error && 'status' in error && 'message' in error
  );
}

/** Reads anything that a call, a query's `error` or a mutation's `unwrap()` can throw. */
export function failureOf(error: unknown): Failure {
  if (isAxiosError(error)) {
    const status = error.response?.status ?? null;
    const apiError = apiErrorSchema.safeParse(error.response?.data);
    if (apiError.success) return { ...apiError.data, status };
    // A proxy in front of the server may refuse an upload by itself.
    return status === 413
      ? { code: 'too_large', status, message: 'This is too large to send.' }
      : UNREACHABLE;
  }
  if (isFailure(error)) return error;
  const message = error instanceof Error ? error.message : 'Something went wrong. Try again.';
  return { code: 'unexpected', status: null, message };
}

/** The server says that the record is gone, or not for this user. */
export function isAccessLost(error: unknown): boolean {
  return error !== undefined && ['not_found', 'forbidden'].includes(failureOf(error).code);
}
