import type { Competency, PositionTargets } from '@cloud-hr/contract/development';
import Briefcase from 'lucide-react-native/icons/briefcase';
import { api, useRead } from '#data';
import { peopleText } from '#features/people';
import { Chips, DataList, EmptyCard, Loaded, Text, useEditor, type Column, type Loadable } from '#ui';
import { noCompetencies } from './CompetencyList';
import { TargetsDialog } from './TargetsDialog';
import { text } from './text';

const inWords = ({ targets }: PositionTargets) => targets.map(({ name, target }) => `${name}: ${target}`);

const columns: Column<PositionTargets>[] = [
  { title: peopleText.position, value: ({ title }) => title, detail: ({ orgUnitName }) => orgUnitName },
  { title: peopleText.unit, value: ({ orgUnitName }) => orgUnitName, hidden: true },
  {
    title: text.target,
    width: 4,
    value: (position) => inWords(position).join(', '),
    render: (position) =>
      position.targets.length > 0 ? (
        <Chips chips={inWords(position).map((label) => ({ label }))} />
      ) : (
        <Text color="muted">{text.notSet}</Text>
      ),
  },
];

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
  if (competencies.data?.length === 0) return <EmptyCard {...noCompetencies(onAddCompetency)} />;
  return (
    <Loaded query={competencies}>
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
