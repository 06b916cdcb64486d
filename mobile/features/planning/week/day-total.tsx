import type { WeekJob } from '@yardline/domain/planning';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Touchable } from '@/components/touchable';
import { color, layout, radius, size, space } from '@/constants/theme';
import { plural } from '@/format/numbers';
import { joined } from '@/format/words';
import { FlagIcons } from './flag-icons';
import { carsIn, dayAs, flagsIn, flagsInWords } from './week-jobs';

interface DayTotalProps {
  day: string;
  isToday: boolean;
  /** The day's own. */
  jobs: WeekJob[];
  onPress: () => void;
}

const labelOf = ({ day, isToday, jobs }: DayTotalProps): string =>
  joined(
    dayAs(day, 'cccc d MMMM'),
    isToday && 'Today',
    plural(carsIn(jobs), 'car'),
    flagsInWords(flagsIn(jobs)),
  );

/** Heads a column of the grid. */
export function DayHeader(props: DayTotalProps): ReactNode {
  const { day, isToday, jobs, onPress } = props;
  return (
    <Touchable
      aria-label={labelOf(props)}
      onPress={onPress}
      style={[styles.header, isToday && styles.todayHeader]}
    >
      <Text style={[styles.date, isToday && styles.today]} numberOfLines={1}>
        {dayAs(day, 'ccc d')}
        {isToday && ' · Today'}
      </Text>
      <View style={styles.total}>
        <Text style={styles.small}>{plural(carsIn(jobs), 'car')}</Text>
        <FlagIcons flags={flagsIn(jobs)} />
      </View>
    </Touchable>
  );
}

/** One day of a phone's strip. */
export function DayTab({ selected, ...props }: DayTotalProps & { selected: boolean }): ReactNode {
  const { day, isToday, jobs, onPress } = props;
  return (
    <Touchable
      role="tab"
      aria-label={labelOf(props)}
      aria-selected={selected}
      onPress={onPress}
      style={[styles.tab, selected && styles.selected]}
    >
      <Text style={[styles.small, isToday && styles.today]}>{dayAs(day, 'ccc')}</Text>
      <Text style={[styles.date, styles.large, isToday && styles.today]}>{dayAs(day, 'd')}</Text>
      <View style={[styles.total, styles.tight]}>
        <Text style={styles.small}>{carsIn(jobs) || '–'}</Text>
        <FlagIcons flags={flagsIn(jobs).slice(0, 1)} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    ...layout.fill,
    minHeight: size.target,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  todayHeader: { borderColor: color.accent },
  tab: {
    ...layout.fill,
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: color.accent, backgroundColor: color.raised },
  date: { color: color.text, fontSize: 14, fontWeight: '700' },
  large: { fontSize: 18 },
  today: { color: color.accentBright },
  total: { flexDirection: 'row', alignItems: 'center', gap: space.xs, minHeight: 16 },
  tight: { gap: 1 },
  small: { color: color.mutedBright, fontSize: 12 },
});
