import { AREA_LABELS } from '@yardline/domain/findings';
import type { Transport } from '@yardline/domain/transport';
import type { ReactNode } from 'react';
import { Card } from '@/components/card';
import { Notice } from '@/components/notice';
import { Section } from '@/components/section';
import { DamageTitle } from '@/features/condition/damage-title';
import { useJobs } from '../use-jobs';

/** What is wrong with the car of an open job, so that its driver knows before loading. */
export function KnownDamage({ transport }: { transport: Transport }): ReactNode {
  const job = useJobs().data?.items.find(
    ({ id, vehicle_id }) => id === transport.id && vehicle_id === transport.vehicle_id,
  );
  if (!job || job.condition.damages.length + job.condition.missing.length === 0) return null;
  const { damages, missing } = job.condition;
  return (
    <Section title="Known damage">
      <Card>
        {damages.map((damage, index) => (
          <DamageTitle key={damage.id} damage={{ ...damage, photo_ids: [] }} number={index + 1} />
        ))}
        {missing.map(({ area }) => (
          <Notice key={area} message={`Missing: ${AREA_LABELS[area].toLowerCase()}`} />
        ))}
      </Card>
    </Section>
  );
}
