import { payBasisLabels } from '@cloud-hr/contract/employees';
import { banks } from '@cloud-hr/rules/banks';
import { CheckboxField, ChoiceField, Columns, optionsFrom, SearchSelectField, TextField } from '#ui';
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
