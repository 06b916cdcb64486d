-- How often a user or an organisation has done a limited thing since `since`. No role reads this table directly.
create table usage_count (
  holder_id uuid not null,
  kind text not null,
  count integer not null default 1,
  since timestamptz(3) not null default now(),
  primary key (holder_id, kind)
);
alter table usage_count enable row level security;

-- Counts one more for the caller, or for the caller's organisation. The first use after an hour starts a new hour.
create function count_use(what text, for_organisation boolean, out count integer, out seconds_left integer)
language sql security definer set search_path = public, pg_temp as $$
  insert into usage_count as so_far (holder_id, kind)
  values (case when for_organisation then my_org() else my_id() end, what)
  on conflict (holder_id, kind) do update set
    count = case when so_far.since > now() - interval '1 hour' then so_far.count + 1 else 1 end,
    since = case when so_far.since > now() - interval '1 hour' then so_far.since else now() end
  returning count, ceil(extract(epoch from since + interval '1 hour' - now()))::integer
$$;
revoke all on function count_use from public;
grant execute on function count_use to yardline_user, yardline_effects;
