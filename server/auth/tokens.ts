import { createHmac } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';

const ACCESS_LIFETIME = '15 minutes';

export class Tokens {
  /** Only the check of a token's signature is cached. The session itself is looked up at every request. */
  private readonly verified = new LRUCache<string, { sessionId: string; expires: number }>({ max: 10_000 });

  constructor(private readonly key: Buffer) {}

  accessToken(sessionId: string): Promise<string> {
    return new SignJWT()
      .setProtectedHeader({ alg: 'HS256' })
      .setSubject(sessionId)
      .setExpirationTime(ACCESS_LIFETIME)
      .sign(this.key);
  }

  async sessionOf(accessToken: string): Promise<string | undefined> {
    let claims = this.verified.get(accessToken);
    if (!claims) {
      const result = await jwtVerify(accessToken, this.key, { algorithms: ['HS256'] }).catch(() => undefined);
      if (!result?.payload.sub || !result.payload.exp) return undefined;
      claims = { sessionId: result.payload.sub, expires: result.payload.exp * 1000 };
      this.verified.set(accessToken, claims);
    }
    return claims.expires > Date.now() ? claims.sessionId : undefined;
  }

  /** Derived from the old token, not random, so that a refresh sent twice gets the same token both times. */
  successorOf(refreshToken: string): string {
    return createHmac('sha256', this.key).update(`refresh ${refreshToken}`).digest('base64url');
  }
}
