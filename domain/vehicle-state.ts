import { FIRST_DAY_KM } from './odometer';
import type { VehicleStatus } from './vehicle';

/** In the order that settles a tie in time. */
const EVENT_KINDS = ['creation', 'loading', 'delivery', 'edit', 'inspection', 'order_done'] as const;

/** Something that happened to a vehicle. A field that it did not set is null. */
export interface VehicleEvent {
  kind: (typeof EVENT_KINDS)[number];
  /** The vehicle, edit, transport, inspection or order that it comes from. */
  source_id: string;
  at: string;
  /** When the server heard of it. */
  received_at: string;
  status: VehicleStatus | null;
  location_id: string | null;
  mileage_km: number | null;
  /** Whether a person vouched for the mileage, so that it counts even when it is lower. */
  confirmed: boolean;
  /** The pickup that an inspection completed. */
  transport_id: string | null;
}

export interface VehicleState {
  status: VehicleStatus;
  location_id: string | null;
  mileage_km: number | null;
  /** Inspections whose reading is lower than the one before it and unconfirmed, or is a late outlier. */
  doubted_ids: string[];
}

/** The loading of the transport that has the car now, and the transports that had loaded it before. */
function onTheRoad(events: readonly VehicleEvent[]): { since: number; earlierIds: string[] } | undefined {
  const loadings = events.filter(({ kind }) => kind === 'loading');
  const present = loadings.find(
    ({ source_id }) => !events.some((other) => other.kind === 'delivery' && other.source_id === source_id),
  );
  if (!present) return undefined;
  const earlierIds = loadings.filter(({ at }) => at < present.at).map(({ source_id }) => source_id);
  return { since: Date.parse(present.at), earlierIds };
}

function inOrderOfHappening(events: readonly VehicleEvent[]): VehicleEvent[] {
  const road = onTheRoad(events);
  const timeOf = (event: VehicleEvent): number => {
    if (event.kind === 'creation') return Number.MIN_SAFE_INTEGER;
    // A delivery that was marked late must not take the car off the next truck.
    const isOvertaken = event.kind === 'delivery' && road?.earlierIds.includes(event.source_id);
    // A driver who taps late must not overrule the yard that has already received the car.
    const receipts = events.filter((other) => other.transport_id === event.source_id);
    const time = Math.min(...[event, ...receipts].map(({ at }) => Date.parse(at)));
    return road && isOvertaken ? Math.min(time, road.since - 1) : time;
  };
  return events
    .map((event) => ({ event, time: timeOf(event), rank: EVENT_KINDS.indexOf(event.kind) }))
    .sort((a, b) => a.time - b.time || a.rank - b.rank || (a.event.source_id < b.event.source_id ? -1 : 1))
    .map(({ event }) => event);
}

/** A reading that arrives late must not overturn a later one that was far lower, and that fitted until then. */
function isLateOutlier(event: VehicleEvent, later: VehicleEvent[], before: number): boolean {
  const highestFitting = (event.mileage_km ?? 0) - FIRST_DAY_KM;
  return later.some(
    ({ mileage_km, received_at }) =>
      received_at < event.received_at &&
      mileage_km !== null &&
      mileage_km >= before &&
      mileage_km < highestFitting,
  );
}

/** Status, location and mileage each come from the event that happened last among those that set them. */
export function vehicleState(events: readonly VehicleEvent[], hasOrderInProgress: boolean): VehicleState {
  const state: VehicleState = { status: 'incoming', location_id: null, mileage_km: null, doubted_ids: [] };
  const ordered = inOrderOfHappening(events);
  for (const [index, event] of ordered.entries()) {
    state.status = event.status ?? state.status;
    // Only an import or a correction sets In work as an event, and no other event would end it.
    if (event.kind === 'order_done' && state.status === 'in_work') state.status = 'in_stock';
    state.location_id = event.location_id ?? state.location_id;
    if (event.mileage_km === null) continue;
    const before = state.mileage_km ?? 0;
    const isOutlier = event.kind === 'inspection' && isLateOutlier(event, ordered.slice(index + 1), before);
    if (!isOutlier && (event.confirmed || event.mileage_km >= before)) state.mileage_km = event.mileage_km;
    else state.doubted_ids.push(event.source_id);
  }
  const isParked = state.status === 'in_stock' || state.status === 'returned';
  return hasOrderInProgress && isParked ? { ...state, status: 'in_work' } : state;
}
