import { joinWordings } from '@cloud-hr/rules/text';
import { formatDay } from '@cloud-hr/rules/time';
import { useCompany, useSession } from '#data';
import { AnnouncementsCard } from '#features/announcements';
import { TodayCard } from '#features/attendance';
import { HolidaysNotice } from '#features/calendar';
import { MinimumWageNotice, SetupChecklist } from '#features/companies';
import { RemindersCard } from '#features/employees';
import { FiguresToConfirmCard } from '#features/law';
import { LeaveCard } from '#features/leave';
import { NotificationBell } from '#features/notifications';
import { LatestPayslipCard, PayrollAgenda } from '#features/payroll';
import { CurrentHeadlines } from '#features/reports';
import { ApprovalsCard } from '#features/requests';
import { ShortcutsCard, useHasSidebar } from '#features/shell';
import { OpenTasksCard } from '#features/tasks';
import { TaxSlipList } from '#features/tax';
import { Columns, Notice, Screen, Stack, useIsWide } from '#ui';
import { text } from './text';

/** Drawing one of these fetches its whole feature, which an employee is spared. */
function AdminCards() {
  const { can } = useCompany();
  return (
    <>
      {can('company.manage') && <SetupChecklist />}
      {can('payroll.manage') && <PayrollAgenda />}
      {can('pay.manage') && <MinimumWageNotice />}
      {can('calendar.manage') && <HolidaysNotice />}
      {can('payroll.manage') && <FiguresToConfirmCard />}
    </>
  );
}

/** What there is to do, then what there is to know. Each card draws nothing when it has nothing for this user. */
function MemberCards() {
  return (
    <Columns minWidth={380}>
      <Stack>
        <TodayCard />
        <AdminCards />
        <ApprovalsCard />
        <OpenTasksCard />
      </Stack>
      <Stack>
        <LeaveCard />
        <LatestPayslipCard />
        <AnnouncementsCard />
        <RemindersCard />
        <ShortcutsCard />
      </Stack>
    </Columns>
  );
}

function LeaverCards() {
  return (
    <>
      <Notice>{text.hasLeft(useCompany().companyName)}</Notice>
      <LatestPayslipCard />
      <TaxSlipList titled />
    </>
  );
}

export function HomeScreen() {
  const { companyName, today, roles, can } = useCompany();
  const [isWide, hasSidebar] = [useIsWide(), useHasSidebar()];
  const hasLeft = roles.includes('leaver');
  return (
    <Screen
      title={text.greeting(useSession().account?.name ?? '')}
      subtitle={joinWordings([formatDay(today), companyName])}
      aside={!hasSidebar && <NotificationBell />}
      narrow={hasLeft}
    >
      {isWide && can('reports.read') && <CurrentHeadlines />}
      {hasLeft ? <LeaverCards /> : <MemberCards />}
    </Screen>
  );
}
