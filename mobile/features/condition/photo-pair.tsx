import { useState, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Touchable } from '@/components/touchable';
import { color, layout, radius, space, text } from '@/constants/theme';
import { AnyPhoto } from '@/features/photos/any-photo';
import { PhotoViewer } from '@/features/photos/photo-viewer';

interface PhotoSideProps {
  label: string;
  ids: string[];
  /** Stands under the photo. */
  children?: ReactNode;
}

/** One half of a `SideBySide`: the first photo, which opens them all. */
export function PhotoSide({ label, ids, children }: PhotoSideProps): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const [first] = ids;
  return (
    <View style={styles.side}>
      <Text style={text.label}>{ids.length > 1 ? `${label} (${ids.length})` : label}</Text>
      {first ? (
        <Touchable aria-label={`${label}: enlarge`} onPress={() => setOpen(true)}>
          <AnyPhoto id={first} style={styles.photo} />
        </Touchable>
      ) : (
        <View style={[styles.photo, styles.blank]}>
          <Text style={text.label}>No photo</Text>
        </View>
      )}
      {children}
      {isOpen && <PhotoViewer ids={ids} index={0} onClose={() => setOpen(false)} />}
    </View>
  );
}

export function SideBySide({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.pair}>{children}</View>;
}

/** Earlier and present photos, side by side. */
export function PhotoPair({ earlier, present }: { earlier: string[] | null; present: string[] }): ReactNode {
  if (!earlier?.length && present.length === 0) return null;
  return (
    <SideBySide>
      {earlier && <PhotoSide label="Before" ids={earlier} />}
      <PhotoSide label="Now" ids={present} />
    </SideBySide>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.sm },
  side: { ...layout.fill, gap: space.xs, maxWidth: '50%' },
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: radius.small, backgroundColor: color.raised },
  blank: { alignItems: 'center', justifyContent: 'center' },
});
