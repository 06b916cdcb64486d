import { sql, type RawBuilder } from 'kysely';
import type { Actor } from './actor';
import { PLAN_FOR_VALUES } from './connection';

/** The columns that give a record to an employee (by yard or by person) or to a partner. */
interface AccessColumns {
  yards?: string[];
  person?: string;
  partner?: string;
}

const ACCESS_COLUMNS = {
  vehicle: { yards: ['location_id'] },
  transport: {
    yards: ['from_location_id', 'to_location_id'],
    person: 'driver_user_id',
    partner: 'carrier_org_id',
  },
  handover: {},
  work_order: { yards: ['location_id'], person: 'assignee_user_id' },
  order_partner: { partner: 'partner_org_id' },
  quote: { partner: 'supplier_org_id' },
  invoice: { partner: 'partner_org_id' },
  appointment: { yards: ['location_id'], person: 'user_id' },
} satisfies Record<string, AccessColumns>;

type ListedTable = keyof typeof ACCESS_COLUMNS;

function conditionFor(actor: Actor, table: ListedTable): RawBuilder<boolean> {
  const { yards, person, partner }: AccessColumns = ACCESS_COLUMNS[table];
  const equals = (column: string, id: string): RawBuilder<boolean> =>
    sql`${sql.ref(`${table}.${column}`)} = ${sql.lit(id)}`;

  if (actor.role === 'external') return partner ? equals(partner, actor.org_id) : sql.lit(false);
  const inOrganisation = equals('org_id', actor.org_id);
  if (actor.role !== 'employee' || !yards) return inOrganisation;

  const ways = yards.flatMap((column) => actor.location_ids.map((id) => equals(column, id)));
  if (person) ways.push(equals(person, actor.id));
  return ways.length > 0 ? sql`${inOrganisation} and (${sql.join(ways, sql` or `)})` : sql.lit(false);
}

/**
 * Names the caller's organisation and yards, and has the query planned for its values. The row policies already hide
 * all other records, but the planner cannot see their values, and would plan for an organisation of average size.
 */
export function ownRecords(actor: Actor, table: ListedTable): RawBuilder<boolean> {
  return sql`${sql.raw(PLAN_FOR_VALUES)} (${conditionFor(actor, table)})`;
}
