import type { Assessment } from '@cloud-hr/contract/development';
import { addDays, addMonths } from '@cloud-hr/rules/time';
import { api, useOperationForm } from '#data';
import { commonText, DateField, FormDialog, TextField } from '#ui';
import { text } from './text';

export function ExtendDialog({ assessment: { id, dueDate }, onClose }: { assessment: Assessment; onClose(): void }) {
  const aMonthMore = addDays(addMonths(addDays(dueDate, 1), 1), -1);
  const form = useOperationForm(api.development.extendActing, {
    values: { id, to: aMonthMore },
    done: commonText.saved,
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title={text.extend} submitLabel={text.extend} onClose={onClose}>
      <DateField form={form} name="to" label={text.newLastDay} hint={text.extendEffect} />
      <TextField form={form} name="reason" label={commonText.reason} kind="multiline" />
    </FormDialog>
  );
}
