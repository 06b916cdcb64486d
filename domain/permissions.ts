export const ROLES = ['admin', 'planner', 'employee', 'external'] as const;
export type Role = (typeof ROLES)[number];

export const ROLE_LABELS: Record<Role, string> = {
  admin: 'Admin',
  planner: 'Planner',
  employee: 'Employee',
  external: 'Partner',
};

/**
 * Which roles may attempt what. The row policies narrow this to the records that a user can see, and the
 * state tables of transports, orders, quotes and invoices to the moves that a record allows.
 */
const PERMISSIONS = {
  administer: ['admin'],
  editVehicles: ['admin', 'planner', 'employee'],
  readPrices: ['admin', 'planner'],
  inspect: ['admin', 'employee'],
  requestTransports: ['admin', 'planner', 'employee'],
  planTransports: ['admin', 'planner'],
  editOrders: ['admin', 'planner', 'employee'],
  requestQuotes: ['admin', 'planner'],
  readQuotes: ['admin', 'planner', 'external'],
  useCalendar: ['admin', 'planner', 'employee'],
} as const satisfies Record<string, readonly Role[]>;
export type Permission = keyof typeof PERMISSIONS;

export function may(role: Role, permission: Permission): boolean {
  return (PERMISSIONS[permission] as readonly Role[]).includes(role);
}
