import type { Calendar } from '@cloud-hr/rules/calendar';
import { payScheduleOf, type Payee, type PaySchedule, type PayslipInput } from '@cloud-hr/rules/payroll';
import {
  earlier,
  FOREVER,
  later,
  periodOf,
  rangeOfPeriod,
  rangeOfYear,
  yearOf,
  type DateRange,
  type Period,
} from '@cloud-hr/rules/time';
import { findCalendars } from '#modules/calendar';
import { readRecurringAmounts } from '#modules/compensation';
import { actingAllowances } from '#modules/development';
import type { Scope } from '#pipeline';
import type { FrozenFacts, SlipBasis } from '../tables';
import { readAttendance, type Attended } from './attendance';
import type { Entries } from './entries';
import { leavesIn, readEndings } from './leaving';
import type { PaidPerson } from './people';
import type { RunTerms } from './terms';

export interface Subject extends Entries {
  person: PaidPerson;
  basis: SlipBasis;
}

/** The days whose facts a payslip rests on. */
export function daysRead(month: DateRange, { window, thr, missed: [first] = [] }: SlipBasis): DateRange {
  const { from } = first ? daysRead(rangeOfPeriod(first.period), first.basis) : month;
  const holiday = thr?.holiday ?? month.to;
  return { from: earlier(earlier(from, holiday), window?.from ?? from), to: later(month.to, holiday) };
}

function wholeMonthsRead(month: DateRange, subjects: readonly Subject[]): DateRange {
  const { from, to } = subjects
    .map(({ basis }) => daysRead(month, basis))
    .reduce((a, b) => ({ from: earlier(a.from, b.from), to: later(a.to, b.to) }), month);
  return { from: rangeOfPeriod(periodOf(from)).from, to };
}

function scheduleSharer(): (calendar: Calendar) => PaySchedule {
  const schedules = new Map<Calendar, PaySchedule>();
  return (calendar) => {
    const schedule = schedules.get(calendar) ?? payScheduleOf(calendar);
    schedules.set(calendar, schedule);
    return schedule;
  };
}

function enrolledIn(programmes: SlipBasis['programmes'], period: Period): Payee['bpjs'] {
  const month = { from: period, to: period };
  const enrolment: Payee['bpjs'] = {};
  for (const programme of programmes) enrolment[programme] = month;
  return enrolment;
}

/** The dated facts behind these people's pay in one run, as they stand now. A locked run is worked out again with it too. */
export async function readEarnings(scope: Scope, terms: RunTerms, run: FrozenFacts, subjects: readonly Subject[]) {
  const month = rangeOfPeriod(run.period);
  const people = subjects.map(({ person }) => person);
  const ids = people.map(({ id }) => id);
  const read = wholeMonthsRead(month, subjects);
  // DTP looks at January's pay, and a recent leaver's THR at their last.
  const paid = { from: rangeOfYear(yearOf(read.from) - (run.kind === 'thr' ? 1 : 0)).from, to: read.to };
  const recurring = await readRecurringAmounts(scope, paid, ids);
  const acting = await actingAllowances(scope, ids, paid);

  const range = { from: read.from, to: month.to };
  const calendars = await findCalendars(scope, ids, range);
  const attenders = subjects.flatMap(({ person, basis: { window, mustClock } }) =>
    window ? [{ id: person.id, window, mustClock, leaves: leavesIn(month, person) }] : [],
  );
  const attendedBy = await readAttendance(scope, attenders, { range, calendars, capsOvertime: run.capsOvertime });
  const endingsOf = run.kind === 'regular' ? await readEndings(scope, terms, run, people) : null;
  const scheduleOf = scheduleSharer();

  return ({ person, basis, entered, choices }: Subject): { input: Omit<PayslipInput, 'tax'>; attended?: Attended } => {
    const { id, job, endDate } = person;
    const employee: Payee = {
      workerType: job.workerType,
      joinDate: person.joinDate,
      serviceDate: person.serviceDate,
      lastDay: endDate,
      payBasis: basis.payBasis,
      salary: person.salary,
      recurring: [...(recurring.get(id) ?? []), ...(acting.get(id) ?? [])],
      schedule: scheduleOf(calendars.daysOf(id)),
      minimumWage: terms.minimumWages.on(job.locationId, earlier(month.to, endDate ?? FOREVER))?.value ?? null,
      bpjs: enrolledIn(basis.programmes, run.period),
      extraHealthMembers: basis.extraHealthMembers,
      overtimeExempt: basis.overtimeExempt,
      foreign: basis.foreign,
    };
    const attended = attendedBy.get(id);
    const { endedTerm, leaving } = endingsOf?.(person, employee, choices) ?? {};
    const thr = basis.thr && { ...basis.thr, serviceGoesOn: person.leavingReason === 'groupTransfer' };
    return { input: { run, employee, entered, attendance: attended?.attendance, thr, endedTerm, leaving }, attended };
  };
}
