import type { Competency, PositionTargets } from '@cloud-hr/contract/development';
import Briefcase from 'lucide-react-native/icons/briefcase';
import { useState } from 'react';
import { api, useOperationForm, useRead } from '#data';
import { peopleText } from '#features/people';
import { Chip, commonText, DataList, FormDialog, Loaded, Row, Text, useEditor, type Column, type Loadable } from '#ui';
import { noCompetencies } from './CompetencyList';
import { LevelField } from './LevelField';
import { text } from './text';

const inWords = ({ targets }: PositionTargets) => targets.map(({ name, target }) => `${name}: ${target}`);

const columns: Column<PositionTargets>[] = [
  { title: peopleText.position, value: ({ title }) => title, detail: ({ orgUnitName }) => orgUnitName },
  { title: peopleText.unit, value: ({ orgUnitName }) => orgUnitName, hidden: true },
  {
    title: text.target,
    width: 4,
    value: (position) => inWords(position).join(', '),
    render: (position) => (
      <Row wrap gap={1} style={{ maxWidth: '100%' }}>
        {inWords(position).map((target) => (
          <Chip key={target} label={target} />
        ))}
        {position.targets.length === 0 && <Text color="muted">{text.notSet}</Text>}
      </Row>
    ),
  },
];

function TargetsDialog({
  position,
  competencies,
  onClose,
}: {
  position: PositionTargets;
  competencies: Competency[];
  onClose(): void;
}) {
  // The fields go by place, so the list must not change under them.
  const [inUse] = useState(competencies.filter(({ archived }) => !archived));
  const targetIn = (id: string) => position.targets.find(({ competencyId }) => competencyId === id)?.target ?? null;
  const form = useOperationForm(api.development.setPositionTargets, {
    values: { positionId: position.id, targets: inUse.map(({ id }) => ({ competencyId: id, target: targetIn(id) })) },
    done: commonText.saved,
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title={text.targetsOf(position.title)} onClose={onClose}>
      {inUse.map(({ id, name, levelDescriptions }, n) => (
        <LevelField
          key={id}
          form={form}
          name={`targets.${n}.target`}
          label={name}
          levelDescriptions={levelDescriptions}
          blank={text.notRequired}
        />
      ))}
    </FormDialog>
  );
}

export function PositionTargetList({
  competencies,
  onAddCompetency,
}: {
  competencies: Loadable<Competency[]>;
  onAddCompetency(): void;
}) {
  const positions = useRead(api.development.listPositionTargets, {});
  const editor = useEditor(positions.data);
  const createPosition = { label: text.createFirstPosition, href: '/organization?tab=positions' };
  return (
    <Loaded query={competencies} empty={noCompetencies(onAddCompetency)}>
      {(all) => (
        <>
          <DataList
            searchable
            title={text.targets}
            source={positions}
            columns={columns}
            onOpen={editor.edit}
            empty={{ icon: Briefcase, title: text.noPositions, action: createPosition }}
          />
          {editor.item && <TargetsDialog position={editor.item} competencies={all} onClose={editor.close} />}
        </>
      )}
    </Loaded>
  );
}
