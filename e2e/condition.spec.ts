import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { Client } from '../server/testing/client';
import type { Company } from '../server/testing/company';
import { addPhoto, inspectionOf, picture, rated } from '../server/testing/inspections';
import { hoursFromNow, pathOf, SIGNED, transportsOf, windowAt } from '../server/testing/transports';
import { answer, button, fill, fromMenu, shown } from './support/controls';
import { radio } from './support/inspections';
import { pollNow } from './support/poll';
import { screenshot } from './support/screens';
import { expect, test } from './support/test';

test.use({ members: ['planner', 'employee', 'carrier', 'supplier'] });

const SCRATCH = { panel: 'rear_bumper', kind: 'scratch', size: 'small' };
const DENT = { panel: 'roof', kind: 'dent', size: 'large', note: 'Above the driver' };

const part = (page: Page, id: string) => page.getByTestId(id).filter({ visible: true });
const dialog = (page: Page) => page.getByRole('dialog').last();

/** Uploads a photo for the record that `owner` names. Gives signed findings, whose last damage it shows. */
async function findingsWithPhoto(client: Client, vehicleId: string, owner: object, damages: object[]) {
  const id = randomUUID();
  const bytes = await picture(320, 240, `#${id.slice(0, 6)}`)
    .jpeg()
    .toBuffer();
  await addPhoto(client, vehicleId, { id, ...owner }, bytes);
  return {
    items: rated(damages.length > 0 ? { exterior: 'damage' } : {}),
    damages: damages.map((damage) => (damage === damages.at(-1) ? { ...damage, photo_ids: [id] } : damage)),
    photo_ids: [id],
    signature: SIGNED,
  };
}

async function inspect({ employee }: Company, vehicleId: string, damages: object[], fields: object = {}) {
  const inspection = inspectionOf(vehicleId, { repaired_damage_ids: [], ...fields });
  const findings = await findingsWithPhoto(employee, vehicleId, { inspection_id: inspection.id }, damages);
  await employee.post('/inspections', { ...inspection, ...findings });
  return inspection.id;
}

/** A pickup whose driver marked a scratch at loading, two hours ago. */
async function loadedWithScratch(company: Company, plate: string) {
  const vehicle = await company.addVehicle({ plate, make: 'Kia', model: 'Niro' });
  const transport = await transportsOf(company).book({
    status: 'scheduled',
    vehicle_id: vehicle.id,
    ...windowAt(-3, 5),
  });
  const loading = { id: randomUUID(), handover: 'loading', performed_at: hoursFromNow(-2), note: 'Two keys' };
  const findings = await findingsWithPhoto(company.carrier, vehicle.id, { transport_id: transport.id }, [
    SCRATCH,
  ]);
  await company.carrier.post(pathOf(transport, 'proofs'), { ...loading, ...findings });
  return { vehicle, transport, loadingId: loading.id };
}

/** The same pickup, received with a dent that the loading did not have. */
async function dentedOnTheWay(company: Company, plate = 'KX482P') {
  const loaded = await loadedWithScratch(company, plate);
  const inspectionId = await inspect(company, loaded.vehicle.id, [SCRATCH, DENT], {
    transport_id: loaded.transport.id,
  });
  return { ...loaded, inspectionId };
}

/** The next such call reaches the server, and its answer is lost. */
const loseAnswer = (page: Page, path: string) =>
  page.route(`**${path}`, (route) => route.fetch().then(() => route.abort()), { times: 1 });

async function moveTo(page: Page, plate: string) {
  await page.getByRole('button', { name: /^The car that was inspected/ }).click();
  await page.getByRole('button', { name: new RegExp(`^${plate}`) }).click();
  await screenshot(page, `move-to-${plate}`);
  await button(page, 'Move').click();
  await expect(shown(page, `The inspection is now on ${plate}`)).toBeVisible();
}

