import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Screen } from '@/components/screen';
import { Segments } from '@/components/segments';
import { CalendarView } from '@/features/calendar/calendar-view';
import { TransportBoard } from '@/features/transports/board/transport-board';
import { useMay } from '@/store/hooks';

const TRANSPORTS = { value: 'transports', label: 'Transports', Content: TransportBoard };
const SEGMENTS = [TRANSPORTS, { value: 'calendar', label: 'Calendar', Content: CalendarView }];

export function PlanningScreen(): ReactNode {
  const { segment } = useLocalSearchParams<{ segment?: string }>();
  const segments = useMay('useCalendar') ? SEGMENTS : [TRANSPORTS];
  const { value, Content } = segments.find((choice) => choice.value === segment) ?? TRANSPORTS;
  return (
    <Screen title="Planning" scroll={false}>
      {segments.length > 1 && (
        <Segments
          choices={segments}
          value={value}
          onChange={(chosen) => router.setParams({ segment: chosen })}
        />
      )}
      <Content />
    </Screen>
  );
}
