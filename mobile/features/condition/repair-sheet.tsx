import type { OpenDamage } from '@yardline/domain/condition';
import { describeDamage } from '@yardline/domain/findings';
import { repairInput, type RepairInput } from '@yardline/domain/vehicle-condition';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { FieldFrame } from '@/components/form/field-frame';
import { TextField } from '@/components/form/fields';
import { FormSheet } from '@/components/form/form-screen';
import { Checkbox } from '@/components/form/options';
import { useSchemaForm } from '@/components/form/use-form';
import { plural } from '@/format/numbers';
import { newId } from '@/platform/new-id';
import { toast } from '@/store/toast';
import { useMarkRepairedMutation } from './api';

interface RepairSheetProps {
  vehicleId: string;
  damages: readonly OpenDamage[];
  tickedIds: string[];
  note?: string;
  onClose: () => void;
}

export function RepairSheet({
  vehicleId,
  tickedIds,
  note = '',
  onClose,
  ...props
}: RepairSheetProps): ReactNode {
  // A refresh must not take away a box that is ticked.
  const [damages] = useState(props.damages);
  const [markRepaired] = useMarkRepairedMutation();
  const form = useSchemaForm(repairInput, { id: newId(), damage_ids: tickedIds, note });
  const { field, fieldState } = useController({ control: form.control, name: 'damage_ids' });

  async function save(input: RepairInput): Promise<void> {
    const { repairs } = await markRepaired({ vehicleId, ...input }).unwrap();
    const count = repairs.find(({ id }) => id === input.id)?.damages.length;
    if (count) toast.success(`${plural(count, 'damage')} marked repaired`);
    else toast.info('This was already marked repaired');
    onClose();
  }

  return (
    <FormSheet
      title="What was repaired?"
      submitLabel="Save repair"
      form={form}
      onSubmit={save}
      onClose={onClose}
    >
      <FieldFrame label="Damage" error={fieldState.error?.message}>
        {damages.map(({ id, ...damage }, index) => (
          <Checkbox
            key={id}
            label={`${index + 1}. ${describeDamage(damage)}`}
            hint={damage.note}
            value={field.value.includes(id)}
            onChange={(ticked) =>
              field.onChange(ticked ? [...field.value, id] : field.value.filter((other) => other !== id))
            }
          />
        ))}
      </FieldFrame>
      <TextField multiline control={form.control} name="note" label="Note (optional)" maxLength={1000} />
    </FormSheet>
  );
}
