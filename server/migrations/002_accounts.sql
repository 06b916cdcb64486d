create table organisation (
  id uuid primary key,
  name text not null,
  type text not null check (type in ('owner', 'supplier', 'contractor', 'customer')),
  timezone text not null,
  currency text not null,
  created_at timestamptz(3) not null default now()
);

create table connection (
  id uuid primary key,
  org_a uuid not null references organisation,
  org_b uuid references organisation,
  status text not null check (status in ('invited', 'active', 'revoked')),
  -- What the owner calls the partner, and what the partner is to this owner.
  name text not null,
  type text not null check (type in ('supplier', 'contractor', 'customer')),
  email text not null,
  created_at timestamptz(3) not null default now(),
  check (status <> 'active' or org_b is not null)
);
create index on connection (org_a, name, id);
create unique index connection_active on connection (org_b, org_a) where status = 'active';

alter table connection enable row level security;
grant select on connection to yardline_user, yardline_effects;
grant insert, update (status) on connection to yardline_staff;
grant select, update on connection to yardline_accounts;
create policy own_network on connection for select to yardline_staff, yardline_employee
  using (org_a = (select my_org()));
create policy own_owners on connection for select to yardline_external
  using (org_b = (select my_org()) and status = 'active');
create policy admin_invites on connection for insert to yardline_staff
  with check (org_a = (select my_org()) and (select i_am_admin()) and status = 'invited' and org_b is null);
create policy admin_revokes on connection for update to yardline_staff
  using (org_a = (select my_org()) and (select i_am_admin())) with check (status = 'revoked');
create policy effects on connection for select to yardline_effects using (org_a = (select effects_org()));
create policy accounts on connection to yardline_accounts using (true);

alter table organisation enable row level security;
grant select on organisation to yardline_user, yardline_effects;
grant update (name, timezone, currency) on organisation to yardline_staff;
grant select, insert, update (timezone) on organisation to yardline_accounts;
create policy self_and_partners on organisation for select to yardline_staff, yardline_employee
  using (id = any (array(select org_b from connection) || my_org()));
create policy self_and_owners on organisation for select to yardline_external
  using (id = any ((select my_owners() || my_org())::uuid[]));
create policy admin_edits on organisation for update to yardline_staff
  using (id = (select my_org()) and (select i_am_admin()));
create policy effects on organisation for select to yardline_effects
  using (id = any (array(select org_b from connection) || effects_org()));
create policy accounts on organisation to yardline_accounts using (true);

create table app_user (
  id uuid primary key,
  auth_sub text not null generated always as (id::text) stored,
  org_id uuid not null references organisation,
  name text not null,
  email text not null unique,
  role text not null check (role in ('admin', 'planner', 'employee', 'external')),
  push_token text,
  location_ids uuid[] not null default '{}',
  active boolean not null default true,
  leads_partner boolean not null default false,
  manages_users boolean not null generated always as (role = 'admin' or leads_partner) stored,
  muted_topics text[] not null default '{}',
  created_at timestamptz(3) not null default now(),
  unique (id, org_id)
);
create index on app_user (org_id, name, id);

create function i_manage_users() returns boolean language sql stable
  return current_setting('yardline.manages_users', true) = 'true';

alter table app_user enable row level security;
grant select, update (name, muted_topics, push_token) on app_user to yardline_user;
grant update (role, location_ids, active) on app_user to yardline_staff;
grant update (active) on app_user to yardline_external;
grant select on app_user to yardline_effects;
grant select, insert on app_user to yardline_accounts;
create policy colleagues on app_user for select to yardline_user using (org_id = (select my_org()));
create policy own_profile on app_user for update to yardline_user
  using (id = (select my_id())) with check (id = (select my_id()) and role = (select my_role()));
create policy manager_edits on app_user for update to yardline_user
  using (org_id = (select my_org()) and (select i_manage_users()));
create policy effects on app_user for select to yardline_effects
  using (org_id = any (array(select org_b from connection where status = 'active') || effects_org()));
create policy accounts on app_user to yardline_accounts using (true);

create table credential (
  user_id uuid primary key references app_user,
  password_hash text not null
);
alter table credential enable row level security;
grant select, insert, update on credential to yardline_accounts;
create policy accounts on credential to yardline_accounts using (true);

create table session (
  id uuid primary key,
  user_id uuid not null references app_user,
  refresh_hash text not null unique,
  -- Still accepted until its successor is used, in case the answer that carried the successor was lost.
  previous_hash text unique,
  expires_at timestamptz(3) not null
);
create index on session (user_id);
alter table session enable row level security;
grant select, insert, update, delete on session to yardline_accounts;
create policy accounts on session to yardline_accounts using (true);

create table sign_in_attempt (
  key text primary key,
  count integer not null,
  since timestamptz(3) not null default now()
);
create index on sign_in_attempt (since);
alter table sign_in_attempt enable row level security;
grant select, insert, update, delete on sign_in_attempt to yardline_accounts;
create policy accounts on sign_in_attempt to yardline_accounts using (true);

create table invite (
  token_hash text primary key,
  kind text not null check (kind in ('setup', 'user', 'reset', 'connection')),
  org_id uuid references organisation,
  email text,
  role text check (role in ('admin', 'planner', 'employee', 'external')),
  location_ids uuid[] not null default '{}',
  connection_id uuid references connection,
  -- The organisation was added without a time zone, and takes that of whoever accepts.
  sets_zone boolean not null default false,
  -- A link dies with its author's right to give it. Null for links from the command line.
  created_by uuid references app_user,
  expires_at timestamptz(3) not null default now() + interval '7 days'
);
alter table invite enable row level security;
grant select, insert, update, delete on invite to yardline_accounts;
create policy accounts on invite to yardline_accounts using (true);

-- The only thing that a resting connection may call.
create function session_actor(session_id uuid)
returns table (
  id uuid, name text, role text, manages_users boolean, location_ids uuid[],
  org_id uuid, org_name text, org_type text, timezone text, owner_ids uuid[]
) language plpgsql stable security definer rows 1 set search_path = public, pg_temp as $$
begin
  return query
  select u.id, u.name, u.role, u.manages_users, u.location_ids, o.id, o.name, o.type, o.timezone,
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
