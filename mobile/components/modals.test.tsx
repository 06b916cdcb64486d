import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Keyboard, Modal, Platform } from 'react-native';
import gestures from 'react-native-gesture-handler/lib/commonjs/RNGestureHandlerModule';
import { press } from '@/testing/controls';
import { vehicleOf } from '@/testing/records';
import { openApp } from '@/testing/render';
import { refusal, standIn } from '@/testing/stand-in';

jest.unmock('react-native-actions-sheet');

const openModals = () => screen.UNSAFE_queryAllByType(Modal).length;

async function startInvite() {
  standIn.emptyLists('/users', '/invites');
  await openApp('/users');
  await press('Invite a user');
  fireEvent.changeText(await screen.findByLabelText('E-mail'), 'planner@example.test');
}

test('a question over a sheet puts the keyboard away, and on iOS is no second modal', async () => {
  await startInvite();
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await press('Close');
  await screen.findByText('Discard your changes?');
  expect(dismiss).toHaveBeenCalled();
  expect(openModals()).toBe(Platform.OS === 'ios' ? 1 : 2);

  await press('Keep editing');
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('planner@example.test');
});

test('a sheet takes the place of another', async () => {
  standIn.on('POST /invites', { url: 'https://yard.example.test/app/invite#token=one' });
  await startInvite();
  await press('Create invite');
  expect(await screen.findByText('Send the link')).toBeOnTheScreen();
  expect(openModals()).toBe(1);
});

test("a sheet switches off the library's drag, which would stop its content from scrolling", async () => {
  const update = jest.spyOn(gestures, 'updateGestureHandler');
  await startInvite();
  fireEvent.changeText(screen.getByLabelText('E-mail'), '');
  await waitFor(() => expect(update.mock.lastCall[1]).toMatchObject({ activeOffsetYEnd: 5, enabled: false }));
});

describe('in an inspection', () => {
  const vehicle = vehicleOf();
  const choose = async (name) => fireEventAsync.press((await screen.findAllByRole('radio', { name }))[0]);

  beforeEach(() => {
    standIn.on(`GET /vehicles/${vehicle.id}`, vehicle);
    standIn.on(`GET /vehicles/${vehicle.id}/condition`, { damages: [], missing: [] });
    standIn.emptyLists('/inspections');
  });

  test("a damage's camera takes the place of its sheet", async () => {
    await openApp(`/inspect?vehicle=${vehicle.id}`, 'employee');
    await choose('Damage');
    await press('Add exterior damage');
    await choose('Dent');
    await choose('Small');
    await screen.findByRole('button', { name: 'Take photo' });
    expect(openModals()).toBe(1);
  });

  test("Android's Back leads to the step before", async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    await openApp(`/inspect?vehicle=${vehicle.id}`, 'admin');
    await press('Rest is OK');
    await screen.findByText(/\(2\/3\)/);
    if (Platform.OS === 'android') act(() => void listen.mock.lastCall[1]());
    else await press('Back');
    expect(await screen.findByText(/\(1\/3\)/)).toBeOnTheScreen();
  });
});

test('a save that fails after its sheet was closed is still reported', async () => {
  let answer;
  standIn.on('POST /invites', () => new Promise((resolve) => (answer = resolve)));
  await startInvite();
  await press('Create invite');
  await waitFor(() => expect(answer).toBeDefined());
  await press('Close');
  await waitFor(() => expect(openModals()).toBe(0));

  answer(refusal('forbidden', 'Only admins invite.'));
  expect(await screen.findByText('Not saved. Only admins invite.')).toBeOnTheScreen();
});
