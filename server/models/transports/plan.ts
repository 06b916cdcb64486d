import { may } from '@yardline/domain/permissions';
import {
  placeName,
  TRANSPORT_ENDS,
  typeByRoute,
  typeOfMove,
  type Transport,
  type TransportEnd,
} from '@yardline/domain/transport';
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
function placeAt(
  end: TransportEnd,
  wanted: Partial<TransportPlan>,
  before: Plan,
  yard: Place | undefined,
): Place {
  const kept = { id: before[`${end}_location_id`], address: before[`${end}_address`] };
  const address = wanted[`${end}_address`] ?? kept.address;
  const named = wanted[`${end}_location_id`];
  const id = named === undefined && address === kept.address ? kept.id : named;
  if (!id) return { id: null, name: null, address };
  return id === kept.id ? { ...kept, name: before[`${end}_location_name`] } : found(yard, 'Location');
}

/** The yard that is asked for at one end, if any of the plans does not have it yet. */
async function newYard(
  tx: Tx,
  end: TransportEnd,
  wanted: Partial<TransportPlan>,
  plans: Plan[],
): Promise<Place | undefined> {
  const id = wanted[`${end}_location_id`];
  if (!id || plans.every((plan) => plan[`${end}_location_id`] === id)) return undefined;
  const { name, address } = found((await demandLocations(tx, [id], `${end}_location_id`))[0], 'Location');
  return { id, name, address: address || name };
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

function changedPlan(before: Plan, wanted: Partial<TransportPlan>, yards: (Place | undefined)[]): Plan {
  const merged = Object.fromEntries(
    PLAN_FIELDS.map((field) => [field, wanted[field] === undefined ? before[field] : wanted[field]]),
  ) as Pick<Plan, keyof TransportPlan>;
  const [from, to] = [placeAt('from', wanted, before, yards[0]), placeAt('to', wanted, before, yards[1])];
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
  return { ...plan, type: typeOfMove(plan) };
}

/** The plans that result from asking for the same changes to each of `plans`. */
export async function resolvePlans(tx: Tx, plans: Plan[], wanted: Partial<TransportPlan>): Promise<Plan[]> {
  const yards: (Place | undefined)[] = [];
  for (const end of TRANSPORT_ENDS) yards.push(await newYard(tx, end, wanted, plans));
  const changed = plans.map((before) => changedPlan(before, wanted, yards));
  const carrierId = wanted.carrier_org_id;
  if (carrierId && plans.some(({ carrier_org_id }) => carrier_org_id !== carrierId))
    await demandPartner(tx, carrierId, ['supplier', 'contractor'], 'carrier_org_id');
  return changed;
}

/** Asks for confirmation of a type that would leave the car in the wrong status or place. */
export function warnOfWrongType(plans: Plan[]): void {
  const plan = plans.find((each) => each.type !== typeByRoute(each));
  if (!plan) return;
  const message =
    plan.type === 'pickup'
      ? `This leaves ${placeName(plan, 'from')} for an address, like a delivery. As a pickup, it would keep the car in stock.`
      : `This goes to ${placeName(plan, 'to')}, like a pickup. As a delivery, it would not put the car in stock there.`;
  throw new ApiError('confirmation_required', message, { fields: { type: message } });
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
