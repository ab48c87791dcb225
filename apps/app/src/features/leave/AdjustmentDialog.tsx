import type { LeaveBalance } from '@cloud-hr/contract/leave';
import { joinWordings } from '@cloud-hr/rules/text';
import { api, useOperationForm } from '#data';
import { commonText, FormDialog, NumberField, Text, TextField } from '#ui';
import { text } from './text';

interface AdjustmentDialogProps {
  employeeId: string;
  balance: LeaveBalance;
  onClose(): void;
}

export function AdjustmentDialog({ employeeId, balance, onClose }: AdjustmentDialogProps) {
  const { leaveTypeId, year, name, remaining } = balance;
  const form = useOperationForm(api.leave.adjust, {
    values: { employeeId, leaveTypeId, year },
    done: commonText.saved,
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title={text.adjustBalance} onClose={onClose}>
      <Text color="muted">{joinWordings([name, String(year), text.daysLeft(remaining)])}</Text>
      <NumberField form={form} name="days" label={text.days} hint={text.daysHint} signed />
      <TextField form={form} name="reason" label={commonText.reason} hint={text.reasonHint} />
    </FormDialog>
  );
}
