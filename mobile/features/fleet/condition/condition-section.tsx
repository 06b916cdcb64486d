import { findingsCount } from '@yardline/domain/handover';
import { walkInVin } from '@yardline/domain/walk-in';
import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { Pending, readableData } from '@/components/loaded';
import { Notice } from '@/components/notice';
import { Section } from '@/components/section';
import { text } from '@/constants/theme';
import { useConditionQuery } from '@/features/condition/api';
import { startRepairOrder } from '@/features/condition/repair-order';
import { NOT_EXAMINED } from '@/features/condition/wording';
import { useYard } from '@/features/yard/use-yard';
import { useOnline } from '@/store/hooks';
import { History } from './history';
import { OpenDamages } from './open-damages';

/** A vehicle's open damage, and under it who had the car when. */
export function ConditionSection({ vehicleId }: { vehicleId: string }): ReactNode {
  const isWalkIn = walkInVin(vehicleId) !== null;
  const query = useConditionQuery(vehicleId, { skip: isWalkIn });
  const [loaded, canAsk, { yard }] = [readableData(query), useOnline() && !isWalkIn, useYard()];
  // The snapshot goes before a cached answer, since it also holds what is still in this phone's queue.
  const onDevice = canAsk ? undefined : yard?.vehicles.find(({ id }) => id === vehicleId);
  const condition = onDevice?.condition ?? loaded;
  if (!condition) {
    return (
      <Section title="Condition">
        <Pending query={query} />
      </Section>
    );
  }

  const { damages } = condition;
  const wasExamined =
    Boolean(onDevice?.last_inspection) ||
    loaded?.handovers.some((handover) => handover.examined && findingsCount(handover));
  const order = { label: 'Order repair', onPress: () => startRepairOrder(vehicleId, damages) };
  return (
    <>
      <Section title="Condition" action={canAsk && damages.length > 0 ? order : undefined}>
        {damages.length === 0 &&
          (wasExamined ? (
            <Notice tone="success" icon="checkmark-circle" message="No open damage" />
          ) : (
            <Notice {...NOT_EXAMINED} message={loaded ? 'Not examined yet' : 'Not inspected yet'} />
          ))}
        <OpenDamages vehicleId={vehicleId} condition={condition} traced={loaded?.damages} />
        {onDevice && (
          <Text style={text.muted}>
            This is what this device knew when it last had a signal, with what it has yet to send.
          </Text>
        )}
      </Section>
      {loaded && <History condition={loaded} />}
    </>
  );
}
