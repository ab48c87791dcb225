import type { NaturaLimits } from '@cloud-hr/rules/law';
import { employeeIdsOf, groupBy, idsOf, indexBy } from '@cloud-hr/rules/lists';
import type { Rupiah } from '@cloud-hr/rules/money';
import { addTaxTotals, noTaxTotals, subtractTaxTotals, type TaxTotals } from '@cloud-hr/rules/tax';
import { hasAnnualSlip, statusStartIn, treatmentIn, type TaxTreatment } from '@cloud-hr/rules/taxpayer';
import { addPeriods, monthOf, yearOf, type LocalDate, type Period } from '@cloud-hr/rules/time';
import { sql, type RawBuilder } from 'kysely';
import { readOpenings } from '#modules/compensation';
import type { Scope } from '#pipeline';
import { isAnyOf, json } from '#platform/database';
import type { PaidPerson } from './people';
import type { RunTerms } from './terms';

type Of<Row> = Row & { employeeId: string };

/** Unlike a join to the runs, this keeps to the index on the employee whatever the planner believes. */
export function lockedSlipsOf(employeeIds: readonly string[]): RawBuilder<boolean> {
  return sql`${isAnyOf('payslips.employeeId', employeeIds)}
    and payslips.run_id not in (select id from payroll_runs where status <> 'locked')`;
}

/** Selects the `TaxTotals` of some payslips. */
export const summedTaxTotals = sql`sum(taxable_gross) as gross, sum(old_age_contributions) as old_age_contributions,
  sum(zakat) as zakat, sum(days_worked) as days_worked, sum(tax_allowance) as gross_up_allowance,
  sum(tax) as tax, sum(dtp) as dtp`;

/** The months whose salary some payslips pay, separated by spaces. */
export const salaryMonths = sql<string>`concat_ws(' ', string_agg(period, ' ') filter (where kind = 'regular'),
  string_agg(missed_months, ' '))`;

/** Whether a month is reported on a BPMP or BPA1. Its last payslip speaks for all of it. Takes two column names. */
export const isOnAnnualSlip = (employeeId: string, period: string) => sql<boolean>`(
  select filing ->> 'form' in ('BPMP', 'BPA1') from locked_payslips
  where employee_id = ${sql.ref(employeeId)} and period = ${sql.ref(period)} order by lock_order desc limit 1)`;

/** Each month before someone became a pegawai tetap had a slip of its own, so their year leaves it out. */
function yearStartsOf(people: readonly PaidPerson[], through: Period): Record<string, Period> {
  const starts = people.flatMap((person) => {
    const start = statusStartIn(yearOf(through), person);
    return start && start <= through ? [[person.id, start] as const] : [];
  });
  return Object.fromEntries(starts);
}

/** This tax year's locked pay: one row for the run's own month, and one for the others. */
async function readLockedYear(
  { db }: Scope,
  { run, month }: RunTerms,
  ids: readonly string[],
  starts: Record<string, Period>,
) {
  const year = yearOf(run.period);
  const through = run.isTrial ? addPeriods(run.period, -1) : `${year}-12`;
  // A later month is part of the year only if it was paid as salary, before a backdated exit was known.
  const counts = sql`(period <= ${run.period} or (select end_date <= ${month.to} from employees where id = employee_id)
    and ${isOnAnnualSlip('payslips.employee_id', 'payslips.period')})`;
  const { rows } = await sql<Of<TaxTotals & { isThisMonth: boolean; months: string; annualised: boolean | null }>>`
    select employee_id, period = ${run.period} as is_this_month, ${summedTaxTotals},
      ${salaryMonths} as months,
      bool_or((recipient -> 'annualised')::boolean) filter (where period = ${run.period}) as annualised
    from payslips
    where ${lockedSlipsOf(ids)} and reads_to >= ${`${year}-01-01`} and period between ${`${year}-01`} and ${through}
      and ${counts}
      and period >= coalesce(${json(starts)}::jsonb ->> employee_id::text, '')
    group by 1, 2`.execute(db);
  return groupBy(rows, ({ employeeId }) => employeeId);
}

