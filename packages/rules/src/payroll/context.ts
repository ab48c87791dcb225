import type { Law } from '../law';
import type { Explained } from '../money';
import type { SlipSection } from '../payslip';
import { earlier, FOREVER, later, rangeOfPeriod, type DateRange } from '../time';
import type { PayComponent } from './components';
import type { PayslipInput } from './input';
import type { PayLine, Working } from './payslip';
import { isStandardComponent, standardComponents, type ComponentId } from './standard-components';

/** What every rule of one payslip reads. */
export interface SlipContext extends PayslipInput {
  law: Law;
  month: DateRange;
  /** The days of the month in employment. It ends before it starts when there are none. */
  employed: DateRange;
}

export function contextOf(input: PayslipInput, law: Law): SlipContext {
  const { joinDate, lastDay } = input.employee;
  const month = rangeOfPeriod(input.run.period);
  const employed = { from: later(month.from, joinDate), to: earlier(month.to, lastDay ?? FOREVER) };
  return { law, month, employed, ...input };
}

export function paysSalary({ run, employed }: SlipContext): boolean {
  return run.kind === 'regular' && employed.from <= employed.to;
}

/** Labour law gives a non-employee no minimum wage, overtime, THR or severance. */
export function isEmployee({ employee }: SlipContext): boolean {
  return employee.workerType !== 'nonEmployee';
}

export function componentOf({ run }: Pick<SlipContext, 'run'>, id: ComponentId): PayComponent {
  const component = isStandardComponent(id) ? standardComponents[id] : run.components[id];
  if (!component) throw new Error(`The run was not given the component ${id}`);
  return component;
}

export function lineOf(slip: SlipContext, componentId: ComponentId, { amount, working }: Explained<Working>): PayLine {
  const component = componentOf(slip, componentId);
  return { componentId, section: sectionOf(component), taxLine: component.taxLine, amount, working };
}

/** For an amount that may not be owed at all. */
export function linesOf(slip: SlipContext, componentId: ComponentId, amount: Explained<Working> | null): PayLine[] {
  return amount ? [lineOf(slip, componentId, amount)] : [];
}

function sectionOf({ kind, source, nonCash }: PayComponent): SlipSection {
  if (kind === 'earning') return nonCash ? 'benefit' : 'earning';
  return source === 'tax' ? 'tax' : 'deduction';
}
