-- The pipeline shows a stage's latest arrival first. Stored vehicles keep the order that they had.
alter table vehicle add column stage_changed_at timestamptz(3) not null generated always as (created_at) stored;
alter table vehicle alter stage_changed_at drop expression;
alter table vehicle alter stage_changed_at set default now();
grant update (stage_changed_at) on vehicle to yardline_staff, yardline_employee;
create index on vehicle (stage_id, stage_changed_at, id) where deleted_at is null;
create index on vehicle (location_id, stage_id, stage_changed_at, id) where deleted_at is null;

-- A vehicle that was imported or corrected as In work leaves that status when an order on it is done.
update vehicle set status = 'in_stock', version = version + 1, updated_at = now()
where status = 'in_work'
  and not exists (select from work_order where vehicle_id = vehicle.id and status = 'in_progress' and deleted_at is null)
  and (select max(updated_at) from work_order where vehicle_id = vehicle.id and status = 'done')
    > coalesce((select max(edited_at) from vehicle_edit where vehicle_id = vehicle.id and status = 'in_work'), '-infinity');
