import type { Membership } from '@cloud-hr/contract/auth';
import {
  employeeLabels as labels,
  payBasisLabels,
  workerTypeLabels,
  type Employee,
} from '@cloud-hr/contract/employees';
import type { NextEmployment } from '@cloud-hr/contract/movements';
import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { api, CompanyDataProvider, useCompany, useOperationForm } from '#data';
import { LocationField } from '#features/companies';
import { PersonField, PositionField } from '#features/people';
import {
  CheckboxField,
  ChoiceField,
  Columns,
  commonText,
  DateField,
  type Form,
  FormDialog,
  MoneyField,
  Notice,
  optionsFrom,
  SelectField,
  Text,
  TextField,
} from '#ui';
import { ContractWarnings } from '../form/ContractWarnings';
import { firstOfNextMonth } from './MovementDialog';
import { text } from './text';
import { useRecording } from './useRecording';
import { useReportsField } from './useReportsField';

type NextValues = z.input<typeof NextEmployment>;

interface NextEmploymentProps {
  employee: Employee;
  onClose(): void;
}

const carriedOver = ({ id, workerType, details }: Employee) => ({
  employeeId: id,
  toWorkerType: workerType,
  newSalary: details?.baseSalary,
});

function NextJobFields<Values extends NextValues>(props: { form: Form<Values> }) {
  // A form's type cannot be narrowed to the fields that transfer and rehire share.
  const form = props.form as unknown as Form<NextValues>;
  const [workerType, startDate, endDate] = useWatch({
    control: form.control,
    name: ['toWorkerType', 'effectiveDate', 'contractEnd'],
  });
  return (
    <>
      <PositionField form={form} name="toPositionId" label={labels.position} />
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

export function RehireDialog({ employee, onClose }: NextEmploymentProps) {
  const form = useOperationForm(api.movements.rehire, {
    values: { ...carriedOver(employee), payBasis: employee.details?.payBasis, effectiveDate: useCompany().today },
    done: commonText.saved,
    onDone({ id }) {
      onClose();
      router.replace(`/employees/${id}?tab=job`);
    },
  });
  return (
    <FormDialog form={form} title={text.rehire} onClose={onClose}>
      <Text color="muted">{text.rehireEffect}</Text>
      <DateField form={form} name="effectiveDate" label={text.firstDay} />
      <NextJobFields form={form} />
      <ChoiceField form={form} name="payBasis" label={labels.payBasis} options={optionsFrom(payBasisLabels)} />
      <CheckboxField form={form} name="keepsService" label={text.keepsService(employee.serviceDate)} />
    </FormDialog>
  );
}
