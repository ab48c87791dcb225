import { attendance, toDay } from '@cloud-hr/contract/attendance';
import { recapOf } from '@cloud-hr/rules/attendance';
import { unique } from '@cloud-hr/rules/lists';
import { addDays, covers, rangeOfPeriod, type DateRange } from '@cloud-hr/rules/time';
import { employeesOn, personColumns, visibleTo } from '#modules/employees';
import { requestsOf } from '#modules/requests';
import { findOne, implement, ownEmployeeId, type Scope } from '#pipeline';
import { findClocker } from './clocker';
import { consentStateOf } from './consent';
import { pendingCorrections } from './correction-requests';
import { attendanceDaysOf } from './days';
import { findRecordsOf, toRecord } from './records';
import { ofPeopleDuring } from './times';

/** As long as the app keeps a saved copy. */
const DAYS_AHEAD = 8;

/** Gives what lies behind each day's status: its records, its corrections and any request to change it. */
async function findEvidence(scope: Scope, employeeId: string, range: DateRange) {
  const records = await findRecordsOf(scope, employeeId, range);
  const corrections = await scope.db
    .selectFrom('attendanceCorrections')
    .selectAll()
    .where(ofPeopleDuring([employeeId], range))
    .orderBy('sequence')
    .execute();
  const pending = await pendingCorrections(scope, employeeId, range);
  const leave = await requestsOf(scope, {
    subject: 'leave',
    statuses: ['pending'],
    employeeIds: [employeeId],
    range,
  }).execute();
  return (day: { date: string }) => {
    const own = records.filter(({ date }) => date === day.date);
    return {
      records: own.map(toRecord),
      flags: unique(own.flatMap(({ flags }) => flags)),
      corrections: corrections.filter(({ date }) => date === day.date),
      pendingRequestId: pending.find(({ from }) => from === day.date)?.requestId ?? null,
      pendingLeaveId: leave.find((request) => covers(request, day.date))?.requestId ?? null,
    };
  };
}

export const historyHandlers = implement(attendance, {
  async getClockState(scope) {
    const employeeId = ownEmployeeId(scope);
    const range = { from: addDays(scope.today, -2), to: addDays(scope.today, DAYS_AHEAD) };
    const { rules, answer, workplaces, counted } = await findClocker(scope, employeeId, range);
    const { zone, days } = (await attendanceDaysOf(scope, [employeeId], range))(employeeId);
    const { retentionDays } = rules;
    return {
      zone,
      days: days.map(toDay),
      records: counted,
      workplaces,
      consent: consentStateOf(answer, rules),
      retentionDays,
    };
  },

  async listMonth(scope, { period, employeeId = ownEmployeeId(scope) }) {
    const employee = await findOne(
      employeesOn(scope, scope.today)
        .select(personColumns)
        .where('employees.id', '=', employeeId)
        .where(visibleTo(scope, 'job', 'employees.id')),
    );
    const range = rangeOfPeriod(period);
    const { zone, days } = (await attendanceDaysOf(scope, [employeeId], range))(employeeId);
    const evidenceOf = await findEvidence(scope, employeeId, range);
    return { employee, zone, recap: recapOf(days), days: days.map((day) => ({ ...toDay(day), ...evidenceOf(day) })) };
  },
});
