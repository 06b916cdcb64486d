create table appointment (
  id uuid primary key,
  org_id uuid not null references organisation,
  title text not null,
  kind text not null check (kind in ('appointment', 'task')),
  start timestamptz(3) not null,
  "end" timestamptz(3) not null check ("end" > start),
  user_id uuid,
  location_id uuid,
  vehicle_id uuid,
  created_at timestamptz(3) not null default now(),
  deleted_at timestamptz(3),
  foreign key (user_id, org_id) references app_user (id, org_id),
  foreign key (location_id, org_id) references location (id, org_id),
  foreign key (vehicle_id, org_id) references vehicle (id, org_id)
);
create index on appointment (org_id, start, id) where deleted_at is null;
create index on appointment (location_id, start, id) where deleted_at is null;
create index on appointment (user_id, start, id) where deleted_at is null;
create index on appointment (vehicle_id) where vehicle_id is not null;

alter table appointment enable row level security;
grant select on appointment to yardline_user;
grant insert, update on appointment to yardline_staff, yardline_employee;
create policy whole_calendar on appointment to yardline_staff using (org_id = (select my_org()));
create policy own_time on appointment to yardline_employee
  using (org_id = (select my_org()) and user_id = (select my_id()));
create policy own_yards on appointment for select to yardline_employee
  using (org_id = (select my_org()) and location_id = any ((select my_locations())::uuid[]));
