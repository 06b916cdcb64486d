import type { Page } from '@yardline/domain/fields';
import type {
  Organisation,
  OrganisationChoices,
  OrganisationPatch,
  organisationQuery,
} from '@yardline/domain/organisation';
import { v7 as newId } from 'uuid';
import type * as z from 'zod';
import { mentions } from '../../db/expressions';
import { paginate } from '../../db/paging';
import type { AccountsDb } from '../../db/connection';
import type { Tx } from '../../db/transaction';
import { found, invalid, ApiError } from '../../api-error';
import { demand } from './permission';

const FIRST_STAGES = ['Arrival', 'Inspection', 'Preparation', 'Ready', 'Delivery'];
const COLUMNS = ['id', 'name', 'type', 'timezone', 'currency', 'created_at'] as const;

export interface NewOwner {
  name: string;
  timezone?: string;
  currency?: string;
}

export async function createOwner(
  db: AccountsDb,
  { name, timezone = 'UTC', currency = 'EUR' }: NewOwner,
): Promise<string> {
  const id = newId();
  await db.insertInto('organisation').values({ id, name, type: 'owner', timezone, currency }).execute();
  await db.insertInto('location').values({ id: newId(), org_id: id, name: 'Main Yard' }).execute();
  await db
    .insertInto('stage')
    .values(FIRST_STAGES.map((stage, position) => ({ id: newId(), org_id: id, name: stage, position })))
    .execute();
  return id;
}

export async function readOrganisation({ db }: Pick<Tx, 'db'>, id: string): Promise<Organisation> {
  const row = await db.selectFrom('organisation').select(COLUMNS).where('id', '=', id).executeTakeFirst();
  return found(row, 'Organisation');
}

export function listOrganisations(
  { db, actor }: Tx,
  { type, q, ...page }: z.output<typeof organisationQuery>,
): Promise<Page<Organisation>> {
  // A former partner stays readable, so that old records keep its name, but is no longer offered.
  const connected = db.selectFrom('connection').select('org_b').where('status', '=', 'active');
  let query = db
    .selectFrom('organisation')
    .select(COLUMNS)
    .where((eb) => eb.or([eb('id', '=', actor.org_id), eb('type', '=', 'owner'), eb('id', 'in', connected)]));
  if (type) query = query.where('type', '=', type);
  if (q) query = query.where(mentions('name', q));
  return paginate(query, { by: ['name', 'id'], direction: 'asc' }, page);
}

export function organisationChoices(): OrganisationChoices {
  const names = new Intl.DisplayNames('en', { type: 'currency' });
  return {
    timezones: [...new Set([...Intl.supportedValuesOf('timeZone'), 'UTC'])],
    currencies: Intl.supportedValuesOf('currency').map((code) => ({ code, name: names.of(code) ?? code })),
  };
}

/** A partner has no currency of its own to change. Each owner's network has a copy of its name. */
async function editPartner(
  tx: Tx,
  before: Organisation,
  { name, timezone, currency }: OrganisationPatch,
): Promise<void> {
  const { id } = before;
  if (currency && currency !== before.currency)
    throw invalid('currency', 'Amounts are in each fleet owner’s currency');
  const accounts = tx.asAccounts();
  if (name || timezone)
    await accounts.updateTable('organisation').set({ name, timezone }).where('id', '=', id).execute();
  if (!name || name === before.name) return;
  const connections = await accounts
    .updateTable('connection')
    .set({ name })
    .where((eb) => eb.and({ org_b: id, status: 'active' }))
    .returning('org_a')
    .execute();
  for (const { org_a } of connections)
    tx.emit({ type: 'partner.renamed', record: { id, org_id: org_a }, from: before.name, to: name });
}

export async function editOrganisation(tx: Tx, id: string, patch: OrganisationPatch): Promise<Organisation> {
  const before = await readOrganisation(tx, id);
  if (!tx.actor.manages_users) demand(tx, 'administer', 'change the organisation');
  if (id !== tx.actor.org_id) throw new ApiError('forbidden', 'You can only change your own organisation');
  if (before.type !== 'owner') await editPartner(tx, before, patch);
  else if (Object.keys(patch).length)
    await tx.db.updateTable('organisation').set(patch).where('id', '=', id).execute();
  return readOrganisation(tx, id);
}
