import { isDeepStrictEqual } from 'node:util';
import type { Photo } from '@yardline/domain/photo';
import type { StepKind } from '@yardline/domain/handover';
import type { HandoverInput } from '@yardline/domain/transport-input';
import type { TransportDetail } from '@yardline/domain/transport';
import type { ProofInput } from '@yardline/domain/transport-input';
import { handoverAt } from '@yardline/domain/transport-steps';
import { sql } from 'kysely';
import { isAnyOf, jsonb } from '../../db/expressions';
import type { Tx } from '../../db/transaction';
import { found, ApiError } from '../../api-error';
import { photos } from './photo';
import { lockTransport, type LockedTransport } from '../transports/lock';
import { asDetail, liveTransports, readRow, readTransport } from '../transports/read';

/** A stored proof never changes. Sending the same one again is harmless; another is refused, not dropped. */
export async function storeProof(
  tx: Tx,
  transport: LockedTransport,
  handover: StepKind,
  input: ProofInput,
): Promise<void> {
  const { db, actor } = tx;
  const { id, org_id, carrier_org_id, number, proven, status } = transport.row;
  const { signature = null, odometer_km = null, note = null, photo_ids = [] } = input;
  const content = { signature, odometer_km, note, photo_ids };
  if (!signature && odometer_km === null && !note && photo_ids.length === 0) return;

  if (proven.includes(handover)) {
    const stored = await db
      .selectFrom('transport_proof')
      .select(['signature', 'odometer_km', 'note', 'photo_ids'])
      .where((eb) => eb.and({ transport_id: id, handover }))
      .executeTakeFirst();
    if (isDeepStrictEqual(stored, content)) return;
    throw new ApiError('conflict', `${number} already has a proof of ${handover}`);
  }
  if (handoverAt(status) !== handover) {
    throw new ApiError(
      'conflict',
      `A proof of ${handover} can be added only after the ${handover}, until the next step`,
    );
  }
  await db
    .insertInto('transport_proof')
    .values({
      ...content,
      signature: signature && jsonb(signature),
      transport_id: id,
      handover,
      org_id,
      carrier_org_id,
      recorded_by: actor.id,
      recorded_by_name: actor.name,
    })
    .execute();
  await db
    .updateTable('transport')
    .set({ proven: [...proven, handover] })
    .where('id', '=', id)
    .execute();
  transport.row = await readRow(tx, id);
  tx.emit({ type: 'transport.proof_added', record: transport.row, handover, proof: content });
}

export async function addProof(
  tx: Tx,
  id: string,
  { handover, ...proof }: HandoverInput,
): Promise<TransportDetail> {
  const transport = await lockTransport(tx, id);
  await storeProof(tx, transport, handover, proof);
  return asDetail(tx, transport.row);
}

export async function readTransportNote(
  tx: Tx,
  id: string,
): Promise<{ transport: TransportDetail; photos: Photo[] }> {
  const transport = await readTransport(tx, id);
  const named = transport.proofs.flatMap(({ photo_ids }) => photo_ids);
  return {
    transport,
    photos: await photos(tx).where('transport_id', '=', id).where(isAnyOf('id', named)).execute(),
  };
}

interface ProofPhoto {
  transportId: string;
  vehicleId: string;
  photoId: string;
}

/** The owner of the transport, if the caller can read it, or made a proof that still waits for this photo. */
export async function ownerOfProofPhoto(
  tx: Tx,
  { transportId, vehicleId, photoId }: ProofPhoto,
): Promise<string> {
  const readable = liveTransports(tx)
    .select('org_id')
    .where((eb) => eb.and({ id: transportId, vehicle_id: vehicleId }));
  const { org_id } = await tx.db
    .selectNoFrom(
      sql<
        string | null
      >`coalesce(${readable}, owner_awaiting_photo(${transportId}, ${vehicleId}, ${photoId}))`.as('org_id'),
    )
    .executeTakeFirstOrThrow();
  return found(org_id, 'Transport');
}
