import type { WeekJob } from '@yardline/domain/planning';
import { urgencyRank } from '@yardline/domain/transport-flags';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { color, layout, size, space, text } from '@/constants/theme';
import { plural } from '@/format/numbers';
import { joined } from '@/format/words';
import { FlagIcons } from './flag-icons';
import { carsIn, flagsIn, flagsInWords } from './week-jobs';

export const CELL_FOOTER_HEIGHT = size.target;

interface WeekCellProps {
  /** Such as "Delta Haul, Mon 11 Jan". */
  name: string;
  jobs: WeekJob[];
  /** How many jobs fit while the lane is folded. */
  room: number;
  isUnfolded: boolean;
  onFold: () => void;
  /** Left out where nothing can be booked. */
  onBook?: () => void;
  chip: (job: WeekJob) => ReactNode;
}

/** One lane's jobs on one day. If they do not all fit, flagged ones, late ones and large trips are those that show. */
export function WeekCell({ name, jobs, room, isUnfolded, onFold, onBook, chip }: WeekCellProps): ReactNode {
  const leading = [...jobs]
    .sort(
      (a, b) => urgencyRank(a) - urgencyRank(b) || b.late_count - a.late_count || b.car_count - a.car_count,
    )
    .slice(0, room);
  const hidden = isUnfolded ? [] : jobs.filter((job) => !leading.includes(job));
  const cars = plural(carsIn(jobs), 'car');
  const book = onBook && (
    <Touchable
      aria-label={`Book for ${name}`}
      onPress={onBook}
      style={jobs.length === 0 ? styles.empty : styles.add}
    >
      <Icon name="add" size={16} tint={color.inputEdge} />
    </Touchable>
  );
  if (jobs.length === 0) return book;
  return (
    <>
      <View style={styles.chips}>{jobs.filter((job) => !hidden.includes(job)).map(chip)}</View>
      <View style={styles.footer}>
        {jobs.length > room ? (
          <Touchable
            aria-label={joined(
              name,
              cars,
              isUnfolded ? 'Show fewer' : `Show ${hidden.length} more`,
              flagsInWords(flagsIn(hidden)),
            )}
            aria-expanded={isUnfolded}
            onPress={onFold}
            style={styles.summary}
          >
            <Text style={[text.caption, styles.cars]} numberOfLines={1}>
              {cars} · <Text style={styles.more}>{isUnfolded ? 'Fewer' : `${hidden.length} more`}</Text>
            </Text>
            <FlagIcons flags={flagsIn(hidden).slice(0, 1)} />
          </Touchable>
        ) : (
          <View style={styles.summary}>
            <Text style={[text.caption, styles.cars]}>{cars}</Text>
          </View>
        )}
        {book}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexGrow: 1, gap: 2, padding: 2, paddingBottom: 0 },
  empty: { flexGrow: 1, minHeight: size.target, alignItems: 'center', justifyContent: 'center' },
  footer: { flexDirection: 'row', minHeight: CELL_FOOTER_HEIGHT },
  summary: {
    ...layout.fill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.sm,
  },
  cars: { flexShrink: 1, color: color.mutedBright },
  more: { color: color.accentBright, fontWeight: '600' },
  add: { width: size.target, alignItems: 'center', justifyContent: 'center' },
});
