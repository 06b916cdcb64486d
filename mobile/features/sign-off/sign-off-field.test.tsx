import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SIGNATURE_MAX_POINTS, signOffSchema, type SignOff } from '@yardline/domain/sign-off';
import fc from 'fast-check';
import { useState } from 'react';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Provider } from 'react-redux';
import { store } from '@/store/store';
import { SignOffField } from './sign-off-field';
import { extendStroke, type Stroke } from './strokes';

function show() {
  const changed = jest.fn();
  function Form() {
    const [value, setValue] = useState<SignOff | null>(null);
    return <SignOffField value={value} onChange={(next) => (changed(next), setValue(next))} />;
  }
  render(
    <Provider store={store}>
      <Form />
    </Provider>,
  );
  return () => changed.mock.lastCall?.[0];
}

const choose = (name: string) => fireEvent.press(screen.getByRole('radio', { name }));

test('a name and a drawn line make a signature, which survives a slip onto another choice', async () => {
  const value = show();
  choose('Signature');
  fireEvent.changeText(screen.getByLabelText('Name of the signer'), 'Driver');
  await act(async () => {});
  act(() =>
    fireGestureHandler(
      getByGestureTestId('signature'),
      [10, 10, 200, 200].map((x) => ({ x, y: 50 })),
    ),
  );
  const signed = value();
  expect(signOffSchema.parse(signed)).toMatchObject({
    name: 'Driver',
    strokes: [
      [
        [10, 50],
        [200, 50],
      ],
    ],
  });

  choose('Nobody present');
  expect(value()).toEqual({ outcome: 'nobody_present' });
  choose('Signature');
  expect(value()).toEqual(signed);

  fireEvent.press(screen.getByRole('button', { name: 'Clear signature' }));
  expect(value().strokes).toEqual([]);
  choose('Skip');
  expect(value()).toBeNull();
});

test('wherever and however long the finger goes, the server takes the result', () => {
  const anywhere = fc.double({ min: -500, max: 1500, noNaN: true });
  const earlier = [Array.from({ length: SIGNATURE_MAX_POINTS - 5 }, (): [number, number] => [1, 1])];
  fc.assert(
    fc.property(
      fc.array(fc.record({ x: anywhere, y: anywhere }), { minLength: 1, maxLength: 20 }),
      (path) => {
        const stroke = path.reduce<Stroke>((drawn, finger) => extendStroke(drawn, finger, 350, earlier), []);
        signOffSchema.parse({ outcome: 'signed', name: 'Driver', strokes: [...earlier, stroke] });
      },
    ),
    { seed: 1, numRuns: 30 },
  );
});
