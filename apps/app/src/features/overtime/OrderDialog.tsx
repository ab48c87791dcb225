import { joinWordings } from '@cloud-hr/rules/text';
import { api, useCompany, useOperationForm, useRead, useValidInput } from '#data';
import { PeopleField } from '#features/people';
import { FormDialog, Notice } from '#ui';
import { HoursFields } from './HoursFields';
import { text } from './text';

export function OrderDialog({ onClose }: { onClose(): void }) {
  const form = useOperationForm(api.overtime.order, {
    values: { date: useCompany().today },
    done: text.ordered,
    onDone: onClose,
  });
  const crew = useValidInput(api.overtime.previewOrder, form.watch());
  const warned = useRead(api.overtime.previewOrder, crew, { live: true }).data ?? [];
  return (
    <FormDialog form={form} title={text.order} submitLabel={text.sendOrder} onClose={onClose}>
      <PeopleField form={form} name="employeeIds" label={text.crew} hint={text.crewHint} managed />
      <HoursFields form={form} />
      {warned.map(({ employeeName, warnings }, n) => (
        <Notice key={n} tone="warning" title={employeeName}>
          {joinWordings(warnings, ' ')}
        </Notice>
      ))}
    </FormDialog>
  );
}
