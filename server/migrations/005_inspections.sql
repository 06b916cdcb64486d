-- Whether the vehicle is at one of the employee's locations, or on an open pickup to one. It runs under
-- the caller's own policies.
create function is_in_my_care(car uuid) returns boolean language plpgsql stable as $$
begin
  return exists (select from vehicle where id = car) or exists (
    select from transport
    where vehicle_id = car and type = 'pickup' and status in ('requested', 'scheduled', 'in_transit')
      and to_location_id = any (my_locations())
  );
end $$;

create table inspection (
  id uuid primary key,
  org_id uuid not null,
  vehicle_id uuid not null,
  kind text not null check (kind in ('receive', 'return')),
  items jsonb not null,
  odometer_km integer not null check (odometer_km >= 0),
  odometer_confirmed boolean not null,
  odometer_doubted boolean not null default false,
  fuel_pct integer not null check (fuel_pct between 0 and 100),
  location_id uuid not null,
  transport_id uuid references transport,
  inspector_id uuid not null references app_user,
  performed_at timestamptz(3) not null,
  created_at timestamptz(3) not null default now(),
  deleted_at timestamptz(3),
  foreign key (vehicle_id, org_id) references vehicle (id, org_id),
  foreign key (location_id, org_id) references location (id, org_id)
);
create index on inspection (vehicle_id, performed_at, id) where deleted_at is null;
create index on inspection (org_id, performed_at, id) where deleted_at is null;

alter table inspection enable row level security;
grant select on inspection to yardline_user;
grant update (deleted_at) on inspection to yardline_staff;
grant select, insert, update (odometer_doubted) on inspection to yardline_effects;
create policy staff_reads on inspection for select to yardline_staff
  using (org_id = (select my_org()) and (deleted_at is null or (select i_am_admin())));
create policy admin_deletes on inspection for update to yardline_staff
  using (org_id = (select my_org()) and (select i_am_admin()));
create policy in_care on inspection for select to yardline_employee
  using (org_id = (select my_org()) and deleted_at is null and is_in_my_care(vehicle_id));
create policy effects on inspection to yardline_effects using (org_id = (select effects_org()));
