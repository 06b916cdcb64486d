import { readFile } from 'node:fs/promises';
import { extractText } from 'unpdf';
import { transportsOf } from '../server/testing/transports';
import { button, field, fill, shown } from './support/controls';
import { drawSignature, takePhotos } from './support/photos';
import { pollNow } from './support/poll';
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
  await planner.getByRole('button', { name: /KX482P/ }).click();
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
    .poll(async () => (await company.planner.get(`/transports/${id}`)).proofs[0].missing_photo_ids)
    .toEqual([]);

  await pollNow(yard);
  await yard.getByRole('button', { name: new RegExp(`Unread: ${number} loaded`) }).click();
  await button(yard, `Mark delivered ${number}`).click();
  await button(yard, 'Yes, delivered').click();
  await expect(shown(yard, `${number} delivered`)).toBeVisible();

  await pollNow(planner);
  await expect(planner.getByTestId('timeline')).toContainText(
    /Delivered.*North employee.*Loaded.*Delta Haul.*Planner/s,
  );
  await expect(planner.getByTestId('progress')).toContainText('Gate office · 2 photos');
  const download = planner.waitForEvent('download');
  await button(planner, 'Share note').click();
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

test('an earlier time reaches a proof that was begun before it was chosen', async ({ company, open }) => {
  const { id, number } = await transportsOf(company).book();
  await company.carrier.post(`/transports/${id}/confirm`);
  const page = await open(company.carrier);
  await button(page, `Mark loaded ${number}`).click();
  await button(page, 'Add signature or photos').click();
  await fill(page, { 'Note (optional)': 'Keys in the glovebox' });
  await button(page, 'Back').click();

  await button(page, `Mark loaded ${number}`).click();
  await page.getByRole('radio', { name: 'Earlier' }).click();
  await button(page, '2 h ago').click();
  await button(page, 'Add signature or photos').click();
  await expect(field(page, 'Note (optional)')).toHaveValue('Keys in the glovebox');
  await button(page, 'Mark loaded').click();
  await expect(shown(page, `${number} loaded`)).toBeVisible();
  const { loaded_at } = await company.planner.get(`/transports/${id}`);
  expect(Math.round((Date.now() - Date.parse(loaded_at)) / 3_600_000)).toBe(2);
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
  await button(page, 'Report problem').click();
  await page.getByRole('radio', { name: /start/ }).click();
  await button(page, 'Report').click();
  await button(page, 'Resolve problem').click();
  await fill(page, { 'What was done (optional)': 'Jump leads' });
  await button(page, 'Mark resolved').click();
  await button(page, 'Comment').click();
  await fill(page, { 'Your comment': 'Leaving soon' });
  await button(page, 'Send').click();
  await expect(page.getByTestId('timeline')).toContainText(/Leaving soon.*Jump leads.*start.*Truck 12/s);

  await page.context().setOffline(true);
  await expect(page.getByRole('button', { name: /^Confirm/ })).toBeDisabled();
});
