import { plateOrVin } from '@yardline/domain/vehicle';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Button } from '@/components/button';
import { VehicleTitle } from '@/components/vehicle-title';
import { color, layout, space, text } from '@/constants/theme';
import { outbox } from '@/features/outbox/outbox';
import type { DraftPhotos } from '@/features/outbox/use-draft';
import { CameraSheet } from '@/features/photos/camera-sheet';
import { RoundButton } from '@/features/photos/full-screen';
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
  const name = plateOrVin(car.job.vehicle);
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
              <VehicleTitle vehicle={car.job.vehicle} />
              <Text style={[text.muted, styles.vin]}>{car.job.vehicle.vin}</Text>
              {car.transport && <CarMarks {...car.transport} />}
            </View>
            {previous && (
              <RoundButton
                icon="arrow-undo"
                label="Previous car"
                onPress={() => onceStored(() => onCar(previous))}
              />
            )}
          </View>
          <View style={layout.row}>
            <Button
              grow
              variant="outlined"
              label="Mark damage"
              accessibilityLabel={`Mark damage on ${name}`}
              onPress={() => onceStored(onDamage)}
            />
            {onLeaveBehind && (
              <Button
                grow
                danger
                variant="outlined"
                label="Leave behind"
                accessibilityLabel={`Leave ${name} behind`}
                onPress={() => onceStored(onLeaveBehind)}
              />
            )}
          </View>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.md },
  car: { gap: space.xs },
  vin: { color: color.mutedBright },
});
