import {
  employeeLabels as labels,
  payBasisLabels,
  workerTypeLabels,
  type EmployeeRow,
} from '@cloud-hr/contract/employees';
import { positionLabels } from '@cloud-hr/contract/organization';
import type { LocalDate } from '@cloud-hr/rules/time';
import { peopleText, personColumns } from '#features/people';
import { commonText, type Column } from '#ui';
import { employmentOn } from '../standing';

/** A phone's card names the manager and pay only when a past day was asked about. */
export function employeeColumns(
  day: LocalDate,
  { seesPay, isAsOf }: { seesPay: boolean; isAsOf: boolean },
): (Column<EmployeeRow> | false)[] {
  const onPhone = isAsOf ? undefined : 'hidden';
  return [
    ...personColumns<EmployeeRow>((row) => row, 'fullName'),
    {
      title: peopleText.unit,
      value: (row) => row.orgUnitName,
      detail: (row) => row.locationName,
      width: 1.4,
      onPhone: 'hidden',
    },
    { title: labels.manager, value: (row) => row.managerName, width: 1.3, onPhone },
    { title: labels.workerType, value: (row) => workerTypeLabels[row.workerType], width: 1.4, onPhone: 'hidden' },
    { title: labels.joinDate, value: (row) => row.joinDate, kind: 'date', sort: 'joinDate', onPhone: 'hidden' },
    {
      title: commonText.status,
      value: (row) => employmentOn(day, row).label,
      tone: (row) => employmentOn(day, row).tone,
      onPhone: 'aside',
    },
    seesPay && {
      title: labels.baseSalary,
      value: (row) => row.baseSalary,
      detail: ({ payBasis }) => (payBasis === 'daily' ? payBasisLabels.daily : null),
      kind: 'money',
      width: 1.1,
      onPhone,
    },
    { title: positionLabels.grade, value: (row) => row.grade, kind: 'number', hidden: true },
    { title: labels.location, value: (row) => row.locationName, hidden: true },
    { title: labels.endDate, value: (row) => row.endDate, kind: 'date', hidden: true },
    seesPay && { title: labels.nik, value: (row) => row.nik, hidden: true },
    { title: labels.email, value: (row) => row.email, hidden: true },
    { title: labels.phone, value: (row) => row.phone, hidden: true },
  ];
}
