import type { Order, OrderFields } from '@yardline/domain/order';
import { useEffect, type ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { readableData } from '@/components/loaded';
import { useConditionQuery } from '@/features/condition/api';
import { DamageChoices } from '@/features/condition/damage-choices';

interface DamageFieldProps {
  control: Control<OrderFields, unknown, OrderFields>;
  order?: Order;
}

/** The car's open damages, and those that the order has already. */
export function DamageField({ control, order }: DamageFieldProps): ReactNode {
  const vehicleId = useWatch({ control, name: 'vehicle_id' });
  const { field, fieldState } = useController({ control, name: 'damage_ids' });
  const condition = readableData(useConditionQuery(vehicleId ?? '', { skip: !vehicleId }));
  const carried = order?.vehicle_id === vehicleId ? order.damages : [];
  const others = condition?.damages.filter(({ id }) => !carried.some((damage) => damage.id === id)) ?? [];
  const damages = [...carried, ...others];

  // A tick does not outlive its box: the damage was repaired, or is another car's.
  const ticked = field.value.filter((id) => damages.some((damage) => damage.id === id));
  const hasLostBox = (!vehicleId || condition !== undefined) && ticked.length < field.value.length;
  useEffect(() => {
    if (hasLostBox) field.onChange(ticked);
  });

  if (damages.length === 0 && !fieldState.error) return null;
  return (
    <DamageChoices
      label="Damage to repair, with its photos"
      damages={damages}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
