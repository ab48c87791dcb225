import { groupBy, indexBy, sumBy } from '../lists';
import type { Period } from '../time';
import { correctionsTo, daysPaidBy } from './arrears';
import type { PayLine } from './payslip';
import { effectOnNet } from './totals';

interface Corrected {
  slipId: string;
  period: Period;
}

function movedLine(line: Omit<PayLine, 'working'>, { slipId, period }: Corrected, days = 0): PayLine {
  const moved = { slipId, period, owed: line.amount, paid: 0, causes: [], days };
  return { ...line, working: { kind: 'arrears', ...moved, isMovedBack: true } };
}

function undo(lines: readonly PayLine[], corrected: Corrected): PayLine[] {
  const ofPay = lines.filter(({ componentId }) => componentId !== 'shortfall');
  const undone = [...groupBy(ofPay, (line) => line.componentId).values()].map((own) => {
    const { componentId, section, taxLine } = own.reduce((_earlier, last) => last);
    const [amount, taxFree] = [-sumBy(own, (line) => line.amount), -sumBy(own, (line) => line.taxFree ?? 0)];
    return movedLine({ componentId, section, taxLine, amount, taxFree }, corrected, -sumBy(own, daysPaidBy));
  });
  const setOff = { componentId: 'shortfall', section: 'earning', taxLine: null } as const;
  return [...undone, movedLine({ ...setOff, amount: -sumBy(undone, effectOnNet) }, corrected)];
}

/**
 * Only a last period may take back the salary of later months. Given the lines of a month that no longer is one, these
 * undo that, and each later month then takes back its own. A line of debt carries the money over, so none changes hands.
 */
export function movedBackLines(period: Period, linesOfMonth: readonly PayLine[]): PayLine[] {
  const corrected = linesOfMonth.flatMap(({ working }) =>
    working.kind === 'arrears' && working.period > period ? working : [],
  );
  return [...indexBy(corrected, ({ slipId }) => slipId).values()]
    .flatMap((slip) => undo(correctionsTo(slip.slipId, linesOfMonth), slip))
    .filter(({ amount }) => amount !== 0);
}
