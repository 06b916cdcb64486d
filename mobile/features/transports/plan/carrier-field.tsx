import type { ReactNode } from 'react';
import { Select } from '@/components/form/select';
import { OWN_DRIVER } from '../wording';
import { NO_DRIVER, OwnDriverField } from './driver-fields';
import { usePlan } from './plan-form';
import { useCarriers } from './use-carriers';
import type { DriverValues } from './use-job-edit';

export function CarrierField({ none = OWN_DRIVER, hint }: { none?: string; hint?: string }): ReactNode {
  const { plan, initial, change, errorOf } = usePlan<DriverValues>();
  const carriers = useCarriers();
  const current = plan.carrier_org_id;
  // A carrier whose connection was revoked must not read as an own driver.
  const isListed = !current || carriers.some(({ value }) => value === current);

  /** A driver belongs to their carrier. */
  function choose(carrier_org_id: string | null): void {
    const { driver_user_id, driver_name, driver_phone, truck } =
      carrier_org_id === initial.carrier_org_id ? initial : NO_DRIVER;
    change({ carrier_org_id, driver_user_id, driver_name, driver_phone, truck });
  }

  return (
    <>
      <Select
        label="Carrier"
        none={none}
        hint={hint}
        choices={isListed ? carriers : [{ value: current, label: 'Not in your network' }, ...carriers]}
        value={current}
        onChange={choose}
        error={errorOf('carrier_org_id')}
      />
      <OwnDriverField />
    </>
  );
}
