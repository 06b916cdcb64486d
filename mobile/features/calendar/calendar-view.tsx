import { mayPlanFor, type Appointment } from '@yardline/domain/appointment';
import { dayBounds, dayIn, mondayOf, sevenDaysFrom } from '@yardline/domain/time';
import { useCallback, useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FloatingAddButton } from '@/components/button';
import { Loaded } from '@/components/loaded';
import { Pill, PillRow } from '@/components/pill';
import { layout, space } from '@/constants/theme';
import { useColleagues, useLocations } from '@/features/directory/api';
import { useTimeFormat } from '@/hooks/use-time-format';
import { useOnline, useProfile } from '@/store/hooks';
import { serverNow } from '@/store/store';
import { useAppointmentsQuery } from './api';
import { AppointmentSheet, type OpenAppointment } from './appointment-sheet';
import { DayColumn, WeekCell } from './columns';
import { Grid } from './grid';
import { hourSlot, lanesOn, onDay, shownHours, USUAL_START, type Span } from './period';
import { PeriodStepper } from './period-stepper';
import { useLinkedAppointment } from './use-linked-appointment';

type Grouping = 'user_id' | 'location_id';

interface Group {
  id: string | null;
  name: string;
}

/** The columns. An employee sees their own, and any other that has an appointment. */
function useGroups(grouping: Grouping, appointments: Appointment[]): Group[] {
  const profile = useProfile();
  const [people, locations] = [useColleagues(), useLocations()];
  const own = grouping === 'user_id' ? [profile.id] : profile.location_ids;
  const isBusy = (id: string): boolean => appointments.some((appointment) => appointment[grouping] === id);
  const groups = (grouping === 'user_id' ? people : locations)
    .filter(({ id }) => profile.role !== 'employee' || own.includes(id) || isBusy(id))
    .sort((a, b) => Number(isBusy(b.id)) - Number(isBusy(a.id)));
  return [...groups, { id: null, name: grouping === 'user_id' ? 'Nobody yet' : 'No location' }];
}

export function CalendarView(): ReactNode {
  const profile = useProfile();
  const online = useOnline();
  const { zone } = useTimeFormat();
  const today = dayIn(zone, serverNow());
  const [day, setDay] = useState(today);
  const [isWeek, setIsWeek] = useState(false);
  const [grouping, setGrouping] = useState<Grouping>('user_id');
  const [open, setOpen] = useState<OpenAppointment>();
  const [wanted, setWanted] = useState<Appointment>();

  const bringIntoView = useCallback(
    (appointment: Appointment) => {
      setDay(dayIn(zone, appointment.start));
      setWanted(appointment);
    },
    [zone],
  );
  useLinkedAppointment(
    useCallback(
      (appointment) => {
        bringIntoView(appointment);
        setOpen(appointment);
      },
      [bringIntoView],
    ),
  );

  // The day view loads the whole week too, so that the next day shows at once.
  const week = sevenDaysFrom(mondayOf(day));
  const [monday = day, sunday = day] = [week[0], week.at(-1)];
  const query = useAppointmentsQuery({
    from: dayBounds(zone, monday).start,
    to: dayBounds(zone, sunday).end,
  });
  const shown = isWeek ? (query.currentData ?? []) : onDay(query.currentData ?? [], zone, day);
  const groups = useGroups(grouping, shown);
  const hours = shownHours(isWeek ? [] : shown, zone, day);

  const blank = {
    title: '',
    kind: 'appointment' as const,
    user_id: profile.role === 'employee' ? profile.id : null,
    location_id: null,
    vehicle_id: null,
    vehicle: null,
  };

  function columnProps({ id, name }: Group): Omit<ComponentProps<typeof WeekCell>, 'day'> {
    const newAppointment = { ...blank, [grouping]: id };
    // Appointments of a user or location that has no column show in the last column.
    const groupOf = (appointment: Appointment): string | null =>
      groups.find((group) => group.id === appointment[grouping])?.id ?? null;
    return {
      name,
      appointments: shown.filter((appointment) => groupOf(appointment) === id),
      wanted,
      onOpen: setOpen,
      onNew:
        online && mayPlanFor(profile, newAppointment.user_id)
          ? (slot: Span) => setOpen({ ...newAppointment, ...slot })
          : undefined,
    };
  }

  function lanesIn(group: Group): number {
    const { appointments } = columnProps(group);
    const overlaps = (isWeek ? week : [day]).flatMap((each) => lanesOn(appointments, zone, each));
    return Math.max(1, ...overlaps.map((lanes) => lanes.length));
  }

  const rows = isWeek
    ? week.map((weekDay) => ({
        key: weekDay,
        cell: (group: Group) => <WeekCell {...columnProps(group)} day={weekDay} />,
      }))
    : [{ key: day, cell: (group: Group) => <DayColumn {...columnProps(group)} day={day} hours={hours} /> }];

  return (
    <View style={layout.fill}>
      <View style={styles.controls}>
        <PillRow>
          <Pill label="Day" selected={!isWeek} onPress={() => setIsWeek(false)} />
          <Pill label="Week" selected={isWeek} onPress={() => setIsWeek(true)} />
          <Pill label="Employee" selected={grouping === 'user_id'} onPress={() => setGrouping('user_id')} />
          <Pill
            label="Location"
            selected={grouping === 'location_id'}
            onPress={() => setGrouping('location_id')}
          />
        </PillRow>
        <PeriodStepper unit={isWeek ? 'week' : 'day'} day={day} onChange={setDay} />
      </View>
      <Loaded query={query}>{() => <Grid columns={groups} lanesIn={lanesIn} rows={rows} />}</Loaded>
      <FloatingAddButton
        label="New appointment"
        onPress={() => setOpen({ ...blank, ...hourSlot(zone, day, USUAL_START) })}
      />
      {open && (
        <AppointmentSheet appointment={open} onSaved={bringIntoView} onClose={() => setOpen(undefined)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.gutter, paddingTop: space.md },
});
