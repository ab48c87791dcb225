import { attendance, toDay } from '@cloud-hr/contract/attendance';
import type { Paging } from '@cloud-hr/contract/core';
import {
  attendanceDays,
  correctedClocks,
  dayStatuses,
  toDayClocks,
  toStay,
  verdictRule,
} from '@cloud-hr/rules/attendance';
import { groupBy, idsOf, indexBy } from '@cloud-hr/rules/lists';
import { dayOf, type LocalDate } from '@cloud-hr/rules/time';
import { sql, type RawBuilder } from 'kysely';
import { employedDuring, withPeople } from '#modules/employees';
import { implement, pageFrom, type Scope } from '#pipeline';
import { inOnePass, isChosen, listOf, type Chosen } from '#platform/database';
import { formCrews, staffDuring } from './crews';
import { findTeam, orEveryone } from './people';
import { endsOf, findCorrections, monthsOf, ofPeopleDuring } from './times';

const millisecondsOf = (instant: RawBuilder<unknown>) => sql`(date_part('epoch', ${instant}) * 1000)::bigint`;

async function findCrews(scope: Scope, team: Chosen, date: LocalDate) {
  const [among, range] = [orEveryone(team), { from: date, to: date }];
  const { firstIn, lastOut } = endsOf(sql.lit(dayOf(date)));
  const stays = sql<{ employeeId: string }>`(
    select employee_id, ${millisecondsOf(firstIn)} as first_in, ${millisecondsOf(lastOut)} as last_out
    from clock_months where ${monthsOf(among, range)} group by employee_id)`;
  const query = staffDuring(scope, range)
    .leftJoin(stays.as('stays'), 'stays.employeeId', 'employees.id')
    .select([listOf<number | null>('firstIn').as('firstIns'), listOf<number | null>('lastOut').as('lastOuts')])
    .where(isChosen('employees.id', team))
    .where(isChosen('terms.employeeId', among));
  return formCrews(scope, { among, range }, await inOnePass(scope.db, query), ({ firstIns, lastOuts }, place) => ({
    firstIn: firstIns[place] ?? null,
    lastOut: lastOuts[place] ?? null,
  }));
}

/** Everyone's status, with what it takes to work out the rest of their day. */
async function judgeTeam(scope: Scope, team: Chosen, date: LocalDate) {
  const corrected = await findCorrections(scope, ofPeopleDuring(orEveryone(team), { from: date, to: date }));
  const correctionsOf = groupBy(corrected, ({ employeeId }) => employeeId);
  const judged = [];
  for (const { duty, members } of await findCrews(scope, team, date)) {
    for (const verdictOf of duty.calendar.map(verdictRule(duty))) {
      for (const member of members) {
        const { id, clocks } = member;
        const corrections = correctionsOf.get(id);
        const stay = corrections ? toStay(correctedClocks(date, toDayClocks(date, clocks), corrections)) : clocks;
        judged.push({ id, status: verdictOf(member, stay).status, duty, member, corrections });
      }
    }
  }
  return judged;
}

async function pageOfPeople(scope: Scope, among: Chosen, date: LocalDate, { limit, offset }: Paging) {
  const page = await scope.db
    .selectFrom('employees')
    .select('id as employeeId')
    .where(isChosen('id', among))
    .where(employedDuring({ from: date, to: date }))
    .orderBy('searchText')
    .orderBy('id')
    .limit(limit)
    .offset(offset)
    .execute();
  return indexBy(await withPeople(scope, page, date), ({ employeeId }) => employeeId);
}

export const teamDayHandlers = implement(attendance, {
  async listTeamDay(scope, { date, status, search, orgUnitId, ...paging }) {
    const team = await findTeam(scope, { search, orgUnitId }, date);
    const everyone = await judgeTeam(scope, team, date);
    const byStatus = groupBy(everyone, (person) => person.status);
    const listed = status ? (byStatus.get(status) ?? []) : everyone;
    const shown = await pageOfPeople(scope, status ? idsOf(listed) : team, date, paging);
    const judged = groupBy(
      listed.filter(({ id }) => shown.has(id)),
      ({ id }) => id,
    );
    const items = [...shown].flatMap(([id, { employee }]) =>
      (judged.get(id) ?? []).flatMap(({ duty, member: { leave, trips, clocks }, corrections = [] }) =>
        attendanceDays({ ...duty, leave, trips }, [toDayClocks(date, clocks)], corrections).map((day) => ({
          ...toDay(day),
          employee,
          zone: duty.zone,
        })),
      ),
    );
    const counts = dayStatuses.map((status) => ({ status, people: byStatus.get(status)?.length ?? 0 }));
    return { ...pageFrom(listed, paging), items, counts: counts.filter(({ people }) => people > 0) };
  },
});
