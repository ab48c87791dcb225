import type { WorkerEvents } from 'graphile-worker';
import type pg from 'pg';
import type { Log } from '../log';

const BEAT_MS = 10_000;

const REPORT_AT_WORK = `
  insert into job_runners values ($1, now()) on conflict (id) do update set seen_at = now()`;

const FREE_ABANDONED_JOBS = `
  with forgotten as (delete from job_runners where seen_at < now() - interval '1 day')
  select graphile_worker.force_unlock_workers(array[locked_by])
  from graphile_worker.jobs left join job_runners on job_runners.id = locked_by
  where locked_by is not null
  group by locked_by
  having max(greatest(locked_at, seen_at)) < now() - interval '45 seconds'`;

/**
 * The queue leaves the jobs of a killed process locked for four hours. So a runner keeps saying that it is at work, and
 * the jobs of one that has fallen silent are freed. Gives the function that stops this.
 */
export function watchOverJobs(pool: pg.Pool, events: WorkerEvents, log: Log): () => void {
  const runnersByJob = new Map<string, string>();
  events.on('job:start', ({ job, worker }) => runnersByJob.set(job.id, worker.workerPool.id));
  events.on('job:complete', ({ job }) => runnersByJob.delete(job.id));

  async function beat() {
    try {
      for (const runnerId of new Set(runnersByJob.values())) await pool.query(REPORT_AT_WORK, [runnerId]);
      const { rowCount } = await pool.query(FREE_ABANDONED_JOBS);
      if (rowCount) log.warn({ runners: rowCount }, 'abandoned jobs will run again');
    } catch (err) {
      log.warn({ err }, 'could not look for abandoned jobs');
    }
  }

  events.on('pool:listen:success', beat);
  const timer = setInterval(beat, BEAT_MS).unref();
  return () => clearInterval(timer);
}