test('a car’s page traces each damage, and a repair counts once however it is repeated or crossed', async ({
  company,
  open,
}) => {
  const { vehicle } = await dentedOnTheWay(company);
  const path = `/vehicles/${vehicle.id}`;
  const page = await open(company.employee, path);
  await expect(part(page, 'damage-1')).toContainText(
    /Rear bumper.*First found.*Loading.*Delta Haul.*No earlier examination/,
  );
  await expect(part(page, 'damage-2')).toContainText(
    /Roof.*First found.*Receive · North employee.*without it.*Loading/,
  );
  await expect(part(page, 'handovers')).toContainText(
    /Received.*Roof: large dent.*Loaded.*Reached the server.*Rear bumper/,
  );
  await screenshot(page, 'condition');
  await part(page, 'handovers')
    .getByRole('button', { name: /^Loaded/ })
    .click();
  await expect(part(page, 'as-signed')).toContainText(/1 new damage.*Two keys.*Gate office/);
  await screenshot(page, 'loading-record');
  await button(page, 'Back').click();

  await button(page, 'Mark repaired: Roof: large dent').click();
  await fill(page, { 'Note (optional)': 'Pulled out' });
  await screenshot(page, 'repair');
  await loseAnswer(page, `${path}/repairs`);
  await button(page, 'Save repair').click();
  await expect(dialog(page)).toContainText('The server cannot be reached');
  await button(page, 'Save repair').click();
  await expect(shown(page, '1 damage marked repaired')).toBeVisible();
  await expect(part(page, 'damage-2')).toBeHidden();

  await button(page, 'Mark repaired: Rear bumper: small scratch').click();
  const { damages } = await company.planner.get(`${path}/condition`);
  await company.planner.post(`${path}/repairs`, { damage_ids: [damages[0].id] });
  await button(page, 'Save repair').click();
  await expect(shown(page, /already marked repaired/)).toBeVisible();
  await expect(shown(page, 'No open damage')).toBeVisible();
  expect((await company.admin.get(`${path}/condition`)).repairs).toHaveLength(2);

  await button(page, 'Take back').click();
  await answer(page, 'Take back');
  await expect(part(page, 'damage-1')).toContainText('Roof');
  await expect(button(page, 'Take back')).toBeHidden();
});

test('an inspection of the wrong arrival goes to the right car, and its pickup is undone', async ({
  company,
  open,
}) => {
  const { vehicle, transport, inspectionId } = await dentedOnTheWay(company);
  await addPhoto(company.employee, vehicle.id, { inspection_id: inspectionId });
  await company.addVehicle({ plate: 'ZT900B' });
  const page = await open(company.admin, `/inspections/${inspectionId}`);
  await expect(shown(page, 'Added later')).toBeVisible();
  const signed = await part(page, 'as-signed').textContent();
  await screenshot(page, 'inspection');

  await button(page, 'Move to another car').click();
  await expect(
    page.getByRole('checkbox', { name: `Undo the delivery of ${transport.number}` }),
  ).toBeChecked();
  await moveTo(page, 'ZT900B');
  await expect(shown(page, 'Recorded for KX482P, and moved to ZT900B')).toBeVisible();
  await expect(shown(page, 'Remarks')).toBeVisible();
  await expect(part(page, 'as-signed')).toHaveText(signed!);
  await screenshot(page, 'inspection-moved');
  expect((await company.admin.get(pathOf(transport))).status).toBe('in_transit');
  await page.getByRole('button', { name: /^Moved to/ }).click();
  await expect(part(page, 'damage-1')).toContainText('Roof');
});

test('a deleted inspection takes its pickup back, and can still reach the right car', async ({
  company,
  open,
}) => {
  const { vehicle, transport, inspectionId } = await dentedOnTheWay(company);
  const rightCar = await company.addVehicle({ plate: 'ZT900B' });
  const route = `/inspections/${inspectionId}`;
  const [page, late] = [await open(company.admin, route), await open(company.admin, route)];
  for (const each of [late, page]) await button(each, 'Delete inspection').click();
  await screenshot(page, 'delete');
  await answer(page, 'Delete');
  await expect(shown(page, 'Inspection deleted')).toBeVisible();
  await answer(late, 'Delete');
  await expect(shown(late, 'This inspection was already deleted')).toBeVisible();
  expect((await company.admin.get(pathOf(transport))).status).toBe('in_transit');
  expect((await company.admin.get(`/vehicles/${vehicle.id}`)).status).toBe('in_transport');

  await expect(part(page, `handover-${inspectionId}`)).toContainText('Deleted');
  await button(page, 'Move to another car').click();
  await moveTo(page, 'ZT900B');
  await expect(part(page, `handover-${inspectionId}`)).toBeHidden();
  expect(await company.admin.list(`/vehicles/${rightCar.id}/photos`)).toHaveLength(1);
});

