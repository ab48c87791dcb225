import { attendance, toDay } from '@cloud-hr/contract/attendance';
import {
  attendanceDays,
  correctedClocks,
  dayStatuses,
  toDayClocks,
  toStay,
  verdictRule,
  type Correction,
  type Crew,
  type DayStatus,
  type Stay,
} from '@cloud-hr/rules/attendance';
import { groupBy, idsOf, indexBy, sumBy } from '@cloud-hr/rules/lists';
import { dayOf, type LocalDate } from '@cloud-hr/rules/time';
import { sql, type RawBuilder } from 'kysely';
import { employedDuring, findPeople, findTeam, idsByName } from '#modules/employees';
import { implement, toPage, type Scope } from '#pipeline';
import { groupInOnePass, ifFew, isAnyOf, isChosen, listOf, type Chosen } from '#platform/database';
import { formCrews, staffDuring } from './crews';
import { endsOf, findCorrections, monthsOf, ofPeopleDuring } from './times';

interface TeamDay {
  team: Chosen;
  date: LocalDate;
  crews: Crew<{ id: string; clocks: Stay }>[];
  corrections: Map<string, Correction[]>;
}

interface StatusGroup {
  status: DayStatus;
  ids: string[];
}

async function loadTeamDay(scope: Scope, team: Chosen, date: LocalDate): Promise<TeamDay> {
  const among = ifFew(team);
  const range = { from: date, to: date };
  const stays = sql<{ employeeId: string }>`(
    select employee_id, ${endsOf(sql.lit(dayOf(date)))} from clock_months where ${monthsOf(team, range)} group by employee_id)`;
  const query = staffDuring(scope, among, range)
    .leftJoin(stays.as('stays'), 'stays.employeeId', 'terms.employeeId')
    .select([listOf<number | null>('firstIn').as('firstIns'), listOf<number | null>('lastOut').as('lastOuts')])
    .where(isChosen('terms.employeeId', team));
  const staff = await groupInOnePass(scope.db, query);
  const crews = await formCrews(scope, { among, range }, staff, ({ firstIns, lastOuts }, place) => ({
    firstIn: firstIns[place] ?? null,
    lastOut: lastOuts[place] ?? null,
  }));
  const corrections = await findCorrections(scope, ofPeopleDuring(among, range));
  return { team, date, crews, corrections: groupBy(corrections, ({ employeeId }) => employeeId) };
}

function groupByStatus({ date, crews, corrections }: TeamDay): StatusGroup[] {
  const groups = dayStatuses.map((status): StatusGroup => ({ status, ids: [] }));
  const byStatus = indexBy(groups, ({ status }) => status);
  for (const { duty, members } of crews) {
    for (const verdictOf of duty.calendar.map(verdictRule(duty))) {
      for (const member of members) {
        const own = corrections.get(member.id);
        const stay = own ? toStay(correctedClocks(date, toDayClocks(date, member.clocks), own)) : member.clocks;
        byStatus.get(verdictOf(member, stay).status)?.ids.push(member.id);
      }
    }
  }
  return groups.filter(({ ids }) => ids.length > 0);
}

const idsIn = (groups: StatusGroup[]) => groups.flatMap(({ ids }) => ids);
const peopleIn = (groups: StatusGroup[]) => sumBy(groups, ({ ids }) => ids.length);

/** Conditions on `employees` that name whom to list or whom to leave out, whichever are fewer. */
function onlyListed({ team, date }: TeamDay, listed: StatusGroup[], others: StatusGroup[]): RawBuilder<boolean>[] {
  if (peopleIn(listed) < peopleIn(others)) return [isAnyOf('id', idsIn(listed))];
  return [isChosen('id', team), employedDuring({ from: date, to: date }), sql`id <> all(${idsIn(others)})`];
}

/** The whole day of just these people, in their order. */
async function daysOf(scope: Scope, ids: readonly string[], { date, crews, corrections }: TeamDay) {
  const people = await findPeople(scope, ids, date);
  const days = [];
  for (const { duty, members } of crews) {
    for (const { id, leave, trips, clocks } of members) {
      const employee = people.get(id);
      if (!employee) continue;
      const [day] = attendanceDays({ ...duty, leave, trips }, [toDayClocks(date, clocks)], corrections.get(id) ?? []);
      if (day) days.push({ employee, zone: duty.zone, ...toDay(day) });
    }
  }
  const byId = indexBy(days, ({ employee }) => employee.id);
  return ids.flatMap((id) => byId.get(id) ?? []);
}

export const teamDayHandlers = implement(attendance, {
  async listTeamDay(scope, { date, status, limit, offset, ...filter }) {
    const day = await loadTeamDay(scope, await findTeam(scope, filter, date), date);
    const groups = groupByStatus(day);
    const listed = status ? groups.filter((group) => group.status === status) : groups;
    const others = groups.filter((group) => !listed.includes(group));
    const byName = idsByName(scope, onlyListed(day, listed, others));
    const items = await daysOf(scope, idsOf(await byName.limit(limit).offset(offset).execute()), day);
    return {
      ...toPage(items, peopleIn(listed), { limit, offset }),
      counts: groups.map((group) => ({ status: group.status, people: group.ids.length })),
    };
  },
});
