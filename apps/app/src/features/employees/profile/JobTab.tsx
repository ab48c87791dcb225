import {
  employeeLabels as labels,
  exitReasonLabels,
  workerTypeLabels,
  type Employee,
} from '@cloud-hr/contract/employees';
import { positionLabels } from '@cloud-hr/contract/organization';
import { joinWordings } from '@cloud-hr/rules/text';
import { formatDate } from '@cloud-hr/rules/time';
import Briefcase from 'lucide-react-native/icons/briefcase';
import type { ReactNode } from 'react';
import { api, useRead } from '#data';
import { Card, Columns, Facts, ListRow, Notice, showTab, Stack, yesOrNo } from '#ui';
import { EmploymentFields } from '../form/JobFields';
import { ContractsCard } from './ContractsCard';
import { EditableCard } from './EditableCard';
import { text } from './text';

function OtherEmployments({ employee }: { employee: Employee }) {
  return (
    <Card title={text.otherEmployments}>
      {employee.otherEmployments.map(({ id, number, joinDate, endDate }) => (
        <ListRow
          key={id}
          icon={Briefcase}
          title={joinWordings([formatDate(joinDate), endDate && formatDate(endDate)], ' – ')}
          detail={number}
          href={`/employees/${id}?tab=job`}
        />
      ))}
    </Card>
  );
}

function ComingMovements({ employeeId }: { employeeId: string }) {
  const movements = useRead(api.movements.list, { employeeId }).data?.movements ?? [];
  const coming = movements.filter(({ isUpcoming }) => isUpcoming).reverse();
  if (coming.length === 0) return null;
  const lines = coming.map(({ title, effectiveDate }) => joinWordings([title, formatDate(effectiveDate)]));
  return (
    <Notice action={{ label: text.seeHistory, onPress: () => showTab('history') }}>{joinWordings(lines, '\n')}</Notice>
  );
}

/** `children` close the second column. */
export function JobTab({ employee, children }: { employee: Employee; children?: ReactNode }) {
  const { details, probationEnd, endDate } = employee;
  return (
    <>
      <ComingMovements employeeId={employee.id} />
      <Columns minWidth={380}>
        <Stack>
          <Card title={employee.status === 'active' ? text.job : text.lastJob}>
            <Facts
              facts={[
                [labels.position, employee.positionTitle],
                [positionLabels.grade, employee.grade],
                [positionLabels.orgUnitName, employee.orgUnitName],
                [labels.manager, employee.managerName],
                [labels.location, employee.locationName],
                [labels.workerType, workerTypeLabels[employee.workerType]],
                !details && [labels.email, employee.email],
                !details && [labels.phone, employee.phone],
              ]}
            />
          </Card>
          <ContractsCard employee={employee} />
        </Stack>
        <Stack>
          <EditableCard
            title={text.employment}
            employee={employee}
            operation={api.employees.updateEmployment}
            Fields={EmploymentFields}
          >
            <Facts
              facts={[
                [labels.number, employee.number],
                [labels.joinDate, formatDate(employee.joinDate)],
                [labels.serviceDate, formatDate(employee.serviceDate)],
                probationEnd !== null && [labels.probationEnd, formatDate(probationEnd)],
                endDate !== null && [labels.endDate, formatDate(endDate)],
                details?.leavingReason && [labels.leavingReason, exitReasonLabels[details.leavingReason]],
                [labels.mustClock, yesOrNo(employee.mustClock)],
                details && [labels.machinePin, details.machinePin],
              ]}
            />
          </EditableCard>

          {employee.otherEmployments.length > 0 && <OtherEmployments employee={employee} />}
          {children}
        </Stack>
      </Columns>
    </>
  );
}
