import type { StoredFile } from '@cloud-hr/contract/files';
import { inBatches } from '@cloud-hr/rules/lists';
import { randomUUID } from 'node:crypto';
import { defineTask, findOne, type Scope } from '#pipeline';
import { afterRollback, insertCommand, isAnyOf } from '#platform/database';

const MAX_NAME_LENGTH = 150;

/** The start of the id spreads a company's selfies over 256 folders. */
export const folderOf = ({ companyId }: Scope, id: string) => `${companyId}/${id.slice(0, 2)}`;
export const keyOf = (scope: Scope, id: string) => `${folderOf(scope, id)}/${id}`;

export const eraseBytes = defineTask('files.eraseBytes', async ({ storage }, { keys }: { keys: string[] }) => {
  for (const key of keys) await storage.remove(key);
});

async function writeBytes({ services, db, now }: Scope, key: string, bytes: Uint8Array): Promise<void> {
  const { storage, database } = services;
  const eraseLater = () => eraseBytes.enqueue({ services, db: database.db, now }, [{ keys: [key] }]);
  // Before the write, since one that fails can still leave part of the file.
  afterRollback(db, () => storage.remove(key).catch(eraseLater));
  await storage.write(key, bytes);
}

export interface FileBytes {
  name: string;
  type: string;
  bytes: Uint8Array;
}

const insertFile = insertCommand('files');

/** The bytes are written first, so that no row ever names a file that is not there. */
export async function storeBytes(scope: Scope, file: FileBytes, heldFor: string | null = null): Promise<StoredFile> {
  const name = file.name.slice(-MAX_NAME_LENGTH).replace(/[\p{Cc}\p{Cs}]/gu, '');
  const stored = { id: randomUUID(), name, type: file.type, size: file.bytes.length };
  await writeBytes(scope, keyOf(scope, stored.id), file.bytes);
  await insertFile(scope.db, { ...stored, heldFor, createdAt: scope.now });
  return stored;
}

export async function storeFile(scope: Scope, file: File, heldFor: string | null = null): Promise<StoredFile> {
  const bytes = new Uint8Array(await file.arrayBuffer());
  return storeBytes(scope, { name: file.name, type: file.type, bytes }, heldFor);
}

export const storedFiles = ({ db }: Scope) => db.selectFrom('files').select(['id', 'name', 'type']);

/** Needs no database, and checks no access. */
export const readBytes = (scope: Scope, id: string) => scope.services.storage.read(keyOf(scope, id));

export async function loadFile(scope: Scope, { id, name, type }: Omit<StoredFile, 'size'>): Promise<File> {
  return new File([await readBytes(scope, id)], name, { type });
}

/** Checks no access: take the id from a record that the caller may see. */
export async function readFile(scope: Scope, id: string): Promise<File> {
  return loadFile(scope, await findOne(storedFiles(scope).where('id', '=', id)));
}

/** The bytes go only once the transaction has committed. */
export async function discardFiles(scope: Scope, ids: readonly string[]): Promise<void> {
  await scope.db.deleteFrom('files').where(isAnyOf('id', ids)).execute();
  await eraseBytes.enqueue(
    scope,
    inBatches(ids, 500).map((batch) => ({ keys: batch.map((id) => keyOf(scope, id)) })),
  );
}
