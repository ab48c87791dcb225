import { groupBy } from '@cloud-hr/rules/lists';
import { overtimeMinutes } from '@cloud-hr/rules/overtime';
import { joinWordings } from '@cloud-hr/rules/text';
import { formatDuration } from '@cloud-hr/rules/time';
import { api, useCompany, useOperationForm, useRead, useValidInput } from '#data';
import { PeopleField } from '#features/people';
import { FormDialog, Notice, Text, useSay } from '#ui';
import { HoursFields } from './HoursFields';
import { text } from './text';

export function OrderDialog({ onClose }: { onClose(): void }) {
  const say = useSay();
  const form = useOperationForm(api.overtime.order, {
    values: { date: useCompany().today },
    done: text.ordered,
    onDone: onClose,
  });
  const crew = useValidInput(api.overtime.previewOrder, form.watch());
  const warned = useRead(api.overtime.previewOrder, crew, { live: true }).data ?? [];
  // A crew usually shares one warning, which is then said once.
  const byWarning = groupBy(warned, ({ warnings }) => say(joinWordings(warnings, ' ')));
  return (
    <FormDialog form={form} title={text.order} submitLabel={text.sendOrder} onClose={onClose}>
      <PeopleField form={form} name="employeeIds" label={text.crew} hint={text.crewHint} managed />
      <HoursFields form={form} />
      {crew && <Text strong>{text.countsAs(formatDuration(overtimeMinutes(crew)))}</Text>}
      {[...byWarning].map(([warning, people]) => (
        <Notice key={warning} tone="warning" title={warning}>
          {people.map(({ employeeName }) => employeeName).join(', ')}
        </Notice>
      ))}
    </FormDialog>
  );
}
