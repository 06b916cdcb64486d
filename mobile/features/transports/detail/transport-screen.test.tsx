import { fireEventAsync, screen, within } from '@testing-library/react-native';
import { press } from '@/testing/controls';
import { damageOf, evidenceOf, handoverOf, inspectionOf } from '@/testing/handovers';
import { idOf, transportOf } from '@/testing/records';
import { openApp } from '@/testing/render';
import { refusal, standIn } from '@/testing/stand-in';

const path = `/transports/${idOf(10001)}`;
const STALE = refusal('stale_version', 'Someone else has changed this transport since you opened it');
const DELIVERED = {
  status: 'delivered',
  loaded_at: '2026-03-02T08:12:00.000Z',
  delivered_at: '2026-03-02T10:30:00.000Z',
  actions: ['comment', 'undo'],
};
const dent = damageOf(600);
const report = {
  id: idOf(900),
  handover_id: idOf(502),
  damages: [dent],
  ground: 'loading_examined',
  carrier_name: 'Delta Haul',
  raised_at: DELIVERED.delivered_at,
  ...{ outcome: null, note: null, settled_at: null, settled_by_name: null },
};
const damagedOnTheWay = (arrival = {}) => ({
  handovers: [handoverOf(501, { damages: [] })],
  arrival: inspectionOf(502, { damages: [dent], ...arrival }),
  damage_reports: [report],
});
const bodiesOf = (route) => standIn.callsTo(route).map(({ body }) => body);
const type = async (label, text) => fireEventAsync.changeText(await screen.findByLabelText(label), text);

async function open(more, evidence, role = 'planner') {
  const transport = transportOf(10001, { proofs: [], loading_inferred: false, ...more });
  standIn.emptyLists('/activity');
  standIn.on(`GET ${path}`, transport);
  standIn.on(`GET ${path}/handovers`, evidence.body ? evidence : evidenceOf(evidence));
  await openApp(path, role);
  await screen.findByTestId('progress');
  return transport;
}

test('two people’s times for one step are both shown, with a late arrival at the server', async () => {
  const second = { performed_at: '2026-03-02T08:20:00.000Z', created_at: '2026-03-02T13:00:00.000Z' };
  await open(DELIVERED, {
    handovers: [handoverOf(501), handoverOf(503, { ...second, recorded_by_name: 'Nora North' })],
  });
  expect(await screen.findByTestId(`handover-${idOf(503)}`)).toHaveTextContent(
    /09:20.*Nora North · carrier Delta Haul.*Reached the server.*14:00.*Not examined/,
  );
  expect(screen.getByTestId(`handover-${idOf(501)}`)).not.toHaveTextContent(/Reached the server/);
  expect(screen.getByTestId('progress')).toHaveTextContent(/Loaded.*09:12.*Nora North recorded.*09:20/);
});

test('an inferred loading has no time, and damage found after it is stated without a flag', async () => {
  await open(
    { ...DELIVERED, loaded_at: DELIVERED.delivered_at, loading_inferred: true },
    { arrival: inspectionOf(502, { damages: [dent] }) },
  );
  expect(await screen.findByTestId('loading-beside-arrival')).toHaveTextContent(
    /At loading.*not examined.*On arrival.*Roof: small dent/,
  );
  expect(screen.getByTestId('progress')).toHaveTextContent(
    /LoadedNobody recorded when.*Inspected.*1 new damage/,
  );
  expect(screen.queryByTestId('damage-reports')).toBeNull();
});

test('the progress shows the damage flag even when the handovers cannot be loaded', async () => {
  await open({ ...DELIVERED, flags: ['damage'] }, refusal('internal', 'Something went wrong'));
  await screen.findByText('This could not be loaded');
  expect(screen.getByTestId('progress')).toHaveTextContent(/Damage reported/);
});

test('a carrier sees the evidence and its part of the inspection, and cannot settle', async () => {
  await open(
    { ...DELIVERED, flags: ['damage'], actions: ['comment'] },
    damagedOnTheWay({ is_excerpt: true }),
    'external',
  );
  const reports = within(await screen.findByTestId('damage-reports'));
  expect(reports.getByText(/examined at loading, without this damage/)).toBeOnTheScreen();
  expect(reports.getByRole('button', { name: 'Comment on it' })).toBeOnTheScreen();
  expect(screen.queryByText(/Settle damage|Undo last step/)).toBeNull();
  await press(/^Received/);
  await screen.findByText(/This is part of the yard’s inspection/);
  expect(screen.queryByText('Withdraw proof')).toBeNull();
});

test('a damage report says that the loading reached the server after it, however soon', async () => {
  const times = { performed_at: '2026-03-02T10:25:00.000Z', created_at: '2026-03-02T10:35:00.000Z' };
  const handovers = [handoverOf(501, { damages: [dent], ...times }), handoverOf(503, { damages: [] })];
  await open({ ...DELIVERED, flags: ['damage'] }, { ...damagedOnTheWay(), handovers });
  expect(await screen.findByText(/^A loading record reached the server after/)).toHaveTextContent(/11:35/);
});

