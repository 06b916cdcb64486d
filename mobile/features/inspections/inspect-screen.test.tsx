import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { parkedOf, yardOf } from '@/testing/records';
import { openApp } from '@/testing/render';
import { standIn } from '@/testing/stand-in';

test('the search ignores accents and hyphens, and says when the yard is cut short', async () => {
  const skoda = parkedOf({ id: 'other', plate: 'R771TD', make: 'Škoda', model: 'Octavia' });
  standIn.on('GET /yard', yardOf({ vehicles: [parkedOf(), skoda], truncated: true }));
  standIn.emptyLists('/vehicles');
  await openApp('/inspect?kind=receive', 'employee');
  await screen.findByText(/This device holds 2 vehicles/);
  fireEvent.changeText(screen.getByLabelText('Plate, VIN, make or model'), 'skoda r-771');
  await waitFor(() => expect(screen.queryAllByText('KX482P').length).toBe(0));
  expect(screen.getByText('R771TD')).toBeTruthy();
});
