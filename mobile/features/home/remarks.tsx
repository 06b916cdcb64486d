import type { ReactNode } from 'react';
import { useRemarks } from '@/features/outbox/hooks';
import { RemarkCard } from '@/features/outbox/remark-card';

export function Remarks(): ReactNode {
  return useRemarks().map((remark) => <RemarkCard key={remark.id} remark={remark} />);
}
