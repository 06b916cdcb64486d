import type { Order } from '@yardline/domain/order';
import type { ReactNode } from 'react';
import { Card } from '@/components/card';
import { Section } from '@/components/section';
import { DamageTitle } from '@/features/condition/damage-title';
import { PhotoStrip } from '@/features/photos/photo-strip';

export function OrderDamages({ order: { damages } }: { order: Order }): ReactNode {
  if (damages.length === 0) return null;
  return (
    <Section title="Damage to repair">
      {damages.map((damage, index) => (
        <Card key={damage.id}>
          <DamageTitle damage={damage} number={index + 1} />
          <PhotoStrip ids={damage.photo_ids} />
        </Card>
      ))}
    </Section>
  );
}
