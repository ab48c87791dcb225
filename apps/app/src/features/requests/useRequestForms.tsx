import type { RequestSubject } from '@cloud-hr/contract/requests';
import { keysOf } from '@cloud-hr/rules/lists';
import Users from 'lucide-react-native/icons/users';
import { useState, type ComponentType } from 'react';
import { useCompany } from '#data';
import { LeaveDialog } from '#features/leave';
import { OrderDialog, OvertimeDialog } from '#features/overtime';
import { ClaimDialog, TripDialog } from '#features/trips';
import type { RequestDialogProps } from './RequestDialog';
import { text } from './text';

const forms: Partial<Record<RequestSubject | 'order', ComponentType<RequestDialogProps>>> = {
  leave: LeaveDialog,
  overtime: OvertimeDialog,
  trip: TripDialog,
  claim: ClaimDialog,
  order: OrderDialog,
};

export const formSubjects = keysOf(text.ask);

/** Opens any request form over the screen that renders `dialog`. */
export function useRequestForms() {
  const [opened, setOpened] = useState<Omit<RequestDialogProps, 'onClose'> & { form: keyof typeof forms }>();
  const Form = opened && forms[opened.form];
  return {
    open: setOpened,
    order: useCompany().can('attendance.review') && {
      label: text.orderOvertime,
      icon: Users,
      onPress: () => setOpened({ form: 'order' }),
    },
    dialog: Form && <Form values={opened.values} forSomeone={opened.forSomeone} onClose={() => setOpened(undefined)} />,
  };
}
