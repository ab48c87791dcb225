import { groupBy } from '../lists';
import type { Phrase } from '../text';
import { covers, type LocalDate } from '../time';
import { defaultSchedule, scheduleAsOf, type WorkSchedule } from './schedules';

export const assignmentScopes = ['company', 'unit', 'employee'] as const;
export type AssignmentScope = (typeof assignmentScopes)[number];

export const assignmentScopeLabels: Record<AssignmentScope, Phrase> = {
  company: { id: 'Seluruh perusahaan', en: 'Whole company' },
  unit: { id: 'Unit', en: 'Unit' },
  employee: { id: 'Karyawan', en: 'Employee' },
};

export type Assignee =
  { scope: 'company' } | { scope: 'unit'; orgUnitId: string } | { scope: 'employee'; employeeId: string };

export type ScheduleAssignment = Assignee & {
  from: LocalDate;
  /** After it, whatever applied before applies again. Null has no end. */
  to: LocalDate | null;
  schedule: WorkSchedule;
};

/** Where someone sits in the organization between two dates. */
export interface Placement {
  from: LocalDate;
  to: LocalDate | null;
  /** Their own unit first, then each unit above it. */
  orgUnitIds: readonly string[];
}

export interface PlacedEmployee {
  employeeId: string;
  placements: readonly Placement[];
}

export type ScheduleFinder = (employee: PlacedEmployee, date: LocalDate) => WorkSchedule;

/** A person's own assignment beats the nearest unit's, which beats the company's. Among equals the latest wins. */
export function scheduleFinder(assignments: readonly ScheduleAssignment[]): ScheduleFinder {
  const latestFirst = [...assignments].sort((a, b) => b.from.localeCompare(a.from));
  const ofCompany = latestFirst.filter((assignment) => assignment.scope === 'company');
  const ofUnits = latestFirst.filter((assignment) => assignment.scope === 'unit');
  const ofEmployees = latestFirst.filter((assignment) => assignment.scope === 'employee');
  const byUnit = groupBy(ofUnits, ({ orgUnitId }) => orgUnitId);
  const byEmployee = groupBy(ofEmployees, ({ employeeId }) => employeeId);

  return ({ employeeId, placements }, date) =>
    scheduleOn(byEmployee.get(employeeId), date) ??
    nearestUnitSchedule(byUnit, placements, date) ??
    scheduleOn(ofCompany, date) ??
    defaultSchedule;
}

function nearestUnitSchedule(
  byUnit: ReadonlyMap<string, readonly ScheduleAssignment[]>,
  placements: readonly Placement[],
  date: LocalDate,
): WorkSchedule | null {
  const placement = placements.find((candidate) => covers(candidate, date));
  for (const orgUnitId of placement?.orgUnitIds ?? []) {
    const schedule = scheduleOn(byUnit.get(orgUnitId), date);
    if (schedule) return schedule;
  }
  return null;
}

function scheduleOn(latestFirst: readonly ScheduleAssignment[] | undefined, date: LocalDate): WorkSchedule | null {
  const assignment = latestFirst?.find((candidate) => covers(candidate, date));
  return assignment ? scheduleAsOf(assignment.schedule, date) : null;
}
