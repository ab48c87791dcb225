import { api, useCompany, useRead, useValidInput } from '#data';
import { RequestDialog, useRequestForm, type RequestDialogProps } from '#features/requests';
import { Assessment } from './Assessment';
import { HoursFields } from './HoursFields';

export function OvertimeDialog(dialog: RequestDialogProps) {
  const form = useRequestForm(api.overtime.request, dialog, { date: useCompany().today });
  const hours = useValidInput(api.overtime.preview, form.watch());
  const assessment = useRead(api.overtime.preview, hours, { live: true }).data;
  return (
    <RequestDialog form={form} subject="overtime">
      <HoursFields form={form} />
      {assessment && <Assessment {...assessment} />}
    </RequestDialog>
  );
}
