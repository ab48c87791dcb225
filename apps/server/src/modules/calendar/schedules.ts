import { calendar, scheduleLabels } from '@cloud-hr/contract/calendar';
import {
  A_MONDAY,
  describeAllowances,
  describeShift,
  runsOf,
  standardSchedules,
  supersededFrom,
  type WorkSchedule,
} from '@cloud-hr/rules/calendar';
import { joinWordings } from '@cloud-hr/rules/text';
import { addDays, formatDate } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { isDeepStrictEqual } from 'node:util';
import { audit, changesBetween, findOne, implement, updateRecord, type Scope } from '#pipeline';
import { insertMany, json } from '#platform/database';

const schedulesOf = ({ db }: Scope) =>
  db
    .selectFrom('workSchedules')
    .selectAll()
    .select(
      sql<boolean>`exists (select from schedule_assignments where schedule_id = work_schedules.id)`.as('isAssigned'),
    );

function hoursInWords(schedule: WorkSchedule) {
  const runs = runsOf(schedule).map(({ days, shift }) =>
    joinWordings([days, joinWordings([describeShift(shift), shift && describeAllowances(shift)], ', ')], ': '),
  );
  return {
    daysPerWeek: schedule.daysPerWeek,
    worksOnHolidays: schedule.worksOnHolidays,
    cycle: joinWordings(runs, '; '),
    anchor: schedule.anchor === A_MONDAY ? null : formatDate(schedule.anchor),
  };
}

const inWords = (schedule: WorkSchedule & { name: string }) => ({ name: schedule.name, ...hoursInWords(schedule) });

export const scheduleHandlers = implement(calendar, {
  async listSchedules(scope) {
    const schedules = await schedulesOf(scope).orderBy('archived').orderBy('name').execute();
    return schedules.map((schedule) => {
      const previous = schedule.superseded.at(-1);
      return { ...schedule, since: previous ? addDays(previous.until, 1) : null };
    });
  },

  createSchedule(scope, schedule) {
    audit(scope, { subject: schedule.name, changes: changesBetween(null, inWords(schedule), scheduleLabels) });
    return findOne(
      scope.db
        .insertInto('workSchedules')
        .values({ ...schedule, cycle: json(schedule.cycle) })
        .returning('id'),
    );
  },

  async addStandardSchedules(scope) {
    const standard = Object.values(standardSchedules).map(({ daysPerWeek, cycle, anchor, worksOnHolidays }) => ({
      name: `${daysPerWeek} hari kerja`,
      daysPerWeek,
      cycle: [...cycle],
      anchor,
      worksOnHolidays,
    }));
    await insertMany(scope.db, 'workSchedules', standard, sql`on conflict do nothing`);
    audit(scope, { subject: standard.map(({ name }) => name).join(', ') });
  },

  async updateSchedule(scope, { from, ...schedule }) {
    const before = await findOne(schedulesOf(scope).where('id', '=', schedule.id).forUpdate());
    const start = from ?? scope.today;
    const keepsPast = before.isAssigned && !isDeepStrictEqual(hoursInWords(before), hoursInWords(schedule));
    await updateRecord(scope, 'workSchedules', {
      ...schedule,
      cycle: json(schedule.cycle),
      superseded: json(keepsPast ? supersededFrom(before, start) : before.superseded),
    });
    const changes = changesBetween(inWords(before), inWords(schedule), scheduleLabels);
    if (keepsPast) changes.push({ field: scheduleLabels.from, from: null, to: formatDate(start) });
    audit(scope, { subject: schedule.name, changes });
  },

  async archiveSchedule(scope, { id, archived }) {
    const before = await findOne(schedulesOf(scope).where('id', '=', id));
    await scope.db.updateTable('workSchedules').set({ archived }).where('id', '=', id).execute();
    audit(scope, {
      subject: before.name,
      changes: changesBetween({ archived: before.archived }, { archived }, scheduleLabels),
    });
  },

  async deleteSchedule(scope, { id }) {
    const schedule = await findOne(scope.db.deleteFrom('workSchedules').where('id', '=', id).returningAll());
    audit(scope, { subject: schedule.name, changes: changesBetween(inWords(schedule), null, scheduleLabels) });
  },
});
