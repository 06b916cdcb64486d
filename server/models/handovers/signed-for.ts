import type { VehicleIdentity } from '@yardline/domain/vehicle';
import { sql } from 'kysely';

/** For a query on `handover`: the cars that its signature covers, as far as the caller may read their handovers. */
export const SIGNED_FOR = sql<
  VehicleIdentity[]
>`case when handover.signed_for = '{}' then '[]' else to_json(array(
  select vehicle from handover as other
  where other.id = any (handover.signed_for) and other.signature = handover.signature
  order by array_position(handover.signed_for, other.id))) end`;
