import { PASSWORD } from '../server/testing/client';
import { uniqueEmail } from '../server/testing/company';
import { answer, button, copyLink, fill, shown } from './support/controls';
import { expect, test } from './support/test';

test.use({ members: ['supplier'] });

test('an organisation is invited, joins, and is revoked', async ({ open, server, page }) => {
  const owner = await server.addOwner();
  const admin = await open(owner, '/network');
  await expect(shown(admin, 'No partners yet')).toBeVisible();
  await button(admin, 'Invite an organisation').click();
  await fill(admin, { Organisation: 'Tyre Centre', 'E-mail': uniqueEmail('tyres') });
  await admin.getByRole('radio', { name: 'Supplier' }).click();
  await button(admin, 'Create invite').click();
  await page.goto(await copyLink(admin));
  await expect(shown(admin, 'Invited')).toBeVisible();

  await fill(page, { 'Your name': 'Tyre office', Password: PASSWORD });
  await button(page, 'Create account').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Fleet' })).toBeHidden();

  await button(admin, 'Customers').click();
  await expect(shown(admin, 'No customers yet')).toBeVisible();
  await button(admin, 'Suppliers').click();
  await expect(shown(admin, 'Active')).toBeVisible();
  await button(admin, 'Revoke: Tyre Centre').click();
  await answer(admin, 'Revoke');
  await expect(shown(admin, 'Revoked')).toBeVisible();

  await button(admin, 'Invite again: Tyre Centre').click();
  await copyLink(admin);
  await expect(shown(admin, 'Invited')).toBeVisible();
  await expect(shown(admin, 'Tyre Centre')).toHaveCount(1);
});

test('a supplier with an account signs in to join a second owner', async ({ server, company, page }) => {
  const secondOwner = await server.addOwner();
  const { email } = company.supplier.user;
  const { url } = await secondOwner.post('/connections', { email, name: 'Glass Works', type: 'supplier' });

  await page.goto(url);
  await fill(page, { Password: PASSWORD });
  await button(page, 'Sign in').click();
  await button(page, 'Accept invite').click();
  await page.getByRole('tab', { name: 'More' }).click();
  await button(page, 'Network').click();
  await expect(shown(page, 'Fleet owner')).toHaveCount(2);
});
