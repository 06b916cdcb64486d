import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { dayIn } from '@yardline/domain/time';
import { DateTime } from 'luxon';
import { useState, type ReactNode } from 'react';
import { Platform, Text } from 'react-native';
import { color, text } from '@/constants/theme';
import { useTimeFormat } from '@/hooks/use-time-format';
import { serverNow } from '@/store/store';
import { FieldFrame, inputStyles, type FieldProps } from './field-frame';
import { PickerButton } from './picker-button';

export interface DateBoxProps extends FieldProps {
  /** A `date` is YYYY-MM-DD; a `datetime` is an ISO moment. */
  mode: 'date' | 'datetime';
  value: string | null | undefined;
  onChange: (value: string | null) => void;
  /** The zone that the user reads and picks in; by default their organisation's. */
  zone?: string;
  clearable?: boolean;
}

export function DateBox({
  mode,
  value,
  onChange,
  zone: givenZone,
  clearable,
  ...field
}: DateBoxProps): ReactNode {
  const format = useTimeFormat(givenZone);
  const { zone } = format;
  const [calendarOpen, setCalendarOpen] = useState(false);
  const moment = value ? DateTime.fromISO(value, { zone }).toJSDate() : serverNow();
  const shown = value ? (mode === 'date' ? format.day(value) : format.dateTime(value)) : 'Choose…';

  function choose(picked: Date): void {
    onChange(
      mode === 'date'
        ? dayIn(zone, picked)
        : DateTime.fromJSDate(picked).startOf('minute').toJSDate().toISOString(),
    );
  }

  /** Android asks for the day and the time in two dialogs. */
  function askAndroid(step: 'date' | 'time', from: Date): void {
    DateTimePickerAndroid.open({
      mode: step,
      value: from,
      timeZoneName: zone,
      is24Hour: true,
      onChange: ({ type }, picked) => {
        if (type !== 'set' || !picked) return;
        if (mode === 'datetime' && step === 'date') askAndroid('time', picked);
        else choose(picked);
      },
    });
  }

  function open(): void {
    if (Platform.OS === 'android') return askAndroid('date', moment);
    if (!value) choose(moment);
    setCalendarOpen(!calendarOpen);
  }

  return (
    <FieldFrame {...field}>
      <PickerButton
        field={field}
        valueText={shown}
        icon="calendar-outline"
        onPress={open}
        onClear={clearable && value ? () => onChange(null) : undefined}
      >
        <Text style={[text.body, !value && inputStyles.placeholder]}>{shown}</Text>
      </PickerButton>
      {calendarOpen && value ? (
        <DateTimePicker
          mode={mode}
          display="inline"
          value={moment}
          timeZoneName={zone}
          themeVariant="dark"
          accentColor={color.accent}
          onChange={(_, picked) => picked && choose(picked)}
        />
      ) : null}
    </FieldFrame>
  );
}
