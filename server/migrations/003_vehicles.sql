create table location (
  id uuid primary key,
  org_id uuid not null references organisation,
  name text not null,
  address text not null default '',
  created_at timestamptz(3) not null default now(),
  deleted_at timestamptz(3),
  unique (id, org_id)
);
-- An import names locations, so no two may read the same.
create unique index location_name on location (org_id, fold(name)) where deleted_at is null;

alter table location enable row level security;
grant select on location to yardline_user, yardline_effects;
grant insert, update (name, address, deleted_at) on location to yardline_staff;
grant insert on location to yardline_accounts;
create policy own on location for select to yardline_staff, yardline_employee using (org_id = (select my_org()));
create policy admin_edits on location to yardline_staff using (org_id = (select my_org()) and (select i_am_admin()));
create policy effects on location for select to yardline_effects using (org_id = (select effects_org()));
create policy accounts on location for insert to yardline_accounts with check (true);

create table stage (
  id uuid primary key,
  org_id uuid not null references organisation,
  name text not null,
  position integer not null,
  deleted_at timestamptz(3),
  unique (id, org_id),
  -- Deferrable, so that one statement can reorder several.
  constraint stage_position exclude (org_id with =, position with =) where (deleted_at is null) deferrable
);

alter table stage enable row level security;
grant select on stage to yardline_user, yardline_effects;
grant insert, update (name, position, deleted_at) on stage to yardline_staff;
grant insert on stage to yardline_accounts;
create policy own on stage for select to yardline_staff, yardline_employee using (org_id = (select my_org()));
create policy admin_edits on stage to yardline_staff using (org_id = (select my_org()) and (select i_am_admin()));
create policy effects on stage for select to yardline_effects using (org_id = (select effects_org()));
create policy accounts on stage for insert to yardline_accounts with check (true);

create domain vehicle_status as text
  check (value in ('incoming', 'in_stock', 'in_work', 'in_transport', 'returned', 'delivered'));

create table vehicle (
  id uuid primary key,
  org_id uuid not null,
  vin text not null check (vin ~ '^[A-HJ-NPR-Z0-9]{17}$'),
  plate text,
  make text,
  model text,
  year integer,
  stage_id uuid not null,
  customer_org_id uuid references organisation,
  cover_photo_id uuid,
  -- The creation event.
  first_status vehicle_status not null,
  first_location_id uuid not null,
  first_mileage_km integer,
  -- Worked out from the vehicle's events, and written by the effects role alone.
  status vehicle_status not null,
  location_id uuid not null,
  mileage_km integer check (mileage_km >= 0),
  version integer not null default 1,
  created_at timestamptz(3) not null default now(),
  updated_at timestamptz(3) not null default now(),
  deleted_at timestamptz(3),
  make_key text not null generated always as (fold(make)) stored,
  search_key text not null
    generated always as (fold(plate) || ' ' || lower(vin) || ' ' || fold(make) || fold(model)) stored,
  constraint vehicle_vin unique (org_id, vin),
  unique (id, org_id),
  foreign key (location_id, org_id) references location (id, org_id),
  foreign key (stage_id, org_id) references stage (id, org_id)
);
create index on vehicle (org_id, created_at, id) where deleted_at is null;
create index on vehicle (org_id, created_at, id) where deleted_at is not null;
create index on vehicle (org_id, status, created_at, id) where deleted_at is null;
create index on vehicle (org_id, make_key, created_at, id) where deleted_at is null;
create index on vehicle (org_id, year, created_at, id) where deleted_at is null;
create index on vehicle (location_id, created_at, id) where deleted_at is null;
create index on vehicle (stage_id, created_at, id) include (org_id, location_id) where deleted_at is null;
create index on vehicle (customer_org_id, created_at, id) where customer_org_id is not null;
create index on vehicle using gin (search_key gin_trgm_ops);
create index on vehicle using gin (short_grams(search_key) collate "C");

alter table vehicle enable row level security;
grant select on vehicle to yardline_user;
grant insert, update (vin, plate, make, model, year, stage_id, customer_org_id, version, updated_at)
  on vehicle to yardline_staff, yardline_employee;
grant update (deleted_at) on vehicle to yardline_staff;
grant select, update on vehicle to yardline_effects;
create policy whole_fleet on vehicle to yardline_staff
  using (org_id = (select my_org()) and (deleted_at is null or (select i_am_admin())));
create policy own_yards on vehicle to yardline_employee
  using (org_id = (select my_org()) and location_id = any ((select my_locations())::uuid[]) and deleted_at is null);
create policy effects on vehicle to yardline_effects using (org_id = (select effects_org()));

-- Apart from the vehicle, because a policy hides rows and not columns.
create table vehicle_price (
  vehicle_id uuid primary key,
  org_id uuid not null,
  purchase_price numeric(11, 2) check (purchase_price >= 0),
  sale_price numeric(11, 2) check (sale_price >= 0),
  foreign key (vehicle_id, org_id) references vehicle (id, org_id)
);
alter table vehicle_price enable row level security;
grant select, insert, update on vehicle_price to yardline_staff;
create policy staff_reads on vehicle_price for select to yardline_staff using (org_id = (select my_org()));
create policy admin_edits on vehicle_price to yardline_staff
  using (org_id = (select my_org()) and (select i_am_admin()));

-- An edit as an event: only the fields that it changed are set.
create table vehicle_edit (
  id uuid primary key,
  org_id uuid not null,
  vehicle_id uuid not null,
  status vehicle_status,
  location_id uuid,
  mileage_km integer,
  edited_at timestamptz(3) not null,
  foreign key (vehicle_id, org_id) references vehicle (id, org_id),
  foreign key (location_id, org_id) references location (id, org_id)
);
create index on vehicle_edit (vehicle_id);
alter table vehicle_edit enable row level security;
grant insert on vehicle_edit to yardline_staff, yardline_employee;
grant select on vehicle_edit to yardline_effects;
create policy editor on vehicle_edit for insert to yardline_staff, yardline_employee
  with check (exists (select from vehicle where id = vehicle_id) and (status is null or (select i_am_admin())));
create policy effects on vehicle_edit for select to yardline_effects using (org_id = (select effects_org()));
