import type { AppointmentInput } from '@yardline/domain/appointment';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { DateBox } from '@/components/form/date-box';

/** The start and the end. Moving the start moves the end, so that the appointment keeps its length. */
export function SpanFields({
  control,
}: {
  control: Control<AppointmentInput, unknown, AppointmentInput>;
}): ReactNode {
  const start = useController({ control, name: 'start' });
  const end = useController({ control, name: 'end' });
  const lengthTo = (moment: string): number => Date.parse(moment) - Date.parse(start.field.value);
  // Kept apart from the fields, which are empty while a date is half typed.
  const [length, setLength] = useState(() => lengthTo(end.field.value));

  function moveStart(moment: string | null): void {
    start.field.onChange(moment);
    if (moment) end.field.onChange(new Date(Date.parse(moment) + length).toISOString());
  }

  function moveEnd(moment: string | null): void {
    end.field.onChange(moment);
    if (moment && lengthTo(moment) > 0) setLength(lengthTo(moment));
  }

  return (
    <>
      <DateBox
        mode="datetime"
        label="Start"
        value={start.field.value}
        onChange={moveStart}
        error={start.fieldState.error?.message}
      />
      <DateBox
        mode="datetime"
        label="End"
        value={end.field.value}
        onChange={moveEnd}
        error={end.fieldState.error?.message}
      />
    </>
  );
}
