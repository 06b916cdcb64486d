import type { OpenDamage } from '@yardline/domain/condition';
import { describeDamage, type Area, type Damage } from '@yardline/domain/findings';
import { isInspectionKind } from '@yardline/domain/handover';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Checkbox } from '@/components/form/options';
import { layout } from '@/constants/theme';
import { DamageTitle } from '@/features/condition/damage-title';
import { PhotoStrip } from '@/features/photos/photo-strip';
import type { StepProps } from './answers';
import type { DamageStart } from './damage-sheet';
import { markedDamages, repairedDamages } from './damages';

interface AreaDamagesProps extends Pick<StepProps, 'draft' | 'filled'> {
  area: Area;
  onEdit: (damage: DamageStart) => void;
}

/** What was found in one area now, then its known damage, which can be marked worse or repaired. */
export function AreaDamages({ draft, filled, area, onEdit }: AreaDamagesProps): ReactNode {
  const marked = markedDamages(filled);
  const repaired = repairedDamages(filled);
  const fresh = marked.filter((damage) => damage.area === area && !damage.known);
  const known = filled.subject.condition.damages.filter(
    (damage) => damage.area === area && !fresh.some(({ id }) => id === damage.id),
  );

  function title(damage: OpenDamage): ReactNode {
    const index = marked.findIndex(({ id }) => id === damage.id);
    return (
      <DamageTitle
        damage={marked[index] ?? { ...damage, photo_ids: [] }}
        number={index + 1}
        withoutHistory={filled.subject.isWithoutHistory}
      />
    );
  }

  function freshCard(damage: Damage): ReactNode {
    const { photo_ids, earlier_photo_ids, known: _, ...mark } = damage;
    return (
      <Card key={damage.id}>
        {title(damage)}
        <PhotoStrip ids={photo_ids} onRemove={draft.removePhoto} />
        <Button
          variant="plain"
          icon="camera"
          label="Photos and note"
          accessibilityLabel={`Photos and note, ${describeDamage(damage)}`}
          onPress={() => onEdit(mark)}
        />
      </Card>
    );
  }

  function knownCard(damage: OpenDamage): ReactNode {
    const { photo_ids, size, ...mark } = damage;
    const isRepaired = repaired.includes(damage);
    const others = repaired.filter((other) => other !== damage);
    return (
      <Card key={damage.id}>
        {title(damage)}
        <PhotoStrip ids={photo_ids} />
        <View style={layout.row}>
          <View style={layout.fill}>
            {isInspectionKind(filled.subject.kind) && (
              <Checkbox
                label="It has been repaired"
                value={isRepaired}
                onChange={(isTicked) => draft.change({ repaired: isTicked ? [...others, damage] : others })}
              />
            )}
          </View>
          {!isRepaired && size !== 'large' && (
            <Button
              variant="plain"
              label="It is worse"
              accessibilityLabel={`It is worse, ${describeDamage(damage)}`}
              onPress={() => onEdit(mark)}
            />
          )}
        </View>
      </Card>
    );
  }

  return [...fresh.map(freshCard), ...known.map(knownCard)];
}
