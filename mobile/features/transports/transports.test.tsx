import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { choose, press } from '@/testing/controls';
import { photoDisk } from '@/testing/photo-device';
import { idOf, northYard, transportOf, vehicleOf } from '@/testing/records';
import { openApp } from '@/testing/render';
import { page, refusal, standIn } from '@/testing/stand-in';

const STALE = refusal('stale_version', 'Someone else has changed this transport since you opened it');
const LOADED = { status: 'in_transit', loaded_at: '2026-03-01T09:00:00.000Z' };
const bodiesOf = (route) => standIn.callsTo(route).map(({ body }) => body);

async function openBoard(transports, role = 'planner') {
  standIn.emptyLists('/organisations');
  standIn.on('GET /transports', page(transports));
  standIn.on('GET /transports/counts', { pills: {}, days: [] });
  await openApp('/planning', role);
  await screen.findByTestId(transports[0].number);
}

async function select(...transports) {
  await press('Select several');
  for (const { number } of transports) await press(`Select ${number}`, 'checkbox');
}

/** The server holds `latest`, and takes a step only from who names its version. */
function holding(latest) {
  standIn.emptyLists('/activity');
  standIn.on(`GET /transports/${latest.id}`, { ...latest, proofs: [] });
  standIn.on(`PATCH /transports/${latest.id}`, ({ body }) =>
    body.version === latest.version ? latest : STALE,
  );
}

describe('a change to several', () => {
  test('skips one that a colleague has edited, says how, and keeps it selected as it is now', async () => {
    const [plain, edited] = [transportOf(10001), transportOf(10002)];
    const latest = { ...edited, notes: 'Needs the low loader', version: 2 };
    standIn.on('POST /transports/bulk', ({ body }) => ({
      results: body.transports.map(({ id, version }) =>
        id === edited.id && version === 1
          ? { id, transport: null, error: STALE.body, latest }
          : { id, transport: id === plain.id ? plain : latest, error: null, latest: null },
      ),
    }));
    await openBoard([plain, edited]);
    await select(plain, edited);
    await press('Load selected');
    standIn.on('GET /transports', page([]));
    await press('Load 2 transports');

    await screen.findByText('Loaded 1 of 2');
    expect(screen.getByTestId('result-TR-10002')).toHaveTextContent(/Skipped.*Notes: Needs the low loader/);
    await press('Done');
    await press('Load selected');
    await press('Load 1 transport');
    await screen.findByText('Loaded 1 of 1');
    expect(bodiesOf('POST /transports/bulk').at(-1).transports).toEqual([{ id: edited.id, version: 2 }]);
  });

  test('warns before it takes a loaded vehicle from its driver', async () => {
    const loaded = transportOf(10001, { status: 'in_transit', actions: ['deliver', 'edit'] });
    await openBoard([loaded, transportOf(10002)]);
    await select(loaded, transportOf(10002));
    await press('Reassign selected');
    expect(screen.getByTestId('result-TR-10001')).toHaveTextContent(/In transit · Delta Haul/);
    await choose('Carrier', 'own');
    expect(await screen.findByText(/takes 1 loaded vehicle from the present driver/)).toBeOnTheScreen();
  });
});

describe('marking one as loaded', () => {
  const seen = transportOf(10001);

  test('asks again when its route has just been changed', async () => {
    holding({ ...seen, from_address: 'Kade 22, Rotterdam', version: 2 });
    await openBoard([seen]);
    await press('Mark loaded TR-10001');
    await press('Yes, loaded');
    await screen.findByText(/From: Dam 1, Amsterdam → Kade 22, Rotterdam/);
    expect(bodiesOf(`PATCH /transports/${seen.id}`)).toHaveLength(1);
    await press('Yes, loaded');
    expect(await screen.findByText('TR-10001 loaded')).toBeOnTheScreen();
  });

  test('is not held up by a new ETA', async () => {
    holding({ ...seen, eta: seen.window_end, version: 2 });
    await openBoard([seen], 'external');
    await press('Mark loaded TR-10001');
    await press('Yes, loaded');
    expect(await screen.findByText('TR-10001 loaded')).toBeOnTheScreen();
  });

  test('says so when a colleague’s time stands instead of the one given', async () => {
    holding(seen);
    await openApp(`/transports/${seen.id}/proof?handover=loading&at=2026-03-01T08:00:00.000Z`, 'external');
    await screen.findByRole('button', { name: 'Discard proof' });
    holding({ ...seen, ...LOADED, version: 2 });
    await press('Mark loaded');
    expect(await screen.findByText(/already marked loaded on Sun 1 Mar/)).toBeOnTheScreen();
  });

  test('shows a refusal in the sheet, which stays open', async () => {
    standIn.on(`PATCH /transports/${seen.id}`, refusal('conflict', 'KX482P is in transit on TR-10000'));
    await openBoard([seen], 'employee');
    await press('Mark loaded TR-10001');
    await press('Yes, loaded');
    await screen.findByText('KX482P is in transit on TR-10000');
    expect(screen.getByRole('button', { name: 'Yes, loaded' })).toBeEnabled();
  });
});

