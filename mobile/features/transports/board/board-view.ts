import { isOpen } from '@yardline/domain/transport';
import { boardQuery, type BoardQuery } from '@yardline/domain/transport-board';
import { router, type Href } from 'expo-router';

export const SCOPE_LABELS = {
  attention: 'Needs attention',
  today: 'Today',
  open: 'Open',
  all: 'All',
} as const;
export type Scope = keyof typeof SCOPE_LABELS;

const FILTER_NAMES = [
  ...(['status', 'flag', 'outcome', 'type', 'location_id', 'carrier_org_id', 'without_carrier'] as const),
  ...(['from', 'to', 'delivered_from', 'delivered_to'] as const),
];
export type BoardFilters = Pick<BoardQuery, (typeof FILTER_NAMES)[number]>;

/** What the board shows: one of the main pills, narrowed by the filters and the search. */
export interface BoardView {
  scope: Scope;
  filters: BoardFilters;
  q: string;
}

export type BoardParams = Record<string, string | undefined>;

/** A value in the address that the server would refuse is left out. */
export function viewOf(params: BoardParams): BoardView {
  const filters = FILTER_NAMES.map((name) => [name, boardQuery.shape[name].safeParse(params[name]).data]);
  return {
    scope: (Object.keys(SCOPE_LABELS) as Scope[]).find((scope) => scope === params.filter) ?? 'open',
    filters: Object.fromEntries(filters.filter(([, value]) => value)),
    q: boardQuery.shape.q.safeParse(params.q).data ?? '',
  };
}

/** Names every parameter, so that none is left over from the view before. */
export function paramsOf({ scope, filters, q }: BoardView): BoardParams {
  const given = FILTER_NAMES.map((name) => [name, filters[name]?.toString()]);
  return { filter: scope, q: q || undefined, ...Object.fromEntries(given) };
}

const linkParams = (scope: Scope, filters: BoardFilters): BoardParams => ({
  segment: 'transports',
  ...paramsOf({ scope, filters, q: '' }),
});

export function boardHref(scope: Scope, filters: BoardFilters = {}): Href {
  return { pathname: '/planning', params: linkParams(scope, filters) };
}

/** From another segment of Planning, which keeps its own week or period for the way back. */
export function showOnBoard(filters: BoardFilters): void {
  router.setParams(linkParams('all', filters));
}

export function queryOf({ scope, filters, q }: BoardView): BoardQuery {
  return {
    ...filters,
    ...(scope !== 'all' && { [scope]: true }),
    ...(filters.status && isOpen(filters.status) && { sort: 'earliest' }),
    ...(q && { q }),
  };
}

export const isNarrowed = ({ filters, q }: BoardView): boolean =>
  Boolean(q) || Object.values(filters).some(Boolean);

/** Some filters switch the pill, because "Open" or "Today" could hide the rows asked for. */
export function scopeFor({ flag, status, outcome, from, to }: BoardFilters, scope: Scope): Scope {
  if (flag) return 'attention';
  return outcome || from || to || (status && scope === 'open') ? 'all' : scope;
}
