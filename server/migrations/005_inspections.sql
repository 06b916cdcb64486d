-- A vehicle is in the caller's care if they can read it, or if it is on an open pickup to one of their locations.
-- The function runs under the caller's own policies.
create function vehicles_due_at_my_yards() returns setof uuid language plpgsql stable rows 50 as $$
begin
  return query select vehicle_id from transport
    where type = 'pickup' and is_open and deleted_at is null
      and to_location_id = any (my_locations()) and my_role() = 'employee';
end $$;
create index on transport (to_location_id) where type = 'pickup' and is_open and deleted_at is null;

create table inspection (
  id uuid primary key,
  org_id uuid not null,
  vehicle_id uuid not null,
  kind text not null check (kind in ('receive', 'return')),
  items jsonb not null,
  damages jsonb not null default '[]',
  -- The photos that were taken, whether or not they have arrived.
  photo_ids uuid[] not null default '{}',
  signature jsonb,
  odometer_km integer not null check (odometer_km >= 0),
  odometer_confirmed boolean not null,
  odometer_doubted boolean not null default false,
  fuel_pct integer not null check (fuel_pct between 0 and 100),
  location_id uuid not null,
  transport_id uuid references transport,
  inspector_id uuid not null references app_user,
  -- Names as they were then, since a signed record must not change with a new plate.
  vehicle jsonb not null,
  inspector_name text not null,
  location_name text not null,
  transport_number text,
  performed_at timestamptz(3) not null,
  created_at timestamptz(3) not null default now(),
  deleted_at timestamptz(3),
  foreign key (vehicle_id, org_id) references vehicle (id, org_id),
  foreign key (location_id, org_id) references location (id, org_id)
);
create index on inspection (vehicle_id, performed_at, id);
create index on inspection (org_id, performed_at, id) where deleted_at is null;
create index on inspection (location_id, performed_at, id) where deleted_at is null;
create index on inspection (inspector_id, performed_at, id) where deleted_at is null;
create index on inspection (transport_id) where transport_id is not null;

-- Only the effects role inserts, because the inspector may have lost sight of the vehicle by the time that
-- the phone has a signal.
alter table inspection enable row level security;
grant select on inspection to yardline_user;
grant update (deleted_at) on inspection to yardline_staff;
grant select, insert, update (odometer_doubted) on inspection to yardline_effects;
-- `offset 0` has each row ask for its own vehicle, where the planner would gather the whole fleet first.
create policy in_care on inspection for select to yardline_staff, yardline_employee
  using (
    org_id = (select my_org()) and ((select i_am_admin()) or (deleted_at is null and (
      exists (select from vehicle where vehicle.id = inspection.vehicle_id offset 0)
      or vehicle_id in (select vehicles_due_at_my_yards())
    )))
  );
create policy admin_deletes on inspection for update to yardline_staff
  using (org_id = (select my_org()) and (select i_am_admin()));
create policy effects on inspection to yardline_effects using (org_id = (select effects_org()));

alter table vehicle add column last_inspection_id uuid;
-- Where a rerouted pickup was due before, so that an inspection done there is still taken.
alter table transport add column earlier_destination_ids uuid[] not null default '{}';

create table photo (
  id uuid primary key,
  org_id uuid not null,
  vehicle_id uuid not null,
  -- No foreign key: with damage, a photo arrives before its inspection.
  inspection_id uuid,
  transport_id uuid references transport,
  storage_key text not null unique,
  sha256 text not null,
  -- Of the file as it was sent, to tell a repeat from another photo under the same id.
  upload_sha256 text not null,
  width integer not null,
  height integer not null,
  uploader_org_id uuid not null references organisation,
  taken_at timestamptz(3) not null,
  created_at timestamptz(3) not null default now(),
  deleted_at timestamptz(3),
  check (inspection_id is null or transport_id is null),
  foreign key (vehicle_id, org_id) references vehicle (id, org_id)
);
create index on photo (vehicle_id, taken_at, id);
create index on photo (transport_id) where transport_id is not null;

-- Both run under the caller's own policies.
create function can_read_transport(job uuid) returns boolean language plpgsql stable as $$
begin
  return exists (select from transport where id = job);
end $$;
create function is_in_readable_proof(job uuid, photo_id uuid) returns boolean language plpgsql stable as $$
begin
  return exists (select from transport_proof where transport_id = job and photo_id = any (photo_ids));
end $$;

alter table photo enable row level security;
grant select on photo to yardline_user;
grant select, insert, update (inspection_id, deleted_at) on photo to yardline_effects;
create policy in_care on photo for select to yardline_staff, yardline_employee
  using (
    org_id = (select my_org()) and deleted_at is null
    and case when transport_id is not null then can_read_transport(transport_id) else
      exists (select from vehicle where vehicle.id = photo.vehicle_id offset 0)
      or vehicle_id in (select vehicles_due_at_my_yards())
    end
  );
create policy own_proofs on photo for select to yardline_external
  using (
    org_id = any ((select my_owners())::uuid[]) and deleted_at is null and can_read_transport(transport_id)
    and (uploader_org_id = (select my_org()) or (uploader_org_id = org_id and is_in_readable_proof(transport_id, id)))
  );
create policy effects on photo to yardline_effects using (org_id = (select effects_org()));

grant select (org_id, transport_id, photo_ids) on transport_proof to yardline_effects;
create policy counts_photos on transport_proof for select to yardline_effects using (org_id = (select effects_org()));

-- A file is announced here before it is written, and struck off as its photo commits. What stays behind names
-- the orphans exactly, so a server that is started on the wrong database deletes nobody's photos.
create table photo_upload (
  storage_key text primary key,
  org_id uuid not null,
  abandoned boolean not null default false,
  created_at timestamptz(3) not null default now()
);
alter table photo_upload enable row level security;
grant select, insert, delete on photo_upload to yardline_effects;
create policy effects on photo_upload to yardline_effects using (org_id = (select effects_org()));
