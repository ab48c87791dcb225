import { groupBy } from '../lists';
import { DAWN, FOREVER, overlapOf, type DateRange } from '../time';

export interface ReportingLine extends DateRange {
  employeeId: string;
  managerId: string | null;
}

/** Tells whether someone is, on any one day, their own manager's manager, at any remove. */
export function loopFinder(lines: readonly ReportingLine[]): (employeeId: string) => boolean {
  const linesOf = groupBy(lines, ({ employeeId }) => employeeId);
  return (employeeId) => {
    const reached = new Map([['', { id: employeeId, from: DAWN, to: FOREVER }]]);
    // A map visits what is added to it while it is being read.
    for (const step of reached.values()) {
      for (const line of linesOf.get(step.id) ?? []) {
        const days = overlapOf(step, line);
        if (!days || !line.managerId) continue;
        if (line.managerId === employeeId) return true;
        reached.set(`${line.managerId} ${days.from} ${days.to}`, { id: line.managerId, ...days });
      }
    }
    return false;
  };
}
