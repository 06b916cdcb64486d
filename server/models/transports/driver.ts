import type { Drivers } from '@yardline/domain/trip-input';
import { sql, type SelectQueryBuilder } from 'kysely';
import { ApiError, invalid } from '../../api-error';
import type { DB } from '../../db/tables';
import type { Tx } from '../../db/transaction';
import type { TransportValues } from './save';

type Driver = Drivers['items'][number];

const MOST_DRIVERS = 500;
export const ONLY_DISPATCHERS = 'Only a dispatcher or a planner may choose the driver';

/** A driver's phone and truck are those of their latest job that has one. */
const lastGiven = (column: 'driver_phone' | 'truck'): ReturnType<typeof sql<string | null>> => sql`(
  select ${sql.ref(column)} from transport
  where driver_user_id = app_user.id and deleted_at is null and ${sql.ref(column)} is not null
  order by window_start desc limit 1)`;

function drivers({ db }: Tx): SelectQueryBuilder<DB, 'app_user', Driver> {
  return db
    .selectFrom('app_user')
    .select(['id', 'name', lastGiven('driver_phone').as('driver_phone'), lastGiven('truck').as('truck')])
    .where('active', '=', true);
}

export async function listDrivers(tx: Tx): Promise<Drivers> {
  return { items: await drivers(tx).orderBy('name').limit(MOST_DRIVERS).execute() };
}

/** A carrier names a colleague for its own jobs, and a planner one for jobs without a carrier. */
export async function resolveDriver(
  tx: Tx,
  userId: string,
  carrierIds: (string | null)[],
): Promise<TransportValues> {
  const { role, org_id, drives_only } = tx.actor;
  if (drives_only || role === 'employee') throw new ApiError('forbidden', ONLY_DISPATCHERS);
  const user = await drivers(tx).where('id', '=', userId).executeTakeFirst();
  if (!user) throw invalid('driver_user_id', 'Choose one of your active colleagues');
  if (carrierIds.some((id) => (id ?? org_id) !== org_id))
    throw invalid(
      'driver_user_id',
      'A carrier chooses its own driver. Take the carrier off to use one of yours.',
    );
  return {
    driver_user_id: user.id,
    driver_name: user.name,
    driver_phone: user.driver_phone,
    truck: user.truck,
  };
}
