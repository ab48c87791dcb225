import { leave } from '@cloud-hr/contract/leave';
import { requestStatuses } from '@cloud-hr/contract/requests';
import { chargesByYear, countLeaveDays, leaveBalance } from '@cloud-hr/rules/leave';
import { employeeIdsOf } from '@cloud-hr/rules/lists';
import { yearOf } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { employeesOn, visibleTo } from '#modules/employees';
import { findRequest, mayDecide, type RequestRow } from '#modules/requests';
import { findOne, implement, type Scope } from '#pipeline';
import { asOf, leaveTypesOf, loadAccounts } from './accounts';
import { leaveOf } from './booked';
import { pageOfAway } from './team';

const COLLEAGUES_NAMED = 5;

/** A stand-in who must decide sees them too, though the team is not otherwise theirs to see. */
async function colleaguesAway(scope: Scope, request: RequestRow, employeeId: string) {
  if (employeeId === scope.actor.employeeId) return null;
  const team = await findOne(
    employeesOn(scope, scope.today).select(['managerId', 'orgUnitId']).where('employees.id', '=', employeeId),
  );
  const colleagues = await scope.db
    .selectFrom('employeeTerms')
    .select('employeeId')
    .where('employeeId', '<>', employeeId)
    .where(sql<boolean>`${scope.today} between valid_from and valid_to`)
    .where(
      sql<boolean>`(manager_id = ${team.managerId} or position_id in (select id from positions where org_unit_id = ${team.orgUnitId}))`,
    )
    .$if(!(await mayDecide(scope, request)), (query) => query.where(visibleTo(scope, 'job', 'employeeId')))
    .execute();
  const dates = { from: request.fromDate, to: request.toDate };
  return pageOfAway(scope, employeeIdsOf(colleagues), dates, { limit: COLLEAGUES_NAMED, offset: 0 });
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
