import type { ReactNode } from 'react';
import { Drafts } from '@/features/inspections/sections';
import { PartnerWork } from '@/features/orders/partner-work';
import { CarrierJobs } from '@/features/transports/carrier-jobs';
import { Arrivals } from '@/features/yard/arrivals';
import { FirstSteps } from './first-steps';

/** Home's sections, top to bottom. Each decides who sees it, and draws nothing when it has nothing to show. */
export function HomeSections(): ReactNode {
  return (
    <>
      <FirstSteps />
      <Drafts />
      <Arrivals />
      <CarrierJobs />
      <PartnerWork />
    </>
  );
}
