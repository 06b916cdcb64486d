import { compare } from '@yardline/domain/comparison';
import type { Page } from '@yardline/domain/fields';
import type { InspectionKind } from '@yardline/domain/handover';
import type { Inspection, InspectionQuery, PreviousInspection } from '@yardline/domain/inspection';
import type { Photo } from '@yardline/domain/photo';
import { sql, type NotNull, type SelectQueryBuilder } from 'kysely';
import { found } from '../../api-error';
import { isAnyOf } from '../../db/expressions';
import { ownRecords } from '../../db/own-records';
import { paginate } from '../../db/paging';
import { searchCondition } from '../../db/search';
import type { DB } from '../../db/tables';
import type { Tx } from '../../db/transaction';
import { inspectionBefore, readCarHistories, type CarHistory, type PastHandover } from './car-history';
import { photos } from './photo';
import { remarksOn } from './remarks';
import { readSignedCars, type Signed } from './signed-for';
import { asSigned, signedPartOf } from './summary';
import { latestViews } from './views';

type FromHistory = Pick<Inspection, 'damages' | 'as_signed' | 'remarks' | 'previous' | 'comparison'>;
type StoredInspection = Omit<Inspection, keyof FromHistory | 'photos' | 'missing_photo_ids' | 'signed_for'> &
  Signed;

const FILTER_COLUMNS = {
  vehicle_id: 'vehicle_id',
  transport_id: 'transport_id',
  inspector_id: 'recorded_by',
  location_id: 'location_id',
  kind: 'kind',
} as const;

const DOUBTED = 'The odometer reading does not fit the readings around it, and did not set the mileage.';

/**
 * For a query on `handover`: its pickup is delivered, and no driver has said so. `offset 0` has each row ask for its
 * own pickup, where the planner would gather all of them first.
 */
export const COMPLETED_PICKUP = sql<boolean>`exists (
  select from transport
  where id = handover.transport_id and status = 'delivered' and delivered_at = handover.performed_at and deleted_at is null
    and not exists (
      select from handover as step
      where transport_id = transport.id and kind = 'delivery' and standing = 'counts' and deleted_at is null)
  offset 0)`;

/** Only what the server had by then, so that a late record changes no picture above the signature. */
const EARLIER_VIEWS = latestViews(
  sql`taken.vehicle_id = handover.vehicle_id and taken.performed_at < handover.performed_at
    and taken.created_at <= handover.created_at`,
);

function inspections({ db }: Tx): SelectQueryBuilder<DB, 'handover', StoredInspection> {
  return db
    .selectFrom('handover')
    .select(['id', 'vehicle_id', 'vehicle', 'moved_to', 'kind', 'items', 'photo_ids', 'signature'])
    .select(['views', EARLIER_VIEWS.as('earlier_views')])
    .select(['odometer_km', 'odometer_mi', 'odometer_doubted', 'fuel_pct', 'performed_at', 'created_at'])
    .select(['recorded_by as inspector_id', 'recorded_by_name as inspector_name'])
    .select(['location_id', 'place_name as location_name', 'transport_id', 'transport_number'])
    .select(['happened_in_transport', COMPLETED_PICKUP.as('completed_pickup'), 'signed_for'])
    .where(sql<boolean>`is_inspection and deleted_at is null`)
    .$narrowType<{ kind: InspectionKind; odometer_km: NotNull; fuel_pct: NotNull; location_id: NotNull }>();
}

function asPrevious({
  id,
  kind,
  performed_at,
  odometer_km,
  items,
  damages,
  photo_ids,
}: PastHandover): PreviousInspection {
  const reading = { odometer_km: odometer_km ?? 0, items, damages: asSigned(damages) };
  return { id, kind: kind as InspectionKind, performed_at, photo_ids, ...reading };
}

/** Worked out at each read, because an earlier handover can still arrive or be removed. */
function fromHistory(row: StoredInspection, history: CarHistory, zone: string): FromHistory {
  const handover = found(
    history.handovers.find(({ id }) => id === row.id),
    'Inspection',
  );
  const before = inspectionBefore(history, row);
  const previous = before ? asPrevious(before) : null;
  const changes = history.condition.changes.get(row.id);
  const hasEarlier =
    changes && (!changes.isFirst || changes.marks.some(({ verdict }) => verdict === 'known'));
  const distance = previous && row.odometer_km - previous.odometer_km;
  return {
    damages: asSigned(handover.damages),
    as_signed: found(signedPartOf(handover), 'Inspection'),
    remarks: remarksOn(handover, history, zone, row.odometer_doubted ? [DOUBTED] : []),
    previous,
    comparison: hasEarlier ? compare(changes, distance, handover.repaired_ids === null) : null,
  };
}

