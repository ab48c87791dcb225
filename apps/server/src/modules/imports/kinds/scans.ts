import { attendance, OLDEST_SCAN_YEARS, scanSkipLabels } from '@cloud-hr/contract/attendance';
import { remembering, sum, sumBy, unique } from '@cloud-hr/rules/lists';
import { groupDigits } from '@cloud-hr/rules/money';
import {
  addDays,
  addMonths,
  covers,
  daysBetween,
  earlier,
  formatDateRange,
  later,
  type LocalDate,
  type LocalTime,
} from '@cloud-hr/rules/time';
import { previewScans, recordScans } from '#modules/attendance';
import { findCalendars } from '#modules/calendar';
import { audit, type Scope } from '#pipeline';
import { nothingPlanned, runSteps, savingAs, type Entry, type Kind } from '../kind';
import { codeFinder, listPeople, nameOf, personFields, personFinder, type Known } from '../people';
import type { Row, Table } from '../table';
import { text as common } from '../text';
import { datesOfHeadings } from './day-columns';
import { scanFields, scanShape, type ScanFields } from './scan-layouts';
import { text } from './text';

interface Moment {
  date: LocalDate;
  time: LocalTime;
  /** A clock-out that a report lists under its work date, with no clock-in to show whether midnight had passed. */
  isLoneOut?: boolean;
}

type Line = Moment & { row: Row };
type OwnLines = [Known, Line[]];

const atOnce = { people: 500, scans: 10_000 };

function inAndOut(row: Row, fields: ScanFields): Moment[] {
  const [start, end] = [row.get(fields.clockIn), row.get(fields.clockOut)];
  const date = (start ?? end) && row.need(fields.date);
  if (!date) return [];
  return [
    ...(start ? [{ date, time: start }] : []),
    ...(end ? [{ date: start && end < start ? addDays(date, 1) : date, time: end, isLoneOut: !start }] : []),
  ];
}

function momentReader(table: Table, fields: ScanFields): (row: Row) => (Moment | null)[] {
  if (table.has(fields.at)) return (row) => [row.need(fields.at)];
  if (table.has(fields.clockIn) || table.has(fields.clockOut)) return (row) => inAndOut(row, fields);
  if (table.has(fields.time))
    return (row) => {
      const [date, time] = [row.need(fields.date), row.need(fields.time)];
      return [date && time ? { date, time } : null];
    };
  const columns = table.columnsOf(fields.day);
  const dates = datesOfHeadings(
    columns.map(({ cell }) => cell),
    null,
    table.dates,
  );
  return (row) =>
    columns.flatMap((column, n) =>
      (row.get(fields.day, column) ?? []).map((time) =>
        dates[n] ? { date: dates[n], time } : row.refuse(column, text.scans.notADate),
      ),
    );
}

/** Moves a lone clock-out of a night shift to the morning after its work date. */
async function placeLoneOuts(scope: Scope, batch: OwnLines[]): Promise<void> {
  const plausible = { from: addMonths(scope.today, -12 * OLDEST_SCAN_YEARS), to: scope.today };
  const lone = batch.flatMap(([{ id }, lines]) =>
    lines.flatMap((line) => (line.isLoneOut && covers(plausible, line.date) ? { id, line } : [])),
  );
  if (lone.length === 0) return;
  const dates = lone.map(({ line }) => line.date);
  const range = { from: dates.reduce(earlier), to: dates.reduce(later) };
  const calendars = await findCalendars(scope, unique(lone.map(({ id }) => id)), range);
  for (const { id, line } of lone) {
    const shift = calendars.daysOf(id)[daysBetween(range.from, line.date)]?.shift;
    if (shift && shift.end <= shift.start && line.time < shift.start) line.date = addDays(line.date, 1);
  }
}

const scansOf = (batch: OwnLines[]) =>
  batch.flatMap(([{ id }, lines]) =>
    lines.map(({ row, date, time }) => ({ row, employeeId: id, at: `${date}T${time}:00` })),
  );

