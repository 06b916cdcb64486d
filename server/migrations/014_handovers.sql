-- One table holds every handover: inspections, and a transport's loadings and deliveries with or without a proof.
alter table inspection rename to handover;
alter table handover rename inspector_id to recorded_by;
alter table handover rename inspector_name to recorded_by_name;
alter table handover rename location_name to place_name;
alter index inspection_pkey rename to handover_pkey;
alter index inspection_vehicle_id_performed_at_id_idx rename to handover_vehicle_id_performed_at_id_idx;
alter index inspection_transport_id_idx rename to handover_transport_id_idx;
drop index inspection_org_id_performed_at_id_idx, inspection_location_id_performed_at_id_idx,
  inspection_inspector_id_performed_at_id_idx;

alter table handover
  drop constraint inspection_kind_check,
  add check (kind in ('receive', 'return', 'loading', 'delivery')),
  alter odometer_km drop not null,
  alter fuel_pct drop not null,
  alter location_id drop not null,
  alter odometer_confirmed set default false,
  add note text,
  -- Null for a complete list, which repairs what it leaves out.
  add repaired_ids uuid[],
  -- What stood above the signature besides the damages. Null when the car was not examined.
  add shown jsonb,
  add happened_in_transport boolean not null default false,
  -- The carrier that it was made for, and whether that carrier made it.
  add carrier_org_id uuid references organisation,
  add carrier_name text,
  add by_carrier boolean not null default false,
  add standing text not null default 'counts' check (standing in ('counts', 'undone', 'unfit', 'void')),
  -- What was done to it afterwards, as dated sentences.
  add remarks jsonb not null default '[]',
  -- The cars that an admin moved it away from. The first is the one that it was signed for.
  add former_vehicle_ids uuid[] not null default '{}',
  add moved_to jsonb;

