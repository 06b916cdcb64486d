import { expect, test } from 'vitest';
import { acceptLink, tokenOf } from '../testing/client';
import { addColleague, addPartner, uniqueEmail } from '../testing/company';
import { useServer } from '../testing/use-server';

const server = await useServer();
const { admin, planner, supplier, rivalSupplier, customer } = await server.addCompany();
const names = async (user, path: string) => (await user.list(path)).map(({ name }) => name);

test('a partner sees its owner and itself, never the rest of the network', async () => {
  expect(await names(planner, '/organisations?type=supplier')).toEqual(['Glass Works', 'Rival Repairs']);
  expect(await names(supplier, '/organisations')).toEqual(['Glass Works', 'Yard Co']);
  expect(await names(supplier, '/connections')).toEqual(['Yard Co']);
  expect(await names(supplier, '/users')).toEqual(['Glass Works office']);
});

test('a partner’s first user manages its colleagues, and the owner’s admin cannot', async () => {
  const colleague = await addColleague(supplier, 'Fitter', 'external');
  expect((await supplier.try('POST', '/invites', { email: uniqueEmail('x'), role: 'admin' })).status).toBe(
    422,
  );
  expect((await colleague.try('POST', `/users/${supplier.user.id}/reset-link`)).status).toBe(403);
  expect((await admin.try('POST', `/users/${supplier.user.id}/reset-link`)).status).toBe(404);
  expect((await supplier.patch(`/users/${colleague.user.id}`, { active: false })).active).toBe(false);
});

test('a supplier joins a second owner while signed in, and only the invited address can', async () => {
  const second = await server.addOwner({ name: 'Second Fleet' });
  const { url } = await second.post('/connections', {
    email: supplier.user.email,
    name: 'Glass',
    type: 'supplier',
  });
  const token = tokenOf(url);
  expect(await server.anonymous.post('/auth/inspect-invite', { token })).toMatchObject({
    org_name: 'Second Fleet',
    has_account: true,
  });
  await expect(acceptLink(server.url, url, { name: 'Impostor' })).rejects.toThrow('already has an account');
  expect((await rivalSupplier.try('POST', '/connections/accept', { token })).status).toBe(422);
  expect(await supplier.post('/connections/accept', { token })).toMatchObject({
    status: 'active',
    name: 'Second Fleet',
  });
  expect(await names(supplier, '/connections')).toEqual(['Yard Co', 'Second Fleet']);
});

test('a customer cannot join as a supplier', async () => {
  const second = await server.addOwner();
  const { url } = await second.post('/connections', {
    email: customer.user.email,
    name: 'Lease',
    type: 'supplier',
  });
  expect((await customer.try('POST', '/connections/accept', { token: tokenOf(url) })).status).toBe(409);
});

test('revoking ends a connection and kills an open invite', async () => {
  const partner = await addPartner(admin, 'Short Stay', 'contractor');
  const invited = await admin.post('/connections', {
    email: uniqueEmail('late'),
    name: 'Late',
    type: 'supplier',
  });
  expect((await planner.try('PATCH', `/connections/${invited.id}`, { status: 'revoked' })).status).toBe(403);
  for (const id of [partner.connectionId, invited.id])
    await admin.patch(`/connections/${id}`, { status: 'revoked' });
  expect(await names(partner, '/organisations')).toEqual(['Short Stay']);
  expect(await names(planner, '/organisations')).not.toContain('Short Stay');
  await expect(acceptLink(server.url, invited.url, { name: 'Late' })).rejects.toThrow('withdrawn');
});

test('an invite that is sent twice leaves its first link working, and only once', async () => {
  const invite = { id: crypto.randomUUID(), email: uniqueEmail('twice'), name: 'Twice', type: 'supplier' };
  const [first, second] = [
    await admin.post('/connections', invite),
    await admin.post('/connections', invite),
  ];
  await acceptLink(server.url, first.url, { name: 'Office' });
  await expect(acceptLink(server.url, second.url, { name: 'Office' })).rejects.toThrow('has been used');
});
