import { crossesMidnight, type Shift } from '@cloud-hr/rules/calendar';

/** Mornings, afternoons and nights each have a colour, so that a pattern shows at a glance. */
export function shiftTone(shift: Shift): 'accent' | 'warning' | 'info' {
  if (shift.start >= '18:00' || shift.start < '04:00' || (crossesMidnight(shift) && shift.end > '02:00')) return 'info';
  return shift.start < '12:00' ? 'accent' : 'warning';
}
