import { groupBy, indexBy, unique } from '@cloud-hr/rules/lists';
import { noTaxTotals } from '@cloud-hr/rules/tax';
import { rangeOfPeriod } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import type { Scope } from '#pipeline';
import { isAnyOf } from '#platform/database';
import type { Recheck } from '../slip-rows';
import type { Run } from '../tables';
import { readEarnings } from './earnings';
import { readEntries } from './entries';
import { lockedSlipsOf } from './history';
import { leavesIn } from './leaving';
import { programmesIn, readPeople } from './people';
import type { RunTerms } from './terms';

/** The drift of the locked payslips that this run settles: earlier months, and for a correction its own and a leaver's. */
async function readDrift({ db }: Scope, { run, month }: RunTerms, ids: readonly string[]) {
  const inReach =
    run.kind === 'correction'
      ? sql`period <= ${run.period} or (select end_date <= ${month.to} from employees where id = drifted.employee_id)`
      : sql`period < ${run.period}`;
  const { rows } = await sql<{ runId: string; employeeId: string; hasDrifted: boolean; ids: number[] }>`
    select drifted.* from (
      select run_id, employee_id, sum(drift) <> 0 as has_drifted, jsonb_agg(id) as ids
      from payslip_drift where ${isAnyOf('employeeId', ids)} and run_id <> ${run.id} group by 1, 2
    ) drifted join payroll_runs on payroll_runs.id = run_id
    where status = 'locked' and (${inReach})`.execute(db);
  return rows;
}

async function readRechecksOf(scope: Scope, terms: RunTerms, run: Run, ids: readonly string[]) {
  const month = rangeOfPeriod(run.period);
  const people = indexBy(await readPeople(scope, ids, month), ({ id }) => id);
  const entriesOf = await readEntries(scope, run.id, ids);
  const slips = await scope.db
    .selectFrom('payslips')
    .select(['id', 'employeeId', 'basis', 'recipient', 'lines'])
    .where('runId', '=', run.id)
    .where(isAnyOf('employeeId', ids))
    .execute();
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
    return { slip, input: { ...earningsOf(subject).input, tax } };
  });
}

/** The locked payslips of these people whose facts have changed, each with its input as it now stands. */
export async function readRechecks(scope: Scope, terms: RunTerms, ids: readonly string[]) {
  const settles = terms.run.kind === 'regular' || terms.run.kind === 'correction';
  const drift = settles ? await readDrift(scope, terms, ids) : [];
  const drifted = drift.filter(({ hasDrifted }) => hasDrifted);
  const rechecks: (Recheck & { employeeId: string })[] = [];

  if (drifted.length > 0) {
    const byRun = groupBy(drifted, ({ runId }) => runId);
    const runs = await scope.db
      .selectFrom('payrollRuns')
      .selectAll()
      .where(isAnyOf('id', [...byRun.keys()]))
      .orderBy('lockOrder')
      .execute();
    const settling = await scope.db
      .selectFrom('payslips')
      .select(['employeeId', 'arrears'])
      .where(lockedSlipsOf(unique(drifted.map(({ employeeId }) => employeeId))))
      .where('arrears', 'is not', null)
      .execute();
    const settled = groupBy(settling, ({ employeeId }) => employeeId);
    for (const run of runs) {
      const concerned = (byRun.get(run.id) ?? []).map(({ employeeId }) => employeeId);
      for (const { slip, input } of await readRechecksOf(scope, terms, run, concerned)) {
        const { id, employeeId, lines } = slip;
        const laterArrears = (settled.get(employeeId) ?? []).flatMap(({ arrears }) => arrears ?? []);
        rechecks.push({ employeeId, input, locked: { id, period: run.period, lines, laterArrears } });
      }
    }
  }
  return { rechecks: groupBy(rechecks, ({ employeeId }) => employeeId), drift };
}

export type Drift = Awaited<ReturnType<typeof readDrift>>;

/** Only the rows that were read go, so a change that came in the meantime is still noticed. */
export async function clearDrift({ db }: Scope, drift: Drift): Promise<void> {
  if (drift.length > 0)
    await db
      .deleteFrom('payslipDrift')
      .where(
        isAnyOf(
          'id',
          drift.flatMap(({ ids }) => ids),
        ),
      )
      .execute();
}
