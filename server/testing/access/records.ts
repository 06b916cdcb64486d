import { randomUUID } from 'node:crypto';
import type { Company } from '../company';
import { dent } from '../handovers';
import { csvBody } from '../imports';
import { addPhoto, inspectionOf } from '../inspections';
import { ordersOf } from '../orders';
import { hoursFromNow, pathOf, transportsOf, windowAt } from '../transports';
import {
  AT_NORTH,
  AT_SOUTH,
  INSIDERS,
  PARTNERS,
  STAFF,
  usersOf,
  withRevoked,
  type Kind,
  type Kinds,
} from './cast';

export interface Known {
  name: string;
  /** The table that holds it. */
  table: string;
  record: any;
  readers: Kinds;
}

const PRICE = '7654.32';

export const appointmentOf = (fields: object = {}) => ({
  title: 'Handover',
  start: hoursFromNow(1),
  end: hoursFromNow(2),
  ...fields,
});

/** Records of every type, each with who may read it by docs/roles.md. */
export async function addRecords(company: Company) {
  const { admin, planner, employee, southEmployee, north, south, addVehicle } = company;
  const { carrier, rivalCarrier, supplier, rivalSupplier, customer } = company;
  const { book } = transportsOf(company);
  const { addOrder, awarded, share } = ordersOf(company);
  const known: Known[] = [];
  async function add(table: string, name: string, readers: Kinds, made: unknown) {
    const record: any = await made;
    known.push({ table, name, readers, record });
    return record;
  }

  const owned = { purchase_price: PRICE, customer_org_id: customer.user.org_id };
  const northCar = await add('vehicle', 'north', AT_NORTH, addVehicle(owned));
  const atSouth = { location_id: south.id, make: 'Saab', purchase_price: PRICE };
  const southCar = await add('vehicle', 'south', AT_SOUTH, addVehicle(atSouth));
  const dueCar = await add('vehicle', 'due at north', AT_SOUTH, addVehicle(atSouth));
  const bothYards = [...AT_NORTH, 'southEmployee'] as const;
  for (const [name, car, readers] of [
    ['north', northCar, AT_NORTH],
    ['south', southCar, AT_SOUTH],
    ['due at north', dueCar, bothYards],
  ] as const) {
    const photo = await add('photo', name, readers, addPhoto(admin, car.id));
    await add(
      'handover',
      name,
      readers,
      admin.post('/inspections', inspectionOf(car.id, { photo_ids: [photo.id] })),
    );
  }

  // The rival had this job first, and left a comment, a problem and a proof on it.
  const rivalId = rivalCarrier.user.org_id;
  const job = await book({ vehicle_id: northCar.id, carrier_org_id: rivalId, status: 'scheduled' });
  await add('transport', 'taken over', [...AT_NORTH, 'carrier'], job);
  await rivalCarrier.post(pathOf(job, 'confirm'), { driver_name: 'Rival driver' });
  await rivalCarrier.post(pathOf(job, 'comments'), { note: 'Rival comment' });
  await rivalCarrier.post(pathOf(job, 'problems'), { kind: 'other', note: 'Rival problem' });
  async function prove(by: typeof carrier, handover: string, note: string, readers: Kinds) {
    const id = randomUUID();
    const damages = [dent({ panel: handover === 'loading' ? 'boot' : 'roof' })];
    const { receipt } = await by.post(pathOf(job, 'proofs'), { handover, note, photo_ids: [id], damages });
    await add('handover', note, readers, receipt);
    await add('photo', note, readers, addPhoto(by, northCar.id, { id, transport_id: job.id }));
  }
  await prove(rivalCarrier, 'loading', 'Rival proof', AT_NORTH);
  await planner.patch(pathOf(job), { carrier_org_id: carrier.user.org_id });
  await prove(carrier, 'delivery', 'Delta proof', [...AT_NORTH, 'carrier']);
  const [damage] = (await admin.get(`/vehicles/${northCar.id}/condition`)).damages;
  await admin.post(`/vehicles/${northCar.id}/repairs`, { damage_ids: [damage.id] });
  const fromSouth = { from_location_id: south.id, ...windowAt(-1) };
  const outbound = { ...fromSouth, type: 'delivery', to_location_id: null, to_address: 'Zuidplein 3, Gouda' };
  const delivery = book({ ...outbound, vehicle_id: southCar.id, carrier_org_id: rivalId });
  const { id: deliveryId } = await add('transport', 'from south', [...AT_SOUTH, 'rivalCarrier'], delivery);
  await add(
    'trip',
    'from south',
    [...AT_SOUTH, 'rivalCarrier'],
    planner.post('/trips', { transport_ids: [deliveryId] }),
  );
  const transfer = book({ ...fromSouth, vehicle_id: dueCar.id, carrier_org_id: null });
  await add('transport', 'south to north', bothYards, transfer);

  const { order, quote, rivalQuote } = await awarded({ vehicle_id: northCar.id });
  await supplier.patch(`/work-orders/${order.id}`, { status: 'in_progress' });
  await add('work_order', 'awarded', [...AT_NORTH, 'supplier', 'rivalSupplier', 'customer'], order);
  const lent = addOrder({ vehicle_id: southCar.id, assignee_user_id: employee.user.id });
  await add('work_order', 'at south, for north', bothYards, lent);
  await add('work_order', 'without a vehicle', STAFF, addOrder({ vehicle_id: null }));
  await add('work_order', 'not shared', AT_NORTH, addOrder({ vehicle_id: northCar.id }));
  await add('quote', 'approved and shared', [...STAFF, 'supplier', 'customer'], quote);
  await add('quote', 'rejected', [...STAFF, 'rivalSupplier'], rivalQuote);
  const draft = (by: typeof admin) => by.post('/invoices', { order_id: order.id });
  const sent = async (by: typeof admin) => by.patch(`/invoices/${(await draft(by)).id}`, { status: 'sent' });
  await add('invoice', 'supplier’s draft', ['supplier'], draft(supplier));
  await add('invoice', 'owner’s draft', STAFF, draft(admin));
  await add('invoice', 'to the owner', [...STAFF, 'supplier'], sent(supplier));
  await add('invoice', 'to the customer', [...STAFF, 'customer'], sent(admin));
  await add('share', 'of the order', [...STAFF, 'customer'], (await share('order', order, customer)).body);
  await add('share', 'of the quote', [...STAFF, 'customer'], (await share('quote', quote, customer)).body);

  const plan = (fields: object) => planner.post('/appointments', appointmentOf(fields));
  await add('appointment', 'north', AT_NORTH, plan({ location_id: north.id }));
  await add('appointment', 'south employee’s', AT_SOUTH, plan({ user_id: southEmployee.user.id }));
  await add('appointment', 'office', STAFF, plan({}));
  const follow = (by: typeof admin) =>
    by.post('/subscriptions', { target_type: 'order', target_id: order.id });
  await add('subscription', 'employee’s', ['employee'], follow(employee));
  await add('subscription', 'rival’s', ['rivalSupplier'], follow(rivalSupplier));
  await add('import_job', 'preview', ['admin'], admin.post('/imports', csvBody('vin\nWVWZZZ1KZAW000001')));

  await add('location', 'north', INSIDERS, north);
  await add('stage', 'first', INSIDERS, (await admin.list('/stages'))[0]);
  await add('app_user', 'planner', INSIDERS, planner.user);
  await add('organisation', 'owner', [...INSIDERS, ...PARTNERS], admin.user.organisation);
  for (const kind of ['carrier', 'supplier', 'customer'] satisfies Kind[]) {
    const { user, connectionId } = company[kind];
    await add('app_user', kind, withRevoked(kind), user);
    await add('organisation', kind, [...INSIDERS, ...withRevoked(kind)], user.organisation);
    await add('connection', kind, [...INSIDERS, ...usersOf(kind)], { id: connectionId });
  }
  return known;
}

/** Private texts, each with the only users whose answers may contain it. */
export function secretsOf(company: Company): [string, Kinds][] {
  const partner = (kind: Kind, ...words: string[]) => {
    const { org_id, organisation } = company[kind].user;
    // The other owner has partners of the same names, and a customer was shown the supplier's quote.
    const knows: Kinds = [
      ...INSIDERS,
      ...withRevoked(kind),
      ...(kind === 'supplier' ? ['customer' as const] : []),
    ];
    return [
      [org_id, knows],
      ...[organisation.name, ...words].map((text) => [text, [...knows, 'otherOwner']]),
    ] as [string, Kinds][];
  };
  return [
    [PRICE, [...STAFF, 'otherOwner']],
    [company.orgId, [...INSIDERS, ...PARTNERS]],
    ...partner('rivalCarrier', 'Rival driver', 'Rival comment', 'Rival problem', 'Rival proof'),
    ...partner('carrier', 'Delta proof'),
    ...partner('supplier'),
    ...partner('rivalSupplier'),
    ...partner('customer'),
  ];
}
