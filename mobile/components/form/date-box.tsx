import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { dayIn } from '@yardline/domain/time';
import { DateTime } from 'luxon';
import { useState, type ReactNode } from 'react';
import { Platform, Text, View } from 'react-native';
import { color, layout, text } from '@/constants/theme';
import { useTimeFormat } from '@/hooks/use-time-format';
import { serverNow } from '@/store/store';
import { IconButton } from '../button';
import { Icon } from '../icon';
import { Touchable } from '../touchable';
import { FieldFrame, inputStyles, type FieldProps } from './field-frame';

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
      <View style={layout.row}>
        <Touchable
          aria-label={`${field.label}: ${shown}`}
          onPress={open}
          style={[inputStyles.box, inputStyles.button, layout.fill, field.error ? inputStyles.invalid : null]}
        >
          <Text style={[text.body, layout.fill, !value && inputStyles.placeholder]}>{shown}</Text>
          <Icon name="calendar-outline" size={18} />
        </Touchable>
        {clearable && value ? (
          <IconButton icon="close-circle" label={`Clear ${field.label}`} onPress={() => onChange(null)} />
        ) : null}
      </View>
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
