import type { ReactNode } from 'react';
import { ListSection } from '@/components/list-section';
import { useTransportsInfiniteQuery } from './api';
import { TransportRow } from './transport-row';
import { useAfterQueue } from './use-jobs';

export function VehicleTransports({ vehicleId }: { vehicleId: string }): ReactNode {
  const transports = useTransportsInfiniteQuery({ vehicle_id: vehicleId, limit: 5 });
  const afterQueue = useAfterQueue();
  return (
    <ListSection title="Transports" query={transports} empty="No transports yet.">
      {(transport) => <TransportRow transport={afterQueue(transport)} />}
    </ListSection>
  );
}
