import { addPeriods } from '@cloud-hr/rules/time';
import { randomUUID } from 'node:crypto';
import { findCompany } from '#modules/companies';
import { transferInEffect } from '#modules/employees';
import type { Scope } from '#pipeline';
import { lockLoan, postEntry } from './lending';
import { appendEntries } from './ledger';
import { loansOf, type StoredLoan } from './viewing';

/** The new company starts after the last month that the old one took, so no month's pay bears two instalments. */
async function receiveLoan(scope: Scope, loan: StoredLoan, employeeId: string, fromCompany: string) {
  const { purpose, installment, grantedOn, pausedFrom, pausedTo, remaining: principal, lastPeriod } = loan;
  const firstPeriod = lastPeriod && lastPeriod >= loan.firstPeriod ? addPeriods(lastPeriod, 1) : loan.firstPeriod;
  const id = randomUUID();
  await scope.db
    .insertInto('loans')
    .values({ id, employeeId, purpose, principal, installment, grantedOn, firstPeriod, pausedFrom, pausedTo })
    .execute();
  await appendEntries(scope, [
    { loanId: id, kind: 'movedIn', causeId: loan.id, date: scope.today, amount: principal, note: fromCompany },
  ]);
  return { causeId: id, note: (await findCompany(scope)).name };
}

/** A transfer that is recorded ahead leaves the loans here until its day, so that instalments go on meanwhile. */
export const moveLoans = transferInEffect.listen(async (scope, { fromEmployeeId, toEmployeeId, inNewCompany }) => {
  for (const { id } of await loansOf(scope).where('employeeId', '=', fromEmployeeId).orderBy('sequence').execute()) {
    const loan = await lockLoan(scope, id);
    if (loan.remaining === 0) continue;
    const { name } = await findCompany(scope);
    const received = await inNewCompany((there) => receiveLoan(there, loan, toEmployeeId, name));
    await postEntry(scope, loan, { ...received, kind: 'movedOut', date: scope.today, amount: -loan.remaining });
  }
});
