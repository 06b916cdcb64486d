import type { ReactNode } from 'react';
import { PartnerWork } from '@/features/orders/sections';

/** Home's sections, top to bottom. Each decides who sees it, and draws nothing when it has nothing to show. */
export function HomeSections(): ReactNode {
  return (
    <>
      {/* drafts */}

      {/* arrivals */}

      {/* a carrier's jobs */}

      <PartnerWork />
    </>
  );
}
