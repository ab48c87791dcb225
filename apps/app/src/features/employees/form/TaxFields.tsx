import { employeeLabels } from '@cloud-hr/contract/employees';
import { hasAnnualSlip, taxMethodLabels, taxTreatmentLabels, type TreatmentHistory } from '@cloud-hr/rules/taxpayer';
import type { Wording } from '@cloud-hr/rules/text';
import { addPeriods, periodOf } from '@cloud-hr/rules/time';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useCompany, type api, type FormValues } from '#data';
import {
  CheckboxField,
  Columns,
  MonthSelectField,
  Notice,
  optionsFrom,
  RateField,
  SearchSelectField,
  SelectField,
  TextField,
  type Form,
} from '#ui';
import { countryOptions } from './countries';
import { bind, type FieldGroup } from './EmployeeForm';
import { text } from './text';

const MONTHS_EITHER_SIDE = 12;

function NonResidentFields({ form }: FieldGroup) {
  const hasTreaty = typeof useWatch({ control: form.control, name: 'treatyRate' }) === 'number';
  return (
    <>
      <Columns minWidth={300}>
        <TextField {...bind(form, 'foreignTin')} hint={text.neededForBp26} optional />
        <SearchSelectField {...bind(form, 'taxCountry')} options={countryOptions} blank={text.byNationality} />
      </Columns>
      <TextField {...bind(form, 'kitasNumber')} optional />
      <RateField {...bind(form, 'treatyRate')} hint={text.treatyHint} optional />
      {hasTreaty && <TextField {...bind(form, 'domicileReceipt')} hint={text.neededForBp26} optional />}
    </>
  );
}

/** `children` follow the treatment. */
export function TaxFields({
  form,
  noTreatment,
  children,
}: FieldGroup & { noTreatment?: Wording; children?: ReactNode }) {
  const treatment = useWatch({ control: form.control, name: 'taxTreatment' });
  return (
    <>
      <Columns minWidth={300}>
        <SelectField {...bind(form, 'taxMethod')} options={optionsFrom(taxMethodLabels)} />
        <SelectField {...bind(form, 'taxTreatment')} options={optionsFrom(taxTreatmentLabels)} blank={noTreatment} />
      </Columns>
      {children}
      {treatment === 'nonResident' && <NonResidentFields form={form} />}
      <TextField {...bind(form, 'npwp')} kind="digits" hint={text.npwpHint} optional />
      {treatment && hasAnnualSlip(treatment) && <CheckboxField {...bind(form, 'hasSecondEmployer')} />}
    </>
  );
}

/** The month is asked for once one treatment follows another. */
export function TreatmentMonthField({ form, saved }: FieldGroup & { saved: TreatmentHistory }) {
  const now = periodOf(useCompany().today);
  const chosen = useWatch({ control: form.control, name: 'taxTreatment' });
  const isNew = chosen !== saved.taxTreatment;
  const before = isNew ? saved.taxTreatment : saved.earlierTreatments.at(-1)?.treatment;
  if (!chosen || !before) return null;
  return (
    <>
      <MonthSelectField
        // Only an edit has this field.
        form={form as unknown as Form<FormValues<typeof api.employees.updateTax>>}
        name="treatmentFrom"
        label={employeeLabels.treatmentFrom}
        first={addPeriods(now, -MONTHS_EITHER_SIDE)}
        last={addPeriods(now, MONTHS_EITHER_SIDE)}
        blank={isNew ? text.firstOpenMonth : text.monthAsSaved}
      />
      {isNew && hasAnnualSlip(before) && !hasAnnualSlip(chosen) && <Notice>{text.endsTaxYear}</Notice>}
    </>
  );
}
