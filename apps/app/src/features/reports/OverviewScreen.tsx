import { type InputOf, type OutputOf, permissionsOf } from '@cloud-hr/contract/core';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { api, useCompany, useRead, useSession, useUrlPeriod } from '#data';
import { Columns, EmptyCard, Loaded, MonthStepper, Screen, Tabs, useIsWide, useTabs } from '#ui';
import { AttendanceChart } from './AttendanceChart';
import { FigureTables } from './FigureTables';
import { Headlines } from './Headlines';
import { CostChart, PeopleCharts } from './MonthCharts';
import { text } from './text';
import { UnitChart } from './UnitChart';

function useSisterIds(): string[] {
  const { companyId, groupId } = useCompany();
  const memberships = useSession().account?.memberships ?? [];
  return memberships
    .filter((other) => groupId && other.groupId === groupId && other.companyId !== companyId)
    .filter(({ roles }) => permissionsOf(roles).includes('reports.read'))
    .map((sister) => sister.companyId);
}

type Overview = typeof api.reports.overview;

function Figures({
  months,
  units,
  input,
  isGroup,
}: OutputOf<Overview> & { input: InputOf<Overview>; isGroup: boolean }) {
  if (!months.some(({ headcount, leavers }) => headcount + leavers > 0)) {
    const action = { label: text.openEmployees, href: '/employees' };
    return <EmptyCard icon={ChartColumn} title={text.nobody} hint={text.nobodyHint} action={action} />;
  }
  const showsCost = months.every(({ payrollCost }) => payrollCost !== null);
  return (
    <>
      <Headlines months={months} />
      <Columns minWidth={480}>
        {showsCost && <CostChart months={months} />}
        {units.length > 0 && <UnitChart units={units} isGroup={isGroup} />}
      </Columns>
      <AttendanceChart input={input} />
      <PeopleCharts months={months} />
      <FigureTables months={months} units={units} showsCost={showsCost} isGroup={isGroup} />
    </>
  );
}

export function OverviewScreen() {
  const isWide = useIsWide();
  const [period, setPeriod] = useUrlPeriod();
  const sisterIds = useSisterIds();
  const reach = useTabs({ company: text.reach.company, group: sisterIds.length > 0 && text.reach.group });
  const isGroup = reach.current === 'group';
  const input = { period, withCompanyIds: isGroup ? sisterIds : [] };
  const stepper = <MonthStepper value={period} onChange={setPeriod} />;
  return (
    <Screen title={text.overview} aside={isWide && stepper}>
      {sisterIds.length > 0 && <Tabs {...reach} />}
      {!isWide && stepper}
      <Loaded query={useRead(api.reports.overview, input)}>
        {(figures) => <Figures {...figures} input={input} isGroup={isGroup} />}
      </Loaded>
    </Screen>
  );
}
