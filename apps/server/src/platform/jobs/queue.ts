import { Logger, run, runMigrations, runOnce, type RunnerOptions, type WorkerEvents } from 'graphile-worker';
import { EventEmitter, once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import pg from 'pg';
import type { Log } from '../log';
import { keepLanesMoving } from './lanes';
import { watchOverJobs } from './rescue';

export type Tasks = Record<string, (payload: unknown) => Promise<void>>;

export interface JobQueue {
  /** Works in the background, and adds the crontab's jobs when they are due. Times are UTC. */
  start(crontab: string): Promise<void>;
  /** Works until no job is due. */
  drain(): Promise<void>;
  count(): Promise<{ state: string; count: number }[]>;
  /** Lets running jobs finish first. */
  close(): Promise<void>;
}

// The queue's own messages quote errors and payloads, which can name people.
const loggerFor = (log: Log) =>
  new Logger(({ taskIdentifier }) => (level, _message, meta) => {
    if (level === 'error') log.error({ job: taskIdentifier, err: meta?.error }, 'job failed');
  });

export function migrateJobQueue(connectionString: string, log: Log): Promise<void> {
  return runMigrations({ connectionString, logger: loggerFor(log) });
}

const CONCURRENCY = 4;
const RESTART_AFTER_MS = 2000;

const COUNT_BY_STATE = `
  select state, count(id)::int from unnest('{running,failed,retrying,scheduled,due}'::text[]) state
  left join graphile_worker.jobs on state = case
    when locked_at is not null then 'running'
    when attempts >= max_attempts then 'failed'
    when attempts > 0 then 'retrying'
    when run_at > now() then 'scheduled'
    else 'due' end
  group by state`;

/** A runner ends itself when it cannot record how a job went. Another then takes its place, until `closing`. */
async function keepRunning(options: RunnerOptions, closing: AbortSignal, log: Log): Promise<void> {
  const closed = once(closing, 'abort').then(() => 'closed');
  while (!closing.aborted) {
    try {
      const runner = await run({ ...options });
      if ((await Promise.race([runner.promise, closed])) === 'closed') return await runner.stop();
    } catch (err) {
      log.error({ err }, 'the job runner stopped');
    }
    await Promise.race([pause(RESTART_AFTER_MS), closed]);
  }
}

export function openJobQueue(connectionString: string, taskList: Tasks, log: Log): JobQueue {
  const pgPool = new pg.Pool({
    connectionString,
    max: CONCURRENCY + 2,
    connectionTimeoutMillis: 30_000,
    keepAlive: true,
  });
  pgPool.on('error', () => undefined).on('connect', (client) => client.on('error', () => undefined));
  const events = new EventEmitter() as WorkerEvents;
  // Unbatched, a connection lost while a job's end is recorded is an unhandled rejection, which ends the process.
  const preset = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };
  const options = { pgPool, taskList, events, preset, logger: loggerFor(log), noHandleSignals: true };
  const stopWatching = watchOverJobs(pgPool, events, log);
  const lanes = keepLanesMoving(events);
  const closing = new AbortController();
  let running: Promise<void> | undefined;
  return {
    async start(crontab) {
      running = keepRunning({ ...options, crontab, concurrency: CONCURRENCY }, closing.signal, log);
      await once(events, 'pool:listen:success');
    },
    async drain() {
      const before = lanes.jobsRun;
      await runOnce(options);
      if (lanes.jobsRun > before) await this.drain();
    },
    count: async () => (await pgPool.query<{ state: string; count: number }>(COUNT_BY_STATE)).rows,
    async close() {
      closing.abort();
      await running;
      stopWatching();
      await pgPool.end();
    },
  };
}
