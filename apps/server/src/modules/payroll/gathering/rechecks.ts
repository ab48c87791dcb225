import { employeeIdsOf, groupBy, indexBy, unique } from '@cloud-hr/rules/lists';
import { settlesMonth, type LockedMonth } from '@cloud-hr/rules/payroll';
import { noTaxTotals } from '@cloud-hr/rules/tax';
import { rangeOfPeriod, type Period } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import type { Scope } from '#pipeline';
import { isAnyOf } from '#platform/database';
import { missedSlipIdOf } from '../slip-ids';
import type { Recheck } from '../slip-orders';
import type { Run, StoredSlip } from '../tables';
import { readEarnings } from './earnings';
import { readEntries } from './entries';
import { isOnAnnualSlip, lockedSlipsOf } from './history';
import { leavesIn } from './leaving';
import { programmesIn, readPeople } from './people';
import type { RunTerms } from './terms';

type Settled = Pick<StoredSlip, 'id' | 'runId' | 'employeeId' | 'basis' | 'recipient' | 'lines'>;

interface DriftRow extends Pick<StoredSlip, 'runId' | 'employeeId'>, LockedMonth {
  hasDrifted: boolean;
  ids: number[];
}

/** Their monthly pay goes on, and is taking an overpayment back in parts. */
const isRepaying = sql`(
  select warnings @> '[{"code": "overpaymentCut"}]' and (exit_period is null or exit_period > period)
  from locked_payslips where employee_id = drifted.employee_id and kind = 'regular' order by period desc limit 1)`;

/** The drift of the locked payslips that this run settles. A correction for everyone leaves a repayment to run on. */
export async function readDrift({ db }: Scope, { run, lockedMonths }: RunTerms, ids: readonly string[]) {
  const isLeftOut = run.kind === 'correction' && !run.employeeId ? isRepaying : sql`false`;
  const { rows } = await sql<DriftRow>`
    select drifted.*, period, person.*,
      case when period > exit_period then ${isOnAnnualSlip('drifted.employee_id', 'payroll_runs.period')} end as is_on_annual_slip
    from (
      select run_id, employee_id, sum(drift) <> 0 as has_drifted, jsonb_agg(id) as ids
      from payslip_drift where ${isAnyOf('employeeId', ids)} and run_id <> ${run.id} group by 1, 2
    ) drifted join payroll_runs on payroll_runs.id = run_id, lateral (
      select tax_treatment, earlier_treatments, to_char(end_date, 'YYYY-MM') as exit_period
      from employees where id = drifted.employee_id offset 0
    ) person
    where status = 'locked' and ${isLeftOut} is not true`.execute(db);
  return rows.filter((row) => settlesMonth(run, row, lockedMonths));
}

async function readInputsOf(scope: Scope, terms: RunTerms, run: Run, slips: readonly Settled[]) {
  const month = rangeOfPeriod(run.period);
  const ids = employeeIdsOf(slips);
  const people = indexBy(await readPeople(scope, ids, month), ({ id }) => id);
  const entriesOf = await readEntries(scope, run.id, ids);
  const subjects = slips.flatMap((slip) => {
    const person = people.get(slip.employeeId);
    if (!person) return [];
    const { window, programmes } = slip.basis;
    const basis = {
      ...slip.basis,
      programmes: programmesIn(run.period, person, programmes),
      window: window && person.endDate && leavesIn(month, person) ? { ...window, to: person.endDate } : window,
    };
    return [{ ...entriesOf(person.id), person, basis, slip }];
  });
  // A component made since then can have been backdated into the month.
  const facts = { ...terms.facts, ...run.facts, components: { ...terms.facts.components, ...run.facts?.components } };
  const earningsOf = await readEarnings(scope, terms, facts, subjects);

  return subjects.map((subject) => {
    const { slip, basis, choices } = subject;
    const tax = {
      recipient: slip.recipient,
      earlierRuns: noTaxTotals,
      earlierMonths: noTaxTotals,
      daysWorked: choices?.daysWorked ?? undefined,
      naturaGivenEarlier: basis.naturaGivenEarlier,
    };
    const { input, attended } = earningsOf(subject);
    return { slip, input: { ...input, tax }, hasDaysToCome: Boolean(attended?.tally.daysToCome) };
  });
}

