import { payroll } from '@cloud-hr/contract/payroll';
import { indexBy, keysOf, sumBy } from '@cloud-hr/rules/lists';
import {
  causesOfChange,
  nameOfComponent,
  nameOfLine,
  slipSections,
  type ComponentSum,
  type PayslipError,
  type PayslipWarning,
} from '@cloud-hr/rules/payroll';
import { addPeriods } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { findPage, implement, type Scope } from '#pipeline';
import { containsWords, isAnyOf } from '#platform/database';
import { problemTitles, showError, showWarning, type Problem } from './problems';
import { findRun } from './run-records';
import type { Run } from './tables';

/** A draft shows none, since it may hold part of a calculation that was cut off. */
function slipsOf({ db }: Scope, run: Run) {
  const slips = db
    .selectFrom('payslips')
    .selectAll()
    .select([
      sql<string>`lower((payee ->> 'fullName') || ' ' || (payee ->> 'number')) collate "C"`.as('fullName'),
      sql<number | null>`net - previous_net`.as('change'),
    ])
    .where('runId', '=', run.id)
    .where(sql.lit(run.status !== 'draft'));
  return db.selectFrom(slips.as('slips'));
}

/** Why net pay differs from the month before, for those of these people who were paid then. */
async function readCauses({ db }: Scope, run: Run, employeeIds: readonly string[]) {
  const slips = await db
    .selectFrom('payslips')
    .select(['employeeId', 'period', 'lines'])
    .where(isAnyOf('employeeId', employeeIds))
    .where('kind', '=', 'regular')
    .where('period', 'in', [addPeriods(run.period, -1), run.period])
    .execute();
  const linesOf = indexBy(slips, ({ employeeId, period }) => employeeId + period);
  return (employeeId: string) => {
    const [before, after] = [addPeriods(run.period, -1), run.period].map(
      (period) => linesOf.get(employeeId + period)?.lines,
    );
    return (before && after ? causesOfChange(before, after) : []).map(({ line, amount }) => ({
      name: nameOfLine(line, run.facts?.components[line.componentId]?.name),
      amount,
    }));
  };
}

function problemsOf(scope: Scope, run: Run) {
  type Found = { isError: boolean; problem: Problem; code: Problem['code']; place: number };
  const found = sql<Found>`(
    select place <= jsonb_array_length(errors) as is_error, problem, problem ->> 'code' as code, place
    from jsonb_array_elements(errors || warnings) with ordinality listed (problem, place))`;
  return slipsOf(scope, run).innerJoinLateral(found.as('found'), (join) => join.onTrue());
}

/** How many of each kind the run's payslips have, the gravest first. */
export async function countProblems(scope: Scope, run: Run) {
  const counts = await problemsOf(scope, run)
    .select(['code', sql<number>`count(*)`.as('count')])
    .groupBy('code')
    .execute();
  return keysOf(problemTitles).flatMap((known) =>
    counts.filter((kind) => kind.code === known).map((kind) => ({ ...kind, title: problemTitles[known] })),
  );
}

async function readLastMonthsSums({ db }: Scope, { kind, period, employeeId, status }: Run): Promise<ComponentSum[]> {
  if (kind !== 'regular' || employeeId || status === 'draft') return [];
  const runs = await db
    .selectFrom('payrollRuns')
    .select('componentSums')
    .where(({ and }) => and({ kind, status: 'locked', period: addPeriods(period, -1) }))
    .execute();
  return runs.flatMap(({ componentSums }) => componentSums);
}

export const previewHandlers = implement(payroll, {
  async listRunPayslips(scope, { id, search, sort, order, ...paging }) {
    const run = await findRun(scope, id);
    const query = slipsOf(scope, run)
      .select(['id', 'employeeId', 'payee', 'change'])
      .select(['gross', 'deductions', 'bpjsEmployee', 'bpjsEmployer', 'taxableGross', 'pph21', 'net'])
      .select([
        sql<number>`jsonb_array_length(errors)`.as('errors'),
        sql<number>`jsonb_array_length(warnings)`.as('warnings'),
      ])
      .where(containsWords('fullName', search))
      .orderBy(sort, (by) => by[order]().nullsLast())
      .orderBy('id');
    const page = await findPage(query, paging);
    const causesOf = await readCauses(
      scope,
      run,
      page.items.filter(({ change }) => change).map(({ employeeId }) => employeeId),
    );
    const items = page.items.map((slip) => ({
      ...slip,
      employee: { ...slip.payee, id: slip.employeeId },
      causes: causesOf(slip.employeeId),
    }));
    return { ...page, items };
  },

  async listProblems(scope, { id, code, search, ...paging }) {
    const run = await findRun(scope, id);
    const all = problemsOf(scope, run);
    const query = (code ? all.where(sql<string>`code`, '=', code) : all)
      .select(['id', 'runId', 'employeeId', 'period', 'payee', 'isError', 'problem'])
      .where(containsWords('fullName', search))
      .orderBy('isError', 'desc')
      .orderBy('fullName')
      .orderBy('place');
    const kinds = await countProblems(scope, run);
    const total = sumBy(kinds, (kind) => (kind.code === (code ?? kind.code) ? kind.count : 0));
    const page = await findPage(query, paging, search ? undefined : total);
    const items = page.items.map(({ isError, problem, payee, ...slip }) => ({
      ...(isError ? showError(problem as PayslipError, slip) : showWarning(problem as PayslipWarning, slip)),
      payslipId: slip.id,
      employee: { ...payee, id: slip.employeeId },
    }));
    return { ...page, items, kinds };
  },

  async listComponentTotals(scope, { id }) {
    const run = await findRun(scope, id);
    const [now, before] = [run.componentSums, await readLastMonthsSums(scope, run)];
    const components = run.facts?.components ?? {};
    return [...indexBy([...before, ...now], ({ componentId }) => componentId).values()]
      .map(({ componentId, section }) => {
        const total = (sums: ComponentSum[], figure: 'people' | 'amount') =>
          sumBy(sums, (sum) => (sum.componentId === componentId ? sum[figure] : 0));
        return {
          componentId,
          section,
          name: nameOfComponent(componentId, components[componentId]?.name),
          people: total(now, 'people'),
          amount: total(now, 'amount'),
          previous: before.length > 0 ? total(before, 'amount') : null,
        };
      })
      .sort(
        (a, b) =>
          slipSections.indexOf(a.section) - slipSections.indexOf(b.section) ||
          b.amount - a.amount ||
          a.componentId.localeCompare(b.componentId),
      );
  },
});
