import { useCompany } from '#data';
import { DestinationCards } from './DestinationCards';
import { closing, employees, overview, payroll, teamAttendance } from './navigation';
import { text } from './text';

const shortcuts = [{ title: text.shortcuts, destinations: [overview, employees, teamAttendance, payroll, closing] }];

/** An admin's daily pages. One who is no employee has little else on Home on a quiet day. */
export function ShortcutsCard() {
  return useCompany().can('reports.read') ? <DestinationCards groups={shortcuts} /> : null;
}
