import type { OpenDamage } from '@yardline/domain/condition';
import { describeDamage } from '@yardline/domain/findings';
import type { ReactNode } from 'react';
import { FieldFrame } from '@/components/form/field-frame';
import { Checkbox } from '@/components/form/options';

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
        <Checkbox
          key={id}
          label={`${index + 1}. ${describeDamage(damage)}`}
          hint={damage.note}
          value={value.includes(id)}
          onChange={(ticked) => onChange(ticked ? [...value, id] : value.filter((other) => other !== id))}
        />
      ))}
    </FieldFrame>
  );
}