function entryOf(subject: string, lines: Line[], records: number | null): Entry {
  const changes = () => {
    const dates = lines.map(({ date }) => date);
    return [
      {
        field: text.scans.date,
        from: null,
        to: formatDateRange({ from: dates.reduce(earlier), to: dates.reduce(later) }),
      },
      { field: text.scans.scans, from: null, to: groupDigits(lines.length) },
      ...(records ? [{ field: text.scans.records, from: null, to: groupDigits(records) }] : []),
    ];
  };
  const outcome = records === null ? 'skipped' : records > 0 ? 'added' : 'unchanged';
  return { row: lines[0]?.row.number ?? 0, subject, outcome, changes };
}

/** Working out what is new is most of the work of saving it, so a save does both at once. */
async function entriesOf(scope: Scope, batch: OwnLines[], stores: boolean): Promise<Entry[]> {
  await placeLoneOuts(scope, batch);
  const scans = scansOf(batch);
  const { addedFor, skipped } = await (stores ? recordScans : previewScans)(scope, scans);
  for (const { index, cause } of skipped) scans[index]?.row.warn(null, scanSkipLabels[cause]);
  const stored = stores ? sum([...addedFor.values()]) : 0;
  if (stored > 0) audit(scope, { changes: [{ field: text.scans.records, from: null, to: groupDigits(stored) }] });
  return batch.map(([person, lines]) => entryOf(nameOf(person), lines, addedFor.get(person.id) ?? null));
}

/** Gives the employee who made a row's scans, or the PIN if nobody has it. */
function ownerFinder(people: Known[], table: Table, fields: ScanFields): (row: Row) => Known | string | null {
  if (!table.has(fields.pin)) return personFinder(people);
  const holdersOf = remembering(codeFinder(people, ({ machinePin }) => machinePin));
  return (row) => {
    const pin = row.need(fields.pin);
    const [holder, another] = pin === null ? [] : holdersOf(pin);
    return another ? row.refuse(fields.pin, common.severalPeople) : (holder ?? pin);
  };
}

async function linesByOwner(scope: Scope, table: Table, fields: ScanFields) {
  const [ownerOf, momentsIn] = [ownerFinder(await listPeople(scope), table, fields), momentReader(table, fields)];
  const byOwner = new Map<Known | string, Line[]>();
  await table.read((row) => {
    const owner = ownerOf(row);
    if (owner === null) return null;
    const lines = byOwner.get(owner) ?? [];
    for (const moment of momentsIn(row))
      if (moment && row.isSound) lines.push({ row, date: moment.date, time: moment.time, isLoneOut: moment.isLoneOut });
    if (lines.length > 0) byOwner.set(owner, lines);
    return null;
  });
  return byOwner;
}

export const importScans: Kind = (scope) => {
  const fields = scanFields(scope.today);
  return {
    ...scanShape(fields, scope.today),
    templateFields: [fields.pin, { ...fields.at, kind: 'text' }],
    async plan(table, { isSave, progress }) {
      const { pin, at, time, clockIn, clockOut, day } = fields;
      if (!table.needs(pin, ...personFields) || !table.needs(at, time, clockIn, clockOut, day)) return nothingPlanned;
      const [known, entries]: [OwnLines[], Entry[]] = [[], []];
      for (const [owner, lines] of await linesByOwner(scope, table, fields)) {
        if (typeof owner === 'string') {
          lines[0]?.row.warn(pin, text.scans.unknownPin);
          entries.push(entryOf(`PIN ${owner}`, lines, null));
        } else known.push([owner, lines]);
      }
      const notices = entries.length > 0 ? [text.scans.noOwner(entries.length)] : [];

      const stores = isSave && table.isReady;
      const scansEach = sumBy(known, ([, lines]) => lines.length) / known.length || 1;
      const people = Math.min(atOnce.people, Math.ceil(atOnce.scans / scansEach));
      const work = async (batch: OwnLines[]) => entries.push(...(await entriesOf(scope, batch, stores)));
      await runSteps(savingAs(scope, attendance.sendScans, known, work, people), progress);
      return { entries, notices };
    },
  };
};
