-- A notification can open an appointment.
alter domain target_type drop constraint target_type_check;
-- Every stored row passed the narrower check.
alter domain target_type add constraint target_type_check
  check (value in ('vehicle', 'transport', 'order', 'quote', 'invoice', 'appointment')) not valid;

create or replace function can_read(target_type text, target_id uuid) returns boolean language plpgsql stable as $$
begin
  case target_type
    when 'vehicle' then return exists (select from vehicle where id = target_id);
    when 'transport' then return exists (select from transport where id = target_id and deleted_at is null);
    when 'order' then return exists (select from work_order where id = target_id and deleted_at is null);
    when 'quote' then return exists (select from quote where id = target_id and deleted_at is null);
    when 'invoice' then return exists (select from invoice where id = target_id and deleted_at is null);
    when 'appointment' then return exists (select from appointment where id = target_id and deleted_at is null);
  end case;
end $$;
