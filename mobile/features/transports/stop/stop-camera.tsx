import { makeAndModel, plateOrVin } from '@yardline/domain/vehicle';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Icon, type IconName } from '@/components/icon';
import { Notice } from '@/components/notice';
import { Touchable } from '@/components/touchable';
import { Plate } from '@/components/vehicle-title';
import { color, layout, radius, size, space, text } from '@/constants/theme';
import { outbox } from '@/features/outbox/outbox';
import type { DraftPhotos } from '@/features/outbox/use-draft';
import { CameraSheet } from '@/features/photos/camera-sheet';
import { toast } from '@/store/toast';
import { CarMarks } from '../car-marks';
import type { StopCar } from './stop-cars';

export function photosOf({ subject, filled }: StopCar): DraftPhotos {
  return {
    photos: filled.photos,
    addPhoto: async (uri, tag) => outbox.draft(subject).addPhoto(uri, tag),
    removePhoto: (id) => outbox.draft(subject).removePhoto(id).catch(toast.error),
  };
}

interface ToolProps {
  icon: IconName;
  label: string;
  /** For a screen reader. */
  name: string;
  onPress: () => unknown;
}

/** Narrow, so that the picture keeps its height. */
function Tool({ icon, label, name, onPress }: ToolProps): ReactNode {
  return (
    <Touchable aria-label={name} onPress={onPress} style={styles.tool}>
      <Icon name={icon} size={22} tint={color.accent} />
      <Text style={styles.toolLabel} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

interface StopCameraProps {
  cars: StopCar[];
  car: StopCar;
  onCar: (car: StopCar) => void;
  onDamage: () => void;
  onLeaveBehind?: () => void;
  onClose: () => void;
}

/** One camera for all the cars of a stop. Each photo goes to the draft of the car that is named above it. */
export function StopCamera({
  cars,
  car,
  onCar,
  onDamage,
  onLeaveBehind,
  onClose,
}: StopCameraProps): ReactNode {
  const index = cars.findIndex(({ id }) => id === car.id);
  const [previous, next] = [cars[index - 1], cars[index + 1]];
  const { vehicle } = car.job;
  const name = plateOrVin(vehicle);
  return (
    <CameraSheet
      walkRound
      draft={photosOf(car)}
      title={index < 0 ? name : `Car ${index + 1} of ${cars.length}`}
      onClose={onClose}
      next={next && { label: 'Next car', onPress: () => onCar(next) }}
      header={(onceStored) => (
        <View style={[layout.formWidth, styles.header]}>
          <View style={layout.row}>
            <View style={[layout.fill, styles.car]}>
              <Plate vehicle={vehicle} />
              <Text style={text.label} numberOfLines={1}>
                {makeAndModel(vehicle)}
              </Text>
            </View>
            {previous && (
              <Tool
                icon="arrow-undo"
                label="Previous"
                name="Previous car"
                onPress={() => onceStored(() => onCar(previous))}
              />
            )}
            <Tool
              icon="warning"
              label="Damage"
              name={`Mark damage on ${name}`}
              onPress={() => onceStored(onDamage)}
            />
            {onLeaveBehind && (
              <Tool
                icon="remove-circle"
                label="Leave car"
                name={`Leave ${name} behind`}
                onPress={() => onceStored(onLeaveBehind)}
              />
            )}
          </View>
          {car.transport ? <CarMarks {...car.transport} /> : <Notice message="It no longer waits here" />}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.sm },
  car: { gap: space.xs, alignItems: 'flex-start' },
  tool: {
    minWidth: 62,
    minHeight: size.glove,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.card,
    backgroundColor: color.card,
  },
  toolLabel: { ...text.caption, color: color.text },
});
