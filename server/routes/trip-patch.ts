import { isDeepStrictEqual } from 'node:util';
import { HANDOVER_DONE_LABELS } from '@yardline/domain/handover';
import { isOpen, TRANSPORT_STATUSES, type TransportStatus } from '@yardline/domain/transport';
import { handoverAt } from '@yardline/domain/transport-steps';
import { tripVersion, type Trip } from '@yardline/domain/trip';
import type { TripConfirmInput, TripPatch } from '@yardline/domain/trip-input';
import { etasOfCar, stopsOf } from '@yardline/domain/trip-stops';
import { ApiError, invalid } from '../api-error';
import type { Tx } from '../db/transaction';
import { demand, demandVersion } from '../models/accounts/permission';
import { declineTransports, demandDeclinable } from '../models/transports/carrier';
import { rowsIn, type LockedTransport } from '../models/transports/lock';
import type { TransportRow } from '../models/transports/read';
import type { TransportValues } from '../models/transports/save';
import { asTrip } from '../models/transports/trip';
import {
  demandAllFound,
  demandRoomOnTrip,
  joinTrip,
  leaveTrip,
  lockTrip,
  seatAmong,
} from '../models/transports/trip-members';
import { changeDetails, confirmWithDriver, takeStep } from './transport-patch';

// A change to a trip is a transport's own commands, given all its open cars at once.

const openOnes = (cars: LockedTransport[]): LockedTransport[] => cars.filter(({ row }) => isOpen(row.status));

function demandOpen(cars: LockedTransport[]): LockedTransport[] {
  const open = openOnes(cars);
  if (open.length === 0) throw new ApiError('conflict', `${cars[0]?.row.trip_number} has ended`);
  return open;
}

function waitingAt(cars: LockedTransport[], key: string, field: string): LockedTransport[] {
  const stop = stopsOf(rowsIn(cars)).find((each) => each.key === key);
  if (!stop) throw invalid(field, 'This trip has no such stop. It may have been changed.');
  return cars.filter(({ row }) => stop.waiting_ids.includes(row.id));
}

function etasByStop(
  cars: LockedTransport[],
  etas: TripPatch['stop_etas'] = [],
): (row: TransportRow) => TransportValues {
  for (const { stop } of etas) waitingAt(cars, stop, 'stop_etas');
  return (row) => etasOfCar(row, etas);
}

/** A car that has come this far already is left as it is. */
const isBehind = ({ row }: LockedTransport, status: TransportStatus): boolean =>
  status === 'requested'
    ? row.status !== status
    : TRANSPORT_STATUSES.indexOf(row.status) < TRANSPORT_STATUSES.indexOf(status);

/** When no car is left to take the step, a signature has nothing to be stored with. Only a repeat may succeed. */
function demandSignatureStored(cars: TransportRow[], { status, proof }: TripPatch): void {
  const kind = status && handoverAt(status);
  if (!kind || !proof?.signature) return;
  const proofs = cars.flatMap((car) => car.proofs).filter(({ handover }) => handover === kind);
  if (proofs.some(({ signature }) => isDeepStrictEqual(signature, proof.signature))) return;
  const done = HANDOVER_DONE_LABELS[kind].toLowerCase();
  throw new ApiError(
    'conflict',
    `These cars are ${done} already, so the signature was not stored. Add it as a proof.`,
  );
}

async function changeCars(
  tx: Tx,
  cars: LockedTransport[],
  joining: LockedTransport[],
  patch: TripPatch,
): Promise<void> {
  const { add_transport_ids = [], remove_transport_ids = [] } = patch;
  if (add_transport_ids.length + remove_transport_ids.length === 0) return;
  demand(tx, 'planTransports', 'change the cars of a trip');
  demandAllFound([...cars, ...joining], add_transport_ids, 'add_transport_ids');
  const leaving = cars.filter(({ row }) => remove_transport_ids.includes(row.id));
  const staying = rowsIn(cars.filter((car) => !leaving.includes(car)));
  if (staying.length + joining.length === 0)
    throw invalid('remove_transport_ids', 'A trip keeps at least one car');
  demandRoomOnTrip([...staying, ...rowsIn(joining)], 'add_transport_ids');
  if (joining.length > 0) {
    await joinTrip(tx, joining, seatAmong(rowsIn(cars)), patch.confirm);
    // One request among them would make the whole trip read as a request again.
    const isScheduled = cars.every(({ row }) => row.status !== 'requested');
    const requests = joining.filter(({ row }) => row.status === 'requested' && !row.declined_at);
    if (isScheduled) await takeStep(tx, requests, 'scheduled', {});
  }
  await leaveTrip(tx, leaving);
}

export async function patchTrip(tx: Tx, id: string, patch: TripPatch): Promise<Trip> {
  const { add_transport_ids, remove_transport_ids, stop, stop_etas, version, ...change } = patch;
  const { status, proof, confirm, reason, occurred_at, ...details } = change;
  const locked = await lockTrip(tx, id, { transportIds: add_transport_ids });
  demandVersion(tripVersion(rowsIn(locked.cars)), version, 'trip');
  if (proof && !(status && handoverAt(status)))
    throw invalid('proof', 'A proof goes with loading or delivery');
  if (stop && 'carrier_org_id' in details) throw invalid('stop', 'A carrier is for the whole trip');
  await changeCars(tx, locked.cars, locked.others, patch);

  const cars = [...locked.cars, ...locked.others].filter(({ row }) => row.trip_id === id);
  const isAskedAgain = cars.some(({ row }) => row.status === status);
  if (stop_etas || Object.keys(details).length > 0 || (status && !isAskedAgain)) demandOpen(cars);
  const concerned = stop ? waitingAt(cars, stop, 'stop') : openOnes(cars);
  // At a loading stop, `eta` is the time of arriving there.
  const { eta, ...rest } = change;
  const atStop = stop?.startsWith('loading') && 'eta' in change ? { ...rest, loading_eta: eta } : change;
  await changeDetails(tx, concerned, atStop, { isWholeTrip: true, etasOf: etasByStop(cars, stop_etas) });
  if (status) {
    const behind = concerned.filter((car) => isBehind(car, status));
    if (behind.length === 0) demandSignatureStored(rowsIn(cars), patch);
    await takeStep(tx, behind, status, change);
  }
  return asTrip(tx, id, rowsIn(cars));
}

export async function confirmTrip(
  tx: Tx,
  id: string,
  { stop_etas, version, ...driver }: TripConfirmInput,
): Promise<Trip> {
  const { cars } = await lockTrip(tx, id);
  demandVersion(tripVersion(rowsIn(cars)), version, 'trip');
  await confirmWithDriver(tx, demandOpen(cars), driver, {
    isWholeTrip: true,
    etasOf: etasByStop(cars, stop_etas),
  });
  return asTrip(tx, id, rowsIn(cars));
}

export async function declineTrip(tx: Tx, id: string, reason: string): Promise<void> {
  const open = demandOpen((await lockTrip(tx, id)).cars);
  const rows = rowsIn(open);
  for (const row of rows) demandDeclinable(tx, row);
  await declineTransports(tx.asEffects(rows[0]?.org_id ?? tx.actor.org_id), open, reason, 'whole trip');
}
