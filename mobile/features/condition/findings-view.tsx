import { compareFindings, countNewDamage, earlierPhotoIds, isKnownDamage } from '@yardline/domain/comparison';
import {
  AREA_LABELS,
  RATING_LABELS,
  type Area,
  type Damage,
  type Findings,
  type Rating,
} from '@yardline/domain/findings';
import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { Card } from '@/components/card';
import { Notice } from '@/components/notice';
import { ListRow, Rows } from '@/components/rows';
import { Section } from '@/components/section';
import { Tag } from '@/components/tag';
import { text, type Tone } from '@/constants/theme';
import { formatKm, plural } from '@/format/numbers';
import { DamageMap } from './damage-map';
import { DamageTitle } from './damage-title';
import { PhotoPair } from './photo-pair';

export const RATING_TONES: Record<Rating, Tone> = { ok: 'success', damage: 'warning', missing: 'danger' };

interface FindingsProps {
  findings: Findings;
  previous: Findings | null;
}

const areaNames = (areas: Area[]): string => areas.map((area) => AREA_LABELS[area].toLowerCase()).join(', ');

/** What has changed since the previous inspection, in a few lines. */
export function Changes({ findings, previous }: FindingsProps): ReactNode {
  if (!previous) return <Text style={text.muted}>First inspection: there is nothing to compare with.</Text>;
  const { distance_km, new_damages, newly_damaged, newly_missing } = compareFindings(findings, previous);
  return (
    <Card>
      <Text style={text.overline}>Since the previous inspection</Text>
      {countNewDamage(findings, previous) === 0 && (
        <Notice tone="success" icon="checkmark-circle" message="No new damage" />
      )}
      {new_damages.length > 0 && <Notice message={plural(new_damages.length, 'new damage')} />}
      {newly_damaged.length > 0 && <Notice message={`Newly damaged: ${areaNames(newly_damaged)}`} />}
      {newly_missing.length > 0 && <Notice message={`Newly missing: ${areaNames(newly_missing)}`} />}
      <Notice
        icon="speedometer-outline"
        tone={distance_km < 0 ? 'warning' : 'neutral'}
        message={
          distance_km < 0
            ? `The odometer reads ${formatKm(-distance_km)} less`
            : `${formatKm(distance_km)} driven`
        }
      />
    </Card>
  );
}

export function Damages({ findings, previous }: FindingsProps): ReactNode {
  const repaired = previous ? compareFindings(findings, previous).repaired_damages : [];
  if (findings.damages.length + repaired.length === 0) return null;
  const earlierOf = (damage: Damage): string[] | null =>
    previous && [...new Set([...damage.earlier_photo_ids, ...earlierPhotoIds(damage, previous)])];
  const rank = (damage: Damage): number => Number(previous !== null && isKnownDamage(damage, previous));
  const newFirst = [...findings.damages.entries()].sort(([, a], [, b]) => rank(a) - rank(b));
  return (
    <Section title="Damage">
      {findings.damages.some(({ panel }) => panel) && (
        <DamageMap damages={findings.damages} previous={previous} />
      )}
      {newFirst.map(([index, damage]) => (
        <Card key={index}>
          <DamageTitle damage={damage} number={index + 1} previous={previous} />
          <PhotoPair earlier={earlierOf(damage)} present={damage.photo_ids} />
        </Card>
      ))}
      {repaired.map((damage, index) => (
        <Card key={index}>
          <DamageTitle damage={{ ...damage, photo_ids: [] }} previous={previous} />
        </Card>
      ))}
    </Section>
  );
}

export function Checklist({ items }: Pick<Findings, 'items'>): ReactNode {
  return (
    <Section title="Condition">
      <Rows>
        {items.map(({ area, rating, note }) => (
          <ListRow key={area} title={AREA_LABELS[area]} subtitle={note || null}>
            <Tag label={RATING_LABELS[rating]} tone={RATING_TONES[rating]} />
          </ListRow>
        ))}
      </Rows>
    </Section>
  );
}
