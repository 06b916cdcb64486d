import { photosBeforeOf, type SignedComparison } from '@yardline/domain/comparison';
import { AREA_LABELS, RATING_LABELS, type Damage, type Item, type Rating } from '@yardline/domain/findings';
import type { SignedRecord } from '@yardline/domain/handover';
import { readingInWords } from '@yardline/domain/odometer';
import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { Card } from '@/components/card';
import { Notice } from '@/components/notice';
import { DetailRow, ListRow, Rows } from '@/components/rows';
import { Section } from '@/components/section';
import { Tag } from '@/components/tag';
import { text, type Tone } from '@/constants/theme';
import { useQueue } from '@/features/outbox/hooks';
import { PhotoStrip } from '@/features/photos/photo-strip';
import { formatKm, plural } from '@/format/numbers';
import { useTimeFormat } from '@/hooks/use-time-format';
import { DamageMap } from './damage-map';
import { DamageTitle } from './damage-title';
import type { Earlier } from './earlier';
import { PhotoPair } from './photo-pair';
import { areaNames, NO_HISTORY, NO_NEW_DAMAGE, NOT_EXAMINED } from './wording';

export const RATING_TONES: Record<Rating, Tone> = { ok: 'success', damage: 'warning', missing: 'danger' };

/** What has changed since the previous examination, in a few lines. */
function Changes({ signed }: { signed: SignedComparison | null }): ReactNode {
  const format = useTimeFormat();
  if (!signed) return <Notice {...NOT_EXAMINED} />;
  if (signed.without_history)
    return (
      <Card>
        <Notice {...NO_HISTORY} />
      </Card>
    );
  const { since, distance_km, new_damages, newly_damaged, newly_missing } = signed;
  return (
    <Card>
      {since && <Text style={text.overline}>{`Since ${format.dateTime(since)}`}</Text>}
      {new_damages.length + newly_damaged.length === 0 && <Notice {...NO_NEW_DAMAGE} />}
      {new_damages.length > 0 && <Notice message={plural(new_damages.length, 'new damage')} />}
      {newly_damaged.length > 0 && <Notice message={`Newly damaged: ${areaNames(newly_damaged)}`} />}
      {newly_missing.length > 0 && <Notice message={`Newly missing: ${areaNames(newly_missing)}`} />}
      {distance_km !== null && (
        <Notice
          icon="speedometer-outline"
          tone={distance_km < 0 ? 'warning' : 'neutral'}
          message={
            distance_km < 0
              ? `The odometer reads ${formatKm(-distance_km)} less`
              : `${formatKm(distance_km)} driven`
          }
        />
      )}
    </Card>
  );
}

interface DamagesProps {
  damages: Damage[];
  signed: SignedComparison | null;
  earlier?: Earlier;
}

function Damages({ damages, signed, earlier }: DamagesProps): ReactNode {
  const repaired = signed?.repaired_damages ?? [];
  if (damages.length + repaired.length === 0) return null;
  const photosBefore = (damage: Damage): string[] | null => {
    // A known damage has photos of its own, which others of its panel would only confuse.
    if (damage.earlier_photo_ids.length > 0) return damage.earlier_photo_ids;
    return earlier ? photosBeforeOf(damage, earlier) : null;
  };
  const newFirst = [...damages.entries()].sort(([, a], [, b]) => Number(a.known) - Number(b.known));
  return (
    <Section title="Damage">
      {damages.some(({ panel }) => panel) && <DamageMap damages={damages} />}
      {newFirst.map(([index, damage]) => (
        <Card key={index}>
          <DamageTitle damage={damage} number={index + 1} withoutHistory={signed?.without_history} />
          <PhotoPair earlier={photosBefore(damage)} present={damage.photo_ids} />
        </Card>
      ))}
      {repaired.map((damage, index) => (
        <Card key={index}>
          <DamageTitle damage={{ ...damage, photo_ids: [] }} />
        </Card>
      ))}
    </Section>
  );
}

export function ItemRows({ items }: { items: Item[] }): ReactNode {
  return (
    <Rows>
      {items.map(({ area, rating, note }) => (
        <ListRow key={area} title={AREA_LABELS[area]} subtitle={note || null}>
          <Tag label={RATING_LABELS[rating]} tone={RATING_TONES[rating]} />
        </ListRow>
      ))}
    </Rows>
  );
}

function SignedPhotos({ record }: Pick<SignedFindingsProps, 'record'>): ReactNode {
  const { photo_ids, missing_photo_ids: missing } = record;
  const onThisDevice = useQueue().flatMap(({ photos }) => photos.map(({ id }) => id));
  if (photo_ids.length === 0) return null;
  return (
    <Section title="Photos">
      <PhotoStrip
        views={record.views}
        ids={photo_ids.filter((id) => !missing.includes(id) || onThisDevice.includes(id))}
      />
      {missing.length > 0 && (
        <Notice icon="cloud-upload-outline" message={`${plural(missing.length, 'photo')} still to come`} />
      )}
    </Section>
  );
}

interface SignedFindingsProps {
  record: Omit<SignedRecord, 'vehicle' | 'signature' | 'remarks'>;
  earlier?: Earlier;
  /** Stands in place of the record's photos, in a form that can still take more. */
  photos?: ReactNode;
}

/** All that stands above a signature. The form's review and every stored handover are drawn by it. */
export function SignedFindings({ record, earlier, photos }: SignedFindingsProps): ReactNode {
  const { as_signed, damages, items, odometer_km, fuel_pct } = record;
  return (
    <>
      <Changes signed={as_signed} />
      {photos}
      <Damages damages={damages} signed={as_signed} earlier={earlier} />
      {items.length > 0 && (
        <Section title="Condition">
          <ItemRows items={items} />
        </Section>
      )}
      {!photos && <SignedPhotos record={record} />}
      {(odometer_km !== null || fuel_pct !== null) && (
        <Rows>
          {odometer_km !== null && <DetailRow label="Odometer" value={readingInWords(record)} />}
          {fuel_pct !== null && <DetailRow label="Fuel or charge" value={`${fuel_pct}%`} />}
        </Rows>
      )}
    </>
  );
}
