import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { tripOf } from '@yardline/domain/trip';
import { api } from '@/store/api';
import { jobsSnapshot } from '@/store/jobs-snapshot';
import { store } from '@/store/store';
import { press } from '@/testing/controls';
import { emptyTheOutbox, pressAll, rate, restart, sentTo, sign, takePhotosOf } from '@/testing/handover-form';
import { photoDisk } from '@/testing/photo-device';
import { idOf, jobOf, profileOf } from '@/testing/records';
import { openApp } from '@/testing/render';
import { refusal, standIn } from '@/testing/stand-in';

const BATCH = 'POST /transports/proofs';
const carOf = (serial, plate, more = {}) =>
  jobOf(serial, {
    ...{ trip_id: idOf(700), trip_number: 'TRIP-10001', vehicle_id: idOf(serial + 100) },
    vehicle: { ...jobOf(serial).vehicle, plate },
    ...more,
  });
const [first, second, third] = [carOf(10001, 'AAA111'), carOf(10002, 'BBB222'), carOf(10003, 'CCC333')];

function serve(items) {
  standIn.on('GET /jobs', { items, truncated: false });
  standIn.on(
    `GET /trips/${idOf(700)}`,
    items.length > 0 ? tripOf(items) : refusal('not_found', 'Trip not found'),
  );
}

async function openStop() {
  serve([first, second]);
  await openApp('/', 'external');
  await press(/^Load 2 cars of TRIP-10001/);
}

beforeEach(async () => {
  await emptyTheOutbox();
  standIn.emptyLists('/quotes', '/work-orders', '/invoices');
  for (const { vehicle_id } of [first, second]) takePhotosOf(vehicle_id);
  standIn.on(BATCH, ({ body }) => ({
    receipts: body.handovers.map(({ id }) => ({
      id,
      missing_photo_ids: [],
      standing: 'counts',
      reason: null,
    })),
    transports: [],
  }));
});

test('a driver who is taken off the trip still sends what was photographed and signed', async () => {
  await openStop();
  await pressAll('Take photos', 'Take photo', 'Next car', 'Previous car', 'Take photo', 'Close camera');
  await sign();
  serve([]);
  await restart('/');
  await press(/^Resume TRIP-10001 loading/);
  await waitFor(() => expect(screen.getAllByText(/^It no longer waits here/)).toHaveLength(2));
  await press('Mark 2 loaded');

  const { handovers } = await sentTo(BATCH);
  const signed = { carrier_org_id: first.carrier_org_id, signature: { name: 'Gate office' } };
  expect(handovers).toMatchObject([
    { ...signed, transport_id: first.id, photo_ids: [expect.any(String), expect.any(String)] },
    { ...signed, transport_id: second.id, photo_ids: [] },
  ]);
  await waitFor(() => expect(photoDisk.photos.size).toBe(0));
});

test('a car that joins while the stop is open is not loaded unseen, and a half-checked one is finished first', async () => {
  standIn.on(`GET /transports/${first.id}`, first);
  await openStop();
  await screen.findByRole('checkbox', { name: 'AAA111', checked: true });
  await pressAll('Take photos', 'Mark damage on AAA111');
  await rate('Keys', 'Missing');
  await pressAll('Back', 'Mark 2 loaded');
  await screen.findByText('Finish the check of AAA111, or untick it.');

  await fireEventAsync.press(screen.getByText('Its check is not finished'));
  await pressAll('Rest is OK', 'Next', 'Done');
  await press('Nobody present', 'radio');
  serve([first, second, third]);
  await restart(`/stop?trip=${idOf(700)}&at=loading`);
  await screen.findByRole('checkbox', { name: 'CCC333', checked: false });
  await press('Mark 2 loaded');
  expect((await sentTo(BATCH)).handovers).toMatchObject([
    {
      transport_id: first.id,
      items: expect.arrayContaining([{ area: 'keys', rating: 'missing', note: '' }]),
    },
    { transport_id: second.id, signature: { outcome: 'nobody_present' } },
  ]);
});

test('the driver is told in the camera and at the buttons of a car that is cancelled while the stop is open', async () => {
  await openStop();
  await screen.findByRole('checkbox', { name: 'BBB222', checked: true });
  await pressAll('Take photos', 'Next car');
  serve([first]);
  await act(async () => {
    store.dispatch(api.util.invalidateTags(['Transport']));
    await jobsSnapshot.refresh();
  });
  await screen.findByText('It no longer waits here');
  await press('Close camera');
  await screen.findByText('No longer yours to load here: BBB222');
  expect(screen.getByRole('button', { name: 'Mark 1 loaded' })).toBeOnTheScreen();
});

test('a dispatcher’s next stop is a job of their own, and never a colleague’s', async () => {
  const colleagues = { ...first, driver_user_id: idOf(999) };
  serve([colleagues]);
  await openApp('/', 'external');
  await screen.findByTestId('TRIP-10001');
  expect(screen.queryByText('Next stop')).toBeNull();

  serve([colleagues, jobOf(10004, { driver_user_id: profileOf('external').id, reference: 'Lot 9' })]);
  await act(() => jobsSnapshot.refresh());
  await screen.findByText('Next stop');
  expect(screen.getByTestId('TR-10004')).toHaveTextContent(/Load at.*Ref. Lot 9.*Copy address/);
});

test('a typed name makes a job the next stop only of whoever bears it', async () => {
  const [unnamed, typed] = [jobOf(10004), jobOf(10005, { driver_name: 'Piet de Boer' })];
  serve([unnamed]);
  await openApp('/', 'external');
  await screen.findByText('Next stop');

  serve([unnamed, typed]);
  await act(() => jobsSnapshot.refresh());
  await screen.findByTestId(typed.number);
  expect(screen.queryByText('Next stop')).toBeNull();

  const [firstName] = profileOf('external').name.split(' ');
  serve([unnamed, typed, jobOf(10006, { driver_name: firstName.toLowerCase() })]);
  await act(() => jobsSnapshot.refresh());
  await waitFor(() => expect(screen.getByTestId('TR-10006')).toHaveTextContent(/Load at/));
});
