import { screen } from '@testing-library/react-native';
import { choose, press } from '@/testing/controls';
import { northYard, transportOf, vehicleOf } from '@/testing/records';
import { openApp } from '@/testing/render';
import { page, refusal, standIn } from '@/testing/stand-in';

const STALE = refusal('stale_version', 'Someone else has changed this transport since you opened it');
const bodiesOf = (route) => standIn.callsTo(route).map(({ body }) => body);

async function openBoard(transports, role = 'planner') {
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

  test('shows a refusal in the sheet, which stays open', async () => {
    standIn.on(`PATCH /transports/${seen.id}`, refusal('conflict', 'KX482P is in transit on TR-10000'));
    await openBoard([seen], 'employee');
    await press('Mark loaded TR-10001');
    await press('Yes, loaded');
    await screen.findByText('KX482P is in transit on TR-10000');
    expect(screen.getByRole('button', { name: 'Yes, loaded' })).toBeEnabled();
  });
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
