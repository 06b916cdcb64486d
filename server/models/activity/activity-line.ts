import type { Change } from '@yardline/domain/activity';
import type { Named } from './events';

/** One row of a record's Activity. */
export interface ActivityLine {
  action: string;
  summary: string;
  changes?: Change[];
  note?: string | null;
  /** When it happened, if not now. */
  at?: string | null;
  /** Who did it, if not the caller. */
  author?: Named;
  /** Which partners may read the line, if they can read the record: all, one by its id, or by default none. */
  partner?: 'all' | (string & {}) | null;
}
