import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import { AppState } from 'react-native';
import { arrivalOf, profileOf, vehicleOf, yardOf } from '@/testing/records';
import { openApp } from '@/testing/render';
import { smallCopyFiles, yardFile } from '@/testing/snapshot-files';
import { answerVehiclePage, changesOf, page, refusal, standIn } from '@/testing/stand-in';
import { onPoll } from './poll';
import { persistor, store } from './store';

const car = vehicleOf({ plate: 'KX482P' });
const CAR = `GET /vehicles/${car.id}`;
const serverFault = () => refusal('internal', 'Something went wrong on the server');
let timers;

beforeEach(() => (timers = jest.spyOn(global, 'setInterval')));
afterEach(() => timers.mockRestore());

/** Runs the 30-second timer, whose poll finds `found`. */
async function poll(found) {
  standIn.on('GET /changes', () => {
    standIn.on('GET /changes', changesOf());
    return changesOf({ changed: true, ...found });
  });
  const [tick] = timers.mock.calls.findLast(([, ms]) => ms === 30_000);
  let stop;
  await act(async () => {
    await new Promise((resolve) => {
      stop = onPoll(resolve);
      tick();
    });
  });
  stop();
}

async function stored() {
  await persistor.flush();
  return `${await AsyncStorage.getItem('yardline.cache')} ${JSON.stringify(yardFile.stored)}`;
}

async function openCar() {
  AppState.currentState = 'active';
  answerVehiclePage(car);
  standIn.emptyLists('/vehicles');
  standIn.on('GET /yard', yardOf({ vehicles: [{ ...car, condition: { damages: [], missing: [] } }] }));
  await openApp(`/vehicles/${car.id}`, 'employee');
  await screen.findByText(car.vin);
  await waitFor(async () => expect(await stored()).toMatch(/KX482P.*KX482P/));
}

test('a refresh that failed is made up for at the next poll, though nothing new has happened', async () => {
  await openCar();
  standIn.on(CAR, serverFault);
  const before = standIn.callsTo(CAR).length;
  await poll({});
  await waitFor(() => expect(standIn.callsTo(CAR)).toHaveLength(before + 1));

  standIn.on(CAR, { ...car, plate: 'R771TD' });
  await poll({ changed: false });
  expect(await screen.findAllByText('R771TD')).not.toEqual([]);
});

test('a lost record leaves the device even when nothing can be fetched in its place', async () => {
  await openCar();
  await act(async () => router.replace('/more'));
  for (const route of [CAR, 'GET /yard']) standIn.on(route, serverFault);
  jest.mocked(Image.clearDiskCache).mockClear();
  await poll({ lost_ids: [car.id], lost_photos: true, cursor: 'after the loss' });

  await waitFor(() => expect(store.getState().api.cursor).toBe('after the loss'));
  expect(await stored()).not.toContain('KX482P');
  expect(yardFile.stored).toMatchObject({ data: { vehicles: [] } });
  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});

test('the loss of another record takes nothing off the screen, though its refresh fails', async () => {
  await openCar();
  standIn.on(CAR, serverFault);
  await poll({ lost_ids: ['another car'], cursor: 'after the loss' });
  await waitFor(() => expect(store.getState().api.cursor).toBe('after the loss'));
  expect(screen.getByText(car.vin)).toBeOnTheScreen();
});

test('after a restart of the database, what could not be checked stays and is checked again', async () => {
  await openCar();
  standIn.on(CAR, serverFault);
  await poll({ reset: 'cursor', cursor: 'after the restart' });
  await poll({ changed: false });
  expect(standIn.callsTo('GET /changes').map(({ params }) => params.since)).not.toContain(
    'after the restart',
  );
  expect(screen.getByText(car.vin)).toBeOnTheScreen();
});

test('a user who may no longer inspect keeps no yard', async () => {
  await openCar();
  standIn.on('GET /me', { ...profileOf('employee'), role: 'planner' });
  standIn.on('GET /yard', refusal('forbidden', 'Only admins and employees can keep a yard offline'));
  await poll({ reset: 'rights' });
  await waitFor(() => expect(store.getState().account.profile?.role).toBe('planner'));
  await waitFor(() => expect(yardFile.stored).toBeUndefined());
});

test('a lost yard takes the small copies of its photos along, even when no other yard can be fetched', async () => {
  await openCar();
  await smallCopyFiles.write('front');
  const expected = { ...car, condition: { damages: [], missing: [], views: { front: 'front' } } };
  standIn.on('GET /yard', yardOf({ vehicles: [expected], arrivals: [arrivalOf(1, { vehicle_id: car.id })] }));
  await poll({});
  await waitFor(() => expect(yardFile.stored).toMatchObject({ data: { arrivals: [{}] } }));
  expect(await smallCopyFiles.ids()).toEqual(['front']);

  standIn.on('GET /yard', serverFault);
  await poll({ reset: 'rights' });
  await waitFor(async () => expect(await smallCopyFiles.ids()).toEqual([]));
});

test('a record that answers 404 does not come back when the next try fails', async () => {
  await openCar();
  standIn.on('GET /yard', yardOf());
  standIn.on(CAR, refusal('not_found', 'Vehicle not found'));
  await poll({});
  await waitFor(() => expect(screen.queryByText(car.vin)).toBeNull());
  standIn.on(CAR, serverFault);
  await poll({});
  await waitFor(async () => expect(await stored()).not.toContain('KX482P'));
  expect(screen.queryByText(car.vin)).toBeNull();
});

test('news comes with the poll, in no request of its own', async () => {
  await openCar();
  const before = standIn.callsTo('GET /notifications').length;
  const news = { id: 'news', text: 'WO-10001 is done', read_at: null, created_at: new Date().toISOString() };
  await poll({ notifications: page([{ ...news, target_type: null, target_id: null }], { unread_count: 1 }) });
  expect(await screen.findByText(news.text)).toBeOnTheScreen();
  expect(standIn.callsTo('GET /notifications')).toHaveLength(before);
});
