import type { OpenDamage } from '@yardline/domain/condition';
import { repairInput, type RepairInput } from '@yardline/domain/vehicle-condition';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { TextField } from '@/components/form/fields';
import { FormSheet } from '@/components/form/form-screen';
import { useSchemaForm } from '@/components/form/use-form';
import { plural } from '@/format/numbers';
import { newId } from '@/platform/new-id';
import { toast } from '@/store/toast';
import { useMarkRepairedMutation } from './api';
import { DamageChoices } from './damage-choices';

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
      <DamageChoices
        label="Damage"
        damages={damages}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <TextField multiline control={form.control} name="note" label="Note (optional)" maxLength={1000} />
    </FormSheet>
  );
}
