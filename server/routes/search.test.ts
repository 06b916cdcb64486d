import { fold } from '@yardline/domain/search';
import { RESULTS_PER_TYPE } from '@yardline/domain/search-results';
import { expect, test } from 'vitest';
import { importCsv } from '../testing/imports';
import { offerOf, ordersOf } from '../testing/orders';
import { transportsOf } from '../testing/transports';
import { useServer } from '../testing/use-server';

const server = await useServer();
const company = await server.addCompany();
const { admin, employee, southEmployee, carrier, rivalCarrier, supplier, customer, addVehicle } = company;
const { awarded, share } = ordersOf(company);

const vehicle = await addVehicle({ plate: 'KX-482-P', make: 'Škoda' });
const transport = await transportsOf(company).book({ vehicle_id: vehicle.id });
const { order, quote, rivalQuote } = await awarded({ vehicle_id: vehicle.id });
const invoice = await supplier.post('/invoices', {
  order_id: order.id,
  number: 'GW-7',
  lines: offerOf(order).lines,
  vat_pct: 21,
});
await share('invoice', invoice, admin, supplier);

/** The ids in each group that has any. */
async function search(user, q: string) {
  const groups = Object.entries<any[]>(await user.get(`/search?q=${encodeURIComponent(q)}`));
  return Object.fromEntries(
    groups.filter(([, items]) => items.length).map(([type, items]) => [type, items.map(({ id }) => id)]),
  );
}

test('a part of a plate finds every type of record', async () => {
  expect(await search(admin, 'x48 2')).toEqual({
    vehicles: [vehicle.id],
    orders: [order.id],
    quotes: [rivalQuote.id, quote.id],
    invoices: [invoice.id],
    transports: [transport.id],
  });
});

test('each user finds only what they may read', async () => {
  expect(await search(employee, 'KX482P')).toEqual({
    vehicles: [vehicle.id],
    orders: [order.id],
    transports: [transport.id],
  });
  expect((await employee.get('/search?q=KX482P')).vehicles[0]).not.toHaveProperty('purchase_price');
  expect(await search(supplier, 'KX482P')).toEqual({
    orders: [order.id],
    quotes: [quote.id],
    invoices: [invoice.id],
  });
  expect(await search(carrier, 'KX482P')).toEqual({ transports: [transport.id] });
  for (const user of [southEmployee, rivalCarrier, customer])
    expect(await search(user, 'KX482P')).toEqual({});
});

test('a partner’s search takes a lone character too', async () => {
  expect(await search(supplier, '482 p')).toEqual(await search(supplier, 'KX482P'));
  expect(await search(carrier, '482 p')).toEqual({ transports: [transport.id] });
});

test('a number finds its record, but not for an unconnected organisation', async () => {
  expect((await search(admin, order.number)).orders).toEqual([order.id]);
  expect(await search(admin, transport.number)).toEqual({ transports: [transport.id] });
  expect(await search(await server.addOwner(), order.number)).toEqual({});
});

test('wildcards and quotes are plain text', async () => {
  const odd = await addVehicle({ model: `100%_"o'k"\\` });
  for (const q of ['%', '_', '0%_', `"o'k"`, '\\'])
    expect(await search(admin, q)).toEqual({ vehicles: [odd.id] });
  for (const q of ['KX%P', 'KX_82P', '%%%', "' or ''='"]) expect(await search(admin, q)).toEqual({});
});

test('nothing to search for finds nothing, in every group', async () => {
  expect(await admin.get('/search')).toEqual({
    vehicles: [],
    orders: [],
    quotes: [],
    invoices: [],
    transports: [],
    trips: [],
  });
  expect(await search(admin, ' - ')).toEqual({});
});

test('a group is bounded', async () => {
  for (let count = 0; count <= RESULTS_PER_TYPE; count++) await addVehicle({ make: 'Lancia' });
  expect((await search(admin, 'lancia')).vehicles).toHaveLength(RESULTS_PER_TYPE);
});

test('the app, searching offline, folds text as the database does', async () => {
  const latin = Array.from({ length: 0x180 - 0xc0 }, (_, index) => String.fromCodePoint(0xc0 + index));
  const phrases = [
    ...latin.filter((character) => /\p{L}/u.test(character)),
    ...[
      'Škoda Octavia',
      'Citroe\u0308n ë-C4',
      'VW ID.4',
      'KX-482 p',
      'B–MW—12',
      'Cee’d',
      'Brașov',
      'T-Roc 1.5/R',
      ' \t',
    ],
  ];
  const folded = await server.sql('select phrase, fold(phrase) as key from unnest($1::text[]) phrase', [
    phrases,
  ]);
  expect(phrases.map((phrase) => ({ phrase, key: fold(phrase) }))).toEqual(folded);
});

