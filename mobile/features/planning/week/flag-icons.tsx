import type { TransportFlag } from '@yardline/domain/transport';
import type { ReactNode } from 'react';
import { Icon } from '@/components/icon';
import { toneColor } from '@/constants/theme';
import { FLAG_LOOKS } from '@/features/transports/transport-parts';

/** Whatever holds them names the flags in its label. */
export function FlagIcons({ flags }: { flags: readonly TransportFlag[] }): ReactNode {
  return flags.map((flag) => (
    <Icon key={flag} name={FLAG_LOOKS[flag].icon} size={14} tint={toneColor[FLAG_LOOKS[flag].tone]} />
  ));
}
