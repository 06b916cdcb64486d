import { screen } from '@testing-library/react-native';
import { choose, press } from '@/testing/controls';
import { evidenceOf } from '@/testing/handovers';
import { arrivalOf, northYard, parkedOf, transportOf, yardOf } from '@/testing/records';
import { openApp } from '@/testing/render';
import { page, refusal, standIn } from '@/testing/stand-in';

const STALE = refusal('stale_version', 'Someone else has changed this transport since you opened it');
const bodiesOf = (route) => standIn.callsTo(route).map(({ body }) => body);

async function openBoard(transports, role = 'planner') {
  standIn.emptyLists('/organisations');
  standIn.on(
    'GET /board',
    page(transports.map((transport) => ({ id: transport.id, transport, trip: null }))),
  );
  standIn.on('GET /transports/counts', { pills: {}, days: [] });
  await openApp('/planning', role);
  await screen.findByTestId(transports[0].number);
}

async function select(...transports) {
  await press('Select several');
  for (const { number } of transports) await press(`Select ${number}`, 'checkbox');
}

describe('a change to several', () => {
  test('skips one that a colleague has edited, says how, and keeps it selected as it is now', async () => {
    const [plain, edited] = [transportOf(10001), transportOf(10002)];
    const latest = { ...edited, notes: 'Needs the low loader', version: 2 };
    standIn.on('POST /transports/bulk', ({ body }) => ({
      results: body.transports.map(({ id, version }) =>
        id === edited.id && version === 1
          ? { id, transport: null, error: STALE.body, latest }
          : { id, transport: id === plain.id ? plain : latest, changed: true, error: null, latest: null },
      ),
    }));
    await openBoard([plain, edited]);
    await select(plain, edited);
    await press('Load selected');
    standIn.on('GET /board', page([]));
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

test.each([true, false])('an employee sees that the carrier has yet to confirm: %s', async (awaits) => {
  const transport = transportOf(10001, { awaits_confirmation: awaits, actions: ['load'] });
  standIn.emptyLists('/activity');
  standIn.on(`GET /transports/${transport.id}`, { ...transport, proofs: [] });
  standIn.on(`GET /transports/${transport.id}/handovers`, evidenceOf());
  await openApp(`/transports/${transport.id}`, 'employee');
  await screen.findByTestId('progress');
  expect(screen.queryAllByText('Waiting for Delta Haul')).toHaveLength(awaits ? 1 : 0);
});

test.each([
  ['Own driver', {}],
  ['—', { declined_at: '2026-03-01T09:00:00.000Z' }],
])('an arrival without a carrier names "%s"', async (driver, more) => {
  const arrival = arrivalOf(10001, { carrier_org_id: null, carrier_name: null, ...more });
  standIn.on('GET /yard', yardOf({ vehicles: [parkedOf()], arrivals: [arrival] }));
  await openApp('/', 'employee');
  await screen.findByText(`Dam 1, Amsterdam → ${northYard.name}`);
  expect(screen.getByText(driver)).toBeOnTheScreen();
});
