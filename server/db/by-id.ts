import type { Role } from '@yardline/domain/permissions';
import type { Compilable, CompiledQuery } from 'kysely';
import type { Tx } from './transaction';

const ID = 'the id';

/**
 * Finds one row with a query that is built once a role, since building costs more than running it. The query may
 * depend on nothing else of the request.
 */
export function finderById<Row>(
  build: (tx: Tx, id: string) => Compilable<Row>,
): (tx: Tx, id: string) => Promise<Row | undefined> {
  const byRole: Partial<Record<Role, CompiledQuery<Row>>> = {};
  return async (tx, id) => {
    const query = (byRole[tx.actor.role] ??= build(tx, ID).compile());
    const parameters = query.parameters.map((value) => (value === ID ? id : value));
    return (await tx.db.executeQuery<Row>({ ...query, parameters })).rows[0];
  };
}
