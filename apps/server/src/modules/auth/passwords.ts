import { hash, verify } from '@node-rs/argon2';

/** Argon2id, with the library's defaults: 19 MiB and two passes. */
export const hashPassword = (password: string): Promise<string> => hash(password.normalize());

export async function isPassword(password: string, passwordHash: string | null | undefined): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize());
  // An unknown account must take as long to refuse as a wrong password.
  await hashPassword(password);
  return false;
}
