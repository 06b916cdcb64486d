import type { Client } from '../client';
import type { Company } from '../company';
import { offerOf, ordersOf } from '../orders';
import { AT_NORTH, STAFF } from './cast';
import { ADMIN, entries } from './calls';

export function orderWrites(company: Company) {
  const { admin, planner, employee, supplier, rivalSupplier, customer, orgId, addVehicle } = company;
  const { addOrder, ask, quoteFrom, share } = ordersOf(company);
  /** An order assigned to the supplier and shared with the customer. The rival is asked for a quote. */
  async function contested() {
    const order = await addOrder({ assignee_org_id: supplier.user.org_id });
    await ask(order, rivalSupplier);
    await share('order', order, customer);
    return order;
  }
  const draftBy = async (issuer: Client) => {
    const { order_id, lines } = offerOf(await addOrder({ assignee_org_id: supplier.user.org_id }));
    return issuer.post('/invoices', { order_id, lines });
  };
  const sentBy = (issuer: Client) => async () =>
    issuer.patch(`/invoices/${(await draftBy(issuer)).id}`, { status: 'sent' });
  const readers = [...AT_NORTH, 'supplier', 'rivalSupplier', 'customer'] as const;
  const order = entries(readers, contested);
  const aboutOrder = entries(undefined, contested);
  const [plannerOrder, employeeOrder] = [planner, employee].map(({ user }) =>
    entries(AT_NORTH, () => addOrder({ assignee_user_id: user.id })),
  );
  const quote = entries([...STAFF, 'supplier'], async () => quoteFrom(await addOrder(), supplier));
  const request = entries([...STAFF, 'supplier'], async () => ask(await addOrder(), supplier));
  const paid = entries([...STAFF, 'supplier'], async () =>
    admin.patch(`/invoices/${(await sentBy(supplier)()).id}`, { status: 'paid' }),
  );
  const draft = entries(['supplier'], () => draftBy(supplier));
  const ownerDraft = entries(STAFF, () => draftBy(admin));
  const received = entries([...STAFF, 'supplier'], sentBy(supplier));
  const issued = entries([...STAFF, 'customer'], sentBy(admin));
  const shared = entries(
    [...STAFF, 'customer'],
    async () => (await share('order', await addOrder(), customer)).body,
  );
  const sharing =
    (target_type: string, org_id: string) =>
    ({ id }) => ({ target_type, target_id: id, org_id });
  const patch = 'PATCH /work-orders/{id}';
  return [
    entries(undefined, addVehicle)('POST /work-orders', AT_NORTH, ({ id }) => ({
      title: 'Polish',
      vehicle_id: id,
    })),
    order(patch, AT_NORTH, { title: 'Repair chip' }, 'title'),
    order(patch, AT_NORTH, { assignee_org_id: rivalSupplier.user.org_id }, 'assignee'),
    order(patch, ['admin', 'supplier'], { status: 'in_progress' }, 'the supplier’s status'),
    plannerOrder(patch, STAFF, { status: 'cancelled' }, 'the planner’s status'),
    employeeOrder(patch, ['admin', 'employee'], { status: 'in_progress' }, 'the employee’s status'),
    order('DELETE /work-orders/{id}', ADMIN),
    aboutOrder(
      'POST /subscriptions',
      readers,
      ({ id }) => ({ target_type: 'order', target_id: id }),
      'an order',
    ),
    aboutOrder(
      'POST /quotes',
      STAFF,
      ({ id }) => ({ order_id: id, supplier_org_id: supplier.user.org_id }),
      'request',
    ),
    aboutOrder('POST /quotes', ['supplier', 'rivalSupplier'], (record) => offerOf(record), 'submit'),
    aboutOrder(
      'POST /quotes',
      ['supplier'],
      (record) => offerOf(record, { supplier_org_id: supplier.user.org_id }),
      'in a name',
    ),
    quote('PATCH /quotes/{id}', ADMIN, { status: 'approved' }, 'approve'),
    quote('PATCH /quotes/{id}', ADMIN, { status: 'rejected' }, 'reject'),
    request('PATCH /quotes/{id}', ADMIN, { status: 'rejected' }, 'withdraw a request'),
    quote('DELETE /quotes/{id}', ADMIN),
    aboutOrder('POST /invoices', ['admin', 'supplier'], ({ id }) => ({ order_id: id })),
    draft('PATCH /invoices/{id}', ['supplier'], { vat_pct: 9 }, 'a supplier’s draft'),
    ownerDraft('PATCH /invoices/{id}', ADMIN, { status: 'sent' }, 'the owner’s draft'),
    received('PATCH /invoices/{id}', ['admin', 'supplier'], { status: 'paid' }, 'to the owner'),
    issued('PATCH /invoices/{id}', ['admin', 'customer'], { status: 'paid' }, 'to the customer'),
    paid('PATCH /invoices/{id}', ['supplier'], { status: 'sent', confirm: true }, 'unpaid again'),
    draft('DELETE /invoices/{id}', ['supplier'], undefined, 'a draft'),
    received('DELETE /invoices/{id}', ADMIN),
    aboutOrder('POST /shares', ADMIN, sharing('order', company.carrier.user.org_id), 'an order'),
    entries(undefined, () => draftBy(supplier))(
      'POST /shares',
      ['supplier'],
      sharing('invoice', orgId),
      'an own invoice',
    ),
    entries(undefined, sentBy(supplier))(
      'POST /shares',
      [],
      sharing('invoice', rivalSupplier.user.org_id),
      'with a rival',
    ),
    shared('DELETE /shares/{id}', ADMIN),
  ];
}
