import type { Order } from '@yardline/domain/order';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { readableData } from '@/components/loaded';
import { Notice } from '@/components/notice';
import { plural } from '@/format/numbers';
import { useConditionQuery } from './api';
import { RepairSheet } from './repair-sheet';

/** Finishing an order repairs nothing by itself, so staff are asked which of the car's open damage it ended. */
export function RepairedByOrder({ order, vehicleId }: { order: Order; vehicleId: string }): ReactNode {
  const [isMarking, setMarking] = useState(false);
  // An employee may have the order without the car, and is then not asked.
  const damages = readableData(useConditionQuery(vehicleId))?.damages ?? [];
  const named = damages.filter(({ id }) => order.damages.some((damage) => damage.id === id));
  return (
    <>
      {damages.length > 0 && (
        <Card>
          <Notice message={`The car still has ${plural(damages.length, 'open damage')} on record`} />
          <Button
            needsConnection
            size="small"
            variant="outlined"
            label="Mark repaired"
            onPress={() => setMarking(true)}
          />
        </Card>
      )}
      {isMarking && (
        <RepairSheet
          vehicleId={vehicleId}
          damages={damages}
          tickedIds={named.map(({ id }) => id)}
          note={`${order.number}: ${order.title}`}
          onClose={() => setMarking(false)}
        />
      )}
    </>
  );
}
