import {
  areaOfPanel,
  DAMAGE_KIND_LABELS,
  DAMAGE_SIZE_LABELS,
  damagePlace,
  PANEL_LABELS,
  type Damage,
} from '@yardline/domain/findings';
import { LIMITS } from '@yardline/domain/limits';
import { useState, type ReactNode } from 'react';
import { Text, View } from 'react-native';
import { Button } from '@/components/button';
import { choicesOf } from '@/components/choice';
import { Options } from '@/components/form/options';
import { Select } from '@/components/form/select';
import { TextBox } from '@/components/form/text-box';
import { Sheet } from '@/components/sheet';
import { layout, text } from '@/constants/theme';
import { CameraSheet } from '@/features/photos/camera-sheet';
import { PhotoField } from '@/features/photos/photo-field';
import { type ListedDamage, type StepProps } from './answers';
import { withDamage } from './findings';

export type DamageStart = Pick<ListedDamage, 'key' | 'area' | 'panel'> & Partial<Damage>;

interface DamageSheetProps {
  draft: StepProps['draft'];
  /** A place, to add a damage there, or an existing damage, to edit it. */
  start: DamageStart;
  onClose: () => void;
}

export function DamageSheet({ draft, start, onClose }: DamageSheetProps): ReactNode {
  const [damage, setDamage] = useState(start);
  const [isCameraOpen, setCameraOpen] = useState(false);
  const isEdit = start.kind !== undefined;
  const { key, area } = damage;
  const panels = choicesOf(PANEL_LABELS).filter(({ value }) => areaOfPanel(value) === area);

  function change(update: Partial<Damage>): void {
    const next = { note: '', photo_ids: [], earlier_photo_ids: [], ...damage, ...update };
    setDamage(next);
    const { kind, size } = next;
    if (!kind || !size) return;
    draft.change((form) => withDamage(form, { ...next, kind, size }));
    if (isEdit) return;
    if (draft.photos.length < LIMITS.photosPerRecord) setCameraOpen(true);
    else onClose();
  }

  function remove(): void {
    draft.change((form) => ({ ...form, found: form.found.filter((other) => other.key !== key) }));
    onClose();
  }

  // The camera replaces the sheet, because iOS cannot close two modals at once.
  if (isCameraOpen)
    return <CameraSheet draft={draft} tag={key} title={damagePlace(damage)} onClose={onClose} />;
  return (
    <Sheet
      title={damagePlace(damage)}
      onClose={onClose}
      footer={
        isEdit && (
          <View style={layout.row}>
            <Button grow danger variant="outlined" label="Remove damage" onPress={remove} />
            <Button grow label="Done" onPress={onClose} />
          </View>
        )
      }
    >
      {panels.length > 0 && (isEdit || !start.panel) && (
        <Select
          label="Panel"
          none="No particular panel"
          choices={panels}
          value={damage.panel}
          onChange={(panel) => change({ panel })}
        />
      )}
      <Options
        label="Kind"
        choices={choicesOf(DAMAGE_KIND_LABELS)}
        value={damage.kind}
        onChange={(kind) => change({ kind })}
      />
      <Options
        label="Size"
        choices={choicesOf(DAMAGE_SIZE_LABELS)}
        value={damage.size}
        onChange={(size) => change({ size })}
      />
      {isEdit ? (
        <>
          <TextBox
            label="Note"
            maxLength={1000}
            value={damage.note ?? ''}
            onChange={(note) => change({ note })}
          />
          <PhotoField draft={draft} tag={key} />
        </>
      ) : (
        <Text style={text.muted}>The camera opens once both are chosen.</Text>
      )}
    </Sheet>
  );
}
