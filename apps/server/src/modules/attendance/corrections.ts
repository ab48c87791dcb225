import { attendance, correctionLabels, correctionRefusals } from '@cloud-hr/contract/attendance';
import {
  checkCorrection,
  correctedClocks,
  correctionOf,
  type DayClocks,
  type TypedTimes,
} from '@cloud-hr/rules/attendance';
import { employeeIdsOf, groupBy, indexBy, unique } from '@cloud-hr/rules/lists';
import { joinWordings } from '@cloud-hr/rules/text';
import {
  formatClockTime,
  formatDate,
  periodOf,
  rangeOfPeriod,
  type Instant,
  type TimeZone,
} from '@cloud-hr/rules/time';
import { findCalendars } from '#modules/calendar';
import { auditEmployee, checkManages, findPeople } from '#modules/employees';
import { withdrawRequest } from '#modules/requests';
import { audit, changesBetween, findOne, implement, type Scope } from '#pipeline';
import { insertMany } from '#platform/database';
import { attendanceDaysOf, type Attendance } from './days';
import { keyOf, widened, type EmployeeDay } from './times';

/** Turns typed times into a checked correction of the day as it stands. */
export async function prepareCorrection(scope: Scope, { employeeId, date }: EmployeeDay, times: TypedTimes) {
  const person = (await attendanceDaysOf(scope, [employeeId], widened({ from: date, to: date }, 2)))(employeeId);
  const day = person.days.find((candidate) => candidate.date === date);
  if (!day || day.status === 'notEmployed') throw correctionRefusals.notEmployed();
  const correction = correctionOf(day, times, person);
  const problem = checkCorrection(day, correction, person);
  if (problem) throw correctionRefusals[problem.code]();
  return { day, correction, zone: person.zone };
}

function timeChanges(before: DayClocks, correction: DayClocks | null, zone: TimeZone) {
  const show = (at: Instant) => formatClockTime(at, zone);
  const after = correction && correctedClocks(before.date, before, [correction]);
  return changesBetween(before, after, {
    firstIn: { label: correctionLabels.clockIn, show },
    lastOut: { label: correctionLabels.clockOut, show },
  });
}

const withReason = (reason: string) => ({ field: correctionLabels.reason, from: null, to: reason });

/** The shift's own time for whichever end of the day is missing, if that makes a sound day. */
function completionOf(person: Attendance, date: string) {
  const day = person.days.find((candidate) => candidate.date === date);
  const shift = day?.planned.scheduled ? day.planned.shift : null;
  if (!day || !shift || (day.firstIn === null) === (day.lastOut === null)) return null;
  const times = { clockIn: day.firstIn ? null : shift.start, clockOut: day.lastOut ? null : shift.end };
  const correction = correctionOf(day, times, person);
  return checkCorrection(day, correction, person) ? null : { day, correction, zone: person.zone };
}

/** A month at a time, so that two days far apart never load all that lies between them. */
async function findCompletions(scope: Scope, days: readonly EmployeeDay[]) {
  const completions = [];
  for (const [period, ofMonth] of groupBy(indexBy(days, keyOf).values(), ({ date }) => periodOf(date))) {
    const employeeIds = unique(employeeIdsOf(ofMonth));
    const attendanceOf = await attendanceDaysOf(scope, employeeIds, widened(rangeOfPeriod(period), 2));
    for (const { employeeId, date } of ofMonth) {
      const completion = completionOf(attendanceOf(employeeId), date);
      if (completion) completions.push({ ...completion, employeeId });
    }
  }
  return completions;
}

export const correctionHandlers = implement(attendance, {
  async correctDay(scope, { employeeId, date, reason, ...times }) {
    await checkManages(scope, 'job', [employeeId]);
    const { day, correction, zone } = await prepareCorrection(scope, { employeeId, date }, times);
    await auditEmployee(scope, employeeId, formatDate(date), [
      ...timeChanges(day, correction, zone),
      withReason(reason),
    ]);
    const row = { ...correction, employeeId, reason, by: scope.actor.name, recordedAt: scope.now };
    return findOne(scope.db.insertInto('attendanceCorrections').values(row).returning('id'));
  },

  async completeDays(scope, { days, reason }) {
    const employeeIds = unique(employeeIdsOf(days));
    await checkManages(scope, 'job', employeeIds);
    const people = await findPeople(scope, employeeIds);
    const completions = await findCompletions(scope, days);
    const entry = { reason, by: scope.actor.name, recordedAt: scope.now };
    await insertMany(
      scope.db,
      'attendanceCorrections',
      completions.map(({ correction, employeeId }) => ({ ...correction, ...entry, employeeId })),
    );
    for (const { employeeId, day, correction, zone } of completions) {
      const subject = joinWordings([people.get(employeeId)?.fullName, formatDate(day.date)]);
      audit(scope, { subject, employeeId, changes: [...timeChanges(day, correction, zone), withReason(reason)] });
    }
    return { completed: completions.length };
  },

  async removeCorrection(scope, { id }) {
    const removed = await findOne(scope.db.deleteFrom('attendanceCorrections').where('id', '=', id).returningAll());
    const { employeeId, date, requestId } = removed;
    if (requestId) await withdrawRequest(scope, requestId);
    const zone = (await findCalendars(scope, [employeeId], { from: date, to: date })).timeZoneOf(employeeId, date);
    await auditEmployee(scope, employeeId, formatDate(date), timeChanges(removed, null, zone));
  },
});
