import type { Stage } from '@yardline/domain/stage';
import { plateOrVin, type Vehicle } from '@yardline/domain/vehicle';
import { useState, type ReactNode } from 'react';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { useDrag } from '@/components/drag/use-drag';
import { Loaded } from '@/components/loaded';
import { ListRow, Rows } from '@/components/rows';
import { Screen } from '@/components/screen';
import { Sheet } from '@/components/sheet';
import { color, layout, radius, space } from '@/constants/theme';
import { failureOf } from '@/store/failure';
import { toast } from '@/store/toast';
import { useMoveVehicleMutation, useStagesQuery } from './api';
import { CardFace, StageCard } from './stage-card';
import { COLUMN_WIDTH, StageColumn } from './stage-column';

const BOARD_INSET = space.md;

function Board({ stages }: { stages: Stage[] }): ReactNode {
  const [moveVehicle] = useMoveVehicleMutation();
  const [choosingFor, setChoosingFor] = useState<Vehicle>();
  const [arrivals, setArrivals] = useState<Record<string, string>>({});
  const { drag, held, position, frameRef, scrollRef, onScroll, measure, reveal } = useDrag<Vehicle>({
    axis: 'x',
    targetAt: ({ x, scrolled }) =>
      Math.max(0, Math.min(stages.length - 1, Math.floor((x + scrolled - BOARD_INSET) / COLUMN_WIDTH))),
    onDrop: (vehicle, column) => void move(vehicle, stages[column]),
  });

  async function move(vehicle: Vehicle, stage: Stage | undefined): Promise<void> {
    setChoosingFor(undefined);
    if (!stage || stage.id === vehicle.stage_id) return;
    const { error } = await moveVehicle({ vehicle, stageId: stage.id });
    if (error) return toast.error(`${plateOrVin(vehicle)} was not moved. ${failureOf(error).message}`);
    toast.success(`${plateOrVin(vehicle)} moved to ${stage.name}`);
    setArrivals((before) => ({ ...before, [stage.id]: `${vehicle.id} ${vehicle.version}` }));
    const left = stages.indexOf(stage) * COLUMN_WIDTH;
    reveal(left, left + COLUMN_WIDTH + 2 * BOARD_INSET);
  }

  return (
    <View ref={frameRef} onLayout={measure} style={styles.frame}>
      <ScrollView
        ref={scrollRef}
        horizontal
        tabIndex={0}
        onScroll={onScroll}
        scrollEventThrottle={16}
        style={layout.fill}
        contentContainerStyle={styles.columns}
      >
        {stages.map((stage, index) => (
          <StageColumn
            key={stage.id}
            stage={stage}
            isTarget={held?.target === index}
            arrival={arrivals[stage.id]}
            renderCard={(vehicle) => (
              <StageCard
                vehicle={vehicle}
                drag={drag}
                isHeld={held?.item.id === vehicle.id}
                onChooseStage={setChoosingFor}
              />
            )}
          />
        ))}
      </ScrollView>
      {held && (
        <Animated.View aria-hidden style={[styles.dragged, { transform: position.getTranslateTransform() }]}>
          <CardFace vehicle={held.item} />
        </Animated.View>
      )}
      {choosingFor && (
        <Sheet title={`Move ${plateOrVin(choosingFor)} to`} onClose={() => setChoosingFor(undefined)}>
          <Rows>
            {stages
              .filter(({ id }) => id !== choosingFor.stage_id)
              .map((stage) => (
                <ListRow key={stage.id} title={stage.name} onPress={() => move(choosingFor, stage)} />
              ))}
          </Rows>
        </Sheet>
      )}
    </View>
  );
}

export function PipelineScreen(): ReactNode {
  const stages = useStagesQuery();
  return (
    <Screen title="Pipeline" scroll={false} wide>
      <Loaded query={stages}>{(loaded) => <Board stages={loaded} />}</Loaded>
    </Screen>
  );
}

const DRAGGED_WIDTH = COLUMN_WIDTH - 2 * space.xl;

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  columns: { paddingHorizontal: BOARD_INSET, paddingTop: space.xs },
  dragged: {
    position: 'absolute',
    left: -DRAGGED_WIDTH / 2,
    top: -2 * space.xl,
    width: DRAGGED_WIDTH,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: color.accent,
    backgroundColor: color.raised,
    pointerEvents: 'none',
  },
});
