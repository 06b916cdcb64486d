import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { setOnline } from '@/store/store';
import { press } from './controls';
import { photoDisk } from './photo-device';
import { renderApp } from './render';
import { standIn } from './stand-in';

export async function emptyTheOutbox() {
  await AsyncStorage.clear();
  photoDisk.photos.clear();
}

export const ratingButton = async (area, rating) =>
  within(await screen.findByLabelText(area)).getByRole('radio', { name: rating });

export const rate = async (area, rating) => fireEventAsync.press(await ratingButton(area, rating));

export const type = async (label, words) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), words);

export async function pressAll(...names) {
  for (const name of names) await press(name);
}

export const addPhoto = () => pressAll('Add photos', 'Take photo', 'Done');

/** On the damage map that is open. */
export async function markDamage(panel, kind, size, { withPhoto = true } = {}) {
  await fireEventAsync.press(screen.getByTestId(panel, { includeHiddenElements: true }));
  await press(kind, 'radio');
  await press(size, 'radio');
  if (withPhoto) await press('Take photo');
  await press('Done');
}

export async function goToReview(odometer = '41300') {
  await press('Rest is OK');
  await type('Odometer (km)', odometer);
  await press('50%', 'radio');
  await press('Next');
  await screen.findByText(/\(3\/3\)$/);
}

let strokes = 0;

export async function draw() {
  const x = 10 + strokes++;
  await act(async () =>
    fireGestureHandler(getByGestureTestId('signature'), [
      { x, y: 10 },
      { x: 200, y: 90 },
    ]),
  );
}

export async function sign() {
  await press('Signature', 'radio');
  await type('Name of the signer', 'Gate office');
  await draw();
}

/** The same user opens the app again. */
export async function restart(location) {
  await screen.unmountAsync();
  await renderApp(location);
}

export async function setSignal(isThere) {
  standIn.reachable = isThere;
  await act(async () => setOnline(isThere));
}

/** The server takes every photo of this vehicle. */
export function takePhotosOf(vehicleId) {
  standIn.on(`POST /vehicles/${vehicleId}/photos`, ({ body }) => ({
    id: body.get('id'),
    storage_key: 'key',
  }));
}

/** Waits for a call, and answers its body. */
export async function sentTo(route, index = 0) {
  await waitFor(() => expect(standIn.callsTo(route).length).toBeGreaterThan(index));
  return standIn.callsTo(route)[index].body;
}
