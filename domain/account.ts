import * as z from 'zod';
import { emailField, flagParam, idField, instantSchema, pageQuery, requiredText, textField } from './fields';
import { NOTICE_TOPICS } from './notification';
import { currencyField, organisationName, organisationSchema } from './organisation';
import { ROLES } from './permissions';
import { zoneField } from './zone';

const personName = requiredText(120, 'Enter your name');
const typedPassword = z.string('Enter your password').min(1, 'Enter your password').max(200);
const newPassword = z
  .string('Choose a password')
  .min(8, 'Use at least 8 characters')
  .max(200, 'Use at most 200 characters');
const secret = z.string().min(1).max(200);
const locationIds = z.array(idField).max(200);

export const userSchema = z.object({
  id: z.string(),
  auth_sub: z.string(),
  org_id: z.string(),
  name: z.string(),
  email: z.string(),
  role: z.enum(ROLES),
  location_ids: z.array(z.string()),
  active: z.boolean(),
  /** An admin, or a partner's first user and those they chose: may invite, deactivate and reset colleagues. */
  manages_users: z.boolean(),
  /** A partner's user who sees only the transports that they drive. */
  drives_only: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

/** The signed-in user: `GET /me`, and `user` in a sign-in's answer. */
export const profileSchema = userSchema.extend({
  muted_topics: z.array(z.enum(NOTICE_TOPICS)),
  push_token: z.string().nullish(),
  organisation: organisationSchema,
});
export type Profile = z.infer<typeof profileSchema>;

export const profilePatch = z
  .object({
    name: personName,
    muted_topics: z.array(z.enum(NOTICE_TOPICS)).max(NOTICE_TOPICS.length),
    push_token: textField(200).nullable(),
  })
  .partial();
export type ProfilePatch = z.infer<typeof profilePatch>;

export const passwordChange = z.object({ current_password: typedPassword, password: newPassword });
export type PasswordChange = z.infer<typeof passwordChange>;

export const signInSchema = z.object({
  access_token: z.string(),
  refresh_token: z.string(),
  user: profileSchema,
});
export type SignIn = z.infer<typeof signInSchema>;

export const loginInput = z.object({ email: emailField, password: typedPassword });
export type LoginInput = z.infer<typeof loginInput>;

export const refreshInput = z.object({ refresh_token: secret });

export const INVITE_KINDS = ['setup', 'user', 'reset', 'connection'] as const;
export type InviteKind = (typeof INVITE_KINDS)[number];

export const inviteToken = z.object({ token: secret });

/** What a link is for, so that its page can ask for the right things. */
export const inviteSummarySchema = z.object({
  kind: z.enum(INVITE_KINDS),
  email: z.string().nullable(),
  org_name: z.string().nullable(),
  /** A connection invite to an address that has an account is accepted while signed in. */
  has_account: z.boolean(),
});
export type InviteSummary = z.infer<typeof inviteSummarySchema>;

/** A reset needs only the password; the first admin needs every field but zone and currency. */
export const acceptInviteInput = inviteToken.extend({
  password: newPassword,
  name: personName.optional(),
  email: emailField.optional(),
  org_name: organisationName.optional(),
  timezone: zoneField.optional(),
  currency: currencyField.optional(),
});
export type AcceptInviteInput = z.infer<typeof acceptInviteInput>;

export const inviteInput = z.object({
  email: emailField,
  role: z.enum(ROLES, 'Choose a role'),
  location_ids: locationIds.optional(),
});
export type InviteInput = z.infer<typeof inviteInput>;

/** An invite to a colleague whose link still works. */
export const openInviteSchema = z.object({
  id: z.string(),
  email: z.string(),
  role: z.enum(ROLES),
  location_ids: z.array(z.string()),
  expires_at: instantSchema,
});
export type OpenInvite = z.infer<typeof openInviteSchema>;

export const linkSchema = z.object({ url: z.string() });
export type Link = z.infer<typeof linkSchema>;

export const userPatch = z
  .object({
    name: personName,
    role: z.enum(ROLES),
    location_ids: locationIds,
    active: z.boolean(),
    /** For a partner's users. Among staff it follows the role, and is ignored. */
    manages_users: z.boolean(),
    drives_only: z.boolean(),
  })
  .partial();
export type UserPatch = z.infer<typeof userPatch>;

export const userQuery = pageQuery.extend({
  email: emailField.optional(),
  role: z.enum(ROLES).optional(),
  active: flagParam.optional(),
});
