import { isOpen } from '@yardline/domain/transport';
import type { BoardQuery } from '@yardline/domain/transport-board';

export const SCOPE_LABELS = {
  attention: 'Needs attention',
  today: 'Today',
  open: 'Open',
  all: 'All',
} as const;
export type Scope = keyof typeof SCOPE_LABELS;

export type BoardFilters = Pick<BoardQuery, 'status' | 'day' | 'type' | 'location_id' | 'carrier_org_id'>;

/** What the board shows: one of the main pills, narrowed by the filters and the search. */
export interface BoardView {
  scope: Scope;
  filters: BoardFilters;
  q: string;
  /** Goes up when a link opens the board. It is the search box's key, so the box is emptied. */
  resetCount: number;
}

export function scopeOf(param: string | undefined): Scope {
  return (Object.keys(SCOPE_LABELS) as Scope[]).find((scope) => scope === param) ?? 'open';
}

export function queryOf({ scope, filters, q }: BoardView): BoardQuery {
  return {
    ...filters,
    ...(scope !== 'all' && { [scope]: true }),
    ...(filters.status && isOpen(filters.status) && { sort: 'earliest' }),
    ...(q && { q }),
  };
}

/** Filtering by status or day switches to All, because "Open" or "Today" could hide the rows asked for. */
export function scopeFor(filters: BoardFilters, scope: Scope): Scope {
  if (filters.day || (filters.status && scope === 'open')) return 'all';
  return scope;
}
