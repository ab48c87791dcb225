import { fileRefusals, files, uploadTypes } from '@cloud-hr/contract/files';
import { idsOf } from '@cloud-hr/rules/lists';
import { addMinutes, MINUTES_PER_DAY } from '@cloud-hr/rules/time';
import { fileTypeFromBuffer } from 'file-type';
import { defineDailyJob, findOne, implement, type Scope } from '#pipeline';
import { discardFiles, loadFile, storedFiles, storeFile } from './store';

/** Enough for the signature of every accepted type, and too little to unpack anything. */
const SIGNATURE_BYTES = 4100;

async function typeOfContent(file: File): Promise<string> {
  const head = await file.slice(0, SIGNATURE_BYTES).arrayBuffer();
  const actual = (await fileTypeFromBuffer(head).catch(() => undefined))?.mime;
  if (!actual || !uploadTypes.includes(actual)) throw fileRefusals.wrongType({ accepted: uploadTypes });
  const claimsNothing = ['', 'application/octet-stream'].includes(file.type);
  if (!claimsNothing && file.type !== actual) throw fileRefusals.notAsClaimed({ actual });
  return actual;
}

export const uploadHandlers = implement(files, {
  upload: async (scope, { file }) =>
    storeFile(scope, new File([file], file.name, { type: await typeOfContent(file) }), scope.actor.id),
});

/** Call before saving a file id that came in a request. It must be the caller's own upload, not yet attached. */
export async function claimUpload({ db, actor }: Scope, id: string, accepted = uploadTypes): Promise<void> {
  const { type } = await findOne(
    db
      .updateTable('files')
      .set({ heldFor: null })
      .where('id', '=', id)
      .where('heldFor', '=', actor.id)
      .returning('type'),
  );
  if (!accepted.includes(type)) throw fileRefusals.wrongType({ accepted });
}

/** One of the caller's own uploads that is attached to nothing. `read` needs no database. */
export async function openUpload(scope: Scope, id: string) {
  const upload = await findOne(storedFiles(scope).where('id', '=', id).where('heldFor', '=', scope.actor.id));
  return { name: upload.name, read: () => loadFile(scope, upload) };
}

export const discardUnclaimed = defineDailyJob('files.discardUnclaimed', async (scope) => {
  const unclaimed = await scope.db
    .selectFrom('files')
    .select('id')
    .where('heldFor', 'is not', null)
    .where('createdAt', '<', addMinutes(scope.now, -MINUTES_PER_DAY))
    .forUpdate()
    .execute();
  await discardFiles(scope, idsOf(unclaimed));
});
