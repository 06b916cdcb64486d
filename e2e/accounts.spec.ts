import { PASSWORD } from '../server/testing/client';
import { addColleague, addPartner, uniqueEmail } from '../server/testing/company';
import { answer, button, copyLink, field, fill, shown } from './support/controls';
import { pollNow } from './support/poll';
import { screenshot } from './support/screens';
import { expect, signIn, test } from './support/test';

test.use({ members: ['planner', 'employee'] });

test('an invited employee sees their yard, and the link works once', async ({ open, company, page }) => {
  await company.addVehicle({ plate: 'NORTH1' });
  await company.addVehicle({ plate: 'SOUTH1', location_id: company.south.id });
  const admin = await open(company.admin, '/users');
  await button(admin, 'Invite a user').click();
  await fill(admin, { 'E-mail': uniqueEmail('yard') });
  await admin.getByRole('checkbox', { name: 'South Yard' }).click();
  await button(admin, 'Create invite').click();
  const link = await copyLink(admin);

  await page.goto(link);
  await fill(page, { Password: 'short' });
  await button(page, 'Create account').click();
  await expect(shown(page, 'Enter your name')).toBeVisible();
  await expect(shown(page, 'Use at least 8 characters')).toBeVisible();
  await fill(page, { 'Your name': 'New employee', Password: PASSWORD });
  await button(page, 'Create account').click();
  await page.getByRole('tab', { name: 'Fleet' }).click();
  await expect(shown(page, /^(NORTH|SOUTH)1/)).toHaveText(['SOUTH1']);

  await page.goto(link);
  await expect(shown(page, 'This link does not work')).toBeVisible();
});

test('a reset link sets a new password', async ({ open, company, page }) => {
  const admin = await open(company.admin, '/users');
  await button(admin, 'Reset password: Planner').click();
  await page.goto(await copyLink(admin));
  await fill(page, { 'New password': 'another long phrase' });
  await button(page, 'Set password').click();
  await expect(shown(page, 'Transports today')).toBeVisible();

  await page.goto('/app/settings');
  await button(page, 'Sign out').click();
  await fill(page, { 'E-mail': company.planner.user.email, Password: PASSWORD });
  await button(page, 'Sign in').click();
  await expect(shown(page, 'Wrong e-mail address or password')).toBeVisible();
  await signIn(page, company.planner.user.email, 'another long phrase');
});

test('a new role and a deactivation reach a user who is signed in', async ({ open, company }) => {
  const employee = await open(company.employee);
  await expect(button(employee, 'Receive')).toBeVisible();
  const admin = await open(company.admin, '/users');

  await button(admin, 'Edit: North employee').click();
  await admin.getByRole('radio', { name: 'Planner' }).click();
  await button(admin, 'Save').click();
  await expect(button(admin, 'Save')).toBeHidden();
  await pollNow(employee);
  await expect(button(employee, 'Receive')).toBeHidden();

  await employee.getByRole('tab', { name: 'Fleet' }).click();
  await button(employee, 'Add vehicle').last().click();
  await fill(employee, { Plate: 'UNSAVED' });
  await button(employee, 'Back').click();
  await expect(shown(employee, 'Discard your changes?')).toBeVisible();
  await button(admin, 'Deactivate: North employee').click();
  await answer(admin, 'Deactivate');
  await expect(shown(admin, 'Deactivated')).toBeVisible();
  await pollNow(employee);
  await expect(shown(employee, /You were signed out/)).toBeVisible();
  await expect(employee.getByRole('dialog')).toHaveCount(0);
});

test('settings are saved, and a wrong current password is refused beside its field', async ({
  open,
  company,
}) => {
  const page = await open(company.admin, '/settings');
  await page.getByRole('switch', { name: 'Transports' }).click();
  await expect(page.getByRole('switch', { name: 'Transports' })).not.toBeChecked();
  expect((await company.admin.get('/me')).muted_topics).toEqual(['transports']);

  await button(page, 'Edit: Organisation').click();
  await field(page, 'Time zone').selectOption('Europe/Warsaw');
  await field(page, 'Currency').selectOption({ label: 'PLN – Polish Zloty' });
  await screenshot(page, 'organisation');
  await button(page, 'Save').click();
  await expect(shown(page, 'PLN')).toBeVisible();

  await button(page, 'Change password').click();
  await fill(page, { 'Current password': 'a guess', 'New password': 'another long phrase' });
  await button(page, 'Save').click();
  await expect(shown(page, 'This is not your current password')).toBeVisible();
  await fill(page, { 'Current password': PASSWORD });
  await button(page, 'Save').click();
  await expect(shown(page, 'Password changed')).toBeVisible();
});

