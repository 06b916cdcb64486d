-- Finds a session's user, tells the row policies who is asking, and takes that user's role until the transaction ends.
-- It answers the user, or null for a session that is no longer valid.
create function enter_session(session_id uuid) returns json language plpgsql as $$
declare
  actor record;
begin
  select *, case role when 'employee' then 'yardline_employee' when 'external' then 'yardline_external'
    else 'yardline_staff' end as database_role
  into actor from session_actor(session_id);
  if not found then
    return null;
  end if;
  perform set_config('yardline.user', actor.id::text, true),
    set_config('yardline.org', actor.org_id::text, true),
    set_config('yardline.role', actor.role, true),
    set_config('yardline.manages_users', actor.manages_users::text, true),
    set_config('yardline.locations', actor.location_ids::text, true),
    set_config('yardline.owners', actor.owner_ids::text, true),
    set_config('role', actor.database_role, true);
  return to_json(actor);
end $$;
revoke all on function enter_session from public;
grant execute on function enter_session to yardline_rest;
