import type { RequestDetail, RequestSubject, Submitted } from '@cloud-hr/contract/requests';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import { useState, type ComponentType } from 'react';
import { useCompany } from '#data';
import { CorrectionDialog } from '#features/attendance';
import { LeaveDialog } from '#features/leave';
import { OrderDialog, OvertimeDialog } from '#features/overtime';
import { ClaimDialog, TripDialog } from '#features/trips';
import type { Action } from '#ui';
import { pathOfRequest } from './looks';
import type { RequestDialogProps } from './RequestDialog';
import { text } from './text';

const forms: Partial<Record<RequestSubject | 'order', ComponentType<RequestDialogProps>>> = {
  leave: LeaveDialog,
  overtime: OvertimeDialog,
  trip: TripDialog,
  claim: ClaimDialog,
  attendanceCorrection: CorrectionDialog,
  order: OrderDialog,
};

/** An upload belongs to the request that it was sent with, so a copy starts without any. */
function withoutUploads({ receipts, ...values }: RequestDetail['payload']) {
  return {
    ...values,
    attachmentId: null,
    ...(Array.isArray(receipts) && { receipts: receipts.map((receipt: object) => ({ ...receipt, fileId: null })) }),
  };
}

/** Opens any request form over the screen that renders `dialog`. */
export function useRequestForms() {
  const { can, employeeId } = useCompany();
  const [opened, setOpened] = useState<Omit<RequestDialogProps, 'onClose'> & { form: keyof typeof forms }>();
  const Form = opened && forms[opened.form];

  /** A draft is continued. A request of one's own that came to nothing is copied, so that it is not typed again. */
  function reopening({ id, subject: form, status, payload, reason, employee, history }: RequestDetail): Action | false {
    if (status === 'draft')
      return {
        label: text.continueDraft,
        icon: Pencil,
        onPress: () => setOpened({ form, values: { ...payload, draftId: id } }),
      };
    const wasOwn = form in forms && employee?.id === employeeId && history[0]?.action === 'submitted';
    const onSent = (sent: Submitted) => router.replace(pathOfRequest(sent.id));
    return (
      wasOwn &&
      (status === 'rejected' || status === 'cancelled') && {
        label: text.askAgain,
        icon: Pencil,
        onPress: () => setOpened({ form, values: { reason, ...withoutUploads(payload) }, onSent }),
      }
    );
  }

  return {
    open: setOpened,
    reopening,
    order: can('attendance.review') && {
      label: text.orderOvertime,
      icon: Users,
      onPress: () => setOpened({ form: 'order' }),
    },
    dialog: Form && (
      <Form
        values={opened.values}
        forSomeone={opened.forSomeone}
        onSent={opened.onSent}
        onClose={() => setOpened(undefined)}
      />
    ),
  };
}
