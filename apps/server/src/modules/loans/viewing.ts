import { loans, type LoanEntry, type LoanStatus } from '@cloud-hr/contract/loans';
import { isPausedIn, loanSchedule, nextLoanPeriod } from '@cloud-hr/rules/compensation';
import { periodOf, type Period } from '@cloud-hr/rules/time';
import { sql, type InferResult } from 'kysely';
import { visibleTo, withPeople } from '#modules/employees';
import { findOne, findPage, implement, type Scope } from '#pipeline';
import { containsWords } from '#platform/database';
import { refusals } from '@cloud-hr/contract/core';
import { remaining } from './ledger';

export const loansOf = ({ db }: Scope) =>
  db
    .selectFrom('loans')
    .innerJoin('employees', 'employees.id', 'employeeId')
    .selectAll('loans')
    .select([
      'endDate',
      remaining.as('remaining'),
      sql<Period | null>`(select max(period) from loan_entries where loan_id = loans.id)`.as('lastPeriod'),
      sql<boolean>`(select kind = 'movedOut' from loan_entries where loan_id = loans.id order by sequence desc limit 1)`.as(
        'hasMoved',
      ),
    ]);

export type StoredLoan = InferResult<ReturnType<typeof loansOf>>[number];

function statusOf({ today }: Scope, loan: StoredLoan): LoanStatus {
  if (loan.remaining === 0) return loan.hasMoved ? 'moved' : 'settled';
  if (loan.endDate !== null && loan.endDate < today) return 'owedByLeaver';
  const current = periodOf(today);
  return isPausedIn(loan, current) || isPausedIn(loan, nextLoanPeriod(loan, current)) ? 'paused' : 'running';
}

const described = (scope: Scope, rows: StoredLoan[]) =>
  withPeople(
    scope,
    rows.map((loan) => ({ ...loan, status: statusOf(scope, loan) })),
  );

export async function readLedger({ db }: Scope, loan: StoredLoan): Promise<LoanEntry[]> {
  const entries = await db
    .selectFrom('loanEntries')
    .selectAll()
    .select(sql<number>`sum(amount) over (order by sequence)`.as('remaining'))
    .where('loanId', '=', loan.id)
    .orderBy('sequence')
    .execute();
  const undone = new Set(entries.map((entry) => entry.causeId));
  return entries.map((entry) => ({
    ...entry,
    reversible: (entry.kind === 'repayment' || entry.kind === 'writeOff') && !undone.has(entry.id) && !loan.hasMoved,
  }));
}

export const isDeletable = (ledger: LoanEntry[]) =>
  !ledger.some(({ kind }) => ['instalment', 'movedIn', 'movedOut'].includes(kind));

export const viewingHandlers = implement(loans, {
  async list(scope, { employeeId, open, search, sort, order, ...paging }) {
    let query = loansOf(scope)
      .where(visibleTo(scope, 'payroll', 'loans.employeeId'))
      .where(containsWords('searchText', search));
    if (employeeId) query = query.where('employeeId', '=', employeeId);
    if (open !== undefined) query = query.where(remaining, open ? '>' : '=', 0);
    const page = await findPage(
      query.orderBy(sort === 'fullName' ? 'searchText' : sort, order).orderBy('sequence', 'desc'),
      paging,
    );
    const owed = await findOne(query.clearSelect().select(sql<number>`coalesce(sum(${remaining}), 0)`.as('remaining')));
    return { ...page, ...owed, items: await described(scope, page.items) };
  },

  async get(scope, { id }) {
    const visible = loansOf(scope).where(visibleTo(scope, 'payroll', 'loans.employeeId'));
    const [loan] = await described(scope, await visible.where('loans.id', '=', id).execute());
    if (!loan) throw refusals.notFound();
    const schedule = loan.status === 'owedByLeaver' ? [] : loanSchedule(loan, periodOf(scope.today));
    const ledger = await readLedger(scope, loan);
    return { ...loan, ledger, schedule, deletable: isDeletable(ledger) };
  },
});
