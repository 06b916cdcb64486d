import { may } from '@yardline/domain/permissions';
import { typeOfMove, type Transport, type TransportEnd } from '@yardline/domain/transport';
import { PLAN_FIELDS, planErrors, type TransportPlan } from '@yardline/domain/transport-input';
import { windowInWords, type TransportWindow } from '@yardline/domain/transport-window';
import { plateOrVin, type VehicleIdentity } from '@yardline/domain/vehicle';
import { sql } from 'kysely';
import { isAnyOf } from '../../db/expressions';
import type { Tx } from '../../db/transaction';
import { found, ApiError } from '../../api-error';
import { demandPartner } from '../accounts/connection';
import { demandLocations } from '../accounts/location';
import { identityOf, IDENTITY_COLUMNS } from '../vehicles/vehicle-identity';

const OVERLAPS_NAMED = 3;

export type Plan = Pick<Transport, keyof TransportPlan | `${TransportEnd}_location_name`>;

interface Place {
  id: string | null;
  name: string | null;
  address: string;
}

/** A new address without a location takes the end away from the location that it had. */
async function placeAt(
  tx: Tx,
  end: TransportEnd,
  wanted: Partial<TransportPlan>,
  before: Plan,
): Promise<Place> {
  const kept = { id: before[`${end}_location_id`], address: before[`${end}_address`] };
  const address = wanted[`${end}_address`] ?? kept.address;
  const named = wanted[`${end}_location_id`];
  const id = named === undefined && address === kept.address ? kept.id : named;
  if (!id) return { id: null, name: null, address };
  if (id === kept.id) return { ...kept, name: before[`${end}_location_name`] };
  const location = found((await demandLocations(tx, [id], `${end}_location_id`))[0], 'Location');
  return { id, name: location.name, address: location.address || location.name };
}

export const NO_PLAN = {
  from_location_id: null,
  from_location_name: null,
  from_address: '',
  from_contact_name: null,
  from_contact_phone: null,
  to_location_id: null,
  to_location_name: null,
  to_address: '',
  to_contact_name: null,
  to_contact_phone: null,
  carrier_org_id: null,
  notes: null,
} satisfies Partial<Plan>;

/** The plan that results from asking for some changes to the one before it. */
export async function resolvePlan(tx: Tx, before: Plan, wanted: Partial<TransportPlan>): Promise<Plan> {
  const merged = Object.fromEntries(
    PLAN_FIELDS.map((field) => [field, wanted[field] === undefined ? before[field] : wanted[field]]),
  ) as Pick<Plan, keyof TransportPlan>;
  const [from, to] = [await placeAt(tx, 'from', wanted, before), await placeAt(tx, 'to', wanted, before)];
  const plan = {
    ...merged,
    from_location_id: from.id,
    from_location_name: from.name,
    from_address: from.address,
    to_location_id: to.id,
    to_location_name: to.name,
    to_address: to.address,
  };
  const fields = planErrors(plan);
  const [message] = Object.values(fields);
  if (message) throw new ApiError('invalid', message, { fields });
  if (plan.carrier_org_id && plan.carrier_org_id !== before.carrier_org_id) {
    await demandPartner(tx, plan.carrier_org_id, ['supplier', 'contractor'], 'carrier_org_id');
  }
  return { ...plan, type: typeOfMove(plan) };
}

/** The identities of vehicles that the caller can see, in the order of `ids`, to copy onto transports. */
export async function vehiclesToBook({ db }: Tx, ids: string[]): Promise<VehicleIdentity[]> {
  const query = db.selectFrom('vehicle').select(['id', ...IDENTITY_COLUMNS]);
  const vehicles = await query.where(isAnyOf('id', ids)).where('deleted_at', 'is', null).execute();
  return ids.map((id) =>
    identityOf(
      found(
        vehicles.find((vehicle) => vehicle.id === id),
        'Vehicle',
      ),
    ),
  );
}

/** Asks for confirmation when these vehicles have other open transports in the window. */
export async function warnOfOverlap(
  tx: Tx,
  window: TransportWindow,
  vehicleIds: string[],
  ownIds: string[],
): Promise<void> {
  const { org_id, role, timezone } = tx.actor;
  // An employee is also warned of a transport that they may not read, but is not told which.
  const readsAll = may(role, 'planTransports');
  const { db } = readsAll ? tx : tx.asEffects(org_id);
  const overlaps = await db
    .selectFrom('transport')
    .select(['number', 'vehicle', 'window_start', 'window_end'])
    .where(isAnyOf('vehicle_id', vehicleIds))
    .where(sql<boolean>`is_open and not ${isAnyOf('id', ownIds)}`)
    .where('window_start', '<', window.window_end)
    .where('window_end', '>', window.window_start)
    .orderBy('serial')
    .limit(OVERLAPS_NAMED + 1)
    .execute();
  if (overlaps.length === 0) return;
  const sentences = overlaps.slice(0, OVERLAPS_NAMED).map((other) => {
    const which = readsAll
      ? `${other.number}, ${windowInWords(other, timezone)}`
      : 'another transport in this window';
    return `${plateOrVin(other.vehicle)} is already booked on ${which}.`;
  });
  if (overlaps.length > OVERLAPS_NAMED) sentences.push('More transports overlap.');
  const message = [...new Set(sentences)].join(' ');
  throw new ApiError('confirmation_required', message, { fields: { window_start: message } });
}
