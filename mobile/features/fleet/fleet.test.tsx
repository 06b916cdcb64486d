import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { api } from '@/store/api';
import { store } from '@/store/store';
import { choose, press } from '@/testing/controls';
import { northYard, vehicleOf } from '@/testing/records';
import { openApp } from '@/testing/render';
import { answerVehiclePage, page, refusal, standIn } from '@/testing/stand-in';

const vehicle = vehicleOf({ purchase_price: '18500.00', sale_price: null });
const path = `/vehicles/${vehicle.id}`;
const type = async (label, text) => fireEventAsync.changeText(await screen.findByLabelText(label), text);
const refresh = () => act(async () => store.dispatch(api.util.invalidateTags(['Vehicle'])));

beforeEach(() => answerVehiclePage(vehicle));

test("the server's refusal shows beside its field, and a second try keeps the id", async () => {
  standIn.on(
    'POST /vehicles',
    refusal('invalid', 'Vehicle already exists', { fields: { vin: 'Vehicle already exists' } }),
  );
  await openApp('/vehicles/new', 'employee');
  await type('VIN', vehicle.vin.toLowerCase());
  await press('Save');
  expect(await screen.findByText('Vehicle already exists')).toBeOnTheScreen();

  await press('Save');
  await waitFor(() => expect(standIn.callsTo('POST /vehicles')).toHaveLength(2));
  const [first, second] = standIn.callsTo('POST /vehicles').map(({ body }) => body);
  expect(first).toMatchObject({ id: second.id, vin: vehicle.vin, location_id: northYard.id });
  expect(first).not.toHaveProperty('purchase_price');
});

test('an edit sends only what changed, and again with the confirmation that the server asks for', async () => {
  standIn.on(`PATCH ${path}`, ({ body }) =>
    body.confirm ? vehicle : refusal('confirmation_required', 'That is lower'),
  );
  await openApp(`${path}/edit`);
  await type('Mileage (km)', '40 000');
  await press('Save');
  await screen.findByText('That is lower');
  await press('Save anyway');

  await screen.findByText('Arrange transport');
  expect(standIn.callsTo(`PATCH ${path}`).map(({ body }) => body)).toEqual([
    { mileage_km: 40000, version: 1 },
    { mileage_km: 40000, version: 1, confirm: true },
  ]);
});

test('a save that gets no answer says so and keeps the text', async () => {
  await openApp(`${path}/edit`);
  await type('Model', 'Ceed');
  standIn.reachable = false;
  await press('Save');
  expect(await screen.findByText(/The server cannot be reached/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Model')).toHaveDisplayValue('Ceed');
});

test('offline, the list stays under the banner and adding is disabled', async () => {
  standIn.on('GET /vehicles', page([vehicle]));
  await openApp('/fleet');
  await screen.findByText('KX482P');
  standIn.reachable = false;
  await refresh();

  expect(await screen.findByText('Offline — changes will sync')).toBeOnTheScreen();
  expect(screen.getByText('KX482P')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add vehicle' })).toBeDisabled();
});

test('a cached vehicle goes once its reader has lost access', async () => {
  await openApp(path, 'planner');
  expect(await screen.findByText('€18,500.00')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Receive' })).toBeNull();

  standIn.on(`GET ${path}`, refusal('not_found', 'Vehicle not found'));
  await refresh();
  expect(await screen.findByText('Not available')).toBeOnTheScreen();
  expect(screen.queryByText(vehicle.vin)).toBeNull();
});

test('the filter sheet narrows the list through the picker', async () => {
  standIn.emptyLists('/vehicles');
  standIn.on('GET /vehicles/makes', { makes: [] });
  await openApp('/fleet');
  await press('Filter');
  await choose('Status', 'returned');
  await press('Apply');

  expect(await screen.findByText('No vehicle matches')).toBeOnTheScreen();
  expect(standIn.callsTo('GET /vehicles').at(-1).params).toMatchObject({ status: 'returned' });
});

test('a partner who opens the fleet by its address is not asked to add a vehicle', async () => {
  standIn.on('GET /vehicles', page([]));
  await openApp('/fleet', 'external');
  await screen.findByText('Only its owner sees a fleet');
  expect(screen.queryByRole('button', { name: 'Add' })).toBeNull();
});
