-- The screens say "problem", so the database does too.
alter table transport_snag rename to transport_problem;
alter table transport rename column has_snag to has_problem;

-- A transport is read with its proofs, also when a decline or an inspection changes it.
grant select on transport_proof to yardline_effects;
