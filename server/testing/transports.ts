import { randomUUID } from 'node:crypto';
import type { Company } from './company';

export const hoursFromNow = (hours: number) => new Date(Date.now() + hours * 3_600_000).toISOString();

export const windowAt = (hours: number, length = 3) => ({
  window_start: hoursFromNow(hours),
  window_end: hoursFromNow(hours + length),
});

const WAYS = {
  requested: [],
  scheduled: ['scheduled'],
  in_transit: ['scheduled', 'in_transit'],
  delivered: ['scheduled', 'in_transit', 'delivered'],
  cancelled: ['cancelled'],
};

/** Builders for one company's transports. By default: a pickup to North Yard in two days, by its carrier. */
export function transportsOf({ planner, admin, carrier, north, addVehicle }: Company) {
  const route = (fields: object = {}) => ({
    type: 'pickup',
    from_address: 'Kanaalweg 8, Utrecht',
    to_location_id: north.id,
    carrier_org_id: carrier.user.org_id,
    ...windowAt(48),
    ...fields,
  });

  /** Books with a new vehicle unless one is named, and takes the transport to `status`. */
  async function book({ status = 'requested', ...fields }: any = {}) {
    const vehicle_id = fields.vehicle_id ?? (await addVehicle()).id;
    let transport = await planner.post('/transports', route({ ...fields, vehicle_id }));
    for (const next of WAYS[status])
      transport = await planner.patch(`/transports/${transport.id}`, { status: next });
    return transport;
  }

  /** A scheduled trip of new vehicles. */
  async function bookTrip(count: number, fields: object = {}) {
    const cars = await Promise.all(Array.from({ length: count }, () => addVehicle()));
    const vehicles = cars.map(({ id }) => ({ vehicle_id: id }));
    const { items } = await planner.post(
      '/transports/batch',
      route({ vehicles, trip: true, status: 'scheduled', ...fields }),
    );
    return planner.get(`/trips/${items[0].trip_id}`);
  }

  /** Oldest first. */
  const timeline = async ({ id }: { id: string }, reader = admin) =>
    (await reader.list(`/activity?target_type=transport&target_id=${id}&limit=200`)).reverse();

  return {
    route,
    book,
    bookTrip,
    timeline,
    /** Sends a loading or delivery from a queue, dated `hours` from now. */
    hand: (job: { id: string }, handover: string, hours: number, fields: object = {}, user = carrier) =>
      user.post(pathOf(job, 'proofs'), {
        id: randomUUID(),
        handover,
        performed_at: hoursFromNow(hours),
        ...fields,
      }),
    vehicleOf: ({ vehicle_id }: { vehicle_id: string }) => admin.get(`/vehicles/${vehicle_id}`),
  };
}

export const pathOf = ({ id }: { id: string }, call = '') => `/transports/${id}${call && `/${call}`}`;

export const tripPath = ({ id }: { id: string }, call = '') => `/trips/${id}${call && `/${call}`}`;

export const SIGNED = {
  outcome: 'signed',
  name: 'Gate office',
  strokes: [
    [
      [40, 160],
      [120, 60],
      [200, 170],
      [420, 90],
    ],
  ],
};
