import { loanLabels as labels, loanRefusals, loans, type NewLoan } from '@cloud-hr/contract/loans';
import { MAX_LOAN_MONTHS } from '@cloud-hr/rules/compensation';
import { formatRupiah, type Rupiah } from '@cloud-hr/rules/money';
import { formatPeriod, type Period } from '@cloud-hr/rules/time';
import { randomUUID } from 'node:crypto';
import { notify } from '#modules/notifications';
import { audit, changesBetween, findOne, implement, updateRecord, type AuditedFields, type Scope } from '#pipeline';
import { insertMany, type NewRow } from '#platform/database';
import { appendEntries } from './ledger';
import { isDeletable, loansOf, readLedger, type StoredLoan } from './viewing';

type Audited = Partial<StoredLoan> & { employeeId: string };

const needs = 'payroll.read';
const auditedFields: AuditedFields<Audited> = {
  purpose: { label: labels.purpose, needs },
  principal: { label: labels.principal, show: formatRupiah, needs },
  installment: { label: labels.installment, show: formatRupiah, needs },
  remaining: { label: labels.remaining, show: formatRupiah, needs },
  firstPeriod: { label: labels.firstPeriod, show: formatPeriod, needs },
  pausedFrom: { label: labels.pausedFrom, show: formatPeriod, needs },
  pausedTo: { label: labels.pausedTo, show: formatPeriod, needs },
};

function auditLoan(scope: Scope, before: Audited | null, after: Audited | null): void {
  audit(scope, {
    employeeId: (after ?? before)?.employeeId,
    changes: changesBetween(before, after, auditedFields),
    needs,
  });
}

export function checkLength(owed: Rupiah, installment: Rupiah): void {
  const least = Math.ceil(owed / MAX_LOAN_MONTHS);
  if (installment < least) throw loanRefusals.tooLong({ least });
}

/** The lock comes first, as a statement of its own, so that the balance is read after any entry it waited for. */
export async function lockLoan(scope: Scope, id: string): Promise<StoredLoan> {
  await scope.db.selectFrom('loans').select('id').where('id', '=', id).forNoKeyUpdate().execute();
  return findOne(loansOf(scope).where('loans.id', '=', id));
}

/** Adds one loan or thousands with the same few queries. The caller makes the ids. */
export async function grantLoans(scope: Scope, granted: readonly (NewLoan & { id: string })[]): Promise<void> {
  const rows: NewRow<'loans'>[] = [];
  const entries: NewRow<'loanEntries'>[] = [];
  for (const { repaidBefore, ...given } of granted) {
    const loan = { ...given, grantedOn: given.grantedOn ?? scope.today };
    const remaining = loan.principal - (repaidBefore ?? 0);
    checkLength(remaining, loan.installment);
    const entry = { loanId: loan.id, causeId: loan.id };
    rows.push(loan);
    entries.push({ ...entry, kind: 'granted', date: loan.grantedOn, amount: loan.principal });
    if (repaidBefore) entries.push({ ...entry, kind: 'repaidBefore', date: scope.today, amount: -repaidBefore });
    auditLoan(scope, null, { ...loan, remaining });
  }
  await insertMany(scope.db, 'loans', rows);
  await insertMany(scope.db, 'loanEntries', entries);
}

async function setPause(scope: Scope, id: string, pausedFrom: Period | null, pausedTo: Period | null): Promise<void> {
  const loan = await lockLoan(scope, id);
  await updateRecord(scope, 'loans', { id, revision: loan.revision, pausedFrom, pausedTo });
  auditLoan(scope, loan, { ...loan, pausedFrom, pausedTo });
}

export async function postEntry(scope: Scope, loan: StoredLoan, entry: Omit<NewRow<'loanEntries'>, 'loanId'>) {
  await appendEntries(scope, [{ ...entry, loanId: loan.id }]);
  auditLoan(scope, loan, { ...loan, remaining: loan.remaining + entry.amount });
}

export const lendingHandlers = implement(loans, {
  async create(scope, loan) {
    const id = randomUUID();
    await grantLoans(scope, [{ ...loan, id }]);
    await notify(scope, [
      {
        to: { employeeId: loan.employeeId },
        title: { id: 'Pinjaman Anda telah dicatat', en: 'Your loan has been recorded' },
        body: {
          id: 'Lihat jadwal cicilan dan sisanya kapan saja.',
          en: 'You can see its schedule and balance at any time.',
        },
        link: `/loans/${id}`,
      },
    ]);
    return { id };
  },

  async update(scope, terms) {
    const loan = await lockLoan(scope, terms.id);
    checkLength(loan.remaining, terms.installment);
    await updateRecord(scope, 'loans', terms);
    auditLoan(scope, loan, { ...loan, ...terms });
  },

  pause: (scope, { id, from, to }) => setPause(scope, id, from, to),

  resume: (scope, { id }) => setPause(scope, id, null, null),

  async repay(scope, { id, revision, kind, amount, date, note }) {
    const loan = await lockLoan(scope, id);
    await updateRecord(scope, 'loans', { id, revision });
    if (amount > loan.remaining) throw loanRefusals.moreThanOwed({ remaining: loan.remaining });
    await postEntry(scope, loan, { kind, causeId: randomUUID(), date: date ?? scope.today, amount: -amount, note });
  },

  async reverseEntry(scope, { id, entryId }) {
    const loan = await lockLoan(scope, id);
    const entry = (await readLedger(scope, loan)).find((candidate) => candidate.id === entryId);
    if (!entry?.reversible) throw loanRefusals.notReversible();
    checkLength(loan.remaining - entry.amount, loan.installment);
    await postEntry(scope, loan, { kind: 'reversal', causeId: entryId, date: scope.today, amount: -entry.amount });
  },

  async delete(scope, { id }) {
    const loan = await lockLoan(scope, id);
    if (!isDeletable(await readLedger(scope, loan))) throw loanRefusals.hasHistory();
    await scope.db.deleteFrom('loans').where('id', '=', id).execute();
    auditLoan(scope, loan, null);
  },
});
