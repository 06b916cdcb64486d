import { LIMITS } from '@yardline/domain/limits';
import { TOO_MANY_PHOTOS, type PhotoInput, type PhotoReceipt } from '@yardline/domain/photo';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import type { Created } from '../../db/create-once';
import type { EffectsTx, Tx } from '../../db/transaction';
import { preparePhoto, type PreparedPhoto } from '../../media/images';
import { newStorageKey, removePhotoFiles, writePhotoFiles } from '../../media/photo-files';
import type { MediaStore } from '../../media/store';
import { ApiError, found, invalid } from '../../api-error';
import { demandEarlierCare, isInCare, noLaterThanNow } from './custody';
import { demand } from '../accounts/permission';
import { lockVehicles } from '../vehicles/vehicle-lock';
import { refreshVehicleSummary } from './vehicle-summary';

export interface SentPhoto extends PhotoInput {
  vehicle_id: string;
  upload_sha256: string;
  read(): Promise<Buffer>;
}

type Arriving = SentPhoto & { id: string; taken_at: string; storage_key: string };
type Transact = <Result>(work: (tx: Tx) => Promise<Result>) => Promise<Result>;

interface PhotoInspection {
  id: string;
  vehicle_id: string;
  former_vehicle_ids: string[];
  recorded_by: string;
  photo_ids: string[];
  deleted_at: string | null;
}

const idInUse = (): ApiError => new ApiError('conflict', 'This id is in use for another photo');

/** The stored inspection that the photo names, or that names the photo. */
async function inspectionOf({ db }: EffectsTx, photo: Arriving): Promise<PhotoInspection | undefined> {
  const query = db
    .selectFrom('handover')
    .select(['id', 'vehicle_id', 'former_vehicle_ids', 'recorded_by', 'photo_ids', 'deleted_at'])
    .where(sql<boolean>`is_inspection`);
  if (photo.inspection_id) return query.where('id', '=', photo.inspection_id).executeTakeFirst();
  const listing = query.where(sql<boolean>`${photo.id} = any(photo_ids)`);
  const movedAway = sql<boolean>`was_moved and ${photo.vehicle_id} = any(former_vehicle_ids)`;
  return listing
    .where('vehicle_id', '=', photo.vehicle_id)
    .unionAll(listing.where(movedAway))
    .executeTakeFirst();
}

/** A phone still names the car that the inspection was made for, after an admin has moved it. */
function isOfItsCar(photo: Arriving, inspection: PhotoInspection): boolean {
  return [inspection.vehicle_id, ...inspection.former_vehicle_ids].includes(photo.vehicle_id);
}

/** Whoever may send a transport's handover may send its photos, before or after. */
async function ownerOfJobPhoto({ db }: Tx, { id, vehicle_id, transport_id }: Arriving): Promise<string> {
  const owner = sql<string | null>`coalesce(
    owner_of_job(${transport_id}, ${vehicle_id}), owner_awaiting_photo(${transport_id}, ${vehicle_id}, ${id}))`;
  return found((await db.selectNoFrom(owner.as('org_id')).executeTakeFirstOrThrow()).org_id, 'Transport');
}

/** Refuses a photo that the caller may not add. Answers the rights to store it with, which are its owner's. */
async function rightsToStore(tx: Tx, photo: Arriving): Promise<EffectsTx> {
  const { id: photoId, vehicle_id: vehicleId } = photo;
  if (photo.transport_id) return tx.asEffects(await ownerOfJobPhoto(tx, photo));

  const { actor } = tx;
  const isInCareNow = await isInCare(tx, vehicleId);
  // The same words for any car, so that they do not tell whether it exists.
  if (!isInCareNow && actor.role === 'external')
    throw new ApiError(
      'not_found',
      'Vehicle not found. A carrier’s photo needs the transport_id of its job.',
    );
  const effects = tx.asEffects(actor.org_id);
  const inspection = await inspectionOf(effects, photo);
  const isAwaited =
    inspection?.recorded_by === actor.id &&
    isOfItsCar(photo, inspection) &&
    inspection.photo_ids.includes(photoId);
  if (isAwaited) return effects;
  if (!isInCareNow) await demandEarlierCare(effects, vehicleId, photo.taken_at, Boolean(photo.inspection_id));
  if (photo.inspection_id) demand(tx, 'inspect', 'add photos to an inspection');
  if (inspection && !isOfItsCar(photo, inspection)) {
    throw invalid('inspection_id', 'This inspection is of another vehicle');
  }
  if (inspection && inspection.recorded_by !== actor.id)
    demand(tx, 'administer', "add to a colleague's inspection");
  return effects;
}

async function storedBefore(effects: EffectsTx, photo: Arriving): Promise<PhotoReceipt | undefined> {
  const stored = await effects.db
    .selectFrom('photo')
    .selectAll()
    .where('id', '=', photo.id)
    .executeTakeFirst();
  if (!stored) return undefined;
  const { vehicle_id, inspection_id } = stored;
  const movedWith =
    vehicle_id !== photo.vehicle_id &&
    inspection_id &&
    (await inspectionOf(effects, { ...photo, inspection_id }));
  const isRepeat =
    stored.upload_sha256 === photo.upload_sha256 &&
    (movedWith ? isOfItsCar(photo, movedWith) : vehicle_id === photo.vehicle_id) &&
    stored.transport_id === (photo.transport_id ?? null) &&
    (!photo.inspection_id || inspection_id === photo.inspection_id);
  if (!isRepeat) throw idInUse();
  return { id: stored.id, storage_key: stored.storage_key };
}

