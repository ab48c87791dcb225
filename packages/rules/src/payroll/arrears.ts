import { indexBy, sumBy } from '../lists';
import type { Period } from '../time';
import type { PayLine, Payslip } from './payslip';
import { isStandardComponent, standardComponents } from './standard-components';

export interface LockedSlip {
  id: string;
  period: Period;
  lines: readonly PayLine[];
  /** The arrears lines of the person's later payslips. Those that correct this one count as paid. */
  laterArrears: readonly PayLine[];
}

/**
 * What a locked payslip still owes or overpaid, one line for each component, to hand to a later run.
 * `recalculated` is the same run on today's facts, with the same entered amounts.
 */
export function arrearsBetween(locked: LockedSlip, recalculated: Pick<Payslip, 'lines' | 'errors'>): PayLine[] {
  if (!isComparable(recalculated)) return [];

  const paidLines = [...locked.lines.filter(isCorrectable), ...correctionsTo(locked.id, locked.laterArrears)];
  const owedLines = recalculated.lines.filter(isCorrectable);
  const oneOfEach = indexBy([...paidLines, ...owedLines], (line) => line.componentId);
  return [...oneOfEach.values()]
    .map((line) => differenceIn(line, locked, paidLines, owedLines))
    .filter((line) => line.amount !== 0);
}

export const correctionsTo = (slipId: string, lines: readonly PayLine[]): PayLine[] =>
  lines.filter(({ working }) => working.kind === 'arrears' && working.slipId === slipId);

// A slip that lacks a figure is incomplete, and comparing with it would take back real pay.
function isComparable({ errors }: Pick<Payslip, 'errors'>): boolean {
  return errors.every(({ code }) => code === 'negativeNet' || code === 'missingAgreedSeverance');
}

function differenceIn(
  { componentId, section, taxLine }: PayLine,
  { id: slipId, period }: LockedSlip,
  paidLines: readonly PayLine[],
  owedLines: readonly PayLine[],
): PayLine {
  const own = (lines: readonly PayLine[]) => lines.filter((line) => line.componentId === componentId);
  const paid = sumBy(own(paidLines), (line) => line.amount);
  const owed = sumBy(own(owedLines), (line) => line.amount);
  const taxFreeIn = (lines: readonly PayLine[]) => sumBy(own(lines), (line) => line.taxFree ?? 0);
  const days = sumBy(own(owedLines), daysPaidBy) - sumBy(own(paidLines), daysPaidBy);
  const causes = own(owedLines).map((line) => line.working);
  const notes = { ...(days !== 0 && { days }), ...(componentId === 'shortfall' && { isMovedBack: true as const }) };
  return {
    componentId,
    section,
    taxLine,
    amount: owed - paid,
    taxFree: taxFreeIn(owedLines) - taxFreeIn(paidLines),
    working: { kind: 'arrears', slipId, period, owed, paid, causes, ...notes },
  };
}

// Back pay is taxed in the month it is received (PMK 168/2023 Lampiran C I.1). Loans and claims keep their own accounts.
function isCorrectable({ componentId, working }: PayLine): boolean {
  const source = isStandardComponent(componentId) ? standardComponents[componentId].source : null;
  return working.kind !== 'arrears' && source !== 'tax' && source !== 'loan' && source !== 'request';
}

export function daysPaidBy({ working }: PayLine): number {
  if (working.kind === 'perDay') return sumBy(working.parts, ({ days }) => days);
  return working.kind === 'arrears' ? (working.days ?? 0) : 0;
}
