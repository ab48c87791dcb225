import { groupBy, sumBy } from '../lists';
import type { Rupiah } from '../money';
import { componentOf } from './context';
import type { RunFacts } from './input';
import type { PayLine } from './payslip';
import type { StandardComponentId } from './standard-components';
import { totalWhere } from './totals';

export interface ComponentSum extends Pick<PayLine, 'componentId' | 'section' | 'amount'> {
  people: number;
}

/** One sum for each component and section. Any that has come to nothing is left out. */
export function addSums(sums: readonly ComponentSum[]): ComponentSum[] {
  return [...groupBy(sums, ({ componentId }) => componentId)]
    .flatMap(([componentId, own]) =>
      [...groupBy(own, ({ section }) => section)].map(([section, parts]) => ({
        componentId,
        section,
        people: sumBy(parts, ({ people }) => people),
        amount: sumBy(parts, ({ amount }) => amount),
      })),
    )
    .filter(({ people, amount }) => people !== 0 || amount !== 0);
}

export function subtractSums(sums: readonly ComponentSum[], taken: readonly ComponentSum[]): ComponentSum[] {
  return addSums([...sums, ...taken.map((sum) => ({ ...sum, people: -sum.people, amount: -sum.amount }))]);
}

/** A person counts once for a component, however many lines of it they have. */
export function sumComponents(slips: readonly { lines: readonly PayLine[] }[]): ComponentSum[] {
  return addSums(
    slips.flatMap(({ lines }) =>
      lines.map(({ componentId, section, amount }, place) => {
        const isFirst = lines.findIndex((line) => line.componentId === componentId) === place;
        return { componentId, section, people: isFirst ? 1 : 0, amount };
      }),
    ),
  );
}

export const bpjsShares = [
  'kesehatanEmployer',
  'kesehatanEmployee',
  'jhtEmployer',
  'jhtEmployee',
  'jpEmployer',
  'jpEmployee',
  'jkkEmployer',
  'jkmEmployer',
] as const satisfies StandardComponentId[];

export type BpjsShares = Record<(typeof bpjsShares)[number], Rupiah>;

export interface Contribution extends BpjsShares {
  /** Before any floor or cap. Zero on a payslip that only corrects earlier months. */
  wage: Rupiah;
  /** Wage for earlier months. */
  backPay: Rupiah;
}

/** What a payslip holds for BPJS, corrections to earlier months included. Null if it has no contribution. */
export function contributionOf(run: RunFacts, lines: readonly PayLine[]): Contribution | null {
  const own = lines.filter((line) => componentOf({ run }, line.componentId).source === 'bpjs');
  if (own.length === 0) return null;
  const isWage = ({ componentId }: PayLine) =>
    ['base', 'fixedAllowance'].includes(componentOf({ run }, componentId).wageClass);
  const shares = bpjsShares.map((share) => [share, totalWhere(own, (line) => line.componentId === share)]);
  return {
    wage: Math.max(...own.map(({ working }) => (working.kind === 'bpjs' ? working.wage : 0))),
    backPay: totalWhere(lines, (line) => line.working.kind === 'arrears' && isWage(line)),
    ...(Object.fromEntries(shares) as BpjsShares),
  };
}
