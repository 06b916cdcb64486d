import { shiftDay } from '@yardline/domain/time';
import { windowMover } from '@yardline/domain/transport-window';
import { DateTime } from 'luxon';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DateBox } from '@/components/form/date-box';
import { FieldFrame } from '@/components/form/field-frame';
import { Pill } from '@/components/pill';
import { layout } from '@/constants/theme';
import { useTimeFormat } from '@/hooks/use-time-format';
import { serverNow } from '@/store/store';
import { hasOneWindow, leadCarOf, type Job } from '../job';
import { usePlan } from './plan-form';
import type { EditValues } from './use-job-edit';
import { WindowField } from './window-field';

/** Up to the same weekday next week. */
const DAYS_OFFERED = 8;

export function DayPills({
  chosen,
  onChoose,
  from = '',
}: {
  chosen?: string | null;
  onChoose: (day: string) => void;
  /** The first day offered, if that is after today. */
  from?: string;
}): ReactNode {
  const format = useTimeFormat();
  const today = DateTime.fromJSDate(serverNow(), { zone: format.zone }).toFormat('yyyy-MM-dd');
  const days = Array.from({ length: DAYS_OFFERED }, (_, days) => shiftDay(from > today ? from : today, days));
  return (
    <FieldFrame label="Move to">
      <View style={layout.wrap}>
        {days.map((day) => (
          <Pill key={day} label={format.day(day)} selected={day === chosen} onPress={() => onChoose(day)} />
        ))}
      </View>
    </FieldFrame>
  );
}

/** Another day at the same hours, or a new window. Cars with different windows can only move by whole days. */
export function RescheduleFields({ job }: { job: Job }): ReactNode {
  const { plan, change } = usePlan<EditValues>();
  const [lead, zone] = [leadCarOf(job), job.timezone];
  if (!hasOneWindow(job)) {
    const choose = (day: string | null): void => change({ move_to_day: day ?? undefined });
    return (
      <>
        <DayPills chosen={plan.move_to_day} onChoose={choose} />
        <DateBox
          mode="date"
          label="First day"
          hint="These cars have different windows. Each moves by the same number of days, and keeps its hours."
          value={plan.move_to_day ?? null}
          onChange={choose}
        />
      </>
    );
  }
  const { window_start, window_end } = plan;
  const shown = window_start && window_end ? { window_start, window_end } : lead;
  return (
    <>
      <DayPills
        chosen={window_start && DateTime.fromISO(window_start, { zone }).toISODate()}
        onChoose={(day) => change(windowMover([shown], day, zone)(shown))}
      />
      <WindowField />
    </>
  );
}
