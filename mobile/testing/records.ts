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
