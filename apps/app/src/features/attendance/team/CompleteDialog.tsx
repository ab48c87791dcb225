import { correctionLabels, MAX_DAYS_COMPLETED, type PersonDay } from '@cloud-hr/contract/attendance';
import { api, useOperationForm } from '#data';
import { FormDialog, Text, TextField, useOverlays } from '#ui';
import { text } from './text';

const words = text.incomplete;

export function CompleteDialog({ listed, onClose }: { listed: PersonDay[]; onClose(): void }) {
  const days = listed.filter(({ scheduled }) => scheduled).slice(0, MAX_DAYS_COMPLETED);
  const { toast } = useOverlays();
  const form = useOperationForm(api.attendance.completeDays, {
    values: { days: days.map(({ employee, date }) => ({ employeeId: employee.id, date })) },
    onDone({ completed }) {
      toast({ message: words.completed(completed) });
      onClose();
    },
  });
  return (
    <FormDialog form={form} title={words.completeTitle} submitLabel={words.complete} onClose={onClose}>
      <Text>{words.effect(days.length)}</Text>
      <TextField form={form} name="reason" label={correctionLabels.reason} />
    </FormDialog>
  );
}
