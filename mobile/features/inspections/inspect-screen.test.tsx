import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { press } from '@/testing/controls';
import { vehicleOf } from '@/testing/records';
import { openApp } from '@/testing/render';
import { standIn } from '@/testing/stand-in';

const chip = {
  area: 'exterior',
  panel: 'bonnet',
  kind: 'chip',
  size: 'small',
  note: '',
  photo_ids: [],
  earlier_photo_ids: [],
};
const last_inspection = {
  id: 'earlier',
  performed_at: '2020-01-01T00:00:00.000Z',
  odometer_km: 41200,
  items: [],
  damages: [chip],
};
const vehicle = vehicleOf({ last_inspection });

test('asks for every answer, carries known damage over and sends the inspection', async () => {
  standIn.on('GET /yard', { vehicles: [vehicle], arrivals: [], truncated: false });
  standIn.on(`GET /vehicles/${vehicle.id}`, vehicle);
  standIn.emptyLists('/inspections');
  standIn.on('POST /inspections', ({ body }) => ({ id: body.id, missing_photo_ids: [] }));
  await openApp(`/inspect?vehicle=${vehicle.id}&kind=return`, 'employee');
  await screen.findByText('Known');

  await press('Next');
  await screen.findByText('Rate the keys');
  await press('Rest is OK');
  await press('Next');
  await screen.findByText('Enter the odometer reading');
  await act(async () => fireEvent.changeText(screen.getByLabelText('Odometer (km)'), '41000'));
  await press('75%', 'radio');
  await press('Next');
  await press('It is right');
  await screen.findByText('No new damage');
  await press('Save');

  await waitFor(() => expect(standIn.callsTo('POST /inspections')).toHaveLength(1));
  expect(standIn.callsTo('POST /inspections')[0].body).toMatchObject({
    kind: 'return',
    odometer_km: 41000,
    fuel_pct: 75,
    confirm: true,
    damages: [chip],
  });
});

test('the search ignores accents and hyphens, and says when the yard is cut short', async () => {
  const skoda = vehicleOf({
    id: 'other',
    plate: 'R771TD',
    make: 'Škoda',
    model: 'Octavia',
    last_inspection: null,
  });
  standIn.on('GET /yard', { vehicles: [vehicle, skoda], arrivals: [], truncated: true });
  standIn.emptyLists('/vehicles');
  await openApp('/inspect?kind=receive', 'employee');
  await screen.findByText(/This device holds 2 vehicles/);
  fireEvent.changeText(screen.getByLabelText('Plate, VIN, make or model'), 'skoda r-771');
  await waitFor(() => expect(screen.queryAllByText('KX482P').length).toBe(0));
  expect(screen.getByText('R771TD')).toBeTruthy();
});
