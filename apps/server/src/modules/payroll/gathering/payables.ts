import { attendanceWindowOf } from '@cloud-hr/rules/compensation';
import { idsOf } from '@cloud-hr/rules/lists';
import { addDays, addPeriods, yearOf, type DateRange, type Period } from '@cloud-hr/rules/time';
import type { Scope } from '#pipeline';
import type { SlipBasis } from '../tables';
import { readDailyEarnings } from './daily-earnings';
import type { Subject } from './earnings';
import { readEntries } from './entries';
import { readHistory, type History } from './history';
import { leavesIn } from './leaving';
import { findMissedMonths, type MissedMonth } from './missed-months';
import { programmesIn, readPeople, type PaidPerson } from './people';
import { thrHolidayOf } from './population';
import type { RunTerms } from './terms';

export type Payable = Subject & { history: History };

function basisIn(period: Period, person: PaidPerson, window: DateRange | undefined): SlipBasis {
  return {
    payBasis: person.payBasis,
    programmes: programmesIn(period, person),
    extraHealthMembers: person.extraHealthMembers,
    overtimeExempt: person.overtimeExempt,
    mustClock: person.mustClock,
    foreign: person.nationality !== 'IDN',
    window,
  };
}

function missedPart({ settings }: RunTerms, person: PaidPerson, { runId, period, mode }: MissedMonth) {
  const window = mode === 'auto' ? attendanceWindowOf(settings, period) : undefined;
  return { runId, period, basis: basisIn(period, person, window) };
}

/** It starts where the last payslip's ended, so that moving the cut-off neither skips a day nor counts one twice. */
function windowOf({ run, month }: RunTerms, usual: DateRange, person: PaidPerson, { latest }: History): DateRange {
  const counted = latest?.period === addPeriods(run.period, -1) ? latest.attendanceTo : null;
  return {
    from: counted ? addDays(counted, 1) : usual.from,
    to: person.endDate && leavesIn(month, person) ? person.endDate : usual.to,
  };
}

/** Each person with what was entered for them, what they were paid before, and the basis of their payslip. */
export async function readPayables(scope: Scope, terms: RunTerms, ids: readonly string[]): Promise<Payable[]> {
  const { run, month, settings } = terms;
  const people = await readPeople(scope, ids, month);
  const entriesOf = await readEntries(scope, run.id, ids);
  const historyOf = await readHistory(scope, terms, people);
  const missed = await findMissedMonths(scope, terms, ids);
  const owedAverage = people.filter((person) => person.payBasis === 'daily' && thrHolidayOf(terms, person));
  const dailyEarnings = await readDailyEarnings(scope, terms, idsOf(owedAverage));
  const usual = run.kind === 'regular' && run.mode === 'auto' ? attendanceWindowOf(settings, run.period) : undefined;

  return people.map((person) => {
    const history = historyOf(person.id);
    const holiday = thrHolidayOf(terms, person);
    const isThrOwed = holiday !== null && !history.thrYears.includes(yearOf(holiday));
    const basis: SlipBasis = Object.assign(
      basisIn(run.period, person, usual && windowOf(terms, usual, person, history)),
      {
        thr: isThrOwed ? { holiday, monthlyEarnings: dailyEarnings.get(person.id) } : undefined,
        naturaGivenEarlier: history.naturaGivenEarlier,
        missed: missed.get(person.id)?.map((late) => missedPart(terms, person, late)),
      },
    );
    const { entered, choices } = entriesOf(person.id);
    return { person, basis, history, entered, choices };
  });
}
