import type pg from 'pg';

/** Not `instanceof`, because the embedded engine throws a class of its own with the same fields. */
export function isDatabaseError(error: unknown): error is pg.DatabaseError & { code: string } {
  return error instanceof Error && 'severity' in error && 'code' in error;
}
