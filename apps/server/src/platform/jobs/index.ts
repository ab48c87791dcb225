import { Logger, run, runMigrations, runOnce, type Runner } from 'graphile-worker';
import pg from 'pg';
import type { Log } from '../log';

export type Tasks = Record<string, (payload: unknown) => Promise<void>>;

export interface JobQueue {
  /** Works in the background, and adds the crontab's jobs when they are due. Times are UTC. */
  start(crontab: string): Promise<void>;
  /** Works until no job is due. */
  drain(): Promise<void>;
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

export function openJobQueue(connectionString: string, taskList: Tasks, log: Log): JobQueue {
  const pgPool = new pg.Pool({ connectionString, max: 5 });
  pgPool.on('error', () => undefined).on('connect', (client) => client.on('error', () => undefined));
  const options = { pgPool, taskList, logger: loggerFor(log), noHandleSignals: true };
  let runner: Runner | undefined;
  return {
    async start(crontab) {
      runner = await run({ ...options, crontab, concurrency: 4 });
    },
    drain: () => runOnce(options),
    async close() {
      await runner?.stop();
      await pgPool.end();
    },
  };
}
