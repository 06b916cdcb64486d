import { PROBLEM_STATUS, type ProblemBody, type ProblemCode } from '@yardline/domain/problem';

/** An error that is meant for the caller. Anything else that is thrown becomes a 500. */
export class Problem extends Error {
  readonly status: number;
  readonly body: ProblemBody;

  constructor(code: ProblemCode, message: string, detail: Pick<ProblemBody, 'fields' | 'existing'> = {}) {
    super(message);
    this.status = PROBLEM_STATUS[code];
    this.body = { code, message, ...detail };
  }
}

export function invalid(field: string, message: string): Problem {
  return new Problem('invalid', message, { fields: { [field]: message } });
}

/** Absent and hidden records get the same answer. */
export function found<Row>(row: Row | undefined | null, noun: string): Row {
  if (row === undefined || row === null) throw new Problem('not_found', `${noun} not found`);
  return row;
}

export function signedOut(): Problem {
  return new Problem('unauthenticated', 'Sign in to continue');
}
