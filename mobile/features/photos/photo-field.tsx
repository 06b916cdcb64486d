import { LIMITS } from '@yardline/domain/limits';
import { useState, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { FieldFrame, inputStyles } from '@/components/form/field-frame';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { color, radius, space, text } from '@/constants/theme';
import type { DraftPhotos } from '@/features/outbox/use-draft';
import { CameraSheet } from './camera-sheet';
import { PhotoStrip } from './photo-strip';

interface PhotoFieldProps {
  draft: DraftPhotos;
  /** Shows and takes only the photos with this tag. Without it, all are shown. */
  tag?: string;
  label?: string;
  hint?: string;
  error?: string;
}

/** A draft's photos, and the dashed button that opens the camera. */
export function PhotoField({ draft, tag, label = 'Photos', hint, error }: PhotoFieldProps): ReactNode {
  const [isCameraOpen, setCameraOpen] = useState(false);
  const ids = draft.photos.filter((photo) => tag === undefined || photo.tag === tag).map(({ id }) => id);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touchable
        aria-label="Add photos"
        disabled={draft.photos.length >= LIMITS.photosPerRecord}
        onPress={() => setCameraOpen(true)}
        style={[styles.button, error ? inputStyles.invalid : null]}
      >
        <Icon name="camera" size={26} tint={color.accent} />
        <Text style={text.link}>Add photos</Text>
        <Text style={text.muted}>{`${draft.photos.length}/${LIMITS.photosPerRecord}`}</Text>
      </Touchable>
      <PhotoStrip ids={ids} onRemove={draft.removePhoto} />
      {isCameraOpen && <CameraSheet draft={draft} tag={tag} onClose={() => setCameraOpen(false)} />}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: 72,
    marginBottom: space.xs,
    borderRadius: radius.card,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: color.accent,
    backgroundColor: color.card,
  },
});
