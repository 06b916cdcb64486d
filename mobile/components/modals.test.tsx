import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, Modal, Platform } from 'react-native';
import { openApp } from '@/testing/render';
import { standIn } from '@/testing/stand-in';

jest.unmock('react-native-actions-sheet');

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const openModals = () => screen.UNSAFE_queryAllByType(Modal).length;

async function startInvite() {
  await openApp('/users');
  await press('Invite a user');
  fireEvent.changeText(await screen.findByLabelText('E-mail'), 'planner@example.test');
}

test('a question over a sheet puts the keyboard away, and on iOS is no second modal', async () => {
  await startInvite();
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await press('Close');
  await screen.findByText('Discard your changes?');
  expect(dismiss).toHaveBeenCalled();
  expect(openModals()).toBe(Platform.OS === 'ios' ? 1 : 2);

  await press('Keep editing');
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('planner@example.test');
});

test('a sheet takes the place of another', async () => {
  standIn.on('POST /invites', { url: 'https://yard.example.test/app/invite#token=one' });
  await startInvite();
  await press('Create invite');
  expect(await screen.findByText('Send the link')).toBeOnTheScreen();
  expect(openModals()).toBe(1);
});
