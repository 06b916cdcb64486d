import type { Appointment } from '@yardline/domain/appointment';
import { AREAS, describeDamage } from '@yardline/domain/findings';
import type { Inspection } from '@yardline/domain/inspection';
import type { Invoice } from '@yardline/domain/invoice';
import type { Order } from '@yardline/domain/order';
import type { Priced } from '@yardline/domain/pricing';
import type { Quote } from '@yardline/domain/quote';
import { describeSignOff } from '@yardline/domain/sign-off';
import type { Transport } from '@yardline/domain/transport';
import type { Vehicle, VehicleIdentity } from '@yardline/domain/vehicle';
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

/** A moved inspection is of the car that it was moved to. */
const IDENTITY: Columns<{ vehicle: VehicleIdentity | null; moved_to?: VehicleIdentity | null }> = {
  plate: ({ vehicle, moved_to }) => (moved_to ?? vehicle)?.plate,
  vin: ({ vehicle, moved_to }) => (moved_to ?? vehicle)?.vin,
  make: ({ vehicle, moved_to }) => (moved_to ?? vehicle)?.make,
  model: ({ vehicle, moved_to }) => (moved_to ?? vehicle)?.model,
};

const PRICING: Columns<Priced & { currency: string }> = {
  lines: ({ lines }) =>
    lines.map(({ qty, desc, unit_price }) => `${qty} × ${desc} at ${unit_price}`).join('\n'),
  ...plain<Priced & { currency: string }>('vat_pct', 'total', 'currency'),
};

const RATINGS: Columns<Inspection> = Object.fromEntries(
  AREAS.flatMap((area) => {
    const itemOf = ({ items }: Inspection): Inspection['items'][number] | undefined =>
      items.find((item) => item.area === area);
    return [
      [area, (inspection: Inspection) => itemOf(inspection)?.rating],
      [`${area}_note`, (inspection: Inspection) => itemOf(inspection)?.note],
    ];
  }),
);

export const INSPECTION_COLUMNS: Columns<Inspection> = {
  ...times<Inspection>('performed_at'),
  ...IDENTITY,
  ...plain<Inspection>(
    'kind',
    'location_name',
    'inspector_name',
    'odometer_km',
    'odometer_doubted',
    'fuel_pct',
  ),
  ...RATINGS,
  damages: ({ damages }) =>
    damages.map((damage) => describeDamage(damage) + (damage.note && ` (${damage.note})`)).join('\n'),
  photo_count: ({ photos }) => photos.length,
  sign_off: ({ signature }) => signature && describeSignOff(signature),
  ...plain<Inspection>('transport_number', 'id'),
};

export const TRANSPORT_COLUMNS: Columns<Transport> = {
  ...plain<Transport>('number', 'type', 'status'),
  ...IDENTITY,
  ...plain<Transport>('from_location_name', 'from_address', 'to_location_name', 'to_address'),
  ...times<Transport>('window_start', 'window_end', 'eta', 'loaded_at', 'delivered_at'),
  ...plain<Transport>('carrier_name', 'driver_name', 'truck', 'notes', 'cancel_reason'),
  flags: ({ flags }) => flags.join(' '),
  ...times<Transport>('created_at', 'scheduled_at', 'confirmed_at', 'cancelled_at'),
  ...plain<Transport>('id', 'trip_number', 'reference', 'does_not_run'),
};

export const ORDER_COLUMNS: Columns<Order> = {
  ...plain<Order>('number', 'status', 'title', 'description', 'assignee_name', 'due_date'),
  ...IDENTITY,
  ...times<Order>('created_at', 'updated_at'),
  ...plain<Order>('id'),
};

export const QUOTE_COLUMNS: Columns<Quote> = {
  ...plain<Quote>('number', 'status', 'order_number', 'order_title', 'supplier_name'),
  ...IDENTITY,
  ...PRICING,
  ...plain<Quote>('valid_until', 'notes'),
  ...times<Quote>('created_at'),
  ...plain<Quote>('id'),
};

export const INVOICE_COLUMNS: Columns<Invoice> = {
  ...plain<Invoice>('number', 'status', 'order_number', 'order_title', 'issuer_name', 'recipient_name'),
  ...IDENTITY,
  ...PRICING,
  ...times<Invoice>('created_at', 'sent_at', 'paid_at'),
  ...plain<Invoice>('id'),
};

export const APPOINTMENT_COLUMNS: Columns<Appointment> = {
  ...plain<Appointment>('title', 'kind'),
  ...times<Appointment>('start', 'end'),
  employee: ({ user_id }, { name }) => name(user_id),
  location: ({ location_id }, { name }) => name(location_id),
  ...IDENTITY,
  ...plain<Appointment>('id'),
};
