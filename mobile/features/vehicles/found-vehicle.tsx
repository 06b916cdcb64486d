import type { Vehicle, VehicleIdentity } from '@yardline/domain/vehicle';
import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { Card } from '@/components/card';
import { VehicleStatusTag, VehicleTitle } from '@/components/vehicle-title';
import { text } from '@/constants/theme';

interface FoundVehicleProps {
  vehicle: VehicleIdentity & Pick<Vehicle, 'status'>;
  onPress: () => void;
}

export function FoundVehicle({ vehicle, onPress }: FoundVehicleProps): ReactNode {
  return (
    <Card onPress={onPress}>
      <VehicleTitle vehicle={vehicle}>
        <VehicleStatusTag status={vehicle.status} />
      </VehicleTitle>
      <Text style={text.muted}>{vehicle.vin}</Text>
    </Card>
  );
}
