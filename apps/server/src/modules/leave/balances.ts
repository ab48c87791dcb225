import { leave } from '@cloud-hr/contract/leave';
import { leaveStatement } from '@cloud-hr/rules/leave';
import { idsOf, indexBy } from '@cloud-hr/rules/lists';
import { rangeOfYear, yearOf } from '@cloud-hr/rules/time';
import { employedDuring, employeesOn, personColumns, visibleTo } from '#modules/employees';
import { inOrBelowUnit } from '#modules/organization';
import { findOne, findPage, implement, ownEmployeeId, type Scope } from '#pipeline';
import { containsWords } from '#platform/database';
import { asOf, leaveTypesOf, loadAccounts, type Account } from './accounts';
import { typesOpenTo } from './types';

const statementOf = ({ today }: Scope, account: Account, year: number) =>
  leaveStatement(asOf(account, today, year), year, today);

export const balanceHandlers = implement(leave, {
  async balances(scope, { employeeId = ownEmployeeId(scope), year = yearOf(scope.today) }) {
    const accounts = await loadAccounts(scope, [employeeId], await typesOpenTo(scope, employeeId));
    return accounts.map((account) => ({
      leaveTypeId: account.leaveTypeId,
      name: account.type.name,
      ...statementOf(scope, account, year),
    }));
  },

  async listBalances(scope, { leaveTypeId, year, orgUnitId, search, ...paging }) {
    const type = await findOne(leaveTypesOf(scope).where('id', '=', leaveTypeId));
    let people = employeesOn(scope, scope.today)
      .select(personColumns)
      .where(visibleTo(scope, 'job', 'employees.id'))
      .where(employedDuring(rangeOfYear(year)))
      .where('workerType', '<>', 'nonEmployee')
      .where(containsWords('searchText', search));
    if (orgUnitId) people = people.where(inOrBelowUnit('orgUnitId', orgUnitId));
    const page = await findPage(people.orderBy('searchText').orderBy('employees.id'), paging);
    const accounts = indexBy(await loadAccounts(scope, idsOf(page.items), [type]), ({ employeeId }) => employeeId);
    const items = page.items.flatMap((employee) => {
      const account = accounts.get(employee.id);
      return account ? { employee, ...statementOf(scope, account, year) } : [];
    });
    return { ...page, items };
  },
});
