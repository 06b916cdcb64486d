import { describeDamage, type Area } from '@yardline/domain/findings';
import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Checkbox } from '@/components/form/options';
import { DamageTitle } from '@/features/condition/damage-title';
import { PhotoStrip } from '@/features/photos/photo-strip';
import { type ListedDamage, type StepProps } from './answers';
import { knownDamages, presentDamages } from './findings';

interface AreaDamagesProps extends Pick<StepProps, 'draft' | 'vehicle'> {
  area: Area;
  onEdit: (damage: ListedDamage) => void;
}

/** One area's known damage, which can be marked repaired, and what was found in it now. */
export function AreaDamages({ draft, vehicle, area, onEdit }: AreaDamagesProps): ReactNode {
  const previous = vehicle.last_inspection;
  const present = presentDamages(draft.form, draft.photos, previous);
  const inArea = (damage: ListedDamage): boolean => damage.area === area;
  const title = (damage: ListedDamage): ReactNode => {
    const index = present.findIndex(({ key }) => key === damage.key);
    return <DamageTitle damage={present[index] ?? damage} number={index + 1} previous={previous} />;
  };
  const markRepaired = (key: string, isRepaired: boolean): void =>
    draft.change((form) => ({
      ...form,
      repaired: isRepaired ? [...form.repaired, key] : form.repaired.filter((other) => other !== key),
    }));

  return (
    <>
      {draft.form.found.filter(inArea).map((damage) => (
        <Card key={damage.key}>
          {title(damage)}
          <PhotoStrip
            ids={present.find(({ key }) => key === damage.key)?.photo_ids ?? []}
            onRemove={draft.removePhoto}
          />
          <Button
            variant="plain"
            icon="camera"
            label="Photos and note"
            accessibilityLabel={`Photos and note, ${describeDamage(damage)}`}
            onPress={() => onEdit(damage)}
          />
        </Card>
      ))}
      {knownDamages(previous)
        .filter(inArea)
        .map((damage) => (
          <Card key={damage.key}>
            {title(damage)}
            <PhotoStrip ids={damage.earlier_photo_ids} />
            <Checkbox
              label="It has been repaired"
              value={draft.form.repaired.includes(damage.key)}
              onChange={(isRepaired) => markRepaired(damage.key, isRepaired)}
            />
          </Card>
        ))}
    </>
  );
}
