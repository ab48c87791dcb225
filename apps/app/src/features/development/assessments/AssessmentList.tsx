import { assessmentLabels, assessmentTypeLabels, type AssessmentRow } from '@cloud-hr/contract/development';
import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { api, usePagedList } from '#data';
import { personColumns } from '#features/people';
import { commonText, DataList, optionsFrom, Select, useUrlChoice, type Action, type Column } from '#ui';
import { describeResult, describeType } from './describe';
import { text } from './text';

const teamColumns: Column<AssessmentRow>[] = [
  ...personColumns<AssessmentRow>(({ employee }) => employee),
  { title: text.type, value: describeType, width: 1.5 },
];

/** A person's list holds their own assessments and those they give. Only the latter need a name. */
const headingFor = (personId: string): Column<AssessmentRow> => ({
  title: text.assessment,
  value: describeType,
  detail: ({ employee }) => (employee.id === personId ? null : employee.fullName),
});

const columns: Column<AssessmentRow>[] = [
  { title: assessmentLabels.assessor, value: ({ assessor }) => assessor.fullName, width: 1.6 },
  {
    title: commonText.date,
    value: ({ dueDate, decidedOn }) => decidedOn ?? dueDate,
    detail: ({ decidedOn }) => (decidedOn ? null : assessmentLabels.dueDate),
    kind: 'date',
  },
  {
    title: assessmentLabels.result,
    value: (row) => describeResult(row).label,
    tone: (row) => describeResult(row).tone,
    width: 1.7,
    onPhone: 'aside',
  },
];

export function AssessmentList({
  personId,
  create,
  createActing,
}: {
  personId?: string;
  create: Action | false;
  createActing: Action | false;
}) {
  const [type, setType] = useUrlChoice('type', assessmentTypeLabels);
  const filter = (
    <Select
      label={text.type}
      blank={text.allTypes}
      options={optionsFrom(assessmentTypeLabels)}
      value={type}
      onChange={setType}
    />
  );
  return (
    <DataList
      searchable={!personId}
      title={text.assessments}
      source={usePagedList(api.development.listAssessments, { personId, type })}
      columns={[...(personId ? [headingFor(personId)] : teamColumns), ...columns]}
      filters={!personId && filter}
      isFiltered={type !== undefined}
      onOpen={({ id }) => router.push(`/development/assessments/${id}`)}
      empty={{ icon: ClipboardCheck, title: text.none, hint: text.noneHint, action: create, otherAction: createActing }}
    />
  );
}
