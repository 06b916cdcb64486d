-- A trip is the transports that share a `trip_id`. All else about it is derived from them, so it needs no table, and
-- whoever may read one of its cars may read that much of the trip.
create sequence trip_serial start 10001;
grant usage on sequence trip_serial to yardline_staff, yardline_employee;

alter table transport
  add trip_id uuid,
  add trip_number text,
  add check ((trip_id is null) = (trip_number is null)),
  add driver_user_id uuid references app_user,
  add loading_eta timestamptz(3),
  add reference text,
  add does_not_run boolean not null default false,
  drop search_key;
alter table transport add search_key text not null generated always as (
  'tr' || serial::text || ' ' || fold(vehicle ->> 'plate') || ' ' || fold(vehicle ->> 'vin') || ' '
  || fold(vehicle ->> 'make') || fold(vehicle ->> 'model') || ' '
  || fold(from_location_name) || ' ' || fold(from_address) || ' ' || fold(to_location_name) || ' ' || fold(to_address)
  || ' ' || fold(trip_number) || ' ' || fold(reference) || ' ' || fold(driver_name) || ' ' || fold(truck)
) stored;
create index on transport using gin (search_key gin_trgm_ops);
create index on transport using gin (short_grams(search_key) collate "C");
create index on transport (trip_id) where trip_id is not null;
create index on transport (driver_user_id, window_start, id) where deleted_at is null and driver_user_id is not null;
create index on transport (org_id, delivered_at) where deleted_at is null and delivered_at is not null;

grant update (driver_user_id, loading_eta) on transport to yardline_external;
-- For the jobs that an employee drives.
grant update (driver_user_id, driver_name, driver_phone, truck, eta, loading_eta) on transport to yardline_employee;

alter table app_user add drives_only boolean not null default false,
  add constraint driver_manages_nobody check (not (drives_only and leads_partner));
-- Not granted to partners themselves, because every user may update their own row.
grant update (drives_only) on app_user to yardline_accounts;

create function i_only_drive() returns boolean language sql stable
  return coalesce(current_setting('yardline.drives_only', true) = 'true', false);

drop function session_actor;
create function session_actor(session_id uuid)
returns table (
  id uuid, name text, role text, manages_users boolean, drives_only boolean, location_ids uuid[],
  org_id uuid, org_name text, org_type text, timezone text, owner_ids uuid[]
) language plpgsql stable security definer rows 1 set search_path = public, pg_temp as $$
begin
  return query
  select u.id, u.name, u.role, u.manages_users, u.drives_only, u.location_ids, o.id, o.name, o.type, o.timezone,
    case when u.role = 'external'
      then array(select c.org_a from connection c where c.org_b = o.id and c.status = 'active')
      else array[o.id] end
  from session s
  join app_user u on u.id = s.user_id
  join organisation o on o.id = u.org_id
  where s.id = session_id and s.expires_at > now() and u.active;
end $$;
revoke all on function session_actor from public;
grant execute on function session_actor to yardline_rest;

create or replace function enter_session(session_id uuid) returns json language plpgsql as $$
declare
  actor record;
begin
  select *, case role when 'employee' then 'yardline_employee' when 'external' then 'yardline_external'
    else 'yardline_staff' end as database_role
  into actor from session_actor(session_id);
  if not found then
    return null;
  end if;
  perform set_config('yardline.user', actor.id::text, true),
    set_config('yardline.org', actor.org_id::text, true),
    set_config('yardline.role', actor.role, true),
    set_config('yardline.manages_users', actor.manages_users::text, true),
    set_config('yardline.drives_only', actor.drives_only::text, true),
    set_config('yardline.locations', actor.location_ids::text, true),
    set_config('yardline.owners', actor.owner_ids::text, true),
    set_config('role', actor.database_role, true);
  return to_json(actor);
end $$;

alter policy own_yards on transport
  using (
    org_id = (select my_org()) and deleted_at is null
    and (from_location_id = any ((select my_locations())::uuid[]) or to_location_id = any ((select my_locations())::uuid[])
      or driver_user_id = (select my_id()))
  );
create policy only_what_i_drive on transport as restrictive to yardline_external
  using (not (select i_only_drive()) or driver_user_id = (select my_id()));
