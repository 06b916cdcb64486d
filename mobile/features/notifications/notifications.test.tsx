import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import * as Notifications from '@/platform/local-notifications';
import { vehicleOf } from '@/testing/records';
import { openApp } from '@/testing/render';
import { answerVehiclePage, page, standIn } from '@/testing/stand-in';

const vehicle = vehicleOf();
const news = {
  id: 'news',
  text: 'KX482P is now in stock',
  target_type: 'vehicle',
  target_id: vehicle.id,
  read_at: null,
  created_at: new Date().toISOString(),
};

async function pushNews(permission) {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: permission });
  jest.clearAllMocks();
  answerVehiclePage(vehicle);
  standIn.on('POST /notifications/read', {});
  await openApp('/');
  await screen.findByText(/Nothing yet/);
  standIn.on('GET /notifications', page([news], { unread_count: 1 }));
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(
      ([event, listener]) => event === 'change' && listener('active'),
    ),
  );
}

test('with permission, news is a system notice that opens its record', async () => {
  await pushNews('granted');
  await waitFor(() => expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1));
  const [request] = Notifications.scheduleNotificationAsync.mock.calls[0];
  expect(request.content.body).toBe(news.text);

  act(() =>
    Notifications.addNotificationResponseReceivedListener.mock.calls[0][0]({ notification: { request } }),
  );
  expect(await screen.findByText(vehicle.vin)).toBeOnTheScreen();
});

test('without permission, the badge and the list still work', async () => {
  await pushNews('denied');
  expect(await screen.findByLabelText('Notifications, 1 unread')).toBeOnTheScreen();
  fireEvent.press(await screen.findByLabelText(/^Unread: KX482P/));

  expect(await screen.findByText(vehicle.vin)).toBeOnTheScreen();
  expect(standIn.callsTo('POST /notifications/read')[0].body).toEqual({ ids: ['news'] });
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('without permission, news is a toast that opens its record', async () => {
  await pushNews('denied');
  fireEvent.press(await screen.findByLabelText(`Open: ${news.text}`));
  expect(await screen.findByText(vehicle.vin)).toBeOnTheScreen();
});

test('the user is asked on an Android phone that says "denied" before it has asked', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });
  jest.clearAllMocks();
  await openApp('/');
  await waitFor(() => expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1));
});
