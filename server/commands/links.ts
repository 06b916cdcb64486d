import { emailField } from '@yardline/domain/fields';
import { currencyField, organisationName } from '@yardline/domain/organisation';
import { zoneField } from '@yardline/domain/zone';
import * as z from 'zod';
import { inviteUrl, publicUrlOf, type Config } from '../config';
import type { AccountsDb } from '../db/connection';
import { inviteOwner, issueResetInvite } from '../models/accounts/invite';
import { openStore } from '../store';

const addOrgOptions = z.object({
  name: z.string('Give the name of the organisation').pipe(organisationName),
  email: emailField,
  timezone: zoneField.optional(),
  currency: currencyField.optional(),
});

async function printLink(config: Config, issue: (db: AccountsDb) => Promise<string>): Promise<void> {
  const { database } = await openStore(config);
  const token = await database.asAccounts(issue).finally(() => database.close());
  console.log(inviteUrl(publicUrlOf(config), token));
}

export function addOrg(config: Config, options: unknown): Promise<void> {
  const owner = addOrgOptions.parse(options);
  return printLink(config, (db) => inviteOwner(db, owner));
}

export function resetLink(config: Config, address: unknown): Promise<void> {
  const email = z.string('Give the address: yardline reset-link EMAIL').pipe(emailField).parse(address);
  return printLink(config, (db) => issueResetInvite(db, email, null));
}
