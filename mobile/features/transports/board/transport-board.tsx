import type { ReactNode } from 'react';
import { PagedList } from '@/components/paged-list';
import { EmptyState } from '@/components/states';
import { useTransportsInfiniteQuery } from '../api';
import { TransportCard } from '../transport-card';

export function TransportBoard(): ReactNode {
  return (
    <PagedList
      query={useTransportsInfiniteQuery({ open: true })}
      renderItem={(transport) => <TransportCard transport={transport} />}
      empty={<EmptyState icon="trail-sign-outline" title="No open transports" />}
    />
  );
}
