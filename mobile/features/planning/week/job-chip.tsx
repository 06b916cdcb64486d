import type { WeekJob } from '@yardline/domain/planning';
import { TRANSPORT_STATUS_LABELS } from '@yardline/domain/transport';
import { tripProgress } from '@yardline/domain/trip';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, Text, View, type GestureResponderEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { Drag } from '@/components/drag/use-drag';
import { useDragGestures } from '@/components/drag/use-drag-gestures';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { color, layout, size, space, toneColor } from '@/constants/theme';
import { FLAG_LOOKS, STATUS_TONES } from '@/features/transports/transport-parts';
import { joined } from '@/format/words';
import { useTimeFormat } from '@/hooks/use-time-format';
import { useOnline } from '@/store/hooks';
import { FlagIcons } from './flag-icons';
import { flagsInWords, nameOf, openWeekJob } from './week-jobs';

export const CHIP_HEIGHT = size.target;

/** "Kanaalweg 8, Utrecht" is "Utrecht" where there is room for one word. */
const shortPlace = ([first = '', ...others]: string[]): string =>
  (first.split(',').at(-1)?.trim() || first) + (others.length > 0 ? ` +${others.length}` : '');

export function ChipFace({ job }: { job: WeekJob }): ReactNode {
  const format = useTimeFormat();
  const { status, flags, vehicle, car_count, late_count } = job;
  const isUrgent = flags.some((flag) => FLAG_LOOKS[flag].tone === 'danger');
  const tone = status === 'delivered' && late_count > 0 ? 'warning' : STATUS_TONES[status];
  return (
    <View style={[styles.face, { borderLeftColor: toneColor[tone] }, isUrgent && styles.urgent]}>
      <View style={styles.line}>
        {!vehicle && <Icon name="layers" size={12} tint={color.accentBright} />}
        <Text style={[styles.name, layout.fill]} numberOfLines={1}>
          {vehicle ? nameOf(job) : job.number.replace(/^\D+/, '')}
          {!vehicle && <Text style={styles.count}>{` ×${car_count}`}</Text>}
        </Text>
        <Text style={styles.detail}>{format.clock(job.window_start)}</Text>
        <FlagIcons flags={flags.slice(0, 1)} />
        {flags.length === 0 && status === 'delivered' && (
          <Icon name={late_count > 0 ? 'time' : 'checkmark'} size={14} tint={toneColor[tone]} />
        )}
      </View>
      <View style={styles.line}>
        <Text style={[styles.detail, styles.from]} numberOfLines={1}>
          {shortPlace(job.from)}
        </Text>
        <Text style={[styles.detail, styles.to]} numberOfLines={1}>
          → {shortPlace(job.to)}
        </Text>
      </View>
    </View>
  );
}

interface JobChipProps {
  job: WeekJob;
  drag: Drag<WeekJob>;
  /** It is held, or its move is being saved. */
  isMoving: boolean;
  onChooseMove: (job: WeekJob) => void;
}

/** A job in a cell of the week. In a browser, a finger that starts up or down scrolls, so a long press moves it too. */
export function JobChip({ job, drag, isMoving, onChooseMove }: JobChipProps): ReactNode {
  const format = useTimeFormat();
  const mayMove = useOnline() && job.actions.includes('edit');
  const { byBody, wasDragged } = useDragGestures(job, drag, mayMove);
  const isHeld = useRef(false);
  function chooseMove(): void {
    isHeld.current = !wasDragged();
    if (isHeld.current) onChooseMove(job);
  }
  /** A browser would follow it with a click, which closes the sheet that has opened under the finger. */
  function lift(event: GestureResponderEvent): void {
    if (isHeld.current) event.preventDefault();
    isHeld.current = false;
  }
  const label = joined(
    nameOf(job),
    job.vehicle ? job.number : tripProgress(job),
    TRANSPORT_STATUS_LABELS[job.status],
    job.late_count > 0 && 'Arrived late',
    flagsInWords(job.flags),
    format.window(job.window_start, job.window_end),
    `${job.from.join(', ')} to ${job.to.join(', ')}`,
  );
  return (
    <GestureDetector gesture={byBody(true)} touchAction="pan-y">
      <View testID={job.number} collapsable={false} style={isMoving && layout.disabled}>
        <Touchable
          aria-label={label}
          onPress={() => wasDragged() || openWeekJob(job)}
          delayLongPress={700}
          onLongPress={mayMove ? chooseMove : undefined}
          onTouchEnd={lift}
        >
          <ChipFace job={job} />
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  face: {
    minHeight: CHIP_HEIGHT,
    justifyContent: 'center',
    gap: 2,
    paddingLeft: 6,
    paddingRight: space.xs,
    borderRadius: 6,
    borderLeftWidth: 3,
    backgroundColor: color.raised,
  },
  urgent: { backgroundColor: color.dangerGround },
  line: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  name: { color: color.text, fontSize: 13, fontWeight: '700' },
  count: { color: color.accentBright },
  detail: { color: color.mutedBright, fontSize: 11 },
  from: { flexShrink: 1 },
  to: { flexShrink: 0, maxWidth: '62%' },
});
