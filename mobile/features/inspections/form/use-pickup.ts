import { skipToken } from '@reduxjs/toolkit/query';
import { isOpen } from '@yardline/domain/transport';
import { pickupToLink } from '@yardline/domain/yard';
import { useTransportQuery } from '@/features/transports/api';
import { useYard } from '@/features/yard/use-yard';
import { useKeptFresh } from '@/hooks/use-kept-fresh';
import { useProfile } from '@/store/hooks';
import { serverNow } from '@/store/store';
import type { Pickup } from './answers';

/** The pickup that the inspection completes: the one in the URL, else the draft's, else one that is due here. */
export function usePickup(
  vehicleId: string,
  urlTransportId: string | undefined,
  fromDraft: Pickup | null,
): Pickup | null {
  const { role, location_ids, organisation } = useProfile();
  const arrivals = (useYard().yard?.arrivals ?? []).filter(({ vehicle_id }) => vehicle_id === vehicleId);
  const listed = arrivals.find(({ transport_id }) => transport_id === urlTransportId);
  const query = useTransportQuery(urlTransportId && !listed ? urlTransportId : skipToken);
  useKeptFresh(query);
  const fromUrl = query.currentData;
  if (listed) return listed;
  if (
    fromUrl?.type === 'pickup' &&
    fromUrl.vehicle_id === vehicleId &&
    fromUrl.to_location_id &&
    isOpen(fromUrl.status)
  ) {
    return { transport_id: fromUrl.id, number: fromUrl.number, to_location_id: fromUrl.to_location_id };
  }
  if (fromDraft)
    return arrivals.find(({ transport_id }) => transport_id === fromDraft.transport_id) ?? fromDraft;
  return pickupToLink(arrivals, {
    vehicleId,
    locationIds: role === 'admin' ? arrivals.map(({ to_location_id }) => to_location_id) : location_ids,
    zone: organisation.timezone,
    now: serverNow(),
  });
}
