import { API_ERROR_STATUS, type ApiErrorBody, type ApiErrorCode } from '@yardline/domain/api-error';

/** An error that is meant for the caller. Anything else that is thrown becomes a 500. */
export class ApiError extends Error {
  readonly status: number;
  readonly body: ApiErrorBody;
  readonly headers: Record<string, string> = {};

  constructor(code: ApiErrorCode, message: string, detail: Pick<ApiErrorBody, 'fields' | 'existing'> = {}) {
    super(message);
    this.status = API_ERROR_STATUS[code];
    this.body = { code, message, ...detail };
  }

  retryAfter(seconds: number): this {
    this.headers['retry-after'] = String(seconds);
    return this;
  }
}

export function invalid(field: string, message: string): ApiError {
  return new ApiError('invalid', message, { fields: { [field]: message } });
}

/** Absent and hidden records get the same answer. */
export function found<Row>(row: Row | undefined | null, noun: string): Row {
  if (row === undefined || row === null) throw new ApiError('not_found', `${noun} not found`);
  return row;
}

export function signedOut(): ApiError {
  return new ApiError('unauthenticated', 'Sign in to continue');
}
