import { compareFindings } from '@yardline/domain/comparison';
import type { Page } from '@yardline/domain/fields';
import type { Inspection, InspectionQuery, PreviousInspection } from '@yardline/domain/inspection';
import type { Photo } from '@yardline/domain/photo';
import { sql, type SelectQueryBuilder } from 'kysely';
import { isAnyOf, isoMoment } from '../../db/expressions';
import { ownRecords } from '../../db/own-records';
import { paginate } from '../../db/paging';
import { searchCondition } from '../../db/search';
import type { DB } from '../../db/tables';
import type { AnyTx, Tx } from '../../db/transaction';
import { found } from '../../api-error';
import { photos } from './photo';

type StoredInspection = Omit<Inspection, 'photos' | 'missing_photo_ids' | 'comparison'>;

const EXACT_FILTERS = ['vehicle_id', 'transport_id', 'inspector_id', 'location_id', 'kind'] as const;

/** Looked up at each read and not stored, because an earlier inspection can still arrive or be deleted. */
const PREVIOUS = sql<PreviousInspection | null>`(
  select json_build_object(
    'id', id, 'kind', kind, 'odometer_km', odometer_km, 'items', items, 'damages', damages, 'photo_ids', photo_ids,
    'performed_at', ${isoMoment('performed_at')}
  )
  from inspection earlier
  where vehicle_id = inspection.vehicle_id and deleted_at is null
    and (performed_at, id) < (inspection.performed_at, inspection.id)
  order by performed_at desc, id desc limit 1
)`;

function inspections({ db }: AnyTx): SelectQueryBuilder<DB, 'inspection', StoredInspection> {
  return db
    .selectFrom('inspection')
    .select(['id', 'vehicle_id', 'vehicle', 'kind', 'items', 'damages', 'photo_ids', 'signature'])
    .select(['odometer_km', 'odometer_doubted', 'fuel_pct', 'performed_at', 'created_at'])
    .select([
      'inspector_id',
      'inspector_name',
      'location_id',
      'location_name',
      'transport_id',
      'transport_number',
    ])
    .select(PREVIOUS.as('previous'))
    .where('deleted_at', 'is', null);
}

async function withPhotosAndComparison(tx: AnyTx, rows: StoredInspection[]): Promise<Inspection[]> {
  if (rows.length === 0) return [];
  const stored = await photos(tx)
    .where(
      isAnyOf(
        'vehicle_id',
        rows.map(({ vehicle_id }) => vehicle_id),
      ),
    )
    .where(
      isAnyOf(
        'inspection_id',
        rows.map(({ id }) => id),
      ),
    )
    .orderBy('taken_at')
    .orderBy('id')
    .execute();
  return rows.map((row) => {
    const own = stored.filter(
      (photo) => photo.inspection_id === row.id && photo.vehicle_id === row.vehicle_id,
    );
    return {
      ...row,
      photos: own,
      missing_photo_ids: row.photo_ids.filter((id) => !own.some((photo) => photo.id === id)),
      comparison: row.previous && compareFindings(row, row.previous),
    };
  });
}

export async function findInspection(tx: AnyTx, id: string): Promise<Inspection | undefined> {
  const [inspection] = await withPhotosAndComparison(
    tx,
    await inspections(tx).where('id', '=', id).execute(),
  );
  return inspection;
}

export async function readInspection(tx: AnyTx, id: string): Promise<Inspection> {
  return found(await findInspection(tx, id), 'Inspection');
}

/** Latest first. `q` searches the vehicle's plate, VIN, make and model. */
export async function listInspections(tx: Tx, filters: InspectionQuery): Promise<Page<Inspection>> {
  let query = inspections(tx).where(ownRecords(tx.actor, 'inspection'));
  for (const field of EXACT_FILTERS) {
    const value = filters[field];
    if (value !== undefined) query = query.where(field, '=', value);
  }
  if (filters.q) {
    const matching = tx.db.selectFrom('vehicle').select('vehicle.id').where(ownRecords(tx.actor, 'vehicle'));
    query = query.where('vehicle_id', 'in', matching.where(await searchCondition(tx, 'vehicle', filters.q)));
  }
  const page = await paginate(query, { by: ['performed_at', 'id'], direction: 'desc' }, filters);
  return { ...page, items: await withPhotosAndComparison(tx, page.items) };
}

export interface InspectionReportData {
  inspection: Inspection;
  /** The stored photos that the previous inspection names. */
  earlierPhotos: Photo[];
  organisation: string;
  zone: string;
}

export async function readInspectionReport(tx: Tx, id: string): Promise<InspectionReportData> {
  const inspection = await readInspection(tx, id);
  const { photo_ids = [], damages = [] } = inspection.previous ?? {};
  const earlierPhotos = await photos(tx)
    .where('vehicle_id', '=', inspection.vehicle_id)
    .where(isAnyOf('id', [...photo_ids, ...damages.flatMap((damage) => damage.earlier_photo_ids)]))
    .orderBy('taken_at')
    .execute();
  return { inspection, earlierPhotos, organisation: tx.actor.org_name, zone: tx.actor.timezone };
}
