import { findBank } from '@cloud-hr/rules/banks';
import { bankText, compactDate, fields, hasAccount, type BankLayout } from './layout';

const BIC = 'BMRIIDJA';

const otherBank = (bic: string) => ({ 10: 'BAU', 11: bic, 12: bankText(findBank(bic)?.name ?? '', 40) });

/** Mandiri Cash Management and Kopra. */
export const mandiri: BankLayout = {
  bic: BIC,
  reaches: hasAccount,
  rows: ({ transfers, date, debitAccount, total, remark }) => [
    ['P', compactDate(date), debitAccount, transfers.length, total],
    ...transfers.map(({ reference, bic, account, name, amount }) =>
      fields(44, {
        ...{ 1: account, 2: bankText(name, 40), 6: 'IDR', 7: amount, 8: remark, 9: reference },
        ...(bic === BIC ? { 10: 'IBU' } : otherBank(bic ?? '')),
        ...{ 17: 'N', 39: 'OUR', 40: '1', 41: 'E' },
      }),
    ),
  ],
};
