import { Refusal, refusals } from '@cloud-hr/contract/core';
import { leave, leaveRefusals, refuseLeave, type LeaveDates } from '@cloud-hr/contract/leave';
import { chargesByYear, checkLeave, countLeaveDays, leaveBalance, leaveDaysIn } from '@cloud-hr/rules/leave';
import { yearOf } from '@cloud-hr/rules/time';
import { findCalendars } from '#modules/calendar';
import { applicantOf, checkEmployed, checkNoClash, fileRequest, STANDING } from '#modules/requests';
import { findOne, implement, type Scope } from '#pipeline';
import { json } from '#platform/database';
import { asOf, checkBookable, holdLeaveOf, leaveTypesOf, loadAccounts, saveAccounts } from './accounts';
import { leaveOf, leaveTitle } from './booked';
import type { LeaveTypeRow } from './tables';
import { typesOpenTo } from './types';

/** What these dates would cost this person, and the account that would bear it. */
async function priceLeave(scope: Scope, employeeId: string, span: LeaveDates, types: readonly LeaveTypeRow[]) {
  const type = types.find(({ id }) => id === span.leaveTypeId);
  if (!type) throw refusals.notFound();
  const calendar = (await findCalendars(scope, [employeeId], span)).daysOf(employeeId);
  const days = leaveDaysIn(span, calendar, type);
  const charges = chargesByYear(days);
  const [saved] = await loadAccounts(scope, [employeeId], [type]);
  const account = saved && asOf(saved, scope.today, yearOf(span.to), charges);
  return { employeeId, span, type, calendar, days, charges, account };
}

async function checkPriced(
  scope: Scope,
  { employeeId, span, type, calendar, account }: Awaited<ReturnType<typeof priceLeave>>,
): Promise<void> {
  if (!(await typesOpenTo(scope, employeeId)).some(({ id }) => id === type.id)) throw leaveRefusals.notEligible();
  checkBookable(scope, yearOf(span.to));
  const { sex, serviceDate } = await findOne(
    scope.db.selectFrom('employees').select(['sex', 'serviceDate']).where('id', '=', employeeId),
  );
  const booked = await leaveOf(scope, { statuses: STANDING, employeeIds: [employeeId] }).execute();
  const problem = checkLeave(
    { span, leaveTypeId: type.id, policy: type },
    { serviceFrom: serviceDate, entries: [], pending: [], ...account, sex, calendar, booked },
  );
  if (problem) throw refuseLeave(problem, span);
  await checkNoClash(scope, employeeId, 'trip', span);
}

function messageOf(error: unknown) {
  if (error instanceof Refusal) return error.body.message;
  throw error;
}

export const requestingHandlers = implement(leave, {
  async preview(scope, span) {
    const employeeId = await applicantOf(scope, span.employeeId);
    const priced = await priceLeave(scope, employeeId, span, await leaveTypesOf(scope).execute());
    const { calendar, days, charges, account } = priced;
    const isFree = (date: string) => !days.some((day) => day.date === date);
    return {
      days: countLeaveDays(days),
      holidays: calendar.flatMap(({ date, holiday, shift }) => (holiday && shift && isFree(date) ? holiday : [])),
      left: charges.flatMap((charge) => {
        const year = yearOf(charge.date);
        return account ? { year, days: leaveBalance(account, year).available - charge.days } : [];
      }),
      problem: await checkEmployed(scope, employeeId, span)
        .then(() => checkPriced(scope, priced))
        .then(() => null, messageOf),
    };
  },

  async request(scope, input) {
    const { from, to, reason, attachmentId } = input;
    const employeeId = await applicantOf(scope, input.employeeId);
    const priced = await priceLeave(scope, employeeId, input, await holdLeaveOf(scope, employeeId));
    const { type, days, account } = priced;
    const fileIds = attachmentId ? [attachmentId] : [];
    const request = { subject: 'leave', employeeId, title: leaveTitle(type, days), from, to, reason, fileIds } as const;

    return fileRequest(scope, input, request, async (requestId) => {
      await checkPriced(scope, priced);
      // HR often has the note on paper.
      if (type.needsAttachment && !attachmentId && employeeId === scope.actor.employeeId)
        throw leaveRefusals.needsAttachment();
      const halfDays = days.flatMap(({ date, part }) => (part === 'whole' ? [] : { date, part }));
      await saveAccounts(scope, account ? [account] : []);
      await scope.db
        .insertInto('leaveRequests')
        .values({
          requestId,
          firstDay: from,
          lastDay: to,
          leaveTypeId: type.id,
          halfDays: json(halfDays),
          days: json(days),
        })
        .execute();
    });
  },
});
