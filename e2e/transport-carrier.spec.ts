import { readFile } from 'node:fs/promises';
import { extractText } from 'unpdf';
import { transportsOf, windowAt } from '../server/testing/transports';
import { button, field, fill, fromMenu, shown } from './support/controls';
import { loseSignal, queuedBadge, storedYard } from './support/inspections';
import { drawSignature, takePhotos } from './support/photos';
import { pollNow } from './support/poll';
import { screenshot } from './support/screens';
import { countTaps } from './support/taps';
import { expect, test } from './support/test';

test.use({ members: ['planner', 'employee', 'carrier', 'rivalCarrier'] });

test('a planner, a carrier and a yard employee take a transport from booking to delivery', async ({
  company,
  open,
}) => {
  test.slow();
  const vehicle = await company.addVehicle({ plate: 'KX482P' });
  const planner = await open(company.planner, `/transports/new?vehicle=${vehicle.id}`);
  const [carrier, yard] = [await open(company.carrier), await open(company.employee)];
  await fill(planner, { From: 'Kanaalweg 8, Utrecht' });
  await button(planner, 'Tomorrow morning').click();
  await field(planner, 'Carrier').selectOption({ label: 'Delta Haul' });
  await button(planner, 'Request').click();
  await planner.getByRole('button', { name: /^KX482P/ }).click();
  const [{ id, number }] = await company.planner.list('/transports');

  await pollNow(carrier);
  await button(carrier, `Confirm ${number}`).click();
  await button(carrier, `Mark loaded ${number}`).click();
  await button(carrier, 'Add signature or photos').click();
  await carrier.getByRole('button', { name: 'Add photos' }).click();
  await takePhotos(carrier, 2);
  await carrier.getByRole('radio', { name: 'Signature' }).click();
  await fill(carrier, { 'Name of the signer': 'Gate office', 'Odometer in km (optional)': '41200' });
  await drawSignature(carrier);
  await button(carrier, 'Mark loaded').click();
  await expect(button(carrier, `Mark delivered ${number}`)).toBeVisible();
  await expect
    .poll(async () => (await company.planner.get(`/transports/${id}`)).proofs[0]?.missing_photo_ids)
    .toEqual([]);

  await pollNow(yard);
  await yard.getByRole('button', { name: new RegExp(`Unread: ${number} loaded`) }).click();
  await button(yard, `Mark delivered ${number}`).click();
  await button(yard, 'Yes, delivered').click();
  await expect(shown(yard, `${number} delivered`)).toBeVisible();

  await pollNow(planner);
  await button(planner, 'Show every step').click();
  await expect(planner.getByTestId('timeline')).toContainText(
    /Delivered.*North employee.*Loaded.*Delta Haul.*Planner/s,
  );
  await expect(planner.getByTestId('progress')).toContainText('Gate office · 2 photos');
  const download = planner.waitForEvent('download');
  await fromMenu(planner, 'Share transport note');
  const note = await extractText(new Uint8Array(await readFile(await (await download).path())), {
    mergePages: true,
  });
  expect(note.text).toContain('41,200 km');
  expect(await company.planner.get(`/vehicles/${vehicle.id}`)).toMatchObject({
    status: 'in_stock',
    mileage_km: null,
  });
});

test('a carrier marks loaded, and then delivered, from Home in at most 3 taps each', async ({
  company,
  open,
}) => {
  const { id, number } = await transportsOf(company).book();
  await company.carrier.post(`/transports/${id}/confirm`);
  const page = await open(company.carrier);
  for (const step of ['loaded', 'delivered']) {
    const taps = await countTaps(page);
    await button(page, `Mark ${step} ${number}`).click();
    await button(page, `Yes, ${step}`).click();
    await expect(shown(page, `${number} ${step}`)).toBeVisible();
    expect(await taps()).toBeLessThanOrEqual(3);
  }
  expect((await company.planner.get(`/transports/${id}`)).status).toBe('delivered');
});

test('a proof that was begun is offered, and keeps the earlier time that was chosen', async ({
  company,
  open,
}) => {
  const { id, number } = await transportsOf(company).book();
  await company.carrier.post(`/transports/${id}/confirm`);
  const page = await open(company.carrier);
  await button(page, `Mark loaded ${number}`).click();
  await page.getByRole('radio', { name: 'Earlier' }).click();
  await button(page, '2 h ago').click();
  await button(page, 'Add signature or photos').click();
  await fill(page, { 'Note (optional)': 'Keys in the glovebox' });
  await screenshot(page, 'driver-proof');
  await button(page, 'Back').click();

  await button(page, `Mark loaded ${number}`).click();
  await screenshot(page, 'driver-draft-offered');
  await button(page, 'Resume the draft').click();
  await expect(field(page, 'Note (optional)')).toHaveValue('Keys in the glovebox');
  await screenshot(page, 'driver-resumed');
  await button(page, 'Mark loaded').click();
  await expect(shown(page, `${number} loaded`)).toBeVisible();
  const { loaded_at } = await company.planner.get(`/transports/${id}`);
  expect(Math.round((Date.now() - Date.parse(loaded_at)) / 3_600_000)).toBe(2);
});

