import { findingsCount, type Handover, type HandoverKind } from '@yardline/domain/handover';
import type { Transport } from '@yardline/domain/transport';
import type { TransportHandovers } from '@yardline/domain/transport-handovers';

/** Loadings and deliveries, then the inspection that received the car. */
export function allRecords(evidence: TransportHandovers | undefined): Handover[] {
  return evidence ? [...evidence.handovers, ...(evidence.arrival ? [evidence.arrival] : [])] : [];
}

const isLoading = (kind: HandoverKind): boolean => kind === 'loading';

/** The records that tell how the transport's car looked at each end. */
export function recordsAtEnds(
  { vehicle_id }: Pick<Transport, 'vehicle_id'>,
  evidence: TransportHandovers | undefined,
): { atLoading: Handover[]; onArrival: Handover[] } {
  const telling = allRecords(evidence).filter(
    (record) => findingsCount(record) && record.vehicle_id === vehicle_id,
  );
  return {
    atLoading: telling.filter(({ kind }) => isLoading(kind)),
    onArrival: telling.filter(({ kind }) => !isLoading(kind)),
  };
}

export function storedPhotos(records: readonly Handover[]): string[] {
  return records.flatMap(({ photo_ids, missing_photo_ids }) =>
    photo_ids.filter((id) => !missing_photo_ids.includes(id)),
  );
}

/** The photos that are not of one marked damage, and so may show any part of the car. */
export function generalPhotos(records: readonly Handover[]): string[] {
  const ofDamage = records.flatMap(({ damages }) => damages.flatMap(({ photo_ids }) => photo_ids));
  return storedPhotos(records).filter((id) => !ofDamage.includes(id));
}
