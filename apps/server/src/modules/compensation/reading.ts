import { openingFigures } from '@cloud-hr/contract/compensation';
import { defaultPayrollSettings, type PayrollSettings } from '@cloud-hr/rules/compensation';
import { groupBy, indexBy, sumBy } from '@cloud-hr/rules/lists';
import { exact, roundHalfUp } from '@cloud-hr/rules/money';
import type { RecurringAmount, SlipTaxTotals } from '@cloud-hr/rules/payroll';
import { incomeLines } from '@cloud-hr/rules/taxpayer';
import { addDays, FOREVER, yearOf, type DateRange, type Period } from '@cloud-hr/rules/time';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Scope } from '#pipeline';
import { isChosen, json, type Tables } from '#platform/database';

type EmployeeIds = readonly string[] | undefined;

export async function readPayrollSettings({ db }: Scope): Promise<PayrollSettings & { revision: number }> {
  const saved = await db.selectFrom('payrollSettings').selectAll().executeTakeFirst();
  return saved ?? { ...defaultPayrollSettings, revision: 0 };
}

export type OwnComponent = Selectable<Tables['payComponents']>;

/** The company's own components by id, earnings first. Archived ones are among them, as old payslips name them. */
export async function readComponents({ db }: Scope): Promise<Record<string, OwnComponent>> {
  const rows = await db.selectFrom('payComponents').selectAll().orderBy('kind', 'desc').orderBy('name').execute();
  return Object.fromEntries(rows.map((row) => [row.id, row]));
}

/** The dated amounts that meet a condition, each with its last day as `valid_to`. */
export function amountSpans(condition: RawBuilder<unknown> = sql`true`): RawBuilder<unknown> {
  return sql`(
    select *, lead(valid_from - 1, 1, ${FOREVER}::date)
      over (partition by employee_id, component_id order by valid_from) as valid_to
    from recurring_amounts where ${condition})`;
}

type Span = DateRange & { employeeId: string; componentId: string; amount: number; rate: number | null };

function joinSpans(spans: Span[]): RecurringAmount[] {
  const joined: RecurringAmount[] = [];
  for (const { componentId, from, rate, ...span } of spans) {
    const amount = rate === null ? span.amount : roundHalfUp(exact(span.amount).atRate(rate));
    const to = span.to === FOREVER ? null : span.to;
    const last = joined.at(-1);
    if (last?.componentId === componentId && last.amount === amount && last.to === addDays(from, -1)) last.to = to;
    else joined.push({ componentId, from, to, amount });
  }
  return joined;
}

/** Each person's allowances and deductions that touch the range, with shares of base salary turned into rupiah. */
export async function readRecurringAmounts(
  { db }: Scope,
  { from, to }: DateRange,
  employeeIds?: EmployeeIds,
): Promise<Map<string, RecurringAmount[]>> {
  const { rows } = await sql<Span>`
    select * from (
      select dated.employee_id, component_id, coalesce(amount, base_salary) as amount, rate,
        greatest(dated.valid_from, terms.valid_from) as "from", least(dated.valid_to, terms.valid_to) as "to"
      from ${amountSpans(isChosen('employeeId', employeeIds))} dated
      left join lateral (
        select valid_from, valid_to, base_salary from employee_terms
        where rate is not null and employee_id = dated.employee_id offset 0
      ) terms on true
    ) spans
    where amount > 0 and "from" <= "to" and "from" <= ${to} and "to" >= ${from}
    order by employee_id, component_id, "from"`.execute(db);
  return new Map([...groupBy(rows, (row) => row.employeeId)].map(([id, spans]) => [id, joinSpans(spans)]));
}

export interface Opening {
  /** The months that were paid in another system, in order. They are not paid again. */
  periods: Period[];
  totals: SlipTaxTotals;
}

/** Opening figures up to and including the period, from its January or from the month that `starts` has for an id. */
export async function readOpenings(
  { db }: Scope,
  upTo: Period,
  employeeIds?: EmployeeIds,
  starts: Record<string, Period> = {},
): Promise<Map<string, Opening>> {
  const rows = await db
    .selectFrom('openingMonths')
    .select(['employeeId', sql<Period[]>`array_agg(period order by period)`.as('periods')])
    .select(openingFigures.map((figure) => sql<number>`sum(${sql.ref(figure)})`.as(figure)))
    .where('period', '>=', `${yearOf(upTo)}-01`)
    .where('period', '>=', sql<Period>`coalesce(${json(starts)}::jsonb ->> employee_id::text, '')`)
    .where('period', '<=', upTo)
    .where(isChosen('employeeId', employeeIds))
    .groupBy('employeeId')
    .execute();
  return new Map(
    rows.map(({ employeeId, periods, ...sums }) => {
      const gross = sumBy(incomeLines, (line) => sums[line]);
      const totals = { ...sums, gross, grossUpAllowance: sums.taxAllowance, daysWorked: 0, final: 0, finalTax: 0 };
      return [employeeId, { periods, totals }];
    }),
  );
}

/** Each is a `Recipient['previousEmployer']`. One whose origin is `awaited` is all zeros so far. */
export async function readEarlierEmployers({ db }: Scope, year: number, employeeIds?: EmployeeIds) {
  const rows = await db
    .selectFrom('earlierEmployers')
    .select(['employeeId', 'origin', 'name', 'slipNumber', 'months', 'net', 'tax'])
    .where('year', '=', year)
    .where(isChosen('employeeId', employeeIds))
    .execute();
  return indexBy(rows, (row) => row.employeeId);
}
