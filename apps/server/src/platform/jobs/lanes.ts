import type { WorkerEvents, WorkerPool } from 'graphile-worker';

const WAKE_AFTER_MS = [10, 100];

/** A worker looks for its next job just before its last one's lane is free, and would then sleep for two seconds. */
export function keepLanesMoving(events: WorkerEvents): { jobsRun: number } {
  const lanes = { jobsRun: 0 };
  let atWork: WorkerPool | undefined;
  events.on('pool:listen:success', ({ workerPool }) => (atWork = workerPool));
  // Waking a pool that is stopping throws.
  events.on('pool:gracefulShutdown', () => (atWork = undefined));
  events.on('job:complete', ({ job }) => {
    if (job.job_queue_id === null) return;
    lanes.jobsRun++;
    for (const wait of WAKE_AFTER_MS) setTimeout(() => atWork?.nudge(1), wait).unref();
  });
  return lanes;
}
