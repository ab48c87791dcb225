import { inBatches } from '@cloud-hr/rules/lists';
import type { Scope } from '#pipeline';
import { zipped, type ArchiveEntry } from '#platform/archives';
import { isAnyOf } from '#platform/database';
import { StreamedFile } from '#platform/http';
import { readBytes, storedFiles } from './store';

const FETCHED_AT_ONCE = 16;

/** Many stored files by name, as one download that is sent while it is made. Checks no access. */
export async function zipFiles(scope: Scope, name: string, ids: readonly string[]): Promise<File> {
  const files = await storedFiles(scope).where(isAnyOf('id', ids)).orderBy('name').execute();
  async function* entries(): AsyncGenerator<ArchiveEntry> {
    for (const batch of inBatches(files, FETCHED_AT_ONCE))
      yield* await Promise.all(
        batch.map(async (file) => ({ path: file.name, content: await readBytes(scope, file.id), compress: false })),
      );
  }
  return new StreamedFile(zipped(entries()), name, 'application/zip');
}
