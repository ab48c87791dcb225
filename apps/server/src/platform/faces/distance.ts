import type { FaceEmbedding } from './reading';

/** Stored beside each embedding and distance, because those of different models cannot be compared. */
export const FACE_MODEL = 'facemesh+dlib-resnet';

/** Chosen on press photos with no Indonesian faces, so a larger distance is a flag for review, never a refusal. */
export const DEFAULT_FACE_THRESHOLD = 0.55;

/** Euclidean: about 0.3 for two photos of one person, and 0.7 or more for two people. */
export function faceDistance(a: Readonly<FaceEmbedding>, b: Readonly<FaceEmbedding>): number {
  if (a.length !== b.length) throw new RangeError('The embeddings differ in length');
  return Math.hypot(...a.map((value, n) => value - (b[n] ?? 0)));
}
