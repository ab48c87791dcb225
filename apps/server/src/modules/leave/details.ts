import { leave } from '@cloud-hr/contract/leave';
import { requestStatuses } from '@cloud-hr/contract/requests';
import { chargesByYear, countLeaveDays, leaveBalance } from '@cloud-hr/rules/leave';
import { yearOf } from '@cloud-hr/rules/time';
import { employeesOn, visibleTo } from '#modules/employees';
import { findRequest, mayDecide, type RequestRow } from '#modules/requests';
import { findOne, implement, type Scope } from '#pipeline';
import { asOf, leaveTypesOf, loadAccounts } from './accounts';
import { leaveOf } from './booked';
import { awayDuring, pageOfAway } from './team';

const COLLEAGUES_NAMED = 5;

/** A stand-in who must decide sees them too, though the team is not otherwise theirs to see. */
async function colleaguesAway(scope: Scope, request: RequestRow, employeeId: string) {
  if (employeeId === scope.actor.employeeId) return null;
  const team = await findOne(
    employeesOn(scope, scope.today).select(['managerId', 'orgUnitId']).where('employees.id', '=', employeeId),
  );
  const away = awayDuring(scope, { from: request.fromDate, to: request.toDate })
    .where('employees.id', '<>', employeeId)
    .where((where) => where('orgUnitId', '=', team.orgUnitId).or('managerId', '=', team.managerId));
  const seen = (await mayDecide(scope, request)) ? away : away.where(visibleTo(scope, 'job', 'employees.id'));
  return pageOfAway(seen, { limit: COLLEAGUES_NAMED, offset: 0 });
}

export const detailHandlers = implement(leave, {
  async get(scope, { id }) {
    const request = await findRequest(scope, id);
    const { employeeId, leaveTypeId, days, halfDays, to } = await findOne(
      leaveOf(scope, { statuses: requestStatuses, employeeIds: null }).where('requests.id', '=', id),
    );
    const accounts = await loadAccounts(
      scope,
      [employeeId],
      await leaveTypesOf(scope).where('id', '=', leaveTypeId).execute(),
    );
    const balances = accounts
      .map((account) => asOf(account, scope.today, yearOf(to)))
      .flatMap((account) =>
        chargesByYear(days).map(({ date, days: charged }) => ({
          year: yearOf(date),
          charged,
          ...leaveBalance(account, yearOf(date)),
        })),
      );
    return {
      id,
      status: request.status,
      days: countLeaveDays(days),
      halfDays: [...halfDays],
      balances,
      othersAway: await colleaguesAway(scope, request, employeeId),
    };
  },
});