test('a loading that was queued while its job was cancelled is stored, and its driver is told', async ({
  company,
  open,
}) => {
  const { id, number } = await transportsOf(company).book({ status: 'scheduled' });
  const page = await open(company.carrier);
  await loseSignal(page, 'jobs');
  await button(page, `Mark loaded ${number}`).click();
  await button(page, 'Yes, loaded').click();
  await company.planner.patch(`/transports/${id}`, { status: 'cancelled' });
  await page.context().setOffline(false);

  await expect(shown(page, /^Delta Haul loaded .* but the job was cancelled$/)).toBeVisible();
  await expect(page.getByTestId(number)).toBeHidden();
  await screenshot(page, 'driver-not-counted');
  await page.getByRole('button', { name: /^OK: / }).click();
  await expect(shown(page, 'Not counted')).toBeHidden();
  expect(await company.planner.get(`/transports/${id}`)).toMatchObject({
    status: 'cancelled',
    flags: ['problem'],
  });
});

test('a sold car leaves with a signed condition record, made by the yard without a signal', async ({
  company,
  open,
}) => {
  const route = {
    type: 'delivery',
    from_location_id: company.north.id,
    to_location_id: null,
    to_address: 'Dam 1, Amsterdam',
  };
  const { id, number } = await transportsOf(company).book({
    ...route,
    ...windowAt(0),
    carrier_org_id: null,
    status: 'scheduled',
  });
  const page = await open(company.employee);
  await expect.poll(() => storedYard(page)).toBeTruthy();
  await loseSignal(page, 'jobs');
  await page.getByRole('tab', { name: 'Planning' }).click();
  for (const step of ['loaded', 'delivered']) {
    await button(page, `Mark ${step} ${number}`).click();
    await button(page, 'Check condition').click();
    await button(page, 'Rest is OK').click();
    await button(page, 'Next').click();
    await page.getByRole('radio', { name: 'Signature' }).click();
    await fill(page, { 'Name of the signer': 'Buyer' });
    await drawSignature(page);
    await button(page, `Mark ${step}`).click();
  }
  await expect(page.getByTestId(number)).toContainText(/Delivered.*Loading queued.*Delivery queued/s);
  await screenshot(page, 'board-queued');

  await page.context().setOffline(false);
  await expect(queuedBadge(page)).toBeHidden();
  const signed = { standing: 'counts', examined: true, signature: { name: 'Buyer' } };
  expect(await company.planner.get(`/transports/${id}`)).toMatchObject({
    status: 'delivered',
    proofs: [signed, signed],
  });
});

test('a declined job leaves the carrier, and the planner gives it to another', async ({ company, open }) => {
  const { id, number } = await transportsOf(company).book({ status: 'scheduled' });
  const carrier = await open(company.carrier);
  await button(carrier, `Decline ${number}`).click();
  await fill(carrier, { Reason: 'No truck free' });
  await button(carrier, 'Decline job').click();
  await expect(carrier.getByTestId(number)).toBeHidden();

  const planner = await open(company.planner, '/planning?filter=attention');
  await expect(planner.getByTestId(number)).toContainText('No truck free');
  await button(planner, `Assign ${number}`).click();
  await field(planner, 'Carrier').selectOption({ label: 'Rival Freight' });
  await button(planner, 'Assign').click();
  await expect(shown(planner, 'Nothing needs attention')).toBeVisible();
  expect((await company.rivalCarrier.get(`/transports/${id}`)).actions).toContain('confirm');
});

test('a carrier names the driver, reports and resolves a problem, and comments', async ({
  company,
  open,
}) => {
  const { id } = await transportsOf(company).book({ status: 'scheduled' });
  const page = await open(company.carrier, `/transports/${id}`);
  await page.getByRole('button', { name: /^Driver/ }).click();
  await fill(page, { Driver: 'Night shift', Truck: 'Truck 12' });
  await button(page, 'Save').click();
  await fromMenu(page, 'Report problem');
  await page.getByRole('radio', { name: /start/ }).click();
  await button(page, 'Add photos').click();
  await takePhotos(page, 1);
  await screenshot(page, 'driver-problem');
  await button(page, 'Report').click();
  await button(page, 'Resolve problem').click();
  await fill(page, { 'What was done (optional)': 'Jump leads' });
  await button(page, 'Mark resolved').click();
  await button(page, 'Comment').click();
  await fill(page, { 'Your comment': 'Leaving soon' });
  await button(page, 'Send').click();
  await button(page, 'Show every step').click();
  await expect(page.getByTestId('timeline')).toContainText(/Leaving soon.*Jump leads.*start.*Truck 12/s);

  await page.context().setOffline(true);
  await expect(page.getByRole('button', { name: /^Mark loaded/ })).toBeEnabled();
  await expect(button(page, 'Comment')).toBeDisabled();
});
