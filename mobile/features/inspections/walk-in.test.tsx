import { screen } from '@testing-library/react-native';
import { walkInId } from '@yardline/domain/walk-in';
import { press } from '@/testing/controls';
import { emptyTheOutbox, goToReview, restart, sentTo, setSignal, type } from '@/testing/handover-form';
import { parkedOf, vehicleOf, yardOf } from '@/testing/records';
import { openApp } from '@/testing/render';
import { answerVehiclePage, refusal, standIn } from '@/testing/stand-in';

const car = vehicleOf({ vin: 'WVWZZZ1KZAW000123', plate: 'ZT900B' });

beforeEach(async () => {
  await emptyTheOutbox();
  answerVehiclePage(car);
  standIn.on('GET /yard', yardOf());
  standIn.on('POST /vehicles/walk-in', { id: car.id, deleted: false });
  standIn.on('POST /inspections', ({ body }) => ({ id: body.id, missing_photo_ids: [] }));
});

test('a queued walk-in has a page, which becomes the car’s own once it is sent', async () => {
  await openApp(`/inspect?vehicle=${walkInId(car.vin)}&plate=ZT900B&kind=receive`, 'employee');
  await screen.findByText('Rest is OK');
  await setSignal(false);
  await goToReview('1200');
  await press('Save');
  await restart(`/vehicles/${walkInId(car.vin)}`);
  for (const words of [car.vin, '1,200 km', 'Queued']) await screen.findByText(words);

  standIn.on('GET /yard', yardOf({ vehicles: [parkedOf(car)] }));
  await setSignal(true);
  expect(await sentTo('POST /inspections')).toMatchObject({ vehicle_id: car.id, odometer_km: 1200 });
  await screen.findByText('Activity');
  expect(standIn.callsTo(`GET /vehicles/${car.id}`)).not.toEqual([]);
});

test('the vehicle form corrects a scanned VIN, and takes in a car that is on another yard’s books', async () => {
  standIn.on(
    'POST /vehicles',
    refusal('invalid', 'Vehicle already exists', { fields: { vin: 'Vehicle already exists' } }),
  );
  await openApp('/vehicles/new', 'employee');
  await type('VIN', 'iwvw-zzz1kzawOOO123');
  await press('Save');
  expect(standIn.callsTo('POST /vehicles')).toEqual([]);
  await press(`Use ${car.vin}`);
  expect(screen.queryByText(/^Use |^It stands here/)).toBeNull();
  await press('Save');
  expect(await sentTo('POST /vehicles')).toMatchObject({ vin: car.vin });

  await press('It stands here: receive it');
  await screen.findByText(`Walk-in · VIN ${car.vin}`);
});
