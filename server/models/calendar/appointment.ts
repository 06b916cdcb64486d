import { isDeepStrictEqual } from 'node:util';
import {
  LONGEST_APPOINTMENT_DAYS,
  mayPlanFor,
  spanError,
  type Appointment,
  type AppointmentInput,
  type AppointmentPatch,
  type AppointmentQuery,
} from '@yardline/domain/appointment';
import type { Page } from '@yardline/domain/fields';
import { sql, type SelectQueryBuilder } from 'kysely';
import { createOnce, type Created } from '../../db/create-once';
import { isAnyOf, mentions } from '../../db/expressions';
import { ownRecords } from '../../db/own-records';
import { paginate } from '../../db/paging';
import type { DB } from '../../db/tables';
import type { Tx } from '../../db/transaction';
import { found, invalid, ApiError } from '../../api-error';
import { demandLocations } from '../accounts/location';
import { demand } from '../accounts/permission';
import { IDENTITY_COLUMNS, identityOf } from '../vehicles/vehicle-identity';

type Row = Omit<Appointment, 'vehicle'>;

function appointments({ db }: Tx): SelectQueryBuilder<DB, 'appointment', Row> {
  return db
    .selectFrom('appointment')
    .select(['id', 'org_id', 'title', 'kind', 'start', 'end', 'user_id', 'location_id', 'vehicle_id'])
    .where('deleted_at', 'is', null);
}

/** Read past the caller's rights, because an employee may be booked for a vehicle of another yard. */
async function withVehicles(tx: Tx, rows: Row[]): Promise<Appointment[]> {
  const ids = rows.flatMap(({ vehicle_id }) => vehicle_id ?? []);
  const query = tx
    .asEffects(tx.actor.org_id)
    .db.selectFrom('vehicle')
    .select(['id', ...IDENTITY_COLUMNS]);
  const vehicles = ids.length > 0 ? await query.where(isAnyOf('id', ids)).execute() : [];
  const identities = new Map(vehicles.map((vehicle) => [vehicle.id, identityOf(vehicle)]));
  return rows.map((row) => ({ ...row, vehicle: identities.get(row.vehicle_id ?? '') ?? null }));
}

export async function readAppointments(tx: Tx, ids: string[]): Promise<Appointment[]> {
  return withVehicles(tx, await appointments(tx).where(isAnyOf('id', ids)).execute());
}

export async function readAppointment(tx: Tx, id: string): Promise<Appointment> {
  return found((await readAppointments(tx, [id]))[0], 'Appointment');
}

/** For someone who may change it. */
async function lockAppointment(tx: Tx, id: string): Promise<Appointment> {
  demandMayPlanFor(tx, (await readAppointment(tx, id)).user_id);
  const [appointment] = await withVehicles(
    tx,
    await appointments(tx).where('id', '=', id).forUpdate().execute(),
  );
  return found(appointment, 'Appointment');
}

export async function listAppointments(
  tx: Tx,
  { from, to, q, ...filters }: AppointmentQuery,
): Promise<Page<Appointment>> {
  let query = appointments(tx).where(ownRecords(tx.actor, 'appointment'));
  for (const field of ['kind', 'user_id', 'location_id', 'vehicle_id'] as const) {
    const value = filters[field];
    if (value) query = query.where(field, '=', value);
  }
  if (from) {
    const earliest = sql<string>`${from}::timestamptz - make_interval(days => ${LONGEST_APPOINTMENT_DAYS})`;
    query = query.where('end', '>', from).where('start', '>=', earliest);
  }
  if (to) query = query.where('start', '<', to);
  if (q) query = query.where(mentions('title', q));
  const page = await paginate(query, { by: ['start', 'id'], direction: 'asc' }, filters);
  return { ...page, items: await withVehicles(tx, page.items) };
}

function demandMayPlanFor(tx: Tx, userId: string | null | undefined): void {
  demand(tx, 'useCalendar', 'use the calendar');
  if (!mayPlanFor(tx.actor, userId))
    throw new ApiError('forbidden', 'You can only plan your own appointments');
}

/** Checks only the links that change, so that an appointment stays editable after its vehicle has left. */
async function demandValidLinks(tx: Tx, links: AppointmentPatch, before?: Appointment): Promise<void> {
  const { db } = tx;
  const { user_id, location_id, vehicle_id } = links;
  if (location_id && location_id !== before?.location_id)
    await demandLocations(tx, [location_id], 'location_id');
  if (user_id && user_id !== before?.user_id) {
    const user = db.selectFrom('app_user').select('id').where('id', '=', user_id).where('active', '=', true);
    if (!(await user.executeTakeFirst())) throw invalid('user_id', 'Choose one of your colleagues');
  }
  if (vehicle_id && vehicle_id !== before?.vehicle_id) {
    const vehicle = db
      .selectFrom('vehicle')
      .select('id')
      .where('id', '=', vehicle_id)
      .where('deleted_at', 'is', null);
    if (!(await vehicle.executeTakeFirst())) throw invalid('vehicle_id', 'Choose one of your vehicles');
  }
}

export function addAppointment(tx: Tx, input: AppointmentInput): Promise<Created<Appointment>> {
  const { db, actor } = tx;
  const { kind = 'appointment', user_id = actor.role === 'employee' ? actor.id : null } = input;
  demandMayPlanFor(tx, user_id);
  return createOnce(tx, {
    kind: 'appointment',
    input,
    read: (id) => readAppointment(tx, id),
    async insert(id) {
      await demandValidLinks(tx, input);
      await db
        .insertInto('appointment')
        .values({ ...input, id, org_id: actor.org_id, kind, user_id })
        .execute();
      tx.emit({ type: 'appointment.booked', record: await readAppointment(tx, id) });
    },
  });
}

export async function editAppointment(tx: Tx, id: string, patch: AppointmentPatch): Promise<Appointment> {
  const before = await lockAppointment(tx, id);
  const wanted = { ...before, ...patch };
  demandMayPlanFor(tx, wanted.user_id);
  const error = spanError(wanted);
  if (error) throw invalid('end', error);
  await demandValidLinks(tx, patch, before);
  if (isDeepStrictEqual(wanted, before)) return before;
  await tx.db.updateTable('appointment').set(patch).where('id', '=', id).execute();
  const record = await readAppointment(tx, id);
  tx.emit({ type: 'appointment.edited', record, before });
  return record;
}

export async function deleteAppointment(tx: Tx, id: string): Promise<void> {
  const record = await lockAppointment(tx, id);
  await tx.db
    .updateTable('appointment')
    .set({ deleted_at: sql`now()` })
    .where('id', '=', id)
    .execute();
  tx.emit({ type: 'appointment.deleted', record });
}
