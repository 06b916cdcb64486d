import type { Transport, TransportDetail } from '@yardline/domain/transport';
import type { BookingInput, TransportInput } from '@yardline/domain/transport-input';
import { createOnce, type Created } from '../../db/create-once';
import { jsonb } from '../../db/expressions';
import type { Tx } from '../../db/transaction';
import { found, invalid } from '../../api-error';
import { demand } from '../accounts/permission';
import { lockVehicles } from './lock';
import { record, recordChanges, statusNotice } from './news';
import { identityToBook, NO_PLAN, settlePlan, warnOfOverlap, type Plan } from './plan';
import { getTransport, readRow } from './read';

async function vetBooking(tx: Tx, booking: BookingInput): Promise<Plan> {
  const { type, window_start, window_end, vehicles } = booking;
  const { role, location_ids } = tx.actor;
  const plan = await settlePlan(tx, { ...NO_PLAN, type, window_start, window_end }, booking);
  const ends = [plan.from_location_id, plan.to_location_id];
  if (role === 'employee' && !location_ids.some((id) => ends.includes(id))) {
    throw invalid(
      type === 'pickup' ? 'to_location_id' : 'from_location_id',
      'One end must be one of your locations',
    );
  }
  const vehicleIds = vehicles.map(({ vehicle_id }) => vehicle_id);
  // Before the warning, which would name a vehicle that the caller may not see.
  for (const id of vehicleIds) await identityToBook(tx, id);
  if (!booking.confirm)
    await warnOfOverlap(
      tx,
      plan,
      vehicleIds,
      vehicles.flatMap(({ id }) => id ?? []),
    );
  return plan;
}

/** One save may request, assign and schedule. The timeline shows each, and people hear of it once. */
async function recordBooking(tx: Tx, id: string, size: number): Promise<void> {
  const booked = await readRow(tx, id);
  await record(tx, booked, {
    action: 'created',
    summary: 'Requested',
    partner: 'all',
    notices: [statusNotice(booked, size > 1 ? ` (one of ${size})` : '')],
  });
  await recordChanges(
    tx,
    { ...booked, status: 'requested', carrier_org_id: null, carrier_name: null },
    booked,
  );
}

async function book(tx: Tx, booking: BookingInput): Promise<Created<TransportDetail>[]> {
  const { db, actor } = tx;
  const { vehicles, ...route } = booking;
  const { status = 'requested' } = route;
  demand(tx, 'requestTransports', 'request transports');
  if (status === 'scheduled' || route.carrier_org_id)
    demand(tx, 'planTransports', 'schedule or assign transports');
  await lockVehicles(
    tx,
    actor.org_id,
    vehicles.map(({ vehicle_id }) => vehicle_id),
  );

  // Vetted only when something is new, so that a repeat gets its answer whatever has changed since.
  let plan: Plan | undefined;
  const created: Created<TransportDetail>[] = [];
  for (const vehicle of vehicles) {
    const { vehicle_id } = vehicle;
    const insert = async (id: string): Promise<void> => {
      plan ??= await vetBooking(tx, booking);
      await db
        .insertInto('transport')
        .values({
          ...plan,
          id,
          org_id: actor.org_id,
          vehicle_id,
          vehicle: jsonb(await identityToBook(tx, vehicle_id)),
          status,
          scheduled_at: status === 'scheduled' ? new Date().toISOString() : null,
          booked_by: actor.id,
        })
        .execute();
      await recordBooking(tx, id, vehicles.length);
    };
    const input = { ...route, ...vehicle };
    created.push(
      await createOnce(tx, { kind: 'transport', input, insert, read: (id) => getTransport(tx, id) }),
    );
  }
  return created;
}

export async function bookTransport(
  tx: Tx,
  { id, vehicle_id, ...route }: TransportInput,
): Promise<Created<TransportDetail>> {
  const [created] = await book(tx, { ...route, vehicles: [{ id, vehicle_id }] });
  return found(created, 'Transport');
}

export async function bookTransports(
  tx: Tx,
  booking: BookingInput,
): Promise<Created<{ items: Transport[] }>> {
  const created = await book(tx, booking);
  const items = created.map(({ record: { proofs, ...transport } }) => transport);
  return { isNew: created.some(({ isNew }) => isNew), record: { items } };
}
