import type { MonthFigures } from '@cloud-hr/contract/reports';
import { countLeaveDays, type DayPart } from '@cloud-hr/rules/leave';
import { sumBy } from '@cloud-hr/rules/lists';
import { periodOf, periodsBetween, type DateRange, type Period } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import type { Scope } from '#pipeline';
import { isAnyOf } from '#platform/database';

const monthOf = (column: string) => sql`left(${sql.ref(column)}::text, 7)`;

/** Joiners count up and leavers down. A move between the companies counted changes the headcount, but is neither. */
async function readFlows({ db }: Scope, companyIds: string[]) {
  const { rows } = await sql<{ period: Period; change: number; isInternal: boolean | null }>`
    select ${monthOf('joinDate')} as period, ${isAnyOf('previousCompanyId', companyIds)}
      and previous_company_id <> company_id as is_internal, count(*) as change
    from employees group by 1, 2
    union all
    select ${monthOf('effectiveDate')}, ${isAnyOf('otherCompanyId', companyIds)}, -count(*)
    from movements where leaving_reason is not null group by 1, 2`.execute(db);
  return rows;
}

async function readApproved({ db }: Scope, periods: readonly Period[]) {
  const { rows } = await sql<{ period: Period; measure: 'overtime' | DayPart; amount: number }>`
    select period, measure, amount from approved_totals where ${isAnyOf('period', periods)}`.execute(db);
  return rows.map(({ period, measure, amount }) => ({
    period,
    overtimeMinutes: measure === 'overtime' ? amount : 0,
    leaveDays: measure === 'overtime' ? 0 : amount * countLeaveDays([{ part: measure }]),
  }));
}

export async function readMonths(scope: Scope, range: DateRange, companyIds: string[]): Promise<MonthFigures[]> {
  const flows = await readFlows(scope, companyIds);
  const periods = periodsBetween(periodOf(range.from), periodOf(range.to));
  const approved = await readApproved(scope, periods);
  const runs = await scope.db
    .selectFrom('payrollRuns')
    .select(['period', 'totals'])
    .where('status', '=', 'locked')
    .where(isAnyOf('period', periods))
    .execute();

  return periods.map((period) => {
    const totalOf = <Row extends { period: Period }>(rows: Row[], valueOf: (row: Row) => number) =>
      sumBy(rows, (row) => (row.period === period ? valueOf(row) : 0));
    return {
      period,
      headcount: sumBy(flows, (flow) => (flow.period <= period ? flow.change : 0)),
      joiners: totalOf(flows, ({ change, isInternal }) => (isInternal ? 0 : Math.max(0, change))),
      leavers: totalOf(flows, ({ change, isInternal }) => (isInternal ? 0 : Math.max(0, -change))),
      overtimeMinutes: totalOf(approved, ({ overtimeMinutes }) => overtimeMinutes),
      leaveDays: totalOf(approved, ({ leaveDays }) => leaveDays),
      payrollCost: totalOf(runs, ({ totals }) => totals?.employerCost ?? 0),
    };
  });
}
