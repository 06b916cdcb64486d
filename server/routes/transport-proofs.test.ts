import { randomUUID } from 'node:crypto';
import { extractText } from 'unpdf';
import { describe, expect, test } from 'vitest';
import { addPhoto, inspectionOf } from '../testing/inspections';
import { hoursFromNow, pathOf, SIGNED, transportsOf } from '../testing/transports';
import { useServer } from '../testing/use-server';

const server = await useServer();
const company = await server.addCompany();
const { planner, employee, southEmployee, carrier, rivalCarrier, addVehicle } = company;
const { book, timeline, vehicleOf } = transportsOf(company);
const load = (transport, proof) => carrier.try('PATCH', pathOf(transport), { status: 'in_transit', proof });

async function noteText(user, transport) {
  const { text } = await extractText(new Uint8Array(await user.get(pathOf(transport, 'report'))), {
    mergePages: true,
  });
  return text;
}

describe('a proof', () => {
  test('names photos that may follow, and its odometer is only a record', async () => {
    const transport = await book({ status: 'scheduled' });
    const [early, late] = [randomUUID(), randomUUID()];
    const send = (id) => addPhoto(carrier, transport.vehicle_id, { id, transport_id: transport.id });
    await send(early);
    const { body } = await load(transport, {
      signature: SIGNED,
      odometer_km: 41200,
      photo_ids: [early, late],
    });
    expect(body.proofs).toMatchObject([
      { handover: 'loading', signature: SIGNED, missing_photo_ids: [late] },
    ]);
    await send(late);
    expect((await employee.get(pathOf(transport))).proofs[0].missing_photo_ids).toEqual([]);
    expect((await vehicleOf(transport)).mileage_km).toBeNull();
  });

  test('can follow a one-tap step and be sent twice, but is never replaced', async () => {
    const transport = await book({ status: 'in_transit' });
    const proof = { signature: SIGNED, note: 'Two keys' };
    expect(transport.actions).toContain('add_proof');
    await carrier.post(pathOf(transport, 'proofs'), { ...proof, handover: 'loading' });
    const again = await load(transport, proof);
    expect(again.body.proofs).toHaveLength(1);
    expect(again.body.actions).not.toContain('add_proof');
    expect((await load(transport, { note: 'One key' })).body.proofs).toMatchObject([
      proof,
      { note: 'One key' },
    ]);
  });

  test('can be finished by a removed carrier, and stays hidden from the next', async () => {
    const transport = await book({ status: 'scheduled' });
    const [id, transport_id] = [randomUUID(), transport.id];
    await load(transport, { signature: SIGNED, photo_ids: [id] });
    await planner.patch(pathOf(transport), { carrier_org_id: rivalCarrier.user.org_id });
    await addPhoto(carrier, transport.vehicle_id, { id, transport_id });
    await planner.get(`/photos/${id}`);

    await rivalCarrier.patch(pathOf(transport), { status: 'delivered', proof: { photo_ids: [id] } });
    expect((await rivalCarrier.try('GET', `/photos/${id}`)).status).toBe(404);
    expect(await noteText(rivalCarrier, transport)).not.toMatch(/Delta|Gate office|SHA-256/);
  });
});

test('the transport note holds the route, the times, both proofs and their photos', async () => {
  const { id: vehicle_id } = await addVehicle({ make: 'Škoda', model: 'Octavia' });
  const transport = await book({ vehicle_id, from_address: 'Piotrkowska 5, Łódź', status: 'scheduled' });
  const { id } = await addPhoto(carrier, vehicle_id, { transport_id: transport.id });
  await load(transport, { signature: SIGNED, odometer_km: 41200, photo_ids: [id, randomUUID()] });
  await employee.patch(pathOf(transport), {
    status: 'delivered',
    proof: { signature: { outcome: 'nobody_present' } },
  });

  const text = await noteText(carrier, transport);
  const parts = [
    transport.number,
    'Škoda Octavia',
    'Łódź',
    'North Yard',
    'Delta Haul',
    '41,200 km',
    'Signed by Gate office',
  ];
  for (const part of [...parts, 'Nobody present', 'Loading, photo 1', '1 photo is still to come'])
    expect(text).toContain(part);
  for (const user of [southEmployee, rivalCarrier])
    expect((await user.try('GET', pathOf(transport, 'report'))).status).toBe(404);
});

describe('an inspection', () => {
  test('since the loading makes Deliver ask for the time, and then keeps its say', async () => {
    const transport = await book({ status: 'scheduled' });
    await carrier.patch(pathOf(transport), { status: 'in_transit', occurred_at: hoursFromNow(-3) });
    await employee.post(
      '/inspections',
      inspectionOf(transport.vehicle_id, { kind: 'return', performed_at: hoursFromNow(-1) }),
    );
    const asked = await carrier.try('PATCH', pathOf(transport), { status: 'delivered' });
    expect(asked).toMatchObject({
      status: 422,
      body: { fields: { occurred_at: expect.stringContaining('When') } },
    });
    await carrier.patch(pathOf(transport), { status: 'delivered', occurred_at: hoursFromNow(-2) });
    expect((await vehicleOf(transport)).status).toBe('returned');
  });

  test('linked to a pickup records each skipped step at its own time', async () => {
    const transport = await book();
    const performed_at = hoursFromNow(-1);
    await employee.post(
      '/inspections',
      inspectionOf(transport.vehicle_id, { transport_id: transport.id, performed_at }),
    );
    expect(await carrier.get(pathOf(transport))).toMatchObject({
      status: 'delivered',
      loaded_at: performed_at,
      delivered_at: performed_at,
    });
    expect((await timeline(transport, carrier)).slice(2).map(({ summary }) => summary)).toEqual([
      'Scheduled',
      'Loaded',
      'Delivered',
    ]);
  });
});
