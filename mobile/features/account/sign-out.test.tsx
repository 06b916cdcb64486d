import { fireEvent, screen } from '@testing-library/react-native';
import { useUnsentCount } from '@/features/outbox/hooks';
import { openApp } from '@/testing/render';
import { standIn } from '@/testing/stand-in';

jest.mock('@/features/outbox/hooks', () => ({
  ...jest.requireActual('@/features/outbox/hooks'),
  useUnsentCount: jest.fn(),
}));

test('signing out warns of unsent items, then gives up the refresh token', async () => {
  useUnsentCount.mockReturnValue(2);
  standIn.on('POST /auth/logout', {});
  await openApp('/settings', 'employee');
  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
  expect(await screen.findByText(/2 items on this device have not reached the server/)).toBeOnTheScreen();
  expect(standIn.callsTo('POST /auth/logout')).toEqual([]);

  fireEvent.press(screen.getByRole('button', { name: 'Sign out anyway' }));
  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  expect(standIn.callsTo('POST /auth/logout')[0].body).toEqual({ refresh_token: 'refresh-1' });
});
