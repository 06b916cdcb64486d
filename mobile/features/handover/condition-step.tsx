import { areaOfPanel, AREAS, type Area, type Panel } from '@yardline/domain/findings';
import { useState, type ReactNode } from 'react';
import { Text } from 'react-native';
import { Button } from '@/components/button';
import { text } from '@/constants/theme';
import { DamageMap } from '@/features/condition/damage-map';
import { newId } from '@/platform/new-id';
import type { StepProps } from './answers';
import { AreaDamages } from './area-damages';
import { AreaRating } from './area-rating';
import { DamageSheet, type DamageStart } from './damage-sheet';
import { markedDamages } from './damages';
import { MAP_AREAS, ratingOf } from './ratings';

export function ConditionStep(props: StepProps): ReactNode {
  const { draft, filled } = props;
  const [editing, setEditing] = useState<DamageStart | null>(null);
  const damages = markedDamages(filled);
  const start = (area: Area, panel: Panel | null): void => setEditing({ id: newId(), area, panel, note: '' });
  const areaWithMap = MAP_AREAS.find((area) => ratingOf(filled, area) === 'damage');

  return (
    <>
      {AREAS.map((area) => (
        <AreaRating key={area} {...props} area={area}>
          {area === areaWithMap && (
            <>
              <Text style={text.muted}>Tap where the damage is.</Text>
              <DamageMap damages={damages} onPanel={(panel) => start(areaOfPanel(panel), panel)} />
            </>
          )}
          {area === 'exterior' && !areaWithMap && damages.some(({ panel }) => panel) && (
            <DamageMap damages={damages} />
          )}
          <AreaDamages draft={draft} filled={filled} area={area} onEdit={setEditing} />
          {ratingOf(filled, area) === 'damage' && (
            <Button
              variant="outlined"
              icon="add"
              label={`Add ${area} damage`}
              onPress={() => start(area, null)}
            />
          )}
        </AreaRating>
      ))}
      {editing && (
        <DamageSheet
          key={editing.id}
          draft={draft}
          start={editing}
          known={filled.subject.condition.damages.find(({ id }) => id === editing.id)}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}
