import { findBank } from '@cloud-hr/rules/banks';
import type { BankLayout } from './layout';

/** For any other bank, and for paying in cash, so it also takes people who have no account. */
export const sheet: BankLayout = {
  bic: null,
  sheet: 'Pembayaran',
  reaches: () => true,
  rows: ({ transfers, total, remark }) => [
    ['No', 'Nomor karyawan', 'Nama', 'Bank', 'Kode bank', 'Nomor rekening', 'Jumlah', 'Keterangan', 'Referensi'],
    ...transfers.map(({ reference, employeeNumber, name, bic, account, amount }, n) => {
      const bank = findBank(bic ?? '');
      return [n + 1, employeeNumber, name, bank?.name ?? bic, bank?.code ?? null, account, amount, remark, reference];
    }),
    ['Total', null, `${transfers.length} pembayaran`, null, null, null, total],
  ],
};
