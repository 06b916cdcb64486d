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
import { mentions } from '../../db/expressions';
import { ownRecords } from '../../db/own-records';
import { paginate } from '../../db/paging';
import type { DB } from '../../db/tables';
import type { Tx } from '../../db/transaction';
import { found, invalid, ApiError } from '../../api-error';
import { demandLocations } from '../accounts/location';
import { demand } from '../accounts/permission';

function appointments({ db }: Tx): SelectQueryBuilder<DB, 'appointment', Appointment> {
  return db
    .selectFrom('appointment')
    .select(['id', 'org_id', 'title', 'kind', 'start', 'end', 'user_id', 'location_id', 'vehicle_id'])
    .where('deleted_at', 'is', null);
}

export async function readAppointment(tx: Tx, id: string): Promise<Appointment> {
  return found(await appointments(tx).where('id', '=', id).executeTakeFirst(), 'Appointment');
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
  return paginate(query, { by: ['start', 'id'], direction: 'asc' }, filters);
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
    },
  });
}

export async function editAppointment(tx: Tx, id: string, patch: AppointmentPatch): Promise<Appointment> {
  demandMayPlanFor(tx, (await readAppointment(tx, id)).user_id);
  const before = found(
    await appointments(tx).where('id', '=', id).forUpdate().executeTakeFirst(),
    'Appointment',
  );
  const after = { ...before, ...patch };
  demandMayPlanFor(tx, after.user_id);
  const error = spanError(after);
  if (error) throw invalid('end', error);
  await demandValidLinks(tx, patch, before);
  await tx.db.updateTable('appointment').set(after).where('id', '=', id).execute();
  return after;
}

export async function deleteAppointment(tx: Tx, id: string): Promise<void> {
  demandMayPlanFor(tx, (await readAppointment(tx, id)).user_id);
  await tx.db
    .updateTable('appointment')
    .set({ deleted_at: sql`now()` })
    .where('id', '=', id)
    .execute();
}