async function completed(tx: Tx, rows: StoredInspection[]): Promise<Inspection[]> {
  if (rows.length === 0) return [];
  const vehicleIds = rows.map(({ vehicle_id }) => vehicle_id);
  const ids = rows.map(({ id }) => id);
  const ofRows = photos(tx).where(isAnyOf('vehicle_id', vehicleIds)).where(isAnyOf('inspection_id', ids));
  const stored = await ofRows.orderBy('taken_at').orderBy('id').execute();
  const effects = tx.asEffects(tx.actor.org_id);
  const historyOf = await readCarHistories(effects, vehicleIds);
  const signedCarsOf = await readSignedCars(tx, effects, rows);
  return rows.map((row) => {
    const own = stored.filter(
      (photo) => photo.inspection_id === row.id && photo.vehicle_id === row.vehicle_id,
    );
    return {
      ...row,
      ...fromHistory(row, historyOf(row.vehicle_id), tx.actor.timezone),
      signed_for: signedCarsOf(row),
      photos: own,
      missing_photo_ids: row.photo_ids.filter((id) => !own.some((photo) => photo.id === id)),
    };
  });
}

export async function findInspection(tx: Tx, id: string): Promise<Inspection | undefined> {
  const [inspection] = await completed(tx, await inspections(tx).where('id', '=', id).execute());
  return inspection;
}

export async function readInspection(tx: Tx, id: string): Promise<Inspection> {
  return found(await findInspection(tx, id), 'Inspection');
}

const FEW_CARS = 500;

/** The cars in an employee's care, if they are so few that a page would otherwise take a walk through all history. */
async function fewCarsInCare({ db, actor }: Tx): Promise<string[] | undefined> {
  const atYards = db.selectFrom('vehicle').select('id').where(ownRecords(actor, 'vehicle'));
  const { rows } = await sql<{ id: string }>`
    ${atYards} union all select vehicles_due_at_my_yards() limit ${sql.lit(FEW_CARS)}`.execute(db);
  return rows.length < FEW_CARS ? rows.map(({ id }) => id) : undefined;
}

/** Latest first. `q` searches the vehicle's plate, VIN, make and model. */
export async function listInspections(tx: Tx, filters: InspectionQuery): Promise<Page<Inspection>> {
  let query = inspections(tx).where(ownRecords(tx.actor, 'handover'));
  for (const [filter, column] of Object.entries(FILTER_COLUMNS)) {
    const value = filters[filter as keyof typeof FILTER_COLUMNS];
    if (value !== undefined) query = query.where(column, '=', value);
  }
  const cars = tx.actor.role === 'employee' && !filters.vehicle_id ? await fewCarsInCare(tx) : undefined;
  if (cars) query = query.where(isAnyOf('vehicle_id', cars));
  if (filters.q) {
    const matching = tx.db.selectFrom('vehicle').select('vehicle.id').where(ownRecords(tx.actor, 'vehicle'));
    query = query.where('vehicle_id', 'in', matching.where(await searchCondition(tx, 'vehicle', filters.q)));
  }
  const page = await paginate(query, { by: ['performed_at', 'id'], direction: 'desc' }, filters);
  return { ...page, items: await completed(tx, page.items) };
}

export interface InspectionReportData {
  inspection: Inspection;
  /** The stored photos of the previous inspection, of the known damage, and of the earlier views. */
  earlierPhotos: Photo[];
  organisation: string;
  zone: string;
}

export async function readInspectionReport(tx: Tx, id: string): Promise<InspectionReportData> {
  const inspection = await readInspection(tx, id);
  const { photo_ids = [], damages = [] } = inspection.previous ?? {};
  const named = [...damages, ...inspection.damages].flatMap((damage) => damage.earlier_photo_ids);
  const earlierPhotos = await photos(tx)
    .where('vehicle_id', '=', inspection.vehicle_id)
    .where(isAnyOf('id', [...photo_ids, ...named, ...Object.values(inspection.earlier_views)]))
    .orderBy('taken_at')
    .execute();
  return { inspection, earlierPhotos, organisation: tx.actor.org_name, zone: tx.actor.timezone };
}
