import { employeeLabels, type ContractTerm } from '@cloud-hr/contract/employees';
import type { Wording } from '@cloud-hr/rules/text';
import type { LocalDate } from '@cloud-hr/rules/time';
import { useWatch } from 'react-hook-form';
import { api, useOperationForm } from '#data';
import { commonText, DateField, FormDialog, TextField } from '#ui';
import { ContractWarnings } from '../form/ContractWarnings';
import { text } from './text';

interface TermDialogProps {
  title: Wording;
  employeeId: string;
  term?: ContractTerm;
  nextStart: LocalDate;
  onClose(): void;
}

export function TermDialog({ title, employeeId, term, nextStart, onClose }: TermDialogProps) {
  const form = useOperationForm(term ? api.employees.updateContract : api.employees.addContract, {
    values: term ?? { employeeId, startDate: nextStart },
    done: commonText.saved,
    onDone: onClose,
  });
  const [startDate, endDate] = useWatch({ control: form.control, name: ['startDate', 'endDate'] });
  return (
    <FormDialog form={form} title={title} onClose={onClose}>
      <DateField form={form} name="startDate" label={employeeLabels.contractStart} />
      <DateField form={form} name="endDate" label={employeeLabels.contractEnd} hint={text.compensationHint} />
      <ContractWarnings employeeId={employeeId} startDate={startDate} endDate={endDate} />
      <TextField form={form} name="reference" label={employeeLabels.contractReference} optional />
    </FormDialog>
  );
}
