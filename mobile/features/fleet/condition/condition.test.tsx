import { act, screen, within } from '@testing-library/react-native';
import { api } from '@/store/api';
import { store } from '@/store/store';
import { yardSnapshot } from '@/store/yard-snapshot';
import { press } from '@/testing/controls';
import { damageOf, handoverOf, inspectionOf } from '@/testing/handovers';
import { idOf, profileOf, vehicleOf } from '@/testing/records';
import { openApp } from '@/testing/render';
import { answerVehiclePage, refusal, standIn } from '@/testing/stand-in';

const vehicle = vehicleOf();
const path = `/vehicles/${vehicle.id}`;
const { known, earlier_photo_ids, ...dent } = damageOf(600);
const traced = (more = {}) => ({ ...dent, first_found: null, last_clear: null, worsened: null, ...more });
const conditionOf = (more = {}) => ({ damages: [], missing: [], handovers: [], repairs: [], ...more });
const repairBy = (role, serial) => ({
  id: idOf(serial),
  damages: [dent],
  note: null,
  recorded_by: profileOf(role).id,
  recorded_by_name: role,
  created_at: '2026-03-04T09:00:00.000Z',
});

async function open(condition, role = 'employee') {
  answerVehiclePage(vehicle);
  standIn.on(`GET ${path}/condition`, conditionOf(condition));
  await openApp(path, role);
}

test('each damage names the handovers between which it appeared, or says that its origin is unknown', async () => {
  const [loading, arrival] = [
    handoverOf(501, { damages: [] }),
    inspectionOf(502, { damages: [damageOf(600)] }),
  ];
  await open({
    damages: [
      traced({ first_found: arrival, last_clear: loading }),
      traced({ id: idOf(601), panel: 'boot' }),
    ],
    missing: [{ area: 'keys', rating: 'missing', note: 'One of two' }],
    handovers: [arrival, loading],
  });
  expect(await screen.findByTestId('damage-1')).toHaveTextContent(
    /First found.*11:30.*Receive · Nora North.*Last examined without it.*09:12.*Loading · Dirk Driver · carrier Delta Haul/,
  );
  expect(screen.getByTestId('damage-2')).toHaveTextContent(/Origin unknown/);
  expect(screen.getByText('One of two')).toBeOnTheScreen();
});

test('a car that nobody examined, or only in a record that does not count, is not shown as clean', async () => {
  await open({ handovers: [handoverOf(501), handoverOf(502, { damages: [], standing: 'void' })] });
  await screen.findByText('Not examined yet');
  expect(screen.getByTestId(`handover-${idOf(501)}`)).toHaveTextContent(/Not examined/);
  expect(screen.getByTestId(`handover-${idOf(502)}`)).toHaveTextContent(/Does not count/);
  expect(screen.queryByText(/No (new|open) damage/)).toBeNull();
});

test('a repair keeps its id for a second try, and does not claim what a colleague did first', async () => {
  await open({ damages: [traced()] });
  standIn.on(`POST ${path}/repairs`, refusal('unavailable', 'The database is busy'));
  await press('Mark repaired: Roof: small dent');
  await press('Save repair');
  await screen.findByText('The database is busy');

  standIn.on(`POST ${path}/repairs`, conditionOf({ repairs: [repairBy('planner', 800)] }));
  await press('Save repair');
  await screen.findByText('This was already marked repaired');
  const [first, second] = standIn.callsTo(`POST ${path}/repairs`).map(({ body }) => body);
  expect(first).toMatchObject({ id: second.id, damage_ids: [dent.id] });
});

test.each([
  ['employee', 1],
  ['admin', 2],
])('an %s may take back %i of two repairs', async (role, count) => {
  await open({ repairs: [repairBy('employee', 800), repairBy('planner', 801)] }, role);
  expect(await screen.findAllByRole('button', { name: 'Take back' })).toHaveLength(count);
});

test('a long history shows its latest part first, with repairs in their place', async () => {
  const onDay = (day) => inspectionOf(500 + day, { performed_at: `2026-03-0${day}T10:00:00.000Z` });
  await open({ handovers: [7, 6, 5, 4, 3, 2, 1].map(onDay), repairs: [repairBy('planner', 800)] });
  const history = await screen.findByTestId('handovers');
  expect(history).toHaveTextContent(/4 Mar.*Repaired.*3 Mar/);
  expect(within(history).queryByText(/1 Mar/)).toBeNull();
  await press('Show all 8');
  expect(within(history).getByText(/1 Mar/)).toBeOnTheScreen();
});

test('offline, the condition comes from the yard snapshot, and nothing can be marked repaired', async () => {
  const stored = { ...vehicle, last_inspection: null, condition: { damages: [dent], missing: [] } };
  standIn.on('GET /yard', { vehicles: [stored], arrivals: [], to_inspect: [], truncated: false });
  await open({});
  await screen.findByText('Not examined yet');
  await act(() => yardSnapshot.refresh());
  standIn.reachable = false;
  await act(async () => store.dispatch(api.util.invalidateTags(['Vehicle'])));

  expect(await screen.findByText('1. Roof')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Mark repaired/ })).toBeDisabled();
});
