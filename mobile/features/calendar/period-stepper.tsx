import { dayIn, mondayOf, shiftDay } from '@yardline/domain/time';
import { useState, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { IconButton } from '@/components/button';
import { Touchable } from '@/components/touchable';
import { layout, size, text } from '@/constants/theme';
import { useTimeFormat } from '@/hooks/use-time-format';
import { serverNow } from '@/store/store';
import { DaySheet } from './day-sheet';

interface PeriodStepperProps {
  unit: 'day' | 'week';
  day: string;
  onChange: (day: string) => void;
}

/** Names a day or its week, between arrows. A tap on the name opens a month to choose from. */
export function PeriodStepper({ unit, day, onChange }: PeriodStepperProps): ReactNode {
  const format = useTimeFormat();
  const [pickingDay, setPickingDay] = useState(false);
  const monday = mondayOf(day);
  const period = unit === 'week' ? format.days(monday, shiftDay(monday, 6)) : format.day(day);
  const step = unit === 'week' ? 7 : 1;
  return (
    <View style={layout.row}>
      <IconButton
        icon="chevron-back"
        label={`Previous ${unit}`}
        onPress={() => onChange(shiftDay(day, -step))}
      />
      <Touchable
        aria-label={`${period}. Choose a day`}
        onPress={() => setPickingDay(true)}
        style={styles.period}
      >
        <Text style={[text.link, styles.periodText]}>{period + format.zoneNote()}</Text>
      </Touchable>
      <IconButton
        icon="chevron-forward"
        label={`Next ${unit}`}
        onPress={() => onChange(shiftDay(day, step))}
      />
      {pickingDay && (
        <DaySheet
          day={day}
          today={dayIn(format.zone, serverNow())}
          onClose={() => setPickingDay(false)}
          onPick={(picked) => {
            onChange(picked);
            setPickingDay(false);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  period: { flex: 1, minHeight: size.target, justifyContent: 'center' },
  periodText: { textAlign: 'center' },
});
