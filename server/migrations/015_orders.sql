-- An order's creator hears of its progress. Partners are not granted this column.
alter table work_order add column created_by uuid references app_user;
update work_order set created_by = activity.actor_id
from activity join app_user on app_user.id = activity.actor_id
where activity.target_id = work_order.id and activity.action = 'created';

-- A quote or invoice without a currency of its own follows its owner's. It gets one at the latest when it is sent.
alter table quote add column currency text;
alter table invoice add column currency text;
update quote set currency = owner.currency
from organisation owner where owner.id = quote.org_id and quote.valid_until is not null;
update invoice set currency = owner.currency
from organisation owner where owner.id = invoice.org_id and invoice.status <> 'draft';
grant update (currency, supplier_name) on quote to yardline_external;
grant update (currency, issuer_name) on invoice to yardline_staff, yardline_external;

-- A withdrawn request or quote has the status 'rejected'. Once its request is withdrawn, a supplier's earlier quotes
-- no longer let it read the order.
alter table quote add column withdrawn_at timestamptz(3), add column opens_order boolean not null default true;
update quote set withdrawn_at = updated_at where status = 'rejected' and valid_until is null;
-- An order's end or an approval also closed its requests. Only those that an admin took back end the access.
update quote set opens_order = false
where withdrawn_at is not null
  and exists (select from work_order where id = quote.order_id and is_open)
  and not exists (select from quote won where won.order_id = quote.order_id and won.status = 'approved');

alter policy own_asked_or_shared on work_order
  using (
    org_id = any ((select my_owners())::uuid[]) and deleted_at is null
    and (
      assignee_org_id = (select my_org())
      or exists (select from quote where order_id = work_order.id and supplier_org_id = (select my_org()) and opens_order)
      or exists (select from share where target_id = work_order.id and share.org_id = (select my_org()) offset 0)
    )
  );

-- A sent quote or invoice keeps its vehicle when its order gets another, so a share follows the record's own vehicle.
-- A customer may not read vehicles, so this asks with the owner's rights. It answers only that customer and the owner.
create function is_about_vehicle_of(customer uuid, record_type text, record_id uuid) returns boolean
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  car uuid;
begin
  case record_type
    when 'order' then select vehicle_id into car from work_order where id = record_id;
    when 'quote' then select vehicle_id into car from quote where id = record_id;
    when 'invoice' then select vehicle_id into car from invoice where id = record_id;
  end case;
  return exists (select from vehicle where id = car and customer_org_id = customer and my_org() in (customer, org_id));
end $$;
revoke all on function is_about_vehicle_of from public;
grant execute on function is_about_vehicle_of to yardline_user;

alter policy own_shares on share
  using (
    owner_org_id = any ((select my_owners())::uuid[])
    and (
      shared_by_org_id = (select my_org())
      or (org_id = (select my_org()) and (not with_customer or is_about_vehicle_of(org_id, target_type, target_id)))
    )
  );
drop function is_about_my_vehicle;

-- Each issuer has a series of its own. `serial` is an invoice's place in it, and null for a number typed by hand.
alter table invoice add column serial integer, alter number drop default;
update invoice set serial = given.serial
from (select id, substring(number from '^INV-([1-9]\d{4,8})$')::integer as serial from invoice) given
where given.id = invoice.id and given.serial between 10001 and pg_sequence_last_value('invoice_serial');
drop sequence invoice_serial;
create index on invoice (issuer_org_id, serial) where serial is not null;
grant update (serial) on invoice to yardline_staff, yardline_external;

-- It also counts what the caller can no longer read: a deleted invoice that was sent, or one to a former owner.
create function next_invoice_serial() returns integer
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  candidate integer;
begin
  select coalesce(max(serial), 10000) + 1 into candidate
  from invoice where issuer_org_id = my_org() and (deleted_at is null or status <> 'draft');
  while exists (
    select from invoice
    where issuer_org_id = my_org() and lower(number) = 'inv-' || candidate and (deleted_at is null or status <> 'draft')
  ) loop
    candidate := candidate + 1;
  end loop;
  return candidate;
end $$;
revoke all on function next_invoice_serial from public;
grant execute on function next_invoice_serial to yardline_staff, yardline_external;
