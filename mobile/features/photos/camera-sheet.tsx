import { LIMITS } from '@yardline/domain/limits';
import { VIEWS, type View as CarView } from '@yardline/domain/views';
import { CameraView } from 'expo-camera';
import { impactAsync } from 'expo-haptics';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, Platform, StyleSheet, Text, View } from 'react-native';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Spinner } from '@/components/states';
import { Touchable } from '@/components/touchable';
import { color, layout, radius, size, space, text } from '@/constants/theme';
import type { DraftPhotos } from '@/features/outbox/use-draft';
import { useAction } from '@/hooks/use-action';
import { previewReady } from '@/platform/camera-access';
import { AnyPhoto } from './any-photo';
import { FullScreen, RoundButton } from './full-screen';
import { NoCamera } from './no-camera';
import { PhotoViewer } from './photo-viewer';
import { useCameraAccess } from './use-camera-access';
import { useTakePhotos } from './use-take-photos';
import { WalkRoundGuide } from './walk-round-guide';

/** An iPhone would take frames of 16:9 video. Android takes its largest size by itself, and has no such name. */
const PICTURE_SIZE = Platform.OS === 'ios' ? 'Photo' : undefined;

interface CameraSheetProps {
  draft: DraftPhotos;
  /** Given to every photo taken, such as the key of one damage. */
  tag?: string;
  /** Asks in turn for each view that the draft lacks, and tags its photo with it. */
  walkRound?: boolean;
  title?: string;
  /** Called once every picture taken is in storage. */
  onClose: () => void;
  /** Stands in the place of Done, to go on to another draft without closing the camera. */
  next?: { label: string; onPress: () => void };
  /** Stands over the picture. Its buttons go through `onceStored`, so that no picture is still under way. */
  header?: (onceStored: (then: () => void) => Promise<void>) => ReactNode;
}

/** The full-screen camera. Mount it to open it; it stays open from one photo to the next. */
export function CameraSheet({
  draft,
  tag: fixedTag,
  walkRound,
  title = 'Photos',
  onClose,
  next,
  header,
}: CameraSheetProps): ReactNode {
  const camera = useRef<CameraView>(null);
  const { access, askAgain, markAbsent } = useCameraAccess();
  const capture = useTakePhotos(draft);
  const [skipped, setSkipped] = useState<CarView[]>([]);
  const [isReady, setReady] = useState(false);
  const [isTorchOn, setTorchOn] = useState(false);
  const [isReviewing, setReviewing] = useState(false);
  const ids = draft.photos.map(({ id }) => id);
  const lastId = ids.at(-1);
  const tags = [...draft.photos.map((photo) => photo.tag), ...capture.storing];
  const takenViews = VIEWS.filter((each) => tags.includes(each));
  const view = walkRound
    ? VIEWS.find((each) => !takenViews.includes(each) && !skipped.includes(each))
    : undefined;
  const tag = view ?? fixedTag;

  const [shoot, isShooting] = useAction(() =>
    capture.take(async () => {
      void impactAsync().catch(() => undefined);
      const picture = await camera.current?.takePictureAsync({ imageType: 'jpg', quality: 0.92 });
      if (!picture) throw new Error('The camera has closed');
      return [picture.uri];
    }, tag),
  );

  async function choose(): Promise<void> {
    const { assets } = await launchImageLibraryAsync({
      allowsMultipleSelection: !view,
      selectionLimit: capture.freePlaces,
    });
    await capture.take(async () => assets?.map(({ uri }) => uri) ?? [], tag);
  }
  const [chooseOnce] = useAction(choose);

  // A picture that could not be stored keeps the camera open, so that its message is read.
  const [onceStored, isClosing] = useAction(async (then: () => void) => {
    if (!(await capture.finish())) return;
    setSkipped([]);
    then();
  });
  const close = (): Promise<void> => onceStored(onClose);

  return (
    <FullScreen
      title={title}
      closeLabel="Close camera"
      onClose={close}
      tools={
        <>
          <Text
            role="status"
            aria-label={`${ids.length} of ${LIMITS.photosPerRecord} photos taken`}
            style={styles.counter}
          >{`${ids.length}/${LIMITS.photosPerRecord}`}</Text>
          {access === 'granted' && (
            <RoundButton
              icon={isTorchOn ? 'flash' : 'flash-off'}
              tint={isTorchOn ? color.warning : color.text}
              label={isTorchOn ? 'Turn the light off' : 'Turn the light on'}
              onPress={() => setTorchOn(!isTorchOn)}
            />
          )}
        </>
      }
      controls={
        <>
          <View style={[layout.fill, layout.row]}>
            {lastId && (
              <Touchable aria-label="Review photos" onPress={() => setReviewing(true)}>
                <AnyPhoto id={lastId} style={styles.last} />
              </Touchable>
            )}
            {capture.storing.length > 0 && (
              <ActivityIndicator color={color.accent} aria-label="Storing photos" />
            )}
          </View>
          {access === 'granted' && (
            <Touchable
              repeatable
              aria-label="Take photo"
              disabled={!isReady || isShooting || isClosing || capture.freePlaces <= 0}
              onPress={shoot}
              style={styles.shutter}
            >
              <View style={styles.shutterCore} />
            </Touchable>
          )}
          <View style={styles.done}>
            <Button
              label={next?.label ?? 'Done'}
              variant={lastId && !view ? 'filled' : 'outlined'}
              busy={isClosing}
              onPress={() => onceStored(next?.onPress ?? onClose)}
            />
          </View>
        </>
      }
    >
      {header?.(onceStored)}
      {walkRound && (
        <WalkRoundGuide view={view} taken={takenViews} onSkip={(each) => setSkipped([...skipped, each])} />
      )}
      {access === null && <Spinner />}
      {access === 'granted' && (
        <CameraView
          ref={camera}
          facing="back"
          pictureSize={PICTURE_SIZE}
          // Otherwise an iPhone with rotation lock stores a landscape photo on its side.
          responsiveOrientationWhenOrientationLocked
          enableTorch={isTorchOn}
          style={layout.fill}
          onCameraReady={() => void previewReady().then(() => setReady(true))}
          onMountError={markAbsent}
        />
      )}
      {(access === 'denied' || access === 'absent') && (
        <NoCamera
          access={access}
          isFull={capture.freePlaces <= 0}
          onAskAgain={askAgain}
          onChoose={chooseOnce}
        />
      )}
      {(capture.error || ids.length >= LIMITS.photosPerRecord) && (
        <View style={styles.note}>
          <Notice
            tone={capture.error ? 'danger' : 'warning'}
            message={capture.error ?? 'That is the most photos that fit. Remove one to take another.'}
          />
        </View>
      )}
      {isReviewing && (
        <PhotoViewer
          ids={ids}
          index={ids.length - 1}
          onRemove={draft.removePhoto}
          onClose={() => setReviewing(false)}
        />
      )}
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  counter: { ...text.section, fontVariant: ['tabular-nums'] },
  last: { width: size.ring, height: size.ring, borderRadius: radius.small, backgroundColor: color.raised },
  shutter: { padding: 5, borderRadius: size.ring, borderWidth: 4, borderColor: color.accent },
  shutterCore: { width: size.ring, height: size.ring, borderRadius: size.ring, backgroundColor: color.text },
  done: { flex: 1, alignItems: 'flex-end' },
  note: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    bottom: space.md,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: color.card,
  },
});
