import { fireEvent, screen } from '@testing-library/react-native';
import { profileOf, signInOf } from '@/testing/records';
import { openApp } from '@/testing/render';
import { refusal, standIn } from '@/testing/stand-in';

async function submit(email, password) {
  fireEvent.changeText(await screen.findByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

test('a wrong password is shown, and the right one lands on Home', async () => {
  const admin = profileOf('admin');
  standIn.on('POST /auth/login', ({ body }) =>
    body.password === 'right' ? signInOf(admin) : refusal('unauthenticated', 'Wrong e-mail or password'),
  );
  standIn.on('GET /me', admin);
  await openApp('/fleet', null);

  await submit('Admin@example.test ', 'wrong');
  expect(await screen.findByText('Wrong e-mail or password')).toBeOnTheScreen();

  await submit('Admin@example.test ', 'right');
  expect(await screen.findByText('Transports today')).toBeOnTheScreen();
  expect(standIn.callsTo('POST /auth/login').at(-1).body.email).toBe('admin@example.test');
});

test('a session that the server has ended leads to the sign-in, which says so', async () => {
  standIn.on('GET /vehicles', refusal('unauthenticated', 'Sign in'));
  standIn.on('POST /auth/refresh', refusal('unauthenticated', 'Sign in'));
  await openApp('/fleet');
  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
});
