import { unitRefusals, type ChartUnit } from '@cloud-hr/contract/organization';
import { canMoveUnder, inTreeOrder, toBranches } from '@cloud-hr/rules/organization';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Building2 from 'lucide-react-native/icons/building-2';
import Move from 'lucide-react-native/icons/move';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { api, useAction, useCompany, useRead } from '#data';
import { Card, commonText, deleteAction, ListRow, Loaded, Stack, useOverlays, type Question } from '#ui';
import { canDrag, DragArea } from './DragArea';
import { MembersDialog } from './MembersDialog';
import { PositionDialog } from './PositionDialog';
import { text } from './text';
import { EditUnitDialog, MoveUnitDialog, NewUnitDialog } from './UnitDialogs';
import { UnitRow } from './UnitRow';

type Task = 'members' | 'addUnit' | 'addPosition' | 'edit' | 'move';

function TaskDialog({ task, unit, onClose }: { task: Task; unit: ChartUnit; onClose(): void }) {
  switch (task) {
    case 'members':
      return <MembersDialog unit={unit} onClose={onClose} />;
    case 'addUnit':
      return <NewUnitDialog parentId={unit.id} onClose={onClose} />;
    case 'addPosition':
      return <PositionDialog orgUnitId={unit.id} onClose={onClose} />;
    case 'edit':
      return <EditUnitDialog unit={unit} onClose={onClose} />;
    case 'move':
      return <MoveUnitDialog unit={unit} onClose={onClose} />;
  }
}

/** Gives the drag handlers of a unit's row, or of the top level for null. */
function useUnitDragging(units: ChartUnit[]) {
  const [dragged, setDragged] = useState<ChartUnit>();
  const move = useAction(api.organization.updateUnit, { done: text.moved });

  function drop(unit: ChartUnit, parent: ChartUnit | null) {
    const title = parent ? text.moveUnder(unit.name, parent.name) : text.moveToTop(unit.name);
    void move.run({ ...unit, parentId: parent?.id ?? null }, { title, body: text.moveEffect, action: text.move });
  }

  return (target: ChartUnit | null) => {
    const parentId = target?.id ?? null;
    const accepts = dragged && dragged.parentId !== parentId && canMoveUnder(units, dragged.id, parentId);
    return {
      onDrag: target ? (isDragging: boolean) => setDragged(isDragging ? target : undefined) : undefined,
      onDrop: accepts ? () => drop(dragged, target) : undefined,
    };
  };
}

/** Saves asking a question whose answer the server would refuse. */
function obstacleToDeleting(id: string, units: ChartUnit[]) {
  const below = units.filter(({ parentId }) => parentId === id).length;
  const employees = units.find((unit) => unit.id === id)?.headcount;
  if (below > 0) return unitRefusals.unitHasUnits({ units: below });
  return employees ? unitRefusals.unitHasEmployees({ employees }) : null;
}

function Tree({ units }: { units: ChartUnit[] }) {
  const [closedIds, setClosedIds] = useState<string[]>([]);
  const [doing, setDoing] = useState<{ task: Task; id: string }>();
  const dragging = useUnitDragging(units);
  const { toast } = useOverlays();
  const remove = useAction(api.organization.deleteUnit, { done: commonText.deleted });

  const isOpen = ({ id }: ChartUnit) => !closedIds.includes(id);
  const toggle = (unit: ChartUnit) =>
    setClosedIds(isOpen(unit) ? [...closedIds, unit.id] : closedIds.filter((id) => id !== unit.id));
  function askToDelete(id: string, question: Question) {
    const obstacle = obstacleToDeleting(id, units);
    return obstacle ? toast({ tone: 'danger', message: obstacle.body.message }) : remove.run({ id }, question);
  }

  const actionsFor = ({ id, name }: ChartUnit) => [
    { label: text.addSubUnit, icon: Plus, onPress: () => setDoing({ task: 'addUnit', id }) },
    { label: text.addPosition, icon: Briefcase, onPress: () => setDoing({ task: 'addPosition', id }) },
    { label: text.editUnit, icon: Pencil, onPress: () => setDoing({ task: 'edit', id }) },
    { label: text.move, icon: Move, onPress: () => setDoing({ task: 'move', id }) },
    deleteAction(name, text.deleteUnitEffect, (question) => askToDelete(id, question)),
  ];
  const chosen = units.find(({ id }) => id === doing?.id);

  return (
    <Card padding={0} gap={0}>
      <DragArea {...dragging(null)}>
        <Stack padding={3}>
          <ListRow icon={Building2} title={useCompany().companyName} detail={canDrag() ? text.dragHint : null} />
        </Stack>
      </DragArea>
      {inTreeOrder(toBranches(units), isOpen).map((unit) => (
        <DragArea key={unit.id} {...dragging(unit)}>
          <UnitRow
            unit={unit}
            isOpen={isOpen(unit)}
            actions={actionsFor(unit)}
            onToggle={() => toggle(unit)}
            onPress={() => setDoing({ task: 'members', id: unit.id })}
          />
        </DragArea>
      ))}
      {doing && chosen && <TaskDialog task={doing.task} unit={chosen} onClose={() => setDoing(undefined)} />}
    </Card>
  );
}

export function UnitTree() {
  return <Loaded query={useRead(api.organization.getChart, {})}>{(units) => <Tree units={units} />}</Loaded>;
}
