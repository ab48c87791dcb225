import { groupBy, sumBy } from '../lists';
import type { Rupiah } from '../money';
import type { ComponentId, PayComponent, PayLine } from '../payroll';

export interface Account {
  code: string;
  name: string;
}

const accounts = {
  loans: { code: '1-1300', name: 'Piutang karyawan' },
  advances: { code: '1-1400', name: 'Uang muka dinas' },
  netPay: { code: '2-1100', name: 'Utang gaji' },
  pph21: { code: '2-1200', name: 'Utang PPh 21' },
  pph26: { code: '2-1210', name: 'Utang PPh 26' },
  health: { code: '2-1300', name: 'Utang BPJS Kesehatan' },
  employment: { code: '2-1310', name: 'Utang BPJS Ketenagakerjaan' },
  others: { code: '2-1900', name: 'Utang kepada pihak lain' },
  salary: { code: '6-1100', name: 'Beban gaji' },
  allowances: { code: '6-1150', name: 'Beban tunjangan' },
  overtime: { code: '6-1200', name: 'Beban lembur' },
  bonus: { code: '6-1300', name: 'Beban THR dan bonus' },
  bpjs: { code: '6-1400', name: 'Beban BPJS' },
  severance: { code: '6-1500', name: 'Beban pesangon' },
  travel: { code: '6-1600', name: 'Beban dinas dan penggantian' },
  fees: { code: '6-1700', name: 'Beban honorarium' },
} satisfies Record<string, Account>;

const byComponent: Partial<Record<ComponentId, Account>> = {
  loan: accounts.loans,
  advanceReturned: accounts.advances,
  shortfall: accounts.loans,
  overtime: accounts.overtime,
  pph21: accounts.pph21,
  finalTax: accounts.pph21,
  // Paid to the worker out of the tax withheld, so it is no cost.
  dtp: accounts.pph21,
  pph26: accounts.pph26,
};

const byTaxLine: Record<string, Account> = {
  salary: accounts.salary,
  otherAllowances: accounts.allowances,
  bonus: accounts.bonus,
  final: accounts.severance,
  honorarium: accounts.fees,
};

const owedFor = (id: ComponentId, { source }: PayComponent): Account =>
  source !== 'bpjs' ? accounts.others : id.startsWith('kesehatan') ? accounts.health : accounts.employment;

function accountFor(id: ComponentId, component: PayComponent): Account {
  const { kind, source, taxLine } = component;
  const usual = byComponent[id] ?? (source === 'request' ? accounts.travel : byTaxLine[taxLine ?? '']);
  if (kind === 'deduction') return usual ?? owedFor(id, component);
  return source === 'bpjs' ? accounts.bpjs : (usual ?? accounts.allowances);
}

/** Where an amount is posted, with the account that it goes to unless the company maps another. */
export interface Posting extends Account {
  posting: string;
  side: 'debit' | 'credit';
}

export const netPosting: Posting = { posting: 'net', side: 'credit', ...accounts.netPay };

const payable = (id: ComponentId) => `${id}.payable`;

/** A benefit is both a cost and a debt to whoever provides it. */
export function postingsOf(id: ComponentId, component: PayComponent): Posting[] {
  const own: Posting = {
    posting: id,
    side: component.kind === 'earning' ? 'debit' : 'credit',
    ...accountFor(id, component),
  };
  return component.nonCash ? [own, { posting: payable(id), side: 'credit', ...owedFor(id, component) }] : [own];
}

type Line = Pick<PayLine, 'componentId' | 'section' | 'amount'>;

/** Each line is debited once and credited once, so the result always balances. */
function entriesOf({ componentId, section, amount }: Line): [posting: string, debit: Rupiah][] {
  const debit = section === 'earning' || section === 'benefit' ? amount : -amount;
  return [
    [componentId, debit],
    [section === 'benefit' ? payable(componentId) : netPosting.posting, -debit],
  ];
}

/** One line for each account, debits first. */
export function journalOf(lines: readonly Line[], mapped: ReadonlyMap<string, Account>) {
  const entries = lines
    .flatMap(entriesOf)
    .map(([posting, debit]) => ({ account: mapped.get(posting) ?? accounts.others, debit }));
  return [...groupBy(entries, ({ account }) => account.code)]
    .map(([code, own]) => ({ code, account: own[0]?.account.name ?? '', balance: sumBy(own, ({ debit }) => debit) }))
    .filter(({ balance }) => balance !== 0)
    .sort((a, b) => Math.sign(b.balance) - Math.sign(a.balance) || a.code.localeCompare(b.code))
    .map(({ balance, ...line }) => ({ ...line, debit: Math.max(0, balance), credit: Math.max(0, -balance) }));
}