describe('settling', () => {
  async function settleAs(answer) {
    const transport = await open({ ...DELIVERED, flags: ['damage'] }, damagedOnTheWay());
    standIn.on(`POST ${path}/settle`, ({ body }) => answer(body, transport));
    await press('Settle damage');
    await press('No claim', 'radio');
    await press('Settle');
  }

  test('asks before it replaces a colleague’s outcome, then offers the repair order', async () => {
    await settleAs(({ confirm }, transport) =>
      confirm ? { ...transport, flags: [] } : refusal('confirmation_required', 'It was settled as ours'),
    );
    await screen.findByText('It was settled as ours');
    await press('Change it');
    await screen.findByText('Order the repair?');
    await press('Not now');
    expect(bodiesOf(`POST ${path}/settle`).at(-1)).toMatchObject({
      outcome: 'no_claim',
      report_ids: [report.id],
    });
  });

  test('takes one carrier’s damage at a time, and names a former carrier', async () => {
    const former = { ...report, id: idOf(901), carrier_name: 'Rival Freight' };
    const evidence = { ...damagedOnTheWay(), damage_reports: [former, report] };
    standIn.on(`POST ${path}/settle`, await open({ ...DELIVERED, flags: ['damage'] }, evidence));
    await press('Settle damage');
    expect(await screen.findAllByText('Rival Freight had the car when this appeared.')).not.toEqual([]);
    await press('No claim', 'radio');
    await press('Settle');
    await screen.findByText('Order the repair?');
    await press('Not now');
    expect(bodiesOf(`POST ${path}/settle`)).toMatchObject([{ report_ids: [former.id] }]);
  });

  test('offers no order when it is refused for damage that came meanwhile', async () => {
    await settleAs(() => refusal('stale_version', 'More damage was found meanwhile'));
    await screen.findByText('More damage was found meanwhile');
    expect(screen.queryByText('Order the repair?')).toBeNull();
  });
});

describe('undoing the delivery', () => {
  async function undoAfter(change) {
    const latest = { ...(await open(DELIVERED, {})), ...change, version: 2 };
    await press('More actions');
    await press('Undo last step');
    await type('Reason', 'Wrong car');
    standIn.on(`GET ${path}`, latest);
    standIn.on(`POST ${path}/undo`, ({ body }) =>
      body.version === 2 ? { ...latest, status: 'in_transit' } : STALE,
    );
    await press('Undo delivery');
  }

  test('is not held up by a change that is no step', async () => {
    await undoAfter({ notes: 'Keys at the gate' });
    await screen.findByText('Undone. TR-10001 is in transit');
    const [first, second] = bodiesOf(`POST ${path}/undo`);
    expect(second).toEqual({ ...first, version: 2 });
  });

  test('does not go on to the loading when a colleague was first', async () => {
    await undoAfter({ status: 'in_transit', delivered_at: null });
    await screen.findByText(/Not done: TR-10001 has just been changed, and is now in transit/);
    await press('Undo delivery');
    expect(bodiesOf(`POST ${path}/undo`).map(({ version }) => version)).toEqual([1, 1]);
  });
});

describe('a handover that could not take its step', () => {
  const offered_step = { kind: 'loading', at: '2026-03-02T08:12:00.000Z' };
  const problem = { id: idOf(901), kind: 'handover', note: 'It did not fit', photo_ids: [], offered_step };
  const problems = [{ ...problem, reported_at: offered_step.at, resolved_at: null }];

  test('offers a planner that step at its time, and shows a refusal’s cause', async () => {
    await open({ flags: ['problem'], problem: problems[0] }, { problems });
    standIn.on(`PATCH ${path}`, refusal('conflict', 'KX482P is in transit on TR-10000'));
    await press(/^Take the loading/);
    await press('Take this step');
    await screen.findByText('KX482P is in transit on TR-10000');
    expect(bodiesOf(`PATCH ${path}`)).toEqual([
      { status: 'in_transit', occurred_at: offered_step.at, version: 1 },
    ]);
  });

  test('offers an employee nothing', async () => {
    await open({ flags: ['problem'], problem: problems[0] }, { problems }, 'employee');
    await screen.findByTestId('problems');
    expect(screen.queryByText(/^Take the loading/)).toBeNull();
  });
});

test('a proof without findings opens as not examined, and an admin withdraws it with a reason', async () => {
  const transport = await open(
    DELIVERED,
    { handovers: [handoverOf(501, { has_evidence: true, note: 'Two keys' })] },
    'admin',
  );
  standIn.on(`POST /handovers/${idOf(501)}/withdraw`, transport);
  await press(/^Loaded/);
  expect(await screen.findByTestId('as-signed')).toHaveTextContent(/Not examined.*Two keys.*Not signed/);
  await press('Withdraw proof');
  await press('Withdraw');
  await screen.findByText('Say why');
  await type('Reason', 'Of another car');
  await press('Withdraw');
  await screen.findByText('The proof of loading is withdrawn');
});
