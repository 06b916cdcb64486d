import { useState, type ReactNode } from 'react';
import { Button } from '@/components/button';
import { confirm } from '@/components/dialog';
import { layout } from '@/constants/theme';
import { AnyPhoto } from './any-photo';
import { FullScreen, RoundButton } from './full-screen';
import { Zoomable } from './zoomable';

interface PhotoViewerProps {
  ids: string[];
  /** The photo to start at. */
  index: number;
  onClose: () => void;
  /** Offers Remove, which asks first. */
  onRemove?: (id: string) => unknown;
}

/** Mount it to open it. */
export function PhotoViewer({ ids, index: first, onClose, onRemove }: PhotoViewerProps): ReactNode {
  const [wanted, setWanted] = useState(first);
  const index = Math.max(0, Math.min(wanted, ids.length - 1));
  const id = ids[index];
  if (id === undefined) return null;
  const title = `Photo ${index + 1} of ${ids.length}`;

  async function remove(photoId: string): Promise<void> {
    const question = {
      title: 'Remove this photo?',
      confirmLabel: 'Remove',
      cancelLabel: 'Keep',
      danger: true,
    };
    if (!(await confirm(question))) return;
    if (ids.length === 1) onClose();
    await onRemove?.(photoId);
  }

  return (
    <FullScreen
      title={title}
      closeLabel="Close photo"
      onClose={onClose}
      controls={
        <>
          <RoundButton
            icon="chevron-back"
            label="Previous photo"
            disabled={index === 0}
            onPress={() => setWanted(index - 1)}
          />
          {onRemove && (
            <Button
              danger
              variant="outlined"
              icon="trash-outline"
              label="Remove photo"
              onPress={() => remove(id)}
            />
          )}
          <RoundButton
            icon="chevron-forward"
            label="Next photo"
            disabled={index === ids.length - 1}
            onPress={() => setWanted(index + 1)}
          />
        </>
      }
    >
      <Zoomable key={id} onSwipe={(step) => setWanted(index + step)}>
        <AnyPhoto full id={id} fit="contain" label={title} style={layout.fill} />
      </Zoomable>
    </FullScreen>
  );
}
