import { listNames, nameOfRun, payrollRefusals, type RunNotice } from '@cloud-hr/contract/payroll';
import { attendanceWindowOf } from '@cloud-hr/rules/compensation';
import { joinWordings, type Phrase } from '@cloud-hr/rules/text';
import { formatDate, periodOf, rangeOfPeriod, rangeOfYear, yearOf, type DateRange } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { findHolidays } from '#modules/calendar';
import { findCompany } from '#modules/companies';
import { findJoinersLeftOut, readPayrollSettings } from '#modules/compensation';
import { employedDuring, findUndecidedContracts } from '#modules/employees';
import { isYearConfirmed } from '#modules/law';
import { requestsOf } from '#modules/requests';
import type { Scope } from '#pipeline';
import { isAnyOf } from '#platform/database';
import { asCalculated } from './batches';
import { findArrivalsShortOfPay } from './gathering/arrivals';
import { text } from './notice-text';
import { nameSome } from './run-records';
import type { Run } from './tables';

type Finder = (scope: Scope, run: Run) => Promise<RunNotice | false | undefined>;

const notice = (code: string, severity: RunNotice['severity'], message: Phrase, link: string | null = null) => ({
  code,
  severity,
  message,
  link,
});

function otherOpenRuns({ db }: Scope, run: Run) {
  return db.selectFrom('payrollRuns').selectAll().where('status', '<>', 'locked').where('id', '<>', run.id);
}

/** A correction belongs to a month that is already locked, so it neither waits nor holds others up. */
export async function findEarlierOpenRun(scope: Scope, run: Run): Promise<Run | undefined> {
  if (run.kind === 'correction') return undefined;
  const earlier = otherOpenRuns(scope, run).where('kind', '<>', 'correction').where('period', '<', run.period);
  return earlier.orderBy('period').executeTakeFirst();
}

const earlierRun: Finder = async (scope, run) => {
  const earlier = await findEarlierOpenRun(scope, run);
  if (!earlier) return false;
  const { message } = payrollRefusals.earlierRunOpen({ period: earlier.period, runId: earlier.id }).body;
  return notice('earlierRunOpen', 'error', message, `/payroll/${earlier.id}`);
};

const sharedMonth: Finder = async (scope, run) => {
  const others = await otherOpenRuns(scope, run).where('period', '=', run.period).execute();
  const other = others.find(({ kind }) => kind !== 'regular' || run.kind !== 'regular');
  return other && notice('sharedMonth', 'info', text.sharedMonth(nameOfRun(other)), `/payroll/${other.id}`);
};

const ownRuns: Finder = async (scope, { kind, period, employeeId }) => {
  if (kind !== 'regular' || employeeId) return false;
  const runs = await scope.db
    .selectFrom('payrollRuns')
    .select('employeeId')
    .where(({ and }) => and({ kind, period }))
    .execute();
  const ids = runs.flatMap((run) => run.employeeId ?? []);
  return ids.length > 0 && notice('ownRuns', 'info', text.ownRuns(listNames(await nameSome(scope, ids))), '/payroll');
};

const leaversOwed: Finder = async (scope, { leaversOwed: ids }) => {
  if (ids.length === 0) return false;
  const leavers = scope.db.selectFrom('employees').select('endDate').where(isAnyOf('id', ids));
  const firstExit = (await leavers.orderBy('endDate').limit(1).executeTakeFirst())?.endDate;
  const link = `/payroll?new=correction${firstExit ? `&period=${periodOf(firstExit)}` : ''}`;
  return notice('leaversOwed', 'warning', text.leaversOwed(listNames(await nameSome(scope, ids))), link);
};

/** Warns of some people in monthly pay, and leads to a tab of the first one's record. */
function ofPeople(
  code: 'arrivalsShort' | 'contractsUndecided' | 'joinersLeftOut',
  tab: string,
  find: (scope: Scope, month: DateRange) => Promise<string[]>,
): Finder {
  return async (scope, { kind, period, employeeId }) => {
    const all = kind === 'regular' ? await find(scope, rangeOfPeriod(period)) : [];
    const ids = all.filter((id) => id === (employeeId ?? id));
    if (ids.length === 0) return false;
    return notice(
      code,
      'warning',
      text[code](listNames(await nameSome(scope, ids))),
      `/employees/${ids[0]}?tab=${tab}`,
    );
  };
}

const lockRejected: Finder = async (scope, { id, period, requestId }) => {
  if (requestId) return false;
  const latest = await requestsOf(scope, {
    subject: 'payrollLock',
    statuses: ['rejected'],
    employeeIds: null,
    range: rangeOfPeriod(period),
  })
    .select('history')
    .where(sql<string>`payload ->> 'runId'`, '=', id)
    .orderBy('sequence', 'desc')
    .executeTakeFirst();
  const decision = latest?.history.at(-1);
  if (!latest || !decision) return false;
  return notice(
    'lockRejected',
    'info',
    text.lockRejected(decision.actorName, decision.comment),
    `/requests/${latest.requestId}`,
  );
};

const yearUnconfirmed: Finder = async (scope, { period }) =>
  !(await isYearConfirmed(scope, yearOf(period))) &&
  notice('yearUnconfirmed', 'warning', text.yearUnconfirmed(yearOf(period)), '/settings/legal-tables');

const noHolidays: Finder = async (scope, { period }) =>
  !(await findHolidays(scope, rangeOfYear(yearOf(period)))).some(({ kind }) => kind === 'national') &&
  notice('noHolidays', 'warning', text.noHolidays(yearOf(period)), '/schedules?tab=holidays');

const beforeCutOff: Finder = async (scope, run) => {
  if (run.kind !== 'regular' || run.mode !== 'auto' || run.status !== 'calculated') return false;
  const { to } = attendanceWindowOf(await readPayrollSettings(scope), run.period);
  const isEarly = (await findCompany(scope)).attendanceFrom !== null && asCalculated(scope, run).today <= to;
  return isEarly && notice('beforeCutOff', 'info', text.beforeCutOff(formatDate(to)));
};

const noReligion: Finder = async (scope, run) => {
  if (run.kind !== 'thr' || run.employeeId || run.thrForEveryone) return false;
  const people = await scope.db
    .selectFrom('employees')
    .select('id')
    .where(employedDuring(rangeOfPeriod(run.period)))
    .where(sql<boolean>`coalesce(religion, 'other') = 'other' and tax_treatment <> 'nonEmployee'`)
    .execute();
  const ids = people.map(({ id }) => id);
  return (
    ids.length > 0 &&
    notice('noReligion', 'warning', text.noReligion(listNames(await nameSome(scope, ids))), '/employees')
  );
};

const finders = [
  earlierRun,
  lockRejected,
  leaversOwed,
  ofPeople('contractsUndecided', 'job', (scope, month) => findUndecidedContracts(scope, month.to)),
  ofPeople('arrivalsShort', 'pay', findArrivalsShortOfPay),
  ofPeople('joinersLeftOut', 'pay', findJoinersLeftOut),
  noReligion,
  yearUnconfirmed,
  noHolidays,
  ownRuns,
  sharedMonth,
  beforeCutOff,
];

/** What the admin should know about the run as a whole, the gravest first. */
export async function findNotices(scope: Scope, run: Run): Promise<RunNotice[]> {
  const notices: RunNotice[] = [];
  for (const find of run.status === 'locked' ? [] : finders) {
    const found = await find(scope, run);
    if (found) notices.push(found);
  }
  if (run.provisional.length > 0)
    notices.push(
      notice('provisional', 'info', text.provisional(joinWordings(run.provisional, ', ')), '/settings/legal-tables'),
    );
  return notices;
}
