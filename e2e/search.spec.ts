import { ordersOf } from '../server/testing/orders';
import { transportsOf } from '../server/testing/transports';
import { screenshot } from './support/screens';
import { expect, test } from './support/test';

test.use({ members: ['planner', 'carrier', 'supplier', 'rivalSupplier', 'customer'] });

test('results are grouped by type, open their record, and are still there after Back', async ({
  open,
  company,
}) => {
  const vehicle = await company.addVehicle({ plate: 'KX-482-P' });
  await transportsOf(company).book({ vehicle_id: vehicle.id });
  await ordersOf(company).contest({ vehicle_id: vehicle.id });
  const groups = { level: 2 };

  const page = await open(company.planner, '/search');
  await page.getByRole('searchbox').pressSequentially('kx 482', { delay: 300 });
  await expect(page.getByRole('heading', groups)).toHaveText([
    'Vehicles',
    'Transports',
    'Work orders',
    'Quotes',
  ]);
  await screenshot(page, 'search');
  await page.getByText(vehicle.vin).click();
  await expect(page).toHaveURL(new RegExp(`/vehicles/${vehicle.id}`));
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('searchbox')).toHaveValue('kx 482');

  const carrier = await open(company.carrier, '/search?q=kx482');
  await expect(carrier.getByRole('heading', groups)).toHaveText(['Transports']);
  await screenshot(carrier, 'search-carrier');
});
