import type { MonthFigures } from '@cloud-hr/contract/reports';
import { countLeaveDays, type LeaveDay } from '@cloud-hr/rules/leave';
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

const approvedIn = (subject: string, { from, to }: DateRange) =>
  sql`join requests on requests.id = request_id and subject = ${subject} and status = 'approved'
    and to_date >= ${from} and from_date <= ${to}`;

async function readOvertime({ db }: Scope, range: DateRange) {
  const { rows } = await sql<{ period: Period; minutes: number }>`
    select ${monthOf('fromDate')} as period, sum(minutes) as minutes
    from overtime_requests ${approvedIn('overtime', range)} group by 1`.execute(db);
  return rows;
}

async function readLeave({ db }: Scope, range: DateRange) {
  const { rows } = await sql<LeaveDay & { people: number }>`
    select day.date, day.part, count(*) as people
    from leave_requests ${approvedIn('leave', range)}, jsonb_to_recordset(days) as day(date text, part text)
    group by 1, 2`.execute(db);
  return rows.map((day) => ({ period: periodOf(day.date), days: countLeaveDays([day]) * day.people }));
}

export async function readMonths(scope: Scope, range: DateRange, companyIds: string[]): Promise<MonthFigures[]> {
  const flows = await readFlows(scope, companyIds);
  const overtime = await readOvertime(scope, range);
  const leave = await readLeave(scope, range);
  const periods = periodsBetween(periodOf(range.from), periodOf(range.to));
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
      overtimeMinutes: totalOf(overtime, ({ minutes }) => minutes),
      leaveDays: totalOf(leave, ({ days }) => days),
      payrollCost: totalOf(runs, ({ totals }) => totals?.employerCost ?? 0),
    };
  });
}
