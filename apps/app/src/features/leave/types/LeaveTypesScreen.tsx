import { leaveTypeLabels as labels, onlyForLabels, type LeaveType } from '@cloud-hr/contract/leave';
import { dayCountingLabels, describeQuota, describeQuotaTerms, leavePayLabels } from '@cloud-hr/rules/leave';
import { joinWordings } from '@cloud-hr/rules/text';
import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { api, useAction, useRead } from '#data';
import {
  archiveAction,
  commonText,
  DataList,
  deleteAction,
  editAction,
  Screen,
  useEditor,
  useIsWide,
  useSay,
  type Column,
} from '#ui';
import { LeaveTypeDialog } from './LeaveTypeDialog';
import { text } from './text';

function columnsFor(isWide: boolean): Column<LeaveType>[] {
  const summary = ({ archived, quota, pay, onlyFor, needsAttachment }: LeaveType) => [
    archived && labels.archived,
    ...(isWide
      ? [onlyFor && onlyForLabels[onlyFor], needsAttachment && labels.needsAttachment]
      : [describeQuota(quota), leavePayLabels[pay]]),
  ];
  return [
    { title: labels.name, value: ({ name }) => name, detail: (type) => joinWordings(summary(type)) },
    {
      title: labels.quota,
      value: ({ quota }) => describeQuota(quota),
      detail: ({ quota }) => describeQuotaTerms(quota),
      width: 2,
      onPhone: 'hidden',
    },
    { title: labels.counting, value: ({ counting }) => dayCountingLabels[counting], onPhone: 'hidden' },
    { title: labels.pay, value: ({ pay }) => leavePayLabels[pay], width: 1.5, onPhone: 'hidden' },
  ];
}

export function LeaveTypesScreen() {
  const types = useRead(api.leave.listTypes, {});
  const editor = useEditor(types.data);
  const remove = useAction(api.leave.deleteType, { done: commonText.deleted });
  const update = useAction(api.leave.updateType, { done: commonText.saved });
  const say = useSay();
  const standard = useAction(api.leave.addStandardTypes, { done: commonText.saved });
  const addStandard = {
    label: commonText.useStandardSet,
    icon: Scale,
    busy: standard.busy,
    onPress: () => standard.run({}),
  };
  return (
    <Screen
      fill
      back="/settings"
      title={text.types}
      action={{ label: text.add, icon: Plus, onPress: editor.add }}
      more={[Boolean(types.data?.length) && addStandard]}
    >
      <DataList
        title={text.types}
        source={types}
        columns={columnsFor(useIsWide())}
        onOpen={editor.edit}
        actions={(type) => [
          editAction(() => editor.edit(type)),
          archiveAction(type.archived, (archived) => update.run({ ...type, name: say(type.name), archived })),
          deleteAction(type.name, text.deleteEffect, (question) => remove.run({ id: type.id }, question)),
        ]}
        empty={{
          icon: TreePalm,
          title: text.none,
          hint: text.noneHint,
          action: { label: text.createFirst, onPress: editor.add },
          otherAction: addStandard,
        }}
      />
      {editor.isOpen && (
        <LeaveTypeDialog
          type={editor.item}
          annualId={types.data?.find(({ isAnnual }) => isAnnual)?.id}
          onClose={editor.close}
        />
      )}
    </Screen>
  );
}
