import { makeAndModel, type Vehicle } from '@yardline/domain/vehicle';
import type { YardVehicle } from '@yardline/domain/yard';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Photo } from '@/components/photo';
import { Tag } from '@/components/tag';
import { Touchable } from '@/components/touchable';
import { Plate, VehicleStatusTag } from '@/components/vehicle-title';
import { hrefOf } from '@/constants/links';
import { color, radius, space, text } from '@/constants/theme';
import { VehicleQueuedTag } from '@/features/outbox/queued-badge';
import { formatKm } from '@/format/numbers';
import { joined } from '@/format/words';

/** A vehicle from the server or from the yard snapshot. */
export type TileVehicle = Omit<YardVehicle, 'last_inspection' | 'condition'> &
  Partial<Pick<Vehicle, 'deleted_at'>>;

export function VehicleTile({ vehicle }: { vehicle: TileVehicle }): ReactNode {
  const facts = joined(vehicle.year, vehicle.mileage_km !== null && formatKm(vehicle.mileage_km));
  return (
    <Touchable onPress={() => router.push(hrefOf('vehicle', vehicle.id))} style={styles.tile}>
      <Photo id={vehicle.cover_photo_id} style={styles.photo} />
      <View style={styles.status}>
        {vehicle.deleted_at ? (
          <Tag label="Deleted" tone="danger" />
        ) : (
          <VehicleStatusTag status={vehicle.status} />
        )}
        <VehicleQueuedTag vehicleId={vehicle.id} />
      </View>
      <LinearGradient
        colors={['transparent', color.photoShade, color.black]}
        locations={[0, 0.5, 1]}
        style={styles.caption}
      >
        <Plate vehicle={vehicle} />
        <Text style={text.strong} numberOfLines={1}>
          {makeAndModel(vehicle) || 'Make unknown'}
        </Text>
        {facts !== '' && (
          <Text style={styles.facts} numberOfLines={1}>
            {facts}
          </Text>
        )}
        <Text style={styles.vin} numberOfLines={1}>
          {vehicle.vin}
        </Text>
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: 225,
    justifyContent: 'space-between',
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: color.black,
  },
  photo: { position: 'absolute', top: 0, left: 0, right: 0, height: 165 },
  status: { alignItems: 'flex-end', gap: space.xs, margin: space.sm },
  caption: { alignItems: 'flex-start', gap: 2, padding: space.sm + 2, paddingTop: space.gutter },
  facts: { color: color.accentBright, fontSize: 14 },
  vin: { color: color.mutedBright, fontSize: 11 },
});
