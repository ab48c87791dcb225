import { indexBy } from '@cloud-hr/rules/lists';
import type { Rupiah } from '@cloud-hr/rules/money';
import type { Recipient } from '@cloud-hr/rules/tax';
import { deductionLines, incomeLines } from '@cloud-hr/rules/taxpayer';
import type { Period } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { isOnAnnualSlip, salaryMonths } from '#modules/payroll';
import type { Scope } from '#pipeline';
import { json } from '#platform/database';

const figures = [...incomeLines, ...deductionLines, 'tax'] as const;

export interface YearSums extends Record<(typeof figures)[number], Rupiah> {
  employeeId: string;
  paidMonths: string;
  /** The months that were last reported on a BP21 or BP26. */
  reportedApart: Period[] | null;
  /** The months past the exit whose salary the last period has taken back, and their tax. */
  takenBack: Period[] | null;
  takenBackTax: Rupiah;
  lastPeriodTax: Rupiah;
  lastPeriodDtp: Rupiah;
  /** As the last payslip taxed them. */
  recipient: Recipient | null;
}

/** The months whose pay belongs on one person's annual slip. */
export interface YearSpan {
  id: string;
  from: Period;
  to: Period;
  /** They leave in the last of them. */
  leaves: boolean;
}

/** Locked payslips and opening figures alike, by employee id. What is paid after the month of leaving belongs on a BP21. */
export async function readYearSums(scope: Scope, year: number, spans: readonly YearSpan[]) {
  const [january, december] = [`${year}-01`, `${year}-12`];
  const columns = sql.join(figures.map((figure) => sql.ref(figure)));
  const sumOf = (figure: string, only = sql`true`) =>
    sql`coalesce(sum(${sql.ref(figure)}) filter (where counts and ${only}), 0)`;
  // Salary that was paid on past a backdated exit counts once the last period's correction has taken it back.
  const wasTakenBack = sql`leaves and period > last_period and period <= ${december}
    and ${isOnAnnualSlip('people.id', 'slip.period')}
    and exists (select from locked_payslips where employee_id = people.id and period = last_period and kind = 'correction')`;
  const isReportedApart = sql`filing ->> 'form' in ('BP21', 'BP26') and period between counted_from and last_period
    and lock_order = (select max(lock_order) from locked_payslips where employee_id = people.id and period = slip.period)`;
  const { rows } = await sql<YearSums>`
    select people.id as employee_id, sums.*, (
      select recipient from locked_payslips where employee_id = people.id and period between ${january} and last_period
      order by period desc, lock_order desc limit 1)
    from (
      select id, "from" as counted_from, "to" as last_period, leaves
      from json_to_recordset(${json(spans)}) span (id uuid, "from" text collate "C", "to" text collate "C", leaves boolean)
    ) people, lateral (
      select ${sql.join(figures.map((figure) => sql`${sumOf(figure)} as ${sql.ref(figure)}`))},
        ${salaryMonths} as paid_months, array_agg(period) filter (where is_apart) as reported_apart,
        array_agg(period) filter (where counts and period > last_period) as taken_back,
        ${sumOf('tax', sql`period > last_period`)} as taken_back_tax,
        ${sumOf('tax', sql`period >= last_period`)} as last_period_tax,
        ${sumOf('dtp', sql`period >= last_period`)} as last_period_dtp
      from (
        select period, kind, missed_months, dtp, ${columns},
          period between counted_from and last_period or ${wasTakenBack} as counts, ${isReportedApart} as is_apart
        from locked_payslips slip where employee_id = people.id and period >= ${january}
        union all select period, 'regular', null, dtp, ${columns}, true, false
        from opening_months where employee_id = people.id and period between counted_from and last_period
      ) months
    ) sums`.execute(scope.db);
  return indexBy(rows, (row) => row.employeeId);
}
