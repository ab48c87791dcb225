import { bankText, compactDate, fields, hasAccount, type BankLayout } from './layout';

const BIC = 'BRINIDJA';
const ROWS_OF_LEGEND = 7;
const START_OF_BUSINESS = '0800';

const headings = (
  'No,CustRefNo,InstructionCode,ValueDate,Debit Account,Sender Name,BenBankIdentifier,Credit Account,' +
  'Beneficiary Name,Beneficiary Address,Amount,Currency,TrxRemark,Notification,Charge Type,FxCode,Rate Voucher Code,' +
  'Sender Address,Ben Mobile Number,Sender Country Code,Beneficiary Country Code,BenBankName,BenBankAddress,' +
  'BenBankCountryCode,InterBankIdentifier,InterBankName,InterBankAddress,InterBankCountryCode,Beneficiary Category,' +
  'Beneficiary Relation,BI Transaction Code,Simodis Info,' +
  'Enrichment Details 1,Enrichment Details 2,Enrichment Details 3,Enrichment Details 4'
).split(',');

/** QLola, Mass Transfer. A payment with no value date goes at once. */
export const bri: BankLayout = {
  bic: BIC,
  sheet: 'Transaction Records',
  reaches: hasAccount,
  rows: ({ transfers, company, made, date, debitAccount, total, remark }) => [
    ...Array.from({ length: ROWS_OF_LEGEND }, () => []),
    headings,
    ...transfers.map(({ reference, bic, account, name, amount }, n) =>
      fields(headings.length, {
        ...{ 1: n + 1, 2: reference, 4: date > made.date ? compactDate(date) + START_OF_BUSINESS : null },
        ...(bic === BIC ? { 3: 'IFT' } : { 3: 'LLG', 7: bic }),
        ...{ 5: debitAccount, 6: bankText(company, 60), 8: account, 9: bankText(name, 60) },
        ...{ 11: amount, 12: 'IDR', 13: remark, 15: 'OUR' },
      }),
    ),
    ['Total Records', null, transfers.length],
    ['Total Amount', null, total],
  ],
};
