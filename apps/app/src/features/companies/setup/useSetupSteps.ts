import type { CompanyProfile } from '@cloud-hr/contract/companies';
import type { Phrase } from '@cloud-hr/rules/text';
import Banknote from 'lucide-react-native/icons/banknote';
import Building2 from 'lucide-react-native/icons/building-2';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Network from 'lucide-react-native/icons/network';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Users from 'lucide-react-native/icons/users';
import { api, useCompany, useRead } from '#data';
import type { Glyph } from '#ui';
import { text } from './text';

export interface SetupStep {
  title: Phrase;
  detail: Phrase;
  icon: Glyph;
  href: string;
  isDone: boolean;
  isOptional?: boolean;
}

/** The steps that the user's roles can take, read from the records themselves. Undefined until all are known. */
export function useSetupSteps({ address, npwp, signerName, attendanceFrom }: CompanyProfile): SetupStep[] | undefined {
  const runsPayroll = useCompany().can('payroll.manage');
  const units = useRead(api.organization.listUnits, {}).data;
  const positions = useRead(api.organization.listPositions, {}).data;
  const employees = useRead(api.employees.list, { limit: 1 }).data;
  const assignments = useRead(api.calendar.listAssignments, { limit: 1 }).data;
  const leaveTypes = useRead(api.leave.listTypes, {}).data;
  const components = useRead(api.compensation.listComponents, {}).data;
  if (!units || !positions || !employees || !assignments || !leaveTypes || !components) return undefined;

  const { steps } = text;
  const organizationHref = units.length > 0 ? '/organization?tab=positions' : '/organization';
  const forHr: SetupStep[] = [
    {
      ...steps.profile,
      icon: Building2,
      href: '/settings/company?edit=profile',
      isDone: Boolean(address && npwp && signerName),
    },
    { ...steps.organization, icon: Network, href: organizationHref, isDone: positions.length > 0 },
    { ...steps.employees, icon: Users, href: '/employees', isDone: employees.total > 0 },
    { ...steps.schedule, icon: CalendarClock, href: '/schedules', isDone: assignments.total > 0, isOptional: true },
    { ...steps.leave, icon: TreePalm, href: '/settings/leave-types', isDone: leaveTypes.length > 0, isOptional: true },
    {
      ...steps.attendance,
      icon: MapPin,
      href: '/settings/attendance',
      isDone: attendanceFrom !== null,
      isOptional: true,
    },
  ];
  const forPayroll: SetupStep[] = [
    {
      ...steps.components,
      icon: SlidersHorizontal,
      href: '/payroll-setup',
      isDone: components.length > 0,
      isOptional: true,
    },
    // The checklist goes once a run is locked.
    { ...steps.payroll, icon: Banknote, href: '/payroll', isDone: false },
  ];
  return runsPayroll ? [...forHr, ...forPayroll] : forHr;
}
