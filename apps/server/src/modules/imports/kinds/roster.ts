import { calendar } from '@cloud-hr/contract/calendar';
import {
  dayOffLabel,
  describeShift,
  distinctShifts,
  shiftKey,
  type RosterException,
  type Shift,
} from '@cloud-hr/rules/calendar';
import { groupBy, indexBy, unique } from '@cloud-hr/rules/lists';
import type { Wording } from '@cloud-hr/rules/text';
import {
  datesIn,
  earlier,
  formatDate,
  later,
  periodOf,
  rangeOfPeriod,
  weekdayOf,
  type LocalDate,
  type Period,
} from '@cloud-hr/rules/time';
import { changeRoster, findRosterDays } from '#modules/calendar';
import type { Scope } from '#pipeline';
import { mapYielding } from '#platform/yielding';
import { nothingPlanned, outcomeOf, savingAs, type Kind } from '../kind';
import { listPeople, nameOf, namesPeople, personFields, personFinder, repeatGuard, type Known } from '../people';
import { asChoice, asDate, defineFields, type Column, type Row, type Table } from '../table';
import { datesOfHeadings, isDayHeading } from './day-columns';
import { text } from './text';

const [OFF, AS_IT_IS] = ['off', 'asItIs'];
const PEOPLE_AT_ONCE = 300;

/** A shift is known by its name or its hours. Any other code is asked about. */
function asShift(shifts: readonly Shift[]) {
  const each = <Value>(valueOf: (shift: Shift) => Value) =>
    Object.fromEntries(shifts.map((shift) => [shiftKey(shift), valueOf(shift)]));
  return asChoice<string>(
    { ...each<Wording>(describeShift), [OFF]: dayOffLabel, [AS_IT_IS]: text.roster.leaveAlone },
    {
      ...each(
        ({ name, start, end }) =>
          `${name}|Shift ${name}|Sif ${name}|${start}-${end}|${`${start}-${end}`.replaceAll(':', '.')}`,
      ),
      [OFF]: 'Lbr|Day off',
    },
  );
}

async function listShifts(scope: Scope): Promise<Shift[]> {
  const schedules = await scope.db
    .selectFrom('workSchedules')
    .select('cycle')
    .where('archived', '=', false)
    .orderBy('name')
    .execute();
  return distinctShifts(schedules.flatMap(({ cycle }) => cycle));
}

function rosterFields(shifts: readonly Shift[], today: LocalDate) {
  return defineFields({
    day: {
      ...asShift(shifts),
      label: text.roster.day,
      heads: (heading) => isDayHeading(heading, today),
      many: true,
    },
    date: { ...asDate, label: text.roster.date },
    shift: {
      ...asShift(shifts),
      label: text.roster.shift,
      names: 'Nama shift|Kode shift|Jadwal|Jam kerja|Shift name|Shift code',
    },
  });
}

interface Layout {
  fields: ReturnType<typeof rosterFields>;
  shifts: readonly Shift[];
  period: Period;
}

interface Line {
  row: Row;
  person: Known;
  days: RosterException[];
}

async function readLines(scope: Scope, table: Table, { fields, shifts, period }: Layout): Promise<Line[]> {
  const byKey = indexBy(shifts, shiftKey);
  const dayColumns = table.columnsOf(fields.day);
  const dates = datesOfHeadings(
    dayColumns.map(({ cell }) => cell),
    period,
    table.dates,
  );
  const [findPerson, checkOnce] = [personFinder(await listPeople(scope)), repeatGuard()];

  function dayIn(row: Row, employeeId: string, column: Column, date: LocalDate | null): RosterException[] {
    if (!row.has(column)) return [];
    const key = row.get(column.field?.key === 'day' ? fields.day : fields.shift, column);
    if (key === null || key === AS_IT_IS) return [];
    if (!date && row.isSound) row.refuse(column, text.roster.notADay);
    return date ? [{ employeeId, date, shift: byKey.get(key) ?? null }] : [];
  }

  return table.read((row) => {
    const isWeekdayRow = row.number === table.sheet.header.row + 1 && !personFields.some((field) => row.has(field));
    const person = isWeekdayRow ? null : findPerson(row);
    if (!person) return null;
    const days =
      dayColumns.length > 0
        ? dayColumns.flatMap((column, n) => dayIn(row, person.id, column, dates[n] ?? null))
        : table.columnsOf(fields.shift).flatMap((column) => dayIn(row, person.id, column, row.need(fields.date)));
    for (const { date } of days) if (row.isSound) checkOnce(row, person.id + date);
    return { row, person, days };
  });
}

async function entriesOf(scope: Scope, lines: Line[]) {
  const dates = unique(lines.flatMap(({ days }) => days.map(({ date }) => date)));
  const range = { from: dates.reduce(earlier, scope.today), to: dates.reduce(later, scope.today) };
  const held = await findRosterDays(scope, unique(lines.map(({ person }) => person.id)), range);
  const heldBy = groupBy(held, ({ employeeId }) => employeeId);
  return mapYielding(lines, ({ row, person, days }) => {
    const changed = days.flatMap((day) => {
      const before = heldBy.get(person.id)?.find(({ date }) => date === day.date) ?? null;
      return before && shiftKey(before.shift) === shiftKey(day.shift) ? [] : { day, before };
    });
    const changes = () =>
      changed
        .toSorted((a, b) => a.day.date.localeCompare(b.day.date))
        .map(({ day, before }) => ({
          field: formatDate(day.date),
          from: before && describeShift(before.shift),
          to: describeShift(day.shift),
        }));
    return { row: row.number, subject: nameOf(person), outcome: outcomeOf(changed), changes, changed };
  });
}

export const importRoster: Kind = async (scope, { period = periodOf(scope.today) }) => {
  const shifts = await listShifts(scope);
  const fields = rosterFields(shifts, scope.today);

  const exampleOn = (date: LocalDate) => (weekdayOf(date) > 5 ? null : shifts[0]?.name) ?? dayOffLabel;
  return {
    fields: [...personFields, ...Object.values(fields)],
    templateFields: [
      ...personFields,
      ...datesIn(rangeOfPeriod(period)).map((date) => ({
        ...fields.day,
        label: formatDate(date),
        example: exampleOn(date),
      })),
    ],
    async plan(table) {
      if (!namesPeople(table) || !table.needs(fields.shift, fields.day)) return nothingPlanned;
      const entries = await entriesOf(scope, await readLines(scope, table, { fields, shifts, period }));
      const byPerson = groupBy(
        entries.flatMap(({ changed }) => changed.map(({ day }) => day)),
        ({ employeeId }) => employeeId,
      );
      const saveBatch = (batch: RosterException[][]) => changeRoster(scope, { days: batch.flat() });
      return { entries, steps: savingAs(scope, calendar.setRoster, [...byPerson.values()], saveBatch, PEOPLE_AT_ONCE) };
    },
  };
};