test('an undo takes back the step that it named, once, or says why not', async ({ company, open }) => {
  const transport = await transportsOf(company).book({ status: 'delivered' });
  const status = async () => (await company.admin.get(pathOf(transport))).status;
  const [page, late] = [
    await open(company.planner, pathOf(transport)),
    await open(company.admin, pathOf(transport)),
  ];
  for (const each of [late, page]) {
    await fromMenu(each, 'Undo last step');
    await fill(each, { Reason: 'Tapped on the wrong car' });
  }
  await screenshot(page, 'undo');
  await loseAnswer(page, pathOf(transport, 'undo'));
  await button(page, 'Undo delivery').click();
  await expect(dialog(page)).toContainText('The server cannot be reached');
  await button(page, 'Undo delivery').click();
  await expect(shown(page, `Undone. ${transport.number} is in transit`)).toBeVisible();
  await button(late, 'Undo delivery').click();
  await expect(dialog(late)).toContainText(`Not done: ${transport.number} has just been changed`);
  expect(await status()).toBe('in_transit');
  await expect(part(page, 'handovers')).toContainText(/Delivered.*Step undone/);

  await inspect(company, transport.vehicle_id, [], { transport_id: transport.id });
  await pollNow(page);
  await expect(part(page, 'progress')).toContainText('Inspected');
  await fromMenu(page, 'Undo last step');
  await fill(page, { Reason: 'Again' });
  await button(page, 'Undo delivery').click();
  await expect(dialog(page)).toContainText(/cannot be undone: .* was received at North Yard/);
  expect(await status()).toBe('delivered');
});

test('a withdrawn proof stays in view, and its damage no longer counts', async ({ company, open }) => {
  const { vehicle, transport, loadingId } = await loadedWithScratch(company, 'KX482P');
  const page = await open(company.admin, pathOf(transport));
  await part(page, `handover-${loadingId}`).click();
  await button(page, 'Withdraw proof').click();
  await fill(page, { Reason: 'Photos of another car' });
  await loseAnswer(page, `/handovers/${loadingId}/withdraw`);
  await answer(page, 'Withdraw');
  await expect(dialog(page)).toContainText('The server cannot be reached');
  await answer(page, 'Withdraw');
  await expect(shown(page, /An admin has withdrawn this proof/)).toBeVisible();
  await expect(button(page, 'Withdraw proof')).toBeHidden();

  await button(page, 'Back').click();
  await expect(part(page, `handover-${loadingId}`)).toContainText('Withdrawn');
  await expect(part(page, 'timeline').getByText('Photos of another car')).toHaveCount(1);
  await expect(part(page, 'progress')).not.toContainText('new damage');
  expect((await company.admin.get(`/vehicles/${vehicle.id}/condition`)).damages).toEqual([]);
});

