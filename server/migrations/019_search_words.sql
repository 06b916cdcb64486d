drop function search_candidates(text, text);

-- The records that hold all of these words, in any order. Row policies keep LIKE from using an index, so this finds
-- candidates with the database admin's rights. The caller then reads them under the policies. Null means that the
-- words are too common for the index to help.
create function search_candidates(source text, words text[]) returns uuid[]
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  needle text;
  holds_all text[];
  by_index text[];
  grams text[];
  is_common boolean;
  found_ids uuid[];
begin
  for needle in select distinct fold(word) from unnest(words) word where fold(word) <> '' loop
    holds_all := holds_all || format('strpos(search_key, %L) > 0', needle);
    if needle ~ '[[:alnum:]]{3}' then
      by_index := by_index || format('search_key like %L', '%' || regexp_replace(needle, '[\\%_]', '\\\&', 'g') || '%');
    else
      -- A pair's two characters are far more common than the pair, so the index is asked for the pair alone.
      grams := grams || case when length(needle) <= 2 then array[needle] else short_grams(needle) end;
    end if;
  end loop;
  if source not in ('vehicle', 'transport', 'work_order', 'quote', 'invoice', 'notification') or holds_all is null then
    return null;
  end if;
  if grams is not null then
    by_index := by_index || format('short_grams(search_key) collate "C" @> %L::text[]', grams);
  end if;
  -- The index gathers every match before it returns the first, which is wasted on common words. So a sample of
  -- about 1,000 records comes first, and words that 1% of them hold count as common. If only other organisations'
  -- records hold them, the index is still used, unless the caller has fewer records than there are matches.
  execute format(
    'select hits >= 10 and (own_hits > 0 or hits > own) from (
      select count(*) filter (where is_hit) as hits, count(*) filter (where is_own) as own,
        count(*) filter (where is_hit and is_own) as own_hits
      from (select %s as is_hit, org_id = any($1) as is_own
        from %I tablesample system ($2) repeatable (0) offset 0) sample) counts',
    array_to_string(holds_all, ' and '), source
  ) into is_common
  -- Just after an import the statistics are behind, but the file's size is not. A record takes under 1,000 bytes.
  using my_owners(), (
    select 100 * 1000 / greatest(reltuples, pg_relation_size(oid) / 1000, 1000) from pg_class where oid = source::regclass);
  if is_common then
    return null;
  end if;
  -- With `offset 0` only the search index is read, and not also the whole index of the organisation.
  execute format(
    'select array(
      select id from (select id, org_id from %I where %s offset 0) as matches where org_id = any($1) limit 1001)',
    source, array_to_string(by_index || holds_all, ' and ')
  ) into found_ids using my_owners();
  return case when cardinality(found_ids) <= 1000 then found_ids end;
end $$;
revoke all on function search_candidates from public;
grant execute on function search_candidates to yardline_user;
