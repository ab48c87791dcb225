import {
  importRefusals,
  imports,
  verdicts,
  type ComparedLine,
  type ComparedPerson,
  type Verdict,
} from '@cloud-hr/contract/imports';
import { groupBy, sumBy } from '@cloud-hr/rules/lists';
import type { Rupiah } from '@cloud-hr/rules/money';
import { describeError, describeWarning, explainLines, type PayLine, type Payslip } from '@cloud-hr/rules/payroll';
import { rangeOfPeriod, type Period } from '@cloud-hr/rules/time';
import { readComponents, type OwnComponent } from '#modules/compensation';
import { employedDuring, visibleTo } from '#modules/employees';
import { trialPayslips } from '#modules/payroll';
import { implement, pageFrom, type Scope } from '#pipeline';
import { mapYielding } from '#platform/yielding';
import { openFile } from '../uploads';
import { amountOf, linesOf, type Measure } from './measures';
import { parallelShape, readTheirs, type TheirSlip } from './reading';

interface Pair extends Omit<TheirSlip, 'amounts'> {
  verdict: Verdict;
  slip?: Payslip;
  figures: { measure: Measure; theirs: Rupiah; ours: Rupiah; differs: boolean }[];
}

function pairOf({ amounts, ...person }: TheirSlip, slip: Payslip | undefined, tolerance: Rupiah): Pair {
  const figures = [...amounts].map(([measure, theirs]) => {
    const ours = slip ? amountOf(measure, slip) : 0;
    return { measure, theirs, ours, differs: Math.abs(theirs - ours) > tolerance };
  });
  const pair = { ...person, slip, figures };
  if (!slip) return { ...pair, verdict: 'onlyTheirs' };
  if (amounts.size === 0) return { ...pair, verdict: 'onlyOurs' };
  if (slip.errors.length > 0) return { ...pair, verdict: 'failed' };
  return { ...pair, verdict: figures.some(({ differs }) => differs) ? 'different' : 'same' };
}

function explain({ slip, figures, ...person }: Pair, components: Record<string, OwnComponent>): ComparedPerson {
  const workingsOf = (lines: PayLine[]) => explainLines(lines, (id) => components[id]?.name);
  const compared = figures
    .filter(({ theirs, ours }) => theirs !== 0 || ours !== 0)
    .map(({ measure, ...figure }) => ({
      ...figure,
      label: measure.label,
      workings: slip ? workingsOf(linesOf(measure, slip)) : [],
    }));
  const covered = new Set(figures.flatMap(({ measure }) => measure.componentIds));
  const onlyOurs = workingsOf(slip?.lines ?? [])
    .filter(({ componentId, section, amount }) => !covered.has(componentId) && section !== 'benefit' && amount !== 0)
    .map((working): ComparedLine => ({
      label: working.name,
      theirs: null,
      ours: working.amount,
      differs: false,
      workings: [working],
    }));
  const warnings = slip?.warnings.filter(({ code }) => code !== 'noBankAccount') ?? [];
  return {
    ...person,
    lines: [...compared, ...onlyOurs],
    remarks: [...(slip?.errors.map(describeError) ?? []), ...warnings.map(describeWarning)],
  };
}

function inBrief({ slip, figures, ...person }: Pair): ComparedPerson {
  const lines = figures
    .filter(({ differs }) => differs)
    .map(({ measure: { label }, theirs, ours, differs }) => ({ label, theirs, ours, differs, workings: [] }));
  return { ...person, lines, remarks: slip?.errors.map(describeError) ?? [] };
}

function totalsOf(pairs: Pair[]) {
  const figures = pairs.flatMap((pair) =>
    pair.verdict === 'same' || pair.verdict === 'different' ? pair.figures : [],
  );
  return [...groupBy(figures, ({ measure }) => measure)].map(([{ label }, all]) => ({
    label,
    theirs: sumBy(all, ({ theirs }) => theirs),
    ours: sumBy(all, ({ ours }) => ours),
    peopleDiffering: all.filter(({ differs }) => differs).length,
  }));
}

const variablePayOf = ({ amounts }: TheirSlip) =>
  [...amounts].flatMap(([{ key, varies }, amount]) => (varies ? { componentId: key, amount } : []));

function employedIn(scope: Scope, period: Period) {
  return scope.db
    .selectFrom('employees')
    .select(['id as employeeId', 'number', 'fullName'])
    .where(visibleTo(scope, 'payroll', 'id'))
    .where(employedDuring(rangeOfPeriod(period)))
    .orderBy('searchText')
    .execute();
}

export const comparingHandlers = implement(imports, {
  async compare(scope, input) {
    const { period, borrowsVariablePay, tolerance, brief, search = '' } = input;
    const { tableFor } = await openFile(scope, 'parallel', input);
    const shape = await parallelShape(scope);
    const table = await tableFor(shape);
    const inFile = await readTheirs(scope, table, shape.measures);
    if (!table.isReady) throw importRefusals.hasProblems();

    const isSought = ({ fullName, number }: Pick<TheirSlip, 'fullName' | 'number'>) =>
      `${fullName} ${number}`.toLowerCase().includes(search.toLowerCase());
    const borrowed = new Map(inFile.map((one) => [one.employeeId ?? '', borrowsVariablePay ? variablePayOf(one) : []]));
    const [theirs, staff] = [inFile.filter(isSought), (await employedIn(scope, period)).filter(isSought)];
    const ours = await trialPayslips(
      scope,
      period,
      staff.map(({ employeeId }) => employeeId),
      'auto',
      borrowed,
    );
    const isPaid = (slip?: Payslip) => slip && slip.errors.length + slip.gross > 0;
    const missing = staff.filter(({ employeeId }) => !borrowed.has(employeeId) && isPaid(ours.get(employeeId)));
    const everyone = [...theirs, ...missing.map((person): TheirSlip => ({ ...person, amounts: new Map() }))];
    const pairs = await mapYielding(everyone, (one) => pairOf(one, ours.get(one.employeeId ?? ''), tolerance));

    const byVerdict = groupBy(pairs, ({ verdict }) => verdict);
    const ordered = verdicts.flatMap((verdict) => byVerdict.get(verdict) ?? []);
    const page = pageFrom(ordered, brief ? { offset: 0, limit: ordered.length } : input);
    const components = await readComponents(scope);
    return {
      ...page,
      items: await mapYielding(page.items, (pair) => (brief ? inBrief(pair) : explain(pair, components))),
      counts: Object.fromEntries(verdicts.map((one) => [one, byVerdict.get(one)?.length ?? 0])) as Record<
        Verdict,
        number
      >,
      totals: totalsOf(pairs),
    };
  },
});
