import { act, renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { useModalTurn } from './modal-turn';

test('on iOS a modal waits until the last one has closed', () => {
  jest.useFakeTimers();
  renderHook(useModalTurn).unmount();
  const next = renderHook(useModalTurn);

  act(() => jest.advanceTimersByTime(100));
  expect(next.result.current).toBe(Platform.OS !== 'ios');
  act(() => jest.advanceTimersByTime(200));
  expect(next.result.current).toBe(true);
  jest.useRealTimers();
});
