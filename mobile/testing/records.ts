export const idOf = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

export const northYard = {
  id: idOf(10),
  org_id: idOf(1),
  name: 'North Yard',
  address: 'Kanaalweg 8, Utrecht',
};

export function profileOf(role, more = {}) {
  return {
    id: idOf(100 + ['admin', 'planner', 'employee', 'external'].indexOf(role)),
    auth_sub: role,
    org_id: idOf(1),
    name: `Test ${role}`,
    email: `${role}@example.test`,
    role,
    location_ids: role === 'employee' ? [northYard.id] : [],
    active: true,
    drives_only: false,
    manages_users: role === 'admin',
    muted_topics: [],
    organisation: {
      id: idOf(1),
      name: 'Test Fleet',
      type: role === 'external' ? 'supplier' : 'owner',
      timezone: 'Europe/Amsterdam',
      currency: 'EUR',
      created_at: '2026-01-01T00:00:00.000Z',
    },
    ...more,
  };
}

export const signInOf = (user, serial = 1) => ({
  access_token: `access-${serial}`,
  refresh_token: `refresh-${serial}`,
  user,
});

export function vehicleOf(more = {}) {
  return {
    id: idOf(200),
    org_id: idOf(1),
    plate: 'KX482P',
    vin: 'KNACC81GFL5012345',
    make: 'Kia',
    model: 'Niro',
    year: 2022,
    mileage_km: 41200,
    location_id: northYard.id,
    stage_id: idOf(20),
    customer_org_id: null,
    status: 'in_stock',
    cover_photo_id: null,
    version: 1,
    created_at: '2026-01-01T00:00:00.000Z',
    updated_at: '2026-01-01T00:00:00.000Z',
    deleted_at: null,
    ...more,
  };
}

/** A scheduled pickup to North Yard, as a planner gets it. */
export function transportOf(serial, more = {}) {
  const { id: vehicle_id, plate, vin, make, model } = vehicleOf();
  const unset = `from_location_id from_location_name from_contact_name from_contact_phone to_contact_name
    to_contact_phone notes confirmed_at declined_at decline_reason driver_name driver_phone truck eta loaded_at
    delivered_at cancelled_at cancel_reason problem reference trip_id trip_number driver_user_id loading_eta`.split(
    /\s+/,
  );
  return {
    ...Object.fromEntries(unset.map((field) => [field, null])),
    id: idOf(serial),
    number: `TR-${serial}`,
    org_id: idOf(1),
    org_name: 'Test Fleet',
    timezone: 'Europe/Amsterdam',
    vehicle_id,
    vehicle: { plate, vin, make, model },
    type: 'pickup',
    status: 'scheduled',
    from_address: 'Dam 1, Amsterdam',
    to_address: northYard.address,
    to_location_id: northYard.id,
    to_location_name: northYard.name,
    window_start: '2026-03-02T08:00:00.000Z',
    window_end: '2026-03-02T11:00:00.000Z',
    carrier_org_id: idOf(2),
    carrier_name: 'Delta Haul',
    scheduled_at: '2026-03-01T08:00:00.000Z',
    awaits_confirmation: false,
    loading_inferred: false,
    does_not_run: false,
    flags: [],
    actions: ['load', 'edit', 'cancel'],
    version: 1,
    created_at: '2026-03-01T08:00:00.000Z',
    updated_at: '2026-03-01T08:00:00.000Z',
    ...more,
  };
}

/** A vehicle of the yard snapshot. */
export const parkedOf = (more = {}, condition = {}) =>
  vehicleOf({ last_inspection: null, condition: { damages: [], missing: [], ...condition }, ...more });

export function arrivalOf(serial, more = {}) {
  const { id, ...pickup } = transportOf(serial, more);
  return { ...pickup, transport_id: id, suggested_kind: 'receive' };
}

export const yardOf = (more = {}) => ({
  vehicles: [],
  arrivals: [],
  to_inspect: [],
  truncated: false,
  ...more,
});

/** A confirmed job, as its carrier gets it. */
export const jobOf = (serial, more = {}) => ({
  ...transportOf(serial, { actions: ['load', 'report_problem', 'comment'] }),
  proofs: [],
  condition: { damages: [], missing: [] },
  ...more,
});
