import { asDate } from '@cloud-hr/contract/core';
import { INDONESIA, maritalStatusLabels, sexLabels } from '@cloud-hr/contract/employees';
import { nikWarnings, religionLabels } from '@cloud-hr/rules/worker';
import { useWatch } from 'react-hook-form';
import { api, useRead, useValidInput } from '#data';
import { Columns, DateField, optionsFrom, SearchSelectField, SelectField, TextField } from '#ui';
import { Warnings } from '../Warnings';
import { countryOptions } from './countries';
import { bind, type FieldGroup } from './EmployeeForm';
import { text } from './text';

function NikWarnings({ form }: FieldGroup) {
  const [typed, birthDate, sex] = useWatch({ control: form.control, name: ['nik', 'birthDate', 'sex'] });
  const nik = useValidInput(api.employees.findByNik, { nik: typed })?.nik;
  const isNew = nik !== undefined && nik !== form.formState.defaultValues?.nik;
  const [holder] = useRead(api.employees.findByNik, isNew ? { nik } : null, { live: true }).data ?? [];
  const held = holder
    ? [holder.endDate ? text.nikOfLeaver(holder.fullName) : text.nikHeld(holder.fullName, holder.number)]
    : [];
  return <Warnings warnings={[...held, ...nikWarnings({ nik, birthDate: asDate(birthDate), sex })]} />;
}

export function PersonalFields({ form }: FieldGroup) {
  const isForeign = useWatch({ control: form.control, name: 'nationality' }) !== INDONESIA;
  const unstated = { optional: true, blank: text.notStated };
  return (
    <>
      <TextField {...bind(form, 'fullName')} kind="name" hint={text.nameHint} />
      <Columns>
        <SearchSelectField {...bind(form, 'nationality')} options={countryOptions} />
        {isForeign && <TextField {...bind(form, 'passportNumber')} />}
        <TextField {...bind(form, 'nik')} kind="digits" optional={isForeign} />
      </Columns>
      <NikWarnings form={form} />
      <Columns>
        <TextField {...bind(form, 'birthPlace')} kind="name" optional />
        <DateField {...bind(form, 'birthDate')} optional />
      </Columns>
      <Columns minWidth={190}>
        <SelectField {...bind(form, 'sex')} {...unstated} options={optionsFrom(sexLabels)} />
        <SelectField {...bind(form, 'maritalStatus')} {...unstated} options={optionsFrom(maritalStatusLabels)} />
        <SelectField
          {...bind(form, 'religion')}
          {...unstated}
          options={optionsFrom(religionLabels)}
          hint={text.religionHint}
        />
      </Columns>
    </>
  );
}
