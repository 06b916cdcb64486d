-- Lists now name the caller's organisation and yards and are planned for those values, so the planner can have the
-- true statistics back.
alter table vehicle alter org_id reset (n_distinct);
alter table transport alter org_id reset (n_distinct);
alter table inspection alter org_id reset (n_distinct), alter location_id reset (n_distinct),
  alter inspector_id reset (n_distinct);
alter table photo alter org_id reset (n_distinct);
alter table work_order alter org_id reset (n_distinct), alter location_id reset (n_distinct),
  alter assignee_user_id reset (n_distinct);
alter table quote alter org_id reset (n_distinct);
alter table invoice alter org_id reset (n_distinct);
alter table share alter owner_org_id reset (n_distinct), alter org_id reset (n_distinct);
alter table activity alter org_id reset (n_distinct);
alter table appointment alter org_id reset (n_distinct), alter location_id reset (n_distinct);
-- The locations of vehicles and transports keep their setting. Without it, the planner expects an employee's policy
-- to leave very few rows, and sorts a busy yard's whole history for one page.

-- For an employee's pipeline and choice of makes.
create index on vehicle (location_id, make_key) where deleted_at is null;
create index on vehicle (location_id, stage_id, created_at, id) where deleted_at is null;

-- The same rule as before. can_read() ran a query for each row, which took seconds on a long list with few matches.
-- Written out, it lets PostgreSQL gather the readable records once instead.
drop policy of_readable on activity;
create policy own on activity for select to yardline_staff, yardline_employee using (org_id = (select my_org()));
alter policy meant_for_partner on activity
  using (org_id = any ((select my_owners())::uuid[]) and (for_all_partners or partner_org_id = (select my_org())));
create policy of_readable_record on activity as restrictive for select to yardline_user
  using (
    case target_type
      when 'vehicle' then exists (select from vehicle where id = target_id)
      when 'transport' then exists (select from transport where id = target_id and deleted_at is null)
      when 'order' then exists (select from work_order where id = target_id and deleted_at is null)
      when 'quote' then exists (select from quote where id = target_id and deleted_at is null)
      when 'invoice' then exists (select from invoice where id = target_id and deleted_at is null)
    end
  );

-- Stored, because folding each row's text during a search is slow.
alter table activity add column search_key text not null generated always as (fold(summary)) stored;
alter table notification add column search_key text not null generated always as (fold(text)) stored;

-- It takes far longer than the default cost says, and the planner should not call it for each row of a table.
alter function short_grams cost 5000;

-- Row policies keep LIKE from using an index, so this finds candidates with the database admin's rights. The caller
-- then reads them under the policies. Null means that the phrase is too common for the index to help.
create or replace function search_candidates(source text, phrase text) returns uuid[]
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  needle text := fold(phrase);
  pattern text := '%' || regexp_replace(needle, '[\\%_]', '\\\&', 'g') || '%';
  -- A pair's two characters are far more common than the pair, so the index is asked for the pair alone.
  grams text[] := case when length(needle) <= 2 then array[needle] else short_grams(needle) end;
  is_common boolean;
  found_ids uuid[];
begin
  if source not in ('vehicle', 'transport', 'work_order', 'quote', 'invoice', 'notification') or needle = '' then
    return null;
  end if;
  -- The index gathers every match before it returns the first, which is wasted on a common phrase. So a sample of
  -- about 1,000 records comes first, and a phrase that 1% of them hold counts as common. If only other organisations'
  -- records hold it, the index is still used, unless the caller has fewer records than there are matches.
  execute format(
    'select hits >= 10 and (own_hits > 0 or hits > own) from (
      select count(*) filter (where is_hit) as hits, count(*) filter (where is_own) as own,
        count(*) filter (where is_hit and is_own) as own_hits
      from (select strpos(search_key, $2) > 0 as is_hit, org_id = any($1) as is_own
        from %I tablesample system ($3) repeatable (0) offset 0) sample) counts', source
  ) into is_common
  using my_owners(), needle, (select 100 * 1000 / greatest(reltuples, 1000) from pg_class where oid = source::regclass);
  if is_common then
    return null;
  end if;
  -- With `offset 0` only the search index is read, and not also the whole index of the organisation.
  execute format(
    'select array(
      select id from (select id, org_id from %I where %s offset 0) as matches where org_id = any($1) limit 1001)',
    source, case when needle ~ '[[:alnum:]]{3}' then 'search_key like $2'
      else 'short_grams(search_key) collate "C" @> $3 and strpos(search_key, $4) > 0' end
  ) into found_ids using my_owners(), pattern, grams, needle;
  return case when cardinality(found_ids) <= 1000 then found_ids end;
end $$;

-- Tables without statistics are left alone, or a new database would plan for empty tables.
do $$
declare
  name text;
begin
  for name in select distinct tablename from pg_stats where schemaname = 'public' loop
    execute format('analyze %I', name);
  end loop;
end $$;
