import { createHash, createHmac, randomBytes, randomInt } from 'node:crypto';

export const randomToken = (): string => randomBytes(32).toString('base64url');

export const randomDigits = (count: number): string => String(randomInt(10 ** count)).padStart(count, '0');

/** For tokens, which are too long to guess from their hash. */
export const hashToken = (token: string): Buffer => createHash('sha256').update(token).digest();

/** For short values such as codes, which an unkeyed hash would give away. */
export const hashWithSecret = (secret: string, value: string): Buffer =>
  createHmac('sha256', secret).update(value).digest();
