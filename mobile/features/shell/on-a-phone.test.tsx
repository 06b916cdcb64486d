import { renderAsync, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { Platform } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';
import { Provider } from 'react-redux';
import { CameraSheet } from '@/features/photos/camera-sheet';
import * as Notifications from '@/platform/local-notifications';
import { store } from '@/store/store';
import { vehicleOf } from '@/testing/records';
import { openApp } from '@/testing/render';
import { answerVehiclePage, standIn } from '@/testing/stand-in';

const vehicle = vehicleOf();

test('a tap on a notice that starts the app opens its record', async () => {
  const data = { id: 'news', target_type: 'vehicle', target_id: vehicle.id, read_at: null };
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data } } },
  });
  answerVehiclePage(vehicle);
  standIn.on('POST /notifications/read', {});
  await openApp('/');
  expect(await screen.findByText(vehicle.vin)).toBeOnTheScreen();
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('in both stacks, a swipe across the screen does not go back', async () => {
  answerVehiclePage(vehicle);
  await openApp(`/vehicles/${vehicle.id}`);
  await screen.findByText(vehicle.vin);
  const screens = screen.UNSAFE_getAllByType(ScreenStackItem);
  expect(screens.map(({ props }) => props.fullScreenSwipeEnabled)).toEqual([false, false]);
});

test('the camera takes whole photos, the way up that the phone is held', async () => {
  await renderAsync(
    <Provider store={store}>
      <CameraSheet draft={{ photos: [] }} onClose={jest.fn()} />
    </Provider>,
  );
  await screen.findByLabelText('Take photo');
  expect(screen.UNSAFE_getByType(CameraView).props).toMatchObject({
    responsiveOrientationWhenOrientationLocked: true,
    pictureSize: Platform.OS === 'ios' ? 'Photo' : undefined,
  });
});
