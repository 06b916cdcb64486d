-- The damages that an order is to repair, as they were when they were put on it.
alter table work_order add column damages jsonb not null default '[]';
grant select (damages) on work_order to yardline_external;
grant update (damages) on work_order to yardline_staff, yardline_employee;

-- It runs under the caller's own policies.
create function is_on_readable_order(car uuid, photo_id uuid) returns boolean language plpgsql stable as $$
begin
  return exists (
    select from work_order
    where vehicle_id = car and deleted_at is null
      and damages @> jsonb_build_array(jsonb_build_object('photo_ids', array[photo_id])));
end $$;

create policy on_my_order on photo for select to yardline_employee, yardline_external
  using (org_id = any ((select my_owners())::uuid[]) and deleted_at is null and is_on_readable_order(vehicle_id, id));

create function photos_of_damages(damages jsonb) returns uuid[] language sql immutable
  return array(select jsonb_array_elements_text(jsonb_path_query_array(damages, '$[*].photo_ids[*]'))::uuid);

-- A photo can leave an order that stays readable: its damage is taken off, or it is deleted or goes to another car.
create function note_loss_of_order_photos() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if tg_table_name = 'work_order' then
    perform note_loss(old.org_id, 'photo', photos_of_damages(old.damages),
      readers_of_order(old) || array(select org_id from share where target_id = old.id));
  else
    perform note_loss(old.org_id, 'photo', array[old.id],
      readers_of_order(work_order) || array(select org_id from share where target_id = work_order.id))
    from work_order where vehicle_id = old.vehicle_id and deleted_at is null and old.id = any (photos_of_damages(damages));
  end if;
  return null;
end $$;
revoke all on function note_loss_of_order_photos from public;
create trigger note_loss_of_photos after update on work_order for each row
  when (old.damages <> new.damages) execute function note_loss_of_order_photos();
create trigger note_loss_on_orders after update on photo for each row
  when ((old.deleted_at, old.vehicle_id) is distinct from (new.deleted_at, new.vehicle_id))
  execute function note_loss_of_order_photos();
