import { loanLabels as labels, loanStatusLabels, type Loan } from '@cloud-hr/contract/loans';
import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { api, useCompany, usePagedList } from '#data';
import { personColumns } from '#features/people';
import { commonText, DataList, Screen, Tabs, useTabs, type Column } from '#ui';
import { NewLoanDialog } from './NewLoanDialog';
import { statusTones } from './statusTones';
import { text } from './text';

const columns: Column<Loan>[] = [
  ...personColumns((loan: Loan) => loan.employee, 'fullName'),
  { title: labels.purpose, value: ({ purpose }) => purpose, width: 1.6 },
  {
    title: commonText.status,
    value: ({ status }) => loanStatusLabels[status],
    tone: ({ status }) => statusTones[status],
    onPhone: 'aside',
    width: 1.3,
  },
  { title: labels.principal, value: ({ principal }) => principal, kind: 'money', onPhone: 'hidden' },
  { title: labels.installment, value: ({ installment }) => installment, kind: 'money', onPhone: 'hidden' },
];

const owed: Column<Loan> = {
  title: labels.remaining,
  value: ({ remaining }) => remaining,
  kind: 'money',
  sort: 'remaining',
};

const granted: Column<Loan> = {
  title: labels.grantedOn,
  value: ({ grantedOn }) => grantedOn,
  kind: 'date',
  sort: 'grantedOn',
  onPhone: 'hidden',
};

export function LoansScreen() {
  const canManage = useCompany().can('payroll.manage');
  const tabs = useTabs(text.tabs);
  const open = tabs.current === 'open';
  const loans = usePagedList(api.loans.list, { open });
  const [isAdding, setAdding] = useState(false);
  const add = () => setAdding(true);
  const importing = canManage && { label: commonText.importFromExcel, icon: FileUp, href: '/imports/loans' };
  return (
    <Screen
      fill
      title={text.loans}
      action={canManage && { label: text.add, icon: Plus, onPress: add }}
      more={[importing]}
    >
      <Tabs {...tabs} />
      <DataList<Loan>
        searchable
        title={text.loans}
        source={loans}
        columns={[...columns, open && { ...owed, total: loans.firstPage?.remaining }, granted]}
        onOpen={({ id }) => router.push(`/loans/${id}`)}
        empty={{
          icon: HandCoins,
          title: text.none[tabs.current],
          ...(open && {
            hint: text.noneHint,
            action: canManage && { label: text.createFirst, onPress: add },
            otherAction: importing,
          }),
        }}
      />
      {isAdding && <NewLoanDialog onClose={() => setAdding(false)} />}
    </Screen>
  );
}
