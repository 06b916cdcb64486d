import * as z from 'zod';
import { emailField, flagParam, idField, instantSchema, pageQuery, requiredText, textField } from './fields';
import { zoneField } from './zone';

export const PARTNER_TYPES = ['supplier', 'contractor', 'customer'] as const;
export const ORGANISATION_TYPES = ['owner', ...PARTNER_TYPES] as const;
export type PartnerType = (typeof PARTNER_TYPES)[number];
export type OrganisationType = (typeof ORGANISATION_TYPES)[number];

export const organisationName = requiredText(120, 'Enter the name of the organisation');

/** A phone's engine may have no list of currencies. The server's has. */
const isKnownCurrency = (code: string): boolean =>
  Intl.supportedValuesOf?.('currency').includes(code) ?? true;

const NO_CURRENCY = 'Use a three-letter currency code such as EUR';
export const currencyField = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, { error: NO_CURRENCY, abort: true })
  .refine(isKnownCurrency, NO_CURRENCY);

export const organisationSchema = z.object({
  id: z.string(),
  name: z.string(),
  type: z.enum(ORGANISATION_TYPES),
  timezone: z.string(),
  currency: z.string(),
  created_at: instantSchema,
});
export type Organisation = z.infer<typeof organisationSchema>;

export const organisationPatch = z
  .object({ name: organisationName, timezone: zoneField, currency: currencyField })
  .partial();
export type OrganisationPatch = z.infer<typeof organisationPatch>;

/** `GET /organisations/choices`: what an organisation's time zone and currency are chosen from. */
export const organisationChoicesSchema = z.object({
  timezones: z.array(z.string()),
  currencies: z.array(z.object({ code: z.string(), name: z.string() })),
});
export type OrganisationChoices = z.infer<typeof organisationChoicesSchema>;

/** Lists the caller's own organisation and those with an active connection to it. */
export const organisationQuery = pageQuery.extend({ type: z.enum(ORGANISATION_TYPES).optional() });

export const CONNECTION_STATUSES = ['invited', 'active', 'revoked'] as const;
export type ConnectionStatus = (typeof CONNECTION_STATUSES)[number];

export const connectionSchema = z.object({
  id: z.string(),
  /** The owner organisation. */
  org_a: z.string(),
  /** The partner, once it has accepted. */
  org_b: z.string().nullable(),
  status: z.enum(CONNECTION_STATUSES),
  /** The other side's name and type. */
  name: z.string(),
  type: z.enum(ORGANISATION_TYPES),
  email: z.string(),
  created_at: instantSchema,
});
export type Connection = z.infer<typeof connectionSchema>;

export const connectionInput = z.object({
  id: idField.optional(),
  email: emailField,
  name: organisationName,
  type: z.enum(PARTNER_TYPES, 'Choose supplier, contractor or customer'),
});
export type ConnectionInput = z.infer<typeof connectionInput>;

export const invitedConnectionSchema = connectionSchema.extend({ url: z.string() });
export type InvitedConnection = z.infer<typeof invitedConnectionSchema>;

export const connectionPatch = z.object({ status: z.literal('revoked', 'A connection can only be revoked') });
export const connectionQuery = pageQuery.extend({
  org_b: idField.optional(),
  status: z.enum(CONNECTION_STATUSES).optional(),
  type: z.enum(PARTNER_TYPES).optional(),
  /** One for each partner: leaves out a revoked connection that another has replaced. */
  current: flagParam.optional(),
});

export const locationSchema = z.object({
  id: z.string(),
  org_id: z.string(),
  name: z.string(),
  address: z.string(),
});
export type Location = z.infer<typeof locationSchema>;

/** `GET /locations/:id/dependents`: whom and what deleting the location would affect. */
export const locationDependentsSchema = z.object({
  employees: z.array(z.object({ name: z.string(), has_other_location: z.boolean() })),
  /** The numbers of open transports, at most a page of each. */
  arriving: z.array(z.string()),
  leaving: z.array(z.string()),
});
export type LocationDependents = z.infer<typeof locationDependentsSchema>;

const locationFields = z.object({ name: requiredText(80, 'Enter a name'), address: textField(300) });
export const locationInput = locationFields.partial({ address: true }).extend({ id: idField.optional() });
export type LocationInput = z.infer<typeof locationInput>;
export const locationPatch = locationFields.partial();
export type LocationPatch = z.infer<typeof locationPatch>;
