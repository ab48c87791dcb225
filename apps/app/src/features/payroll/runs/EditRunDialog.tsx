import { runLabels, type PayrollRun } from '@cloud-hr/contract/payroll';
import { api, useOperationForm } from '#data';
import { commonText, DateField, FormDialog, TextField } from '#ui';
import { text } from './text';

export function EditRunDialog({ run, onClose }: { run: PayrollRun; onClose(): void }) {
  const form = useOperationForm(api.payroll.updateRun, { values: run, done: commonText.saved, onDone: onClose });
  return (
    <FormDialog form={form} title={text.editRun} onClose={onClose}>
      <DateField form={form} name="payDate" label={runLabels.payDate} />
      <TextField form={form} name="note" label={runLabels.note} optional />
    </FormDialog>
  );
}
