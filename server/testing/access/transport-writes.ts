import { randomUUID } from 'node:crypto';
import type { Company } from '../company';
import { dent } from '../handovers';
import { photoForm, rated } from '../inspections';
import { pathOf, SIGNED, transportsOf } from '../transports';
import { AT_NORTH, INSIDERS, STAFF } from './cast';
import { ADMIN, create, entries } from './calls';

export function transportWrites(company: Company) {
  const { planner, rivalCarrier, addVehicle } = company;
  const { book, bookTrip, route } = transportsOf(company);
  const hands = [...AT_NORTH, 'carrier'] as const;
  const dispatchers = [...STAFF, 'carrier'] as const;
  const [requested, scheduled, moving, delivered] = ['requested', 'scheduled', 'in_transit', 'delivered'].map(
    (status) => entries(hands, () => book({ status })),
  );
  const troubled = entries(hands, async () =>
    planner.post(pathOf(await book(), 'problems'), { kind: 'not_ready' }),
  );
  const damaged = entries(hands, async () => {
    const path = pathOf(await book({ status: 'scheduled' }), 'proofs');
    await planner.post(path, { handover: 'loading', items: rated() });
    return planner.post(path, { handover: 'delivery', damages: [dent()] });
  });
  const proven = entries(hands, async () => {
    const path = pathOf(await book({ status: 'scheduled' }), 'proofs');
    return (await planner.post(path, { handover: 'loading', note: 'Wrong' })).receipt;
  });
  const trip = entries(hands, () => bookTrip(2));
  const aboutVehicle = entries(undefined, addVehicle);
  const aboutTransport = entries(undefined, () => book({ status: 'scheduled' }));
  // A carrier cannot read the vehicle in the path, so access depends on the transport.
  const carried = entries(hands, async () => {
    const { id, vehicle_id } = await book({ status: 'in_transit' });
    return { id: vehicle_id, transport_id: id };
  });
  const unassigned =
    (fields?: object) =>
    ({ id }) =>
      route({ vehicle_id: id, carrier_org_id: null, ...fields });
  const patch = 'PATCH /transports/{id}';
  const proof = { note: 'Keys in the box', signature: SIGNED };
  return [
    aboutVehicle('POST /transports', AT_NORTH, unassigned()),
    aboutVehicle('POST /transports', STAFF, unassigned({ status: 'scheduled' }), 'scheduled'),
    aboutVehicle('POST /transports', STAFF, ({ id }) => route({ vehicle_id: id }), 'with a carrier'),
    aboutVehicle('POST /transports/batch', AT_NORTH, ({ id }) =>
      route({ vehicles: [{ vehicle_id: id }], carrier_org_id: null }),
    ),
    aboutTransport(
      'POST /transports/bulk',
      hands,
      ({ id }) => ({ transports: [{ id }], status: 'in_transit' }),
      'load',
    ),
    aboutTransport(
      'POST /transports/bulk',
      STAFF,
      ({ id }) => ({ transports: [{ id }], status: 'cancelled' }),
      'cancel',
    ),
    requested(patch, STAFF, { status: 'scheduled' }, 'schedule'),
    requested(patch, STAFF, { window_end: '2199-01-01T00:00:00Z' }, 'reschedule'),
    requested(patch, STAFF, { to_address: 'Elsewhere 1' }, 'reroute'),
    requested(patch, STAFF, { carrier_org_id: rivalCarrier.user.org_id }, 'reassign'),
    requested(patch, STAFF, { status: 'cancelled' }, 'cancel'),
    scheduled(patch, dispatchers, { driver_name: 'Driver', eta: '2199-01-01T00:00:00Z' }, 'driver and ETA'),
    scheduled(patch, hands, { status: 'in_transit', proof }, 'load'),
    moving(patch, hands, { status: 'delivered' }, 'deliver'),
    requested('POST /transports/{id}/confirm', dispatchers, {}),
    requested('POST /transports/{id}/decline', dispatchers, { reason: 'No truck' }),
    requested('POST /transports/{id}/comments', hands, { note: 'Gate 4' }),
    requested('POST /transports/{id}/problems', hands, { kind: 'wont_start' }),
    troubled('POST /transports/{id}/resolve', hands, {}),
    moving('POST /transports/{id}/proofs', hands, { handover: 'loading', ...proof }),
    carried(
      'POST /vehicles/{id}/photos',
      hands,
      ({ transport_id }) => photoForm({ transport_id }),
      'of a proof',
    ),
    delivered('POST /transports/{id}/undo', STAFF, { reason: 'Wrong car' }),
    damaged('POST /transports/{id}/settle', STAFF, { outcome: 'ours' }),
    proven('POST /handovers/{id}/withdraw', ADMIN, { reason: 'Wrong car' }),
    scheduled(
      'POST /transports/{id}/decline',
      dispatchers,
      () => ({ id: randomUUID(), reason: 'No keys' }),
      'leave behind',
    ),
    aboutTransport('POST /transports/proofs', hands, ({ id }) => ({
      handovers: [{ id: randomUUID(), transport_id: id, handover: 'loading' }],
    })),
    aboutTransport('POST /trips', STAFF, ({ id }) => ({ transport_ids: [id] })),
    trip('PATCH /trips/{id}', STAFF, { window_end: '2199-01-01T00:00:00Z' }, 'reschedule'),
    trip('PATCH /trips/{id}', STAFF, async () => ({ add_transport_ids: [(await book()).id] }), 'add a car'),
    trip(
      'PATCH /trips/{id}',
      STAFF,
      ({ transports }) => ({ remove_transport_ids: [transports[0].id] }),
      'take one off',
    ),
    trip('PATCH /trips/{id}', dispatchers, { eta: '2199-01-01T00:00:00Z' }, 'ETA'),
    trip('PATCH /trips/{id}', hands, { status: 'in_transit' }, 'load'),
    trip('POST /trips/{id}/confirm', dispatchers, {}),
    trip('POST /trips/{id}/decline', dispatchers, { reason: 'No truck' }),
    create('POST /vehicles/lookup', [...INSIDERS, 'otherOwner'], { text: 'AB123C' }),
    delivered('DELETE /transports/{id}', ADMIN),
  ];
}
