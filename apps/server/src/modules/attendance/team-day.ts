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
import { sql } from 'kysely';
import { employedDuring, findPeople, idsByName } from '#modules/employees';
import { implement, type Scope } from '#pipeline';
import { groupInOnePass, ifFew, isAnyOf, isChosen, listOf, type Chosen } from '#platform/database';
import { formCrews, staffDuring } from './crews';
import { findTeam } from './people';
import { endsOf, findCorrections, monthsOf, ofPeopleDuring } from './times';

interface TeamDay {
  date: LocalDate;
  crews: Crew<{ id: string; clocks: Stay }>[];
  corrections: Map<string, Correction[]>;
}

async function loadTeamDay(scope: Scope, team: Chosen, date: LocalDate): Promise<TeamDay> {
  const [among, range] = [ifFew(team), { from: date, to: date }];
  const stays = sql<{ employeeId: string }>`(
    select employee_id, ${endsOf(sql.lit(dayOf(date)))} from clock_months where ${monthsOf(among, range)} group by employee_id)`;
  const query = staffDuring(scope, range)
    .leftJoin(stays.as('stays'), 'stays.employeeId', 'employees.id')
    .select([listOf<number | null>('firstIn').as('firstIns'), listOf<number | null>('lastOut').as('lastOuts')])
    .where(isChosen('employees.id', team))
    .where(isChosen('terms.employeeId', among));
  const crews = await formCrews(
    scope,
    { among, range },
    await groupInOnePass(scope.db, query),
    ({ firstIns, lastOuts }, place) => ({
      firstIn: firstIns[place] ?? null,
      lastOut: lastOuts[place] ?? null,
    }),
  );
  const corrections = await findCorrections(scope, ofPeopleDuring(among, range));
  return { date, crews, corrections: groupBy(corrections, ({ employeeId }) => employeeId) };
}

function idsByStatus({ date, crews, corrections }: TeamDay): Map<DayStatus, string[]> {
  const byStatus = new Map(dayStatuses.map((status): [DayStatus, string[]] => [status, []]));
  for (const { duty, members } of crews) {
    for (const verdictOf of duty.calendar.map(verdictRule(duty))) {
      for (const member of members) {
        const own = corrections.get(member.id);
        const stay = own ? toStay(correctedClocks(date, toDayClocks(date, member.clocks), own)) : member.clocks;
        byStatus.get(verdictOf(member, stay).status)?.push(member.id);
      }
    }
  }
  return byStatus;
}

/** The whole day of just these people, in their order. */
async function daysOf(scope: Scope, ids: readonly string[], { date, crews, corrections }: TeamDay) {
  const people = await findPeople(scope, ids, date);
  const days = [];
  for (const { duty, members } of crews) {
    for (const { id, leave, trips, clocks } of members) {
      const employee = people.get(id);
      if (!employee) continue;
      for (const day of attendanceDays(
        { ...duty, leave, trips },
        [toDayClocks(date, clocks)],
        corrections.get(id) ?? [],
      ))
        days.push({ employee, zone: duty.zone, ...toDay(day) });
    }
  }
  const byId = indexBy(days, ({ employee }) => employee.id);
  return ids.flatMap((id) => byId.get(id) ?? []);
}

export const teamDayHandlers = implement(attendance, {
  async listTeamDay(scope, { date, status, limit, offset, ...filter }) {
    const team = await findTeam(scope, filter, date);
    const day = await loadTeamDay(scope, team, date);
    const groups = [...idsByStatus(day)].map(([status, ids]) => ({ status, ids, people: ids.length }));
    const listed = groups.filter((group) => group.status === (status ?? group.status));
    const total = sumBy(listed, ({ people }) => people);
    const others = groups.flatMap((group) => (listed.includes(group) ? [] : group.ids));
    // The database is told whom to list or whom to leave out, whichever are fewer.
    const conditions =
      total < others.length
        ? [
            isAnyOf(
              'id',
              listed.flatMap(({ ids }) => ids),
            ),
          ]
        : [isChosen('id', team), employedDuring({ from: date, to: date }), sql<boolean>`id <> all(${others})`];
    const page = await idsByName(scope, conditions).limit(limit).offset(offset).execute();
    return {
      items: await daysOf(scope, idsOf(page), day),
      total,
      nextOffset: offset + limit < total ? offset + limit : null,
      counts: groups.filter(({ people }) => people > 0),
    };
  },
});
