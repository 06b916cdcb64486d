-- The screens say "problem", so the database does too.
alter table transport_snag rename to transport_problem;
alter table transport rename column has_snag to has_problem;
