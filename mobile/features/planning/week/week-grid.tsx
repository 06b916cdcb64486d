import type { Week, WeekJob } from '@yardline/domain/planning';
import { inLaneOrder, laneOf, mayMoveTo, NOBODY, type Lane, type WeekMove } from '@yardline/domain/week-plan';
import { useRef, useState, type ReactNode } from 'react';
import { Animated, ScrollView, StyleSheet, Text, View, type LayoutChangeEvent } from 'react-native';
import { Button } from '@/components/button';
import { useDrag, type DragPlace } from '@/components/drag/use-drag';
import { color, layout, radius, size, space, text } from '@/constants/theme';
import { showOnBoard } from '@/features/transports/board/board-view';
import { plural } from '@/format/numbers';
import { useMay, useOnline } from '@/store/hooks';
import { DayHeader } from './day-total';
import { CHIP_HEIGHT, ChipFace, JobChip } from './job-chip';
import { useDrop } from './use-drop';
import { useLanes } from './use-lanes';
import { CELL_FOOTER_HEIGHT, WeekCell } from './week-cell';
import { bookOn, carsIn, dayAs } from './week-jobs';

const NAME_WIDTH = 124;
const DAYS = 7;
const FEWEST_CHIPS = 2;
/** So many carriers have a lane even in a week without a job for them. */
const USUAL_CARRIERS = 3;

interface WeekGridProps {
  week: Week;
  today: string;
  onChooseMove: (job: WeekJob) => void;
}

