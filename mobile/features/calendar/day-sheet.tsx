import type { ReactNode } from 'react';
// Importing the package's index would also bundle its agenda and timeline.
import Calendar from 'react-native-calendars/src/calendar';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { Sheet } from '@/components/sheet';
import { color } from '@/constants/theme';

const THEME = {
  calendarBackground: color.card,
  monthTextColor: color.text,
  dayTextColor: color.text,
  textSectionTitleColor: color.mutedBright,
  todayTextColor: color.accent,
  selectedDayBackgroundColor: color.accent,
  selectedDayTextColor: color.onFill,
};

interface DaySheetProps {
  day: string;
  today: string;
  onPick: (day: string) => void;
  onClose: () => void;
}

export function DaySheet({ day, today, onPick, onClose }: DaySheetProps): ReactNode {
  return (
    <Sheet
      title="Go to"
      onClose={onClose}
      footer={<Button variant="outlined" label="Today" onPress={() => onPick(today)} />}
    >
      <Calendar
        initialDate={day}
        firstDay={1}
        hideExtraDays
        theme={THEME}
        markedDates={{ [day]: { selected: true } }}
        renderArrow={(side) => <Icon name={side === 'left' ? 'chevron-back' : 'chevron-forward'} />}
        onDayPress={({ dateString }) => onPick(dateString)}
      />
    </Sheet>
  );
}
