import { loanLabels as labels, loanStatusLabels, type Loan } from '@cloud-hr/contract/loans';
import { router } from 'expo-router';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { api, useCompany, usePagedList } from '#data';
import { personColumns } from '#features/people';
import { commonText, DataList, Screen, Tabs, useTabs } from '#ui';
import { NewLoanDialog } from './LoanDialogs';
import { statusTones } from './statusTones';
import { text } from './text';

export function LoansScreen() {
  const canManage = useCompany().can('payroll.manage');
  const tabs = useTabs(text.tabs);
  const open = tabs.current === 'open';
  const loans = usePagedList(api.loans.list, { open });
  const [isAdding, setAdding] = useState(false);
  const add = () => setAdding(true);
  return (
    <Screen fill title={text.loans} action={canManage && { label: text.add, icon: Plus, onPress: add }}>
      <Tabs {...tabs} />
      <DataList<Loan>
        searchable
        title={text.loans}
        source={loans}
        columns={[
          ...personColumns((loan: Loan) => loan.employee, 'fullName'),
          { title: labels.purpose, value: ({ purpose }) => purpose, width: 1.6 },
          {
            title: labels.grantedOn,
            value: ({ grantedOn }) => grantedOn,
            kind: 'date',
            sort: 'grantedOn',
            width: 1.2,
            onPhone: 'hidden',
          },
          {
            title: commonText.status,
            value: ({ status }) => loanStatusLabels[status],
            tone: ({ status }) => statusTones[status],
            onPhone: 'aside',
          },
          {
            title: labels.principal,
            value: ({ principal }) => principal,
            kind: 'money',
            width: 1.3,
            onPhone: 'hidden',
          },
          {
            title: labels.installment,
            value: ({ installment }) => installment,
            kind: 'money',
            width: 1.3,
            onPhone: 'hidden',
          },
          open && {
            title: labels.remaining,
            value: ({ remaining }) => remaining,
            kind: 'money',
            sort: 'remaining',
            width: 1.3,
            total: loans.firstPage?.remaining,
          },
        ]}
        onOpen={({ id }) => router.push(`/loans/${id}`)}
        empty={{
          icon: HandCoins,
          title: text.none,
          hint: text.noneHint,
          action: open && canManage && { label: text.createFirst, onPress: add },
        }}
      />
      {isAdding && <NewLoanDialog onClose={() => setAdding(false)} />}
    </Screen>
  );
}
