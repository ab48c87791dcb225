import { joinWordings } from '@cloud-hr/rules/text';
import { api, useCompany, useOperationForm, useRead } from '#data';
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
  const crew = api.overtime.previewOrder.input.safeParse(form.watch()).data ?? null;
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
