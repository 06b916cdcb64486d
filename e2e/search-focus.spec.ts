import { shown } from './support/controls';
import { expect, test } from './support/test';

test.use({ members: [] });

test('search keeps the focus when a scrolled list jumps to its top', async ({ company, open }) => {
  for (let n = 10; n < 34; n++) await company.addVehicle({ plate: `CAR${n}` });
  const page = await open(company.admin, '/fleet');
  const tile = shown(page, /^CAR\d+$/).first();
  await tile.hover();
  const top = await tile.textContent();
  await page.mouse.wheel(0, 1200);
  await expect(shown(page, top!)).not.toBeInViewport();

  await page.getByRole('searchbox').click();
  await Promise.all([page.waitForResponse(/q=CAR/), page.keyboard.type('CAR')]);
  await expect(shown(page, top!)).toBeInViewport();
  await page.keyboard.type('21');
  await expect(page.getByRole('searchbox')).toHaveValue('CAR21');
});
