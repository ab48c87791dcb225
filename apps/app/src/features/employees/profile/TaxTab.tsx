import { describeMonths, employeeLabels as labels } from '@cloud-hr/contract/employees';
import { formatRate } from '@cloud-hr/rules/money';
import { taxMethodLabels, taxTreatmentLabels } from '@cloud-hr/rules/taxpayer';
import { bpjsProgrammeLabels, bpjsProgrammes } from '@cloud-hr/rules/worker';
import { joinWordings } from '@cloud-hr/rules/text';
import { api } from '#data';
import { Chip, Columns, Facts, Stack, type Fact } from '#ui';
import { BpjsFields } from '../form/BpjsFields';
import { TaxFields } from '../form/PayFields';
import { EditableCard, type PrivateTab } from './EditableCard';
import { PtkpCard } from './PtkpCard';
import { text } from './text';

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
        <EditableCard title={text.tax} employee={employee} operation={api.employees.updateTax} Fields={TaxFields}>
          <Facts
            facts={[
              [labels.npwp, details.npwp ?? (details.nik && text.nikIsNpwp)],
              [labels.taxTreatment, taxTreatmentLabels[details.taxTreatment]],
              [labels.taxMethod, taxMethodLabels[details.taxMethod]],
              details.treatyRate !== null && [labels.treatyRate, formatRate(details.treatyRate)],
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
