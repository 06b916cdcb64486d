import { fireEventAsync, screen } from '@testing-library/react-native';

export async function press(name, role = 'button') {
  await fireEventAsync.press(await screen.findByRole(role, { name, disabled: false }));
}

/** On iOS a select's wheel is folded away until it is pressed. */
export async function choose(label, value) {
  const folded = screen.queryByLabelText(new RegExp(`^${label}: `));
  if (folded) await fireEventAsync.press(folded);
  await fireEventAsync(screen.getByLabelText(label), 'valueChange', value);
}
