import { screen } from '@testing-library/react-native';
import { tripOf } from '@yardline/domain/trip';
import { Linking, Share } from 'react-native';
import { press } from '@/testing/controls';
import { idOf, transportOf } from '@/testing/records';
import { openApp } from '@/testing/render';
import { refusal, standIn } from '@/testing/stand-in';

const path = `/trips/${idOf(700)}`;
const car = (serial, more = {}) =>
  transportOf(serial, {
    trip_id: idOf(700),
    trip_number: 'TRIP-10001',
    actions: ['edit', 'cancel'],
    ...more,
  });
const toAddress = (to_address) => ({ to_address, to_location_id: null, to_location_name: null });

async function open(cars) {
  standIn.emptyLists('/activity');
  standIn.on(`GET ${path}`, tripOf(cars));
  await openApp(path, 'planner');
  await screen.findByTestId('stops');
}

test('a stop’s contact is called with its extension, and its buyer is told only of their own car', async () => {
  const dial = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await open([
    car(10001, { ...toAddress('Markt 1, Delft'), to_contact_name: 'Bea', to_contact_phone: '555-0100 x204' }),
    car(10002, toAddress('Plein 2, Gouda')),
  ]);
  await press('Call Bea');
  expect(dial).toHaveBeenCalledWith('tel:5550100,204');
  await press('Share status for Markt 1, Delft');
  const [[{ message }]] = share.mock.calls;
  expect(message).toContain('is booked to go to Markt 1, Delft');
  expect(message).not.toContain('Gouda');
});

test('cars with different windows move by days, and not before a car that has joined is shown', async () => {
  const cars = [car(10001), car(10002, { window_end: '2026-03-02T18:00:00.000Z' })];
  const latest = tripOf([...cars, car(10003, { vehicle: { ...cars[0].vehicle, plate: 'NEW123' } })]);
  await open(cars);
  await press(/^Window/);
  standIn.on(`GET ${path}`, latest);
  standIn.on(`PATCH ${path}`, ({ body }) =>
    body.version === latest.version ? latest : refusal('stale_version', 'Changed'),
  );
  await press('Tomorrow');
  await press('Save window');
  await screen.findByText(/Changed meanwhile\s+Vehicle: NEW123/);
  await press('Save window');
  await screen.findByText('TRIP-10001 rescheduled');
  expect(standIn.callsTo(`PATCH ${path}`).at(-1).body).toEqual({
    move_to_day: expect.stringMatching(/^\d{4}-\d\d-\d\d$/),
    version: latest.version,
  });
});
