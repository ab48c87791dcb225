import { faceRefusals } from '@cloud-hr/contract/attendance';
import { checkFaceCount } from '@cloud-hr/rules/attendance';
import type { FileBytes } from '#modules/files';
import { inspectImage, type FaceEmbedding, type FaceReading } from '#platform/faces';

const RETRY_AFTER_SECONDS = 2;

/** The photo is typed by its content, whatever it claimed to be. */
export async function inspectPhoto(upload: File): Promise<FileBytes> {
  const bytes = new Uint8Array(await upload.arrayBuffer());
  const image = await inspectImage(bytes);
  if (image.kind === 'unreadable') throw faceRefusals.unreadablePhoto({ cause: image.cause });
  return { name: upload.name, type: image.type, bytes };
}

/** Refuses anything but exactly one face. A null reading is one that the workers were too busy to make. */
export function oneFaceOf(reading: FaceReading | null, resendTicket?: string): FaceEmbedding | null {
  if (!reading) throw faceRefusals.busy({ retryAfterSeconds: RETRY_AFTER_SECONDS, resendTicket });
  if (reading.kind === 'unreadable') throw faceRefusals.unreadablePhoto({ cause: reading.cause });
  const problem = checkFaceCount(reading.count);
  if (problem) throw faceRefusals[problem.code]();
  return reading.embedding;
}
