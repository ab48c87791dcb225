import { calendar, type RosterDay } from '@cloud-hr/contract/calendar';
import { refusals } from '@cloud-hr/contract/core';
import { describeShift, shiftKey, type Shift } from '@cloud-hr/rules/calendar';
import { employeeIdsOf, groupBy, idsOf, indexBy } from '@cloud-hr/rules/lists';
import { joinWordings, type Texts } from '@cloud-hr/rules/text';
import { covers, formatDay, type DateRange, type LocalDate } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { checkManages, employedDuring, employeesOn, findPeople, personColumns, visibleTo } from '#modules/employees';
import { notify } from '#modules/notifications';
import { inOrBelowUnit } from '#modules/organization';
import { audit, findOne, findPage, implement, ownEmployeeId, type Scope } from '#pipeline';
import { containsWords, insertMany, takeTurn } from '#platform/database';
import { findCalendars, findRosterDays } from './calendars';

const text = {
  asScheduled: { id: 'Sesuai jadwal', en: 'As scheduled' },
  rosterChanged: { id: 'Jadwal kerja Anda berubah', en: 'Your shifts have changed' },
} satisfies Texts;

interface Cell {
  employeeId: string;
  date: LocalDate;
  /** Null is a day off. Left out, the day follows the schedule. */
  shift?: Shift | null;
  version?: string;
}

interface Employment {
  id: string;
  joinDate: LocalDate;
  endDate: LocalDate | null;
}

const cellKey = ({ employeeId, date }: Cell) => employeeId + date;
const versionOf = (cell?: Cell) => (cell?.shift === undefined ? 'scheduled' : shiftKey(cell.shift) || 'off');
const describeCell = (cell?: Cell) => (cell?.shift === undefined ? text.asScheduled : describeShift(cell.shift));

async function rosterDaysFinder(scope: Scope, ids: string[], range: DateRange) {
  const calendars = await findCalendars(scope, ids, range);
  const exceptions = indexBy(await findRosterDays(scope, ids, range), cellKey);
  return ({ id, joinDate, endDate }: Employment): RosterDay[] =>
    calendars.daysOf(id).map(({ date, shift, scheduled, holiday }) => ({
      date,
      shift: scheduled ? shift : null,
      holiday: holiday?.name ?? null,
      isException: exceptions.has(cellKey({ employeeId: id, date })),
      version: versionOf(exceptions.get(cellKey({ employeeId: id, date }))),
      isEmployed: covers({ from: joinDate, to: endDate }, date),
    }));
}

/** Gives back the exceptions that were there. */
function clearCells({ db }: Scope, cells: Cell[]) {
  const [employeeIds, dates] = [employeeIdsOf(cells), cells.map(({ date }) => date)];
  return db
    .deleteFrom('rosterDays')
    .where(sql<boolean>`(employee_id, date) in (select * from unnest(${employeeIds}::uuid[], ${dates}::date[]))`)
    .returning(['employeeId', 'date', 'shift'])
    .execute();
}

function tellOfComingDays(scope: Scope, cells: Cell[]): Promise<void> {
  const coming = groupBy(
    cells.filter(({ date }) => date >= scope.today),
    ({ employeeId }) => employeeId,
  );
  const lineOf = (cell: Cell) => joinWordings([formatDay(cell.date), describeCell(cell)], ': ');
  return notify(
    scope,
    [...coming].map(([employeeId, own]) => ({
      to: { employeeId },
      title: text.rosterChanged,
      body: joinWordings(own.map(lineOf), '\n'),
      link: '/my-schedule',
    })),
  );
}

export async function changeRoster(scope: Scope, { days }: { days: Cell[] }): Promise<void> {
  const cells = [...indexBy(days, cellKey).values()].sort((a, b) => a.date.localeCompare(b.date));
  const employeeIds = employeeIdsOf(cells);
  await checkManages(scope, 'job', employeeIds);
  await takeTurn(scope.db, 'roster', scope.companyId);
  const before = indexBy<Cell, string>(await clearCells(scope, cells), cellKey);
  const versionBefore = (cell: Cell) => versionOf(before.get(cellKey(cell)));
  if (cells.some((cell) => cell.version && cell.version !== versionBefore(cell))) throw refusals.editedElsewhere();
  const exceptions = cells.flatMap(({ employeeId, date, shift }) =>
    shift === undefined ? [] : { employeeId, date, shift },
  );
  await insertMany(scope.db, 'rosterDays', exceptions);

  const changed = cells.filter((cell) => versionOf(cell) !== versionBefore(cell));
  const people = await findPeople(scope, employeeIds);
  for (const [employeeId, own] of groupBy(changed, (cell) => cell.employeeId)) {
    const changes = own.map((cell) => ({
      field: formatDay(cell.date),
      from: describeCell(before.get(cellKey(cell))),
      to: describeCell(cell),
    }));
    audit(scope, { subject: people.get(employeeId)?.fullName, employeeId, changes });
  }
  await tellOfComingDays(scope, changed);
}

export const rosterHandlers = implement(calendar, {
  async listRoster(scope, { from, to, search, orgUnitId, ...paging }) {
    let people = employeesOn(scope, from)
      .select([...personColumns, 'employees.joinDate', 'employees.endDate'])
      .where(visibleTo(scope, 'job', 'employees.id'))
      .where(employedDuring({ from, to }))
      .where(containsWords('searchText', search));
    if (orgUnitId) people = people.where(inOrBelowUnit('orgUnitId', orgUnitId));
    const page = await findPage(people.orderBy('searchText').orderBy('employees.id'), paging);
    const daysOf = await rosterDaysFinder(scope, idsOf(page.items), { from, to });
    return { ...page, items: page.items.map((employee) => ({ employee, days: daysOf(employee) })) };
  },

  async listOwnDays(scope, range) {
    const own = await findOne(
      scope.db.selectFrom('employees').select(['id', 'joinDate', 'endDate']).where('id', '=', ownEmployeeId(scope)),
    );
    return (await rosterDaysFinder(scope, [own.id], range))(own);
  },

  setRoster: changeRoster,
  resetRoster: changeRoster,
});
