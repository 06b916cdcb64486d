import {
  AREA_LABELS,
  areaOfPanel,
  AREAS,
  RATING_LABELS,
  RATINGS,
  type Area,
  type Panel,
  type Rating,
} from '@yardline/domain/findings';
import { useState, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Button } from '@/components/button';
import { confirm } from '@/components/dialog';
import { Options } from '@/components/form/options';
import { TextBox } from '@/components/form/text-box';
import { Touchable } from '@/components/touchable';
import { layout, size, space, text } from '@/constants/theme';
import { DamageMap } from '@/features/condition/damage-map';
import { RATING_TONES } from '@/features/condition/findings-view';
import { plural } from '@/format/numbers';
import { newId } from '@/platform/new-id';
import { type StepProps } from './answers';
import { AreaDamages } from './area-damages';
import { DamageSheet, type DamageStart } from './damage-sheet';
import { presentDamages } from './findings';

const CHOICES = RATINGS.map((value) => ({ value, label: RATING_LABELS[value], tone: RATING_TONES[value] }));

function AreaRating({
  draft,
  area,
  showErrors,
  children,
}: StepProps & { area: Area; children: ReactNode }): ReactNode {
  const label = AREA_LABELS[area];
  const rating = draft.form.ratings[area];
  const note = draft.form.notes[area];
  const setNote = (words: string): void =>
    draft.change((form) => ({ ...form, notes: { ...form.notes, [area]: words } }));

  async function rate(next: Rating): Promise<void> {
    const marked = next === 'ok' ? draft.form.found.filter((damage) => damage.area === area) : [];
    const question = {
      title: `Remove ${plural(marked.length, 'damage')}?`,
      message: `${label} cannot be OK with new damage. The photos stay with the inspection.`,
      confirmLabel: 'Remove',
      danger: true,
    };
    if (marked.length > 0 && !(await confirm(question))) return;
    draft.change((form) => ({
      ...form,
      ratings: { ...form.ratings, [area]: next },
      found: form.found.filter((damage) => next !== 'ok' || damage.area !== area),
    }));
  }

  const hasNote = note !== undefined || (rating !== undefined && rating !== 'ok');
  return (
    <View style={styles.area}>
      <View style={styles.row}>
        <Touchable aria-label={`${label}, add note`} onPress={() => setNote(note ?? '')} style={styles.name}>
          <Text style={text.strong}>{label}</Text>
          {!hasNote && <Text style={text.caption}>Add note</Text>}
        </Touchable>
        <Options
          hideLabel
          label={label}
          choices={CHOICES}
          value={rating}
          onChange={(next) => void rate(next)}
          error={showErrors && !rating ? `Rate the ${label.toLowerCase()}` : undefined}
          style={styles.choices}
        />
      </View>
      {children}
      {hasNote && <TextBox label={`${label} note`} maxLength={1000} value={note ?? ''} onChange={setNote} />}
    </View>
  );
}

export function ConditionStep(props: StepProps): ReactNode {
  const { draft, vehicle } = props;
  const { ratings } = draft.form;
  const [editing, setEditing] = useState<DamageStart | null>(null);
  const previous = vehicle.last_inspection;
  const damages = presentDamages(draft.form, draft.photos, previous);
  const start = (area: Area, panel: Panel | null): void => setEditing({ key: newId(), area, panel });
  const areaWithMap = (['exterior', 'tyres'] as const).find((area) => ratings[area] === 'damage');

  return (
    <>
      {AREAS.map((area) => (
        <AreaRating key={area} {...props} area={area}>
          {area === areaWithMap && (
            <>
              <Text style={text.muted}>Tap where the damage is.</Text>
              <DamageMap
                damages={damages}
                previous={previous}
                onPanel={(panel) => start(areaOfPanel(panel), panel)}
              />
            </>
          )}
          {area === 'exterior' && !areaWithMap && damages.some(({ panel }) => panel) && (
            <DamageMap damages={damages} previous={previous} />
          )}
          <AreaDamages draft={draft} vehicle={vehicle} area={area} onEdit={setEditing} />
          {ratings[area] === 'damage' && (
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
        <DamageSheet key={editing.key} draft={draft} start={editing} onClose={() => setEditing(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  area: { gap: space.sm },
  row: { ...layout.wrap, alignItems: 'flex-start', gap: space.xs },
  name: { minWidth: 88, minHeight: size.glove, justifyContent: 'center' },
  choices: { flexGrow: 1, flexBasis: 220 },
});
