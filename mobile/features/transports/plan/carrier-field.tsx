import type { ReactNode } from 'react';
import { Select } from '@/components/form/select';
import { OWN_DRIVER } from '../wording';
import { usePlan } from './plan-form';
import { useCarriers } from './use-carriers';

export function CarrierField({ none = OWN_DRIVER, hint }: { none?: string; hint?: string }): ReactNode {
  const { plan, change, errorOf } = usePlan();
  const carriers = useCarriers();
  const current = plan.carrier_org_id;
  // A carrier whose connection was revoked must not read as an own driver.
  const isListed = !current || carriers.some(({ value }) => value === current);
  return (
    <Select
      label="Carrier"
      none={none}
      hint={hint}
      choices={isListed ? carriers : [{ value: current, label: 'Not in your network' }, ...carriers]}
      value={current}
      onChange={(carrier_org_id) => change({ carrier_org_id })}
      error={errorOf('carrier_org_id')}
    />
  );
}
