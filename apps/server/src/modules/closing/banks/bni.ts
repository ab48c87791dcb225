import { findBank } from '@cloud-hr/rules/banks';
import { bankText, compactDate, fields, hasAccount, type BankLayout } from './layout';

const BIC = 'BNINIDJA';
const FIELDS = 20;

/** BNIDirect. The file for other banks is an Online transfer, which names each by its three-digit code. */
export const bni: BankLayout = {
  bic: BIC,
  maxRows: 5000,
  separatesOtherBanks: true,
  reaches: (destination) => hasAccount(destination) && Boolean(findBank(destination.bic ?? '')?.code),
  rows: ({ transfers, made, date, debitAccount, total, remark }) => [
    fields(FIELDS, { 1: `${made.date.replaceAll('-', '/')}_${made.time}:00`, 2: transfers.length + 2 }),
    fields(FIELDS, { 1: 'P', 2: compactDate(date), 3: debitAccount, 4: transfers.length, 5: total }),
    ...transfers.map(({ bic, account, name, amount }) => {
      const other = bic === BIC ? null : findBank(bic ?? '');
      const bank = other && { 7: other.code, 8: bankText(other.name, 40) };
      return fields(FIELDS, { 1: account, 2: bankText(name, 40), 3: amount, 4: remark, ...bank, 17: 'N', 20: 'N' });
    }),
  ],
};
