import { availableParallelism } from 'node:os';
import type { Settings } from '../settings';
import type { Workers } from '../workers';
import type { FaceReading, FaceTask } from './reading';

const USUAL_THREADS = Math.min(availableParallelism(), 8);

// Loading the models takes a second or two, so a thread stays through a shift change.
const IDLE_MS = 15 * 60_000;

/** Reads a photo on a worker thread. Null, at once, when too many are already waiting. */
export async function readFacesInPool(
  { workers, settings }: { workers: Workers; settings: Settings },
  task: FaceTask,
): Promise<FaceReading | null> {
  const maxThreads = Math.ceil((settings.FACE_THREADS ?? USUAL_THREADS) / settings.PROCESSES);
  const pool = workers.pool<(task: FaceTask) => FaceReading>('faces', { maxThreads, idleTimeout: IDLE_MS });
  return pool.queueSize >= maxThreads * settings.FACE_QUEUE ? null : pool.run(task);
}