test('a phrase too short for a trigram finds what holds it, in any script', async () => {
  const owner = await server.addOwner();
  const add = (vin: string, model: string) => owner.post('/vehicles', { vin, model });
  const [leaf, niva] = [await add('JN1AZ0CP0BT000001', '日産 e+/*'), await add('XTA21214000000002', 'нива')];
  for (const q of ['日産', '産', '+/*', 'E+', 'Z0'])
    expect(await search(owner, q)).toEqual({ vehicles: [leaf.id] });
  for (const q of ['ни', 'ва', 'x']) expect(await search(owner, q)).toEqual({ vehicles: [niva.id] });
  for (const q of ['産日', '/+', 'qz', '-']) expect(await search(owner, q)).toEqual({});
});

test('words match in any order, among few records and among many', async () => {
  const owner = await server.addOwner();
  const cactus = await owner.post('/vehicles', {
    vin: 'VF7AAAAAAAA000001',
    make: 'Citroën',
    model: 'C4 Cactus',
  });
  await owner.post('/vehicles', { vin: 'VF7AAAAAAAA000002', make: 'Citroën', model: 'Berlingo' });
  for (const q of ['citroen cactus', 'Cactus  CITROËN', 'c4 - citroen', 'us c4'])
    expect(await search(owner, q)).toEqual({ vehicles: [cactus.id] });
  expect(await search(owner, 'berlingo cactus')).toEqual({});
  expect((await search(admin, 'windscreen kx482')).orders).toEqual([order.id]);

  // Past 1% of the fleet, the list tests its rows and leaves the index alone.
  const rows = Array.from({ length: 20 }, (_, index) => `VF7BBBBBBBB0000${index + 10},Citroën,C4 Cactus`);
  await importCsv(owner, `vin,make,model\n${rows.join('\n')}`);
  expect(await owner.list('/vehicles?q=cactus citroen')).toHaveLength(21);
});

test('a lone character is a word of the model or part of the word beside it, and not any in the VIN', async () => {
  const owner = await server.addOwner();
  const add = (plate: string, vin: string, model: string) =>
    owner.post('/vehicles', { plate, vin, make: 'Tesla', model });
  const three = await add('NEW7', '5YJAAAAAAAA000001', 'Model 3 Long Range');
  const other = await add('NEW38', '5YJ3AAAAAAA000007', 'Model S');
  const job = await owner.post('/work-orders', { title: 'Wash', vehicle_id: three.id });
  for (const q of ['tesla 3', '3 tesla', 'range 3 tesla', 'new 7', '7 new', 'n e w 7'])
    expect(await search(owner, q)).toEqual({ vehicles: [three.id], orders: [job.id] });
  expect(await search(owner, 'model s')).toEqual({ vehicles: [other.id] });
  expect(await search(owner, 'tesla 7')).toEqual({});

  // The same where the words are too common for the index.
  const rows = Array.from({ length: 20 }, (_, index) => `5YJ3BBBBBBB0000${index + 10},Tesla,Model Y`);
  await importCsv(owner, `vin,make,model\n${rows.join('\n')}`);
  expect(await owner.list('/vehicles?q=3 tesla')).toMatchObject([{ id: three.id }]);
});

test('a location matches by its name, its address or both', async () => {
  for (const q of ['zwolle', 'havenweg north'])
    expect(await admin.list(`/locations?q=${q}`)).toMatchObject([{ name: 'North Yard' }]);
  expect(await admin.list('/locations?q=zwolle south')).toEqual([]);
});

test.each([
  'IWF0AXXGCDA1A70015',
  'wf0-axxgcd-a1a70015',
  'WFOAXXGCDAIA7OOI5',
  'WFO AXX GCD AIA 7OO I5',
  'a7ooi5',
])('a VIN entered as %s finds the car in every search', async (q) => {
  const { admin: owner, addVehicle: add, ...others } = await server.addCompany();
  const car = await add({ vin: 'WF0AXXGCDA1A70015' });
  await add({ vin: 'WF0AXXGCDA1A70016' });
  const job = await transportsOf({ admin: owner, addVehicle: add, ...others }).book({ vehicle_id: car.id });
  expect(await search(owner, q)).toEqual({ vehicles: [car.id], transports: [job.id] });
  const { items } = await owner.get(`/vehicles?q=${encodeURIComponent(q)}`);
  expect(items.map(({ id }) => id)).toEqual([car.id]);
  const pasted = await owner.post('/vehicles/lookup', { text: q });
  expect(pasted.items.map(({ id }) => id)).toEqual(q.length < 17 ? [] : [car.id]);
});
