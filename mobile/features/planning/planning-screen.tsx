import { may, type Permission } from '@yardline/domain/permissions';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '@/components/button';
import type { Choice } from '@/components/choice';
import { Screen } from '@/components/screen';
import { Segments } from '@/components/segments';
import { color, space } from '@/constants/theme';
import { CalendarView } from '@/features/calendar/calendar-view';
import { TransportBoard } from '@/features/transports/board/transport-board';
import { useWide } from '@/hooks/use-wide';
import { useOnline, useProfile } from '@/store/hooks';
import { PunctualityView } from './punctuality-view';
import { WeekView } from './week/week-view';

interface Segment extends Choice {
  Content: () => ReactNode;
  needs?: Permission;
}

const TRANSPORTS: Segment = { value: 'transports', label: 'Transports', Content: TransportBoard };
const SEGMENTS: Segment[] = [
  TRANSPORTS,
  { value: 'week', label: 'Week', Content: WeekView, needs: 'requestTransports' },
  { value: 'calendar', label: 'Calendar', Content: CalendarView, needs: 'useCalendar' },
  { value: 'punctuality', label: 'Punctuality', Content: PunctualityView, needs: 'planTransports' },
];

/** It stands in the header, because a floating "+" would cover the rows' buttons. */
function BookButton({ day }: { day?: string }): ReactNode {
  const button = {
    label: 'Book a transport',
    disabled: !useOnline(),
    onPress: () => router.push({ pathname: '/transports/new', params: day ? { day } : {} }),
  };
  return useWide() ? (
    <Button {...button} size="small" icon="add" style={styles.book} />
  ) : (
    <IconButton {...button} icon="add-circle" tint={color.accent} />
  );
}

export function PlanningScreen(): ReactNode {
  const { segment, day } = useLocalSearchParams<{ segment?: string; day?: string }>();
  const { role } = useProfile();
  const wide = useWide();
  const segments = SEGMENTS.filter(({ needs }) => !needs || may(role, needs));
  const { value, Content } = segments.find((choice) => choice.value === segment) ?? TRANSPORTS;
  const mayBook = may(role, 'requestTransports') && value !== 'calendar';
  return (
    <Screen
      title="Planning"
      scroll={false}
      wide={value === 'week'}
      tools={mayBook && <BookButton day={value === 'week' && !wide ? day : undefined} />}
    >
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

const styles = StyleSheet.create({ book: { marginRight: space.sm } });
