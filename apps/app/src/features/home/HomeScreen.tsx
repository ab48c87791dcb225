import { joinWordings, type Texts } from '@cloud-hr/rules/text';
import { formatDay } from '@cloud-hr/rules/time';
import { useCompany, useSession } from '#data';
import { AnnouncementsCard } from '#features/announcements';
import { TodayCard } from '#features/attendance';
import { HolidaysNotice } from '#features/calendar';
import { MinimumWageNotice, SetupChecklist } from '#features/companies';
import { NotificationBell } from '#features/notifications';
import { OpenTasksCard } from '#features/tasks';
import { LeaveCard } from '#features/leave';
import { ApprovalsCard } from '#features/requests';
import { FiguresToConfirmCard } from '#features/law';
import { LatestPayslipCard, ThrDeadlinesCard } from '#features/payroll';
import { RemindersCard } from '#features/employees';
import { Columns, Screen, Stack } from '#ui';

const text = { greeting: (name: string) => ({ id: `Halo, ${name}`, en: `Hello, ${name}` }) } satisfies Texts;

/** Each card reads its own data, and draws nothing when it has nothing for this user. */
export function HomeScreen() {
  const { companyName, today } = useCompany();
  return (
    <Screen
      title={text.greeting(useSession().account?.name ?? '')}
      subtitle={joinWordings([formatDay(today), companyName])}
      aside={<NotificationBell />}
    >
      <Columns minWidth={380}>
        <Stack>
          <TodayCard />
          <></>
          <SetupChecklist />
          <MinimumWageNotice />
          <HolidaysNotice />
          <></>
          <ApprovalsCard />
          <></>
          <FiguresToConfirmCard />
          <></>
          <ThrDeadlinesCard />
          <></>
          <OpenTasksCard />
        </Stack>
        <Stack>
          <LeaveCard />
          <></>
          <LatestPayslipCard />
          <></>
          <AnnouncementsCard />
          <></>
          <RemindersCard />
        </Stack>
      </Columns>
    </Screen>
  );
}
