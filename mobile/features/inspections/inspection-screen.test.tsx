import { screen, waitFor, within } from '@testing-library/react-native';
import { ratingMarks } from '@yardline/domain/condition';
import { press } from '@/testing/controls';
import { damageOf, inspectionOf, signedOf } from '@/testing/handovers';
import { arrivalOf, idOf, parkedOf, vehicleOf, yardOf } from '@/testing/records';
import { openApp } from '@/testing/render';
import { answerVehiclePage, page, refusal, standIn } from '@/testing/stand-in';

const path = `/inspections/${idOf(500)}`;
const rightCar = vehicleOf({ id: idOf(201), plate: 'ZT900B' });

async function open(more, role = 'admin') {
  const inspection = inspectionOf(500, more);
  answerVehiclePage(vehicleOf());
  standIn.on(`GET ${path}`, inspection);
  await openApp(path, role);
  await screen.findByTestId('as-signed');
  return inspection;
}

test('what was signed stays above the signature, and all that came later is apart', async () => {
  const dent = damageOf(600, { known: true });
  await open(
    {
      damages: [dent],
      comparison: signedOf([{ ...dent, known: false }]),
      photo_ids: [idOf(700)],
      photos: [700, 701, 702].map((serial) => ({ id: idOf(serial) })),
      remarks: [{ at: '2026-03-03T09:00:00.000Z', text: 'The record that found the dent was deleted' }],
    },
    'employee',
  );
  const signed = within(screen.getByTestId('as-signed'));
  expect(signed.getByText('No new damage')).toBeOnTheScreen();
  expect(signed.getByText('Known')).toBeOnTheScreen();
  expect(signed.getAllByLabelText(/^Enlarge photo/)).toHaveLength(1);
  expect(signed.queryByText(/was deleted/)).toBeNull();
  expect(screen.getByText('The record that found the dent was deleted')).toBeOnTheScreen();
  expect(screen.getByText('Added later')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^Enlarge photo/)).toHaveLength(3);
  expect(screen.queryByText(/Move to another car|Delete inspection/)).toBeNull();
});

test('damage that has only a rating is new, and goes on the repair order', async () => {
  const inspection = await open({
    items: [{ area: 'interior', rating: 'damage', note: 'Torn seat' }],
    as_signed: signedOf([], { newly_damaged: ['interior'] }),
  });
  expect(screen.getByText('Newly damaged: interior')).toBeOnTheScreen();
  expect(screen.queryByText('No new damage')).toBeNull();
  standIn.emptyLists('/users');
  standIn.on(`GET /vehicles/${inspection.vehicle_id}/condition`, {
    damages: ratingMarks(inspection),
    missing: [],
    handovers: [],
    repairs: [],
  });
  await press('New order');
  expect(await screen.findByRole('checkbox', { name: /Interior: damage/ })).toBeChecked();
});

test('a move offers to undo the pickup, and a refusal leaves the choice open', async () => {
  const inspection = await open({ completed_pickup: true });
  standIn.on('GET /vehicles', page([rightCar]));
  standIn.on(`GET /vehicles/${rightCar.id}`, rightCar);
  standIn.on(`POST ${path}/move`, ({ body }) =>
    body.undo_pickup
      ? refusal('conflict', 'KX482P has been loaded since')
      : { ...inspection, moved_to: rightCar },
  );
  await press('Move to another car');
  await press('Move');
  await screen.findByText('Choose the car');
  await press(/^The car that was inspected/);
  await press(/ZT900B/);
  await press('Move');
  await screen.findByText('KX482P has been loaded since');

  await press('Undo the delivery of TR-10001', 'checkbox');
  await press('Move');
  await screen.findByText('The inspection is now on ZT900B');
  expect(standIn.callsTo(`POST ${path}/move`).map(({ body }) => body)).toEqual([
    { vehicle_id: rightCar.id, undo_pickup: true },
    { vehicle_id: rightCar.id },
  ]);
});

test('a move offers to complete the pickup on which the right car is still expected', async () => {
  const pickup = arrivalOf(10002, { vehicle_id: rightCar.id, status: 'in_transit' });
  standIn.on('GET /yard', yardOf({ vehicles: [parkedOf(rightCar)], arrivals: [pickup] }));
  const inspection = await open({ transport_id: idOf(10001), location_id: pickup.to_location_id });
  standIn.on('GET /vehicles', page([rightCar]));
  standIn.on(`GET /vehicles/${rightCar.id}`, rightCar);
  standIn.on(`POST ${path}/move`, { ...inspection, moved_to: rightCar });
  await press('Move to another car');
  await press(/^The car that was inspected/);
  await press(/ZT900B/);
  await screen.findByRole('checkbox', { name: 'Mark TR-10002 delivered', checked: true });
  await press('Move');
  await screen.findByText('The inspection is now on ZT900B');
  expect(standIn.callsTo(`POST ${path}/move`)[0].body.complete_pickup_id).toBe(pickup.transport_id);
});

test.each([
  [true, true],
  [false, undefined],
])('deleting one that completed a pickup (%s) undoes it (%s)', async (completed_pickup, undo_pickup) => {
  await open({ completed_pickup });
  standIn.on(`DELETE ${path}`, null);
  await press('Delete inspection');
  await press('Delete');
  await screen.findByText('Inspection deleted');
  expect(standIn.callsTo(`DELETE ${path}`).map(({ params }) => params)).toEqual([{ undo_pickup }]);
});

test('one that a colleague has just moved to the right car is not deleted', async () => {
  const inspection = await open({});
  await press('Delete inspection');
  standIn.on(`GET ${path}`, { ...inspection, vehicle_id: rightCar.id, moved_to: rightCar });
  await press('Delete');
  await screen.findByText('Not deleted: this inspection has just been moved to ZT900B.');
  await waitFor(() => expect(screen.getByText('Recorded for KX482P, and moved to ZT900B')).toBeOnTheScreen());
});
