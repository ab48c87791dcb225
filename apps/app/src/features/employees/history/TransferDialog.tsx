import type { Membership } from '@cloud-hr/contract/auth';
import { useWatch } from 'react-hook-form';
import { api, CompanyDataProvider, useCompany, useOperationForm } from '#data';
import { PersonField } from '#features/people';
import { commonText, DateField, FormDialog, Notice, SelectField, TextField } from '#ui';
import { firstOfNextMonth } from './MovementDialog';
import { carriedOver, NextJobFields, type NextEmploymentProps } from './NextJobFields';
import { text } from './text';
import { useRecording } from './useRecording';
import { useReportsField } from './useReportsField';

export function TransferDialog({ employee, sisters, onClose }: NextEmploymentProps & { sisters: Membership[] }) {
  const { today } = useCompany();
  const { submitLabel, onDone } = useRecording(employee.id, onClose);
  const form = useOperationForm(api.movements.transfer, {
    values: { ...carriedOver(employee), toCompanyId: sisters[0]?.companyId, effectiveDate: firstOfNextMonth(today) },
    onDone,
  });
  const [toCompanyId, effectiveDate] = useWatch({ control: form.control, name: ['toCompanyId', 'effectiveDate'] });
  const reportsField = useReportsField(employee.id);
  const sister = sisters.find(({ companyId }) => companyId === toCompanyId);

  function forgetChoices() {
    for (const name of ['toPositionId', 'toManagerId', 'toLocationId'] as const) form.resetField(name);
  }

  return (
    <FormDialog form={form} title={text.transfer} submitLabel={submitLabel} onClose={onClose}>
      <SelectField
        form={form}
        name="toCompanyId"
        label={text.company}
        options={sisters.map(({ companyId, companyName }) => ({ value: companyId, label: companyName }))}
        onChanged={forgetChoices}
      />
      <DateField form={form} name="effectiveDate" label={text.firstDay} hint={text.transferEffect} />
      {effectiveDate <= today && <Notice tone="warning">{text.backdated}</Notice>}
      {sister && (
        <CompanyDataProvider membership={sister}>
          <NextJobFields form={form} />
        </CompanyDataProvider>
      )}
      {reportsField && <PersonField form={form} {...reportsField} />}
      <TextField form={form} name="note" label={commonText.note} hint={text.noteHint} optional />
    </FormDialog>
  );
}
