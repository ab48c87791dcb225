import type { Minutes } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { json, type Db } from '#platform/database';
import type { Tasks } from '#platform/jobs';
import { inCompany, listCompanyIds } from './companies';
import type { BaseScope, Scope } from './scope';
import type { Services } from './services';

interface Timing {
  afterMinutes?: Minutes;
  /** Jobs of one lane run one at a time, so that a slow outside system cannot take every place. */
  lane?: string;
}

/** Work done after the commit that asked for it. A failure is retried, so a job must be safe to run twice. */
export interface Job<Payload, From extends BaseScope = Scope> {
  name: string;
  daily?: 'once' | 'inEachCompany';
  run(services: Services, payload: unknown): Promise<void>;
  /** One job for each payload. They are dropped if the transaction rolls back. */
  enqueue(scope: From, payloads: readonly Payload[], timing?: Timing): Promise<void>;
}

/** With the queue's backoff, the last of these comes about two days after the first. */
const MAX_ATTEMPTS = 16;

/** A sign-in code must not wait behind ten thousand payslip mails. */
const priorities = { urgent: -1, normal: 0, bulk: 1 };
type Priority = keyof typeof priorities;

async function enqueue(
  db: Db,
  name: string,
  payloads: readonly unknown[],
  { priority = 'normal', lane, afterMinutes = 0 }: Timing & { priority?: Priority } = {},
) {
  if (payloads.length === 0) return;
  await sql`select enqueue_jobs(${name}, ${json(payloads)}, ${MAX_ATTEMPTS}, ${priorities[priority]},
    ${lane ?? null}, ${afterMinutes})`.execute(db);
}

/** A job that opens its own transactions, or needs none: for slow work, and for work outside any company. */
export function defineTask<Payload>(
  name: string,
  run: (services: Services, payload: Payload) => Promise<void>,
  priority?: Priority,
): Job<Payload, BaseScope> {
  return { name, run, enqueue: ({ db }, payloads, timing) => enqueue(db, name, payloads, { ...timing, priority }) };
}

/** A job that runs as one transaction in the company that asked for it. */
export function defineJob<Payload>(name: string, run: (scope: Scope, payload: Payload) => Promise<void>): Job<Payload> {
  return {
    name,
    run: (services, { companyId, payload }: { companyId: string; payload: Payload }) =>
      inCompany(services, companyId, (scope) => run(scope, payload)),
    enqueue: ({ db, companyId }, payloads, timing) =>
      enqueue(
        db,
        name,
        payloads.map((payload) => ({ companyId, payload })),
        timing,
      ),
  };
}

/** Runs in every company each night. A night can be missed, so look for what is due, not for what falls today. */
export function defineDailyJob(name: string, run: (scope: Scope) => Promise<void>): Job<never> {
  return { ...defineJob(name, run), daily: 'inEachCompany' };
}

export function defineDailyTask(name: string, run: (services: Services) => Promise<void>): Job<never> {
  return { ...defineTask(name, run), daily: 'once' };
}

/** 00.10 WIB, when the date has changed in all three zones. A process that was down then catches up at its start. */
export const CRONTAB = '10 17 * * * nightly ?fill=1d';

const jobsOf = ({ modules }: Services) => modules.flatMap((module) => module.jobs ?? []);

export async function enqueueDailyJobs(services: Services): Promise<void> {
  const companies = (await listCompanyIds(services)).map((companyId) => ({ companyId }));
  await services.database.transaction(async (db) => {
    for (const { name, daily } of jobsOf(services))
      if (daily) await enqueue(db, name, daily === 'once' ? [{}] : companies);
  });
}

export function tasksOf(services: Services): Tasks {
  const tasks = jobsOf(services).map((job) => [job.name, (payload: unknown) => job.run(services, payload)] as const);
  return { ...Object.fromEntries(tasks), nightly: () => enqueueDailyJobs(services) };
}
