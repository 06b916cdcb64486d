import type { OpenDamage } from '@yardline/domain/condition';
import { describeDamage } from '@yardline/domain/findings';
import { Fragment, type ReactNode } from 'react';
import { FieldFrame } from '@/components/form/field-frame';
import { Checkbox } from '@/components/form/options';
import { PhotoStrip } from '@/features/photos/photo-strip';
import { joined } from '@/format/words';

interface DamageChoicesProps {
  label: string;
  damages: readonly OpenDamage[];
  /** The ids of the ticked ones. */
  value: readonly string[];
  onChange: (ids: string[]) => void;
  error?: string;
}

export function DamageChoices({ label, damages, value, onChange, error }: DamageChoicesProps): ReactNode {
  return (
    <FieldFrame label={label} error={error}>
      {damages.map(({ id, ...damage }, index) => (
        <Fragment key={id}>
          <Checkbox
            label={`${index + 1}. ${describeDamage(damage)}`}
            hint={joined(damage.note, damage.photo_ids.length === 0 && 'No photo')}
            value={value.includes(id)}
            onChange={(ticked) => onChange(ticked ? [...value, id] : value.filter((other) => other !== id))}
          />
          <PhotoStrip ids={damage.photo_ids} />
        </Fragment>
      ))}
    </FieldFrame>
  );
}
