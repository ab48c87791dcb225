import { sippTemplate } from '../../closing/support';
import { lockRun } from '../../payroll/support';
import type { World } from '../world';

export default async ({ company: { admin } }: World) => {
  const allowed = ['payrollAdmin'];
  const month = { period: '2026-10' };
  const newFile = { runId: (await lockRun(admin, month.period)).id, format: 'sheet', transferDate: '2026-11-02' };
  const [{ id }] = await admin.closing.createPaymentFiles(newFile);
  const [first, second] = (await admin.closing.listPayments({ id })).items;
  await admin.closing.withdrawPayments({ id, paymentId: first.id, reason: 'Ditolak bank' });
  const template = { ...month, file: await sippTemplate('01-10-2026', []) };
  return {
    getPayments: { allowed, input: month },
    createPaymentFiles: { allowed, input: newFile },
    downloadPaymentFile: { allowed, input: { id } },
    listPayments: { allowed, input: { id } },
    withdrawPayments: { allowed, input: { id, paymentId: second.id, reason: 'Ditolak bank' } },
    getBpjs: { allowed, input: month },
    setBpjsBill: { allowed, input: { ...month, agency: 'kesehatan', amount: 2_500_000 } },
    listContributions: { allowed, sees: allowed, input: month },
    downloadBpjsList: { allowed, input: { ...month, list: 'kesehatan' } },
    checkSippWages: { allowed, input: template },
    fillSippWages: { allowed, input: template },
    getDueDates: { allowed, input: month },
    getJournal: { allowed, input: month },
    listAccounts: { allowed },
    setAccount: { allowed, input: { posting: 'net', code: '210', name: 'Gaji terutang' } },
    resetAccount: { allowed, input: { posting: 'net' } },
    downloadRegister: { allowed, input: month },
  };
};
