import Plus from 'lucide-react-native/icons/plus';
import { api, useRead } from '#data';
import { Screen, Tabs, useEditor, useTabs } from '#ui';
import { CompetencyDialog } from './competencies/CompetencyDialog';
import { CompetencyList } from './competencies/CompetencyList';
import { PositionTargetList } from './competencies/PositionTargetList';
import { text as competencyText } from './competencies/text';
import { ProgramDialog } from './programs/ProgramDialog';
import { ProgramList } from './programs/ProgramList';
import { text as programText } from './programs/text';
import { text } from './text';

export function DevelopmentSetupScreen() {
  const tabs = useTabs({ competencies: text.competencies, targets: text.targets, programs: text.lists.programs });
  const competencies = useRead(api.development.listCompetencies, {});
  const programs = useRead(api.development.listPrograms, {});
  const competency = useEditor(competencies.data);
  const program = useEditor(programs.data);
  const actions = {
    competencies: { label: competencyText.add, icon: Plus, onPress: competency.add },
    targets: undefined,
    programs: { label: programText.add, icon: Plus, onPress: program.add },
  };
  return (
    <Screen fill title={text.setup} action={actions[tabs.current]}>
      <Tabs {...tabs} />
      {tabs.current === 'competencies' && (
        <CompetencyList source={competencies} onAdd={competency.add} onEdit={competency.edit} />
      )}
      {tabs.current === 'targets' && (
        <PositionTargetList competencies={competencies} onAddCompetency={competency.add} />
      )}
      {tabs.current === 'programs' && <ProgramList source={programs} onAdd={program.add} onEdit={program.edit} />}
      {competency.isOpen && <CompetencyDialog competency={competency.item} onClose={competency.close} />}
      {program.isOpen && <ProgramDialog program={program.item} onClose={program.close} />}
    </Screen>
  );
}
