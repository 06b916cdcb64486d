-- So that an open invite can be listed and revoked without its token.
alter table invite add column id uuid not null unique default gen_random_uuid();

-- Not granted to partners themselves, because every user may update their own row.
grant update (leads_partner) on app_user to yardline_accounts;
grant update (name) on organisation to yardline_accounts;
