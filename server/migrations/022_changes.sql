-- Which rows each transaction wrote, so that a phone can ask what is new. Writers only add rows here, and so never
-- wait for each other. A reader remembers its snapshot, and next time takes the transactions that were not in it: one
-- that commits late is found, which no clock or counter can promise. Housekeeping deletes old rows.
create table change_log (
  org_id uuid not null,
  xid xid8 not null default pg_current_xact_id(),
  -- The table that holds the rows.
  source text not null,
  ids uuid[] not null,
  -- Set when the write may have taken the rows from someone: the organisations, yards and users that could read them.
  former_readers uuid[],
  created_at timestamptz(3) not null default now()
);
create index on change_log (org_id, xid);
alter table change_log enable row level security;

-- One row a statement, however many it wrote.
create function note_written_rows() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  insert into change_log (org_id, source, ids) select org_id, tg_table_name, array_agg(id) from written group by org_id;
  return null;
end $$;

-- For a table that is seldom written. The argument is the column that names the row's organisation.
create function note_written_row() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  written jsonb := coalesce(to_jsonb(new), to_jsonb(old));
begin
  insert into change_log (org_id, source, ids)
  select (written ->> tg_argv[0])::uuid, tg_table_name, array[(written ->> 'id')::uuid]
  where written ->> tg_argv[0] is not null;
  return null;
end $$;

