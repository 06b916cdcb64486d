import type { Page } from '@yardline/domain/fields';
import type { Receipt } from '@yardline/domain/handover';
import type { Photo, PhotoQuery } from '@yardline/domain/photo';
import { sql, type SelectQueryBuilder } from 'kysely';
import { isAnyOf } from '../../db/expressions';
import { paginate } from '../../db/paging';
import type { DB } from '../../db/tables';
import type { AnyTx, EffectsTx, Tx } from '../../db/transaction';
import { found } from '../../api-error';
import { isInCare } from './custody';

export function photos({ db }: AnyTx): SelectQueryBuilder<DB, 'photo', Photo> {
  return db
    .selectFrom('photo')
    .select(['id', 'vehicle_id', 'inspection_id', 'transport_id', 'storage_key', 'sha256', 'width', 'height'])
    .select(['taken_at', 'created_at', sql.lit('uploaded' as const).as('upload_state')]);
}

export async function readPhoto(tx: Tx, id: string): Promise<Photo> {
  return found(await photos(tx).where('id', '=', id).executeTakeFirst(), 'Photo');
}

export async function listPhotos(tx: Tx, vehicleId: string, filters: PhotoQuery): Promise<Page<Photo>> {
  found((await isInCare(tx, vehicleId)) || null, 'Vehicle');
  let query = photos(tx).where('vehicle_id', '=', vehicleId);
  if (filters.inspection_id) query = query.where('inspection_id', '=', filters.inspection_id);
  if (filters.transport_id) query = query.where('transport_id', '=', filters.transport_id);
  return paginate(query, { by: ['taken_at', 'id'], direction: 'desc' }, filters);
}

/** Tells a phone that a record is stored, and which of its photos are not. */
export async function receiptsFor(
  { db }: EffectsTx,
  records: { id: string; photo_ids: string[] }[],
): Promise<Receipt[]> {
  const named = records.flatMap(({ photo_ids }) => photo_ids);
  const stored = await db.selectFrom('photo').select('id').where(isAnyOf('id', named)).execute();
  return records.map(({ id, photo_ids }) => ({
    id,
    missing_photo_ids: photo_ids.filter((photoId) => !stored.some((photo) => photo.id === photoId)),
  }));
}

export async function receiptFor(effects: EffectsTx, id: string, photo_ids: string[]): Promise<Receipt> {
  return found((await receiptsFor(effects, [{ id, photo_ids }]))[0], 'Record');
}
