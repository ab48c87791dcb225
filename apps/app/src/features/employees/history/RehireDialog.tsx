import { employeeLabels as labels, payBasisLabels } from '@cloud-hr/contract/employees';
import { router } from 'expo-router';
import { api, useCompany, useOperationForm } from '#data';
import { CheckboxField, ChoiceField, commonText, DateField, FormDialog, optionsFrom, Text } from '#ui';
import { carriedOver, NextJobFields, type NextEmploymentProps } from './NextJobFields';
import { text } from './text';

export function RehireDialog({ employee, onClose }: NextEmploymentProps) {
  const form = useOperationForm(api.movements.rehire, {
    values: {
      ...carriedOver(employee),
      toPositionId: employee.positionId,
      toLocationId: employee.locationId,
      payBasis: employee.details?.payBasis,
      effectiveDate: useCompany().today,
    },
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