describe('marking one as loaded with a proof', () => {
  const seen = transportOf(10001);

  async function photograph() {
    holding(seen);
    await openApp(`/transports/${seen.id}/proof?handover=loading`, 'external');
    await screen.findByText('Add photos');
    for (const label of ['Add photos', 'Take photo', 'Done']) await press(label);
    await screen.findByRole('button', { name: 'Enlarge photo 1' });
  }

  function takingPhotosOf({ vehicle_id }) {
    const route = `POST /vehicles/${vehicle_id}/photos`;
    const [id] = photoDisk.photos.keys();
    standIn.on(route, { id, storage_key: id });
    return { id, uploads: () => standIn.callsTo(route) };
  }

  const swapped = {
    ...seen,
    vehicle_id: idOf(77),
    vehicle: { ...seen.vehicle, plate: 'ZT900B' },
    version: 2,
  };

  test.each([
    ['Mark loaded', swapped],
    ['Save proof', { ...swapped, ...LOADED }],
  ])('"%s" asks first when the draft was begun for another vehicle', async (save, latest) => {
    await photograph();
    await screen.unmountAsync();
    holding(latest);
    standIn.on(`POST /transports/${seen.id}/proofs`, latest);
    const photo = takingPhotosOf(latest);
    await openApp(`/transports/${seen.id}/proof?handover=loading`, 'external');
    await screen.findByRole('button', { name: 'Enlarge photo 1' });
    fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'Two keys');
    await press(save);
    await screen.findByText(/Vehicle: KX482P → ZT900B/);
    expect(photo.uploads()).toHaveLength(0);

    await press(save);
    await waitFor(() => expect(photoDisk.photos.size).toBe(0));
    expect(photo.uploads()).toHaveLength(1);
  });

  test('asks again when the vehicle has been swapped, and keeps the photo for that', async () => {
    await photograph();
    holding(swapped);
    const photo = takingPhotosOf(swapped);
    await press('Mark loaded');
    await screen.findByText(/Vehicle: KX482P → ZT900B/);
    expect(screen.getByRole('button', { name: 'Enlarge photo 1' })).toBeOnTheScreen();
    expect(photo.uploads()).toHaveLength(0);

    await press('Mark loaded');
    await waitFor(() => expect(photoDisk.photos.size).toBe(0));
    expect(photo.uploads()).toHaveLength(1);
    expect(bodiesOf(`PATCH /transports/${seen.id}`)).toMatchObject([
      { version: 1 },
      { version: 2, status: 'in_transit', proof: { photo_ids: [photo.id] } },
    ]);
  });

  test('does not ask about a change that the sheet before it has shown', async () => {
    holding(seen);
    await openBoard([seen], 'external');
    for (const label of ['Mark loaded TR-10001', 'Add signature or photos']) await press(label);
    await screen.findByText('Add photos');
    const latest = { ...seen, from_address: 'Kade 22, Rotterdam', version: 2 };
    holding(latest);
    standIn.on('GET /transports', page([latest]));
    await press('Back');
    await screen.findByText(/Kade 22, Rotterdam/);

    for (const label of ['Mark loaded TR-10001', 'Add signature or photos', 'Mark loaded'])
      await press(label);
    expect(bodiesOf(`PATCH /transports/${seen.id}`)).toMatchObject([{ version: 2 }]);
    await waitFor(() => expect(screen.queryByText('Proof of loading')).toBeNull());
  });

  test('sends the same proof again past a new ETA', async () => {
    await photograph();
    holding({ ...seen, eta: seen.window_end, version: 2 });
    const photo = takingPhotosOf(seen);
    await press('Mark loaded');
    await waitFor(() => expect(photoDisk.photos.size).toBe(0));
    expect(bodiesOf(`PATCH /transports/${seen.id}`)).toMatchObject(
      [1, 2].map((version) => ({ version, proof: { photo_ids: [photo.id] } })),
    );
  });
});

test.each([true, false])('an employee sees that the carrier has yet to confirm: %s', async (awaits) => {
  const transport = transportOf(10001, { awaits_confirmation: awaits, actions: ['load'] });
  holding(transport);
  await openApp(`/transports/${transport.id}`, 'employee');
  await screen.findByTestId('progress');
  expect(screen.queryAllByText('Waiting for Delta Haul')).toHaveLength(awaits ? 1 : 0);
});

test("a busy carrier's Home shows each job to confirm, once, though it is due after the first page", async () => {
  const confirmed = transportOf(10001);
  const [soon, farOff] = [10002, 10040].map((serial) =>
    transportOf(serial, { awaits_confirmation: true, actions: ['confirm', 'decline'] }),
  );
  standIn.on('GET /transports', ({ params }) => {
    if (params.to_confirm) return page([soon, farOff]);
    return params.open ? page([confirmed, soon], { next_cursor: 'more' }) : page([]);
  });
  standIn.emptyLists('/quotes', '/work-orders', '/invoices');
  await openApp('/', 'external');
  await screen.findByRole('button', { name: 'Decline TR-10040' });
  const numbers = screen.getAllByTestId(/^TR-\d+$/).map(({ props }) => props.testID);
  expect(numbers).toEqual(['TR-10001', 'TR-10002', 'TR-10040']);
});

test.each([
  ['Own driver', {}],
  ['—', { declined_at: '2026-03-01T09:00:00.000Z' }],
])('an arrival without a carrier names "%s"', async (driver, more) => {
  const { id, ...pickup } = transportOf(10001, { carrier_org_id: null, carrier_name: null, ...more });
  standIn.on('GET /yard', {
    vehicles: [{ ...vehicleOf(), last_inspection: null }],
    arrivals: [{ ...pickup, transport_id: id, suggested_kind: 'receive' }],
    truncated: false,
  });
  await openApp('/', 'employee');
  await screen.findByText(`Dam 1, Amsterdam → ${northYard.name}`);
  expect(screen.getByText(driver)).toBeOnTheScreen();
});
