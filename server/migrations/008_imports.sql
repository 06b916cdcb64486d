create table import_job (
  id uuid primary key,
  org_id uuid not null references organisation,
  entity text not null check (entity = 'vehicles'),
  status text not null check (status in ('preview', 'committed', 'failed')),
  file_name text,
  row_count integer not null,
  valid_count integer not null,
  inserted_count integer not null default 0,
  columns jsonb not null,
  mileage_unit text check (mileage_unit in ('km', 'miles')),
  error_rows jsonb not null,
  -- What a commit will add, as JSON. It holds prices, and is emptied by the commit.
  valid_rows text not null,
  created_at timestamptz(3) not null default now()
);
create index on import_job (org_id, created_at, id);
create index on import_job (created_at) where status = 'preview';

alter table import_job enable row level security;
grant insert, update (status, valid_count, inserted_count, error_rows, valid_rows)
  on import_job to yardline_staff;
grant select on import_job to yardline_user;
create policy admins on import_job to yardline_staff using (org_id = (select my_org()) and (select i_am_admin()));
