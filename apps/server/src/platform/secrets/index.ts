import {
  createCipheriv,
  createDecipheriv,
  createHash,
  createHmac,
  hkdfSync,
  randomBytes,
  randomInt,
} from 'node:crypto';

export const randomToken = (): string => randomBytes(32).toString('base64url');

export const randomDigits = (count: number): string => String(randomInt(10 ** count)).padStart(count, '0');

/** For tokens, which are too long to guess from their hash. */
export const hashToken = (token: string): Buffer => createHash('sha256').update(token).digest();

/** For short values such as codes, which an unkeyed hash would give away. */
export const hashWithSecret = (secret: string, value: string): Buffer =>
  createHmac('sha256', secret).update(value).digest();

const [NONCE_BYTES, TAG_BYTES] = [12, 16];

const sealingKey = (secret: string) => Buffer.from(hkdfSync('sha256', secret, '', 'sealing', 32));

/** For what the server must read again, and a copy of the database must not give away. */
export function seal(secret: string, text: string): Buffer {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv('aes-256-gcm', sealingKey(secret), nonce);
  return Buffer.concat([nonce, cipher.update(text), cipher.final(), cipher.getAuthTag()]);
}

/** Null if it was sealed under another secret. */
export function unseal(secret: string, sealed: Buffer): string | null {
  const decipher = createDecipheriv('aes-256-gcm', sealingKey(secret), sealed.subarray(0, NONCE_BYTES));
  decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
  try {
    return Buffer.concat([decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()]).toString();
  } catch {
    return null;
  }
}
