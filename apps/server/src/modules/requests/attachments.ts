import { unique } from '@cloud-hr/rules/lists';
import { claimUpload, discardFiles } from '#modules/files';
import type { Scope } from '#pipeline';
import { insertMany, isAnyOf } from '#platform/database';

export function attachmentsOf({ db }: Scope, requestIds: readonly string[]) {
  return db
    .selectFrom('requestFiles')
    .innerJoin('files', 'files.id', 'fileId')
    .select(['requestId', 'id', 'name', 'type', 'size'])
    .where(isAnyOf('requestId', requestIds))
    .orderBy('createdAt')
    .execute();
}

/** Makes these the request's files: new uploads are claimed, and those a draft no longer names are discarded. */
export async function setAttachments(scope: Scope, requestId: string, fileIds: readonly string[]): Promise<void> {
  const held = (await attachmentsOf(scope, [requestId])).map(({ id }) => id);
  const added = unique(fileIds).filter((id) => !held.includes(id));
  for (const id of added) await claimUpload(scope, id);
  await insertMany(
    scope.db,
    'requestFiles',
    added.map((fileId) => ({ requestId, fileId })),
  );

  const dropped = held.filter((id) => !fileIds.includes(id));
  if (dropped.length === 0) return;
  await scope.db
    .deleteFrom('requestFiles')
    .where('requestId', '=', requestId)
    .where(isAnyOf('fileId', dropped))
    .execute();
  await discardFiles(scope, dropped);
}
