import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactNode } from 'react';
import { color } from '@/constants/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

/** Decoration only: whatever holds it carries the label. */
export function Icon({
  name,
  size = 22,
  tint = color.mutedBright,
}: {
  name: IconName;
  size?: number;
  tint?: string;
}): ReactNode {
  return <Ionicons name={name} size={size} color={tint} aria-hidden />;
}

/** The box of a checkbox. */
export function TickBox({ checked }: { checked: boolean }): ReactNode {
  return (
    <Icon
      name={checked ? 'checkbox' : 'square-outline'}
      size={24}
      tint={checked ? color.accent : undefined}
    />
  );
}
