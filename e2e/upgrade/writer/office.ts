import type { Company } from './company';
import { FAR_DAY, FAR_WINDOW } from './parts';
import type { Recorder } from './recorder';

/** Stages, orders, quotes, invoices and the calendar, each made with all fields and with the fewest. */
export async function playOfficeWork(
  { users, create, orgOf }: Recorder,
  { north, nextVin, addCar }: Company,
) {
  const { admin, supplier, north: employee } = users;

  const stage = await create('admin', '/stages', { name: 'Prüfung' });
  await create('admin', '/stages', { name: 'Photos', position: stage.position + 1 });
  const car = await addCar('in work', {
    year: 2021,
    mileage_km: 64_000,
    stage_id: stage.id,
    customer_org_id: orgOf('customer'),
    purchase_price: 12_500.5,
    sale_price: '14999.99',
  });
  await create('planner', '/subscriptions', { target_type: 'vehicle', target_id: car.id });

  const order = await create('admin', '/work-orders', {
    title: 'Replace windscreen',
    description: 'Cracked, left to right',
    vehicle_id: car.id,
    assignee_user_id: null,
    assignee_org_id: null,
    due_date: FAR_DAY,
  });
  const ask = (partner: string, { id }) =>
    create('admin', '/quotes', { order_id: id, supplier_org_id: orgOf(partner) });
  const lines = [
    { desc: 'Labour', qty: 2.5, unit_price: '61.33' },
    { desc: 'Стекло', qty: '1', unit_price: 240 },
  ];
  const offer = { order_id: order.id, lines, vat_pct: 21, valid_until: FAR_DAY };
  await ask('supplier', order);
  await ask('secondCarrier', order);
  const won = await create('supplier', '/quotes', {
    ...offer,
    notes: 'Glass in stock',
    supplier_org_id: orgOf('supplier'),
  });
  const lost = await create('secondCarrier', '/quotes', { ...offer, vat_pct: '9.5' });
  await admin.patch(`/quotes/${lost.id}`, { status: 'rejected' });
  await admin.patch(`/quotes/${won.id}`, { status: 'approved' });
  for (const status of ['in_progress', 'done']) await supplier.patch(`/work-orders/${order.id}`, { status });

  const paid = await create('supplier', '/invoices', { order_id: order.id });
  await supplier.patch(`/invoices/${paid.id}`, { status: 'sent' });
  await admin.patch(`/invoices/${paid.id}`, { status: 'paid' });
  const recharge = {
    order_id: order.id,
    number: '№ 7/A',
    recipient_org_id: orgOf('customer'),
    lines,
    vat_pct: 0,
  };
  await admin.patch(`/invoices/${(await create('admin', '/invoices', recharge)).id}`, { status: 'sent' });
  await create('admin', '/shares', { target_type: 'order', target_id: order.id, org_id: orgOf('customer') });

  const open = await create('admin', '/work-orders', { title: 'Sweep the yard' });
  await ask('supplier', open);
  await create('supplier', '/quotes', { ...offer, order_id: open.id });
  const polish = await create('admin', '/work-orders', {
    title: 'Polish',
    vehicle_id: car.id,
    assignee_user_id: employee.user.id,
  });
  await employee.patch(`/work-orders/${polish.id}`, { status: 'in_progress' });

  const span = { start: FAR_WINDOW.window_start, end: FAR_WINDOW.window_end };
  await create('planner', '/appointments', { title: 'Stocktaking', ...span });
  await create('north', '/appointments', {
    title: 'Test drive',
    kind: 'task',
    ...span,
    user_id: employee.user.id,
    location_id: north.id,
    vehicle_id: car.id,
  });

  const csv = `vin,plate,make,location\n${nextVin()},IMPORTED,Citroën,North Yard\n`;
  const preview = await admin.post('/imports', new Blob([csv], { type: 'text/csv' }));
  await admin.post(`/imports/${preview.id}/commit`);
  await supplier.post('/notifications/read');
}
