import type { View } from 'react-native';

/** A phone's screen reader starts at a modal's heading, and needs no name for it. */
export function nameDialog(_content: View | null, _name: string): void {}
