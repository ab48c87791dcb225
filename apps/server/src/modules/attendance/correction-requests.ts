import { attendance, correctionLabels, correctionRefusals, toDay } from '@cloud-hr/contract/attendance';
import { refusals } from '@cloud-hr/contract/core';
import type { DayClocks } from '@cloud-hr/rules/attendance';
import { joinWordings, type Phrase } from '@cloud-hr/rules/text';
import { formatClockTime, formatInstant, localDateAt, type DateRange, type TimeZone } from '@cloud-hr/rules/time';
import { draftRequest, findRequest, requestClosed, requestsOf, submitRequest } from '#modules/requests';
import { findOne, implement, ownEmployeeId, type Scope } from '#pipeline';
import { takePersonsTurn } from './consent';
import { prepareCorrection } from './corrections';
import { attendanceDaysOf } from './days';
import { findRecordsOf } from './records';

export function pendingCorrections(scope: Scope, employeeId: string, range: DateRange) {
  return requestsOf(scope, { subject: 'attendanceCorrection', statuses: ['pending'], employeeIds: [employeeId], range })
    .innerJoin('correctionRequests', 'correctionRequests.requestId', 'requests.id')
    .select(['firstIn', 'lastOut'])
    .execute();
}

/** `Time in 08.20 WIB → 08.00 WIB`, so that an approver can decide from the inbox. */
function titleOf(day: DayClocks, correction: DayClocks, zone: TimeZone): Phrase {
  const describe = (label: Phrase, end: 'firstIn' | 'lastOut') => {
    const times = [day[end], correction[end]].map(
      (at) => at && (localDateAt(at, zone) === day.date ? formatClockTime(at, zone) : formatInstant(at, zone)),
    );
    return correction[end] && joinWordings([label, joinWordings(times, ' → ')], ' ');
  };
  return joinWordings([describe(correctionLabels.clockIn, 'firstIn'), describe(correctionLabels.clockOut, 'lastOut')]);
}

export const correctionRequestHandlers = implement(attendance, {
  async requestCorrection(scope, { date, reason, ...times }) {
    const employeeId = ownEmployeeId(scope);
    const dates = { from: date, to: date };
    await takePersonsTurn(scope, employeeId);
    const { day, correction, zone } = await prepareCorrection(scope, { employeeId, date }, times);
    const { firstIn, lastOut } = correction;
    const pending = await pendingCorrections(scope, employeeId, dates);
    if (pending.some((other) => (other.firstIn && firstIn) || (other.lastOut && lastOut)))
      throw correctionRefusals.alreadyRequested();

    const title = titleOf(day, correction, zone);
    const requestId = await draftRequest(scope, {
      subject: 'attendanceCorrection',
      employeeId,
      title,
      reason,
      ...dates,
      payload: { date, ...times },
    });
    await scope.db.insertInto('correctionRequests').values({ requestId, firstIn, lastOut }).execute();
    return submitRequest(scope, requestId);
  },

  async getRequestedDay(scope, { id }) {
    const { subject, employeeId, fromDate: date } = await findRequest(scope, id);
    if (subject !== 'attendanceCorrection' || !employeeId) throw refusals.notFound();
    const range = { from: date, to: date };
    const [day] = (await attendanceDaysOf(scope, [employeeId], range))(employeeId).days;
    if (!day) throw refusals.notFound();
    const records = await findRecordsOf(scope, employeeId, range);
    return { ...toDay(day), records: records.filter(({ review }) => review !== 'rejected') };
  },
});

export const applyApprovedCorrection = requestClosed.listen(async ({ db, actor, now }, request) => {
  const { id: requestId, subject, outcome, employeeId, fromDate: date, reason } = request;
  if (subject !== 'attendanceCorrection' || !employeeId) return;
  if (outcome === 'reversed') await db.deleteFrom('attendanceCorrections').where('requestId', '=', requestId).execute();
  if (outcome !== 'approved') return;
  const times = await findOne(
    db.selectFrom('correctionRequests').select(['firstIn', 'lastOut']).where('requestId', '=', requestId),
  );
  await db
    .insertInto('attendanceCorrections')
    .values({ ...times, employeeId, date, requestId, reason: reason ?? '', by: actor.name, recordedAt: now })
    .execute();
});
