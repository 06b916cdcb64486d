import type { Vehicle } from '@yardline/domain/vehicle';
import type { Cell } from './write';

export interface Wording {
  /** The name of a location, stage, user or organisation. */
  name(id: string | null): string | undefined;
  /** ISO 8601 in the organisation's zone. */
  time(moment: string | null): string | null;
}

/** A record's cells under their headers, in order. */
export type Columns<Item> = Record<string, (item: Item, wording: Wording) => Cell>;

type KeyOf<Item, Value> = { [Key in keyof Item]-?: Item[Key] extends Value ? Key : never }[keyof Item] &
  string;

/** Columns that are named as their fields and hold them as they are. */
function plain<Item>(...fields: KeyOf<Item, Cell>[]): Columns<Item> {
  return Object.fromEntries(fields.map((field) => [field, (item: Item) => item[field] as Cell]));
}

function times<Item>(...fields: KeyOf<Item, string | null>[]): Columns<Item> {
  return Object.fromEntries(
    fields.map((field) => [field, (item: Item, { time }: Wording) => time(item[field] as string | null)]),
  );
}

/** The importer reads every column up to the prices back. */
export const VEHICLE_COLUMNS: Columns<Vehicle> = {
  ...plain<Vehicle>('vin', 'plate', 'make', 'model', 'year', 'mileage_km', 'status'),
  location: ({ location_id }, { name }) => name(location_id),
  stage: ({ stage_id }, { name }) => name(stage_id),
  customer: ({ customer_org_id }, { name }) => name(customer_org_id),
  ...plain<Vehicle>('purchase_price', 'sale_price'),
  ...times<Vehicle>('created_at', 'updated_at'),
  ...plain<Vehicle>('id'),
};
