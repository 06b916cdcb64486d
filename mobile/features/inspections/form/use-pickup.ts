import { skipToken } from '@reduxjs/toolkit/query';
import { isOpen } from '@yardline/domain/transport';
import { pickupToLink } from '@yardline/domain/yard';
import { useTransportQuery } from '@/features/transports/api';
import { useYard } from '@/features/yard/use-yard';
import { useKeptFresh } from '@/hooks/use-kept-fresh';
import { useProfile } from '@/store/hooks';
import { serverNow } from '@/store/store';
import type { Pickup } from './answers';

/** The pickup that the inspection would complete: the one asked for, its draft's, or one that is due here. */
export function usePickup(
  vehicleId: string,
  askedId: string | undefined,
  drafted: Pickup | null,
): Pickup | null {
  const { role, location_ids, organisation } = useProfile();
  const arrivals = (useYard().yard?.arrivals ?? []).filter(({ vehicle_id }) => vehicle_id === vehicleId);
  const listed = arrivals.find(({ transport_id }) => transport_id === askedId);
  const query = useTransportQuery(askedId && !listed ? askedId : skipToken);
  useKeptFresh(query);
  const asked = query.currentData;
  if (listed) return listed;
  if (
    asked?.type === 'pickup' &&
    asked.vehicle_id === vehicleId &&
    asked.to_location_id &&
    isOpen(asked.status)
  ) {
    return { transport_id: asked.id, number: asked.number, to_location_id: asked.to_location_id };
  }
  if (drafted) return arrivals.find(({ transport_id }) => transport_id === drafted.transport_id) ?? drafted;
  return pickupToLink(arrivals, {
    vehicleId,
    locationIds: role === 'admin' ? arrivals.map(({ to_location_id }) => to_location_id) : location_ids,
    zone: organisation.timezone,
    now: serverNow(),
  });
}
