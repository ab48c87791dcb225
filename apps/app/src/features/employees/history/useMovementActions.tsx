import type { Employee } from '@cloud-hr/contract/employees';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import LogOut from 'lucide-react-native/icons/log-out';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useCompany, useSession } from '#data';
import { isLatestEmployment } from '../standing';
import { MovementDialog } from './MovementDialog';
import { RehireDialog } from './RehireDialog';
import { text } from './text';
import { TransferDialog } from './TransferDialog';

/** The other companies of the group in which the user is an HR Admin. */
function useSisters() {
  const here = useCompany();
  return (useSession().account?.memberships ?? []).filter(
    ({ companyId, groupId, roles }) =>
      groupId && groupId === here.groupId && companyId !== here.companyId && roles.includes('hrAdmin'),
  );
}

/** What an HR Admin can do to this employment now, and the dialog of whichever they chose. */
export function useMovementActions(employee: Employee) {
  const canManage = useCompany().can('employees.manage');
  const sisters = useSisters();
  const [open, setOpen] = useState<'promotion' | 'salaryChange' | 'termination' | 'sister' | 'rehire'>();
  const opening = (dialog: typeof open) => () => setOpen(dialog);
  const shared = { employee, onClose: opening(undefined) };

  const canMove = canManage && employee.status === 'active';
  const canEnd = canManage && !employee.endDate;

  function dialog() {
    if (open === 'sister') return <TransferDialog {...shared} sisters={sisters} />;
    if (open === 'rehire') return <RehireDialog {...shared} />;
    return open && <MovementDialog {...shared} start={{ type: open }} />;
  }

  return {
    main: canMove
      ? { label: text.recordMovement, icon: TrendingUp, onPress: opening('promotion') }
      : canManage && isLatestEmployment(employee) && { label: text.rehire, icon: UserPlus, onPress: opening('rehire') },
    further: [
      canEnd && sisters.length > 0 && { label: text.transfer, icon: ArrowLeftRight, onPress: opening('sister') },
      canEnd && { label: text.end, icon: LogOut, onPress: opening('termination') },
    ],
    changeSalary: canMove ? opening('salaryChange') : undefined,
    dialog: dialog(),
  };
}