test('the carrier answers a damage flag, and a planner settles it against a colleague', async ({
  company,
  open,
}) => {
  const { transport } = await dentedOnTheWay(company);
  const carrier = await open(company.carrier, pathOf(transport));
  await expect(part(carrier, 'damage-reports')).toContainText(/Not settled.*Roof.*examined at loading/);
  await expect(part(carrier, 'loading-beside-arrival')).toContainText(
    /At loading.*Rear bumper.*On arrival.*Roof/,
  );
  await screenshot(carrier, 'flag-carrier');
  await button(carrier, 'Comment on it').click();
  await fill(carrier, { 'Your comment': 'It was on the top deck' });
  await answer(carrier, 'Send');
  await expect(shown(carrier, 'Comment added')).toBeVisible();
  await part(carrier, 'handovers')
    .getByRole('button', { name: /^Received/ })
    .click();
  await expect(part(carrier, 'as-signed')).toContainText(/Roof.*Gate office/);
  await expect(part(carrier, 'as-signed')).not.toContainText(/Rear bumper|Odometer/);
  await screenshot(carrier, 'excerpt');

  const page = await open(company.planner, pathOf(transport));
  await expect(part(page, 'progress')).toContainText(/Loaded.*1 new damage.*Inspected.*1 new damage/);
  await expect(part(page, 'timeline')).toContainText('It was on the top deck');
  await screenshot(page, 'flag-planner');
  await button(page, 'Settle damage').click();
  await radio(page, 'The carrier’s damage').click();
  await screenshot(page, 'settle');
  await company.admin.post(pathOf(transport, 'settle'), { outcome: 'no_claim' });
  await button(page, 'Settle').click();
  await answer(page, 'Change it');
  await expect(shown(page, 'Order the repair?')).toBeVisible();
  await answer(page, 'New order');
  await expect(page.getByRole('checkbox', { name: /Roof: large dent/ })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: /Rear bumper/ })).not.toBeChecked();
  await screenshot(page, 'repair-order-form');
  await button(page, 'Save').click();
  await expect(shown(page, 'Above the driver')).toBeVisible();
  await button(page, 'Back').click();
  await expect(part(page, 'damage-reports')).toContainText('Settled: The carrier’s damage');
  await screenshot(page, 'settled');
  expect((await company.admin.get(pathOf(transport))).flags).toEqual([]);

  const [order] = await company.planner.list('/work-orders');
  await company.planner.patch(`/work-orders/${order.id}`, { assignee_org_id: company.supplier.user.org_id });
  const bodyShop = await open(company.supplier, `/work-orders/${order.id}`);
  await expect(shown(bodyShop, '1. Roof')).toBeVisible();
  await expect(bodyShop.getByRole('button', { name: 'Enlarge photo 1' }).locator('img')).toHaveJSProperty(
    'complete',
    true,
  );
  await screenshot(bodyShop, 'repair-order');
  for (const status of ['in_progress', 'done'])
    await company.admin.patch(`/work-orders/${order.id}`, { status });
  await page.goto(`/app/work-orders/${order.id}`);
  await button(page, 'Mark repaired').click();
  await screenshot(page, 'repaired-by-order');
  await button(page, 'Save repair').click();
  await expect(shown(page, 'The car still has 1 open damage on record')).toBeVisible();
});

test('a loading that did not fit is offered to the planner, and taken once its cause is mended', async ({
  company,
  open,
}) => {
  const { book } = transportsOf(company);
  const other = await book({ status: 'in_transit' });
  const transport = await book({ status: 'scheduled', vehicle_id: other.vehicle_id, ...windowAt(-1) });
  await company.carrier.post(pathOf(transport, 'proofs'), {
    id: randomUUID(),
    handover: 'loading',
    note: 'On the truck',
  });
  const page = await open(company.planner, pathOf(transport));
  await expect(part(page, 'handovers')).toContainText('Step not taken');
  await screenshot(page, 'unfit');
  await page.getByRole('button', { name: /^Take the loading/ }).click();
  await answer(page, 'Take this step');
  await expect(dialog(page)).toContainText(`still in transit on ${other.number}`);
  await screenshot(page, 'offered-step');

  await company.planner.post(pathOf(other, 'undo'), { reason: 'It never left' });
  await answer(page, 'Take this step');
  await expect(shown(page, new RegExp(`^${transport.number} loaded: `))).toBeVisible();
  await expect(page.getByRole('button', { name: /^Take the loading/ })).toBeHidden();
  await button(page, 'Resolve problem').click();
  await answer(page, 'Mark resolved');
  await expect(part(page, 'problems')).toContainText('Resolved');
  expect(await company.admin.get(pathOf(transport))).toMatchObject({ status: 'in_transit', problem: null });
});