/** Refuses a photo past the limit. One that its inspection or proof lists is always taken. */
async function demandRoom(
  { db, actor }: EffectsTx,
  photo: Arriving,
  inspection: PhotoInspection | undefined,
): Promise<void> {
  const { transport_id } = photo;
  const recordId = transport_id ?? photo.inspection_id;
  if (!recordId) return;
  const proofs = transport_id
    ? await db
        .selectFrom('handover')
        .select('photo_ids')
        .where((eb) => eb.and({ transport_id, is_inspection: false }))
        .unionAll(
          db.selectFrom('transport_problem').select('photo_ids').where('transport_id', '=', transport_id),
        )
        .execute()
    : [];
  const named = inspection?.photo_ids ?? proofs.flatMap(({ photo_ids }) => photo_ids);
  if (named.includes(photo.id)) return;
  const stored = await db
    .selectFrom('photo')
    .select('id')
    .where('vehicle_id', '=', inspection?.vehicle_id ?? photo.vehicle_id)
    .where(transport_id ? 'transport_id' : 'inspection_id', '=', recordId)
    .where('uploader_org_id', '=', actor.org_id)
    .execute();
  // A transport's photos that no proof lists yet count towards their sender's next proof.
  const taken = stored.filter(({ id }) => !named.includes(id)).length + (inspection ? named.length : 0);
  if (taken >= LIMITS.photosPerRecord) throw invalid('file', TOO_MANY_PHOTOS);
}

/** Notes the file that is about to be written, so that it can be cleared if its photo is never stored. */
async function announceUpload(tx: Tx, photo: Arriving): Promise<PhotoReceipt | undefined> {
  const effects = await rightsToStore(tx, photo);
  const repeat = await storedBefore(effects, photo);
  if (repeat) return repeat;
  await effects.db
    .insertInto('photo_upload')
    .values({ storage_key: photo.storage_key, org_id: effects.ownerId })
    .execute();
  return undefined;
}

/** The car that the photo belongs to: its inspection's, which an admin may be moving at this moment. */
async function lockItsCar(
  effects: EffectsTx,
  photo: Arriving,
): Promise<{ inspection?: PhotoInspection; vehicle_id: string }> {
  const read = async (): ReturnType<typeof lockItsCar> => {
    const inspection = photo.transport_id ? undefined : await inspectionOf(effects, photo);
    return { inspection, vehicle_id: inspection?.vehicle_id ?? photo.vehicle_id };
  };
  const before = await read();
  await lockVehicles(effects, effects.ownerId, [before.vehicle_id]);
  const after = await read();
  if (after.vehicle_id !== before.vehicle_id)
    throw new ApiError('unavailable', 'Its inspection has just been moved. Send it again.');
  return after;
}

async function storePhoto(tx: Tx, photo: Arriving, image: PreparedPhoto): Promise<Created<PhotoReceipt>> {
  const { id, transport_id, storage_key, upload_sha256, taken_at } = photo;
  const effects = await rightsToStore(tx, photo);
  const { db, actor, ownerId: org_id } = effects;
  const { inspection, vehicle_id } = await lockItsCar(effects, photo);
  const repeat = await storedBefore(effects, photo);
  if (repeat) return { isNew: false, record: repeat };
  await demandRoom(effects, photo, inspection);

  const announced = await db
    .deleteFrom('photo_upload')
    .where((eb) => eb.and({ storage_key, abandoned: false }))
    .executeTakeFirstOrThrow();
  if (!announced.numDeletedRows)
    throw new ApiError('unavailable', 'The upload took too long. Send it again.');
  const inserted = await db
    .insertInto('photo')
    .values({
      ...{ id, org_id, vehicle_id, transport_id, storage_key, upload_sha256, taken_at },
      inspection_id: inspection?.id ?? photo.inspection_id,
      deleted_at: inspection?.deleted_at,
      sha256: image.sha256,
      width: image.width,
      height: image.height,
      uploader_org_id: actor.org_id,
    })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  if (!inserted.numInsertedOrUpdatedRows) throw idInUse();
  if (!transport_id) await refreshVehicleSummary(effects, vehicle_id);
  return { isNew: true, record: { id, storage_key } };
}

/** Two short transactions with the image work between them. The files are flushed before the row commits. */
export async function addPhoto(
  transact: Transact,
  media: MediaStore,
  sent: SentPhoto,
): Promise<Created<PhotoReceipt>> {
  const key = newStorageKey();
  const photo = {
    ...sent,
    id: sent.id ?? newId(),
    taken_at: noLaterThanNow(sent.taken_at),
    storage_key: key,
  };
  const repeat = await transact((tx) => announceUpload(tx, photo));
  if (repeat) return { isNew: false, record: repeat };

  const image = await preparePhoto(sent.read);
  await writePhotoFiles(media, key, image);
  const created = await transact((tx) => storePhoto(tx, photo, image)).catch(async (error: unknown) => {
    // After any other error the row may have committed, so the files are left to the clearing of orphans.
    if (error instanceof ApiError) await removePhotoFiles(media, key);
    throw error;
  });
  if (!created.isNew) await removePhotoFiles(media, key);
  return created;
}
