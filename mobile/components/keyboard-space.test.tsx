import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { KeyboardSpace } from './keyboard-space';

const HEIGHT = 844;
const BARS = 72;
const [SHOW, HIDE] =
  Platform.OS === 'ios' ? ['keyboardWillShow', 'keyboardWillHide'] : ['keyboardDidShow', 'keyboardDidHide'];

const report = (event, screenY) =>
  act(async () => DeviceEventEmitter.emit(event, { endCoordinates: { screenY, height: HEIGHT - screenY } }));

test('content stands above the keyboard, and no band is left when it closes', async () => {
  render(<KeyboardSpace testID="space" />);
  const space = screen.getByTestId('space');
  const layout = { x: 0, y: 0, width: 390, height: HEIGHT };
  await act(async () => fireEvent(space, 'layout', { persist() {}, nativeEvent: { layout } }));

  for (const keyboard of [300, 340]) {
    await report(SHOW, HEIGHT - keyboard);
    expect(space).toHaveStyle({ paddingBottom: keyboard });
    // As React Native's ReactRootView reports it.
    await report(HIDE, HEIGHT - BARS);
    expect(space).toHaveStyle({ paddingBottom: 0 });
  }
});
