import {
  describeMonths,
  employeeLabels as labels,
  type Employee,
  type PrivateDetails,
} from '@cloud-hr/contract/employees';
import { formatRate } from '@cloud-hr/rules/money';
import { taxMethodLabels, taxTreatmentLabels } from '@cloud-hr/rules/taxpayer';
import { bpjsProgrammeLabels, bpjsProgrammes } from '@cloud-hr/rules/worker';
import { joinWordings } from '@cloud-hr/rules/text';
import { addPeriods } from '@cloud-hr/rules/time';
import { api } from '#data';
import { Chip, Columns, commonText, Facts, Stack, type Fact } from '#ui';
import { BpjsFields } from '../form/BpjsFields';
import { countryName } from '../form/countries';
import type { FieldGroup } from '../form/EmployeeForm';
import { TaxFields, TreatmentMonthField } from '../form/TaxFields';
import { EditableCard, type PrivateTab } from './EditableCard';
import { PtkpCard } from './PtkpCard';
import { text } from './text';

function treatmentFacts({ earlierTreatments, taxTreatment }: PrivateDetails): Fact[] {
  const before = earlierTreatments.at(-1);
  const since = before && describeMonths({ from: addPeriods(before.until, 1), to: null });
  const earlier = earlierTreatments.map(({ treatment, until }): Fact => [
    text.until(until),
    taxTreatmentLabels[treatment],
  ]);
  return [[labels.taxTreatment, joinWordings([taxTreatmentLabels[taxTreatment], since], ', ')], ...earlier.reverse()];
}

const nonResidentFacts = (details: PrivateDetails): (Fact | false)[] => [
  [labels.foreignTin, details.foreignTin],
  [labels.taxCountry, countryName(details.taxCountry ?? details.nationality)],
  [labels.kitasNumber, details.kitasNumber],
  details.treatyRate !== null && [labels.treatyRate, formatRate(details.treatyRate)],
  details.treatyRate !== null && [labels.domicileReceipt, details.domicileReceipt],
];

function DatedTaxFields({ form, employee: { details } }: FieldGroup & { employee: Employee }) {
  return <TaxFields form={form}>{details && <TreatmentMonthField form={form} saved={details} />}</TaxFields>;
}

export function TaxTab({ employee, details }: PrivateTab) {
  const programmes = bpjsProgrammes.map((programme): Fact => {
    const months = details.bpjsEnrolment[programme];
    const chip = months ? (
      <Chip tone="success" label={joinWordings([text.joined, describeMonths(months)], ' ')} />
    ) : (
      <Chip label={text.notJoined} />
    );
    return [bpjsProgrammeLabels[programme], chip];
  });
  return (
    <Columns minWidth={380}>
      <Stack>
        <EditableCard title={text.tax} employee={employee} operation={api.employees.updateTax} Fields={DatedTaxFields}>
          <Facts
            facts={[
              [labels.npwp, details.npwp ?? (details.nik && text.nikIsNpwp)],
              ...treatmentFacts(details),
              [labels.taxMethod, taxMethodLabels[details.taxMethod]],
              details.hasSecondEmployer && [labels.hasSecondEmployer, commonText.yes],
              ...(details.taxTreatment === 'nonResident' ? nonResidentFacts(details) : []),
            ]}
          />
        </EditableCard>
        <PtkpCard employee={employee} details={details} />
      </Stack>
      <EditableCard title={text.bpjs} employee={employee} operation={api.employees.updateBpjs} Fields={BpjsFields}>
        <Facts
          facts={[
            [labels.bpjsKesehatanNumber, details.bpjsKesehatanNumber],
            [labels.bpjsKpj, details.bpjsKpj],
            [labels.extraHealthMembers, details.extraHealthMembers],
            ...programmes,
          ]}
        />
      </EditableCard>
    </Columns>
  );
}
