import { payrollRefusals } from '@cloud-hr/contract/payroll';
import assert from 'node:assert/strict';
import { EMPLOYEES, LOANS, USERS, type Site } from './site';
import { insist, replyOf, until } from './waiting';

export function untilCalculated({ admin }: Site, id: string) {
  return until('a run was calculated', async () => {
    const run = await replyOf(admin().payroll.getRun({ id }));
    return run?.status === 'calculated' && run;
  });
}

export async function calculate(site: Site, id: string) {
  await insist(() => site.admin().payroll.calculate({ id }));
  return untilCalculated(site, id);
}

export async function openNextRun({ admin, unpaidMonths }: Site): Promise<string> {
  const period = unpaidMonths.shift();
  assert(period, 'Every month is paid: ask for fewer kills');
  return (await admin().payroll.createRun({ period })).id;
}

/** Repeats the lock until a server says that it is done, or was done already. */
export async function lock({ admin, acknowledged }: Site, run: { id: string; revision: number }): Promise<void> {
  await insist(() => admin().payroll.lock(run)).catch((error: unknown) => {
    if (!payrollRefusals.locked.matches(error)) throw error;
  });
  acknowledged.lockedRunIds.push(run.id);
}

const EFFECTS_OF_LOCK = `
  select (select count(*)::int from locked_payslips where run_id = $1) as payslips,
    (select count(*)::int from loan_entries where cause_id = $1) as instalments,
    (select count(*)::int from notifications join payslips on link = '/payslips/' || payslips.id where run_id = $1) as notices,
    (select count(*)::int from webhook_deliveries where data ->> 'runId' = $1::text) as webhooks`;

/** Throws unless the lock has had all of its effects, once each, or none of them. */
export async function isWhollyLocked({ ask }: Site, runId: string): Promise<boolean> {
  const [effects = {}] = await ask<Record<string, number>>(EFFECTS_OF_LOCK, [runId]);
  if (Object.values(effects).every((count) => count === 0)) return false;
  assert.deepEqual(effects, { payslips: EMPLOYEES, instalments: LOANS, notices: USERS, webhooks: 1 });
  return true;
}
