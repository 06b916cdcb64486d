import { LIMITS } from '@yardline/domain/limits';
import { VIEWS, viewsOfTagged } from '@yardline/domain/views';
import { useState, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { FieldFrame, inputStyles } from '@/components/form/field-frame';
import { Icon, type IconName } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { color, layout, radius, space, text } from '@/constants/theme';
import type { DraftPhotos } from '@/features/outbox/use-draft';
import { CameraSheet } from './camera-sheet';
import { PhotoStrip } from './photo-strip';

interface PhotoFieldProps {
  draft: DraftPhotos;
  /** Shows and takes only the photos with this tag. Without it, all are shown. */
  tag?: string;
  /** Offers the guided overview photos first. */
  walkRound?: boolean;
  label?: string;
  hint?: string;
  error?: string;
}

interface DashedButtonProps {
  icon: IconName;
  label: string;
  count: string;
  isInvalid?: boolean;
  disabled: boolean;
  onPress: () => void;
}

function DashedButton({ icon, label, count, isInvalid, ...props }: DashedButtonProps): ReactNode {
  return (
    <Touchable {...props} aria-label={label} style={[styles.button, isInvalid && inputStyles.invalid]}>
      <View style={layout.row}>
        <Icon name={icon} size={26} tint={color.accent} />
        <Text style={text.muted}>{count}</Text>
      </View>
      <Text style={text.link}>{label}</Text>
    </Touchable>
  );
}

/** A draft's photos, and the dashed buttons that open the camera. */
export function PhotoField({
  draft,
  tag,
  walkRound,
  label = 'Photos',
  hint,
  error,
}: PhotoFieldProps): ReactNode {
  const [camera, setCamera] = useState<'free' | 'guided' | null>(null);
  const ids = draft.photos.filter((photo) => tag === undefined || photo.tag === tag).map(({ id }) => id);
  const views = viewsOfTagged(draft.photos);
  const viewCount = Object.keys(views).length;
  const isFull = draft.photos.length >= LIMITS.photosPerRecord;
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View style={layout.row}>
        {walkRound && viewCount < VIEWS.length && (
          <DashedButton
            icon="walk"
            label="Walk round"
            count={`${viewCount}/${VIEWS.length}`}
            disabled={isFull}
            onPress={() => setCamera('guided')}
          />
        )}
        <DashedButton
          icon="camera"
          label="Add photos"
          count={`${draft.photos.length}/${LIMITS.photosPerRecord}`}
          isInvalid={Boolean(error)}
          disabled={isFull}
          onPress={() => setCamera('free')}
        />
      </View>
      <PhotoStrip ids={ids} views={views} onRemove={draft.removePhoto} />
      {camera && (
        <CameraSheet
          draft={draft}
          tag={tag}
          walkRound={camera === 'guided'}
          title={camera === 'guided' ? 'Walk round' : undefined}
          onClose={() => setCamera(null)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    ...layout.fill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: 80,
    padding: space.xs,
    marginBottom: space.xs,
    borderRadius: radius.card,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: color.accent,
    backgroundColor: color.card,
  },
});
