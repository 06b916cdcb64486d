import type { AppointmentInput } from '@yardline/domain/appointment';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { DateBox } from '@/components/form/date-box';
import { useEndAfterStart } from '@/components/form/use-end-after-start';

/** The start and the end. Moving the start moves the end, so that the appointment keeps its length. */
export function SpanFields({
  control,
}: {
  control: Control<AppointmentInput, unknown, AppointmentInput>;
}): ReactNode {
  const start = useController({ control, name: 'start' });
  const end = useController({ control, name: 'end' });
  const endAfter = useEndAfterStart(start.field.value, end.field.value);

  function moveStart(moment: string | null): void {
    start.field.onChange(moment);
    end.field.onChange(endAfter(moment));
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
        onChange={end.field.onChange}
        error={end.fieldState.error?.message}
      />
    </>
  );
}
