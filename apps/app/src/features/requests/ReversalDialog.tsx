import { api, useOperationForm } from '#data';
import { commonText, FormDialog, Text, TextField } from '#ui';
import { text } from './text';

export function ReversalDialog({ id, onClose }: { id: string; onClose(): void }) {
  const form = useOperationForm(api.requests.reverse, { values: { id }, done: text.cancelled, onDone: onClose });
  return (
    <FormDialog form={form} title={text.reverse} submitLabel={text.reverse} danger onClose={onClose}>
      <Text>{text.reverseEffect}</Text>
      <TextField form={form} name="reason" label={commonText.reason} kind="multiline" />
    </FormDialog>
  );
}
