import { takesDtp } from '@cloud-hr/rules/compensation';
import { addPeriods, rangeOfPeriod, yearOf, type Period } from '@cloud-hr/rules/time';
import { findHolidays } from '#modules/calendar';
import { findCompany, findMinimumWages } from '#modules/companies';
import { readComponents, readPayrollSettings } from '#modules/compensation';
import { readLaw } from '#modules/law';
import type { Scope } from '#pipeline';
import type { FrozenFacts, Run } from '../tables';
import { readEarlierThr } from './arrivals';

export interface RunSpec extends Pick<
  Run,
  'id' | 'period' | 'kind' | 'mode' | 'employeeId' | 'thrHoliday' | 'thrForEveryone'
> {
  /** Works the month out as if nothing had been paid in it yet. */
  isTrial?: boolean;
}

/** How far from the month of payment a THR holiday may lie, in months. */
const THR_REACH = 3;

async function findThrHolidaysAround(scope: Scope, period: Period) {
  const [first, last] = [addPeriods(period, -THR_REACH), addPeriods(period, THR_REACH)];
  const holidays = await findHolidays(scope, { from: rangeOfPeriod(first).from, to: rangeOfPeriod(last).to });
  return holidays.filter(({ thrFor }) => thrFor.length > 0);
}

/** The months in which everyone's monthly pay is locked, in order. */
async function findLockedMonths({ db }: Scope): Promise<Period[]> {
  const runs = await db
    .selectFrom('payrollRuns')
    .select('period')
    .where(({ and }) => and({ status: 'locked', kind: 'regular' }))
    .where('employeeId', 'is', null)
    .orderBy('period')
    .execute();
  return runs.map(({ period }) => period);
}

/** What is the same for everyone in a run. */
export async function readRunTerms(scope: Scope, run: RunSpec) {
  const { kind, period } = run;
  const settings = await readPayrollSettings(scope);
  const facts: FrozenFacts = {
    kind,
    period,
    components: await readComponents(scope),
    riskClass: (await findCompany(scope)).riskClass,
    dtp: takesDtp(settings, period),
    prorationMethod: settings.prorationMethod,
    capsOvertime: settings.capsOvertime,
    uangPisah: settings.uangPisah,
  };
  return {
    run,
    facts,
    settings,
    month: rangeOfPeriod(period),
    law: await readLaw(scope),
    minimumWages: await findMinimumWages(scope),
    thrHolidays: await findThrHolidaysAround(scope, period),
    earlierThr: await readEarlierThr(scope, yearOf(period)),
    lockedMonths: await findLockedMonths(scope),
  };
}

export type RunTerms = Awaited<ReturnType<typeof readRunTerms>>;
