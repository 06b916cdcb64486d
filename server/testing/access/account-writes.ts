import { randomUUID } from 'node:crypto';
import { addColleague, addPartner, nextVin, uniqueEmail, type Company } from '../company';
import { csvBody } from '../imports';
import { INSIDERS, PARTNERS, SIGNED_IN, withRevoked } from './cast';
import { ADMIN, ANY_ADMIN, create, entries } from './calls';

export function accountWrites({ admin, supplier, north, south, orgId }: Company) {
  const colleague = entries(INSIDERS, async () => (await addColleague(admin, 'Colleague', 'employee')).user);
  const partnerUser = entries(
    withRevoked('supplier'),
    async () => (await addColleague(supplier, 'Fitter', 'external')).user,
  );
  const owner = entries([...INSIDERS, ...PARTNERS], async () => ({ id: orgId }));
  const partner = entries([...INSIDERS, ...withRevoked('supplier')], async () => supplier.user.organisation);
  const connection = entries(INSIDERS, async () => ({
    id: (await addPartner(admin, 'Paint Shop', 'supplier')).connectionId,
  }));
  const location = entries(INSIDERS, () => admin.post('/locations', { name: randomUUID() }));
  const stage = entries(INSIDERS, () => admin.post('/stages', { name: randomUUID() }));
  const job = entries(ADMIN, () => admin.post('/imports', csvBody(`vin\n${nextVin()}`)));
  const invite = (role: string, location_ids?: string[]) => () => ({
    email: uniqueEmail('new'),
    role,
    location_ids,
  });
  const openInvite = entries(ADMIN, async () => {
    const body = invite('planner')();
    await admin.post('/invites', body);
    return (await admin.list(`/invites?q=${body.email}`))[0];
  });
  return [
    create('PATCH /me', SIGNED_IN, { muted_topics: ['invoices'] }),
    create('POST /notifications/read', SIGNED_IN, {}),
    create('POST /invites', ADMIN, invite('employee', [north.id]), 'to a yard'),
    create('POST /invites', ANY_ADMIN, invite('admin'), 'an admin'),
    create(
      'POST /invites',
      PARTNERS.flatMap(withRevoked).filter((kind) => kind !== 'idleDriver'),
      invite('external'),
      'a partner’s colleague',
    ),
    colleague('PATCH /users/{id}', ADMIN, { role: 'admin', location_ids: [south.id] }),
    colleague('DELETE /users/{id}', ADMIN),
    colleague('POST /users/{id}/reset-link', ADMIN),
    partnerUser('PATCH /users/{id}', withRevoked('supplier'), { active: false }, 'a partner’s'),
    partnerUser('PATCH /users/{id}', withRevoked('supplier'), { manages_users: true }, 'a partner’s manager'),
    openInvite('DELETE /invites/{id}', ADMIN),
    partnerUser('POST /users/{id}/reset-link', withRevoked('supplier'), undefined, 'a partner’s'),
    owner('PATCH /organisations/{id}', ADMIN, { currency: 'CHF' }),
    partner('PATCH /organisations/{id}', withRevoked('supplier'), { name: 'Glass Works' }, 'a partner'),
    create('POST /connections', ANY_ADMIN, () => ({
      email: uniqueEmail('new'),
      name: 'New',
      type: 'supplier',
    })),
    connection('PATCH /connections/{id}', ADMIN, { status: 'revoked' }),
    connection('DELETE /connections/{id}', ADMIN),
    create('POST /locations', ANY_ADMIN, () => ({ name: randomUUID() })),
    location('PATCH /locations/{id}', ADMIN, { address: 'Dijk 2' }),
    location('DELETE /locations/{id}', ADMIN),
    create('POST /stages', ANY_ADMIN, () => ({ name: randomUUID() })),
    stage('PATCH /stages/{id}', ADMIN, () => ({ name: randomUUID() })),
    stage('DELETE /stages/{id}', ADMIN),
    create('POST /imports', ANY_ADMIN, csvBody(`vin\n${nextVin()}`)),
    job('POST /imports/{id}/commit', ADMIN),
  ];
}
