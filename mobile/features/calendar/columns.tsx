import { APPOINTMENT_KIND_LABELS, type Appointment } from '@yardline/domain/appointment';
import { dayIn } from '@yardline/domain/time';
import { plateOrVin } from '@yardline/domain/vehicle';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, Text, View, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from '@/components/touchable';
import { Plate } from '@/components/vehicle-title';
import { color, layout, radius, size, space, text } from '@/constants/theme';
import { useTimeFormat } from '@/hooks/use-time-format';
import { useReveal } from './grid';
import {
  hourSlot,
  hoursOn,
  lanesOn,
  SHORTEST_DRAWN_MINUTES,
  timesOn,
  USUAL_START,
  type Span,
} from './period';

const HOUR_HEIGHT = 64;
const WEEK_DAY_HEIGHT = 72;

interface ColumnProps {
  /** The employee or location. */
  name: string;
  appointments: Appointment[];
  /** The appointment to bring into view. */
  wanted?: Appointment;
  onOpen: (appointment: Appointment) => void;
  /** Absent where the user cannot add anything. */
  onNew?: (slot: Span) => void;
}

interface BlockProps extends Pick<ColumnProps, 'onOpen' | 'wanted'> {
  appointment: Appointment;
  day: string;
  style?: StyleProp<ViewStyle>;
}

const hasSamePlace = (one: Appointment, other: Appointment): boolean =>
  (['start', 'user_id', 'location_id'] as const).every((field) => one[field] === other[field]);

function Block({ appointment, day, wanted, onOpen, style }: BlockProps): ReactNode {
  const { id, title, kind, start, end, vehicle } = appointment;
  const format = useTimeFormat();
  const view = useRef<View>(null);
  const reveal = useReveal();
  // Not before the list has it as it was saved, and only on the first of its days.
  const toReveal =
    wanted?.id === id && hasSamePlace(wanted, appointment) && dayIn(format.zone, start) === day && wanted;
  useEffect(() => {
    if (toReveal && view.current) reveal(view.current);
  }, [toReveal, reveal]);
  const facts = [title, vehicle && plateOrVin(vehicle), format.window(start, end)].filter(Boolean);
  return (
    <View ref={view} collapsable={false} style={style}>
      <Touchable
        aria-label={`${APPOINTMENT_KIND_LABELS[kind]}: ${facts.join(', ')}`}
        onPress={() => onOpen(appointment)}
        style={[styles.block, { backgroundColor: kind === 'task' ? color.moving : color.accent }]}
      >
        <Text style={styles.title} numberOfLines={1}>
          {title}
        </Text>
        <View style={styles.facts}>
          <Text style={styles.time} numberOfLines={1}>
            {timesOn(appointment, day, format)}
          </Text>
          {vehicle && <Plate vehicle={vehicle} />}
        </View>
      </Touchable>
    </View>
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
  wanted,
  onOpen,
  ...column
}: ColumnProps & { day: string; hours: number[] }): ReactNode {
  const { zone } = useTimeFormat();
  const place = (appointment: Appointment, lane: number, lanes: number): ViewStyle => {
    const { from, to } = hoursOn(appointment, zone, day);
    return {
      position: 'absolute',
      top: (from - (hours[0] ?? 0)) * HOUR_HEIGHT,
      height: Math.max(to - from, SHORTEST_DRAWN_MINUTES / 60) * HOUR_HEIGHT,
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
      {lanesOn(appointments, zone, day).flatMap((lanes) =>
        lanes.flatMap((lane, index) =>
          lane.map((appointment) => (
            <Block
              key={appointment.id}
              {...{ appointment, day, wanted }}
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
export function WeekCell({
  day,
  appointments,
  wanted,
  onOpen,
  ...column
}: ColumnProps & { day: string }): ReactNode {
  const format = useTimeFormat();
  return (
    <View style={styles.weekDay}>
      <Slot
        {...column}
        label={format.day(day)}
        slot={() => hourSlot(format.zone, day, USUAL_START)}
        style={StyleSheet.absoluteFill}
      />
      {lanesOn(appointments, format.zone, day).map((lanes, group) => (
        <View key={group} style={styles.lanes}>
          {lanes.map((lane, index) => (
            <View key={index} style={layout.fill}>
              {lane.map((appointment) => (
                <Block key={appointment.id} {...{ appointment, day, wanted }} onOpen={onOpen} />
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
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.target,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: radius.small,
    borderWidth: 1,
    borderColor: color.page,
    overflow: 'hidden',
  },
  facts: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.xs },
  title: { flexShrink: 0, color: color.onFill, fontSize: 14, fontWeight: '700' },
  time: { flexShrink: 0, color: color.onFill, fontSize: 12 },
});
