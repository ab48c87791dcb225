import { employeeLabels as labels, maritalStatusLabels, relationLabels, sexLabels } from '@cloud-hr/contract/employees';
import { joinWordings } from '@cloud-hr/rules/text';
import { formatDate } from '@cloud-hr/rules/time';
import { religionLabels } from '@cloud-hr/rules/worker';
import { api } from '#data';
import { Columns, Facts, ListRow, Stack, Text } from '#ui';
import { ContactFields } from '../form/ContactFields';
import { countryName } from '../form/countries';
import { FamilyFields } from '../form/FamilyFields';
import { PersonalFields } from '../form/PersonalFields';
import { EditableCard, type PrivateTab } from './EditableCard';
import { SignInCard } from './SignInCard';
import { text } from './text';

export function PersonalTab({ employee, details }: PrivateTab) {
  const { birthDate, sex, maritalStatus, religion, passportNumber, emergencyName, dependants } = details;
  return (
    <Columns minWidth={380}>
      <Stack>
        <EditableCard
          title={text.personal}
          employee={employee}
          operation={api.employees.updatePersonal}
          Fields={PersonalFields}
        >
          <Facts
            facts={[
              [labels.fullName, employee.fullName],
              [labels.nik, details.nik],
              [labels.nationality, countryName(details.nationality)],
              passportNumber !== null && [labels.passportNumber, passportNumber],
              [labels.birthPlace, details.birthPlace],
              [labels.birthDate, birthDate && formatDate(birthDate)],
              [labels.sex, sex && sexLabels[sex]],
              [labels.maritalStatus, maritalStatus && maritalStatusLabels[maritalStatus]],
              [labels.religion, religion && religionLabels[religion]],
            ]}
          />
        </EditableCard>
        <EditableCard
          title={labels.dependants}
          employee={employee}
          operation={api.employees.updateFamily}
          Fields={FamilyFields}
        >
          {dependants.length === 0 && <Text color="muted">{text.noDependants}</Text>}
          {dependants.map(({ name, relation, birthDate }, n) => (
            <ListRow
              key={n}
              avatar={name}
              tone="neutral"
              title={name}
              detail={joinWordings([relationLabels[relation], birthDate && formatDate(birthDate)])}
            />
          ))}
        </EditableCard>
      </Stack>
      <Stack>
        <EditableCard
          title={text.contact}
          employee={employee}
          operation={api.employees.updateContact}
          Fields={ContactFields}
        >
          <Facts
            facts={[
              [labels.email, employee.email],
              [labels.phone, employee.phone],
              [labels.address, details.address],
              [labels.emergencyName, emergencyName && joinWordings([emergencyName, details.emergencyRelation])],
              [labels.emergencyPhone, details.emergencyPhone],
            ]}
          />
        </EditableCard>
        <SignInCard employee={employee} address={details.signInAddress} />
      </Stack>
    </Columns>
  );
}