/** January follows on from last year's months, of which a correction may have paid some. */
async function readMissedLastYear({ db }: Scope, { run }: RunTerms, ids: readonly string[]) {
  const paying = db
    .selectFrom('payslips')
    .select(['employeeId', sql<string>`missed_months`.as('months')])
    .where(lockedSlipsOf(ids))
    .where('readsTo', '>=', `${yearOf(run.period) - 1}-01-01`)
    .where('missedMonths', 'is not', null);
  return groupBy(monthOf(run.period) === 1 ? await paying.execute() : [], ({ employeeId }) => employeeId);
}

async function readLatestSalary({ db }: Scope, { run }: RunTerms, ids: readonly string[]) {
  const { rows } = await sql<Of<{ period: Period; net: Rupiah; attendanceTo: LocalDate | null }>>`
    select employee as employee_id, latest.* from unnest(${ids}::uuid[]) employee, lateral (
      select period, net, attendance_to from payslips
      where employee_id = employee and kind = 'regular' and (period < ${run.period} or ${!run.isTrial})
        and run_id <> all(array(select id from payroll_runs where status <> 'locked'))
      order by period desc limit 1
    ) latest`.execute(db);
  return indexBy(rows, ({ employeeId }) => employeeId);
}

/** How the month that is being corrected last taxed each person. */
async function readTaxedAs({ db }: Scope, { run }: RunTerms, ids: readonly string[]) {
  const latest = db
    .selectFrom('lockedPayslips')
    .select(['employeeId', 'recipient'])
    .where(isAnyOf('employeeId', ids))
    .where('period', '=', run.period)
    .orderBy('lockOrder');
  const slips = run.kind === 'correction' ? await latest.execute() : [];
  return new Map(slips.map(({ employeeId, recipient }) => [employeeId, recipient]));
}

/**
 * The month's lines so far, for those whom a payslip of it taxed as a resident and who are none, or the reverse, and
 * for those whose year it settled and who no longer have an annual slip.
 */
async function readLinesToRetax({ db }: Scope, { run, month }: RunTerms, people: readonly PaidPerson[]) {
  const isTaxed = (how: (treatment: TaxTreatment) => boolean) =>
    isAnyOf('employeeId', idsOf(people.filter((person) => how(treatmentIn(run.period, person)))));
  const ofMonth = (ids: readonly string[]) =>
    db
      .selectFrom('payslips')
      .select('employeeId')
      .where(lockedSlipsOf(ids))
      .where('readsTo', '>=', month.from)
      .where('period', '=', run.period);
  const moved = await ofMonth(run.isTrial ? [] : idsOf(people))
    .where(
      sql<boolean>`((filing ->> 'form' = 'BP26') <> (${isTaxed((treatment) => treatment === 'nonResident')})
        or filing ->> 'form' = 'BPA1' and ${isTaxed((treatment) => !hasAnnualSlip(treatment))})`,
    )
    .execute();
  const slips = moved.length > 0 ? await ofMonth(employeeIdsOf(moved)).select('lines').orderBy('id').execute() : [];
  return groupBy(slips, ({ employeeId }) => employeeId);
}

async function readEarlierSeverance({ db }: Scope, { run }: RunTerms, ids: readonly string[]) {
  const { rows } = await sql<Of<{ firstYear: number; total: Rupiah; thisYear: Rupiah }>>`
    select employee_id, left(min(period), 4)::int as first_year, sum(final) as total,
      coalesce(sum(final) filter (where period >= ${`${yearOf(run.period)}-01`}), 0) as this_year
    from payslips where ${lockedSlipsOf(ids)} and final <> 0 group by 1`.execute(db);
  return indexBy(rows, ({ employeeId }) => employeeId);
}