-- Call this for a new table that users read. It needs the columns `id` and `org_id`.
create procedure track_changes(source regclass) language plpgsql as $$
begin
  execute format(
    'create trigger note_inserts after insert on %1$s referencing new table as written
       for each statement execute function note_written_rows();
     create trigger note_updates after update on %1$s referencing new table as written
       for each statement execute function note_written_rows()', source);
end $$;

call track_changes('activity');
call track_changes('app_user');
call track_changes('appointment');
call track_changes('handover');
call track_changes('import_job');
call track_changes('invoice');
call track_changes('location');
call track_changes('notification');
call track_changes('photo');
call track_changes('quote');
call track_changes('repair');
call track_changes('stage');
call track_changes('subscription');
call track_changes('transport');
call track_changes('transport_damage');
call track_changes('transport_problem');
call track_changes('vehicle');
call track_changes('work_order');
create trigger note_writes after insert or update on organisation
  for each row execute function note_written_row('id');
create trigger note_writes after insert or update on connection
  for each row execute function note_written_row('org_a');
create trigger note_writes after insert or update on share
  for each row execute function note_written_row('owner_org_id');
create trigger note_writes after insert or update or delete on invite
  for each row execute function note_written_row('org_id');

-- Naming too many readers does no harm, because each then checks the rows against the policies.
create function note_loss(owner uuid, source text, ids uuid[], readers uuid[]) returns void language plpgsql as $$
begin
  insert into change_log (org_id, source, ids, former_readers) values (owner, source, ids, array_remove(readers, null));
end $$;

create function table_of(target_type text) returns text language sql immutable
  return case target_type when 'order' then 'work_order' else target_type end;

create index on share (order_id);
create function note_loss_of_shared(orders uuid[], customer uuid) returns void language plpgsql as $$
begin
  insert into change_log (org_id, source, ids, former_readers)
  select owner_org_id, table_of(target_type), array[target_id], array[org_id] from share
  where order_id = any (orders) and (not with_customer or org_id = customer);
end $$;

-- Those who read an order without a share.
create function readers_of_order(the_order work_order) returns uuid[] language plpgsql stable as $$
begin
  return array[the_order.location_id, the_order.assignee_user_id, the_order.assignee_org_id]
    || array(select supplier_org_id from quote where order_id = the_order.id and opens_order and deleted_at is null);
end $$;

-- The ways in which a write takes a record from a reader. A change to the reader, such as a new role or a revoked
-- connection, needs none: the phone then checks all that it holds.
create function note_former_readers() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  -- The owner stands for its admins and planners, who lose a record only when it is deleted.
  staff uuid;
  readers uuid[];
  orders uuid[];
begin
  if tg_table_name = 'share' then
    perform note_loss(old.owner_org_id, 'share', array[old.id], array[old.owner_org_id, old.shared_by_org_id, old.org_id]);
    perform note_loss(old.owner_org_id, table_of(old.target_type), array[old.target_id], array[old.org_id]);
    return null;
  elsif old.deleted_at is not null then
    return null;
  elsif new.deleted_at is not null then
    staff := old.org_id;
  end if;

  case tg_table_name
    when 'vehicle' then
      readers := array[old.location_id];
      if old.customer_org_id <> coalesce(new.customer_org_id, new.org_id) then
        perform note_loss_of_shared(array(select id from work_order where vehicle_id = old.id), old.customer_org_id);
      end if;
    when 'transport' then
      readers := array[old.from_location_id, old.to_location_id, old.carrier_org_id, old.driver_user_id];
      if old.trip_id is not null then
        perform note_loss(old.org_id, 'trip', array[old.trip_id], readers || staff);
      end if;
    when 'handover', 'photo' then
      readers := array(
        select location_id from vehicle where id = old.vehicle_id
        union select to_location_id from transport where vehicle_id = old.vehicle_id and type = 'pickup' and is_open);
    when 'appointment' then
      readers := array[old.location_id, old.user_id];
    when 'work_order' then
      readers := readers_of_order(old);
      if (old.vehicle_id, old.deleted_at) is distinct from (new.vehicle_id, new.deleted_at) then
        orders := array[old.id];
      end if;
    when 'quote' then
      readers := array[old.supplier_org_id];
      orders := array[old.order_id];
      if old.opens_order then
        perform note_loss(old.org_id, 'work_order', orders, readers);
      end if;
    when 'invoice' then
      readers := array[old.issuer_org_id];
      if old.status = 'draft' then
        staff := null;
      else
        readers := readers || old.recipient_org_id;
      end if;
      orders := array[old.order_id];
  end case;
  perform note_loss(old.org_id, tg_table_name, array[old.id], readers || staff);
  if orders is not null then
    perform note_loss_of_shared(orders, (select customer_org_id from vehicle where id = old.vehicle_id));
  end if;
  return null;
end $$;

-- Takes the columns that the table's policies depend on.
create procedure track_losses(source regclass, variadic columns text[]) language plpgsql as $$
begin
  execute format(
    'create trigger note_losses after update on %s for each row when ((old.%s) is distinct from (new.%s))
       execute function note_former_readers()',
    source, array_to_string(columns, ', old.'), array_to_string(columns, ', new.'));
end $$;

call track_losses('appointment', 'location_id', 'user_id');
call track_losses('handover', 'deleted_at', 'vehicle_id');
call track_losses('invoice', 'deleted_at', 'recipient_org_id');
call track_losses('photo', 'deleted_at');
call track_losses('quote', 'deleted_at', 'opens_order');
call track_losses('transport', 'deleted_at', 'from_location_id', 'to_location_id', 'carrier_org_id', 'driver_user_id');
call track_losses('vehicle', 'deleted_at', 'location_id', 'customer_org_id');
call track_losses('work_order', 'deleted_at', 'location_id', 'assignee_user_id', 'assignee_org_id', 'vehicle_id');
create trigger note_losses after delete on share for each row execute function note_former_readers();

-- A transport also opens other records: a pickup its car's history to the yard that expects it, and a delivered job
-- the photos of new damage to its carrier.
create function note_loss_through_transport() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if tg_argv[0] = 'vehicle' then
    perform note_loss(old.org_id, 'vehicle', array[old.vehicle_id], array[old.to_location_id]);
  else
    perform note_loss(old.org_id, 'photo', old.arrival_photo_ids,
      array[old.carrier_org_id, old.from_location_id, old.to_location_id, old.driver_user_id]);
  end if;
  return null;
end $$;
create trigger note_loss_of_car after update on transport for each row when (
  old.type = 'pickup' and old.is_open and old.deleted_at is null
  and (old.type, true, old.deleted_at, old.vehicle_id, old.to_location_id)
    is distinct from (new.type, new.is_open, new.deleted_at, new.vehicle_id, new.to_location_id)
) execute function note_loss_through_transport('vehicle');
create trigger note_loss_of_photos after update on transport for each row
  when (not old.arrival_photo_ids <@ new.arrival_photo_ids) execute function note_loss_through_transport('photo');

-- What stands for the caller among `former_readers`.
create function my_reader_ids() returns uuid[] language sql stable
  return my_id() || case when my_role() = 'employee' then my_locations() when not i_only_drive() then array[my_org()] end;

-- The changes that may concern the caller, which one snapshot did not see and the current one does.
create function unseen_changes(since pg_snapshot) returns setof change_log language sql stable
begin atomic
  select * from change_log
  where org_id = any (my_owners() || my_org()) and xid >= pg_snapshot_xmin(since)
    and not pg_visible_in_snapshot(xid, since) and pg_visible_in_snapshot(xid, pg_current_snapshot())
    and (former_readers is null or former_readers && my_reader_ids())
    and (source <> 'invite' or (org_id = my_org() and i_manage_users()));
end;

-- These three give candidates, with the rights of the database's owner. The caller then reads them under the policies.
create function tables_changed_since(since pg_snapshot) returns json
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return (
    select json_build_object(
      'written', coalesce(array_agg(distinct source) filter (where former_readers is null), '{}'),
      'maybeLost', coalesce(array_agg(distinct source) filter (where former_readers is not null), '{}'))
    from unseen_changes(since));
end $$;

create function written_since(since pg_snapshot, in_table text) returns table (id uuid)
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return query select unnest(ids) from unseen_changes(since) where source = in_table and former_readers is null;
end $$;

create function maybe_lost_since(since pg_snapshot, in_table text) returns table (id uuid)
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return query select unnest(ids) from unseen_changes(since) where source = in_table and former_readers is not null;
end $$;

-- Transaction ids mean nothing in another database, or in an earlier copy of this one. A copy that is restored from
-- files needs a restart, and one that is restored by SQL makes the table anew.
create function change_history() returns text language sql stable
  return concat_ws(' ', extract(epoch from pg_postmaster_start_time()), 'change_log'::regclass::oid,
    (select oid from pg_database where datname = current_database()));

revoke all on routine note_written_rows, note_written_row, note_former_readers, note_loss_through_transport, note_loss,
  note_loss_of_shared, readers_of_order, track_changes, track_losses, unseen_changes, tables_changed_since, written_since,
  maybe_lost_since from public;
grant execute on function tables_changed_since, written_since, maybe_lost_since to yardline_user;
