import { plateOrVin, makeAndModel, type Vehicle } from '@yardline/domain/vehicle';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Button } from '@/components/button';
import type { Drag } from '@/components/drag/use-drag';
import { useDragGestures } from '@/components/drag/use-drag-gestures';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { Plate, VehicleStatusTag } from '@/components/vehicle-title';
import { hrefOf } from '@/constants/links';
import { color, layout, radius, size, space, text } from '@/constants/theme';
import { useOnline } from '@/store/hooks';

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
  drag: Drag<Vehicle>;
  isHeld: boolean;
  onChooseStage: (vehicle: Vehicle) => void;
}

export function StageCard({ vehicle, drag, isHeld, onChooseStage }: StageCardProps): ReactNode {
  const online = useOnline();
  const { byBody, byHandle, wasDragged } = useDragGestures(vehicle, drag, online);

  return (
    <View testID={`card-${plateOrVin(vehicle)}`} style={[styles.card, isHeld && layout.disabled]}>
      <View style={styles.top}>
        <GestureDetector gesture={byBody()} touchAction="manipulation">
          <View style={layout.fill} collapsable={false}>
            <Touchable onPress={() => wasDragged() || router.push(hrefOf('vehicle', vehicle.id))}>
              <CardFace vehicle={vehicle} />
            </Touchable>
          </View>
        </GestureDetector>
        <GestureDetector gesture={byHandle()}>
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
