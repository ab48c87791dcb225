import { ruleOn, type Law } from '../law';
import { exact, formatRupiah, roundDown, type Explained, type Rupiah } from '../money';
import type { Phrase } from '../text';
import type { LocalDate } from '../time';

export interface DeductionCeiling {
  amount: Rupiah;
  source: string;
}

export interface Repayment {
  instalment: Rupiah;
  remaining: Rupiah;
}

export interface InstalmentWorking {
  kind: 'instalment';
  due: Rupiah;
  /** Owed before this payslip. */
  remaining: Rupiah;
  /** What the ceiling left for this loan. */
  room: Rupiah;
  source: string;
}

/** The most that loans, fines, rent and overpayments may together take from pay after unpaid absence, tax and BPJS. */
export function deductionCeiling(pay: Rupiah, date: LocalDate, law: Law): DeductionCeiling {
  const { value: rate, source } = ruleOn(law, 'deductionCeilingRate', date);
  return { amount: roundDown(exact(Math.max(0, pay)).atRate(rate)), source };
}

export function instalmentDue({ instalment, remaining }: Repayment): Rupiah {
  return Math.min(instalment, remaining);
}

/** Whatever does not fit under the ceiling stays owed. */
export function loanInstalment(
  loan: Repayment,
  ceiling: DeductionCeiling,
  alreadyDeducted: Rupiah,
): Explained<InstalmentWorking> {
  const { remaining } = loan;
  const due = instalmentDue(loan);
  const room = Math.max(0, ceiling.amount - alreadyDeducted);
  return { amount: Math.min(due, room), working: { kind: 'instalment', due, remaining, room, source: ceiling.source } };
}

export function explainInstalment({ due, remaining, room }: InstalmentWorking): Phrase[] {
  const [before, after] = [formatRupiah(remaining), formatRupiah(remaining - Math.min(due, room))];
  const balance = {
    id: `Sisa pinjaman ${before} sebelum slip ini dan ${after} sesudahnya.`,
    en: `The loan stands at ${before} before this payslip and ${after} after it.`,
  };
  const cut = {
    id: `Yang jatuh tempo ${formatRupiah(due)}, tetapi batas potongan upah hanya menyisakan ${formatRupiah(room)}.`,
    en: `${formatRupiah(due)} was due, but the ceiling on deductions left room for ${formatRupiah(room)}.`,
  };
  return room < due ? [cut, balance] : [balance];
}
