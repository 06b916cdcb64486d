import { Image } from 'expo-image';
import { useEffect, useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Photo } from '@/components/photo';
import { useIsPhotoOnDevice } from '@/features/outbox/hooks';
import { localPhotoUri } from '@/platform/photo-files';
import { smallCopyFiles } from '@/platform/small-copies';
import { useOnline } from '@/store/hooks';
import { useHasSmallCopy } from './small-copies';

type AnyPhotoProps = ComponentProps<typeof Photo> & { id: string };

/** Shows a photo from the device while the outbox holds it or a small copy will do, and else from the server. */
export function AnyPhoto(props: AnyPhotoProps): ReactNode {
  const { id, full } = props;
  const [isUnsent, hasSmallCopy, online] = [useIsPhotoOnDevice(id), useHasSmallCopy(id), useOnline()];
  if (isUnsent) return <DevicePhoto key={id} {...props} find={localPhotoUri} />;
  if (hasSmallCopy && !(full && online)) return <DevicePhoto key={id} {...props} find={smallCopyFiles.uri} />;
  return <Photo {...props} />;
}

function DevicePhoto({
  id,
  fit = 'cover',
  label = '',
  style,
  find,
}: AnyPhotoProps & { find: typeof localPhotoUri }): ReactNode {
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    find(id).then(setUri, () => setUri(null));
  }, [id, find]);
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
