import { transportsOf, windowAt } from '../server/testing/transports';
import { answer, button, fill, shown } from './support/controls';
import { enterReadings, loseSignal, markDamage, queuedBadge, radio, rate, save } from './support/inspections';
import { drawSignature } from './support/photos';
import { pollNow } from './support/poll';
import { screenshot } from './support/screens';
import { expect, test } from './support/test';

test.use({ members: ['planner', 'employee', 'carrier'] });

test('a dent at loading and a second on arrival end in a settled flag, with both phones offline', async ({
  company,
  open,
}) => {
  test.slow();
  const vehicle = await company.addVehicle({ plate: 'KX482P', mileage_km: 1000 });
  const { id, number } = await transportsOf(company).book({
    vehicle_id: vehicle.id,
    status: 'scheduled',
    ...windowAt(-1),
  });
  await company.carrier.post(`/transports/${id}/confirm`);
  const driver = await open(company.carrier);

  await test.step('the driver marks a dent, has it signed, loads and delivers', async () => {
    await loseSignal(driver, 'jobs');
    await button(driver, `Mark loaded ${number}`).click();
    await screenshot(driver, 'driver-sheet');
    await button(driver, 'Check condition').click();
    await rate(driver, 'Exterior', 'Damage');
    await markDamage(driver, 'left_front_door', 'Dent', 'Small');
    await screenshot(driver, 'driver-condition');
    await button(driver, 'Rest is OK').click();
    await button(driver, 'Next').click();
    await screenshot(driver, 'driver-review');
    await radio(driver, 'Signature').click();
    await fill(driver, { 'Name of the signer': 'Seller' });
    await drawSignature(driver);
    await screenshot(driver, 'driver-signed');
    await button(driver, 'Mark loaded').click();
    await expect(driver.getByTestId(number)).toContainText(/In transit.*Loading queued/s);
    await screenshot(driver, 'driver-home-queued');

    await driver.getByTestId(number).getByRole('button').first().click();
    await expect(shown(driver, '1. Left front door')).toBeVisible();
    await button(driver, `Mark delivered ${number}`).click();
    await button(driver, 'Yes, delivered').click();
    await expect(shown(driver, '2 queued')).toBeVisible();
    await screenshot(driver, 'driver-job-queued');
    await driver.context().setOffline(false);
    await expect(queuedBadge(driver)).toBeHidden();
  });

  await test.step('the yard finds a second one', async () => {
    const yard = await open(company.employee);
    await expect(shown(yard, 'Delivered, to inspect')).toBeVisible();
    await loseSignal(yard);
    await screenshot(yard, 'to-inspect');
    await button(yard, 'Receive KX482P').click();
    await expect(shown(yard, 'Known')).toBeVisible();
    await rate(yard, 'Exterior', 'Damage');
    await screenshot(yard, 'arrival-anything-new');
    await markDamage(yard, 'roof', 'Dent', 'Large');
    await button(yard, 'Rest is OK').click();
    await enterReadings(yard, 1100);
    await button(yard, 'Next').click();
    await expect(shown(yard, '1 new damage')).toBeVisible();
    await yard.getByRole('checkbox', { name: 'Happened in transport' }).scrollIntoViewIfNeeded();
    await screenshot(yard, 'arrival-review');
    await expect(shown(yard, 'North Yard')).toBeVisible();
    await save(yard);
    await expect(shown(yard, 'Delivered, to inspect')).toBeHidden();
    await yard.context().setOffline(false);
    await expect(queuedBadge(yard)).toBeHidden();
  });

  await test.step('the carrier sees the flag, and the planner settles it', async () => {
    await pollNow(driver);
    await expect(driver.getByTestId('damage-reports')).toContainText(/Not settled.*Roof/s);

    const planner = await open(company.planner, '/planning?filter=attention');
    await expect(planner.getByTestId(number)).toContainText('New damage, not settled yet');
    await planner.getByTestId(number).getByRole('button').first().click();
    await expect(planner.getByTestId('damage-reports')).not.toContainText('Left front door');
    await button(planner, 'Settle damage').click();
    await radio(planner, 'The carrier’s damage').click();
    await button(planner, 'Settle').click();
    await answer(planner, 'Not now');
    await expect(planner.getByTestId('damage-reports')).toContainText('Settled: The carrier’s damage');
  });

  expect(await company.planner.get(`/transports/${id}`)).toMatchObject({ status: 'delivered', flags: [] });
  expect((await company.admin.get(`/vehicles/${vehicle.id}/condition`)).damages).toMatchObject([
    { panel: 'left_front_door', first_found: { kind: 'loading' }, photo_ids: [expect.any(String)] },
    { panel: 'roof', first_found: { kind: 'receive' }, last_clear: { kind: 'loading' } },
  ]);
  expect(await company.admin.list(`/vehicles/${vehicle.id}/photos`)).toHaveLength(2);
});
