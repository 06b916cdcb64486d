import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { setOnline, store } from '@/store/store';
import { signInAs } from '@/testing/render';
import { Photo } from './photo';

test('a photo that failed to load offline is asked for again when the signal returns', async () => {
  await signInAs('employee');
  setOnline(false);
  render(
    <Provider store={store}>
      <Photo id="one" label="Car" />
    </Provider>,
  );
  const failed = screen.getByLabelText('Car');
  fireEvent(failed, 'error');

  act(() => setOnline(true));
  expect(failed).not.toBeOnTheScreen();
  expect(screen.getByLabelText('Car').props.source.headers).toEqual({ Authorization: 'Bearer access-1' });
});
