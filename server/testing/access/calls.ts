import type { Client } from '../client';
import type { Kinds } from './cast';

/** A call that succeeds for those who may make it. `id` fills the route's parameter. */
export interface Call {
  id?: string;
  body?: any;
}

export interface Write {
  route: string;
  /** Names the case, when a route has several entries. */
  what: string;
  may: Kinds;
  /** Who can read the record in the path. When refused, these users get a 403 and all others a 404. */
  sees?: Kinds;
  prepare(): Call | Promise<Call>;
}

export const ADMIN = ['admin'] as const;
/** The other owner's admin does the same in their own organisation. */
export const ANY_ADMIN = ['admin', 'otherOwner'] as const;

export function entries(sees: Kinds | undefined, target: () => Promise<{ id: string }>) {
  return (route: string, may: Kinds, body?: any, what = ''): Write => ({
    route,
    what,
    may,
    sees,
    async prepare() {
      const record = await target();
      return { id: record.id, body: typeof body === 'function' ? await body(record) : body };
    },
  });
}

/** For a route without a parameter. */
export const create = entries(undefined, async () => ({ id: '' }));

export function send(client: Client, route: string, { id, body }: Call) {
  const [method, path] = route.split(' ');
  return client.try(method, path.replace(/\{\w+\}/, id ?? ''), body);
}
