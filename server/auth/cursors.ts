import { createCipheriv, createDecipheriv, createHmac, randomBytes } from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/**
 * Encrypts what a client hands back at its next call. In the clear, a cursor's transaction ids would tell any partner
 * how busy the other companies are. `purpose` keeps one call's cursor from being taken for another's.
 */
export class Cursors {
  constructor(private readonly signingKey: Buffer) {}

  seal(purpose: string, content: object): string {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv(CIPHER, this.keyFor(purpose), nonce);
    const sealed = Buffer.concat([cipher.update(JSON.stringify(content)), cipher.final()]);
    return Buffer.concat([nonce, cipher.getAuthTag(), sealed]).toString('base64url');
  }

  /** Undefined for anything that this installation did not seal for the purpose. */
  open<Content>(purpose: string, cursor: string | undefined): Content | undefined {
    if (!cursor) return undefined;
    const bytes = Buffer.from(cursor, 'base64url');
    try {
      const decipher = createDecipheriv(CIPHER, this.keyFor(purpose), bytes.subarray(0, NONCE_BYTES), {
        authTagLength: TAG_BYTES,
      }).setAuthTag(bytes.subarray(NONCE_BYTES, NONCE_BYTES + TAG_BYTES));
      const json = Buffer.concat([
        decipher.update(bytes.subarray(NONCE_BYTES + TAG_BYTES)),
        decipher.final(),
      ]);
      return JSON.parse(json.toString()) as Content;
    } catch {
      return undefined;
    }
  }

  private keyFor(purpose: string): Buffer {
    return createHmac('sha256', this.signingKey).update(`cursor for ${purpose}`).digest();
  }
}
