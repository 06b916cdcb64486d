-- Asks the record's own policies, so that what is said about a record is hidden whenever the record is.
create function can_read(target_type text, target_id uuid) returns boolean language plpgsql stable as $$
begin
  case target_type
    when 'vehicle' then return exists (select from vehicle where id = target_id);
    when 'transport' then return exists (select from transport where id = target_id and deleted_at is null);
    when 'order' then return exists (select from work_order where id = target_id and deleted_at is null);
    when 'quote' then return exists (select from quote where id = target_id and deleted_at is null);
    when 'invoice' then return exists (select from invoice where id = target_id and deleted_at is null);
  end case;
end $$;

create domain target_type as text check (value in ('vehicle', 'transport', 'order', 'quote', 'invoice'));

create table activity (
  id uuid primary key,
  org_id uuid not null,
  target_type target_type not null,
  target_id uuid not null,
  actor_id uuid not null,
  actor_name text not null,
  action text not null,
  summary text not null,
  changes jsonb not null,
  note text,
  -- Of the partners who can read the record, all or just one may read this row. That keeps rivals apart.
  for_all_partners boolean not null,
  partner_org_id uuid,
  occurred_at timestamptz(3) not null,
  created_at timestamptz(3) not null default clock_timestamp()
);
create index on activity (target_id, created_at, id);
create index on activity (org_id, created_at, id);

alter table activity enable row level security;
grant select on activity to yardline_user;
grant insert on activity to yardline_effects;
create policy of_readable on activity for select to yardline_staff, yardline_employee
  using (org_id = (select my_org()) and can_read(target_type, target_id));
create policy meant_for_partner on activity for select to yardline_external
  using (
    org_id = any ((select my_owners())::uuid[]) and (for_all_partners or partner_org_id = (select my_org()))
    and can_read(target_type, target_id)
  );
create policy effects on activity for insert to yardline_effects with check (org_id = (select effects_org()));

create table subscription (
  id uuid primary key,
  org_id uuid not null references organisation,
  user_id uuid not null references app_user,
  target_type text not null check (target_type in ('vehicle', 'order')),
  target_id uuid not null,
  unique (target_id, user_id)
);
create index on subscription (user_id, id);

alter table subscription enable row level security;
grant select, insert, delete on subscription to yardline_user;
grant select on subscription to yardline_effects;
create policy own on subscription to yardline_user
  using (user_id = (select my_id()) and can_read(target_type, target_id));
create policy effects on subscription for select to yardline_effects using (org_id = (select effects_org()));

create table notification (
  id uuid primary key,
  org_id uuid not null,
  user_id uuid not null references app_user,
  target_type target_type,
  target_id uuid,
  text text not null,
  read_at timestamptz(3),
  created_at timestamptz(3) not null default clock_timestamp()
);
create index on notification (user_id, created_at, id);
create index on notification (user_id, created_at, id) where read_at is null;

alter table notification enable row level security;
grant select, update (read_at) on notification to yardline_user;
grant insert on notification to yardline_effects;
create policy own on notification to yardline_user
  using (
    user_id = (select my_id()) and org_id = any ((select my_owners())::uuid[])
    and (target_id is null or can_read(target_type, target_id))
  );
create policy effects on notification for insert to yardline_effects with check (org_id = (select effects_org()));