-- Each stored inspection keeps the new, known and repaired damage that it shows today, where it is compared with the
-- inspection before it. A damage keeps one id for as long as inspections go on listing it.
with ordered as (
  select id, items, damages, odometer_km,
    -- A deleted inspection is compared with nothing.
    case when deleted_at is null then vehicle_id else id end as series,
    row_number() over series as place, lag(id) over series as earlier_id,
    lag(items) over series as earlier_items, lag(damages) over series as earlier_damages,
    lag(odometer_km) over series as earlier_km, lag(performed_at) over series as earlier_at
  from handover
  window series as (partition by case when deleted_at is null then vehicle_id else id end order by performed_at, id)
), marks as (
  select id, series, place, mark, position, size, concat_ws(' ', mark ->> 'area', mark ->> 'panel', mark ->> 'kind') as spot,
    exists (
      select from jsonb_array_elements(earlier_damages) as earlier
      where (earlier -> 'area', earlier -> 'panel', earlier -> 'kind') = (mark -> 'area', mark -> 'panel', mark -> 'kind')
        and array_position(array['small', 'medium', 'large'], earlier ->> 'size') >= size
    ) as known
  from ordered, jsonb_array_elements(damages) with ordinality as listed (mark, position),
    array_position(array['small', 'medium', 'large'], mark ->> 'size') as size
), ranked as (
  select *, row_number() over (partition by id, spot order by known desc, size desc, position) as rank from marks
), named as (
  select id, spot, position, mark || jsonb_build_object('known', known, 'id', md5(concat_ws(' ', series, spot, rank,
      place - row_number() over (partition by series, spot, rank order by place)))::uuid) as mark,
    case when known then jsonb_build_object('own_id', gen_random_uuid()) else '{}' end as own_id
  from ranked
), lists as (
  select id, array_agg(spot) as spots, jsonb_agg(mark || own_id order by position) as damages from named group by id
), repairs as (
  select ordered.id, jsonb_agg(mark || '{"known": true}' order by position) as damages
  from ordered join named on named.id = earlier_id left join lists on lists.id = ordered.id
  where spot <> all (coalesce(spots, '{}')) group by ordered.id
)
update handover set
  damages = coalesce(lists.damages, '[]'),
  shown = jsonb_build_object(
    'since', to_char(earlier_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
    'distance_km', ordered.odometer_km - earlier_km,
    'repaired_damages', coalesce(repairs.damages, '[]'),
    'newly_damaged', to_jsonb(array(
      select item -> 'area' from jsonb_array_elements(ordered.items) as item
      where item ->> 'rating' = 'damage' and not coalesce(earlier_items, '[]') @> jsonb_build_array(item - 'note')
        and not ordered.damages @> jsonb_build_array(item - 'note' - 'rating'))),
    'newly_missing', to_jsonb(array(
      select item -> 'area' from jsonb_array_elements(ordered.items) as item
      where item ->> 'rating' = 'missing' and not coalesce(earlier_items, '[]') @> jsonb_build_array(item - 'note'))))
from ordered left join lists using (id) left join repairs using (id)
where handover.id = ordered.id;

alter table transport
  -- The status from which a loading that nobody recorded was inferred.
  add inferred_from text check (inferred_from in ('requested', 'scheduled')),
  -- The inspection that received it, and that inspection's photos of new damage, which its carrier may see.
  add received_by uuid,
  add arrival_photo_ids uuid[] not null default '{}',
  -- Whether it may have a proof, and whether transport_damage has an open row for it, so that a read need not ask.
  add has_proofs boolean not null default false,
  add has_damage boolean not null default false;
update transport set has_proofs = true where proven <> '{}';
revoke update (has_problem, proven) on transport from yardline_employee, yardline_external;

update transport set inferred_from = case when skipped = 2 then 'requested' else 'scheduled' end
from (
  select target_id, count(*) as skipped from activity
  where action = 'status_changed' and target_type = 'transport' and note = 'Skipped, and recorded on arrival'
    and summary in ('Scheduled', 'Loaded')
  group by target_id
) as arrivals
where id = target_id;

-- Each step that a person took becomes a handover, with its proof if it has one. The timeline says who took it.
insert into handover (id, org_id, vehicle_id, vehicle, kind, items, repaired_ids, photo_ids, signature, odometer_km,
  note, place_name, transport_id, transport_number, carrier_org_id, carrier_name, by_carrier, recorded_by,
  recorded_by_name, performed_at, created_at)
select gen_random_uuid(), job.org_id, job.vehicle_id, job.vehicle, step.kind, '[]', '{}',
  coalesce(proof.photo_ids, '{}'), proof.signature, proof.odometer_km, proof.note, step.place, job.id, job.number,
  carrier.id, carrier.name, author.org_id <> job.org_id, author.id, coalesce(proof.recorded_by_name, author.name),
  step.at, coalesce(proof.created_at, line.created_at, step.at)
from transport as job
cross join lateral (values
  ('loading', 'Loaded', loaded_at, coalesce(from_location_name, from_address)),
  ('delivery', 'Delivered', delivered_at, coalesce(to_location_name, to_address))
) as step (kind, summary, at, place)
left join (
  select distinct on (target_id, summary) * from activity
  where action = 'status_changed' and target_type = 'transport' and summary in ('Loaded', 'Delivered')
  order by target_id, summary, created_at
) as line on line.target_id = job.id and line.summary = step.summary
left join transport_proof as proof on proof.transport_id = job.id and proof.handover = step.kind
  and (line.id is null or proof.carrier_org_id is not distinct from line.partner_org_id)
join app_user as author on author.id = coalesce(proof.recorded_by, line.actor_id, job.booked_by)
left join organisation as carrier on carrier.id = case
  when proof.transport_id is not null then proof.carrier_org_id
  when line.id is not null then line.partner_org_id
  else job.carrier_org_id end
-- Only a step that an inspection completed has a note.
where step.at is not null and (proof.transport_id is not null or line.note is null);

-- A proof of loading by a carrier that took the car over is a handover of its own, and not the first carrier's.
insert into handover (id, org_id, vehicle_id, vehicle, kind, items, repaired_ids, photo_ids, signature, odometer_km,
  note, place_name, transport_id, transport_number, carrier_org_id, carrier_name, by_carrier, recorded_by,
  recorded_by_name, performed_at, created_at)
select gen_random_uuid(), step.org_id, step.vehicle_id, step.vehicle, step.kind, '[]', '{}', proof.photo_ids,
  proof.signature, proof.odometer_km, proof.note, step.place_name, step.transport_id, step.transport_number, carrier.id,
  carrier.name, author.org_id <> step.org_id, author.id, proof.recorded_by_name, proof.created_at, proof.created_at
from transport_proof as proof
join handover as step on step.transport_id = proof.transport_id and step.kind = proof.handover
  and step.carrier_org_id is distinct from proof.carrier_org_id
join app_user as author on author.id = proof.recorded_by
left join organisation as carrier on carrier.id = proof.carrier_org_id;

alter table handover
  add is_inspection boolean not null generated always as (kind in ('receive', 'return')) stored,
  add has_evidence boolean not null generated always as (
    shown is not null or signature is not null or odometer_km is not null or fuel_pct is not null
    or note is not null or photo_ids <> '{}'
  ) stored,
  add has_findings boolean not null generated always as (
    damages <> '[]' or items @> '[{"rating": "damage"}]' or items @> '[{"rating": "missing"}]'
  ) stored,
  add was_moved boolean not null generated always as (former_vehicle_ids <> '{}') stored,
  add constraint complete_for_its_kind check (case when kind in ('receive', 'return')
    then num_nulls(shown, odometer_km, fuel_pct, location_id) = 0 else transport_id is not null end);
create index on handover (org_id, performed_at, id) where deleted_at is null and is_inspection;
create index on handover (location_id, performed_at, id) where deleted_at is null and is_inspection;
create index on handover (recorded_by, performed_at, id) where deleted_at is null and is_inspection;
create index on handover (vehicle_id) where has_findings;
create index on handover (org_id) where was_moved;

-- The linked inspection, or else the first at the destination within a week and before the car's next loading.
-- A link to a cancelled pickup holds only if that pickup was the last to load the car.
with inspection as not materialized (
  select id, vehicle_id, location_id, performed_at, (
    select id from transport as named
    where id = handover.transport_id and (status <> 'cancelled' or (loaded_at is not null and not exists (
      select from transport where vehicle_id = named.vehicle_id and status in ('in_transit', 'delivered')
        and loaded_at > named.loaded_at and loaded_at <= performed_at)))
  ) as transport_id
  from handover where is_inspection and deleted_at is null
)
update transport as job set received_by = (
  select id from inspection
  where vehicle_id = job.vehicle_id and (transport_id = job.id or (
    transport_id is null and job.status = 'delivered' and location_id = job.to_location_id
    and performed_at >= job.loaded_at
    and performed_at between job.delivered_at - interval '7 days' and job.delivered_at + interval '7 days'
    and not exists (
      select from transport where vehicle_id = job.vehicle_id and status in ('in_transit', 'delivered')
        and loaded_at > job.loaded_at and loaded_at <= performed_at)))
  order by transport_id is null, performed_at, id limit 1)
where type = 'pickup' and exists (select from handover where vehicle_id = job.vehicle_id and is_inspection);

alter table transport add loading_inferred boolean not null generated always as (inferred_from is not null) stored;
drop index transport_org_id_window_start_id_idx1, transport_carrier_org_id_window_start_id_idx1;
create index on transport (org_id, window_start, id) where deleted_at is null and (is_open or has_problem or has_damage);
create index on transport (carrier_org_id, window_start, id)
  where deleted_at is null and (is_open or has_problem or has_damage);
create index on transport (to_location_id, delivered_at)
  where type = 'pickup' and status = 'delivered' and received_by is null and deleted_at is null;

-- Only the effects role writes, and nothing that stands above a signature can be changed.
revoke update on handover from yardline_staff;
drop policy admin_deletes on handover;
grant update (deleted_at, standing, remarks, vehicle_id, former_vehicle_ids, moved_to, transport_id, odometer_confirmed)
  on handover to yardline_effects;
-- Whoever has a car in care reads all that its condition rests on. `offset 0` has each row ask for its own vehicle,
-- where the planner would gather the whole fleet first.
alter policy in_care on handover
  using (
    org_id = (select my_org()) and ((select i_am_admin()) or (
      (shown is not null and deleted_at is null and (
        exists (select from vehicle where vehicle.id = handover.vehicle_id offset 0)
        or vehicle_id in (select vehicles_due_at_my_yards())
      ))
      or (not is_inspection and can_read_transport(transport_id))
    ))
  );
create policy on_my_watch on handover for select to yardline_external
  using (not is_inspection and carrier_org_id = (select my_org()) and can_read_transport(transport_id));

-- Counts the changes to what a phone's yard holds of a car's condition.
alter table vehicle add condition_version integer not null default 0;

create table repair (
  id uuid primary key,
  org_id uuid not null,
  vehicle_id uuid not null,
  -- The damages as they were then.
  damages jsonb not null,
  note text,
  recorded_by uuid not null references app_user,
  recorded_by_name text not null,
  created_at timestamptz(3) not null default clock_timestamp(),
  deleted_at timestamptz(3),
  foreign key (vehicle_id, org_id) references vehicle (id, org_id)
);
create index on repair (vehicle_id);
alter table repair enable row level security;
grant select on repair to yardline_user;
grant select, insert, update (deleted_at) on repair to yardline_effects;
create policy of_readable on repair for select to yardline_staff, yardline_employee
  using (org_id = (select my_org()) and exists (select from vehicle where vehicle.id = repair.vehicle_id offset 0));
create policy effects on repair to yardline_effects using (org_id = (select effects_org()));

-- The carriers, cars and yards that a transport had before, so that what was recorded for them can still arrive.
-- It is a table of its own, because a carrier can read every column of its transports.
create table transport_past (
  transport_id uuid not null,
  org_id uuid not null,
  carrier_org_id uuid references organisation,
  vehicle_id uuid not null,
  from_location_id uuid,
  to_location_id uuid,
  was_loaded boolean not null,
  ended_at timestamptz not null default clock_timestamp(),
  foreign key (transport_id, org_id) references transport (id, org_id)
);
create index on transport_past (transport_id);
create index on transport_past (vehicle_id);
alter table transport_past enable row level security;
grant select on transport_past to yardline_effects;
create policy effects on transport_past for select to yardline_effects using (org_id = (select effects_org()));

insert into transport_past
select job.id, job.org_id, partner_org_id, vehicle_id, from_location_id, to_location_id, false, max(activity.created_at)
from transport as job join activity on target_id = job.id
where partner_org_id is distinct from carrier_org_id and partner_org_id is not null
group by job.id, partner_org_id
union all
select id, org_id, carrier_org_id, vehicle_id, from_location_id, unnest(earlier_destination_ids), false, updated_at
from transport;
alter table transport drop earlier_destination_ids;

-- A trigger, so that no way of changing a transport can forget it.
create function remember_transport_past() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  insert into transport_past values (old.id, old.org_id, old.carrier_org_id, old.vehicle_id, old.from_location_id,
    old.to_location_id, old.loaded_at is not null);
  return null;
end $$;
revoke all on function remember_transport_past from public;
create trigger remember_past after update of carrier_org_id, vehicle_id, from_location_id, to_location_id on transport
  for each row when (
    (old.carrier_org_id, old.vehicle_id, old.from_location_id, old.to_location_id)
    is distinct from (new.carrier_org_id, new.vehicle_id, new.from_location_id, new.to_location_id)
  ) execute function remember_transport_past();

-- A transport's owner, if the caller has or ever had that job, and with that car if one is named. Null for anyone else.
create function owner_of_job(job uuid, car uuid) returns uuid
language sql stable security definer set search_path = public, pg_temp
return (
  select org_id from (
    select org_id, carrier_org_id, vehicle_id, from_location_id, to_location_id from transport where id = job
    union all
    select org_id, carrier_org_id, vehicle_id, from_location_id, to_location_id from transport_past where transport_id = job
  ) as had
  where org_id = any (my_owners()) and vehicle_id = coalesce(car, vehicle_id) and case my_role()
    when 'external' then carrier_org_id = my_org()
    when 'employee' then array[from_location_id, to_location_id] && my_locations()
    else true end
  limit 1
);
revoke all on function owner_of_job from public;
grant execute on function owner_of_job to yardline_user;

-- The owner of a transport whose proof still waits for this photo from its author, who may since have changed yards.
create or replace function owner_awaiting_photo(job uuid, car uuid, photo uuid) returns uuid
language sql stable security definer set search_path = public, pg_temp
return (
  select org_id from handover
  where transport_id = job and vehicle_id = car and photo = any (photo_ids) and not is_inspection
    and org_id = any (my_owners()) and recorded_by = my_id()
  limit 1
);

alter table transport_problem
  drop constraint transport_snag_kind_check,
  add check (kind in ('not_ready', 'wont_start', 'nobody_there', 'other', 'handover')),
  add photo_ids uuid[] not null default '{}',
  add offered_step jsonb;
create index on transport_problem (transport_id);
-- The effects role inserts, because the sender may no longer have the job.
revoke insert on transport_problem from yardline_user;
grant insert on transport_problem to yardline_effects;
drop policy effects on transport_problem;
create policy effects on transport_problem to yardline_effects using (org_id = (select effects_org()));
-- One that a person reported while there was no carrier is for whoever gets the job.
alter policy on_my_watch on transport_problem
  using (is_on_my_watch(transport_id, coalesce(carrier_org_id, case when kind <> 'handover' then my_org() end)));
create policy planner_resolves on transport_problem as restrictive for update to yardline_employee, yardline_external
  using (kind <> 'handover');

-- A finding that raised the flag `damage`, and how it was settled.
create table transport_damage (
  id uuid primary key,
  org_id uuid not null,
  transport_id uuid not null,
  carrier_org_id uuid references organisation,
  handover_id uuid not null references handover,
  damages jsonb not null,
  ground text not null check (ground in ('loading_examined', 'inspected_before', 'ticked', 'reported_late')),
  raised_at timestamptz(3) not null default clock_timestamp(),
  outcome text check (outcome in ('carrier', 'earlier', 'ours', 'no_claim')),
  note text,
  settled_at timestamptz(3),
  settled_by_name text,
  foreign key (transport_id, org_id) references transport (id, org_id)
);
create index on transport_damage (transport_id);
alter table transport_damage enable row level security;
grant select on transport_damage to yardline_user;
grant update (outcome, note, settled_at, settled_by_name) on transport_damage to yardline_staff;
grant select, insert on transport_damage to yardline_effects;
create policy on_my_watch on transport_damage to yardline_user using (is_on_my_watch(transport_id, carrier_org_id));
create policy effects on transport_damage to yardline_effects using (org_id = (select effects_org()));

-- Both run under the caller's own policies.
create or replace function is_in_readable_proof(job uuid, photo_id uuid) returns boolean language plpgsql stable as $$
begin
  return exists (select from handover where transport_id = job and photo_id = any (photo_ids))
    or exists (select from transport_problem where transport_id = job and photo_id = any (photo_ids));
end $$;
create function shows_damage_on_my_job(car uuid, photo_id uuid) returns boolean language plpgsql stable as $$
begin
  return exists (
    select from transport where vehicle_id = car and photo_id = any (arrival_photo_ids) and deleted_at is null);
end $$;

grant update (vehicle_id) on photo to yardline_effects;
alter policy in_care on photo
  using (
    org_id = (select my_org()) and deleted_at is null
    and case when transport_id is not null then can_read_transport(transport_id) or is_in_readable_proof(transport_id, id) else
      exists (select from vehicle where vehicle.id = photo.vehicle_id offset 0)
      or vehicle_id in (select vehicles_due_at_my_yards())
      or shows_damage_on_my_job(vehicle_id, id)
    end
  );
alter policy own_proofs on photo
  using (
    org_id = any ((select my_owners())::uuid[]) and deleted_at is null
    and case when transport_id is null then shows_damage_on_my_job(vehicle_id, id) else
      can_read_transport(transport_id)
      and (uploader_org_id = (select my_org()) or (uploader_org_id = org_id and is_in_readable_proof(transport_id, id)))
    end
  );

drop table transport_proof;

-- A table without statistics is left alone, or a new database would plan for empty tables.
do $$
begin
  if exists (select from pg_stats where schemaname = 'public' and tablename = 'transport') then
    analyze handover, transport, transport_past;
  end if;
end $$;
