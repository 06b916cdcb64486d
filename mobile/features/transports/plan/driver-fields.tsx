import type { Drivers } from '@yardline/domain/trip-input';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { choicesByName } from '@/components/choice';
import { Select } from '@/components/form/select';
import { TextBox } from '@/components/form/text-box';
import { Pill, PillRow } from '@/components/pill';
import { layout } from '@/constants/theme';
import { useProfile } from '@/store/hooks';
import { useDriversQuery } from '../trip/api';
import { usePlan } from './plan-form';
import type { DriverValues } from './use-job-edit';

type Driver = Drivers['items'][number];

/** Typing finds the others. */
const MAX_SUGGESTIONS = 8;

export const NO_DRIVER: DriverValues = {
  driver_user_id: null,
  driver_name: null,
  driver_phone: null,
  truck: null,
};

function valuesFor(driver: Driver | undefined): DriverValues {
  if (!driver) return NO_DRIVER;
  const { id, name, driver_phone, truck } = driver;
  return { driver_user_id: id, driver_name: name, driver_phone, truck };
}

/** The colleagues that the user may give this job, those who have driven before first. */
function useDrivers(carrierId: string | null): Driver[] {
  const { role, org_id, drives_only } = useProfile();
  const mayChoose = role !== 'employee' && !drives_only && (carrierId ?? org_id) === org_id;
  const { data = [] } = useDriversQuery(undefined, { skip: !mayChoose });
  const hasDriven = ({ driver_phone, truck }: Driver): boolean => Boolean(driver_phone ?? truck);
  return mayChoose ? [...data.filter(hasDriven), ...data.filter((driver) => !hasDriven(driver))] : [];
}

/** For a planner, while the job has no carrier. */
export function OwnDriverField(): ReactNode {
  const { plan, change, errorOf } = usePlan<DriverValues>();
  const drivers = useDrivers(plan.carrier_org_id);
  if (drivers.length === 0) return null;
  return (
    <Select
      label="Own driver"
      none="Not chosen yet"
      choices={choicesByName(drivers)}
      value={plan.driver_user_id}
      onChange={(id) => change(valuesFor(drivers.find((driver) => driver.id === id)))}
      error={errorOf('driver_user_id')}
    />
  );
}

/** A colleague, with the phone and truck that they had last, or just a name. */
export function DriverFields(): ReactNode {
  const { plan, change, errorOf } = usePlan<DriverValues>();
  const { role, drives_only } = useProfile();
  const typed = plan.driver_user_id ? '' : (plan.driver_name ?? '').trim().toLowerCase();
  const offered = useDrivers(plan.carrier_org_id).filter(({ name }) => name.toLowerCase().includes(typed));
  const onlyDrives = drives_only || role === 'employee';
  const hint = plan.driver_user_id ? 'They get this job in the app.' : undefined;
  const box = (field: 'driver_phone' | 'truck', label: string): ReactNode => (
    <TextBox
      label={label}
      inputMode={field === 'driver_phone' ? 'tel' : 'text'}
      autoCorrect={false}
      value={plan[field] ?? ''}
      onChange={(value) => change({ [field]: value || null })}
      error={errorOf(field)}
      style={layout.fill}
    />
  );
  return (
    <>
      {!onlyDrives && (
        <TextBox
          label="Driver"
          placeholder={offered.length > 0 ? 'Type a name, or pick a colleague' : undefined}
          autoCapitalize="words"
          value={plan.driver_name ?? ''}
          onChange={(name) => change({ driver_name: name || null, driver_user_id: null })}
          hint={hint}
          error={errorOf('driver_user_id') ?? errorOf('driver_name')}
        />
      )}
      {offered.length > 0 && (
        <PillRow>
          {offered.slice(0, MAX_SUGGESTIONS).map((driver) => (
            <Pill
              key={driver.id}
              icon="person-outline"
              label={driver.name}
              selected={driver.id === plan.driver_user_id}
              onPress={() => change(valuesFor(driver))}
            />
          ))}
        </PillRow>
      )}
      <View style={[layout.row, { alignItems: 'flex-start' }]}>
        {box('driver_phone', "Driver's phone")}
        {box('truck', 'Truck')}
      </View>
    </>
  );
}
