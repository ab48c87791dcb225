import { getPriority, setPriority } from 'node:os';
import { isMainThread } from 'node:worker_threads';
import type { FaceReading, FaceTask } from '#platform/faces';
import { decode } from '../platform/faces/decode';
import { findFaces } from '../platform/faces/detect';
import { embedFace } from '../platform/faces/embed';

// Faces can keep every core busy, and other requests should go first. Only on Linux has a thread a priority of its own.
if (process.platform === 'linux' && !isMainThread) setPriority(Math.min(getPriority() + 5, 19));

/** The detector holds state during a call, so a thread must take one task at a time. */
export default async function readFaces({ image, embed }: FaceTask): Promise<FaceReading> {
  const decoded = await decode(image);
  if (decoded.kind === 'unreadable') return decoded;

  const { square, faces } = await findFaces(decoded.square);
  const onlyFace = faces.length === 1 ? faces[0] : null;
  const embedding = embed && onlyFace ? embedFace(square, onlyFace.alignment) : null;
  return { kind: 'counted', count: faces.length, embedding };
}
