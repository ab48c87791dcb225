import { payBasisLabels } from '@cloud-hr/contract/employees';
import { banks } from '@cloud-hr/rules/banks';
import { taxMethodLabels, taxTreatmentLabels } from '@cloud-hr/rules/taxpayer';
import type { Wording } from '@cloud-hr/rules/text';
import { useWatch } from 'react-hook-form';
import {
  CheckboxField,
  ChoiceField,
  Columns,
  optionsFrom,
  RateField,
  SearchSelectField,
  SelectField,
  TextField,
} from '#ui';
import { bind, type FieldGroup } from './EmployeeForm';
import { text } from './text';

const bankOptions = banks.map(({ bic, name }) => ({ value: bic, label: name }));

export function PayFields({ form }: FieldGroup) {
  return (
    <>
      <ChoiceField {...bind(form, 'payBasis')} options={optionsFrom(payBasisLabels)} hint={text.payBasisHint} />
      <CheckboxField {...bind(form, 'overtimeExempt')} hint={text.overtimeHint} />
    </>
  );
}

export function BankFields({ form }: FieldGroup) {
  return (
    <>
      <Columns>
        <SearchSelectField {...bind(form, 'bankBic')} options={bankOptions} blank={text.noBank} optional />
        <TextField {...bind(form, 'bankAccount')} kind="digits" optional />
      </Columns>
      <TextField {...bind(form, 'bankHolder')} kind="name" hint={text.holderHint} optional />
    </>
  );
}

export function TaxFields({ form, noTreatment }: FieldGroup & { noTreatment?: Wording }) {
  const isNonResident = useWatch({ control: form.control, name: 'taxTreatment' }) === 'nonResident';
  return (
    <>
      <Columns minWidth={300}>
        <SelectField {...bind(form, 'taxMethod')} options={optionsFrom(taxMethodLabels)} />
        <SelectField {...bind(form, 'taxTreatment')} options={optionsFrom(taxTreatmentLabels)} blank={noTreatment} />
      </Columns>
      {isNonResident && <RateField {...bind(form, 'treatyRate')} hint={text.treatyHint} optional />}
      <TextField {...bind(form, 'npwp')} kind="digits" hint={text.npwpHint} optional />
    </>
  );
}
