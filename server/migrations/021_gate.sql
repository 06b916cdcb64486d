alter table handover
  -- The reading as it was read, on an odometer that shows miles.
  add odometer_mi integer,
  -- The photos of its walk-round: an id for each view.
  add views jsonb not null default '{}';

-- What the next handover starts from: the latest photo of each view, and the unit of the latest reading.
alter table vehicle
  add views jsonb not null default '{}',
  add reads_miles boolean not null default false;

-- A walk-in says where a car stood, also when whoever saw it there has no right to the car.
alter table vehicle_edit add is_walk_in boolean not null default false;
grant insert on vehicle_edit to yardline_effects;
create policy walk_in on vehicle_edit for insert to yardline_effects
  with check (org_id = (select effects_org()) and is_walk_in);
