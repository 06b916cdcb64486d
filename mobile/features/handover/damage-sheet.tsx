import type { OpenDamage } from '@yardline/domain/condition';
import { sizeRank } from '@yardline/domain/damage-pairing';
import {
  areaOfPanel,
  DAMAGE_KIND_LABELS,
  DAMAGE_SIZE_LABELS,
  damagePlace,
  PANEL_LABELS,
} from '@yardline/domain/findings';
import { LIMITS } from '@yardline/domain/limits';
import { useState, type ReactNode } from 'react';
import { Text, View } from 'react-native';
import { Button } from '@/components/button';
import { choicesOf } from '@/components/choice';
import { restButtons } from '@/components/double-tap';
import { Options } from '@/components/form/options';
import { Select } from '@/components/form/select';
import { TextBox } from '@/components/form/text-box';
import { Sheet } from '@/components/sheet';
import { layout, text } from '@/constants/theme';
import { CameraSheet } from '@/features/photos/camera-sheet';
import { PhotoField } from '@/features/photos/photo-field';
import type { FreshMark, StepProps } from './answers';
import { withMark } from './damages';

export type DamageStart = Omit<FreshMark, 'kind' | 'size'> & Partial<FreshMark>;

interface DamageSheetProps {
  draft: StepProps['draft'];
  /** Without a size, the damage is still to be added. */
  start: DamageStart;
  /** The open damage that has grown worse. Its place and kind stay. */
  known: OpenDamage | undefined;
  onClose: () => void;
}

export function DamageSheet({ draft, start, known, onClose }: DamageSheetProps): ReactNode {
  const [damage, setDamage] = useState(start);
  const [isCameraOpen, setCameraOpen] = useState(false);
  const isEdit = start.size !== undefined;
  const { id, area } = damage;
  const panels = choicesOf(PANEL_LABELS).filter(({ value }) => areaOfPanel(value) === area);
  const sizes = choicesOf(DAMAGE_SIZE_LABELS).filter(
    ({ value }) => !known || sizeRank({ size: value }) > sizeRank(known),
  );

  function change(update: Partial<FreshMark>): void {
    const next = { ...damage, ...update };
    setDamage(next);
    const { kind, size } = next;
    if (!kind || !size) return;
    draft.change((form) => withMark(form, { ...next, kind, size }));
    if (isEdit) return;
    // The camera's Done comes to lie where the sizes were.
    restButtons();
    if (draft.photos.length < LIMITS.photosPerRecord) setCameraOpen(true);
    else onClose();
  }

  function remove(): void {
    draft.change((form) => ({ ...form, found: form.found.filter((other) => other.id !== id) }));
    onClose();
  }

  // The camera replaces the sheet, because iOS cannot close two modals at once.
  if (isCameraOpen)
    return <CameraSheet draft={draft} tag={id} title={damagePlace(damage)} onClose={onClose} />;
  return (
    <Sheet
      title={damagePlace(damage)}
      onClose={onClose}
      footer={
        isEdit && (
          <View style={layout.row}>
            <Button
              grow
              danger
              variant="outlined"
              label={known ? 'Not worse' : 'Remove damage'}
              onPress={remove}
            />
            <Button grow label="Done" onPress={onClose} />
          </View>
        )
      }
    >
      {!known && panels.length > 0 && (isEdit || !start.panel) && (
        <Select
          label="Panel"
          none="No particular panel"
          choices={panels}
          value={damage.panel}
          onChange={(panel) => change({ panel })}
        />
      )}
      {!known && (
        <Options
          label="Kind"
          choices={choicesOf(DAMAGE_KIND_LABELS)}
          value={damage.kind}
          onChange={(kind) => change({ kind })}
        />
      )}
      <Options
        label={known ? 'Its size now' : 'Size'}
        choices={sizes}
        value={damage.size}
        onChange={(size) => change({ size })}
      />
      {isEdit ? (
        <>
          <TextBox label="Note" maxLength={1000} value={damage.note} onChange={(note) => change({ note })} />
          <PhotoField draft={draft} tag={id} />
        </>
      ) : (
        <Text style={text.muted}>{`The camera opens once ${known ? 'it is' : 'both are'} chosen.`}</Text>
      )}
    </Sheet>
  );
}
