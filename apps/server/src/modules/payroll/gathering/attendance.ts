import { minutesClockedWithin } from '@cloud-hr/rules/attendance';
import { groupBy, sumBy } from '@cloud-hr/rules/lists';
import type { OvertimeDay } from '@cloud-hr/rules/overtime';
import type { GatheredAttendance } from '@cloud-hr/rules/payroll';
import { covers, type DateRange } from '@cloud-hr/rules/time';
import { clockedTimesOn, loadPlans, tallyAttendanceOf, type Tally } from '#modules/attendance';
import type { Calendars } from '#modules/calendar';
import { reducedPayLeave } from '#modules/leave';
import { approvedOvertime } from '#modules/overtime';
import type { Scope } from '#pipeline';

export interface Attender {
  id: string;
  window: DateRange;
  /** The window ends with their employment. */
  leaves: boolean;
  mustClock: boolean;
}

export interface Attended {
  attendance: GatheredAttendance;
  tally: Tally;
  /** The days whose overtime is paid although the person's own clocks show less. */
  overtimeCutShort: number;
}

interface Basis {
  /** Covers every window. */
  range: DateRange;
  calendars: Calendars;
  capsOvertime: boolean;
}

/** So many minutes of overtime may go unclocked before it is worth a warning. */
const SLACK = 30;

async function readOvertime(scope: Scope, ids: readonly string[], { range, calendars, capsOvertime }: Basis) {
  const approved = await approvedOvertime(scope, ids, range, calendars);
  const days = [...approved].flatMap(([employeeId, own]) => own.map(({ date }) => ({ employeeId, date })));
  const timesOn = days.length > 0 ? await clockedTimesOn(scope, days) : null;
  return (employeeId: string, window: DateRange) => {
    const overtime: OvertimeDay[] = [];
    let overtimeCutShort = 0;
    for (const { date, kind, minutes, spans } of approved.get(employeeId) ?? []) {
      if (!timesOn || !covers(window, date)) continue;
      const times = timesOn({ employeeId, date });
      const clocked = sumBy(spans, (span) => minutesClockedWithin(times, span));
      const paid = capsOvertime ? Math.min(minutes, clocked) : minutes;
      if (paid > 0) overtime.push({ date, kind, minutes: paid });
      if (times.firstIn && times.lastOut && paid - clocked > SLACK) overtimeCutShort++;
    }
    return { overtime, overtimeCutShort };
  };
}

async function readTallies(scope: Scope, people: readonly Attender[], { range, calendars }: Basis) {
  const ids = people.map(({ id }) => id);
  const clockers = new Set(people.filter(({ mustClock }) => mustClock).map(({ id }) => id));
  const plans = { ...(await loadPlans(scope, ids, range, calendars)), mustClockOf: (id: string) => clockers.has(id) };
  // A tally stops at the last day by itself, so all leavers share one.
  const tallied = people.map(({ id, window, leaves }) => ({
    id,
    from: window.from,
    to: leaves ? range.to : window.to,
  }));
  const tallies = new Map<string, Tally>();
  for (const alike of groupBy(tallied, ({ from, to }) => from + to).values()) {
    if (!alike[0] || alike[0].from > alike[0].to) continue;
    const found = await tallyAttendanceOf(
      scope,
      alike.map(({ id }) => id),
      alike[0],
      plans,
    );
    for (const [id, tally] of found) tallies.set(id, tally);
  }
  return tallies;
}

/** Each person's days, leave and overtime in their own window, by employee id. */
export async function readAttendance(scope: Scope, people: readonly Attender[], basis: Basis) {
  const gathered = new Map<string, Attended>();
  if (people.length === 0) return gathered;
  const ids = people.map(({ id }) => id);
  const tallies = await readTallies(scope, people, basis);
  const overtimeOf = await readOvertime(scope, ids, basis);
  const leave = await reducedPayLeave(scope, ids, basis.range);

  for (const { id, window } of people) {
    const tally = tallies.get(id);
    if (!tally) continue;
    // No record at all is more often a missing import than a missing person, so the admin is asked.
    const { absentDates = [], halfAbsentDates = [] } = tally.neverClocked ? {} : tally;
    const { overtime, overtimeCutShort } = overtimeOf(id, window);
    const attendance = {
      window,
      attended: tally.attendedDates,
      absentDates,
      halfAbsentDates,
      overtime,
      leave: leave.get(id) ?? [],
    };
    gathered.set(id, { attendance, tally, overtimeCutShort });
  }
  return gathered;
}
