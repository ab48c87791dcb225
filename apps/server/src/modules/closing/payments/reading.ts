import { closing } from '@cloud-hr/contract/closing';
import { nameOfRun } from '@cloud-hr/contract/payroll';
import { findBank } from '@cloud-hr/rules/banks';
import { groupBy } from '@cloud-hr/rules/lists';
import { joinWordings, type Texts } from '@cloud-hr/rules/text';
import { sql } from 'kysely';
import { findOne, findPage, implement, type Scope } from '#pipeline';
import { containsWords, isAnyOf } from '#platform/database';
import { hasAccount } from '../banks/layout';

const reasons = {
  noAccount: { id: 'Belum punya rekening bank.', en: 'No bank account.' },
  notInFile: { id: 'Belum ada di berkas mana pun.', en: 'Not in any file yet.' },
} satisfies Texts;

export const paymentFilesOf = ({ db }: Scope) =>
  db
    .selectFrom('paymentFiles')
    .innerJoin('payments', 'payments.fileId', 'paymentFiles.id')
    .groupBy(['paymentFiles.id', 'paymentFiles.companyId'])
    .selectAll('paymentFiles')
    .select([
      sql<number>`count(*) filter (where withdrawn is null)`.as('payments'),
      sql<number>`coalesce(sum(amount) filter (where withdrawn is null), 0)`.as('total'),
      sql<number>`count(withdrawn)`.as('withdrawn'),
      sql<number>`count(*) filter (where withdrawn is null and account_changed)`.as('changedAccounts'),
    ])
    .orderBy('number');

/** The locked payslips that no file pays, each with the account that the person has today. */
export function readUnpaid({ db }: Scope, runIds: readonly string[]) {
  return db
    .selectFrom('lockedPayslips as slips')
    .innerJoin('employees', 'employees.id', 'slips.employeeId')
    .select(['slips.id as payslipId', 'runId', 'employeeId', 'net as amount', 'payee', 'fullName', 'bankHolder'])
    .select(['number as employeeNumber', 'bankBic as bic', 'bankAccount as account'])
    .where(isAnyOf('runId', runIds))
    .where('net', '>', 0)
    .where(sql<boolean>`not exists (select from payments where payslip_id = slips.id and withdrawn is null offset 0)`)
    .orderBy('searchText')
    .execute();
}

export type Unpaid = Awaited<ReturnType<typeof readUnpaid>>[number];

const reasonFor = (slip: Unpaid) => (hasAccount(slip) ? reasons.notInFile : reasons.noAccount);

async function readLastUsed({ db }: Scope) {
  const latest = db.selectFrom('paymentFiles').distinctOn('format').select(['format', 'debitAccount', 'number']);
  return (await latest.orderBy('format').orderBy('number', 'desc').execute()).sort((a, b) => b.number - a.number);
}

export const paymentReadingHandlers = implement(closing, {
  async getPayments(scope, { period }) {
    const runs = await scope.db
      .selectFrom('payrollRuns')
      .leftJoin('employees', 'employees.id', 'employeeId')
      .select(['payrollRuns.id', 'kind', 'period', 'status', 'payDate', 'totals', 'fullName'])
      .where('period', '=', period)
      .orderBy('sequence')
      .execute();
    const runIds = runs.map(({ id }) => id);
    const files = await paymentFilesOf(scope).where(isAnyOf('runId', runIds)).execute();
    const unpaid = await readUnpaid(scope, runIds);
    const unpaidByRun = groupBy(unpaid, (slip) => slip.runId);
    const begun = new Set(files.filter((file) => file.payments > 0).map((file) => file.runId));
    return {
      runs: runs.map((run) => ({
        ...run,
        name: joinWordings([nameOfRun(run), run.fullName]),
        locked: run.status === 'locked',
        net: run.status === 'locked' ? (run.totals?.net ?? 0) : 0,
        unpaid: unpaidByRun.get(run.id)?.length ?? 0,
      })),
      files,
      differences: unpaid
        .map((slip) => ({ ...slip, name: slip.fullName, reason: reasonFor(slip) }))
        .filter(({ runId, reason }) => begun.has(runId) || reason !== reasons.notInFile),
      lastUsed: await readLastUsed(scope),
    };
  },

  async listPayments(scope, { id, search, ...paging }) {
    const file = await findOne(paymentFilesOf(scope).where('paymentFiles.id', '=', id));
    const payments = scope.db
      .selectFrom('payments')
      .innerJoin('employees', 'employees.id', 'employeeId')
      .selectAll('payments')
      .where('fileId', '=', id)
      .where(containsWords('searchText', search));
    const page = await findPage(
      payments.orderBy('accountChanged', 'desc').orderBy('name').orderBy('reference'),
      paging,
    );
    return {
      ...page,
      file,
      items: page.items.map((item) => ({ ...item, bank: findBank(item.bic ?? '')?.name ?? item.bic })),
    };
  },
});
