import { plateOrVin } from '@yardline/domain/vehicle';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Button } from '@/components/button';
import { Icon, TickBox } from '@/components/icon';
import { Notice } from '@/components/notice';
import { Touchable } from '@/components/touchable';
import { VehicleTitle } from '@/components/vehicle-title';
import { color, layout, size, space, text } from '@/constants/theme';
import { CarFindings } from '@/features/handover/round/car-findings';
import { isFinished } from '@/features/handover/round/round-signing';
import { CarMarks } from '../car-marks';
import type { StopCar } from './stop-cars';

const GONE = 'It no longer waits here for you. Keep it ticked only if it was handed over.';

interface StopCarRowProps {
  car: StopCar;
  onTick: (isTicked: boolean) => void;
  onOpen: () => void;
  onCamera: () => void;
  /** Absent for a car that the user cannot take off the trip. */
  onLeaveBehind?: () => void;
}

export function StopCarRow({ car, onTick, onOpen, onCamera, onLeaveBehind }: StopCarRowProps): ReactNode {
  const { job, transport, filled, isTicked } = car;
  const name = plateOrVin(job.vehicle);
  return (
    <View testID={`stop-${job.number}`} style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isTicked}
        aria-label={name}
        onPress={() => onTick(!isTicked)}
        style={styles.side}
      >
        <TickBox checked={isTicked} />
      </Touchable>
      <View style={layout.fill}>
        <Touchable accessibilityHint="Opens its photos and condition" onPress={onOpen} style={styles.body}>
          <VehicleTitle vehicle={job.vehicle} />
          <Text style={text.caption}>{job.vehicle.vin}</Text>
          {transport ? (
            <CarMarks {...transport} />
          ) : (
            <Notice message={isTicked ? GONE : 'It no longer waits here'} />
          )}
          {!isTicked && <Text style={text.muted}>Not included</Text>}
          {isTicked &&
            (isFinished(filled) ? (
              <CarFindings filled={filled} />
            ) : (
              <Notice tone="danger" message="Its check is not finished" />
            ))}
        </Touchable>
        {!isTicked && onLeaveBehind && (
          <Button
            danger
            variant="outlined"
            label="Leave behind"
            accessibilityLabel={`Leave ${name} behind`}
            onPress={onLeaveBehind}
            style={styles.leave}
          />
        )}
      </View>
      {isTicked && (
        <Touchable aria-label={`Take photos of ${name}`} onPress={onCamera} style={styles.side}>
          <Icon name="camera" size={26} tint={color.accent} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -space.md },
  side: { width: size.glove, minHeight: size.glove, alignItems: 'center', justifyContent: 'center' },
  body: { gap: space.xs, paddingVertical: space.md },
  leave: { marginBottom: space.md, marginRight: space.md },
});
