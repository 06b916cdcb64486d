import type { View } from 'react-native';

/** Names the dialog around some content, where the library that draws it takes no label. */
export function nameDialog(content: View | null, name: string): void {
  (content as unknown as HTMLElement | null)?.closest('[aria-modal]')?.setAttribute('aria-label', name);
}
