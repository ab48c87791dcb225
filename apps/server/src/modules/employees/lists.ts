import { employees } from '@cloud-hr/contract/employees';
import { FOREVER } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { findPage, implement } from '#pipeline';
import { containsWords } from '#platform/database';
import { employedDuring, employeesOn, findPeople, personColumns } from './people';
import { visibleTo } from './visibility';

const SUGGESTIONS = 20;

const sortColumns = { fullName: 'searchText', number: 'number', joinDate: 'joinDate' } as const;

export const listHandlers = implement(employees, {
  list(scope, { search, status, orgUnitId, sort, order, ...paging }) {
    const statusToday = sql<
      'active' | 'inactive'
    >`case when end_date < ${scope.today} then 'inactive' else 'active' end`;
    let query = employeesOn(scope, scope.today)
      .select([...personColumns, 'workerType', 'joinDate', statusToday.as('status')])
      .where(visibleTo(scope, 'job', 'employees.id'))
      .where(containsWords('searchText', search));
    if (status) query = query.where(statusToday, '=', status);
    if (orgUnitId) query = query.where('orgUnitId', '=', orgUnitId);
    return findPage(query.orderBy(sortColumns[sort], order).orderBy('employees.id'), paging);
  },

  async search(scope, { search, ids, managed }) {
    if (ids) return [...(await findPeople(scope, ids)).values()];
    return employeesOn(scope, scope.today)
      .select(personColumns)
      .where(employedDuring({ from: scope.today, to: FOREVER }))
      .where(containsWords('searchText', search))
      .$if(managed, (query) => query.where(visibleTo(scope, 'job', 'employees.id')))
      .orderBy('searchText')
      .limit(SUGGESTIONS)
      .execute();
  },
});
