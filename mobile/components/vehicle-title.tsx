import {
  plateOrVin,
  makeAndModel,
  VEHICLE_STATUS_LABELS,
  type VehicleIdentity,
  type VehicleStatus,
} from '@yardline/domain/vehicle';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { color, layout, space, text, type Tone } from '@/constants/theme';
import { Tag } from './tag';

const STATUS_TONES: Record<VehicleStatus, Tone> = {
  incoming: 'neutral',
  in_stock: 'success',
  in_work: 'warning',
  in_transport: 'moving',
  returned: 'accent',
  delivered: 'neutral',
};

export function VehicleStatusTag({ status }: { status: VehicleStatus }): ReactNode {
  return <Tag label={VEHICLE_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}

export function Plate({ vehicle }: { vehicle: Pick<VehicleIdentity, 'plate' | 'vin'> }): ReactNode {
  return (
    <View style={styles.plate}>
      <Text style={styles.letters} numberOfLines={1}>
        {plateOrVin(vehicle)}
      </Text>
    </View>
  );
}

interface VehicleTitleProps {
  vehicle: VehicleIdentity;
  /** Shown in place of the make and model. */
  title?: string;
  large?: boolean;
  /** Stands at the right, usually a tag. */
  children?: ReactNode;
}

export function VehicleTitle({ vehicle, title, large, children }: VehicleTitleProps): ReactNode {
  return (
    <View style={large ? layout.wrap : layout.row}>
      <Plate vehicle={vehicle} />
      <Text
        style={large ? [text.section, styles.wrapping] : [text.strong, layout.fill]}
        numberOfLines={large ? undefined : 1}
      >
        {title ?? makeAndModel(vehicle)}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    flexShrink: 1,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: 5,
    backgroundColor: color.text,
  },
  wrapping: { flexGrow: 1, maxWidth: '100%' },
  letters: { color: color.onFill, fontSize: 14, fontWeight: '800', letterSpacing: 1 },
});