test('signing out wipes what was loaded, in every tab', async ({ open, company }) => {
  await company.addVehicle({ plate: 'KX482P' });
  const fleet = await open(company.admin, '/fleet');
  // Not read through the page, which reloads when another tab signs out.
  const isStored = async () => JSON.stringify(await fleet.context().storageState()).includes('KX482P');
  await expect.poll(isStored).toBe(true);

  const settings = await fleet.context().newPage();
  await settings.goto('/app/settings');
  await button(settings, 'Sign out').click();
  await expect(field(settings, 'Password')).toBeVisible();
  await expect(field(fleet, 'Password')).toBeVisible();
  await expect.poll(isStored).toBe(false);
});

test("an invite opened in its sender's own browser leaves the new user signed in", async ({
  open,
  company,
}) => {
  const first = await open(company.admin, '/settings');
  await expect(shown(first, company.admin.user.email)).toBeVisible();
  const email = uniqueEmail('office');
  const second = await first.context().newPage();
  await second.goto((await company.admin.post('/invites', { email, role: 'planner' })).url);
  await expect(shown(second, /^Going on signs .* out/)).toBeVisible();
  await fill(second, { 'Your name': 'New planner', Password: PASSWORD });
  await button(second, 'Create account').click();

  for (const tab of [first, second]) {
    await tab.getByRole('tab', { name: 'More' }).click();
    await expect(shown(tab, 'New planner')).toBeVisible();
  }
});

test('signing out offline asks first', async ({ open, company }) => {
  const page = await open(company.employee, '/settings');
  await button(page, 'Sign out').waitFor();
  await page.context().setOffline(true);
  await expect(shown(page, 'Offline — changes will sync')).toBeVisible();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('signing in again needs a connection');
  await answer(page, 'Sign out anyway');
  await expect(field(page, 'Password')).toBeVisible();
});

test('an admin adds a location, and cannot delete one that holds vehicles', async ({ open, company }) => {
  await company.addVehicle();
  const page = await open(company.admin, '/locations');
  await button(page, 'Add location').click();
  await fill(page, { Name: 'East Yard', Address: 'Dijk 3, Enschede' });
  await page.keyboard.press('Escape');
  await answer(page, 'Keep editing');
  await button(page, 'Save').click();
  await expect(shown(page, 'Dijk 3, Enschede')).toBeVisible();

  await button(page, 'Delete: North Yard').click();
  await expect(page.getByRole('dialog')).toContainText('will see no vehicles: North employee.');
  await screenshot(page, 'delete-yard');
  await answer(page, 'Delete');
  await expect(shown(page, /North Yard still has vehicles/)).toBeVisible();
  await button(page, 'Delete: East Yard').click();
  await answer(page, 'Delete');
  await expect(shown(page, 'East Yard')).toBeHidden();
});

test('an open invite is listed and revoked, and demoting yourself asks first', async ({ open, company }) => {
  await addColleague(company.admin, 'Deputy', 'admin');
  const page = await open(company.admin, '/users');
  await button(page, 'Invite a user').click();
  await fill(page, { 'E-mail': 'mistyped@exmaple.com' });
  await page.getByRole('radio', { name: 'Admin' }).click();
  await button(page, 'Create invite').click();
  await copyLink(page);
  await expect(shown(page, /^Admin · the link works until/)).toBeVisible();
  await screenshot(page, 'open-invite');
  await button(page, 'Revoke: mistyped@exmaple.com').click();
  await answer(page, 'Revoke');
  await expect(shown(page, 'mistyped@exmaple.com')).toBeHidden();

  await button(page, 'Edit: Admin').click();
  await page.getByRole('radio', { name: 'Planner' }).click();
  await button(page, 'Save').click();
  await answer(page, 'Cancel');
  expect((await company.admin.get('/me')).role).toBe('admin');
  await button(page, 'Save').click();
  await answer(page, 'Give them up');
  await expect(button(page, 'Invite a user')).toBeHidden();
});

test('a partner’s first user corrects its name, and lets a colleague manage users', async ({
  open,
  company,
}) => {
  const partner = await addPartner(company.admin, 'Pant Shop', 'supplier');
  const colleague = await addColleague(partner, 'Painter', 'external');
  const page = await open(partner, '/settings');
  await button(page, 'Edit: Organisation').click();
  await fill(page, { Name: 'Paint Shop' });
  await button(page, 'Save').click();
  await expect(shown(page, 'Paint Shop')).toBeVisible();

  await button(page, 'Users and roles').click();
  await button(page, 'Edit: Painter').click();
  await page.getByRole('switch', { name: 'Manages users' }).click();
  await screenshot(page, 'partner-manager');
  await button(page, 'Save').click();
  await expect.poll(async () => (await colleague.get('/me')).manages_users).toBe(true);
});
