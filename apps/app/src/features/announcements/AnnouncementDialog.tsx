import { announcementLabels as labels, type Announcement } from '@cloud-hr/contract/announcements';
import { api, useCompany, useOperationForm } from '#data';
import { FileField } from '#features/files';
import { CheckboxField, Columns, commonText, DateField, FormDialog, TextField } from '#ui';
import { text } from './text';

export function AnnouncementDialog({ announcement, onClose }: { announcement?: Announcement; onClose(): void }) {
  const { today } = useCompany();
  const form = useOperationForm(announcement ? api.announcements.update : api.announcements.create, {
    values: announcement ?? { from: today },
    done: commonText.saved,
    onDone: onClose,
  });
  const wasSent = announcement?.notified;
  return (
    <FormDialog form={form} title={announcement ? text.edit : text.add} onClose={onClose}>
      <TextField form={form} name="title" label={labels.title} />
      <TextField form={form} name="body" kind="multiline" label={labels.body} />
      <Columns minWidth={160}>
        <DateField form={form} name="from" label={labels.from} />
        <DateField form={form} name="to" label={labels.to} optional />
      </Columns>
      <FileField form={form} name="fileId" label={labels.fileName} optional />
      <CheckboxField form={form} name="pinned" label={labels.pinned} />
      <CheckboxField
        form={form}
        name="notifies"
        label={labels.notifies}
        hint={wasSent ? text.notified : text.notifiesHint}
        disabled={wasSent}
      />
    </FormDialog>
  );
}
