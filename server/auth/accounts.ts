import type { AcceptInviteInput, InviteSummary, LoginInput, Profile, SignIn } from '@yardline/domain/account';
import type { Database } from '../db/database';
import { acceptInvite, describeInvite, issueSetupInvite } from '../models/accounts/invite';
import * as sessions from '../models/accounts/session';
import { clearAttempts, countAttempt } from '../models/accounts/sign-in-attempt';
import { readProfile } from '../models/accounts/user';
import { invalid, ApiError } from '../api-error';
import { hashPassword, passwordMatches } from './passwords';
import { newSecret } from './secrets';
import type { Tokens } from './tokens';

/** Signing in and out. Hashing a password is slow, so it is never done inside a transaction. */
export class Accounts {
  constructor(
    private readonly database: Database,
    private readonly tokens: Tokens,
  ) {}

  async signIn({ email, password }: LoginInput, address: string): Promise<SignIn> {
    const userId = await this.userWithPassword(email, password, address);
    if (!userId) throw new ApiError('unauthenticated', 'Wrong e-mail address or password');
    const refreshToken = newSecret();
    const sessionId = await this.database.asAccounts((db) => sessions.startSession(db, userId, refreshToken));
    return this.answer(sessionId, refreshToken);
  }

  async refresh(refreshToken: string): Promise<SignIn> {
    const successor = this.tokens.successorOf(refreshToken);
    const sessionId = await this.database.asAccounts((db) =>
      sessions.rotateSession(db, refreshToken, successor),
    );
    return this.answer(sessionId, successor);
  }

  signOut(refreshToken: string): Promise<void> {
    return this.database.asAccounts((db) => sessions.endSession(db, refreshToken));
  }

  /** The first admin's token, while the server has no organisation. */
  setupToken(): Promise<string | undefined> {
    return this.database.asAccounts(issueSetupInvite);
  }

  describeInvite(token: string): Promise<InviteSummary> {
    return this.database.asAccounts((db) => describeInvite(db, token));
  }

  async acceptInvite(input: AcceptInviteInput): Promise<SignIn> {
    // A wrong token is refused first, because hashing the password is slow.
    await this.describeInvite(input.token);
    const passwordHash = await hashPassword(input.password);
    const refreshToken = newSecret();
    const sessionId = await this.database.asAccounts(async (db) => {
      const userId = await acceptInvite(db, input);
      await sessions.setPassword(db, userId, passwordHash);
      return sessions.startSession(db, userId, refreshToken);
    });
    return this.answer(sessionId, refreshToken);
  }

  async changePassword(sessionId: string, current: string, next: string, address: string): Promise<void> {
    const { id, email } = await this.profile(sessionId);
    if (!(await this.userWithPassword(email, current, address))) {
      throw invalid('current_password', 'This is not your current password');
    }
    const passwordHash = await hashPassword(next);
    await this.database.asAccounts((db) => sessions.setPassword(db, id, passwordHash, sessionId));
  }

  private async userWithPassword(
    email: string,
    password: string,
    address: string,
  ): Promise<string | undefined> {
    const credential = await this.database.asAccounts(async (db) => {
      await countAttempt(db, email, address);
      return sessions.findCredential(db, email);
    });
    if (!(await passwordMatches(credential?.password_hash, password))) return undefined;
    await this.database.asAccounts((db) => clearAttempts(db, email, address));
    return credential?.user_id;
  }

  private profile(sessionId: string): Promise<Profile> {
    return this.database.asUser(sessionId, 'read', readProfile);
  }

  private async answer(sessionId: string, refreshToken: string): Promise<SignIn> {
    return {
      access_token: await this.tokens.accessToken(sessionId),
      refresh_token: refreshToken,
      user: await this.profile(sessionId),
    };
  }
}
