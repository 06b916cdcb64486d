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
