import { staff, type World } from '../world';

export default async ({ company: { admin }, employee }: World) => {
  const allowed = ['payrollAdmin'];
  const terms = { purpose: 'Biaya sekolah', installment: 500_000, firstPeriod: '2026-11' };
  const details = { ...terms, employeeId: employee.id, principal: 3_000_000 };
  const loan = await admin.loans.create(details);
  await admin.loans.repay({ ...loan, revision: 0, amount: 100_000 });
  const { ledger, revision } = await admin.loans.get(loan);
  return {
    list: { allowed: [...allowed, ...staff], sees: [...allowed, 'employee'] },
    get: { allowed: [...allowed, 'employee'], input: loan },
    create: { allowed, input: details },
    update: { allowed, input: { ...loan, ...terms, revision } },
    pause: { allowed, input: { ...loan, from: '2026-12' } },
    resume: { allowed, input: loan },
    repay: { allowed, input: { ...loan, revision, amount: 100_000 } },
    reverseEntry: { allowed, input: { ...loan, entryId: ledger[1].id } },
    delete: { allowed, input: loan },
  };
};