/** A preview counts too, so that two open runs never both offer the same THR. */
async function readThrYears({ db }: Scope, { run }: RunTerms, ids: readonly string[]) {
  const rows = await db
    .selectFrom('payslips')
    .select(['employeeId', 'thrYear'])
    .where(isAnyOf('employeeId', ids))
    .where('thrYear', '>=', yearOf(run.period) - 1)
    .where('runId', '<>', run.id)
    .execute();
  return groupBy(rows, ({ employeeId }) => employeeId);
}

async function readNaturaGiven({ db }: Scope, { run, facts }: RunTerms, ids: readonly string[]) {
  const given = new Map<string, Partial<NaturaLimits>>();
  if (!Object.values(facts.components).some(({ naturaLimit }) => naturaLimit)) return given;
  const { rows } = await sql<Of<{ period: Period; componentId: string; amount: Rupiah }>>`
    select employee_id, period, line ->> 'componentId' as component_id, (line -> 'amount')::bigint as amount
    from payslips, jsonb_path_query(lines, '$[*] ? (@.taxLine == "natura")') line
    where ${lockedSlipsOf(ids)} and has_natura and period between ${`${yearOf(run.period)}-01`} and ${run.period}`.execute(
    db,
  );
  for (const { employeeId, period, componentId, amount } of rows) {
    const limit = facts.components[componentId]?.naturaLimit;
    if (!limit || (limit.endsWith('PerMonth') && period !== run.period)) continue;
    const own = given.get(employeeId);
    given.set(employeeId, { ...own, [limit]: (own?.[limit] ?? 0) + amount });
  }
  return given;
}

/** What these people have been paid so far, here or by the system before this one, by employee id. */
export async function readHistory(scope: Scope, terms: RunTerms, people: readonly PaidPerson[]) {
  const { period, kind } = terms.run;
  const lastMonth = addPeriods(period, -1);
  const [ids, starts] = [idsOf(people), yearStartsOf(people, period)];
  const locked = await readLockedYear(scope, terms, ids, starts);
  const missedLastYear = await readMissedLastYear(scope, terms, ids);
  const taxedAs = await readTaxedAs(scope, terms, ids);
  const latest = await readLatestSalary(scope, terms, ids);
  const severance = await readEarlierSeverance(scope, terms, ids);
  const toRetax = await readLinesToRetax(scope, terms, people);
  const thr = await readThrYears(scope, terms, ids);
  const natura = await readNaturaGiven(scope, terms, ids);
  const openedBefore = await readOpenings(scope, lastMonth, ids, starts);
  const openedByNow = kind === 'regular' ? null : await readOpenings(scope, period, ids, starts);

  return (id: string) => {
    const thisMonth = locked.get(id)?.find((row) => row.isThisMonth);
    const otherMonths = locked.get(id)?.find((row) => !row.isThisMonth);
    const paidHere = [...(locked.get(id) ?? []), ...(missedLastYear.get(id) ?? [])]
      .map(({ months }) => months)
      .join(' ')
      .split(' ');
    const [before, byNow] = [openedBefore.get(id), openedByNow?.get(id)];
    const opening = before && yearOf(lastMonth) === yearOf(period) ? before.totals : noTaxTotals;
    const openingNow = byNow ? subtractTaxTotals(byNow.totals, opening) : noTaxTotals;
    return {
      earlierRuns: addTaxTotals(thisMonth ?? noTaxTotals, openingNow),
      earlierMonths: addTaxTotals(otherMonths ?? noTaxTotals, opening),
      paidMonths: [...paidHere, ...(before?.periods ?? [])],
      taxedAs: taxedAs.get(id),
      isSalaryPaid: paidHere.includes(period) || Boolean(byNow?.periods.includes(period)),
      wasAnnualised: Boolean(thisMonth?.annualised),
      latest: latest.get(id),
      earlierLines: toRetax.get(id)?.flatMap(({ lines }) => lines),
      earlierSeverance: severance.get(id),
      thrYears: [...(thr.get(id) ?? []), ...(terms.earlierThr.get(id) ?? [])].map(({ thrYear }) => thrYear),
      naturaGivenEarlier: natura.get(id),
    };
  };
}

export type History = ReturnType<Awaited<ReturnType<typeof readHistory>>>;
