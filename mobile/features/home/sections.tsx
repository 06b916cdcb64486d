import type { ReactNode } from 'react';
import { PartnerWork } from '@/features/orders/partner-work';
import { CarrierJobs } from '@/features/transports/driving/carrier-jobs';
import { NextStop } from '@/features/transports/driving/next-stop';
import { Arrivals } from './arrivals';
import { Attention } from './attention';
import { Drafts } from './drafts';
import { FirstSteps } from './first-steps';
import { Remarks } from './remarks';

/** Home's sections, top to bottom. Each decides who sees it, and draws nothing when it has nothing to show. */
export function HomeSections(): ReactNode {
  return (
    <>
      <FirstSteps />
      <Remarks />
      <NextStop />
      <Drafts />
      <Attention />
      <Arrivals />
      <CarrierJobs />
      <PartnerWork />
    </>
  );
}
