import { TRANSPORT_FLAGS, type TransportFlag } from '@yardline/domain/transport';
import type { FlagCounts } from '@yardline/domain/transport-board';
import { TRANSPORT_FLAG_LABELS } from '@yardline/domain/transport-flags';
import type { ReactNode } from 'react';
import { Pill, PillRow } from '@/components/pill';
import { formatCount } from '@/format/numbers';
import { FLAG_LOOKS } from '../transport-parts';

interface FlagPillsProps {
  counts: FlagCounts;
  selected?: TransportFlag;
  onPress: (flag: TransportFlag) => void;
}

/** A pill for each flag that some car has, most urgent first. */
export function FlagPills({ counts, selected, onPress }: FlagPillsProps): ReactNode {
  const flags = TRANSPORT_FLAGS.filter((flag) => counts[flag] > 0 || flag === selected);
  if (flags.length === 0) return null;
  return (
    <PillRow showsSelected>
      {flags.map((flag) => (
        <Pill
          key={flag}
          {...FLAG_LOOKS[flag]}
          label={`${TRANSPORT_FLAG_LABELS[flag]} ${formatCount(counts[flag])}`}
          selected={flag === selected}
          onPress={() => onPress(flag)}
        />
      ))}
    </PillRow>
  );
}
