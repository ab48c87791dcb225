import { positionLabels, positionRefusals, type Position } from '@cloud-hr/contract/organization';
import { joinWordings } from '@cloud-hr/rules/text';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Users from 'lucide-react-native/icons/users';
import { api, useAction, useCompany, useRead } from '#data';
import { commonText, DataList, deleteAction, editAction, useEditor, useIsWide, useOverlays, type Column } from '#ui';
import { PositionDialog } from './PositionDialog';
import { text } from './text';

const columnsFor = (isWide: boolean): Column<Position>[] => [
  {
    title: positionLabels.title,
    value: ({ title }) => title,
    detail: ({ orgUnitName, grade, headcount }) =>
      isWide ? null : joinWordings([orgUnitName, text.gradeNumber(grade), commonText.people(headcount)]),
  },
  { title: positionLabels.orgUnitName, value: ({ orgUnitName }) => orgUnitName, width: 2, onPhone: 'hidden' },
  { title: positionLabels.grade, value: ({ grade }) => grade, kind: 'number', onPhone: 'hidden' },
  { title: text.holders, value: ({ headcount }) => headcount, kind: 'number', onPhone: 'hidden' },
];

export function PositionList({ onAdd }: { onAdd(): void }) {
  const canManage = useCompany().can('organization.manage');
  const positions = useRead(api.organization.listPositions, {});
  const editor = useEditor(positions.data);
  const { toast } = useOverlays();
  const remove = useAction(api.organization.deletePosition, { done: commonText.deleted });

  const actionsFor = (position: Position) => [
    editAction(() => editor.edit(position)),
    position.headcount > 0 && { label: text.seeHolders, icon: Users, href: `/employees?positionId=${position.id}` },
    deleteAction(position.title, text.deletePositionEffect, (question) =>
      position.headcount > 0
        ? toast({
            tone: 'danger',
            message: positionRefusals.positionHeld({ employees: position.headcount }).body.message,
          })
        : remove.run({ id: position.id }, question),
    ),
  ];

  return (
    <>
      <DataList
        searchable
        title={text.positions}
        source={positions}
        columns={columnsFor(useIsWide())}
        {...(canManage && { onOpen: editor.edit, actions: actionsFor })}
        empty={{
          icon: Briefcase,
          title: text.noPositions,
          hint: text.noPositionsHint,
          action: canManage && { label: text.createFirstPosition, onPress: onAdd },
        }}
      />
      {editor.item && <PositionDialog position={editor.item} onClose={editor.close} />}
    </>
  );
}
