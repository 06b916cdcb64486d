import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { color } from '@/constants/theme';
import { useImageSource } from '@/platform/image-source';
import { useAppSelector, useOnline } from '@/store/hooks';
import { http } from '@/store/store';
import { Icon } from './icon';

interface PhotoProps {
  /** Without one, the outline of a car is drawn. */
  id: string | null;
  /** The full image in place of its thumbnail. */
  full?: boolean;
  fit?: 'cover' | 'contain';
  /** Leave out where a button around the photo has the label. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

/** A photo that the server holds. */
export function Photo({ id, full, fit = 'cover', label = '', style }: PhotoProps): ReactNode {
  const token = useAppSelector((state) => state.auth.session?.access_token);
  const access = { http, token, online: useOnline() };
  const thumbnail = useImageSource(id && `/photos/${id}/thumbnail`, access);
  const original = useImageSource(id && full ? `/photos/${id}` : null, access);
  const [hasFailed, setFailed] = useState(false);
  const source = original ?? thumbnail;
  return (
    <View style={[styles.frame, fit === 'cover' && styles.background, style]}>
      {(fit === 'cover' || !source) && (
        <Icon name={id ? 'image-outline' : 'car-sport'} size={id ? 28 : 64} tint={color.inputEdge} />
      )}
      {source && (
        <Image
          // An image does not retry by itself. A new key loads a failed one again when the signal returns.
          key={String(hasFailed && access.online)}
          onError={() => setFailed(true)}
          source={source}
          placeholder={original && thumbnail}
          placeholderContentFit={fit}
          contentFit={fit}
          cachePolicy="memory-disk"
          recyclingKey={id}
          accessibilityLabel={label}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  background: { backgroundColor: color.raised },
});
