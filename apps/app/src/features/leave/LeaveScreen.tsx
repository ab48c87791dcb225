import { Redirect } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { api, useCompany, useRead, useUrlYear } from '#data';
import { Card, Loaded, Screen, useUrlParam, YearStepper } from '#ui';
import { BalanceCard } from './BalanceCard';
import { LeaveDialog } from './LeaveDialog';
import { NoLeaveTypes } from './NoLeaveTypes';
import { text } from './text';

const TEAM_BALANCES = '/team-leave?tab=balances';

export function LeaveScreen() {
  const company = useCompany();
  const [employeeId = company.employeeId] = useUrlParam('employeeId');
  const isOwn = employeeId === company.employeeId;
  const [year, setYear] = useUrlYear();
  const balances = useRead(api.leave.balances, employeeId ? { employeeId, year } : null);
  const [person] = useRead(api.employees.search, employeeId && !isOwn ? { ids: [employeeId] } : null).data ?? [];
  const [isAsking, setAsking] = useState(false);
  if (!employeeId) return <Redirect href={TEAM_BALANCES} />;

  return (
    <Screen
      narrow
      title={text.balance}
      subtitle={person?.fullName}
      back={isOwn ? undefined : TEAM_BALANCES}
      action={
        (isOwn || company.can('requests.manage')) && {
          label: isOwn ? text.request : text.enter,
          icon: Plus,
          onPress: () => setAsking(true),
        }
      }
    >
      <YearStepper value={year} onChange={setYear} />
      <Loaded query={balances}>
        {(all) =>
          all.length === 0 ? (
            <Card padding={0}>
              <NoLeaveTypes />
            </Card>
          ) : (
            all.map((balance) => <BalanceCard key={balance.leaveTypeId} employeeId={employeeId} balance={balance} />)
          )
        }
      </Loaded>
      {isAsking && <LeaveDialog forSomeone={!isOwn} values={{ employeeId }} onClose={() => setAsking(false)} />}
    </Screen>
  );
}
