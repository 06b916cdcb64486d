import { ANY_OWN_DRIVER, carrierLane, driverLane, type Lane } from '@yardline/domain/week-plan';
import { useCarriers } from '@/features/transports/plan/use-carriers';
import { useDriversQuery } from '@/features/transports/trip/api';

/** Everyone who could be given a job, with recent carriers first. Colleagues are loaded only when asked for. */
export function useLanes(withColleagues: boolean): Lane[] {
  const carriers = useCarriers();
  const { data: drivers = [] } = useDriversQuery(undefined, { skip: !withColleagues });
  return [
    ...carriers.map(({ value, label }) => carrierLane(value, label)),
    ANY_OWN_DRIVER,
    ...(withColleagues ? drivers : []).map(({ id, name }) => driverLane(id, name)),
  ];
}
