import type { Dated, Law, LegalTable } from '@cloud-hr/rules/law';
import { unique } from '@cloud-hr/rules/lists';
import type { Phrase } from '@cloud-hr/rules/text';
import {
  addPeriods,
  covers,
  DAWN,
  FOREVER,
  overlapOf,
  rangeOfPeriod,
  type DateRange,
  type Period,
} from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { findHolidays } from '#modules/calendar';
import type { Scope } from '#pipeline';
import { insertMany } from '#platform/database';
import type { RunTerms } from './gathering/terms';
import { digestOf } from './slip-ids';

/** The subject of the figures that bear on everyone. The other subjects are work locations. */
const EVERYONE = 'everyone';

const tablesOf = (law: Law): LegalTable<unknown>[] => Object.values(law);

function rowsIn<Value>(rows: readonly Dated<Value>[], range: DateRange) {
  return rows.flatMap(({ from, to, value, origin }) => {
    const days = overlapOf(range, { from, to: to ?? FOREVER });
    return days ? [{ days, value, isProvisional: origin === 'provisional' }] : [];
  });
}

async function figureDigester(scope: Scope, { law, minimumWages }: RunTerms) {
  const holidays = (await findHolidays(scope, { from: DAWN, to: FOREVER })).filter(({ observed }) => observed);
  return (period: Period, subject: string): string => {
    const month = rangeOfPeriod(period);
    if (subject !== EVERYONE) return digestOf(JSON.stringify(rowsIn(minimumWages.rowsOf(subject), month)));
    // An attendance window starts in the month before.
    const range = { from: rangeOfPeriod(addPeriods(period, -1)).from, to: month.to };
    const closed = holidays
      .filter(({ date }) => covers(range, date))
      .map(({ date, kind, locationIds }) => [date, kind, locationIds]);
    return digestOf(JSON.stringify([closed, tablesOf(law).map(({ rows }) => rowsIn(rows, range))]));
  };
}

/** Marks the locked payslips whose law, holidays or minimum wage have changed, on screen or with a new release. */
export async function noteChangedFigures(scope: Scope, terms: RunTerms): Promise<void> {
  const { db } = scope;
  const digestFor = await figureDigester(scope, terms);
  for (const { period, subject, digest: before } of await db.selectFrom('payrollFigures').selectAll().execute()) {
    const digest = digestFor(period, subject);
    if (digest === before) continue;
    await db
      .updateTable('payrollFigures')
      .set({ digest })
      .where(({ and }) => and({ period, subject }))
      .execute();
    await sql`
      insert into payslip_drift (run_id, employee_id, drift)
      select run_id, employee_id, 1 from payslips
      where run_id in (select id from payroll_runs where period = ${period} and status = 'locked')
        and ${subject} in (${EVERYONE}, location_id::text)`.execute(db);
  }
}

async function locationsIn({ db }: Scope, runId: string): Promise<string[]> {
  const rows = await db.selectFrom('payslips').select('locationId').distinct().where('runId', '=', runId).execute();
  return rows.map(({ locationId }) => locationId);
}

export async function rememberFigures(scope: Scope, terms: RunTerms): Promise<void> {
  const { id, period } = terms.run;
  const digestFor = await figureDigester(scope, terms);
  const subjects = [EVERYONE, ...(await locationsIn(scope, id))];
  const rows = subjects.map((subject) => ({ period, subject, digest: digestFor(period, subject) }));
  await insertMany(scope.db, 'payrollFigures', rows, sql`on conflict do nothing`);
}

const minimumWage: Phrase = { id: 'Upah minimum', en: 'Minimum wage' };

/** The titles of the figures that the run's month only carries on from before. */
export async function findProvisional(scope: Scope, { run, month, law, minimumWages }: RunTerms): Promise<Phrase[]> {
  const wages = (await locationsIn(scope, run.id)).map((id) => ({ title: minimumWage, rows: minimumWages.rowsOf(id) }));
  const carried = [...tablesOf(law), ...wages].filter(({ rows }) =>
    rowsIn(rows, month).some((row) => row.isProvisional),
  );
  return unique(carried.map(({ title }) => title));
}