create policy not_for_drivers on work_order as restrictive to yardline_external using (not (select i_only_drive()));
create policy not_for_drivers on order_partner as restrictive to yardline_external using (not (select i_only_drive()));
create policy not_for_drivers on quote as restrictive to yardline_external using (not (select i_only_drive()));
create policy not_for_drivers on invoice as restrictive to yardline_external using (not (select i_only_drive()));
create policy not_for_drivers on share as restrictive to yardline_external using (not (select i_only_drive()));

-- A driver who was taken off a job can still send what they recorded for it.
alter table transport_past add driver_user_id uuid references app_user;
create or replace function remember_transport_past() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  insert into transport_past (transport_id, org_id, carrier_org_id, vehicle_id, from_location_id, to_location_id,
    was_loaded, driver_user_id)
  values (old.id, old.org_id, old.carrier_org_id, old.vehicle_id, old.from_location_id, old.to_location_id,
    old.loaded_at is not null, old.driver_user_id);
  return null;
end $$;
create or replace trigger remember_past
  after update of carrier_org_id, vehicle_id, from_location_id, to_location_id, driver_user_id on transport
  for each row when (
    (old.carrier_org_id, old.vehicle_id, old.from_location_id, old.to_location_id)
    is distinct from (new.carrier_org_id, new.vehicle_id, new.from_location_id, new.to_location_id)
    or (old.driver_user_id is not null and old.driver_user_id is distinct from new.driver_user_id)
  ) execute function remember_transport_past();

create or replace function owner_of_job(job uuid, car uuid) returns uuid
language sql stable security definer set search_path = public, pg_temp
return (
  select org_id from (
    select org_id, carrier_org_id, vehicle_id, from_location_id, to_location_id, driver_user_id
    from transport where id = job
    union all
    select org_id, carrier_org_id, vehicle_id, from_location_id, to_location_id, driver_user_id
    from transport_past where transport_id = job
  ) as had
  where org_id = any (my_owners()) and vehicle_id = coalesce(car, vehicle_id) and (driver_user_id = my_id() or case my_role()
    when 'external' then carrier_org_id = my_org() and not i_only_drive()
    when 'employee' then array[from_location_id, to_location_id] && my_locations()
    else true end)
  limit 1
);

-- The handovers that one signature was given for, when it covers several cars.
alter table handover add signed_for uuid[] not null default '{}';

alter table transport_problem
  drop constraint transport_problem_kind_check,
  add check (kind in ('not_ready', 'wont_start', 'nobody_there', 'other', 'handover', 'left_behind'));

-- So that a pasted list finds its plates.
alter table vehicle add plate_key text not null generated always as (fold(plate)) stored;
create index on vehicle (org_id, plate_key) where deleted_at is null;

-- So that the cars of an import can be booked.
alter table import_job add vehicle_ids uuid[] not null default '{}';
grant update (vehicle_ids) on import_job to yardline_staff;

-- A trip's timeline has the lines of its cars from while they were on it, and the line by which one left.
alter table activity add trip_id uuid, add left_trip_id uuid;
create index on activity (trip_id) where trip_id is not null;
create index on activity (left_trip_id) where left_trip_id is not null;

-- A notification can open a trip. Every stored row passed the narrower check.
alter domain target_type drop constraint target_type_check;
alter domain target_type add constraint target_type_check
  check (value in ('vehicle', 'transport', 'order', 'quote', 'invoice', 'appointment', 'trip')) not valid;

create or replace function can_read(target_type text, target_id uuid) returns boolean language plpgsql stable as $$
begin
  case target_type
    when 'vehicle' then return exists (select from vehicle where id = target_id);
    when 'transport' then return exists (select from transport where id = target_id and deleted_at is null);
    when 'trip' then return exists (select from transport where trip_id = target_id and deleted_at is null);
    when 'order' then return exists (select from work_order where id = target_id and deleted_at is null);
    when 'quote' then return exists (select from quote where id = target_id and deleted_at is null);
    when 'invoice' then return exists (select from invoice where id = target_id and deleted_at is null);
    when 'appointment' then return exists (select from appointment where id = target_id and deleted_at is null);
  end case;
end $$;

-- A table without statistics is left alone, or a new database would plan for empty tables.
do $$
begin
  if exists (select from pg_stats where schemaname = 'public' and tablename = 'transport') then
    analyze transport, vehicle;
  end if;
end $$;

-- Few of a carrier's transports are cancelled, so its list of those would read all the others.
create index on transport (carrier_org_id, window_start, id) where deleted_at is null and status = 'cancelled';
