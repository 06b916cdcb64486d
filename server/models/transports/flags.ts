import { TRANSPORT_FLAGS, type TransportFlag } from '@yardline/domain/transport';
import { CONFIRM_WITHIN_HOURS } from '@yardline/domain/transport-flags';
import { sql, type RawBuilder } from 'kysely';

const HOUR_MS = 3_600_000;

const carrierIsConnected = sql`transport.carrier_org_id in (select org_b from connection where status = 'active')`;

export const awaitsConfirmation = sql<boolean>`(transport.is_open and transport.loaded_at is null
  and transport.confirmed_at is null and transport.carrier_org_id is not null and ${carrierIsConnected})`;

const hoursAhead = (hours: number): string => new Date(Date.now() + hours * HOUR_MS).toISOString();

/** The one place where flags are derived. It is SQL, so that a list can both show them and filter by them. */
function flagConditions(): Record<TransportFlag, RawBuilder<boolean>> {
  return {
    problem: sql`(transport.has_problem and (
      select true from transport_problem where transport_id = transport.id and resolved_at is null limit 1) is true)`,
    damage: sql`(transport.has_damage and (
      select true from transport_damage where transport_id = transport.id and settled_at is null limit 1) is true)`,
    late: sql`(transport.is_open and transport.window_end < greatest(
      transport.eta, case when transport.loaded_at is null then transport.loading_eta end, ${hoursAhead(0)}))`,
    no_carrier: sql`(transport.is_open and case when transport.carrier_org_id is null
      then transport.status = 'requested' or transport.declined_at is not null
      else not ${carrierIsConnected} end)`,
    unconfirmed: sql`(transport.window_start <= ${hoursAhead(CONFIRM_WITHIN_HOURS)} and ${awaitsConfirmation})`,
  };
}

export function flagsColumn(): RawBuilder<TransportFlag[]> {
  const conditions = flagConditions();
  const raised = TRANSPORT_FLAGS.map((flag) => sql`case when ${conditions[flag]} then ${sql.lit(flag)} end`);
  return sql`array_remove(array[${sql.join(raised)}], null)`;
}

export function hasAnyFlag(flags: readonly TransportFlag[] = TRANSPORT_FLAGS): RawBuilder<boolean> {
  const conditions = flagConditions();
  const any = sql.join(
    flags.map((flag) => conditions[flag]),
    sql` or `,
  );
  // The first half names the partial index of unfinished work.
  return sql`((transport.is_open or transport.has_problem or transport.has_damage) and (${any}) is true)`;
}
