import type { ValidRow } from '@yardline/domain/import-rows';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import type { Tx } from '../../db/transaction';

/** Adds those of the vehicles whose VIN is free, and answers their ids by VIN. */
export async function addVehiclesInBulk(
  tx: Tx,
  vehicles: readonly ValidRow[],
  defaults: { location_id: string; stage_id: string },
): Promise<Map<string, string>> {
  const { org_id } = tx.actor;
  const given = JSON.stringify(vehicles.map((vehicle) => ({ ...vehicle, id: newId() })));
  const { rows: added } = await sql<{ id: string; vin: string }>`
    with given as (
      select id, vin, plate, make, model, year, mileage_km, customer_org_id, purchase_price, sale_price,
        coalesce(status, 'incoming') as status,
        coalesce(location_id, ${defaults.location_id}) as location_id,
        coalesce(stage_id, ${defaults.stage_id}) as stage_id
      from json_to_recordset(${given}::json) as row (
        id uuid, vin text, plate text, make text, model text, year integer, mileage_km integer, status text,
        location_id uuid, stage_id uuid, customer_org_id uuid, purchase_price numeric, sale_price numeric
      )
    ), added as (
      insert into vehicle (
        id, org_id, vin, plate, make, model, year, stage_id, customer_org_id,
        status, location_id, mileage_km, first_status, first_location_id, first_mileage_km
      )
      select id, ${org_id}, vin, plate, make, model, year, stage_id, customer_org_id,
        status, location_id, mileage_km, status, location_id, mileage_km
      -- In one order, so that two imports with the same VINs cannot deadlock.
      from given order by vin
      on conflict on constraint vehicle_vin do nothing
      returning id, vin
    ), priced as (
      insert into vehicle_price (vehicle_id, org_id, purchase_price, sale_price)
      select id, ${org_id}, purchase_price, sale_price from given join added using (id)
      where purchase_price is not null or sale_price is not null
    )
    select id, vin from added`.execute(tx.db);

  for (const { id } of added) tx.emit({ type: 'vehicle.imported', record: { id, org_id } });
  return new Map(added.map(({ vin, id }) => [vin, id]));
}
