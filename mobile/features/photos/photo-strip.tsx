import { VIEW_LABELS, viewOfPhoto, type Views } from '@yardline/domain/views';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, Text } from 'react-native';
import { Touchable } from '@/components/touchable';
import { color, radius, space, text } from '@/constants/theme';
import { AnyPhoto } from './any-photo';
import { PhotoViewer } from './photo-viewer';

/** At this size a phone shows part of a fifth thumbnail, so the user sees that there are more. */
const THUMBNAIL = 74;

interface PhotoStripProps {
  /** Of photos on the device or on the server. */
  ids: string[];
  /** Names the photos of a walk-round. */
  views?: Views;
  /** Remove is offered only on the enlarged photo, so that it is not tapped by accident. */
  onRemove?: (id: string) => unknown;
}

/** Thumbnails that enlarge on a tap. */
export function PhotoStrip({ ids, views = {}, onRemove }: PhotoStripProps): ReactNode {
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
        {ids.map((id, index) => {
          const view = viewOfPhoto(views, id);
          const name = view && VIEW_LABELS[view];
          return (
            <Touchable
              key={id}
              aria-label={`Enlarge photo ${index + 1}${name ? `, ${name}` : ''}`}
              onPress={() => setEnlarged(index)}
            >
              <AnyPhoto id={id} style={styles.thumbnail} />
              {name && <Text style={[text.caption, styles.name]}>{name}</Text>}
            </Touchable>
          );
        })}
      </ScrollView>
      {enlarged !== null && (
        <PhotoViewer ids={ids} index={enlarged} onRemove={onRemove} onClose={() => setEnlarged(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  name: { width: THUMBNAIL, paddingTop: 2, textAlign: 'center' },
  row: { gap: space.sm },
  thumbnail: {
    width: THUMBNAIL,
    height: THUMBNAIL,
    borderRadius: radius.small,
    backgroundColor: color.raised,
  },
});
