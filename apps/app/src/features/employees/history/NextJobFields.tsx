import { employeeLabels as labels, workerTypeLabels, type Employee } from '@cloud-hr/contract/employees';
import type { NextEmployment } from '@cloud-hr/contract/movements';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { LocationField } from '#features/companies';
import { PersonField } from '#features/people';
import { Columns, DateField, MoneyField, optionsFrom, SelectField, TextField, type Form } from '#ui';
import { ContractWarnings } from '../form/ContractWarnings';
import { PositionChooser } from '../form/PositionChooser';
import { text } from './text';

type NextValues = z.input<typeof NextEmployment>;

export interface NextEmploymentProps {
  employee: Employee;
  onClose(): void;
}

export const carriedOver = ({ id, workerType, details }: Employee) => ({
  employeeId: id,
  toWorkerType: workerType,
  newSalary: details?.baseSalary,
});

export function NextJobFields<Values extends NextValues>(props: { form: Form<Values> }) {
  // A form's type cannot be narrowed to the fields that transfer and rehire share.
  const form = props.form as unknown as Form<NextValues>;
  const [workerType, startDate, endDate] = useWatch({
    control: form.control,
    name: ['toWorkerType', 'effectiveDate', 'contractEnd'],
  });
  return (
    <>
      <PositionChooser form={form} name="toPositionId" label={labels.position} />
      <Columns minWidth={180}>
        <PersonField form={form} name="toManagerId" label={labels.manager} blank={text.noManager} />
        <LocationField form={form} name="toLocationId" label={labels.location} blank={text.headOffice} />
      </Columns>
      <Columns minWidth={180}>
        <SelectField
          form={form}
          name="toWorkerType"
          label={labels.workerType}
          options={optionsFrom(workerTypeLabels)}
          onChanged={() => form.setValue('contractEnd', null)}
        />
        {workerType === 'contract' && <DateField form={form} name="contractEnd" label={labels.contractEnd} />}
      </Columns>
      <ContractWarnings startDate={startDate} endDate={endDate} />
      <Columns minWidth={180}>
        <MoneyField form={form} name="newSalary" label={labels.baseSalary} />
        <TextField form={form} name="number" label={labels.number} hint={text.numberHint} optional />
      </Columns>
    </>
  );
}
