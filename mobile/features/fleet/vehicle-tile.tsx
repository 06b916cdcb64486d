import { makeAndModel, type Vehicle } from '@yardline/domain/vehicle';
import type { YardVehicle } from '@yardline/domain/yard';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { TickBox } from '@/components/icon';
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

interface VehicleTileProps {
  vehicle: TileVehicle;
  /** Set while cars are being ticked. A tap then ticks, as a long press always does. */
  ticked?: boolean;
  onTick?: () => void;
}

export function VehicleTile({ vehicle, ticked, onTick }: VehicleTileProps): ReactNode {
  const facts = joined(vehicle.year, vehicle.mileage_km !== null && formatKm(vehicle.mileage_km));
  const isTicking = ticked !== undefined;
  return (
    <Touchable
      role={isTicking ? 'checkbox' : 'button'}
      aria-checked={ticked}
      disabled={isTicking && !onTick}
      onPress={isTicking ? onTick : () => router.push(hrefOf('vehicle', vehicle.id))}
      onLongPress={onTick}
      style={styles.tile}
    >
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
      {isTicking && (
        <View style={[styles.overlay, ticked && styles.ticked]}>
          <View style={styles.tick}>
            <TickBox checked={ticked} />
          </View>
        </View>
      )}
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
  overlay: {
    ...StyleSheet.absoluteFillObject,
    borderRadius: radius.card,
    borderWidth: 3,
    borderColor: 'transparent',
  },
  ticked: { borderColor: color.accent },
  tick: {
    alignSelf: 'flex-start',
    margin: space.xs,
    padding: 2,
    borderRadius: radius.small,
    backgroundColor: color.page,
  },
  photo: { position: 'absolute', top: 0, left: 0, right: 0, height: 165 },
  status: { alignItems: 'flex-end', gap: space.xs, margin: space.sm },
  caption: { alignItems: 'flex-start', gap: 2, padding: space.sm + 2, paddingTop: space.gutter },
  facts: { color: color.accentBright, fontSize: 14 },
  vin: { color: color.mutedBright, fontSize: 11 },
});
