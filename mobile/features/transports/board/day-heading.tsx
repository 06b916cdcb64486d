import { DateTime } from 'luxon';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { layout, space, text } from '@/constants/theme';
import { formatCount } from '@/format/numbers';
import { joined } from '@/format/words';
import { useTimeFormat } from '@/hooks/use-time-format';
import { Tick } from './tick';

interface DayHeadingProps {
  day: string;
  zone: string;
  count: number | undefined;
  /** Selects the day's rows. */
  tick?: { checked: boolean; onPress: () => void };
}

export function DayHeading({ day, zone, count, tick }: DayHeadingProps): ReactNode {
  const format = useTimeFormat(zone);
  const date = DateTime.fromISO(day, { zone, locale: 'en-US' });
  const short = format.day(day);
  const name = /\d{4}/.test(short) ? short : joined(!/\d/.test(short) && short, date.toFormat('cccc d MMMM'));
  return (
    <View style={[styles.heading, !tick && styles.unticked]}>
      {tick && <Tick label={`Select all of ${name}`} {...tick} />}
      <Text role="heading" aria-level={2} style={[text.overline, layout.fill]}>
        {name}
        {format.zoneNote(date.set({ hour: 12 }).toJSDate().toISOString())}
      </Text>
      {count !== undefined && (
        <Text style={text.label}>{`${formatCount(count)} ${count === 1 ? 'car' : 'cars'}`}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  unticked: { paddingTop: space.xs, paddingBottom: space.sm },
});
