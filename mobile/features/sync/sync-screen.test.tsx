import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { outbox } from '@/features/outbox/outbox';
import { subject } from '@/outbox/testing/bench';
import { answersWith } from '@/outbox/testing/fake-phone';
import { setOnline } from '@/store/store';
import { press } from '@/testing/controls';
import { photoDisk } from '@/testing/photo-device';
import { idOf, profileOf, vehicleOf } from '@/testing/records';
import { openApp } from '@/testing/render';
import { page, refusal, standIn } from '@/testing/stand-in';

const receipt = ({ body }) => ({ id: body.id, missing_photo_ids: [] });

async function saveInspection(about = subject) {
  await act(() => outbox.draft(about).queue({ type: 'inspection', body: answersWith('ok') }));
}

async function failAnInspection() {
  standIn.on('POST /inspections', refusal('forbidden', 'South Yard is not one of your locations'));
  await openApp('/sync', 'employee');
  await screen.findByText('Everything is synced');
  await act(() => outbox.draft(subject).addPhoto('shot.jpg'));
  await saveInspection();
  await act(() => outbox.wake());
  await act(() => outbox.wake());
  await screen.findByText('Failed');
}

beforeEach(async () => {
  await AsyncStorage.clear();
  photoDisk.photos.clear();
});

test.each([
  ['on a reconnect', () => setOnline(true)],
  [
    'in the foreground',
    () =>
      jest
        .mocked(AppState.addEventListener)
        .mock.calls.forEach(([event, on]) => event === 'change' && on('active')),
  ],
])('a queued inspection is badged, goes %s, and refreshes the fleet', async (_when, trigger) => {
  const vehicle = vehicleOf();
  jest.mocked(AppState.addEventListener).mockClear();
  standIn.on('GET /vehicles', page([vehicle]));
  await openApp('/fleet', 'employee');
  await screen.findByText(vehicle.vin);
  standIn.reachable = false;
  await saveInspection({ ...subject, vehicle });
  expect(await screen.findByText('1 queued')).toBeOnTheScreen();
  expect(screen.getByText('Queued')).toBeOnTheScreen();

  standIn.reachable = true;
  standIn.on('POST /inspections', (call) => {
    standIn.on('GET /vehicles', page([{ ...vehicle, make: 'Refreshed', model: null }]));
    return receipt(call);
  });
  await act(async () => trigger());

  expect(standIn.callsTo('POST /inspections')).toHaveLength(1);
  expect(await screen.findByText('Refreshed')).toBeOnTheScreen();
  expect(screen.queryByText('1 queued')).toBeNull();
});

test('a failed item gives its reason, and Retry sends it', async () => {
  await failAnInspection();
  expect(screen.getByText('South Yard is not one of your locations')).toBeOnTheScreen();

  standIn.on('POST /inspections', receipt);
  standIn.on(`POST /vehicles/${subject.vehicle.id}/photos`, () => new Promise(() => {}));
  await press('Retry: Return GH905L');

  expect(await screen.findByText('Inspection saved · 0 of 1 photo')).toBeOnTheScreen();
  expect(screen.getByText('Sending')).toBeOnTheScreen();
});

test('Discard says what would be lost, and deletes only when confirmed', async () => {
  await failAnInspection();
  await press('Discard Return GH905L');
  expect(await screen.findByText(/The inspection and 1 photo will be lost/)).toBeOnTheScreen();
  await press('Keep');
  expect(photoDisk.photos.size).toBe(1);

  await press('Discard Return GH905L');
  await screen.findByRole('button', { name: 'Keep' });
  await fireEventAsync.press(screen.getByLabelText('Discard'));

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  expect(photoDisk.photos.size).toBe(0);
});

test('an admin sends what a colleague left behind', async () => {
  const author = profileOf('employee', { id: idOf(901) });
  await openApp('/sync', author);
  await screen.findByText('Everything is synced');
  standIn.reachable = false;
  await saveInspection();
  await screen.unmountAsync();

  standIn.reachable = true;
  standIn.on('POST /inspections', receipt);
  await openApp('/sync', 'admin');
  await press('Send: Return GH905L');

  await waitFor(() => expect(standIn.callsTo('POST /inspections')[0]?.body.inspector_id).toBe(author.id));
  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});
