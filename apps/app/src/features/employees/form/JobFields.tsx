import { employeeLabels, workerTypeLabels } from '@cloud-hr/contract/employees';
import { DAWN } from '@cloud-hr/rules/time';
import { probationWarnings } from '@cloud-hr/rules/worker';
import { useWatch } from 'react-hook-form';
import { LocationField } from '#features/companies';
import { PersonField } from '#features/people';
import { CheckboxField, ChoiceField, Columns, DateField, optionsFrom, TextField } from '#ui';
import { Warnings } from '../Warnings';
import { ContractWarnings } from './ContractWarnings';
import { bind, type FieldGroup } from './EmployeeForm';
import { PositionChooser } from './PositionChooser';
import { text } from './text';

function ProbationField({ form }: FieldGroup) {
  const [joinDate, probationEnd = null, workerType] = useWatch({
    control: form.control,
    name: ['joinDate', 'probationEnd', 'workerType'],
  });
  return (
    <>
      <DateField {...bind(form, 'probationEnd')} optional />
      {joinDate >= DAWN && (
        <Warnings warnings={probationWarnings({ joinDate, probationEnd, isOnContract: workerType === 'contract' })} />
      )}
    </>
  );
}

export function NewJobFields({ form }: FieldGroup) {
  const [workerType, joinDate, contractEnd] = useWatch({
    control: form.control,
    name: ['workerType', 'joinDate', 'contractEnd'],
  });

  function clearEndDates() {
    form.setValue('contractEnd', null);
    form.setValue('probationEnd', null);
  }

  return (
    <>
      <PositionChooser form={form} name="positionId" label={employeeLabels.position} />
      <Columns>
        <PersonField form={form} name="managerId" label={employeeLabels.manager} blank={text.noManager} optional />
        <LocationField form={form} name="locationId" label={employeeLabels.location} />
      </Columns>
      <Columns>
        <TextField {...bind(form, 'number')} />
        <DateField {...bind(form, 'joinDate')} />
      </Columns>
      <ChoiceField {...bind(form, 'workerType')} options={optionsFrom(workerTypeLabels)} onChanged={clearEndDates} />
      {workerType === 'permanent' && <ProbationField form={form} />}
      {workerType === 'contract' && <DateField {...bind(form, 'contractEnd')} />}
      <ContractWarnings startDate={joinDate} endDate={contractEnd} />
    </>
  );
}

export function EmploymentFields({ form }: FieldGroup) {
  return (
    <>
      <TextField {...bind(form, 'number')} />
      <DateField {...bind(form, 'serviceDate')} hint={text.serviceHint} />
      <ProbationField form={form} />
      <TextField {...bind(form, 'machinePin')} optional />
      <CheckboxField {...bind(form, 'mustClock')} hint={text.mustClockHint} />
    </>
  );
}
