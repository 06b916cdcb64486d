import { fireEvent, screen } from '@testing-library/react-native';
import { profileOf, signInOf } from '@/testing/records';
import { openApp } from '@/testing/render';
import { standIn } from '@/testing/stand-in';

test("the first admin names the organisation, which takes the phone's zone", async () => {
  const admin = profileOf('admin');
  standIn.on('POST /auth/inspect-invite', { kind: 'setup', email: null, org_name: null, has_account: false });
  standIn.on('POST /auth/accept-invite', signInOf(admin));
  standIn.on('GET /me', admin);
  await openApp('/invite#token=first-link', null);

  fireEvent.changeText(await screen.findByLabelText('Organisation'), 'Test Fleet');
  fireEvent.changeText(screen.getByLabelText('Your name'), admin.name);
  fireEvent.changeText(screen.getByLabelText('E-mail'), admin.email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'a long phrase');
  fireEvent.press(screen.getByRole('button', { name: 'Create account' }));

  expect(await screen.findByText('Transports today')).toBeOnTheScreen();
  expect(standIn.callsTo('POST /auth/accept-invite')[0].body).toEqual({
    token: 'first-link',
    org_name: 'Test Fleet',
    name: admin.name,
    email: admin.email,
    password: 'a long phrase',
    timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
});

test('a link that was cut short says so without asking the server', async () => {
  await openApp('/invite', null);
  expect(await screen.findByText(/The link is incomplete/)).toBeOnTheScreen();
  expect(standIn.callsTo('POST /auth/inspect-invite')).toEqual([]);
});
