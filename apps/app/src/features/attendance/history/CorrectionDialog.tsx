import { correctionLabels } from '@cloud-hr/contract/attendance';
import type { LocalDate } from '@cloud-hr/rules/time';
import { api, useOperationForm } from '#data';
import { Columns, commonText, DateField, FormDialog, Text, TextField, TimeField } from '#ui';
import { text } from './text';

const words = text.correction;

interface CorrectionDialogProps {
  date: LocalDate;
  /** Given when HR corrects someone's day outright. Otherwise it is a request about one's own. */
  employeeId?: string;
  onClose(): void;
}

export function CorrectionDialog({ date, employeeId, onClose }: CorrectionDialogProps) {
  const form = useOperationForm(employeeId ? api.attendance.correctDay : api.attendance.requestCorrection, {
    values: { date, employeeId },
    done: employeeId ? commonText.saved : words.sent,
    onDone: onClose,
  });
  return (
    <FormDialog
      form={form}
      title={employeeId ? words.enter : words.ask}
      submitLabel={employeeId ? commonText.save : words.send}
      onClose={onClose}
    >
      <Text color="muted">{words.hint}</Text>
      <DateField form={form} name="date" label={commonText.date} hint={words.dateHint} />
      <Columns minWidth={120}>
        <TimeField form={form} name="clockIn" label={correctionLabels.clockIn} />
        <TimeField
          form={form}
          name="clockOut"
          label={correctionLabels.clockOut}
          onChanged={() => form.clearErrors('clockIn')}
        />
      </Columns>
      <TextField form={form} name="reason" label={correctionLabels.reason} kind="multiline" />
    </FormDialog>
  );
}