/** Days against carriers and own drivers, for a desk. */
export function WeekGrid({ week, today, onChooseMove }: WeekGridProps): ReactNode {
  const [online, isPlanner] = [useOnline(), useMay('planTransports')];
  const [showsEveryone, setShowsEveryone] = useState(false);
  const [unfoldedKeys, setUnfoldedKeys] = useState<string[]>([]);
  const [height, setHeight] = useState(0);
  const { drop, pending } = useDrop(today);
  const offered = useLanes(showsEveryone).filter(
    (lane, index) => showsEveryone || (lane.carrier_org_id && index < USUAL_CARRIERS),
  );

  // A dropped job shows in its new cell at once, and goes back if the move is refused.
  const placed = week.jobs.map(
    (job): WeekMove =>
      pending.find((move) => move.job.id === job.id && move.job.version === job.version) ?? {
        job,
        day: job.day,
        lane: laneOf(job),
      },
  );
  const lanes = inLaneOrder([NOBODY, ...(isPlanner ? offered : []), ...week.jobs.map(laneOf)]);
  const jobsAt = (day?: string, lane?: Lane): WeekJob[] =>
    placed
      .filter((at) => (!day || at.day === day) && (!lane || at.lane.key === lane.key))
      .map(({ job }) => job);
  const busyLanes = lanes.filter((lane) => jobsAt(undefined, lane).length > 0).length;
  const laneHeight = (height - size.target * (2 + lanes.length - busyLanes)) / Math.max(1, busyLanes);
  const room = Math.max(FEWEST_CHIPS, Math.floor((laneHeight - CELL_FOOTER_HEIGHT) / (CHIP_HEIGHT + 2)));

  // A browser reports a row's new size, and not its new place, so places are added up from the sizes.
  const sizes = useRef(new Map<string, { width: number; height: number }>());
  const noteSize = (key: string) => (event: LayoutChangeEvent) =>
    void sizes.current.set(key, event.nativeEvent.layout);

  function targetAt({ x, y, scrolled, height: frameHeight }: DragPlace): number | undefined {
    const header = sizes.current.get('header');
    if (!header || y < header.height || y > frameHeight) return undefined;
    const column = Math.floor(((x - NAME_WIDTH) / (header.width - NAME_WIDTH)) * DAYS);
    let bottom = header.height;
    const row = lanes.findIndex(({ key }) => y + scrolled < (bottom += sizes.current.get(key)?.height ?? 0));
    return row >= 0 && column >= 0 && column < DAYS ? row * DAYS + column : undefined;
  }

  const { drag, held, position, frameRef, scrollRef, onScroll, measure } = useDrag<WeekJob>({
    axis: 'y',
    targetAt,
    onDrop(job, target) {
      const [lane, day] = [lanes[Math.floor(target / DAYS)], week.days[target % DAYS]];
      if (lane && day) void drop({ job, day, lane });
    },
  });

  const chip = (job: WeekJob): ReactNode => (
    <JobChip
      key={job.id}
      job={job}
      drag={drag}
      isMoving={held?.item.id === job.id || pending.some((move) => move.job === job)}
      onChooseMove={onChooseMove}
    />
  );

  function laneRow(lane: Lane, row: number): ReactNode {
    const isUnfolded = unfoldedKeys.includes(lane.key);
    const cars = carsIn(jobsAt(undefined, lane));
    const isClosed = held && !mayMoveTo(held.item, lane);
    return (
      <View key={lane.key} onLayout={noteSize(lane.key)} style={[styles.lane, isClosed && layout.disabled]}>
        <View style={styles.name}>
          <Text
            style={[styles.nameText, lane.key === NOBODY.key && cars > 0 && styles.waiting]}
            numberOfLines={3}
          >
            {lane.name}
          </Text>
          {cars > 0 && <Text style={text.caption}>{plural(cars, 'car')}</Text>}
        </View>
        {week.days.map((day, column) => (
          <View
            key={day}
            testID={`cell-${lane.name}-${day}`}
            style={[
              styles.cell,
              day < today && styles.past,
              !isClosed && held?.target === row * DAYS + column && styles.target,
            ]}
          >
            <WeekCell
              name={`${lane.name}, ${dayAs(day, 'ccc d MMM')}`}
              jobs={jobsAt(day, lane)}
              onFold={() =>
                setUnfoldedKeys(
                  isUnfolded ? unfoldedKeys.filter((key) => key !== lane.key) : [...unfoldedKeys, lane.key],
                )
              }
              onBook={online && day >= today ? () => bookOn(day, isPlanner ? lane : undefined) : undefined}
              {...{ room, isUnfolded, chip }}
            />
          </View>
        ))}
      </View>
    );
  }

  return (
    <View
      ref={frameRef}
      onLayout={({ nativeEvent }) => {
        setHeight(nativeEvent.layout.height);
        measure();
      }}
      style={styles.frame}
    >
      <ScrollView
        ref={scrollRef}
        testID="week-grid"
        tabIndex={0}
        stickyHeaderIndices={[0]}
        onScroll={onScroll}
        scrollEventThrottle={16}
      >
        <View>
          <View onLayout={noteSize('header')} style={styles.header}>
            {week.days.map((day) => (
              <DayHeader
                key={day}
                day={day}
                isToday={day === today}
                jobs={jobsAt(day)}
                onPress={() => showOnBoard({ from: day, to: day })}
              />
            ))}
          </View>
        </View>
        {lanes.map(laneRow)}
        {isPlanner && (
          <Button
            variant="plain"
            size="small"
            label={showsEveryone ? 'Show fewer carriers and drivers' : 'Show all carriers and own drivers'}
            onPress={() => setShowsEveryone(!showsEveryone)}
            style={styles.everyone}
          />
        )}
      </ScrollView>
      {held && (
        <Animated.View aria-hidden style={[styles.dragged, { transform: position.getTranslateTransform() }]}>
          <ChipFace job={held.item} />
        </Animated.View>
      )}
    </View>
  );
}

const DRAGGED_WIDTH = 156;

const styles = StyleSheet.create({
  frame: { flex: 1, marginHorizontal: space.gutter, overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    paddingLeft: NAME_WIDTH,
    borderBottomWidth: 1,
    borderColor: color.rule,
    backgroundColor: color.page,
  },
  lane: { flexDirection: 'row', borderBottomWidth: 1, borderColor: color.rule },
  name: {
    width: NAME_WIDTH,
    minHeight: size.target,
    paddingTop: space.md,
    paddingBottom: space.xs,
    paddingRight: space.sm,
  },
  nameText: { color: color.text, fontSize: 14, fontWeight: '600' },
  waiting: { color: color.warning },
  cell: { ...layout.fill, borderLeftWidth: 1, borderColor: color.rule, backgroundColor: color.card },
  past: { backgroundColor: color.page },
  target: { backgroundColor: color.accentHalo },
  everyone: { alignSelf: 'flex-start', marginLeft: -space.md },
  dragged: {
    position: 'absolute',
    left: -DRAGGED_WIDTH / 2,
    top: -CHIP_HEIGHT / 2,
    width: DRAGGED_WIDTH,
    borderRadius: radius.small,
    borderWidth: 2,
    borderColor: color.accent,
    pointerEvents: 'none',
  },
});
