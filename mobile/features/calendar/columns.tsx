import { APPOINTMENT_KIND_LABELS, overlappingLanes, type Appointment } from '@yardline/domain/appointment';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from '@/components/touchable';
import { color, layout, radius, size, space, text } from '@/constants/theme';
import { useTimeFormat } from '@/hooks/use-time-format';
import { hourSlot, hoursOn, onDay, USUAL_START, type Span } from './period';

const HOUR_HEIGHT = 56;
const WEEK_DAY_HEIGHT = 72;

interface ColumnProps {
  /** The employee or location. */
  name: string;
  appointments: Appointment[];
  onOpen: (appointment: Appointment) => void;
  /** Absent where the user cannot add anything. */
  onNew?: (slot: Span) => void;
}

interface BlockProps {
  appointment: Appointment;
  onOpen: ColumnProps['onOpen'];
  style?: StyleProp<ViewStyle>;
}

function Block({ appointment, onOpen, style }: BlockProps): ReactNode {
  const { title, kind, start, end } = appointment;
  const format = useTimeFormat();
  return (
    <Touchable
      aria-label={`${APPOINTMENT_KIND_LABELS[kind]}: ${title}, ${format.window(start, end)}`}
      onPress={() => onOpen(appointment)}
      style={[styles.block, { backgroundColor: kind === 'task' ? color.moving : color.accent }, style]}
    >
      <Text style={styles.title} numberOfLines={1}>
        {title}
      </Text>
      <Text style={styles.time} numberOfLines={1}>
        {format.clock(start)}–{format.clock(end)}
      </Text>
    </Touchable>
  );
}

interface SlotProps extends Pick<ColumnProps, 'name' | 'onNew'> {
  label: string;
  slot: () => Span;
  style: StyleProp<ViewStyle>;
}

function Slot({ name, label, slot, onNew, style }: SlotProps): ReactNode {
  const caption = <Text style={text.caption}>{label}</Text>;
  if (!onNew) return <View style={[styles.slot, style]}>{caption}</View>;
  return (
    <Touchable
      aria-label={`New appointment, ${name}, ${label}`}
      onPress={() => onNew(slot())}
      style={[styles.slot, style]}
    >
      {caption}
    </Touchable>
  );
}

export function DayColumn({
  day,
  hours,
  appointments,
  onOpen,
  ...column
}: ColumnProps & { day: string; hours: number[] }): ReactNode {
  const { zone } = useTimeFormat();
  const place = (appointment: Appointment, lane: number, lanes: number): ViewStyle => {
    const { from, to } = hoursOn(appointment, zone, day);
    return {
      position: 'absolute',
      top: (from - (hours[0] ?? 0)) * HOUR_HEIGHT,
      height: (to - from) * HOUR_HEIGHT,
      minHeight: HOUR_HEIGHT / 2,
      left: `${(100 * lane) / lanes}%`,
      width: `${100 / lanes}%`,
    };
  };
  return (
    <View>
      {hours.map((hour) => (
        <Slot
          key={hour}
          {...column}
          label={`${String(hour).padStart(2, '0')}:00`}
          slot={() => hourSlot(zone, day, hour)}
          style={{ height: HOUR_HEIGHT }}
        />
      ))}
      {overlappingLanes(appointments).flatMap((lanes) =>
        lanes.flatMap((lane, index) =>
          lane.map((appointment) => (
            <Block
              key={appointment.id}
              appointment={appointment}
              onOpen={onOpen}
              style={place(appointment, index, lanes.length)}
            />
          )),
        ),
      )}
    </View>
  );
}

/** One day of one column of the week. It is as tall as the fullest of its row. */
export function WeekCell({ day, appointments, onOpen, ...column }: ColumnProps & { day: string }): ReactNode {
  const format = useTimeFormat();
  return (
    <View style={styles.weekDay}>
      <Slot
        {...column}
        label={format.day(day)}
        slot={() => hourSlot(format.zone, day, USUAL_START)}
        style={StyleSheet.absoluteFill}
      />
      {overlappingLanes(onDay(appointments, format.zone, day)).map((lanes, group) => (
        <View key={group} style={styles.lanes}>
          {lanes.map((lane, index) => (
            <View key={index} style={layout.fill}>
              {lane.map((appointment) => (
                <Block key={appointment.id} appointment={appointment} onOpen={onOpen} />
              ))}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { paddingHorizontal: 6, paddingTop: 2, borderTopWidth: 1, borderColor: color.rule },
  weekDay: { flexGrow: 1, minHeight: WEEK_DAY_HEIGHT, paddingTop: space.gutter, paddingBottom: space.card },
  lanes: { flexDirection: 'row' },
  block: {
    minHeight: size.target,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: radius.small,
    borderWidth: 1,
    borderColor: color.page,
    overflow: 'hidden',
  },
  title: { flexShrink: 0, color: color.onFill, fontSize: 14, fontWeight: '700' },
  time: { flexShrink: 0, color: color.onFill, fontSize: 12 },
});
