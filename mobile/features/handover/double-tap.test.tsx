import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { store } from '@/store/store';
import { press } from '@/testing/controls';
import { emptyTheOutbox, rate, setSignal, type } from '@/testing/handover-form';
import { jobOf, parkedOf, yardOf } from '@/testing/records';
import { openApp } from '@/testing/render';
import { standIn } from '@/testing/stand-in';

// The rest lasts until the test ends it, so that a slow machine cannot turn a double tap into two taps.
let mockEndRest = () => {};
jest.mock('@/components/double-tap', () => {
  const real = jest.requireActual('@/components/double-tap');
  return {
    ...real,
    restButtons() {
      const timer = jest
        .spyOn(global, 'setTimeout')
        .mockImplementationOnce((end): any => void (mockEndRest = end));
      real.restButtons();
      timer.mockRestore();
    },
  };
});

async function tap(name, role = 'button') {
  await act(async () => mockEndRest());
  await press(name, role);
}

/** The second tap lands on whatever has come under the finger. */
async function doubleTap(first, second) {
  await tap(first);
  await fireEventAsync.press(await screen.findByRole('button', { name: second }));
}

const queue = () => store.getState().outbox.queue;

beforeEach(emptyTheOutbox);

test('passes one step of the form, and saves nothing', async () => {
  const vehicle = parkedOf();
  standIn.on('GET /yard', yardOf({ vehicles: [vehicle] }));
  await openApp(`/inspect?vehicle=${vehicle.id}&kind=return`, 'employee');
  await screen.findByText('Rest is OK');
  await setSignal(false);
  await doubleTap('Rest is OK', 'Previous');
  await type('Odometer (km)', '41300');
  await tap('50%', 'radio');
  await doubleTap('Next', 'Save');
  await tap('Add photos');
  await doubleTap('Done', 'Save');
  expect(screen.getByText('Return KX482P (3/3)')).toBeOnTheScreen();
  expect(queue()).toEqual([]);

  await tap('Save');
  expect(queue()).toHaveLength(1);
});

test('on a size leaves the camera open, and the shutter holds up no tap on Done', async () => {
  const vehicle = parkedOf();
  standIn.on('GET /yard', yardOf({ vehicles: [vehicle] }));
  await openApp(`/inspect?vehicle=${vehicle.id}&kind=return`, 'employee');
  await rate('Interior', 'Damage');
  await tap('Add interior damage');
  await tap('Stain', 'radio');
  await tap('Large', 'radio');
  await fireEventAsync.press(await screen.findByRole('button', { name: 'Done' }));

  await tap('Take photo');
  await press('Take photo');
  await fireEventAsync.press(screen.getByRole('button', { name: 'Done' }));
  await screen.findByText('Stain · large · 2 photos');
  expect(screen.queryByLabelText('Take photo')).toBeNull();
});

test('opens a sheet, and does not answer it', async () => {
  standIn.on('GET /jobs', { items: [jobOf(10001)], truncated: false });
  standIn.emptyLists('/quotes', '/work-orders', '/invoices');
  await openApp('/', 'external');
  await screen.findByTestId('TR-10001');
  await setSignal(false);
  await doubleTap('Mark loaded TR-10001', 'Yes, loaded');
  expect(queue()).toEqual([]);

  await doubleTap('Yes, loaded', 'Mark delivered TR-10001');
  expect(queue()).toHaveLength(1);
  expect(screen.queryByText('Yes, delivered')).toBeNull();
});
