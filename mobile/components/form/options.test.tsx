import { renderAsync, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { Options } from './options';

test('with large text a button is wide enough for its longest word', async () => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1.3 } });
  const choices = ['OK', 'Damage', 'Missing'].map((label) => ({ label, value: label }));
  await renderAsync(<Options label="Keys" choices={choices} value={null} onChange={jest.fn()} />);
  const [ok, damage, missing] = screen
    .getAllByRole('radio')
    .map(({ props }) => StyleSheet.flatten(props.style).minWidth);
  // "Damage" is 76 points wide at this size, and a small phone leaves the three buttons 264.
  expect(damage).toBeGreaterThanOrEqual(76 + 12);
  expect(ok + damage + missing).toBeLessThanOrEqual(264);
});
