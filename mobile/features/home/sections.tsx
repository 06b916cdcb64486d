import type { ReactNode } from 'react';

/** Home's sections, top to bottom. Each decides who sees it, and draws nothing when it has nothing to show. */
export function HomeSections(): ReactNode {
  return (
    <>
      {/* drafts */}

      {/* arrivals */}

      {/* a carrier's jobs */}

      {/* a supplier's and a customer's work */}
    </>
  );
}
