import {
  enrollmentStatusLabels,
  evaluationLabels,
  programLabels,
  type EnrollmentRow,
  type EnrollmentStatus,
} from '@cloud-hr/contract/development';
import type { LocalDate } from '@cloud-hr/rules/time';
import { router } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { api, useCompany, usePagedList } from '#data';
import { personColumns } from '#features/people';
import { progressColumn } from '#features/talent';
import { commonText, DataList, optionsFrom, Select, useUrlChoice, type Action, type Column, type Tone } from '#ui';
import { text } from './text';

export const enrollmentTones: Record<EnrollmentStatus, Tone> = {
  requested: 'warning',
  active: 'info',
  completed: 'success',
  declined: 'neutral',
};

const progressColumns = (today: LocalDate): Column<EnrollmentRow>[] => [
  progressColumn(programLabels.activities, ({ doneCount, activityCount }) => [doneCount, activityCount]),
  { title: text.startedOn, value: ({ startedOn }) => startedOn, kind: 'date', hidden: true },
  {
    title: text.nextDue,
    value: ({ nextDueDate }) => nextDueDate,
    detail: ({ nextDueDate }) => (nextDueDate && nextDueDate < today ? text.overdue : null),
    kind: 'date',
    width: 1.3,
  },
  { title: evaluationLabels.score, value: ({ score }) => score, kind: 'number', hidden: true },
  { title: evaluationLabels.note, value: ({ note }) => note, hidden: true },
  {
    title: commonText.status,
    value: ({ status }) => enrollmentStatusLabels[status],
    tone: ({ status }) => enrollmentTones[status],
    detail: ({ score }) => (score === null ? null : text.scoreOf100(score)),
    width: 1.2,
    onPhone: 'aside',
  },
];

export function EnrollmentList({
  employeeId,
  programId,
  create,
}: {
  employeeId?: string;
  programId?: string;
  create: Action | false;
}) {
  const { today } = useCompany();
  const [status, setStatus] = useUrlChoice('status', enrollmentStatusLabels);
  return (
    <DataList
      searchable={!employeeId}
      title={employeeId ? text.programs : text.participants}
      source={usePagedList(api.development.listEnrollments, { employeeId, programId, status })}
      columns={[
        ...(employeeId ? [] : personColumns<EnrollmentRow>(({ employee }) => employee)),
        !programId && { title: text.program, value: ({ programName }) => programName, width: 1.6 },
        ...progressColumns(today),
      ]}
      filters={
        !employeeId && (
          <Select
            label={commonText.status}
            blank={commonText.allStatuses}
            options={optionsFrom(enrollmentStatusLabels)}
            value={status}
            onChange={setStatus}
          />
        )
      }
      isFiltered={status !== undefined}
      onOpen={({ id }) => router.push(`/development/enrollments/${id}`)}
      empty={{ icon: GraduationCap, title: text.noEnrollments, hint: text.noEnrollmentsHint, action: create }}
    />
  );
}
