import { fireEvent, screen } from '@testing-library/react-native';
import { press } from '@/testing/controls';
import { idOf } from '@/testing/records';
import { openApp } from '@/testing/render';
import { refusal, standIn } from '@/testing/stand-in';

const order = {
  id: idOf(300),
  number: 'WO-10001',
  title: 'Replace windscreen',
  status: 'assigned',
  vehicle: null,
  timezone: 'Europe/Amsterdam',
  currency: 'EUR',
};

test('the total follows what is typed, and a refused quote keeps its lines and its id', async () => {
  standIn.on(`GET /work-orders/${order.id}`, order);
  standIn.emptyLists('/quotes');
  standIn.on('POST /quotes', refusal('conflict', 'WO-10001 is cancelled'));
  await openApp(`/quotes/new?order=${order.id}`, 'external');

  fireEvent.changeText(await screen.findByLabelText('Description'), 'Resin');
  fireEvent.changeText(screen.getByLabelText('Quantity'), '0,5');
  fireEvent.changeText(screen.getByLabelText('Unit price (EUR)'), '2,01');
  fireEvent.changeText(screen.getByLabelText('VAT rate (%)'), '0');
  expect(screen.getByTestId('total')).toHaveTextContent('€1.01');

  await press('Submit quote');
  expect(await screen.findByText('WO-10001 is cancelled')).toBeOnTheScreen();
  standIn.on('POST /quotes', refusal('conflict', 'Still cancelled'));
  await press('Submit quote');
  await screen.findByText('Still cancelled');

  const [first, second] = standIn.callsTo('POST /quotes').map(({ body }) => body);
  expect(first).toMatchObject({
    id: expect.any(String),
    lines: [{ desc: 'Resin', qty: 0.5, unit_price: '2.01' }],
  });
  expect(second).toEqual(first);
});
