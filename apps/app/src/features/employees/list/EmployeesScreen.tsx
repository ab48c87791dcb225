import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { api, useCompany, usePagedList } from '#data';
import { useEmployeeExport } from '#features/imports';
import { commonText, DataList, Screen } from '#ui';
import { NewEmployeeDialog } from '../form/NewEmployeeDialog';
import { employeeColumns } from './columns';
import { EmployeeFilters } from './EmployeeFilters';
import { InviteDialog } from './InviteDialog';
import { text } from './text';
import { useFilters } from './useFilters';

export function EmployeesScreen() {
  const { can, today } = useCompany();
  const canManage = can('employees.manage');
  const { filters, isFiltered } = useFilters();
  const { asOf, status } = filters;
  const employees = usePagedList(api.employees.list, { ...filters, status: status === 'all' ? undefined : status });
  const [open, setOpen] = useState<'add' | 'invite'>();
  const close = () => setOpen(undefined);
  const importing = canManage && { label: commonText.importFromExcel, icon: FileUp, href: '/imports/employees' };
  const exporting = useEmployeeExport();

  return (
    <Screen
      fill
      title={text.employees}
      subtitle={asOf && text.asOfDay(asOf)}
      action={canManage && { label: text.add, icon: Plus, onPress: () => setOpen('add') }}
      more={[
        canManage && { label: text.invite, icon: Send, onPress: () => setOpen('invite') },
        { label: text.reminders, icon: Hourglass, href: '/employees/reminders' },
        importing,
        can('pay.read') && exporting,
      ]}
    >
      <DataList
        searchable
        title={text.employees}
        source={employees}
        columns={employeeColumns(asOf ?? today, { seesPay: can('pay.read'), isAsOf: Boolean(asOf) })}
        filters={<EmployeeFilters />}
        isFiltered={isFiltered}
        onOpen={({ id }) => router.push(`/employees/${id}`)}
        empty={{
          icon: Users,
          title: text.none,
          hint: canManage ? text.noneHint : undefined,
          action: canManage && { label: text.createFirst, onPress: () => setOpen('add') },
          otherAction: importing,
        }}
      />
      {open === 'add' && <NewEmployeeDialog onClose={close} />}
      {open === 'invite' && <InviteDialog onClose={close} />}
    </Screen>
  );
}
