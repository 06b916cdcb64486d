import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { AppState, Linking } from 'react-native';
import { Provider } from 'react-redux';
import { useDraft } from '@/features/outbox/use-draft';
import { useOutboxRunner } from '@/features/outbox/use-outbox-runner';
import { STORAGE_FULL } from '@/outbox/errors';
import { subject } from '@/outbox/testing/bench';
import { store } from '@/store/store';
import { press } from '@/testing/controls';
import { cameraPermission, photoDisk } from '@/testing/photo-device';
import { signInAs } from '@/testing/render';
import { PhotoField } from './photo-field';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

function Form() {
  useOutboxRunner();
  const draft = useDraft(subject, () => ({}));
  return draft.ready && <PhotoField draft={draft} />;
}

const thumbnails = () => screen.queryAllByRole('button', { name: /Enlarge photo/ });

beforeEach(async () => {
  await AsyncStorage.clear();
  photoDisk.photos.clear();
  photoDisk.isFull = false;
  cameraPermission.granted = true;
  await signInAs('employee');
  render(
    <Provider store={store}>
      <Form />
    </Provider>,
  );
  await screen.findByText('Add photos');
});

test('the camera stays open and counts, and a photo can be enlarged and removed', async () => {
  await press('Add photos');
  await press('Take photo');
  await press('Take photo');
  expect(screen.getByLabelText(/photos taken/)).toHaveTextContent('2/30');
  await press('Done');
  expect(thumbnails()).toHaveLength(2);

  await press('Enlarge photo 2');
  expect(await screen.findByText('Photo 2 of 2')).toBeOnTheScreen();
  await press('Remove photo');
  await press('Remove');

  expect(await screen.findByText('Photo 1 of 1')).toBeOnTheScreen();
  expect(photoDisk.photos.size).toBe(1);
});

test('the shutter is free while a photo is being stored, but no thumbnail shows and Done waits', async () => {
  const keep = photoDisk.files.keep;
  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  jest.spyOn(photoDisk.files, 'keep').mockImplementationOnce((id, uri) => held.then(() => keep(id, uri)));

  await press('Add photos');
  await press('Take photo');
  await press('Take photo');
  await press('Done');
  expect(screen.getByLabelText(/photos taken/)).toHaveTextContent('0/30');
  expect(thumbnails()).toHaveLength(0);

  await act(async () => release());
  await waitFor(() => expect(screen.queryByLabelText(/photos taken/)).toBeNull());
  expect(thumbnails()).toHaveLength(2);
});

test('a full disk is told, and the photo is not counted', async () => {
  photoDisk.isFull = true;
  await press('Add photos');
  await press('Take photo');

  expect(await screen.findByText(STORAGE_FULL)).toBeOnTheScreen();
  expect(screen.getByLabelText(/photos taken/)).toHaveTextContent('0/30');
});

test('a refused camera leads to the settings, and starts when the user comes back', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const listen = jest.spyOn(AppState, 'addEventListener');
  cameraPermission.granted = false;
  await press('Add photos');
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
  expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();

  cameraPermission.granted = true;
  await act(async () => listen.mock.calls.at(-1)![1]('active'));

  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

test('of too many chosen pictures thirty are kept, and the limit is named', async () => {
  cameraPermission.granted = false;
  const assets = Array.from({ length: 32 }, () => ({ uri: 'file:///library/car.jpg' }));
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ assets } as never);
  await press('Add photos');
  await press('Choose photos');

  expect(await screen.findByText(/at most 30 photos/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/photos taken/)).toHaveTextContent('30/30');
});
