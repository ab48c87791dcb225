import { readFile } from '#modules/files';
import type { Scope } from '#pipeline';
import { findCompany } from './company';

export interface Letterhead {
  name: string;
  address: string | null;
  /** A PNG data URI, at most 480 by 240 pixels. */
  logo: string | null;
}

async function toDataUri(file: File): Promise<string> {
  return `data:${file.type};base64,${Buffer.from(await file.arrayBuffer()).toString('base64')}`;
}

export async function findLetterhead(scope: Scope): Promise<Letterhead> {
  const { name, address, logoFileId } = await findCompany(scope);
  return { name, address, logo: logoFileId && (await toDataUri(await readFile(scope, logoFileId))) };
}
