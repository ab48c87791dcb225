import { closing, paymentFormatLabels, paymentRefusals, type PaymentFile } from '@cloud-hr/contract/closing';
import { refusals } from '@cloud-hr/contract/core';
import { groupBy, inBatches, sumBy } from '@cloud-hr/rules/lists';
import { formatRupiah } from '@cloud-hr/rules/money';
import { joinWordings } from '@cloud-hr/rules/text';
import { abbreviated, localDateAt, localTimeAt, monthName, monthOf, yearOf } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { findCompany } from '#modules/companies';
import { audit, findOne, implement, type AuditNote, type Scope } from '#pipeline';
import { insertMany, isAnyOf, takeTurn, type NewRow } from '#platform/database';
import { bankLayouts, writeBankFile } from '../banks/files';
import type { BankLayout } from '../banks/layout';
import { paymentFilesOf, readUnpaid, type Unpaid } from './reading';

const remarks = { regular: 'Gaji', thr: 'THR', bonus: 'Bonus', correction: 'Koreksi' };

const takeTurnAtPaying = ({ db, companyId }: Scope) => takeTurn(db, 'payments', companyId);
const findRun = ({ db }: Scope, id: string) =>
  findOne(db.selectFrom('payrollRuns').select(['status', 'kind', 'period']).where('id', '=', id));
const findFile = (scope: Scope, id: string) => findOne(paymentFilesOf(scope).where('paymentFiles.id', '=', id));

function auditFile(scope: Scope, { number, format }: PaymentFile, note: AuditNote = {}): void {
  audit(scope, { ...note, subject: joinWordings([`#${number}`, paymentFormatLabels[format]]) });
}

function cutIntoFiles(slips: Unpaid[], { bic, separatesOtherBanks, maxRows }: BankLayout): Unpaid[][] {
  const kinds = groupBy(slips, (slip) => separatesOtherBanks && slip.bic !== bic);
  return [...kinds.values()].flatMap((kind) => inBatches(kind, maxRows ?? kind.length));
}

function paymentsOf({ companyId }: Scope, file: { id: string; number: number }, slips: Unpaid[]): NewRow<'payments'>[] {
  // Companies of a group can share a bank login, so the company is part of the reference.
  const prefix = `P${companyId.slice(0, 4).toUpperCase()}${String(file.number).padStart(5, '0')}`;
  return slips.map(({ runId, payee, fullName, bankHolder, ...slip }, n) => ({
    ...slip,
    id: randomUUID(),
    fileId: file.id,
    reference: `${prefix}${String(n + 1).padStart(6, '0')}`,
    name: bankHolder ?? fullName,
    accountChanged: slip.bic !== payee.bankBic || slip.account !== payee.bankAccount,
  }));
}

export const paymentMakingHandlers = implement(closing, {
  async createPaymentFiles(scope, { ownBankOnly, ...details }) {
    const { db, now, actor } = scope;
    if ((await findRun(scope, details.runId)).status !== 'locked') throw paymentRefusals.notLocked();
    await takeTurnAtPaying(scope);
    const layout = bankLayouts[details.format];
    const isWanted = (slip: Unpaid) => !ownBankOnly || !layout.bic || slip.bic === layout.bic;
    const slips = (await readUnpaid(scope, [details.runId])).filter((slip) => layout.reaches(slip) && isWanted(slip));
    if (slips.length === 0) throw paymentRefusals.nobodyToPay();

    const { last } = await findOne(
      db.selectFrom('paymentFiles').select(sql<number>`coalesce(max(number), 0)`.as('last')),
    );
    const ids: string[] = [];
    for (const part of cutIntoFiles(slips, layout)) {
      const file = { ...details, id: randomUUID(), number: last + ids.length + 1, madeAt: now, madeBy: actor.name };
      await db.insertInto('paymentFiles').values(file).execute();
      await insertMany(db, 'payments', paymentsOf(scope, file, part));
      ids.push(file.id);
    }
    const files = await paymentFilesOf(scope).where(isAnyOf('paymentFiles.id', ids)).execute();
    for (const file of files)
      auditFile(scope, file, {
        changes: [{ field: { id: 'Total', en: 'Total' }, from: null, to: formatRupiah(file.total) }],
      });
    return files;
  },

  async downloadPaymentFile(scope, { id }) {
    const { db, timeZone, services } = scope;
    await takeTurnAtPaying(scope);
    const file = await findFile(scope, id);
    const payments = db.selectFrom('payments').selectAll().where('fileId', '=', id).where('withdrawn', 'is', null);
    const transfers = await payments.orderBy('reference').execute();
    if (transfers.length === 0) throw paymentRefusals.withdrawn();
    await db.updateTable('paymentFiles').set({ downloaded: true }).where('id', '=', id).execute();
    auditFile(scope, file);

    const { kind, period } = await findRun(scope, file.runId);
    const remark = `${remarks[kind]} ${abbreviated(monthName(monthOf(period))).id} ${yearOf(period)}`;
    const bank = file.format === 'sheet' ? 'Pembayaran' : file.format.toUpperCase();
    return writeBankFile(services.workers, file.format, `${bank}_${file.number}_${remark.replaceAll(' ', '_')}`, {
      company: (await findCompany(scope)).name,
      debitAccount: file.debitAccount,
      date: file.transferDate,
      made: { date: localDateAt(file.madeAt, timeZone), time: localTimeAt(file.madeAt, timeZone) },
      total: sumBy(transfers, ({ amount }) => amount),
      remark,
      transfers,
    });
  },

  async withdrawPayments(scope, { id, paymentId, reason }) {
    await takeTurnAtPaying(scope);
    const file = await findFile(scope, id);
    const standing = scope.db
      .updateTable('payments')
      .set({ withdrawn: reason })
      .where('fileId', '=', id)
      .where('withdrawn', 'is', null);
    const withdrawn = await (paymentId ? standing.where('id', '=', paymentId) : standing)
      .returning(['employeeId', 'amount'])
      .execute();
    if (withdrawn.length === 0) throw paymentId ? refusals.notFound() : paymentRefusals.withdrawn();
    const total = formatRupiah(file.total - sumBy(withdrawn, ({ amount }) => amount));
    auditFile(scope, file, {
      employeeId: paymentId ? withdrawn[0]?.employeeId : undefined,
      changes: [
        { field: { id: 'Total', en: 'Total' }, from: formatRupiah(file.total), to: total },
        { field: { id: 'Alasan', en: 'Reason' }, from: null, to: reason },
      ],
    });
  },
});
