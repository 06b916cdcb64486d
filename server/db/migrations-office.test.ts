import { expect, test } from 'vitest';
import { migratedFrom } from '../testing/migrated';

const id = (name: string) => `md5('${name}')::uuid`;
const [owner, supplier] = [id('owner'), id('supplier')];

const car = (name: string, vin: number) =>
  `(${id(name)}, ${owner}, 'WVWZZZ1KZAW00000${vin}', '${name}', ${id('stage')}, 'in_work', ${id('yard')}, 'in_work', ${id('yard')}, '2026-01-01')`;
const order = (title: string, status: string, vehicle?: string) =>
  `(${id(title)}, ${owner}, '${title}', '${status}', ${vehicle ? id(vehicle) : 'null'}, '2026-02-01')`;
const quote = (name: string, job: string, status: string, validUntil: string) =>
  `(${id(name)}, ${owner}, ${id(job)}, '', '${name}', ${supplier}, '', '${status}', ${validUntil})`;
const invoice = (number: string, status: string) =>
  `(gen_random_uuid(), ${owner}, ${number}, ${id('open')}, '', '', ${supplier}, '', ${owner}, '', '[]', 0, 0, '${status}')`;

/** Rows as release 0.1 could leave them. */
const STORED = `
  insert into organisation values (${owner}, 'Owner', 'owner', 'BST', 'CHF'), (${supplier}, 'Glass', 'supplier', 'UTC', 'EUR');
  insert into app_user (id, org_id, name, email, role) values (${id('planner')}, ${owner}, 'Planner', 'p@example.com', 'planner');
  insert into invite (token_hash, kind) values ('one', 'user'), ('two', 'user');
  insert into location (id, org_id, name) values (${id('yard')}, ${owner}, 'Yard');
  insert into stage values (${id('stage')}, ${owner}, 'Twin', 0), (${id('twin')}, ${owner}, 'Twin', 1);
  insert into vehicle (id, org_id, vin, plate, stage_id, first_status, first_location_id, status, location_id, created_at)
  values ${['stuck', 'busy', 'waiting', 'corrected'].map(car)};
  insert into vehicle_edit (id, org_id, vehicle_id, status, edited_at)
  values (gen_random_uuid(), ${owner}, ${id('corrected')}, 'in_work', '2026-03-01');
  insert into work_order (id, org_id, title, status, vehicle_id, updated_at) values ${[
    order('open', 'open', 'waiting'),
    order('awarded', 'assigned'),
    order('started', 'in_progress', 'busy'),
    ...['stuck', 'busy', 'corrected'].map((vehicle) => order(`done on ${vehicle}`, 'done', vehicle)),
  ]};
  insert into activity values (
    gen_random_uuid(), ${owner}, 'order', ${id('open')}, ${id('planner')}, '', 'created', '', '[]', null, true, null, now());
  insert into quote (id, org_id, order_id, order_number, order_title, supplier_org_id, supplier_name, status, valid_until)
  values ${[
    quote('asked', 'open', 'requested', 'null'),
    quote('withdrawn', 'open', 'rejected', 'null'),
    quote('rejected', 'open', 'rejected', "'2199-01-01'"),
    quote('dead request', 'started', 'requested', 'null'),
    quote('dead quote', 'started', 'submitted', "'2199-01-01'"),
    quote('won', 'awarded', 'approved', "'2199-01-01'"),
    quote('closed by approval', 'awarded', 'rejected', 'null'),
    quote('closed by the end', 'done on stuck', 'rejected', 'null'),
  ]};
  insert into invoice (
    id, org_id, number, order_id, order_number, order_title, issuer_org_id, issuer_name, recipient_org_id,
    recipient_name, lines, vat_pct, total, status)
  values ${[
    invoice('default', 'paid'),
    invoice('default', 'draft'),
    ...["'INV-10003'", "'INV-20270001'", "'INV-99999999999999'"].map((typed) => invoice(typed, 'sent')),
  ]}`;

const rowsOf = await migratedFrom('014', STORED);

test('an order gets its creator from its activity', async () => {
  expect(
    await rowsOf('select title, name from work_order join app_user on app_user.id = created_by'),
  ).toEqual([['open', 'Planner']]);
});

test('quotes keep their status and today’s currency, and only a request that was taken back closes its order', async () => {
  const columns = 'order_title, status, currency, withdrawn_at is not null, opens_order';
  expect(await rowsOf(`select ${columns} from quote order by serial`)).toEqual([
    ['asked', 'requested', null, false, true],
    ['withdrawn', 'rejected', null, true, false],
    ['rejected', 'rejected', 'CHF', false, true],
    ['dead request', 'requested', null, false, true],
    ['dead quote', 'submitted', 'CHF', false, true],
    ['won', 'approved', 'CHF', false, true],
    ['closed by approval', 'rejected', null, true, true],
    ['closed by the end', 'rejected', null, true, true],
  ]);
});

test('an issuer’s series goes on from the last number that it was given', async () => {
  expect(await rowsOf('select number, serial, currency from invoice order by number')).toEqual([
    ['INV-10001', 10001, 'CHF'],
    ['INV-10002', 10002, null],
    ['INV-10003', null, 'CHF'],
    ['INV-20270001', null, 'CHF'],
    ['INV-99999999999999', null, 'CHF'],
  ]);
  const next = `select next_invoice_serial() from set_config('yardline.org', ${supplier}::text, true)`;
  expect(await rowsOf(next)).toEqual([[10004]]);
});

test('only a vehicle whose work is done leaves In work, and all keep their place in the pipeline', async () => {
  expect(
    await rowsOf('select plate, status, stage_changed_at = created_at from vehicle order by vin'),
  ).toEqual([
    ['stuck', 'in_stock', true],
    ['busy', 'in_work', true],
    ['waiting', 'in_work', true],
    ['corrected', 'in_work', true],
  ]);
});

test('each stored invite gets an id of its own', async () => {
  expect(await rowsOf('select count(distinct id)::integer from invite')).toEqual([[2]]);
});
