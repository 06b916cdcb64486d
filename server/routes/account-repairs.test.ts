import { zoneField } from '@yardline/domain/zone';
import { expect, test } from 'vitest';
import { acceptLink, PASSWORD, tokenOf } from '../testing/client';
import { addColleague, addPartner, uniqueEmail } from '../testing/company';
import { newsAfter, offerOf, ordersOf } from '../testing/orders';
import { useServer } from '../testing/use-server';

const server = await useServer();
const company = await server.addCompany({ members: ['planner', 'supplier', 'customer'] });
const { admin, planner, supplier, orgId } = company;

test('open invites are listed until they are accepted, revoked or dead', async () => {
  const invite = async (email: string, from = admin) =>
    (await from.post('/invites', { email, role: 'admin' })).url;
  const [mistyped, accepted, expired] = ['mistyped', 'accepted', 'expired'].map(uniqueEmail);
  const link = await invite(mistyped);
  await acceptLink(server.url, await invite(accepted), { name: 'Accepted' });
  await invite(expired);
  await server.sql('update invite set expires_at = now() where email = $1', [expired]);
  await admin.post(`/users/${planner.user.id}/reset-link`);
  await invite(uniqueEmail('elsewhere'), await server.addOwner());

  const listed = await admin.list('/invites');
  expect(listed).toMatchObject([{ email: mistyped, role: 'admin' }]);
  expect(await admin.list('/invites?q=nobody')).toEqual([]);
  await admin.delete(`/invites/${listed[0].id}`);
  expect(await admin.list('/invites')).toEqual([]);
  await expect(acceptLink(server.url, link, { name: 'Stranger' })).rejects.toThrow('withdrawn');
  await expect(admin.delete(`/invites/${listed[0].id}`)).rejects.toThrow('If it was accepted, deactivate');
});

test('a password reset lifts the sign-in lock of that account alone', async () => {
  const [locked, other] = [
    await addColleague(admin, 'Locked', 'planner'),
    await addColleague(admin, 'Other', 'planner'),
  ];
  const signIn = async ({ user }, password: string) =>
    (await server.anonymous.try('POST', '/auth/login', { email: user.email, password })).status;
  for (const client of [locked, other]) await signIn(client, 'a guess');
  await server.sql('update sign_in_attempt set count = 100');
  expect(await signIn(locked, PASSWORD)).toBe(429);

  const { url } = await admin.post(`/users/${locked.user.id}/reset-link`);
  await acceptLink(server.url, url, { password: 'remembered now' });
  expect([await signIn(locked, 'remembered now'), await signIn(other, PASSWORD)]).toEqual([200, 429]);
});

test('a partner’s first user lets a colleague manage users, and one manager always remains', async () => {
  const first = await addPartner(admin, 'Tyre Centre', 'supplier');
  const colleague = await addColleague(first, 'Fitter', 'external');
  const appoint = async (by: typeof colleague, { user }, manages_users: boolean) =>
    (await by.try('PATCH', `/users/${user.id}`, { manages_users })).status;
  expect([await appoint(colleague, colleague, true), await appoint(first, first, false)]).toEqual([403, 409]);
  await expect(server.sqlAs(colleague, 'update app_user set leads_partner = true')).rejects.toThrow(
    'permission denied',
  );

  expect([await appoint(first, colleague, true), await appoint(first, first, false)]).toEqual([200, 200]);
  await addColleague(colleague, 'Apprentice', 'external');
  expect((await first.try('GET', '/invites')).status).toBe(403);
  expect((await admin.patch(`/users/${planner.user.id}`, { manages_users: true })).manages_users).toBe(false);
});

test('a partner corrects its name: owners are told, and only what is sent from then on carries it', async () => {
  const partner = await addPartner(admin, 'Pant Shop', 'supplier');
  const { addOrder, ask } = ordersOf(company);
  const order = await addOrder({ assignee_org_id: partner.user.org_id });
  const earlier = await partner.post('/quotes', offerOf(order));
  await ask(order, partner);
  const draft = await partner.post('/invoices', offerOf(order));
  const rename = (by: typeof admin) =>
    by.try('PATCH', `/organisations/${partner.user.org_id}`, { name: 'Paint Shop' });
  expect((await rename(await addColleague(partner, 'Painter', 'external'))).status).toBe(403);

  expect(await newsAfter({ admin }, async () => [await rename(partner), await rename(partner)])).toEqual({
    admin: ['Pant Shop has changed its name to Paint Shop'],
  });
  expect((await admin.get(`/connections/${partner.connectionId}`)).name).toBe('Paint Shop');
  expect((await admin.get(`/quotes/${earlier.id}`)).supplier_name).toBe('Pant Shop');
  expect((await partner.post('/quotes', offerOf(order))).supplier_name).toBe('Paint Shop');
  expect((await partner.patch(`/invoices/${draft.id}`, { status: 'sent' })).issuer_name).toBe('Paint Shop');
});

test('the current connections are one for each partner, however often it was invited', async () => {
  const owner = await server.addOwner();
  const invite = () =>
    owner.post('/connections', { email: supplier.user.email, name: 'Glass', type: 'supplier' });
  const current = async () => (await owner.list('/connections?current=true')).map(({ status }) => status);
  await invite();
  const second = await invite();
  expect(await current()).toEqual(['invited']);
  await supplier.post('/connections/accept', { token: tokenOf(second.url) });
  await owner.delete(`/connections/${second.id}`);
  expect(await current()).toEqual(['revoked']);
  await supplier.post('/connections/accept', { token: tokenOf((await invite()).url) });
  expect(await current()).toEqual(['active']);
  expect(await owner.list('/connections')).toHaveLength(3);
});

test('a time zone and a currency come from the lists, and an abbreviation is refused', async () => {
  const edit = (patch: object) => admin.try('PATCH', `/organisations/${orgId}`, patch);
  for (const timezone of ['BST', 'bst', 'EST', '+01:00', 'Europe/Atlantis'])
    expect((await edit({ timezone })).body.fields, timezone).toHaveProperty('timezone');
  for (const timezone of ['Singapore', 'utc']) expect((await edit({ timezone })).status, timezone).toBe(200);
  expect((await edit({ currency: 'EUO' })).body.fields).toHaveProperty('currency');

  const { timezones, currencies } = await admin.get('/organisations/choices');
  expect(timezones).toEqual(expect.arrayContaining(['Europe/London', 'UTC']));
  expect(currencies).toContainEqual({ code: 'GBP', name: 'British Pound' });
  expect(timezones.filter((zone) => !zoneField.safeParse(zone).success)).toEqual([]);
  expect((await edit({ timezone: 'Europe/London', currency: 'gbp' })).body).toMatchObject({
    currency: 'GBP',
  });
});
