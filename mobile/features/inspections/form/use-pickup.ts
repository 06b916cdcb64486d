import { skipToken } from '@reduxjs/toolkit/query';
import type { Transport } from '@yardline/domain/transport';
import {
  isDue,
  isYetToLeave,
  pickupsOf,
  pickupToLink,
  standsAt,
  type YardVehicle,
} from '@yardline/domain/yard';
import { readableData } from '@/components/loaded';
import type { Answers, Pickup } from '@/features/handover/answers';
import { useTransportQuery } from '@/features/transports/api';
import { useYard } from '@/features/yard/use-yard';
import { useProfile } from '@/store/hooks';
import { serverNow } from '@/store/store';
import { mayInspectAt } from './subject';

function asPickup(transport: Transport, vehicleId: string): Pickup | null {
  const { id, number, type, status, vehicle_id, window_start, to_location_id, to_location_name } = transport;
  if (type !== 'pickup' || vehicle_id !== vehicleId || !to_location_id) return null;
  if (status === 'cancelled' || status === 'delivered') return null;
  const { from_address, from_location_id, from_location_name } = transport;
  return {
    ...{ transport_id: id, number, status, window_start, from_address, from_location_id, from_location_name },
    to_location_id,
    to_location_name: to_location_name ?? '',
  };
}

/**
 * The pickup that the inspection can complete, and whether it does. The one in the URL comes first. A draft's own
 * gives way to one that is on the road, and is dropped once it has ended.
 */
export function usePickup(
  vehicle: YardVehicle,
  urlTransportId: string | undefined,
  form: Answers,
): { pickup: Pickup | null; isLinked: boolean; isEarly?: boolean } {
  const vehicleId = vehicle.id;
  const profile = useProfile();
  const { yard } = useYard();
  const today = { zone: profile.organisation.timezone, now: serverNow() };
  const arrivals = yard ? pickupsOf(yard, vehicleId) : [];
  const wantedId = urlTransportId ?? form.pickup?.transport_id;
  const listed = arrivals.find(({ transport_id }) => transport_id === wantedId);
  const kept = form.pickup?.transport_id === wantedId ? form.pickup : null;
  // The snapshot lists every pickup that is due, but may leave out one that is far ahead.
  const hasEnded = !listed && yard !== null && kept && isDue(kept, today);
  const query = useTransportQuery(wantedId && !listed && !hasEnded ? wantedId : skipToken);
  const answered = readableData(query);
  const wanted = listed ?? (hasEnded ? null : answered ? asPickup(answered, vehicleId) : kept);

  const destinations = arrivals.map(({ to_location_id }) => to_location_id);
  const due = pickupToLink(arrivals, { vehicleId, locationIds: destinations });
  const isOvertaken = !urlTransportId && due?.status === 'in_transit';
  const pickup = (isOvertaken ? due : (wanted ?? due)) ?? null;
  if (!pickup || !mayInspectAt(profile, pickup.to_location_id)) return { pickup: null, isLinked: false };
  const isEarly = !isDue(pickup, today);
  if (form.link?.transport_id === pickup.transport_id)
    return { pickup, isEarly, isLinked: form.link.is_linked };

  const mayBeAtItsStart = isYetToLeave(pickup) && mayInspectAt(profile, pickup.from_location_id ?? '');
  const isAtItsEnd = form.location_id ? form.location_id === pickup.to_location_id : !mayBeAtItsStart;
  // A car that is here already has not come early: it has yet to leave before that pickup brings it back.
  const hasArrived = isAtItsEnd && !(isEarly && standsAt(vehicle, pickup.to_location_id));
  return { pickup, isEarly, isLinked: pickup.transport_id === urlTransportId || hasArrived };
}
