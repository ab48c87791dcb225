import { permissionsOf } from '@cloud-hr/contract/core';
import type { MonthFigures } from '@cloud-hr/contract/reports';
import { formatDecimal, formatRupiah, groupDigits } from '@cloud-hr/rules/money';
import { periodOf } from '@cloud-hr/rules/time';
import { api, useCompany, useRead, useSession } from '#data';
import { Columns, Loaded, MonthStepper, NO_VALUE, Row, Screen, Stat, Tabs, useTabs, useUrlParam } from '#ui';
import { AttendanceChart } from './AttendanceChart';
import { FigureTables } from './FigureTables';
import { CostChart, PeopleCharts } from './MonthCharts';
import { text } from './text';
import { UnitChart } from './UnitChart';

function Headlines({ headcount, joiners, leavers, overtimeMinutes, leaveDays, payrollCost }: MonthFigures) {
  return (
    <Columns minWidth={150}>
      <Stat label={text.headcount} value={groupDigits(headcount)} detail={text.turnoverOf(joiners, leavers)} />
      {payrollCost !== null && (
        <Stat
          label={text.cost}
          value={payrollCost ? formatRupiah(payrollCost) : NO_VALUE}
          detail={payrollCost ? undefined : text.notLocked}
        />
      )}
      <Stat label={text.overtime} value={formatDecimal(overtimeMinutes / 60, 1)} detail={text.approved} />
      <Stat label={text.leave} value={formatDecimal(leaveDays)} detail={text.approved} />
    </Columns>
  );
}

function useSisterIds(): string[] {
  const { companyId, groupId } = useCompany();
  const memberships = useSession().account?.memberships ?? [];
  return memberships
    .filter((other) => groupId && other.groupId === groupId && other.companyId !== companyId)
    .filter(({ roles }) => permissionsOf(roles).includes('reports.read'))
    .map((sister) => sister.companyId);
}

export function OverviewScreen() {
  const { today } = useCompany();
  const [period = periodOf(today), setPeriod] = useUrlParam('period');
  const sisterIds = useSisterIds();
  const reach = useTabs({ company: text.reach.company, group: sisterIds.length > 0 && text.reach.group });
  const isGroup = reach.current === 'group';
  const input = { period, withCompanyIds: isGroup ? sisterIds : [] };
  const overview = useRead(api.reports.overview, input);

  return (
    <Screen title={text.overview}>
      {sisterIds.length > 0 && <Tabs {...reach} />}
      <Row>
        <MonthStepper value={period} onChange={setPeriod} />
      </Row>
      <Loaded query={overview}>
        {({ months, units }) => {
          const latest = months.at(-1);
          const showsCost = latest?.payrollCost !== null;
          return (
            <>
              {latest && <Headlines {...latest} />}
              <Columns minWidth={480}>
                {showsCost && <CostChart months={months} />}
                {units.length > 0 && <UnitChart units={units} isGroup={isGroup} />}
              </Columns>
              <AttendanceChart input={input} />
              <PeopleCharts months={months} />
              <FigureTables months={months} units={units} showsCost={showsCost} isGroup={isGroup} />
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
