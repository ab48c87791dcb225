import { documentKindLabels, documentLabels, type EmployeeDocument } from '@cloud-hr/contract/employees';
import { api, useOperationForm } from '#data';
import { FileField } from '#features/files';
import { commonText, DateField, FormDialog, optionsFrom, SelectField, TextField } from '#ui';
import { text } from './text';

interface DocumentDialogProps {
  employeeId: string;
  item?: EmployeeDocument;
  onClose(): void;
}

export function DocumentDialog({ employeeId, item, onClose }: DocumentDialogProps) {
  const form = useOperationForm(item ? api.employees.updateDocument : api.employees.addDocument, {
    values: item ?? { employeeId },
    done: commonText.saved,
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title={item ? text.edit : text.add} onClose={onClose}>
      {!item && <FileField form={form} name="fileId" label={text.file} />}
      <SelectField form={form} name="kind" label={documentLabels.kind} options={optionsFrom(documentKindLabels)} />
      <TextField form={form} name="title" label={documentLabels.title} optional />
      <DateField form={form} name="expiresOn" label={documentLabels.expiresOn} hint={text.expiryHint} optional />
    </FormDialog>
  );
}
