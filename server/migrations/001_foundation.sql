create extension if not exists pg_trgm;
create extension if not exists unaccent;

-- Who is asking. A request's first statement sets these for its transaction. Policies read them as
-- (select my_org()), which PostgreSQL works out once a statement rather than once a row.
create function my_id() returns uuid language sql stable
  return nullif(current_setting('yardline.user', true), '')::uuid;
create function my_org() returns uuid language sql stable
  return nullif(current_setting('yardline.org', true), '')::uuid;
create function my_role() returns text language sql stable
  return current_setting('yardline.role', true);
create function i_am_admin() returns boolean language sql stable
  return current_setting('yardline.role', true) = 'admin';
create function my_locations() returns uuid[] language sql stable
  return nullif(current_setting('yardline.locations', true), '')::uuid[];
-- A partner's actively connected owners; for anyone else, their own organisation.
create function my_owners() returns uuid[] language sql stable
  return nullif(current_setting('yardline.owners', true), '')::uuid[];
-- The one organisation that the effects role may touch.
create function effects_org() returns uuid language sql stable
  return nullif(current_setting('yardline.effects_org', true), '')::uuid;

-- Search ignores case, accents, spaces, hyphens and full stops. A search_key joins its folded parts
-- with spaces, so that no match can straddle two of them.
create function fold(phrase text) returns text language sql immutable parallel safe
  return regexp_replace(lower(unaccent('unaccent'::regdictionary, coalesce(phrase, ''))), '[\s.-]', '', 'g');

-- A text's characters, alone and in pairs: what an index needs for a phrase that is too short for a trigram.
-- Not a substr() for each pair, which counts its way through the whole of a long text every time.
create function short_grams(key text) returns text[] language sql immutable strict parallel safe
  return string_to_array(key, null)
    || array(select unnest(string_to_array(left(key, -1), null)) || unnest(string_to_array(substr(key, 2), null)));

-- Row policies keep LIKE from using an index, so this finds candidates with the owner's rights. The
-- caller then reads them under the policies. Null means that the phrase is too common to be worth it.
create function search_candidates(source text, phrase text) returns uuid[]
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  needle text := fold(phrase);
  pattern text := '%' || regexp_replace(needle, '[\\%_]', '\\\&', 'g') || '%';
  is_common boolean;
  found_ids uuid[];
begin
  if source not in ('vehicle', 'transport', 'work_order', 'quote', 'invoice') or needle = '' then
    return null;
  end if;
  -- The index gathers every match before it gives the first, so a sample of some 1,000 records rules out a phrase
  -- that 1% of them hold. It spans all history: the start of today's numbers is common only among the latest.
  -- A phrase that is common for others alone still takes the index, unless the caller has fewer records than that.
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
  execute format(
    'select array(select id from %I where org_id = any($1) and %s limit 1001)',
    source, case when needle ~ '[[:alnum:]]{3}' then 'search_key like $2'
      else 'short_grams(search_key) collate "C" @> $3 and strpos(search_key, $4) > 0' end
  ) into found_ids using my_owners(), pattern, short_grams(needle), needle;
  return case when cardinality(found_ids) <= 1000 then found_ids end;
end $$;
revoke all on function search_candidates from public;
grant execute on function search_candidates to yardline_user;

-- Ids that clients chose, with a digest of what they sent. No role reads this table directly.
create table claimed_id (
  id uuid primary key,
  digest bytea not null
);
alter table claimed_id enable row level security;

-- A second claim waits here until the first has committed, so ten at once have one effect.
create function claim_id(wanted uuid, content_digest bytea) returns text
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  insert into claimed_id values (wanted, content_digest) on conflict do nothing;
  if found then
    return 'new';
  end if;
  return (select case when digest = content_digest then 'repeat' else 'taken' end from claimed_id where id = wanted);
end $$;
revoke all on function claim_id from public;
grant execute on function claim_id to yardline_user;
