import { Image } from 'expo-image';
import { useEffect, useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Photo } from '@/components/photo';
import { useIsPhotoOnDevice } from '@/features/outbox/hooks';
import { localPhotoUri } from '@/platform/photo-files';

type AnyPhotoProps = ComponentProps<typeof Photo> & { id: string };

/** Shows a photo from the device while the outbox holds it, and from the server after that. */
export function AnyPhoto(props: AnyPhotoProps): ReactNode {
  return useIsPhotoOnDevice(props.id) ? <DevicePhoto key={props.id} {...props} /> : <Photo {...props} />;
}

function DevicePhoto({ id, fit = 'cover', label = '', style }: AnyPhotoProps): ReactNode {
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    localPhotoUri(id).then(setUri, () => setUri(null));
  }, [id]);
  return (
    <View style={[styles.frame, style]}>
      {uri && (
        <Image
          source={uri}
          contentFit={fit}
          cachePolicy="memory"
          accessibilityLabel={label}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
