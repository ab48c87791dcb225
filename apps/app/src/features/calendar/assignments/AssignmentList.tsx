import { assignmentLabels, type ScheduleAssignment } from '@cloud-hr/contract/calendar';
import { assignmentScopeLabels } from '@cloud-hr/rules/calendar';
import { joinWordings } from '@cloud-hr/rules/text';
import UserCheck from 'lucide-react-native/icons/user-check';
import { api, useAction, usePagedList } from '#data';
import { commonText, DataList, deleteAction, editAction, useEditor, type Column } from '#ui';
import { EditAssignmentDialog } from './AssignmentDialogs';
import { text } from './text';

const tones = { current: 'success', upcoming: 'info', replaced: 'neutral', ended: 'neutral' } as const;

const columns: Column<ScheduleAssignment>[] = [
  {
    title: text.assignee,
    value: ({ assigneeName }) => assigneeName ?? assignmentScopeLabels.company,
    detail: ({ scope }) => (scope === 'company' ? null : assignmentScopeLabels[scope]),
  },
  { title: assignmentLabels.scheduleName, value: ({ scheduleName }) => scheduleName, width: 2 },
  { title: assignmentLabels.from, value: ({ from }) => from, kind: 'date' },
  { title: assignmentLabels.to, value: ({ to }) => to, kind: 'date' },
  {
    title: commonText.status,
    value: ({ status }) => text.statuses[status],
    tone: ({ status }) => tones[status],
    onPhone: 'aside',
  },
];

export function AssignmentList({ onAdd }: { onAdd(): void }) {
  const assignments = usePagedList(api.calendar.listAssignments, {});
  const editor = useEditor(assignments.data);
  const remove = useAction(api.calendar.deleteAssignment, { done: commonText.deleted });
  return (
    <>
      <DataList
        searchable
        title={text.title}
        source={assignments}
        columns={columns}
        onOpen={editor.edit}
        actions={(item) => [
          editAction(() => editor.edit(item)),
          deleteAction(
            joinWordings([item.scheduleName, item.assigneeName ?? assignmentScopeLabels.company]),
            text.deleteEffect,
            (question) => remove.run({ id: item.id }, question),
          ),
        ]}
        empty={{
          icon: UserCheck,
          title: text.none,
          hint: text.precedence,
          action: { label: text.createFirst, onPress: onAdd },
        }}
      />
      {editor.item && <EditAssignmentDialog assignment={editor.item} onClose={editor.close} />}
    </>
  );
}
