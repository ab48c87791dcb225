import { refusals } from '@cloud-hr/contract/core';
import { groupBy, unique } from '@cloud-hr/rules/lists';
import type { Rupiah } from '@cloud-hr/rules/money';
import type { LoanBalance } from '@cloud-hr/rules/payroll';
import { rangeOfPeriod, type Period } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import type { Scope } from '#pipeline';
import { insertMany, isAnyOf, type NewRow } from '#platform/database';

export const remaining = sql<Rupiah>`(select sum(amount) from loan_entries where loan_id = loans.id)`;

/** Adds entries under a lock on their loans, and refuses any that would take more than is owed. */
export async function appendEntries({ db }: Scope, entries: readonly NewRow<'loanEntries'>[]): Promise<void> {
  if (entries.length === 0) return;
  const loans = db
    .selectFrom('loans')
    .select('id')
    .where(isAnyOf('id', unique(entries.map((entry) => entry.loanId))));
  await loans.orderBy('id').forNoKeyUpdate().execute();
  await insertMany(db, 'loanEntries', entries);
  if (await loans.where(remaining, '<', 0).executeTakeFirst()) throw refusals.collided();
}

/** What each person's pay for the month must repay, oldest first. Paused loans count only for someone who is leaving. */
export async function readLoanBalances(
  { db }: Scope,
  period: Period,
  employeeIds?: readonly string[],
): Promise<Map<string, LoanBalance[]>> {
  const isRunning = sql<boolean>`first_period <= ${period}
    and not coalesce(${period} between paused_from and coalesce(paused_to, ${period}), false)`;
  const fallsDue = sql<boolean>`exists (select from employees where id = employee_id
    and end_date <= ${rangeOfPeriod(period).to} and leaving_reason is distinct from 'groupTransfer')`;
  const loans = await db
    .selectFrom('loans')
    .select(['id', 'employeeId', 'installment as instalment', remaining.as('remaining')])
    .$if(employeeIds !== undefined, (query) => query.where(isAnyOf('employeeId', employeeIds ?? [])))
    .where(({ or }) => or([isRunning, fallsDue]))
    .orderBy('grantedOn')
    .orderBy('sequence')
    .execute();
  return groupBy(
    loans.filter((loan) => loan.remaining > 0),
    (loan) => loan.employeeId,
  );
}

/** Call when a run is locked, with its `loan` lines. The same run cannot be recorded twice. */
export function recordInstalments(
  scope: Scope,
  run: { id: string; period: Period },
  instalments: readonly { loanId: string; amount: Rupiah }[],
): Promise<void> {
  const taken = { kind: 'instalment', causeId: run.id, date: scope.today, period: run.period } as const;
  return appendEntries(
    scope,
    instalments.flatMap(({ loanId, amount }) => (amount === 0 ? [] : [{ ...taken, loanId, amount: -amount }])),
  );
}
