import { faceRefusals } from '@cloud-hr/contract/attendance';
import { checkFaceCount } from '@cloud-hr/rules/attendance';
import { inspectImage, type FaceEmbedding, type FaceReading } from '#platform/faces';

const RETRY_AFTER_SECONDS = 2;

export interface Photo {
  /** Typed by its content, whatever it claimed to be. */
  file: File;
  bytes: Uint8Array;
}

export async function inspectPhoto(upload: File): Promise<Photo> {
  const bytes = new Uint8Array(await upload.arrayBuffer());
  const image = await inspectImage(bytes);
  if (image.kind === 'unreadable') throw faceRefusals.unreadablePhoto({ cause: image.cause });
  const file = upload.type === image.type ? upload : new File([bytes], upload.name, { type: image.type });
  return { file, bytes };
}

/** Refuses anything but exactly one face. A null reading is one that the workers were too busy to make. */
export function oneFaceOf(reading: FaceReading | null, resendTicket?: string): FaceEmbedding | null {
  if (!reading) throw faceRefusals.busy({ retryAfterSeconds: RETRY_AFTER_SECONDS, resendTicket });
  if (reading.kind === 'unreadable') throw faceRefusals.unreadablePhoto({ cause: reading.cause });
  const problem = checkFaceCount(reading.count);
  if (problem) throw faceRefusals[problem.code]();
  return reading.embedding;
}
