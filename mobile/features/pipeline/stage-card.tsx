import { plateOrVin, makeAndModel, type Vehicle } from '@yardline/domain/vehicle';
import { router } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';
import { Gesture, GestureDetector, PointerType, type PanGesture } from 'react-native-gesture-handler';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { Plate, VehicleStatusTag } from '@/components/vehicle-title';
import { hrefOf } from '@/constants/links';
import { color, layout, radius, size, space, text } from '@/constants/theme';
import { useOnline } from '@/store/hooks';
import type { CardDrag } from './use-card-drag';

const LONG_PRESS_MS = 300;
const IN_BROWSER = Platform.OS === 'web';

export function CardFace({ vehicle }: { vehicle: Vehicle }): ReactNode {
  return (
    <View style={styles.face}>
      <Plate vehicle={vehicle} />
      <Text style={text.strong} numberOfLines={1}>
        {makeAndModel(vehicle) || vehicle.vin}
      </Text>
    </View>
  );
}

interface StageCardProps {
  vehicle: Vehicle;
  drag: CardDrag;
  isHeld: boolean;
  onChooseStage: (vehicle: Vehicle) => void;
}

export function StageCard({ vehicle, drag, isHeld, onChooseStage }: StageCardProps): ReactNode {
  const online = useOnline();
  const dragged = useRef(false);

  function pan(accepts: (pointer: PointerType) => boolean): PanGesture {
    return Gesture.Pan()
      .runOnJS(true)
      .enabled(online)
      .onBegin(() => (dragged.current = false))
      .onStart((event) => {
        dragged.current = accepts(event.pointerType);
        if (dragged.current) drag.start(vehicle, event);
      })
      .onUpdate((event) => dragged.current && drag.move(event))
      .onEnd((_, dropped) => dragged.current && drag.end(dropped));
  }

  // In a browser a finger on the card's body has to scroll the board, so there only a mouse drags by it.
  const byBody = IN_BROWSER
    ? pan((pointer) => pointer === PointerType.MOUSE)
    : pan(() => true).activateAfterLongPress(LONG_PRESS_MS);

  return (
    <View testID={`card-${plateOrVin(vehicle)}`} style={[styles.card, isHeld && layout.disabled]}>
      <View style={styles.top}>
        <GestureDetector gesture={byBody} touchAction="manipulation">
          <View style={layout.fill} collapsable={false}>
            <Touchable onPress={() => dragged.current || router.push(hrefOf('vehicle', vehicle.id))}>
              <CardFace vehicle={vehicle} />
            </Touchable>
          </View>
        </GestureDetector>
        <GestureDetector gesture={pan(() => true).minDistance(2)}>
          <View testID="drag-handle" aria-hidden collapsable={false} style={styles.handle}>
            <Icon name="reorder-three" size={24} tint={online ? color.mutedBright : color.rule} />
          </View>
        </GestureDetector>
      </View>
      <View style={styles.footer}>
        <VehicleStatusTag status={vehicle.status} />
        <Button
          variant="plain"
          size="small"
          label="Move to…"
          accessibilityLabel={`Move ${plateOrVin(vehicle)} to…`}
          needsConnection
          onPress={() => onChooseStage(vehicle)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, backgroundColor: color.card, overflow: 'hidden' },
  top: { flexDirection: 'row' },
  face: { alignItems: 'flex-start', gap: 6, padding: space.md },
  handle: { width: size.target, alignItems: 'center', justifyContent: 'center' },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: space.md,
    borderTopWidth: 1,
    borderColor: color.rule,
    backgroundColor: color.cardFooter,
  },
});
