import type { Vehicle } from '@yardline/domain/vehicle';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Photo } from '@/components/photo';
import { Touchable } from '@/components/touchable';
import { color, radius, space } from '@/constants/theme';
import { PhotoViewer } from '@/features/photos/photo-viewer';
import { useVehiclePhotosInfiniteQuery } from '@/features/vehicles/api';
import { itemsOf } from '@/store/api';

export function VehicleGallery({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const query = useVehiclePhotosInfiniteQuery({ vehicleId: vehicle.id });
  const photos = itemsOf(query.currentData);
  const [chosenId, setChosenId] = useState<string>();
  const [enlarged, setEnlarged] = useState(false);
  const shownId = photos.find(({ id }) => id === chosenId)?.id ?? vehicle.cover_photo_id ?? photos[0]?.id;

  if (!shownId) return <Photo id={null} style={[styles.large, styles.blank]} />;
  const ids = photos.length > 0 ? photos.map(({ id }) => id) : [shownId];
  return (
    <View role="group" aria-label="Gallery" style={styles.gallery}>
      <Touchable aria-label="Enlarge photo" onPress={() => setEnlarged(true)}>
        <Photo id={shownId} full label="Photo of the vehicle" style={styles.large} />
      </Touchable>
      {enlarged && <PhotoViewer ids={ids} index={ids.indexOf(shownId)} onClose={() => setEnlarged(false)} />}
      {photos.length > 1 && (
        <FlatList
          horizontal
          data={photos}
          extraData={shownId}
          initialNumToRender={8}
          windowSize={3}
          contentContainerStyle={styles.strip}
          onEndReached={() => query.hasNextPage && query.fetchNextPage()}
          renderItem={({ item, index }) => (
            <Touchable aria-label={`Photo ${index + 1}`} onPress={() => setChosenId(item.id)}>
              <Photo id={item.id} style={[styles.thumbnail, item.id === shownId && styles.shown]} />
            </Touchable>
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { gap: space.sm },
  large: { height: 250, borderRadius: radius.card },
  blank: { height: 120 },
  strip: { gap: space.sm },
  thumbnail: { width: 80, height: 60, borderRadius: radius.small, borderWidth: 2, borderColor: color.page },
  shown: { borderColor: color.accent },
});