/** Each of these locked payslips with its input as it now stands, by employee id. */
async function readAgain(scope: Scope, terms: RunTerms, slips: readonly Settled[]): Promise<Map<string, Recheck[]>> {
  if (slips.length === 0) return new Map();
  const byRun = groupBy(slips, ({ runId }) => runId);
  const runs = await scope.db
    .selectFrom('payrollRuns')
    .selectAll()
    .where(isAnyOf('id', [...byRun.keys()]))
    .orderBy('lockOrder')
    .execute();
  const settling = await scope.db
    .selectFrom('payslips')
    .select(['employeeId', 'arrears'])
    .where(lockedSlipsOf(unique(employeeIdsOf(slips))))
    .where('arrears', 'is not', null)
    .execute();
  const settled = groupBy(settling, ({ employeeId }) => employeeId);
  const rechecks: (Recheck & { employeeId: string })[] = [];
  for (const run of runs) {
    for (const { slip, ...now } of await readInputsOf(scope, terms, run, byRun.get(run.id) ?? [])) {
      const { id, employeeId, lines } = slip;
      const laterArrears = (settled.get(employeeId) ?? []).flatMap(({ arrears }) => arrears ?? []);
      rechecks.push({ ...now, employeeId, locked: { id, period: run.period, lines, laterArrears } });
    }
  }
  return groupBy(rechecks, ({ employeeId }) => employeeId);
}

type Payer = Pick<Settled, 'employeeId' | 'recipient' | 'basis'>;

/** A missed month is treated as a locked payslip that paid nothing, so all of its pay is a difference. */
function missedSlipsOf({ employeeId, recipient, basis: { missed = [] } }: Payer): Settled[] {
  return missed.map(({ runId, basis }) => ({
    id: missedSlipIdOf(runId, employeeId),
    runId,
    employeeId,
    recipient,
    basis,
    lines: [],
  }));
}

export const readMissedPay = (scope: Scope, terms: RunTerms, payers: readonly Payer[]) =>
  readAgain(scope, terms, payers.flatMap(missedSlipsOf));

async function readSlips({ db }: Scope, keys: readonly DriftRow[]): Promise<Settled[]> {
  if (keys.length === 0) return [];
  const { rows } = await sql<Settled>`
    select slip.* from unnest(${keys.map(({ runId }) => runId)}::uuid[], ${employeeIdsOf(keys)}::uuid[]) key (run, employee),
      lateral (
        select id, run_id, employee_id, basis, recipient, lines from payslips
        where run_id = run and employee_id = employee offset 0
      ) slip`.execute(db);
  return rows;
}

/** The locked payslips of these people whose facts have changed, and the drift that paying the differences clears. */
export async function readRechecks(scope: Scope, terms: RunTerms, ids: readonly string[]) {
  const drift = await readDrift(scope, terms, ids);
  const slips = await readSlips(
    scope,
    drift.filter((row) => row.hasDrifted),
  );
  const rechecks = await readAgain(scope, terms, [...slips, ...slips.flatMap(missedSlipsOf)]);
  const isOver = ({ employeeId }: DriftRow) => !rechecks.get(employeeId)?.some((recheck) => recheck.hasDaysToCome);
  return { rechecks, drift: drift.filter(isOver) };
}

export type Drift = DriftRow[];

/** Has later runs look again at what these people were paid after a month. */
export async function reopenAfter({ db }: Scope, period: Period, employeeIds: readonly string[]): Promise<void> {
  if (employeeIds.length === 0) return;
  await sql`
    insert into payslip_drift (run_id, employee_id, drift)
    select run_id, employee_id, 1 from payslips where ${lockedSlipsOf(employeeIds)} and period > ${period}`.execute(db);
}

/** Only the rows that were read go, so a change that came in the meantime is still noticed. */
export async function clearDrift({ db }: Scope, drift: Drift): Promise<void> {
  const ids = drift.flatMap((row) => row.ids);
  if (ids.length > 0) await db.deleteFrom('payslipDrift').where(isAnyOf('id', ids)).execute();
}
