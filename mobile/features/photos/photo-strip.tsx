import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Touchable } from '@/components/touchable';
import { color, radius, space } from '@/constants/theme';
import { AnyPhoto } from './any-photo';
import { PhotoViewer } from './photo-viewer';

/** At this size a phone shows part of a fifth thumbnail, so the user sees that there are more. */
const THUMBNAIL = 74;

interface PhotoStripProps {
  /** Of photos on the device or on the server. */
  ids: string[];
  /** Remove is offered only on the enlarged photo, so that it is not tapped by accident. */
  onRemove?: (id: string) => unknown;
}

/** Thumbnails that enlarge on a tap. */
export function PhotoStrip({ ids, onRemove }: PhotoStripProps): ReactNode {
  const [enlarged, setEnlarged] = useState<number | null>(null);
  if (ids.length === 0) return null;
  return (
    <>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
        contentContainerStyle={styles.row}
      >
        {ids.map((id, index) => (
          <Touchable key={id} aria-label={`Enlarge photo ${index + 1}`} onPress={() => setEnlarged(index)}>
            <AnyPhoto id={id} style={styles.thumbnail} />
          </Touchable>
        ))}
      </ScrollView>
      {enlarged !== null && (
        <PhotoViewer ids={ids} index={enlarged} onRemove={onRemove} onClose={() => setEnlarged(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  row: { gap: space.sm },
  thumbnail: {
    width: THUMBNAIL,
    height: THUMBNAIL,
    borderRadius: radius.small,
    backgroundColor: color.raised,
  },
});
