import { bankText, hasAccount, type BankLayout } from './layout';

const BIC = 'CENAIDJA';

const headings =
  'No,Transaction ID,Transfer Type,Beneficiary ID,Credited Account,Receiver Name,Amount,NIP,Remark,' +
  'Beneficiary email address,Receiver Swift Code,Receiver Cust Type,Receiver Cust Residence';

const [INDIVIDUAL, RESIDENT] = ['1', '1'];

/** KlikBCA Bisnis, Multi Payroll: the workbook that BCA's own converter takes. */
export const bca: BankLayout = {
  bic: BIC,
  sheet: 'Data',
  reaches: hasAccount,
  rows: ({ transfers, remark }) => [
    headings.split(','),
    ...transfers.map(({ reference, bic, account, name, amount, employeeNumber }, n) => [
      ...[n + 1, reference, bic === BIC ? 'BCA' : 'LLG', null, account, bankText(name, 70), amount],
      ...[employeeNumber, remark, null, bic, INDIVIDUAL, RESIDENT],
    ]),
  ],
};
